import { languageOf } from "@brierly/shared/languages";
import { Button } from "@brierly/ui/button";
import { EmptyState } from "@brierly/ui/empty-state";
import { Screen } from "@brierly/ui/screen";
import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";

import { deviceLocale } from "../../lib/i18n/device-settings";
import { createI18n } from "../../lib/i18n/i18n";
import { TranslatedUiProvider } from "./providers";

/** Stands in for the whole app, providers included, so it brings the two that it needs. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const [i18n] = useState(() => createI18n(languageOf(deviceLocale())));
  return (
    <I18nextProvider i18n={i18n}>
      <TranslatedUiProvider>
        <Screen>
          <EmptyState
            tone="danger"
            icon={TriangleAlert}
            title={i18n.t("crash.title")}
            message={i18n.t("crash.message")}
          >
            <Button label={i18n.t("actions.retry")} onPress={() => void retry()} />
          </EmptyState>
        </Screen>
      </TranslatedUiProvider>
    </I18nextProvider>
  );
}
