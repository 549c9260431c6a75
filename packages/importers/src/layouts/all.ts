import type { SportId } from "@brierly/shared/sports";

import { hooprPlayerBox, hooprTeamBox } from "./basketball/hoopr-boxes";
import { hooprSchedule } from "./basketball/hoopr-schedule";
import { raptor } from "./basketball/raptor";
import { dataHubFixtures, dataHubResults, footballData } from "./football/football-data";
import { footballDataExtra } from "./football/football-data-extra";
import {
  internationalGoals,
  internationalResults,
  internationalShootouts,
} from "./football/international";
import { openfootball } from "./football/openfootball";
import { spi } from "./football/spi";
import { timelines } from "./football/timelines";
import type { JsonLayout, ParquetLayout, TableLayout } from "./layout";
import { hockeyReference } from "./other/hockey-reference";
import { nflverse } from "./other/nflverse";
import { retrosheet } from "./other/retrosheet";
import { ownEvents } from "./own/events-csv";
import { ownInjuries } from "./own/injuries-csv";
import { ownPlayerStats } from "./own/player-stats-csv";
import { tennisAbstract } from "./tennis/tennis-abstract";
import { aliases, forecasts } from "./turned-away";

export const parquetLayouts: ParquetLayout[] = [hooprSchedule, hooprTeamBox, hooprPlayerBox];

export const jsonLayouts: JsonLayout[] = [openfootball, timelines];

/** The first that fits is used, so those with the most ordinary headings come last. */
const csvLayouts: TableLayout[] = [
  footballData,
  dataHubResults,
  footballDataExtra,
  spi,
  forecasts,
  aliases,
  tennisAbstract,
  raptor,
  ...parquetLayouts,
  nflverse,
  hockeyReference,
  retrosheet,
  internationalResults,
  internationalGoals,
  internationalShootouts,
  dataHubFixtures,
  ownPlayerStats,
  ownEvents,
  ownInjuries,
];

/** A bare list of fixtures is taken for football only when no other sport is asked for. */
export function csvLayoutsFor(sportId: SportId = "football"): TableLayout[] {
  return csvLayouts.filter((layout) => layout !== dataHubFixtures || sportId === "football");
}
