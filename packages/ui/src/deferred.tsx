import { useDeferredValue, type ReactNode } from "react";

/** Builds its children just after the screen around them, which so appears sooner. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isDue = useDeferredValue(true, false);
  return isDue ? children : null;
}
