import type { Forecasts } from "@brierly/models/registry";
import type { ReplayState } from "@brierly/models/replay";
import type { PlayedMatch } from "@brierly/models/steps";
import type { Side } from "@brierly/shared/outcomes";
import type { Injury, Match, PlayerRating } from "@brierly/shared/records/match";
import { sports, type SportId } from "@brierly/shared/sports";

import type { Appearance } from "./appearances";
import type { Names } from "./names";
import type { ScoredForecast } from "./reliability";
import type { TableRow } from "./table";

export interface EloPoint {
  date: string;
  elo: number;
  eloChange: number;
}

/** All that is known of a fixture before its start. */
export interface Evidence {
  /** With its absences. */
  fixture: Match;
  state: ReplayState;
  /** Each side's latest results, as many as `matchesNeeded` says. */
  latestMatches: Record<Side, readonly PlayedMatch[]>;
  /** Newest first. */
  eloHistory: Record<Side, readonly EloPoint[]>;
  meetings: readonly PlayedMatch[];
  /** The league's season so far, and its table. Both are empty in a cup. */
  season: readonly PlayedMatch[];
  table: readonly TableRow[];
  injuries: readonly Injury[];
  playerRatings: readonly PlayerRating[];
  /** The competition's latest scored forecasts, and the index that they give. */
  record: readonly ScoredForecast[];
  competitionIndex: number;
  names: Names;
}

/** The matches that averages are taken over. */
export interface Sample {
  span: "season" | "latest" | "year";
  appearances: Record<Side, Appearance[]>;
}

/** What every block is built from. */
export interface Study extends Evidence {
  forecasts: Forecasts;
  /** Newest first. */
  recent: Record<Side, Appearance[]>;
  sample: Sample;
}

export const RECENT_MATCHES = 10;
export const YEAR_DAYS = 365;
const RAPTOR_GAMES = 40;
const BUSIEST_YEAR_MATCHES = 120;

/** How many of each side's latest matches an analysis reads. */
export function matchesNeeded(sportId: SportId): number {
  const { playedBy, metricKeys } = sports[sportId];
  if (playedBy === "players") return BUSIEST_YEAR_MATCHES;
  return metricKeys.includes("estimatedRaptor") ? RAPTOR_GAMES : RECENT_MATCHES;
}
