import { HIGH_RELIABILITY } from "@brierly/shared/schemas/analysis";
import { Button } from "@brierly/ui/button";
import { EmptyState } from "@brierly/ui/empty-state";
import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function NoPicks(): ReactElement {
  const { t } = useTranslation(["picks", "common"]);
  const message = t("picks.emptyMessage", { index: HIGH_RELIABILITY });
  return (
    <EmptyState icon={Sparkles} title={t("picks.emptyTitle")} message={message}>
      <Button label={t("common:actions.seeEvents")} onPress={() => router.navigate("/")} />
    </EmptyState>
  );
}
