import { createContext, useContext, useState, type ReactElement, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  type RefreshControlProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Stack } from "./stack";
import { colors, size } from "./theme";

/** The edge of the display that a tab bar or rail already keeps clear. */
export const CoveredEdgeContext = createContext<"bottom" | "left" | null>(null);

/** A pull-to-refresh control that spins only for the member's own pull, not for polling. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  const onRefresh = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}

interface ScreenProps {
  /** Stays above the content as it scrolls. */
  header?: ReactNode;
  /** Stays under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls and sets its gutters by itself. */
  scroll?: boolean;
  /** Uses a tablet's whole width in place of a readable column. */
  wide?: boolean;
  /** Inside another screen, which is then the main landmark. */
  embedded?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  wide,
  embedded,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const coveredEdge = useContext(CoveredEdgeContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const column = {
    width: "100%",
    maxWidth: wide ? "100%" : size.readable,
    alignSelf: "center",
  } as const;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <Stack
        role={embedded ? undefined : "main"}
        flex={1}
        paddingTop={insets.top}
        paddingRight={insets.right}
        paddingBottom={coveredEdge === "bottom" ? 0 : insets.bottom}
        paddingLeft={coveredEdge === "left" ? 0 : insets.left}
      >
        {header && <Stack {...column}>{header}</Stack>}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={refreshControl}
          >
            <Stack {...column} flexGrow={1} gap="md" padding="lg" paddingTop={header ? "xs" : "lg"}>
              {children}
            </Stack>
          </ScrollView>
        ) : (
          <Stack {...column} flex={1}>
            {children}
          </Stack>
        )}
        {footer && (
          <Stack {...column} gap="sm" paddingHorizontal="lg" paddingVertical="md">
            {footer}
          </Stack>
        )}
      </Stack>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
