import type { EditableEvent } from "@brierly/shared/routes/staff-data";
import type { EventEntry } from "@brierly/shared/schemas/data-edits";

/** What the score form starts with. An event that has not begun is about to go live, or is overdue. */
export function toScoreEntry({ event, play }: EditableEvent): EventEntry {
  return {
    ...play,
    status: event.status === "finished" || event.awaitingResult ? "finished" : "live",
    scoreHome: event.scoreHome ?? 0,
    scoreAway: event.scoreAway ?? 0,
    clock: event.clock ?? {},
    ending: event.ending ?? undefined,
  };
}

/** Leaves out what the form holds but no longer shows. */
export function toPublished({
  clock,
  ending,
  winner,
  home,
  away,
  ...score
}: EventEntry): EventEntry {
  const cardsAlone = { home: { redCards: home?.redCards }, away: { redCards: away?.redCards } };
  if (score.status === "live") return { ...score, ...cardsAlone, clock };
  return {
    ...score,
    ...(wentPastRegulation(ending) ? { home, away } : cardsAlone),
    ending,
    winner: needsWinner(ending) ? winner : undefined,
  };
}

export function wentPastRegulation(ending: EventEntry["ending"]): boolean {
  return ending === "extra-time" || ending === "shootout";
}

export function needsWinner(ending: EventEntry["ending"]): boolean {
  return ending !== undefined && ending !== "extra-time";
}
