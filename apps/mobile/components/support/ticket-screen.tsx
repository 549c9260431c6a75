import { useApiMutation, useApiQuery } from "@brierly/api-client/hooks";
import { hasErrorCode } from "@brierly/shared/errors";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { newReplySchema, type TicketThread } from "@brierly/shared/schemas/ticket";
import { Footnote } from "@brierly/ui/banner";
import { Card } from "@brierly/ui/card";
import { Screen } from "@brierly/ui/screen";
import { Divider, Row } from "@brierly/ui/stack";
import { Heading, Text } from "@brierly/ui/text";
import { showToast } from "@brierly/ui/toast";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShowError } from "../../lib/errors";
import { BackHeader } from "../shell/back-header";
import { Gate } from "../shell/gate";
import { QueryState } from "../shell/query-state";
import { MessageBubble } from "./message-bubble";
import { SendButton } from "./send-button";
import { TicketField } from "./ticket-field";
import { TicketStatusBadge, useTicketLine } from "./ticket-status";
import { useKeptForm } from "./use-kept-form";

function ReplyForm({ id }: { id: string }): ReactElement {
  const { t } = useTranslation("support");
  const { form, clear } = useKeptForm(id, zodResolver(newReplySchema), { message: "" });
  const showError = useShowError();
  const reply = useApiMutation(ticketRoutes.reply, {
    onError: (error) =>
      hasErrorCode(error, "conflict") ? showToast(t("thread.full"), "error") : showError(error),
    onSuccess: clear,
  });
  return (
    <>
      <TicketField
        control={form.control}
        name="message"
        label={t("thread.reply")}
        readOnly={reply.isPending}
      />
      <SendButton
        label={t("thread.send")}
        busy={reply.isPending}
        onPress={form.handleSubmit((body) => reply.mutate({ params: { id }, body }))}
      />
    </>
  );
}

function Thread({ ticket }: { ticket: TicketThread }): ReactElement {
  const { t } = useTranslation("support");
  const ticketLine = useTicketLine();
  return (
    <>
      <Card gap="xs">
        <Heading variant="cardTitle" level={2}>
          {ticket.subject}
        </Heading>
        <Row justifyContent="space-between" gap="md">
          <Text variant="caption">{ticketLine(ticket)}</Text>
          <TicketStatusBadge status={ticket.status} />
        </Row>
      </Card>
      <MessageBubble author="member" message={ticket.message} createdAt={ticket.createdAt} />
      {ticket.replies.map(({ id, ...reply }) => (
        <MessageBubble key={id} {...reply} />
      ))}
      <Footnote>{t(`thread.hints.${ticket.status}`)}</Footnote>
      <Divider />
      <ReplyForm key={ticket.id} id={ticket.id} />
    </>
  );
}

export function TicketScreen({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation("support");
  const query = useApiQuery(ticketRoutes.read, { params: { id: ticketId } }, { staleTime: 0 });
  return (
    <Screen
      header={<BackHeader title={t("thread.title")} />}
      onRefresh={query.data && query.refetch}
    >
      <Gate>
        <QueryState query={query}>{({ ticket }) => <Thread ticket={ticket} />}</QueryState>
      </Gate>
    </Screen>
  );
}
