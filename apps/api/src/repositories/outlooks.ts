import { insertRows } from "../database/bulk";
import type { Database, Tables } from "../database/schema";

export type StoredOutlook = Tables["seasonOutlooks"];

export function findOutlook(
  db: Database,
  competitionId: string,
): Promise<StoredOutlook | undefined> {
  return db
    .selectFrom("seasonOutlooks")
    .selectAll()
    .where("competitionId", "=", competitionId)
    .executeTakeFirst();
}

export function saveOutlook(db: Database, outlook: StoredOutlook): Promise<void> {
  return insertRows(db, "seasonOutlooks", [outlook], { key: ["competitionId"] });
}

export async function deleteOutlook(db: Database, competitionId: string): Promise<void> {
  await db.deleteFrom("seasonOutlooks").where("competitionId", "=", competitionId).execute();
}
