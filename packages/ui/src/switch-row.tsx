import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Icon } from "./icon";
import { RowContent, type RowContentProps } from "./list";
import { Stack } from "./stack";
import { Tappable } from "./tappable";

const THUMB_TRAVEL = 20;

function SwitchTrack({ checked }: { checked: boolean }): ReactElement {
  const slide = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(checked ? THUMB_TRAVEL : 0, { duration: 160 }) }],
    }),
    [checked],
  );
  return (
    <Stack
      width={48}
      padding={2}
      alignItems="flex-start"
      borderRadius="pill"
      backgroundColor={checked ? "accent" : "track"}
    >
      <Animated.View style={slide}>
        <Stack
          width={24}
          height={24}
          alignItems="center"
          justifyContent="center"
          borderRadius="pill"
          backgroundColor={checked ? "background" : "textMuted"}
        >
          {checked && <Icon icon={Check} size={14} color="accent" />}
        </Stack>
      </Animated.View>
    </Stack>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, "subtitle" | "icon" | "leading"> {
  title: string;
  /** The switch's name for a screen reader; its title unless given. */
  label?: string;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

/** A list row that is a switch as a whole. */
export function SwitchRow({
  label,
  checked,
  disabled,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={label ?? content.title}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
    >
      <RowContent {...content} trailing={<SwitchTrack checked={checked} />} />
    </Tappable>
  );
}
