import { colors } from "@brierly/ui/theme";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";

import { useServices } from "../../lib/services/services";
import { BackgroundWork } from "./background-work";
import { Providers } from "./providers";

void preventAutoHideAsync();

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.card,
  },
};

function Screens(): ReactElement {
  const { Overlay } = useServices();
  useEffect(() => hide(), []);
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false }} />
      <BackgroundWork />
      {Overlay && <Overlay />}
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement {
  return (
    <Providers>
      <Screens />
    </Providers>
  );
}
