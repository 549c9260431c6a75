import type { Side } from "../outcomes";
import type { SportId } from "../sports";
import type { PlayerStats, TeamStats } from "./stats";

export const eventStatuses = ["scheduled", "live", "finished", "postponed", "cancelled"] as const;
export type EventStatus = (typeof eventStatuses)[number];

/** How a match ended, when not simply at the end of regulation play. */
export const endings = ["extra-time", "shootout", "retired", "walkover"] as const;
export type Ending = (typeof endings)[number];

export const surfaces = ["hard", "clay", "grass", "carpet"] as const;
export type Surface = (typeof surfaces)[number];

/** A league has a table and is its teams' home competition; a cup is anything else. */
export const competitionKinds = ["league", "cup"] as const;
export type CompetitionKind = (typeof competitionKinds)[number];

/** Play-offs stay out of tables. Exhibitions and team cups are not scored in a back-test. */
export const stages = ["qualifying", "playoff", "exhibition", "team-cup"] as const;
export type Stage = (typeof stages)[number];

export const injuryStatuses = ["out", "doubtful"] as const;
export type InjuryStatus = (typeof injuryStatuses)[number];

export const incidentKinds = [
  "goal",
  "penalty-goal",
  "own-goal",
  "yellow-card",
  "red-card",
] as const;
export type IncidentKind = (typeof incidentKinds)[number];

export interface MatchClock {
  /** The half, quarter, period, set or inning, from 1; overtime counts on. */
  period?: number;
  /** Playing time since the start of the match, in minutes. */
  minute?: number;
  /** True in the break that follows `period`. */
  inBreak?: boolean;
  /** Who serves in tennis, or bats in baseball. */
  turn?: Side;
}

/** `Who` names a team or player: an id once resolved, a source's own name before. */
export interface Incident<Who = string> {
  kind: IncidentKind;
  /** The side credited with the goal or shown the card. */
  side: Side;
  minute?: number;
  addedMinute?: number;
  player?: Who;
  assist?: Who;
}

export interface PlayerLine<Who = string> {
  player: Who;
  stats: PlayerStats;
}

export interface SideDetails<Who = string> {
  /** Set only when play went on after regulation time. */
  regulationScore?: number;
  /** Scored in each period; in tennis, the games won in each set. */
  periodScores?: number[];
  stats?: TeamStats;
  players?: PlayerLine<Who>[];
  /** The starting quarterback or pitcher, who is known before the match. */
  starter?: Who;
  rank?: number;
  rankPoints?: number;
  age?: number;
  /** How a tennis player entered the draw: Q, WC, LL and so on. */
  entry?: string;
}

export interface MatchDetails<Who = string> {
  neutral?: boolean;
  surface?: Surface;
  bestOf?: number;
  /** Orders the rounds of a source that dates only the tournament. */
  roundOrder?: number;
  stage?: Stage;
  /** The source's grade of a tennis tournament: G, M, A, C and so on. */
  level?: string;
  ending?: Ending;
  /** Who went through when the score does not say: a shootout, a retirement, a walkover. */
  winner?: Side;
  incidents?: Incident<Who>[];
}

export interface Absence {
  playerId: string;
  status: InjuryStatus;
}

export interface MatchSide extends SideDetails {
  id: string;
  /** Goals, points or runs, overtime included; in tennis, sets. Null before the start. */
  score: number | null;
  absences?: Absence[];
  /** It has a match on the day before, whose result is not in yet. */
  playsDayBefore?: boolean;
}

/** A fixture or result whose names are resolved: what models and analyses read. */
export interface Match extends MatchDetails {
  id: string;
  sportId: SportId;
  competitionId: string;
  competitionKind: CompetitionKind;
  /** The tennis tour, whose tournaments share one forecasting record. */
  tour?: string;
  season?: string;
  round?: string;
  /** The local match day, `YYYY-MM-DD`. */
  date: string;
  status: EventStatus;
  home: MatchSide;
  away: MatchSide;
}

export interface Injury {
  playerId: string;
  /** The player's own id in a sport played by individuals. */
  teamId: string;
  status: InjuryStatus;
  reason?: string;
  since: string;
  /** The first day on which the player is available again. */
  until?: string;
}

/** A published RAPTOR value, which is known only once its season is over. */
export interface PlayerRating {
  playerId: string;
  /** The season's closing year. */
  season: number;
  minutes: number;
  offence: number;
  defence: number;
}
