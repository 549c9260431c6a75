import type { ReactElement } from "react";
import { CircularProgressBase } from "react-native-circular-progress-indicator";
import { useReducedMotion } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { Figure } from "./figure";
import { Stack } from "./stack";
import { Text } from "./text";
import { colors, type ColorName } from "./theme";

/** The dial is three quarters of a circle, open at the bottom. */
const SWEEP = 0.75;

/** Uses the progress circle's own geometry, so that the two arcs coincide. */
function Track({ size, stroke }: { size: number; stroke: number }): ReactElement {
  const centre = size / 2 + stroke;
  const arcRadius = (size + stroke) / 2;
  const circumference = 2 * Math.PI * arcRadius;
  return (
    <Svg width={size} height={size} viewBox={`${-centre} ${-centre} ${centre * 2} ${centre * 2}`}>
      <Circle
        r={arcRadius}
        fill="none"
        stroke={colors.track}
        strokeWidth={stroke}
        strokeLinecap="round"
        strokeDasharray={[circumference * SWEEP, circumference]}
        transform="rotate(135)"
      />
    </Svg>
  );
}

interface ReliabilityDialProps {
  /** From 0 to 100. */
  value: number;
  label: string;
  color?: ColorName;
  small?: boolean;
}

export function ReliabilityDial({
  value,
  label,
  color = "accent",
  small,
}: ReliabilityDialProps): ReactElement {
  const size = small ? 48 : 64;
  const isStill = useReducedMotion();
  const stroke = small ? 5 : 7;
  return (
    <Figure label={label}>
      <Stack width={size} height={size} alignItems="center" justifyContent="center">
        <Stack position="absolute">
          <Track size={size} stroke={stroke} />
        </Stack>
        <Stack position="absolute">
          <CircularProgressBase
            initialValue={isStill ? value * SWEEP : 0}
            value={value * SWEEP}
            radius={size / 2}
            rotation={-135}
            activeStrokeColor={colors[color]}
            activeStrokeWidth={stroke}
            inActiveStrokeWidth={stroke}
            inActiveStrokeOpacity={0}
          />
        </Stack>
        <Text variant={small ? "cardTitle" : "heading"} allowFontScaling={false}>
          {value}
        </Text>
        {!small && (
          <Text
            variant="caption"
            position="absolute"
            bottom={-2}
            fontSize={11}
            allowFontScaling={false}
          >
            /100
          </Text>
        )}
      </Stack>
    </Figure>
  );
}
