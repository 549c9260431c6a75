import { TamaguiProvider } from "@tamagui/core";
import type { ReactElement, ReactNode } from "react";

import { UiLabelsContext, type UiLabels } from "./labels";
import { tamaguiConfig } from "./theme";
import { Toasts } from "./toast";

interface UiProviderProps {
  labels: UiLabels;
  children: ReactNode;
}

export function UiProvider({ labels, children }: UiProviderProps): ReactElement {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
      <UiLabelsContext value={labels}>
        {children}
        <Toasts />
      </UiLabelsContext>
    </TamaguiProvider>
  );
}
