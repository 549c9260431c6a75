import { sides } from "@brierly/shared/outcomes";
import type { Match } from "@brierly/shared/records/match";

export interface Leagues {
  /** Each team's league, and the day of its last match there. */
  members: Map<string, { leagueId: string; lastDay: number }>;
  /** The months, counted from 1970, in which each league has played, earliest first. */
  activeMonths: Map<string, number[]>;
}

/**
 * A team is `promoted` when it joins a running league from one that we have no results for, and
 * `moved` when it comes from another division that we do follow.
 */
export type Arrival = "settled" | "promoted" | "moved";

export interface Entrant {
  teamId: string;
  /** Null for a side that has only played cups, such as a national team. */
  leagueId: string | null;
  arrival: Arrival;
}

const MONTHS_UNTIL_RUNNING = 5;
const MONTHS_SIDE_BY_SIDE = 3;
/** A team that has missed this many months of its league's play was in another division. */
const MONTHS_MISSED = 6;

function monthOf(day: number): number {
  return Math.floor(day / 30);
}

function decidesLeague(match: Match): boolean {
  return match.competitionKind === "league" && match.stage === undefined;
}

function arrivalOf(leagues: Leagues, teamId: string, leagueId: string, day: number): Arrival {
  const member = leagues.members.get(teamId);
  const months = leagues.activeMonths.get(leagueId) ?? [];
  if (!member) {
    const [firstMonth = Infinity] = months;
    return monthOf(day) - firstMonth >= MONTHS_UNTIL_RUNNING ? "promoted" : "settled";
  }

  const lastMonth = monthOf(member.lastDay);
  if (member.leagueId === leagueId) {
    return (months.at(-MONTHS_MISSED) ?? -Infinity) > lastMonth ? "promoted" : "settled";
  }
  // Divisions run side by side. A league that follows another is the same one under a new name.
  const isDivision = months.some(
    (month) => month < lastMonth && month >= lastMonth - MONTHS_SIDE_BY_SIDE,
  );
  return isDivision ? "moved" : "settled";
}

export function entrantOf(leagues: Leagues, match: Match, teamId: string, day: number): Entrant {
  if (!decidesLeague(match)) {
    return { teamId, leagueId: leagues.members.get(teamId)?.leagueId ?? null, arrival: "settled" };
  }
  const leagueId = match.competitionId;
  return { teamId, leagueId, arrival: arrivalOf(leagues, teamId, leagueId, day) };
}

export function recordMembership(leagues: Leagues, match: Match, day: number): void {
  if (!decidesLeague(match)) return;
  const leagueId = match.competitionId;
  for (const side of sides) leagues.members.set(match[side].id, { leagueId, lastDay: day });

  const months = leagues.activeMonths.get(leagueId) ?? [];
  if (months.at(-1) !== monthOf(day)) months.push(monthOf(day));
  leagues.activeMonths.set(leagueId, months);
}
