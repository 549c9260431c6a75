import type { Ungated } from "@brierly/shared/rules/page-gating";
import type {
  CompetitionPage,
  TableEntry,
  TeamChances,
} from "@brierly/shared/schemas/competition-page";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { ParticipantPage } from "@brierly/shared/schemas/participant-page";
import type { Subject } from "@brierly/shared/schemas/subject";

import { sampleAnalysis } from "./sample-analysis";

/** The league, the two teams and the players that an event's analysis names. */
export function subjectsOf(event: SportEvent): Subject[] {
  const blank = { sportId: event.sportId, affiliation: null, position: null, rank: null };
  const team = { ...blank, kind: "team", affiliation: event.competition } as const;
  const players = sampleAnalysis(event).injuries.map(({ playerId, name }): Subject => ({
    ...blank,
    kind: "player",
    id: playerId,
    name,
  }));
  return [
    { ...team, id: event.homeId, name: event.homeName },
    { ...team, id: event.awayId, name: event.awayName },
    ...players,
    { ...blank, kind: "competition", id: event.competitionId, name: event.competition },
  ];
}

function tableEntry({ id, name }: Subject, index: number): TableEntry {
  const won = 11 - index;
  return {
    teamId: id,
    name,
    position: index + 1,
    played: 16,
    won,
    drawn: 3,
    lost: 2 + index,
    scored: 30 - index,
    conceded: 21 + index,
    scoreDifference: 9 - 2 * index,
    deducted: 0,
    points: 3 * won + 3,
    form: "WLWDW",
  };
}

/** An even chance of staying put, and the rest spread over the other places. */
function chances({ id }: Subject, index: number, teams: readonly Subject[]): TeamChances {
  const places = teams.map((_, place) => (place === index ? 0.5 : 0.5 / (teams.length - 1)));
  return { teamId: id, expectedPoints: 40 - 3 * index, places };
}

export function sampleCompetitionPage(
  subject: Subject,
  teams: readonly Subject[],
): Ungated<CompetitionPage> {
  const table = teams.map(tableEntry);
  return {
    subject,
    season: {
      name: "2026–27",
      matches: 90,
      played: 80,
      rankedBy: "points",
      table,
      earlier: null,
      later: null,
    },
    seasonOutlook: { simulations: 10_000, teams: teams.map(chances) },
  };
}

const ratingHistory = {
  points: [
    { date: "2025-10-18", rating: 1622 },
    { date: "2026-03-07", rating: 1619 },
    { date: "2026-09-12", rating: 1631 },
  ],
  changes: [12, -3, 6, -9, 8],
};

export function sampleParticipantPage(
  subject: Subject,
  teams: readonly Subject[],
  nextEvent: SportEvent,
): Ungated<ParticipantPage> {
  const index = teams.indexOf(subject);
  const isTeam = index >= 0;
  const side = nextEvent.awayId === subject.id ? "away" : "home";
  return {
    subject,
    league: isTeam ? { id: nextEvent.competitionId, name: nextEvent.competition } : null,
    team: null,
    standing: isTeam ? { ...tableEntry(subject, index), rankedBy: "points" } : null,
    form: side === "home" ? "WLWDW" : "LWLDL",
    injury: isTeam ? null : { status: "out", reason: "Hamstring", since: "2026-09-13" },
    nextEvent,
    recentMatches: sampleAnalysis(nextEvent).h2h.map((match) => ({ match, side })),
    stats: isTeam
      ? [{ key: "advancedStats", rows: [{ key: "shots", format: "decimal", value: 14.6 }] }]
      : [],
    squad: [],
    ratingHistory: isTeam ? ratingHistory : null,
    seasonOutlook: isTeam ? chances(subject, index, teams) : null,
  };
}
