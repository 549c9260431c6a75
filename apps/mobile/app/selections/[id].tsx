import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SelectionScreen } from "../../components/picks/selection-screen";

export default function SelectionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SelectionScreen selectionId={id} />;
}
