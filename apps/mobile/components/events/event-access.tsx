import type { SportEvent } from "@brierly/shared/schemas/event";
import { weeklyAllowance } from "@brierly/shared/tiers";
import { Badge } from "@brierly/ui/badge";
import { Icon, IconTile } from "@brierly/ui/icon";
import { Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../lib/offline/connectivity";
import { useSession } from "../../lib/session/session-provider";

/** `included` is for tiers without a quota, whose members have no locks to think about. */
export type EventAccess = "soon" | "open" | "locked" | "offline" | "included";

export function useEventAccess(event: SportEvent): EventAccess {
  const { tier } = useSession();
  const online = useOnline();

  if (event.analysisId === null) {
    const isToCome = event.status === "scheduled" || event.status === "live";
    return isToCome ? "soon" : "included";
  }
  if (!online && !event.unlocked) return "offline";
  if (weeklyAllowance[tier] === null) return "included";
  return event.unlocked ? "open" : "locked";
}

const badges = {
  soon: { icon: Hourglass, tone: "neutral" },
  open: { icon: LockOpen, tone: "accent" },
} as const;

interface AccessMarkProps {
  access: EventAccess;
  /** An icon without its word, where a score or a narrow display needs the room. */
  compact: boolean;
}

export const AccessMark = memo(function AccessMark({
  access,
  compact,
}: AccessMarkProps): ReactElement {
  const { t } = useTranslation("events");
  switch (access) {
    case "soon":
    case "open":
      if (compact) return <IconTile round size={32} {...badges[access]} />;
      return <Badge label={t(`access.${access}`)} {...badges[access]} />;
    case "locked":
      return <IconTile round size={32} icon={Lock} />;
    case "included":
      return <Icon icon={ChevronRight} size={16} color="textMuted" />;
    case "offline":
      return (
        <Stack alignItems="center">
          <Icon icon={Lock} size={14} color="textMuted" />
          <Text variant="small" fontFamily="medium" color="textMuted">
            {t("access.offline")}
          </Text>
        </Stack>
      );
  }
});
