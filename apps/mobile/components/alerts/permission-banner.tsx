import { Banner } from "@brierly/ui/banner";
import { Button } from "@brierly/ui/button";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOutsideLinks } from "../../lib/outside-links";
import { usePushPermission } from "../../lib/push-permission";

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation("alerts");
  const { permission, requestPermission } = usePushPermission();
  const { openSystemSettings } = useOutsideLinks();

  if (permission === "denied") {
    return (
      <Banner tone="danger" icon={BellOff} title={t("denied.title")} message={t("denied.message")}>
        <Button
          variant="link"
          tone="danger"
          iconAfter={ArrowUpRight}
          label={t("denied.action")}
          onPress={openSystemSettings}
        />
      </Banner>
    );
  }
  if (permission !== "undetermined") return null;
  return (
    <Banner tone="accent" icon={BellRing} title={t("unasked.title")} message={t("unasked.message")}>
      <Button variant="link" label={t("unasked.action")} onPress={requestPermission} />
    </Banner>
  );
}
