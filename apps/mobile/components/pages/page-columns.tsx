import type { ReactElement } from "react";
import { View } from "react-native";

import { Columns, type Tile } from "../analysis/columns";
import { useCardWidth } from "./use-card-width";

const TWO_COLUMNS_FROM = 700;

export function PageColumns({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  const { width, onLayout } = useCardWidth();
  return (
    <View onLayout={onLayout}>
      <Columns tiles={tiles} wide={width >= TWO_COLUMNS_FROM} />
    </View>
  );
}
