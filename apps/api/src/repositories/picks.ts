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
  reliability: number;
}

export type PickPosition = [p: number, eventId: string];

interface PickFilter {
  now: Date;
  withinMs: number;
  sportId?: SportId;
  after?: PickPosition;
  limit?: number;
}

/** Upcoming analyses of high reliability, by the chance of their likeliest outcome. */
export function listPicks(
  db: Database,
  { now, withinMs, sportId, after, limit }: PickFilter,
): Promise<PickRow[]> {
  const chance = sql`greatest(p_home, p_draw, p_away)`;
  // The limit keeps this a look-up for each event, and not a join with the whole view.
  const revision = db
    .selectFrom("standingRevisions")
    .select(["pHome", "pDraw", "pAway", "reliability"])
    .where("eventId", "=", sql.ref<string>("events.id"))
    .limit(1);
  let query = db
    .selectFrom("events")
    .innerJoinLateral(revision.as("revision"), (join) => join.onTrue())
    .select(["events.id as eventId", "sportId", "homeId", "awayId"])
    .selectAll("revision")
    .where("status", "=", "scheduled")
    .where("startsAt", ">", now)
    .where("startsAt", "<=", new Date(now.getTime() + withinMs))
    .where("reliability", ">=", HIGH_RELIABILITY);

  if (sportId) query = query.where("sportId", "=", sportId);
  if (after) query = query.where(sql<boolean>`(${chance}, events.id) < (${sql.join(after)})`);
  if (limit) query = query.limit(limit);
  return query.orderBy(chance, "desc").orderBy("events.id", "desc").execute();
}
