import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";

import { colors } from "./theme";

/** Three rounded bars: home, draw and away. */
export function Logo({ size = 24 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Rect x={1} y={1} width={6} height={22} rx={3} fill={colors.home} />
      <Rect x={9} y={13} width={6} height={10} rx={3} fill={colors.draw} />
      <Rect x={17} y={8} width={6} height={15} rx={3} fill={colors.away} />
    </Svg>
  );
}
