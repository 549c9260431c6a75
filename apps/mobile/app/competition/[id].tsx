import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CompetitionScreen } from "../../components/competition/competition-screen";

export default function CompetitionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CompetitionScreen key={id} id={id} />;
}
