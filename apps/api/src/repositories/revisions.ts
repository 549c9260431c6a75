import type { AnalysisContent } from "@brierly/shared/schemas/analysis";

import type { Database } from "../database/schema";

export interface Revision {
  generatedAt: Date;
  content: AnalysisContent;
}

export function findLatestRevision(db: Database, eventId: string): Promise<Revision | undefined> {
  return db
    .selectFrom("analysisRevisions")
    .select(["generatedAt", "content"])
    .where("eventId", "=", eventId)
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
}
