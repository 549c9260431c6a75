import { eventsOf } from "@brierly/api-client/events";
import { useMatchList } from "@brierly/api-client/subject-pages";
import {
  matchLists,
  type MatchList,
  type MatchListPage,
} from "@brierly/shared/routes/subject-pages";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { LockedPart } from "@brierly/shared/schemas/page-parts";
import type { Subject } from "@brierly/shared/schemas/subject";
import { Chip } from "@brierly/ui/chip";
import { EmptyState } from "@brierly/ui/empty-state";
import { Row, Stack } from "@brierly/ui/stack";
import type { InfiniteData } from "@tanstack/react-query";
import { router } from "expo-router";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { useLivePolling } from "../../lib/live-polling";
import { EventRow } from "../events/event-row";
import { eventDay } from "../events/event-status";
import { useOpenEvent } from "../events/use-open-event";
import { SectionedList, type Section } from "../shell/sectioned-list";
import { LockedPartOffer } from "./locked-part";

type Item = SportEvent | { id: string; part: LockedPart };

interface MatchesProps {
  subject: Subject;
  /** Until the member chooses, fixtures show if there are any. */
  chosen: MatchList | undefined;
  onChoose: (list: MatchList) => void;
  /** Scrolls away above the list. */
  top?: ReactNode;
}

export function Matches({ subject, chosen, onChoose, top }: MatchesProps): ReactElement {
  const { t } = useTranslation("participants");
  const format = useFormat();
  const { openEvent, openingId } = useOpenEvent();

  const polling = useLivePolling<InfiniteData<MatchListPage>>(eventsOf);
  const fixtures = useMatchList(subject, "fixtures", { ...polling, enabled: chosen !== "results" });
  const hasNoFixtures = fixtures.data !== undefined && eventsOf(fixtures.data).length === 0;
  const list = chosen ?? (hasNoFixtures ? "results" : "fixtures");
  const results = useMatchList(subject, "results", { enabled: list === "results" });
  const query = list === "results" ? results : fixtures;

  const locked = query.data?.pages[0]?.lockedParts ?? [];
  const items: Item[] = [
    ...eventsOf(query.data),
    ...locked.map((part) => ({ id: part.key, part })),
  ];

  function sectionOf(item: Item): Section {
    if ("part" in item) return { label: t(`parts.${item.part.key}.title`) };
    if (subject.kind !== "competition") {
      const onPress = (): void => router.push(`/competition/${item.competitionId}`);
      return { label: item.competition, onPress };
    }
    return {
      label: format.term("round", item.round) ?? format.date(eventDay(item, format), "monthYear"),
    };
  }

  function renderRow(item: Item): ReactElement {
    if ("part" in item) {
      return (
        <Stack gap="md" padding="lg">
          <LockedPartOffer part={item.part} />
        </Stack>
      );
    }
    return <EventRow showDay event={item} busy={item.id === openingId} onPress={openEvent} />;
  }

  const header = (
    <Stack gap="md" marginBottom="sm">
      {top}
      <Row role="radiogroup" aria-label={t("tabs.matches")} flexWrap="wrap" columnGap="sm">
        {matchLists.map((choice) => (
          <Chip
            key={choice}
            label={t(`lists.${choice}.label`)}
            selected={choice === list}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Row>
    </Stack>
  );

  return (
    <SectionedList
      query={query}
      items={items}
      sectionOf={sectionOf}
      renderRow={renderRow}
      header={header}
      empty={
        <EmptyState
          icon={CalendarSearch}
          title={t(`lists.${list}.none`)}
          message={t(`lists.${list}.when`)}
        />
      }
    />
  );
}
