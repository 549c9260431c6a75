import { basename } from "node:path";

import { foldName } from "@brierly/shared/records/names";
import type { SourceCompetition } from "@brierly/shared/records/source";

import { FileRefusedError } from "../../reading";
import type { SourceFile } from "../../tables/source-file";

const tours = ["ATP", "WTA"] as const;
export type Tour = (typeof tours)[number];

const LEVELS_OF_ONE_TOUR: Record<Tour, string[]> = {
  ATP: ["A", "M"],
  WTA: ["I", "P", "PM", "W", "T1", "T2", "T3", "T4", "T5"],
};

const ROUNDS = "Q1 Q2 Q3 Q4 ER RR R256 R128 R64 R32 R16 QF SF BR F".split(" ");
const NATIONS_CUP = /^(Davis|Fed|BJK|Billie Jean King) Cup/i;
const OTHER_TEAM_CUP = /^(ATP|Laver|United|Hopman|World Team) Cup/i;
/** The World Team Cup goes by its city's name. */
const WORLD_TEAM_CUP_ID = /^\d{4}-615$/;

function tourNamedIn(text = ""): Tour | undefined {
  const words = text.toUpperCase().split(/[^A-Z]/);
  return tours.find((tour) => words.includes(tour));
}

function tourOfLevels(file: SourceFile): Tour | undefined {
  for (const level of file.cellsOf("tourney_level")) {
    const found = tours.find((tour) => LEVELS_OF_ONE_TOUR[tour].includes(level.toUpperCase()));
    if (found) return found;
  }
  return undefined;
}

/** The two tours give the same ids to different players and matches. */
export function idOnTour(tour: Tour, id: string): string {
  return `${tour.toLowerCase()}:${id}`;
}

/** No column names the tour. */
export function tourOf(file: SourceFile): Tour {
  const { path, folder } = file.place;
  const tour =
    tourNamedIn(basename(path)) ??
    tourOfLevels(file) ??
    tourNamedIn(file.options.competition) ??
    tourNamedIn(folder);
  if (tour) return tour;
  const cause = "it does not show its tour; say which with --competition ATP or --competition WTA";
  throw new FileRefusedError("needs-competition", { file: path, cause });
}

/** Each tie of a nations' cup has a name of its own, but the cup is one competition. */
export function tournamentOf(written: string, tour: Tour): SourceCompetition {
  const name = NATIONS_CUP.exec(written)?.[0] ?? written;
  return { name, written, sourceId: idOnTour(tour, foldName(name)), kind: "cup", tour };
}

export function roundOrderOf(round: string): number | undefined {
  const index = ROUNDS.indexOf(round);
  return index < 0 ? undefined : index + 1;
}

export function isTeamCup(id: string, name: string, level?: string): boolean {
  return level === "D" || OTHER_TEAM_CUP.test(name) || WORLD_TEAM_CUP_ID.test(id);
}
