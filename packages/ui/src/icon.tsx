import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Stack } from "./stack";
import { colors, tones, type ColorName, type Tone } from "./theme";

export type IconShape = LucideIcon;

interface IconProps {
  icon: IconShape;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

const keepSize = { flexShrink: 0 };

export function Icon({
  icon: Shape,
  size = 20,
  color = "textSoft",
  filled,
}: IconProps): ReactElement {
  const ink = colors[color];
  return (
    <Shape aria-hidden size={size} color={ink} fill={filled ? ink : "none"} style={keepSize} />
  );
}

interface IconTileProps {
  icon: IconShape;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = "neutral",
  size = 36,
  round,
}: IconTileProps): ReactElement {
  const { color, tint, border } = tones[tone];
  return (
    <Stack
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={round ? "pill" : "control"}
      borderWidth={1}
      borderColor={round ? tint : border}
      backgroundColor={tint}
    >
      <Icon icon={icon} size={Math.round(size * 0.47)} color={color} />
    </Stack>
  );
}
