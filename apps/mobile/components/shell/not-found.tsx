import { Button } from "@brierly/ui/button";
import { EmptyState } from "@brierly/ui/empty-state";
import { Screen } from "@brierly/ui/screen";
import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Compass} title={t("notFound.title")} message={t("notFound.message")}>
      <Button label={t("actions.seeEvents")} onPress={() => router.dismissTo("/")} />
    </EmptyState>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <NotFound />
    </Screen>
  );
}
