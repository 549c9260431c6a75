import { useApiPages } from "@brierly/api-client/hooks";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import type { Ticket } from "@brierly/shared/schemas/ticket";
import { SectionLabel } from "@brierly/ui/card";
import { ListGroup, ListRow } from "@brierly/ui/list";
import { router } from "expo-router";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NextPage } from "../shell/paged-list";
import { QueryState } from "../shell/query-state";
import { TicketStatusBadge, useTicketLine } from "./ticket-status";

function TicketRows({ tickets }: { tickets: Ticket[] }): ReactElement {
  const { t } = useTranslation("support");
  const ticketLine = useTicketLine();
  return (
    <ListGroup>
      {tickets.length === 0 && (
        <ListRow icon={MessagesSquare} title={t("list.empty")} subtitle={t("list.emptyHint")} />
      )}
      {tickets.map((ticket) => (
        <ListRow
          key={ticket.id}
          title={ticket.subject}
          subtitle={ticketLine(ticket)}
          trailing={<TicketStatusBadge status={ticket.status} />}
          chevron={false}
          onPress={() => router.push(`/support/${ticket.id}`)}
        />
      ))}
    </ListGroup>
  );
}

export function TicketList(): ReactElement {
  const { t } = useTranslation("support");
  const query = useApiPages(ticketRoutes.list, { query: { limit: 25 } }, { staleTime: 0 });
  return (
    <>
      <SectionLabel label={t("list.title")} />
      <QueryState query={query}>
        {({ pages }) => <TicketRows tickets={pages.flatMap((page) => page.tickets)} />}
      </QueryState>
      <NextPage query={query} />
    </>
  );
}
