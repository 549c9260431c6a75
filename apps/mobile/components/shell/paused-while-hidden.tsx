import { useIsFocused } from "expo-router";
import { Activity, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";

/**
 * A browser measures everything on a covered screen as 0 points tall. A list left running there
 * would draw all its rows, fetch more pages and lose its place. Phones keep the sizes.
 */
export function PausedWhileHidden({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === "web";
  return <Activity mode={isHidden ? "hidden" : "visible"}>{children}</Activity>;
}
