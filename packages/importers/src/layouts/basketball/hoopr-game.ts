import type { SourceCompetition, SourceMatch, SourceSide } from "@brierly/shared/records/source";

import { ranges } from "../../cells/numbers";
import type { Row } from "../../tables/row";
import { seasonFrom } from "../seasons";

const NBA: SourceCompetition = { name: "NBA", kind: "league", timezone: "America/New_York" };
const LAST_TEAM_ID = 30;
const BUBBLE = { from: "2020-07-30", to: "2020-10-11" };
const STAGE_OF_SEASON_TYPE: Record<number, SourceMatch["stage"]> = {
  1: "exhibition",
  3: "playoff",
  5: "playoff",
};

export const GAME_COLUMNS = ["game_id", "season", "season_type", "game_date"];

export function teamColumns(prefix: string): [id: string, name: string, score: string] {
  return [`${prefix}_id`, `${prefix}_display_name`, `${prefix}_score`];
}

export function readTeam(row: Row, prefix: string, hasPlayed: boolean): SourceSide {
  const [id, name, score] = teamColumns(prefix);
  return {
    name: row.name(name),
    sourceId: row.id(id) ?? row.missing(id, undefined),
    score: hasPlayed ? (row.number(score, ranges.score) ?? row.missing(score, null)) : null,
  };
}

/** What the schedule and both box scores say alike, so that each can be imported alone. */
export function readGame(row: Row, home: SourceSide, away: SourceSide): SourceMatch {
  const date = row.day("game_date");
  const closingYear = row.number("season", ranges.year);
  return {
    origin: row.origin,
    source: "hoopr",
    sportId: "basketball",
    competition: NBA,
    ref: row.id("game_id") ?? row.missing("game_id", undefined),
    season: closingYear === undefined ? undefined : seasonFrom(closingYear - 1),
    stage: STAGE_OF_SEASON_TYPE[row.number("season_type", ranges.count) ?? 0],
    date,
    neutral: date >= BUBBLE.from && date <= BUBBLE.to ? true : undefined,
    status: "finished",
    home,
    away,
  };
}

/** All-Star games pass as regular season, and a play-off's sides can be yet to be decided. */
export function isLeagueGame({ home, away }: SourceMatch): boolean {
  return [home, away].every(
    ({ sourceId }) => Number(sourceId) >= 1 && Number(sourceId) <= LAST_TEAM_ID,
  );
}

export function skipOtherGame(row: Row, { home, away }: SourceMatch): undefined {
  row.skip(`${home.name} v ${away.name} is not a game between two NBA teams`);
}
