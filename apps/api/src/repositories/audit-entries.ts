import type { AuditAction, AuditEntry } from "@brierly/shared/schemas/staff";
import type { Insertable } from "kysely";

import type { Database, Tables } from "../database/schema";

interface AuditFilter {
  beforeId?: number;
  staffId?: string;
  action?: AuditAction;
  subjectId?: string;
}

export async function insertAuditEntry(
  db: Database,
  entry: Insertable<Tables["auditEntries"]>,
): Promise<void> {
  await db.insertInto("auditEntries").values(entry).execute();
}

/** Newest first. */
export async function listAuditEntries(
  db: Database,
  { beforeId, ...columns }: AuditFilter,
  limit: number,
): Promise<AuditEntry[]> {
  let query = db
    .selectFrom("auditEntries")
    .leftJoin("staff", "staff.id", "auditEntries.staffId")
    .select([
      "auditEntries.id",
      "staff.name as staffName",
      "action",
      "detail",
      "auditEntries.createdAt",
    ])
    .where(({ and }) => and(columns));
  if (beforeId !== undefined) query = query.where("auditEntries.id", "<", beforeId);
  const rows = await query.orderBy("auditEntries.id", "desc").limit(limit).execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
