import { unique } from "@brierly/shared/collections";
import type { CompetitionKind, Match } from "@brierly/shared/records/match";

import { isIndividual } from "../names/entity";
import { hasStarted, type EventState } from "./event-record";

export interface MatchSource extends Omit<EventState, "startsAt" | "gameNumber" | "clock"> {
  competitionKind: CompetitionKind;
  tour: string | null;
}

/** An event as models and analyses read it. */
export function toMatch(event: MatchSource): Match {
  const { home, away, ...details } = event.details;
  return {
    id: event.id,
    sportId: event.sportId,
    competitionId: event.competitionId,
    competitionKind: event.competitionKind,
    tour: event.tour ?? undefined,
    season: event.season ?? undefined,
    round: event.round ?? undefined,
    date: event.date,
    status: event.status,
    home: { id: event.homeId, score: event.scoreHome, ...home },
    away: { id: event.awayId, score: event.scoreAway, ...away },
    ...details,
  };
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
