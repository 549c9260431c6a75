import type { ReactElement, ReactNode } from "react";

import { Icon, type IconShape } from "./icon";
import { Spinner } from "./spinner";
import { Stack } from "./stack";
import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";
import { tones, type ColorName, type Tone } from "./theme";

type ButtonVariant = "solid" | "secondary" | "outline" | "tinted" | "link";

interface ButtonLook {
  ground: ColorName | "transparent";
  edge: ColorName | "transparent";
  ink: ColorName;
}

function lookOf(variant: ButtonVariant, tone: Tone): ButtonLook {
  const { color, tint } = tones[tone];
  const looks: Record<ButtonVariant, ButtonLook> = {
    solid: { ground: color, edge: color, ink: "background" },
    secondary: { ground: "raised", edge: "track", ink: "text" },
    outline: { ground: "transparent", edge: color, ink: color },
    tinted: { ground: tint, edge: color, ink: color },
    link: { ground: "transparent", edge: "transparent", ink: color },
  };
  return looks[variant];
}

export type ButtonProps = Omit<TappableProps, "children"> & {
  label: string;
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: IconShape;
  iconAfter?: IconShape;
  /** Shown after the label, such as a badge. */
  trailing?: ReactNode;
  /** 36 points high inside its 44-point target. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
};

export function Button({
  label,
  variant = "solid",
  tone = "accent",
  icon,
  iconAfter,
  trailing,
  compact,
  busy,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const { ground, edge, ink } = lookOf(variant, tone);
  const iconSize = compact ? 14 : 18;
  return (
    <Tappable
      aria-label={trailing ? undefined : label}
      aria-busy={busy}
      justifyContent="center"
      onPress={busy ? undefined : onPress}
      {...props}
    >
      <Stack
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap={compact ? 6 : "sm"}
        minHeight={compact || variant === "link" ? "chip" : "button"}
        paddingHorizontal={variant === "link" ? 0 : "md"}
        paddingVertical="xs"
        borderRadius="control"
        borderWidth={1}
        borderColor={edge}
        backgroundColor={ground}
      >
        {busy && <Spinner color={ink} />}
        {icon && !busy && <Icon icon={icon} size={iconSize} color={ink} />}
        <Text variant={compact ? "captionStrong" : "label"} color={ink} textAlign="center">
          {label}
        </Text>
        {iconAfter && <Icon icon={iconAfter} size={iconSize} color={ink} />}
        {trailing}
      </Stack>
    </Tappable>
  );
}
