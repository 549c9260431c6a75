import type { Database } from "../database/schema";

export interface Chore {
  name: string;
  everyMs: number;
}

/** True for the first caller in each of the chore's periods, on whichever worker. */
export async function takeChore(db: Database, chore: Chore, now: Date): Promise<boolean> {
  const lastPeriod = Math.floor(now.getTime() / chore.everyMs);
  const taken = await db
    .insertInto("chores")
    .values({ name: chore.name, lastPeriod })
    .onConflict((conflict) =>
      conflict
        .column("name")
        .doUpdateSet({ lastPeriod })
        .where("chores.lastPeriod", "<>", lastPeriod),
    )
    .returning("name")
    .executeTakeFirst();
  return taken !== undefined;
}
