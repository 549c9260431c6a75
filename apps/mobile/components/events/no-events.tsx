import { useNextEvent, type DayFilter } from "@brierly/api-client/events";
import { Button } from "@brierly/ui/button";
import { EmptyState } from "@brierly/ui/empty-state";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { eventDay } from "./event-status";
import { EventsSkeleton } from "./events-skeleton";
import type { DayBrowser } from "./use-day-browser";

function useEmptyTitle({ date, sport }: DayFilter): string {
  const { t } = useTranslation(["events", "common"]);
  const format = useFormat();
  const what = sport ? t(`common:sportsInSentence.${sport}`) : t("empty.events");
  if (date === format.today) return t("empty.today", { what });
  return t("empty.onDay", { what, day: format.date(date, "weekday") });
}

interface EmptyDayProps {
  browser: DayBrowser;
  message: string;
  children?: ReactNode;
}

export function EmptyDay({ browser, message, children }: EmptyDayProps): ReactElement {
  const { t } = useTranslation("events");
  const title = useEmptyTitle(browser.filter);
  return (
    <EmptyState icon={CalendarSearch} title={title} message={message}>
      {children}
      {browser.filter.sport && (
        <Button
          variant="link"
          label={t("empty.allSports")}
          onPress={() => browser.setSport(undefined)}
        />
      )}
    </EmptyState>
  );
}

/** An empty day that points to the next one with events. */
export function NoEvents({ browser }: { browser: DayBrowser }): ReactElement {
  const { t } = useTranslation("events");
  const format = useFormat();
  const next = useNextEvent(browser.filter);
  if (next.isLoading) return <EventsSkeleton />;

  const event = next.data?.event;
  if (!event) return <EmptyDay browser={browser} message={t("empty.tryAnother")} />;

  const day = eventDay(event, format);
  const message = t("empty.next", {
    competition: event.competition,
    day: format.date(day, "fullDay"),
  });
  return (
    <EmptyDay browser={browser} message={message}>
      {browser.days.includes(day) && (
        <Button
          label={t("empty.goTo", { day: format.date(day, "weekday") })}
          onPress={() => browser.setDay(day)}
        />
      )}
    </EmptyDay>
  );
}
