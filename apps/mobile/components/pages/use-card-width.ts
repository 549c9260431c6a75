import { useLayout } from "@brierly/ui/layout";
import { useMeasuredWidth } from "@brierly/ui/measured-width";
import { size, space } from "@brierly/ui/theme";

/** The width of a page's cards as their text feels it: large text leaves less. */
export function useCardWidth(): ReturnType<typeof useMeasuredWidth> {
  const display = useLayout();
  const taken = display.isTablet ? size.list + space.lg : 2 * space.lg;
  const { width, onLayout } = useMeasuredWidth(display.width - taken);
  return { width: width / Math.max(1, display.fontScale), onLayout };
}
