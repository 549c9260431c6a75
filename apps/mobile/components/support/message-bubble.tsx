import type { TicketReply } from "@brierly/shared/schemas/ticket";
import { Logo } from "@brierly/ui/logo";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMoment } from "./ticket-status";

export function MessageBubble({
  author,
  message,
  createdAt,
}: Omit<TicketReply, "id">): ReactElement {
  const { t } = useTranslation("support");
  const moment = useMoment();
  const isOwn = author === "member";
  return (
    <Stack gap="xs" alignItems={isOwn ? "flex-end" : "flex-start"}>
      <Row gap="sm">
        {!isOwn && <Logo size={14} />}
        <Text variant="caption">{`${t(`thread.authors.${author}`)} · ${moment(createdAt)}`}</Text>
      </Row>
      <Stack
        maxWidth="88%"
        paddingHorizontal="lg"
        paddingVertical="md"
        borderRadius="panel"
        backgroundColor={isOwn ? "raised" : "accentTint"}
      >
        <Text userSelect="text">{message}</Text>
      </Stack>
    </Stack>
  );
}
