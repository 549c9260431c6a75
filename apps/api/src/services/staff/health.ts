import { ApiError } from "@brierly/shared/errors";
import { limits } from "@brierly/shared/limits";
import type { Freshness, ServiceHealth } from "@brierly/shared/routes/staff-health";
import { DAY_MS, MINUTE_MS } from "@brierly/shared/rules/days";
import { DELAYED_AFTER_MS, isAwaitingResult } from "@brierly/shared/rules/freshness";
import { sports } from "@brierly/shared/sports";

import type { Database } from "../../database/schema";
import type { Dependencies, Storage } from "../../dependencies";
import type { EventListing } from "../../repositories/event-listings";
import {
  listFailedJobs,
  listFeedActivity,
  listUnfinishedEvents,
  rescheduleFailedJob,
  type FeedActivity,
} from "../../repositories/service-health";
import { describeEvent } from "../events/events";
import { audited, type Actor } from "./audit";

const SHORTEST_MATCH_MS =
  Math.min(...Object.values(sports).map((sport) => sport.overdueAfterMinutes)) * MINUTE_MS;

/** An event that is still live long after its start lacks its result just as much. */
async function listOverdueEvents(db: Database, now: Date): Promise<EventListing[]> {
  const startedBefore = new Date(now.getTime() - SHORTEST_MATCH_MS);
  const unfinished = await listUnfinishedEvents(db, startedBefore, limits.pageRows);
  return unfinished.filter((event) => isAwaitingResult({ ...event, status: "scheduled" }, now));
}

function stateOf(
  { competitionId, quietLiveEvents }: FeedActivity,
  overdue: EventListing[],
): Freshness["state"] {
  if (overdue.some((event) => event.competitionId === competitionId)) return "stale";
  return quietLiveEvents > 0 ? "delayed" : "fresh";
}

async function listFreshness(
  db: Database,
  now: Date,
  overdue: EventListing[],
): Promise<Freshness[]> {
  const span = {
    from: new Date(now.getTime() - limits.daysBehind * DAY_MS),
    until: new Date(now.getTime() + limits.daysAhead * DAY_MS),
  };
  const activities = await listFeedActivity(db, span, new Date(now.getTime() - DELAYED_AFTER_MS));
  const feeds = activities.map((activity) => {
    const { quietLiveEvents, heardAt, ...competition } = activity;
    return { ...competition, heardAt: heardAt.toISOString(), state: stateOf(activity, overdue) };
  });
  const isFresh = ({ state }: Freshness): boolean => state === "fresh";
  return [...feeds.filter((feed) => !isFresh(feed)), ...feeds.filter(isFresh)];
}

export async function readServiceHealth(dependencies: Dependencies): Promise<ServiceHealth> {
  const { db, clock } = dependencies;
  const now = clock.now();
  const overdue = await listOverdueEvents(db, now);
  return {
    checkedAt: now.toISOString(),
    pushConfigured: dependencies.pushGateway !== null,
    freshness: await listFreshness(db, now, overdue),
    overdueEvents: overdue.map((event) => describeEvent(event, false, now)),
    failedJobs: await listFailedJobs(db),
  };
}

export async function retryJob(storage: Storage, staff: Actor, id: number): Promise<void> {
  await audited(storage, staff, async ({ db }) => {
    const name = await rescheduleFailedJob(db, id);
    if (!name) throw new ApiError("not_found", "That job is no longer among the failed ones.");
    return { action: "job.retry", subjectId: String(id), detail: `${name} ${id}` };
  });
}
