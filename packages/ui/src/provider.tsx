import { TamaguiProvider } from "@tamagui/core";
import type { ReactElement, ReactNode } from "react";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";

import { UiLabelsContext, type UiLabels } from "./labels";
import { tamaguiConfig } from "./theme";
import { Toasts } from "./toast";

// The dial's library makes a deprecated but harmless call, which would warn at every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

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
