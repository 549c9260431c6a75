import { compareText, unique } from "@brierly/shared/collections";
import { mean, sum } from "@brierly/shared/numbers";
import { sides, type Side } from "@brierly/shared/outcomes";
import type { PlayerLine } from "@brierly/shared/records/match";
import type { PlayerStats } from "@brierly/shared/records/stats";
import type { PlayersBlock } from "@brierly/shared/schemas/blocks";

import { FORM_MATCHES, type Appearance } from "../appearances";
import type { Study } from "../evidence";
import { lookUp } from "../names";
import { latestOf, mostMatches } from "../sample";
import { phrase, type LabelKey } from "../wording";
import { rounded } from "./duel";

interface Column {
  key: LabelKey;
  read(stats: PlayerStats): number | undefined;
}

/** Players are ranked by the first column, then by the next. */
interface FormTable {
  columns: Column[];
  isAveraged: boolean;
  linesOf(appearance: Appearance): PlayerLine[];
}

interface Contribution {
  id: string;
  values: (number | null)[];
}

const PLAYERS_EACH_SIDE = 3;

/** A source names scorers in its player lines or in its incidents. */
function scoringLines({ match, side, own }: Appearance): PlayerLine[] {
  if (own.players?.some(({ stats }) => stats.goals !== undefined)) return own.players;
  const goals = (match.incidents ?? []).filter(
    (incident) => incident.side === side && ["goal", "penalty-goal"].includes(incident.kind),
  );
  return goals.flatMap(({ player, assist }) => [
    ...(player ? [{ player, stats: { goals: 1 } }] : []),
    ...(assist ? [{ player: assist, stats: { assists: 1 } }] : []),
  ]);
}

export function reboundsOf({
  offensiveRebounds,
  defensiveRebounds,
}: PlayerStats): number | undefined {
  if (offensiveRebounds === undefined || defensiveRebounds === undefined) return undefined;
  return offensiveRebounds + defensiveRebounds;
}

const scorers: FormTable = {
  columns: [
    { key: "goals", read: (stats) => stats.goals },
    { key: "assists", read: (stats) => stats.assists },
  ],
  isAveraged: false,
  linesOf: scoringLines,
};

const boxScores: FormTable = {
  columns: [
    { key: "pointsPerGame", read: (stats) => stats.points },
    { key: "reboundsPerGame", read: reboundsOf },
    { key: "assistsPerGame", read: (stats) => stats.assists },
  ],
  isAveraged: true,
  linesOf: ({ own }) => (own.players ?? []).filter(({ stats }) => stats.minutes !== 0),
};

function readAll(column: Column, lines: readonly PlayerLine[]): number[] {
  return lines.flatMap(({ stats }) => column.read(stats) ?? []);
}

function mostFirst(first: Contribution, second: Contribution): number {
  const gaps = first.values.map((value, column) => (second.values[column] ?? 0) - (value ?? 0));
  return gaps.find((gap) => gap !== 0) ?? compareText(first.id, second.id);
}

function leadersOf(lines: readonly PlayerLine[], table: FormTable): Contribution[] {
  function figureOf(column: Column, own: readonly PlayerLine[]): number | null {
    const values = readAll(column, own);
    if (!table.isAveraged) return readAll(column, lines).length > 0 ? sum(values) : null;
    return values.length > 0 ? rounded(mean(values), "decimal") : null;
  }

  return unique(lines.map(({ player }) => player))
    .map((id): Contribution => {
      const own = lines.filter(({ player }) => player === id);
      return { id, values: table.columns.map((column) => figureOf(column, own)) };
    })
    .filter(({ values }) => values.some(Boolean))
    .sort(mostFirst)
    .slice(0, PLAYERS_EACH_SIDE);
}

export function playerForm({ fixture, recent, names }: Study): PlayersBlock | undefined {
  const table = fixture.sportId === "basketball" ? boxScores : scorers;
  const latest = latestOf(recent, FORM_MATCHES);
  const linesOf = (side: Side): PlayerLine[] => latest[side].flatMap(table.linesOf);
  const allLines = sides.flatMap(linesOf);
  const columns = table.columns.filter((column) => readAll(column, allLines).length > 0);

  const players = sides.flatMap((side) =>
    leadersOf(linesOf(side), { ...table, columns }).map((leader) => ({
      ...leader,
      ...lookUp(names, leader.id),
      side,
    })),
  );
  if (players.length === 0) return undefined;

  const matches = mostMatches(latest);
  return {
    kind: "players",
    caption: phrase(table.isAveraged ? "perMatchOverLast" : "lastMatches", { matches }),
    columns: columns.map(({ key }) => ({ key, format: table.isAveraged ? "decimal" : "integer" })),
    players,
  };
}
