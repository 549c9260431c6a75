import { startTransition, useEffect, useState } from "react";

const ITEMS_EACH_FRAME = 2;

/**
 * How many of `total` items to draw: the first, then a few more on each frame, so that the top of a
 * long screen opens at once and no frame is slow. Infinity once all have been drawn.
 */
export function useGradualCount(total: number): number {
  const [count, setCount] = useState(1);

  useEffect(() => {
    if (count === Infinity) return undefined;
    const next = count >= total ? Infinity : count + ITEMS_EACH_FRAME;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(next)));
    return () => cancelAnimationFrame(frame);
  }, [count, total]);

  return count;
}
