import { Badge } from "@brierly/ui/badge";
import { ListRow } from "@brierly/ui/list";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOutsideLinks } from "../../lib/outside-links";
import { usePushPermission } from "../../lib/push-permission";
import { useIsCramped } from "../../lib/use-is-cramped";

const badgeLooks = {
  granted: { tone: "accent", icon: Check },
  denied: { tone: "danger", icon: BellOff },
  undetermined: { tone: "neutral" },
} as const;

/** A device asks only once. After that, the answer is changed in its settings. */
export function NotificationsRow(): ReactElement {
  const { t } = useTranslation("profile");
  const { permission, requestPermission } = usePushPermission();
  const { openSystemSettings } = useOutsideLinks();
  const isCramped = useIsCramped();
  if (!permission) return <ListRow icon={Bell} title={t("notifications.title")} />;

  const state = t(`notifications.${permission}`);
  return (
    <ListRow
      icon={Bell}
      title={t("notifications.title")}
      subtitle={isCramped ? state : undefined}
      trailing={!isCramped && <Badge {...badgeLooks[permission]} label={state} />}
      onPress={permission === "undetermined" ? requestPermission : openSystemSettings}
    />
  );
}
