import type { SourceMatch } from "@brierly/shared/records/source";
import { playerStatKeys } from "@brierly/shared/records/stats";

import type { Row } from "../../tables/row";
import type { SourceFile } from "../../tables/source-file";
import { matchKey, readSideNamed } from "../additions";
import { readSides, readStart, statsReader } from "../columns";
import type { RowReader, TableLayout } from "../layout";
import { addPlayerLine } from "../player-lines";
import { OWN_SOURCE, ownHeadings, readPlayer, readSport } from "./common";

/** It adds to an event given elsewhere, and so has neither competition nor score. */
function readAddition(row: Row): SourceMatch {
  const { day, instant } = readStart(row, "startsAt", "time");
  return {
    origin: row.origin,
    source: OWN_SOURCE,
    sportId: readSport(row),
    ref: row.id("providerRef"),
    date: instant ? undefined : day,
    startsAt: instant,
    ...readSides(row, ["homeName", "awayName"]),
    status: "finished",
  };
}

function open(file: SourceFile): RowReader {
  const matches = new Map<string, SourceMatch>();
  const readStats = statsReader(
    file,
    playerStatKeys.map((key) => [key, key]),
  );

  function read(row: Row): undefined {
    const addition = readAddition(row);
    const side = readSideNamed(row, "teamName", addition);
    const line = { player: readPlayer(row), stats: readStats(row) ?? {} };
    if (!side || !row.isGood) return;
    const key = matchKey(addition, file);
    const match = matches.get(key) ?? addition;
    matches.set(key, match);
    addPlayerLine(match[side], line, row, "playerName");
  }
  return { read, finish: () => matches.values() };
}

export const ownPlayerStats: TableLayout = {
  name: "Brierly player stats",
  matchColumns: ["startsAt", "homeName", "awayName"],
  columns: ["startsAt", "homeName", "awayName", "playerName"],
  headings: ownHeadings,
  open,
};
