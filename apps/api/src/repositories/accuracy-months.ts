import type { MonthTally } from "@brierly/analysis/accuracy";
import type { SportId } from "@brierly/shared/sports";

import { anyOf, insertRows } from "../database/bulk";
import type { Database } from "../database/schema";

export type SportMonth = Pick<MonthTally, "sportId" | "month">;

export function loadTallies(
  db: Database,
  months: readonly string[],
  sportId: SportId | undefined,
): Promise<MonthTally[]> {
  const query = db.selectFrom("accuracyMonths").selectAll().where("month", "=", anyOf(months));
  return (sportId ? query.where("sportId", "=", sportId) : query).execute();
}

/** Latest first, since those are the ones on screen. */
export function listStaleMonths(db: Database): Promise<SportMonth[]> {
  return db
    .selectFrom("staleAccuracyMonths")
    .select(["month", "sportId"])
    .distinct()
    .orderBy("month", "desc")
    .execute();
}

export async function clearStaleMarks(db: Database, month: SportMonth): Promise<void> {
  await db
    .deleteFrom("staleAccuracyMonths")
    .where((eb) => eb.and(month))
    .execute();
}

export async function replaceTallies(
  db: Database,
  month: SportMonth,
  tallies: readonly MonthTally[],
): Promise<void> {
  await db
    .deleteFrom("accuracyMonths")
    .where((eb) => eb.and(month))
    .execute();
  await insertRows(db, "accuracyMonths", tallies);
}
