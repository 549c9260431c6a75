import { UiProvider } from "@brierly/ui/provider";
import { fontFamilies } from "@brierly/ui/theme";
import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { useFonts } from "expo-font";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LocaleProvider } from "../../lib/i18n/locale-provider";
import { BillingProvider } from "../../lib/services/billing-provider";
import { BrowsingProvider } from "../../lib/session/browsing";
import { SessionProvider } from "../../lib/session/session-provider";

const fonts = {
  [fontFamilies.medium]: Montserrat_500Medium,
  [fontFamilies.semibold]: Montserrat_600SemiBold,
  [fontFamilies.bold]: Montserrat_700Bold,
};

export function TranslatedUiProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const labels = useMemo(
    () => ({
      close: t("actions.close"),
      loading: t("loading"),
      messages: t("messages"),
    }),
    [t],
  );
  return <UiProvider labels={labels}>{children}</UiProvider>;
}

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const [fontsLoaded, fontError] = useFonts(fonts);
  const canDraw = fontsLoaded || fontError !== null;
  return (
    <BrowsingProvider>
      <SessionProvider>
        <LocaleProvider>
          <BillingProvider>
            <TranslatedUiProvider>{canDraw && children}</TranslatedUiProvider>
          </BillingProvider>
        </LocaleProvider>
      </SessionProvider>
    </BrowsingProvider>
  );
}
