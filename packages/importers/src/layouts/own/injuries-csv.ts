import { bounds } from "@brierly/shared/records/bounds";
import { injuryStatuses } from "@brierly/shared/records/match";
import type { SourceInjury } from "@brierly/shared/records/source";
import { isIndividual } from "@brierly/shared/sports";

import type { Row } from "../../tables/row";
import { readSourceName } from "../columns";
import type { TableLayout } from "../layout";
import { OWN_SOURCE, ownHeadings, readPlayer, readSport } from "./common";

const STATUSES = [...injuryStatuses, "cleared"] as const;

function read(row: Row): SourceInjury {
  const sportId = readSport(row);
  const team = readSourceName(row, "teamName", "teamRef");
  if (!team && row.isGood && !isIndividual(sportId)) row.missing("teamName", team);
  return {
    origin: row.origin,
    source: OWN_SOURCE,
    sportId,
    player: readPlayer(row),
    team,
    status: row.choice("status", STATUSES) ?? row.missing("status", "out"),
    reason: row.text("reason", bounds.reasonCharacters),
    date: row.moment("date")?.day,
  };
}

export const ownInjuries: TableLayout = {
  name: "Brierly injuries",
  columns: ["playerName", "status"],
  // Here the date is the report's, not an event's start.
  headings: (keywords) =>
    ownHeadings(keywords).map((name) => (name === "startsAt" ? "date" : name)),
  open: () => ({ read }),
};
