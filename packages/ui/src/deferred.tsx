import { useEffect, useState, type ReactNode } from "react";

/**
 * Builds its children one frame after the screen around them, which so appears sooner. Any later,
 * and they would move a control that the member is reaching for.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue ? children : null;
}
