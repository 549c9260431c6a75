import { probabilitiesByOutcome } from "@brierly/shared/rules/percentages";
import { sql, type Selectable } from "kysely";

import type { Database, Tables } from "../database/schema";
import type { ProbabilityColumns } from "../database/tables/analyses";
import { toProbabilityColumns } from "./probability-columns";

type RevisionRow = Selectable<Tables["analysisRevisions"]>;

export type Revision = Pick<RevisionRow, "generatedAt" | "content">;
export type NewRevision = Omit<RevisionRow, "id" | "reliability" | keyof ProbabilityColumns>;
export type RevisionAnchor = Pick<RevisionRow, "eventId" | "anchor" | keyof ProbabilityColumns>;

export function findStandingRevision(db: Database, eventId: string): Promise<Revision | undefined> {
  return db
    .selectFrom("standingRevisions")
    .select(["generatedAt", "content"])
    .where("eventId", "=", eventId)
    .executeTakeFirst();
}

export function findAnchors(db: Database, eventIds: readonly string[]): Promise<RevisionAnchor[]> {
  return db
    .selectFrom("standingRevisions")
    .select(["eventId", "anchor", "pHome", "pDraw", "pAway"])
    .where("eventId", "=", sql<string>`any(${eventIds})`)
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
  await db.insertInto("analysisRevisions").values(rows).execute();
}
