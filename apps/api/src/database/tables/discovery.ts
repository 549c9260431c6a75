import type { Stage } from "@brierly/shared/records/match";
import type { TeamChances } from "@brierly/shared/schemas/competition-page";
import type { SubjectKind } from "@brierly/shared/schemas/subject";
import type { GeneratedAlways } from "kysely";

export interface DiscoveryTables {
  events: { stage: GeneratedAlways<Stage | null> };
  /** A trigger adds a row for each word of each alias. */
  searchNames: { entityId: string; kind: SubjectKind; words: string; place: number; word: string };
  seasonOutlooks: {
    competitionId: string;
    /** Of the season that it looks ahead to. */
    firstDay: string;
    /** Of all that it was simulated from. */
    fingerprint: string;
    teams: TeamChances[];
  };
}
