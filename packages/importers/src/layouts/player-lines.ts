import { isDeepStrictEqual } from "node:util";

import { bounds } from "@brierly/shared/records/bounds";
import type { PlayerLine } from "@brierly/shared/records/match";
import { isSameParticipant } from "@brierly/shared/records/names";
import type { SourceName, SourceSide } from "@brierly/shared/records/source";

import type { Row } from "../tables/row";

/** Adds a row's line to its team, where nobody may count twice. */
export function addPlayerLine(
  team: SourceSide,
  line: PlayerLine<SourceName>,
  row: Row,
  playerColumn: string,
): void {
  team.players ??= [];
  const { name } = line.player;
  const earlier = team.players.find(({ player }) =>
    isSameParticipant(player, line.player, row.file.foldName),
  );
  if (earlier && isDeepStrictEqual(earlier.stats, line.stats)) {
    row.skip(`it repeats an earlier row for ${name}`);
  } else if (earlier) {
    row.reject(playerColumn, `an earlier row gives ${name} other figures in this match`);
  } else if (team.players.length >= bounds.playersInSide) {
    row.reject(playerColumn, `${team.name} has over ${bounds.playersInSide} players in this match`);
  } else {
    team.players.push(line);
  }
}
