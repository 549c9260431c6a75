import type { SourcePlayerRating } from "@brierly/shared/records/source";
import type { NumberRange } from "@brierly/shared/records/stats";

import { ranges } from "../../cells/numbers";
import type { Row } from "../../tables/row";
import type { TableLayout } from "../layout";

function read(row: Row): SourcePlayerRating {
  const needed = (column: string, range: NumberRange): number =>
    row.number(column, range) ?? row.missing(column, 0);
  return {
    origin: row.origin,
    source: "fivethirtyeight",
    sportId: "basketball",
    player: { name: row.name("player_name"), sourceId: row.id("player_id") },
    season: needed("season", ranges.year),
    minutes: needed("mp", ranges.count),
    offence: needed("raptor_offense", ranges.rating),
    defence: needed("raptor_defense", ranges.rating),
  };
}

export const raptor: TableLayout = {
  name: "FiveThirtyEight RAPTOR by player",
  sportId: "basketball",
  columns: ["player_name", "season", "mp", "raptor_offense", "raptor_defense"],
  // The files by team split a player's season over several rows.
  accepts: (header) => !header.has("season_type"),
  open: () => ({ read }),
};
