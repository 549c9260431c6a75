import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

interface MeasuredWidth {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The width of the view that is given `onLayout`; `expected` until it has been laid out. */
export function useMeasuredWidth(expected = 0): MeasuredWidth {
  const [width, setWidth] = useState(expected);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that another covers measures 0, and should come back as it was.
    if (layout.width > 0) setWidth(Math.floor(layout.width));
  }, []);
  return { width, onLayout };
}
