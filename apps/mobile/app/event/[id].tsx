import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AnalysisScreen } from "../../components/analysis/analysis-screen";

export default function EventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AnalysisScreen eventId={id} />;
}
