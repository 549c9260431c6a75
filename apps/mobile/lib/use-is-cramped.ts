import { useLayout } from "@brierly/ui/layout";

const NARROWEST_SIDE_BY_SIDE = 350;

/** True when a small phone or large text leaves no room for words and a control on one line. */
export function useIsCramped(): boolean {
  const { width, fontScale, hasLargeText } = useLayout();
  return hasLargeText || width / fontScale < NARROWEST_SIDE_BY_SIDE;
}
