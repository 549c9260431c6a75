import { getOrCreate } from "@brierly/shared/collections";
import { surfaces } from "@brierly/shared/records/match";
import { isSameParticipant } from "@brierly/shared/records/names";
import type { SourceMatch, SourceSide } from "@brierly/shared/records/source";
import type { TeamStatKey } from "@brierly/shared/records/stats";

import { bareDigits, ranges, wholeNumbers } from "../../cells/numbers";
import { remember } from "../../cells/remember";
import type { Row } from "../../tables/row";
import type { SourceFile } from "../../tables/source-file";
import { countsReader, withPrefix, type StatColumns } from "../columns";
import type { RowReader, TableLayout } from "../layout";
import { parseTennisScore, type Role, type TennisScore } from "./score";
import { idOnTour, isTeamCup, roundOrderOf, tournamentOf, tourOf, type Tour } from "./tournaments";

const MATCH_NUMBERS = wholeNumbers(0, 999_999);

const STAT_COLUMNS: StatColumns<TeamStatKey> = [
  ["aces", "ace"],
  ["doubleFaults", "df"],
  ["servePoints", "svpt"],
  ["firstServesIn", "1stIn"],
  ["firstServePointsWon", "1stWon"],
  ["secondServePointsWon", "2ndWon"],
  ["serviceGames", "SvGms"],
  ["breakPointsSaved", "bpSaved"],
  ["breakPointsFaced", "bpFaced"],
];

function playerReader(
  file: SourceFile,
  role: Role,
  tour: Tour,
): (row: Row, score: TennisScore) => SourceSide {
  const readStats = countsReader(file, withPrefix(`${role[0]}_`, STAT_COLUMNS));
  const playerId = remember((id) => (id === "" ? undefined : idOnTour(tour, bareDigits(id))));
  const columns = {
    id: `${role}_id`,
    name: `${role}_name`,
    rank: `${role}_rank`,
    rankPoints: `${role}_rank_points`,
    age: `${role}_age`,
    entry: `${role}_entry`,
  };
  return (row, { sets, games }) => ({
    name: row.name(columns.name),
    sourceId: playerId(row.id(columns.id) ?? ""),
    score: sets[role],
    periodScores: games[role].length > 0 ? games[role] : undefined,
    stats: readStats(row),
    rank: row.number(columns.rank, ranges.rank),
    rankPoints: row.number(columns.rankPoints, ranges.rankPoints),
    age: row.number(columns.age, ranges.age),
    entry: row.text(columns.entry)?.toUpperCase(),
  });
}

/** By name, then id: the file's own order gives the result away. */
function comesFirst(player: SourceSide, opponent: SourceSide, { foldName }: SourceFile): boolean {
  const name = foldName(player.name);
  const otherName = foldName(opponent.name);
  if (name !== otherName) return name < otherName;
  return (player.sourceId ?? "") < (opponent.sourceId ?? "");
}

/**
 * The publisher has given one number to two matches of a tournament: in qualifying and the main
 * draw, or even in one round. The round tells them apart, and failing that the players.
 */
function refMaker(
  tour: Tour,
): (written: string, round: string, home: SourceSide, away: SourceSide) => string {
  const holders = new Map<string, string>();
  return (written, round, home, away) => {
    const ref = idOnTour(tour, `${written}:${round}`);
    const players = `${home.sourceId}:${away.sourceId}`;
    return getOrCreate(holders, ref, () => players) === players ? ref : `${ref}:${players}`;
  };
}

function open(file: SourceFile): RowReader {
  const tour = tourOf(file);
  const tournamentNamed = remember((name) => tournamentOf(name, tour));
  const parseScore = remember(parseTennisScore);
  const readWinner = playerReader(file, "winner", tour);
  const readLoser = playerReader(file, "loser", tour);
  const refOf = refMaker(tour);

  function read(row: Row): SourceMatch | undefined {
    const score = parseScore(row.cell("score") ?? "");
    const winner = readWinner(row, score);
    const loser = readLoser(row, score);
    if (row.isGood && isSameParticipant(winner, loser, file.foldName)) {
      return row.skip(`${winner.name} is listed on both sides`);
    }
    const tournamentId = row.name("tourney_id");
    const competition = tournamentNamed(row.name("tourney_name"));
    const matchNumber = row.number("match_num", MATCH_NUMBERS);
    const level = row.text("tourney_level")?.toUpperCase();
    const round = row.name("round").toUpperCase();
    const drawStage = /^Q\d/.test(round) ? "qualifying" : undefined;
    const winnerIsHome = comesFirst(winner, loser, file);
    const [home, away] = winnerIsHome ? [winner, loser] : [loser, winner];
    const writtenRef = matchNumber === undefined ? undefined : `${tournamentId}:${matchNumber}`;
    return {
      origin: row.origin,
      source: "tennis-abstract",
      sportId: "tennis",
      competition,
      ref: writtenRef && refOf(writtenRef, round, home, away),
      writtenRef,
      season: /^\d{4}/.exec(tournamentId)?.[0],
      date: row.day("tourney_date"),
      round,
      roundOrder: roundOrderOf(round),
      level,
      stage: isTeamCup(tournamentId, competition.name, level) ? "team-cup" : drawStage,
      neutral: true,
      surface: row.choice("surface", surfaces),
      bestOf: row.number("best_of", ranges.bestOf),
      status: "finished",
      ending: score.ending,
      winner: winnerIsHome ? "home" : "away",
      home,
      away,
    };
  }
  return { read };
}

export const tennisAbstract: TableLayout = {
  name: "Tennis Abstract matches",
  sportId: "tennis",
  matchColumns: ["tourney_date", "winner_name", "loser_name", "score"],
  columns: [
    "tourney_id",
    "tourney_name",
    "tourney_date",
    "winner_name",
    "loser_name",
    "score",
    "round",
  ],
  open,
};
