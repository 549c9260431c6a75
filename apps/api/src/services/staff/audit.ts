import type { ParsedInput, RouteAnswer } from "@brierly/shared/route";
import type { staffRoutes } from "@brierly/shared/routes/staff";
import { HOUR_MS } from "@brierly/shared/rules/days";
import type { AuditAction, Staff } from "@brierly/shared/schemas/staff";
import { z } from "zod";

import type { Storage } from "../../dependencies";
import { insertAuditEntry, listAuditEntries } from "../../repositories/audit-entries";
import { decodeCursor, pageOf } from "../paging";
import { inWriteTransaction } from "../writer/transaction";

export type Actor = Pick<Staff, "id">;

export interface Deed {
  action: AuditAction;
  subjectId: string;
  /** Never anything personal: the log outlives a member's deletion. */
  detail: string;
}

/** Does a piece of staff work and logs the deed that it answers with, both or neither. */
export function audited<Done extends Deed>(
  { db, clock }: Storage,
  actor: Actor | "command line",
  work: (storage: Storage) => Promise<Done>,
): Promise<Done> {
  const staffId = actor === "command line" ? null : actor.id;
  return inWriteTransaction(db, async (transaction) => {
    const done = await work({ db: transaction, clock });
    const { action, subjectId, detail } = done;
    await insertAuditEntry(transaction, {
      staffId,
      action,
      subjectId,
      detail,
      createdAt: clock.now(),
    });
    return done;
  });
}

/** Logs a look at a member's records. The console polls, so the same look counts once an hour. */
export async function auditLook({ db, clock }: Storage, actor: Actor, deed: Deed): Promise<void> {
  const { detail, ...look } = { ...deed, staffId: actor.id };
  const now = clock.now();
  const [latest] = await listAuditEntries(db, look, 1);
  if (latest && now.getTime() - Date.parse(latest.createdAt) < HOUR_MS) return;
  await insertAuditEntry(db, { ...look, detail, createdAt: now });
}

export async function readAuditLog(
  { db }: Storage,
  { cursor, limit }: ParsedInput<typeof staffRoutes.audit>["query"],
): Promise<RouteAnswer<typeof staffRoutes.audit>> {
  const entries = await listAuditEntries(
    db,
    { beforeId: decodeCursor(z.int(), cursor) },
    limit + 1,
  );
  const { rows, nextCursor } = pageOf(entries, limit, (entry) => entry.id);
  return { entries: rows, nextCursor };
}
