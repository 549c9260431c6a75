import { useIsFocused } from "expo-router";
import { Activity, memo, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";

const Held = memo(
  function Held({ children }: { children: ReactNode; isHeld: boolean }): ReactNode {
    return children;
  },
  (_before, { isHeld }) => isHeld,
);

/** A paused list throws if its rows become fewer, so it keeps the old ones until it runs again. */
function HeldUntilRunning({ children }: { children: ReactNode }): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsHeld(false));
    return () => {
      cancelAnimationFrame(frame);
      setIsHeld(true);
    };
  }, []);
  return <Held isHeld={isHeld}>{children}</Held>;
}

/**
 * A browser measures everything on a covered screen as 0 points tall. A list left running there
 * would draw all its rows, fetch more pages and lose its place, and one frame is enough for that.
 * Phones keep the sizes.
 */
export function PausedWhileHidden({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === "web";
  return (
    <Activity mode={isHidden ? "hidden" : "visible"}>
      <HeldUntilRunning>{children}</HeldUntilRunning>
    </Activity>
  );
}
