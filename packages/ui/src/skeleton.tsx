import { styled, View } from "@tamagui/core";
import { useEffect, type ReactElement, type ReactNode } from "react";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Card } from "./card";
import { useUiLabels } from "./labels";
import { space } from "./theme";

export const Bone = styled(View, {
  displayName: "Bone",
  height: 12,
  borderRadius: "pill",
  backgroundColor: "border",
});

/** Pulses the bones inside it, unless the device asks for reduced motion. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const labels = useUiLabels();
  const isStill = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    if (!isStill) opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity, isStill]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={labels.loading}
      style={[{ gap: space.md }, pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="lg">
          <Bone width="40%" height={16} />
          <Bone width="90%" />
          <Bone width="65%" />
        </Card>
      ))}
    </Skeleton>
  );
}
