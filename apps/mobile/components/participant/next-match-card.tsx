import type { SportEvent } from "@brierly/shared/schemas/event";
import { joinDetails } from "@brierly/shared/text";
import { Icon } from "@brierly/ui/icon";
import { ListGroup } from "@brierly/ui/list";
import { Row } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { EventRow } from "../events/event-row";
import { useOpenEvent } from "../events/use-open-event";
import { PageLink } from "../sport/page-link";

export function NextMatchCard({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation("participants");
  const { term } = useFormat();
  const { openEvent, openingId } = useOpenEvent();
  return (
    <ListGroup>
      <PageLink
        page="competition"
        id={event.competitionId}
        paddingHorizontal="lg"
        paddingVertical="sm"
        backgroundColor="raised"
      >
        <Row gap="sm">
          <Icon icon={CalendarDays} size={16} />
          <Row flex={1} flexWrap="wrap" alignItems="baseline" columnGap="sm">
            <Text variant="label">{t(event.status === "live" ? "playingNow" : "nextMatch")}</Text>
            <Text variant="caption">
              {joinDetails(event.competition, term("round", event.round))}
            </Text>
          </Row>
          <Icon icon={ChevronRight} size={16} color="textMuted" />
        </Row>
      </PageLink>
      <EventRow showDay event={event} busy={openingId === event.id} onPress={openEvent} />
    </ListGroup>
  );
}
