import { unique } from "@brierly/shared/collections";
import type { CompetitionKind, Match } from "@brierly/shared/records/match";
import { isIndividual } from "@brierly/shared/sports";

import { hasStarted, type EventState } from "./event-record";

type MatchFacts = Omit<EventState, "startsAt" | "gameNumber" | "clock">;

export interface MatchSource extends MatchFacts {
  competitionKind: CompetitionKind;
  tour: string | null;
}

/** An event as models and analyses read it. */
export function matchOf(event: MatchFacts, competitionKind: CompetitionKind, tour?: string): Match {
  const { details } = event;
  return {
    id: event.id,
    sportId: event.sportId,
    competitionId: event.competitionId,
    competitionKind,
    tour,
    season: event.season ?? undefined,
    round: event.round ?? undefined,
    date: event.date,
    status: event.status,
    ...details,
    home: { id: event.homeId, score: event.scoreHome, ...details.home },
    away: { id: event.awayId, score: event.scoreAway, ...details.away },
  };
}

export function toMatch(row: MatchSource): Match {
  return matchOf(row, row.competitionKind, row.tour ?? undefined);
}

/** Everyone whom the event shows to have played in it. */
export function playersIn(event: EventState): string[] {
  const { home = {}, away = {}, incidents = [], ending } = event.details;
  if (!hasStarted(event) || ending === "walkover") return [];
  if (isIndividual(event.sportId)) return [event.homeId, event.awayId];

  const lines = [...(home.players ?? []), ...(away.players ?? [])];
  const players = [
    home.starter,
    away.starter,
    ...lines.filter((line) => line.stats.minutes !== 0).map((line) => line.player),
    ...incidents.flatMap((incident) => [incident.player, incident.assist]),
  ];
  return unique(players.filter((player) => player !== undefined));
}
