import { useLayout } from "@brierly/ui/layout";

const ROOMY_FROM = 360;

/** On a small phone, or with large text, a row's parts go one under the other. */
export function useIsCramped(): boolean {
  const { width, hasLargeText } = useLayout();
  return hasLargeText || width < ROOMY_FROM;
}
