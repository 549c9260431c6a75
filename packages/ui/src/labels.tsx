import { createContext, useContext } from "react";

/** The few words that the parts say for themselves, in the member's language. */
export interface UiLabels {
  close: string;
  loading: string;
  messages: string;
}

export const UiLabelsContext = createContext<UiLabels | null>(null);

export function useUiLabels(): UiLabels {
  const labels = useContext(UiLabelsContext);
  if (!labels) throw new Error("This part needs a UiProvider above it.");
  return labels;
}
