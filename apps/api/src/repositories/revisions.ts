import { probabilitiesByOutcome } from "@brierly/shared/rules/percentages";
import type { Selectable } from "kysely";

import { anyOf, insertRows } from "../database/bulk";
import type { Database, Tables } from "../database/schema";
import { statement } from "../database/statements";
import type { ProbabilityColumns } from "../database/tables/analyses";
import { toProbabilityColumns } from "./probability-columns";

type RevisionRow = Selectable<Tables["analysisRevisions"]>;

export type Revision = Pick<RevisionRow, "generatedAt" | "content">;
export type NewRevision = Omit<RevisionRow, "id" | "reliability" | keyof ProbabilityColumns>;
export type StandingForecast = Pick<
  RevisionRow,
  "id" | "eventId" | "beforeStart" | "anchor" | keyof ProbabilityColumns
>;

const selectStanding = statement<{ eventId: string }>("standing_revision").as((db, slot) =>
  db
    .selectFrom("standingRevisions")
    .select(["generatedAt", "content"])
    .where("eventId", "=", slot("eventId")),
);

export async function findStandingRevision(
  db: Database,
  eventId: string,
): Promise<Revision | undefined> {
  const [revision] = await selectStanding(db, { eventId });
  return revision;
}

export function findStandingForecasts(
  db: Database,
  eventIds: readonly string[],
): Promise<StandingForecast[]> {
  return db
    .selectFrom("standingRevisions")
    .select(["id", "eventId", "beforeStart", "anchor", "pHome", "pDraw", "pAway"])
    .where("eventId", "=", anyOf(eventIds))
    .execute();
}

export async function insertRevisions(
  db: Database,
  revisions: readonly NewRevision[],
): Promise<void> {
  const rows = revisions.map((revision) => ({
    ...revision,
    ...toProbabilityColumns(probabilitiesByOutcome(revision.content.probabilities)),
    reliability: revision.content.reliability,
  }));
  await insertRows(db, "analysisRevisions", rows);
}
