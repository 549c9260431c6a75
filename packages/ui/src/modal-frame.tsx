import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions } from "react-native";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Stack } from "./stack";
import { space } from "./theme";

const TRANSITION_MS = 200;
/** The library reads 0 as "use the default". */
const INSTANT_MS = 1;

interface ModalFrameProps {
  open: boolean;
  label: string;
  placement: "bottom" | "centre";
  onClose: () => void;
  children: ReactNode;
}

/** What sheets and dialogs share. The backdrop, Android's back button and Escape all close it. */
export function ModalFrame({
  open,
  label,
  placement,
  onClose,
  children,
}: ModalFrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? INSTANT_MS : TRANSITION_MS;
  const atBottom = placement === "bottom";

  return (
    <Modal
      isVisible={open}
      aria-label={label}

      statusBarTranslucent
      deviceWidth={width}
      deviceHeight={height}
      animationIn={atBottom ? "slideInUp" : "fadeIn"}
      animationOut={atBottom ? "slideOutDown" : "fadeOut"}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={0.75}
      customBackdrop={<Stack flex={1} backgroundColor="backdrop" onPress={onClose} />}
      onBackButtonPress={onClose}
      style={styles.window}
    >
      {/* The library's own keyboard avoidance is for iOS alone, and Android no longer resizes an edge-to-edge window. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          atBottom ? styles.bottom : styles.centre,
          { paddingTop: insets.top + space.lg },
        ]}
      >
        <Stack
          width="100%"
          maxWidth="dialog"
          flexShrink={1}
          marginBottom={atBottom ? 0 : insets.bottom + space.lg}
          paddingBottom={atBottom ? insets.bottom : 0}
          borderRadius="sheet"
          borderBottomLeftRadius={atBottom ? 0 : "sheet"}
          borderBottomRightRadius={atBottom ? 0 : "sheet"}
          borderWidth={1}
          borderColor="border"
          backgroundColor="card"
          onAccessibilityEscape={onClose}
        >
          {children}
        </Stack>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { margin: 0 },
  frame: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
  bottom: { justifyContent: "flex-end" },
  centre: { justifyContent: "center", paddingHorizontal: space.xl },
});
