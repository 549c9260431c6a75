import { HIGH_RELIABILITY } from "@brierly/shared/schemas/analysis";
import type { SportId } from "@brierly/shared/sports";
import { sql } from "kysely";

import type { Database } from "../database/schema";
import type { ProbabilityColumns } from "../database/tables/analyses";

export interface PickRow extends ProbabilityColumns {
  eventId: string;
  sportId: SportId;
  homeId: string;
  awayId: string;
  startsAt: Date;
  reliability: number;
}

/** Upcoming analyses of high reliability, by the chance of their likeliest outcome. */
export function listPicks(
  db: Database,
  { now, withinMs }: { now: Date; withinMs: number },
): Promise<PickRow[]> {
  const chance = sql`greatest(p_home, p_draw, p_away)`;
  // The limit keeps this a look-up for each event, and not a join with the whole view.
  const revision = db
    .selectFrom("standingRevisions")
    .select(["pHome", "pDraw", "pAway", "reliability"])
    .where("eventId", "=", sql.ref<string>("events.id"))
    .limit(1);
  return db
    .selectFrom("events")
    .innerJoinLateral(revision.as("revision"), (join) => join.onTrue())
    .select(["events.id as eventId", "sportId", "homeId", "awayId", "startsAt"])
    .selectAll("revision")
    .where("status", "=", "scheduled")
    .where("startsAt", ">", now)
    .where("startsAt", "<=", new Date(now.getTime() + withinMs))
    .where("reliability", ">=", HIGH_RELIABILITY)
    .orderBy(chance, "desc")
    .orderBy("events.id", "desc")
    .execute();
}
