import type { Surface } from "@brierly/shared/records/match";
import type { SourceCompetition } from "@brierly/shared/records/source";
import type { SportId } from "@brierly/shared/sports";

export interface Player {
  name: string;
  position: string;
  /** How much of the team's play goes through this player, beside their team-mates. */
  weight: number;
}

/** A team or tennis player as they turn up for one match. */
export interface Entrant {
  name: string;
  /** Hidden from the models: from about -1 for the weakest to 1 for the strongest. */
  strength: number;
  players: readonly Player[];
  starter?: Player;
  rank?: number;
  age?: number;
}

export interface CallOff {
  status: "postponed" | "cancelled";
  at: number;
}

/** A match and the whole of its future. Instants are milliseconds since 1970. */
export interface Fixture {
  /** The match's identity, which also seeds its play. */
  ref: string;
  sportId: SportId;
  competition: SourceCompetition & { timezone: string };
  season: string;
  round: string;
  surface?: Surface;
  bestOf?: number;
  publishedAt: number;
  /** Set where the time of day is announced later than the fixture. */
  timeKnownAt?: number;
  startsAt: number;
  callOff?: CallOff;
  home: Entrant;
  away: Entrant;
}
