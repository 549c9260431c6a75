import { Banner } from "@brierly/ui/banner";
import { Stack } from "@brierly/ui/stack";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function UnverifiedBanner(): ReactElement {
  const { t } = useTranslation("paywall");
  return (
    <Stack role="alert" aria-live="polite">
      <Banner
        tone="warning"
        icon={Hourglass}
        title={t("unverified.title")}
        message={t("unverified.message")}
      />
    </Stack>
  );
}
