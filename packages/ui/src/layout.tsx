import { useWindowDimensions } from "react-native";

const NARROW_BELOW = 360;
const TABLET_MIN_WIDTH = 720;
/** A large phone on its side is as wide as a tablet, but not as tall. */
const TABLET_MIN_HEIGHT = 500;
const LARGE_TEXT_SCALE = 1.3;

export interface Layout {
  width: number;
  /** The smallest phones, where a long word needs every point. */
  isNarrow: boolean;
  isTablet: boolean;
  fontScale: number;
  /** Text is enlarged so far that things side by side should stack. */
  hasLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    isNarrow: width < NARROW_BELOW,
    isTablet: width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT,
    fontScale,
    hasLargeText: fontScale > LARGE_TEXT_SCALE,
  };
}
