import {
  eventsOf,
  useDayEvents,
  type DayFilter,
  type EventPages,
} from "@brierly/api-client/events";
import type { ApiPages } from "@brierly/api-client/hooks";
import { limits } from "@brierly/shared/limits";
import type { eventRoutes } from "@brierly/shared/routes/events";
import { shiftDay } from "@brierly/shared/rules/days";
import type { SportId } from "@brierly/shared/sports";
import { useMemo, useState } from "react";

import { useFormat } from "../../lib/i18n/locale-provider";
import { useLivePolling } from "../../lib/live-polling";

export interface DayBrowser {
  days: string[];
  filter: DayFilter;
  query: ApiPages<typeof eventRoutes.list>;
  setDay: (day: string) => void;
  setSport: (sport: SportId | undefined) => void;
}

/** In days from today. Results run backwards, so that the latest come first. */
const spans = {
  upcoming: { first: 0, step: 1, length: limits.daysAhead + 1 },
  past: { first: -1, step: -1, length: limits.daysBehind },
};

/** A choice of day and sport, and the events that it finds. */
export function useDayBrowser(span: keyof typeof spans): DayBrowser {
  const { today, timezone } = useFormat();
  const [chosenDay, setDay] = useState<string>();
  const [sport, setSport] = useState<SportId>();

  const { first, step, length } = spans[span];
  const days = useMemo(
    () => Array.from({ length }, (_, index) => shiftDay(today, first + index * step)),
    [today, first, step, length],
  );
  // At midnight the chosen day may drop off the strip.
  const date = days.find((day) => day === chosenDay) ?? shiftDay(today, first);
  const filter = { date, sport, tz: timezone };
  const query = useDayEvents(filter, useLivePolling<EventPages>(eventsOf));

  return { days, filter, query, setDay, setSport };
}
