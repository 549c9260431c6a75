import { sides, type Side } from "@brierly/shared/outcomes";
import { bounds } from "@brierly/shared/records/bounds";
import {
  competitionKinds,
  endings,
  eventStatuses,
  stages,
  surfaces,
} from "@brierly/shared/records/match";
import type { SourceMatch } from "@brierly/shared/records/source";
import { teamStatKeys, type TeamStatKey } from "@brierly/shared/records/stats";
import { contradictions, type FeedEvent } from "@brierly/shared/schemas/feed";
import { isTimezone } from "@brierly/shared/schemas/fields";
import { capitalise } from "@brierly/shared/text";

import { ranges } from "../../cells/numbers";
import { quote } from "../../cells/text";
import { toMatch } from "../../feed-batch";
import type { Row } from "../../tables/row";
import type { SourceFile } from "../../tables/source-file";
import { readScore, readStart, statsReader, type StatsReader } from "../columns";
import type { RowReader, TableLayout } from "../layout";
import { OWN_SOURCE, ownHeadings, readSport } from "./common";

type TeamStatsReaders = Record<Side, StatsReader<TeamStatKey>>;

function teamStatsReader(file: SourceFile, side: Side): StatsReader<TeamStatKey> {
  return statsReader(
    file,
    teamStatKeys.map((key) => [key, side + capitalise(key)]),
  );
}

function readStartsAt(row: Row): string {
  const { day, time, instant } = readStart(row, "startsAt", "time");
  return instant ?? (time === undefined ? day : `${day}T${time}`);
}

function readTimezone(row: Row): string | undefined {
  const name = row.text("timezone");
  if (name === undefined || isTimezone(name)) return name;
  return row.reject("timezone", `${quote(name)} is not a time zone such as Europe/London`);
}

function readPeriodScores(row: Row, column: string): number[] | undefined {
  const text = row.cell(column);
  if (text === undefined) return undefined;
  const scores = text.split(/\s+/);
  if (scores.length <= bounds.periods && scores.every((score) => /^\d{1,3}$/.test(score))) {
    return scores.map(Number);
  }
  return row.reject(column, `${quote(text)} is not a list of scores such as "6 3 7"`);
}

function readEvent(row: Row, readStats: TeamStatsReaders): FeedEvent {
  const score = readScore(row, "scoreHome", "scoreAway");
  const ending = row.choice("ending", endings);
  return {
    providerRef: row.id("providerRef"),
    sportId: readSport(row),
    competition: row.text("competition") ?? row.file.defaultCompetition().name,
    competitionRef: row.id("competitionRef"),
    competitionKind: row.choice("competitionKind", competitionKinds),
    timezone: readTimezone(row),
    tour: row.text("tour"),
    season: row.id("season"),
    round: row.id("round"),
    stage: row.choice("stage", stages),
    gameNumber: row.number("gameNumber", ranges.gameNumber) || undefined,
    neutral: row.flag("neutral"),
    surface: row.choice("surface", surfaces),
    bestOf: row.number("bestOf", ranges.bestOf),
    homeName: row.name("homeName"),
    awayName: row.name("awayName"),
    homeRef: row.id("homeRef"),
    awayRef: row.id("awayRef"),
    startsAt: readStartsAt(row),
    status: row.choice("status", eventStatuses) ?? (score || ending ? "finished" : "scheduled"),
    scoreHome: score?.home,
    scoreAway: score?.away,
    homeRegulationScore: row.number("homeRegulationScore", ranges.score),
    awayRegulationScore: row.number("awayRegulationScore", ranges.score),
    homePeriodScores: readPeriodScores(row, "homePeriodScores"),
    awayPeriodScores: readPeriodScores(row, "awayPeriodScores"),
    ending,
    winner: row.choice("winner", sides),
    homeStats: readStats.home(row),
    awayStats: readStats.away(row),
    homeStarter: row.text("homeStarter"),
    awayStarter: row.text("awayStarter"),
    homeRank: row.number("homeRank", ranges.rank),
    awayRank: row.number("awayRank", ranges.rank),
    homeRankPoints: row.number("homeRankPoints", ranges.rankPoints),
    awayRankPoints: row.number("awayRankPoints", ranges.rankPoints),
    homeAge: row.number("homeAge", ranges.age),
    awayAge: row.number("awayAge", ranges.age),
    homeEntry: row.text("homeEntry"),
    awayEntry: row.text("awayEntry"),
  };
}

function open(file: SourceFile): RowReader {
  const readStats = { home: teamStatsReader(file, "home"), away: teamStatsReader(file, "away") };

  function read(row: Row): SourceMatch | undefined {
    const event = readEvent(row, readStats);
    if (!row.isGood) return undefined;
    for (const [column, cause] of contradictions(event)) row.reject(column, cause);
    const match = toMatch(event, OWN_SOURCE, row.origin);
    if (!row.text("competition")) {
      match.competition = { ...match.competition, ...file.defaultCompetition() };
    }
    return match;
  }
  return { read };
}

export const ownEvents: TableLayout = {
  name: "Brierly events",
  matchColumns: ["startsAt", "homeName", "awayName", "scoreHome", "scoreAway"],
  columns: ["startsAt", "homeName", "awayName"],
  headings: ownHeadings,
  accepts: (header) => header.hasScoresOnlyAs("scoreHome"),
  open,
};
