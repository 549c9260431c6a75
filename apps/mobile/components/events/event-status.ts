import type { SportEvent } from "@brierly/shared/schemas/event";
import { sports } from "@brierly/shared/sports";
import type { TFunction } from "i18next";

import type { Format } from "../../lib/i18n/locale-provider";

type Translate = TFunction<"events">;

/** 67', HT, Q3 or Set 2; null when the feed gives no clock. */
export function clockLabel(
  { sportId, clock }: Pick<SportEvent, "sportId" | "clock">,
  t: Translate,
): string | null {
  if (!clock) return null;
  const { kind, count, minutes } = sports[sportId].periods;
  const { period, minute, inBreak } = clock;

  if (inBreak) return t(kind === "half" && period === 1 ? "clock.halfTime" : "clock.break");
  if (minute !== undefined && (kind === "half" || period === undefined)) {
    return `${Math.floor(minute)}'`;
  }
  if (period === undefined) return null;
  if (minutes !== null && period > count) return t("clock.overtime");
  return t(`clock.${kind}`, { period });
}

export type EventPhase =
  | "upcoming"
  | "unconfirmed"
  | "live"
  | "delayed"
  | "awaitingResult"
  | "finished"
  | "postponed"
  | "cancelled";

export function phaseOf(event: SportEvent): EventPhase {
  if (event.awaitingResult) return "awaitingResult";
  if (event.status === "live") return event.delayed ? "delayed" : "live";
  if (event.status === "scheduled") return event.timeConfirmed ? "upcoming" : "unconfirmed";
  return event.status;
}

/** Where an event stands, in a few words: 17:30, Live 67', Finished, Time to be confirmed. */
export function statusLabel(event: SportEvent, t: Translate, format: Format): string {
  const phase = phaseOf(event);
  if (phase === "upcoming") return format.time(event.startsAt);
  if (phase === "finished" && event.ending) return t(`endings.${event.ending}`);

  const clock = phase === "live" || phase === "delayed" ? clockLabel(event, t) : null;
  return clock ? `${t(`status.${phase}`)} ${clock}` : t(`status.${phase}`);
}

/** The member's calendar day of an event. One without a time keeps its date in every zone. */
export function eventDay(event: SportEvent, format: Format): string {
  return event.timeConfirmed ? format.dayOf(event.startsAt) : event.date;
}

export function scoreLabel({ scoreHome, scoreAway, ending }: SportEvent): string | null {
  if (ending === "walkover") return null;
  return scoreHome === null || scoreAway === null ? null : `${scoreHome}–${scoreAway}`;
}
