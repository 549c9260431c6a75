import type { Kysely } from "kysely";

import type { AlertTables } from "./tables/alerts";
import type { AnalysisTables } from "./tables/analyses";
import type { DiscoveryTables } from "./tables/discovery";
import type { MemberTables } from "./tables/members";
import type { RecordTables } from "./tables/record";
import type { SportsDataTables } from "./tables/sports-data";
import type { SupportTables } from "./tables/support";

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = MemberTables &
  RecordTables &
  DiscoveryTables &
  SupportTables &
  SportsDataTables &
  AnalysisTables &
  AlertTables;

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
