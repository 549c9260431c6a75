import type { Migration } from "kysely";

import * as members from "./001-members";
import * as sportsData from "./002-sports-data";
import * as analyses from "./003-analyses";
import * as live from "./004-live";
import * as followsAndAlerts from "./005-follows-and-alerts";
import * as recordAndPicks from "./006-record-and-picks";
import * as support from "./007-support";
import * as searchAndOutlooks from "./008-search-and-outlooks";
import * as changeNotices from "./009-change-notices";

/** Listed by hand so that the server's bundle carries them. They run in the order of their names. */
export const migrations: Record<string, Migration> = {
  "001-members": members,
  "002-sports-data": sportsData,
  "003-analyses": analyses,
  "004-live": live,
  "005-follows-and-alerts": followsAndAlerts,
  "006-record-and-picks": recordAndPicks,
  "007-support": support,
  "008-search-and-outlooks": searchAndOutlooks,
  "009-change-notices": changeNotices,
};
