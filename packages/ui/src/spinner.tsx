import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useUiLabels } from "./labels";
import { colors, type ColorName } from "./theme";

export function Spinner({ color = "accent" }: { color?: ColorName }): ReactElement {
  const labels = useUiLabels();
  return <ActivityIndicator aria-label={labels.loading} color={colors[color]} />;
}
