import { runningDeadline } from "@brierly/shared/rules/tickets";
import type { Ticket, TicketStatus } from "@brierly/shared/schemas/ticket";
import { Badge } from "@brierly/ui/badge";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Reply from "lucide-react-native/icons/reply";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";

const looks = {
  open: { tone: "warning", icon: Clock },
  answered: { tone: "accent", icon: Reply },
  closed: { tone: "neutral", icon: Check },
} as const;

export function TicketStatusBadge({ status }: { status: TicketStatus }): ReactElement {
  const { t } = useTranslation("support");
  return <Badge label={t(`status.${status}`)} {...looks[status]} />;
}

/** "Today, 18:05" */
export function useMoment(): (instant: string) => string {
  const format = useFormat();
  return (instant) => `${format.relativeDay(instant)}, ${format.time(instant)}`;
}

/** A ticket's number, with when its reply is due or when it last moved. */
export function useTicketLine(): (ticket: Ticket) => string {
  const { t } = useTranslation("support");
  const moment = useMoment();
  return (ticket) => {
    const deadline = runningDeadline(ticket);
    const timing = deadline
      ? t("replyDue", { when: moment(deadline) })
      : moment(ticket.statusSince);
    return `#${ticket.number} · ${timing}`;
  };
}
