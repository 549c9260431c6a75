import { type PlayedMatch } from "@brierly/models/steps";
import { compareText, unique } from "@brierly/shared/collections";
import { sum } from "@brierly/shared/numbers";
import type { Match } from "@brierly/shared/records/match";
import { WINS_ONLY, type TablePoints } from "@brierly/shared/sports/sport";

import {
  appearancesOf,
  countVerdicts,
  formOf,
  sideIdsOf,
  verdictOf,
  type Appearance,
} from "./appearances";

export interface TableRules {
  /** Null ranks teams by their share of wins. */
  points: TablePoints | null;
  /** The points taken from each team. */
  deductions?: ReadonlyMap<string, number>;
  /** Teams to list even though they have yet to play. */
  teamIds?: readonly string[];
}

export interface TableRow {
  teamId: string;
  position: number;
  played: number;
  won: number;
  drawn: number;
  lost: number;
  scored: number;
  conceded: number;
  scoreDifference: number;
  deducted: number;
  /** After any deduction. In a table ranked by share of wins, the wins, with a tie as a half. */
  points: number;
  form: string;
}

type Standing = Omit<TableRow, "position">;

/** Play-offs, qualifiers and exhibitions all have a stage. */
export function isRegularSeason(match: Match): boolean {
  return match.stage === undefined;
}

function pointsFrom(appearance: Appearance, points: TablePoints): number {
  const verdict = verdictOf(appearance);
  if (verdict === "W") return points.win;
  if (verdict === "D") return points.draw;
  const { ending } = appearance.match;
  const wentOn = ending === "extra-time" || ending === "shootout";
  return wentOn ? (points.overtimeLoss ?? points.loss) : points.loss;
}

function standingOf(teamId: string, matches: readonly PlayedMatch[], rules: TableRules): Standing {
  const appearances = appearancesOf(teamId, matches);
  const { W: won, D: drawn, L: lost } = countVerdicts(appearances);
  const scored = sum(appearances.map(({ own }) => own.score ?? 0));
  const conceded = sum(appearances.map(({ opponent }) => opponent.score ?? 0));
  const earned = sum(appearances.map((one) => pointsFrom(one, rules.points ?? WINS_ONLY)));
  const deducted = rules.deductions?.get(teamId) ?? 0;
  return {
    teamId,
    played: appearances.length,
    won,
    drawn,
    lost,
    scored,
    conceded,
    scoreDifference: scored - conceded,
    deducted,
    points: earned - deducted,
    form: formOf(appearances),
  };
}

/**
 * One season's table. Teams level on points are parted by score difference, then by what they
 * scored, then by the points won in the matches among them.
 */
export function buildTable(season: readonly PlayedMatch[], rules: TableRules): TableRow[] {
  const matches = season.filter(isRegularSeason);
  const teamIds = unique([...sideIdsOf(matches), ...(rules.teamIds ?? [])]);
  const standings = teamIds.map((teamId) => standingOf(teamId, matches, rules));

  function merit({ points, played }: Standing): number {
    return rules.points ? points : points / Math.max(1, played);
  }

  function compareTotals(first: Standing, second: Standing): number {
    return (
      merit(second) - merit(first) ||
      second.scoreDifference - first.scoreDifference ||
      second.scored - first.scored
    );
  }

  function pointsAmongLevel(standing: Standing): number {
    const level = standings.filter((other) => compareTotals(standing, other) === 0);
    const ids = new Set(level.map(({ teamId }) => teamId));
    const among = matches.filter(({ home, away }) => ids.has(home.id) && ids.has(away.id));
    return standingOf(standing.teamId, among, { points: rules.points }).points;
  }

  return standings
    .toSorted(
      (first, second) =>
        compareTotals(first, second) ||
        pointsAmongLevel(second) - pointsAmongLevel(first) ||
        compareText(first.teamId, second.teamId),
    )
    .map((standing, index) => ({ ...standing, position: index + 1 }));
}
