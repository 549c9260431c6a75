import type { Report } from "@brierly/analysis/live/report";
import { getOrCreate } from "@brierly/shared/collections";
import { MINUTE_MS } from "@brierly/shared/rules/days";
import type { TimelinePoint } from "@brierly/shared/schemas/blocks";
import { sql } from "kysely";

import { anyOf, insertRows } from "../database/bulk";
import type { Database, Tables } from "../database/schema";
import { selectMatches, toMatch } from "./pool-history";
import { toProbabilities, toProbabilityColumns } from "./probability-columns";

export interface TimelineEdit {
  eventId: string;
  before: readonly TimelinePoint[];
  after: readonly TimelinePoint[];
}

export async function loadReports(db: Database, eventIds: readonly string[]): Promise<Report[]> {
  const rows = await selectMatches(db)
    .select(["clock", "startsAt", "timeConfirmed", "reportedAt"])
    .where("events.id", "=", anyOf(eventIds))
    .execute();
  return rows.map(({ clock, startsAt, timeConfirmed, reportedAt, ...row }) => ({
    ...toMatch(row),
    clock,
    realMinutes:
      timeConfirmed && reportedAt
        ? (reportedAt.getTime() - startsAt.getTime()) / MINUTE_MS
        : undefined,
  }));
}

export async function loadTimelines(
  db: Database,
  eventIds: readonly string[],
): Promise<Map<string, TimelinePoint[]>> {
  const rows = await db
    .selectFrom("timelinePoints")
    .selectAll()
    .where("eventId", "=", anyOf(eventIds))
    .orderBy("position")
    .execute();

  const timelines = new Map<string, TimelinePoint[]>();
  for (const row of rows) {
    const { eventId, progress, clock, scoreHome, scoreAway } = row;
    const probabilities = toProbabilities(row);
    const point = {
      progress,
      clock,
      scoreHome,
      scoreAway,
      probabilities,
      cause: row.cause ?? undefined,
    };
    getOrCreate(timelines, eventId, () => []).push(point);
  }
  return timelines;
}

function changedRows({ eventId, before, after }: TimelineEdit): Tables["timelinePoints"][] {
  return after.flatMap((point, position) => {
    if (JSON.stringify(point) === JSON.stringify(before[position])) return [];
    const { probabilities, cause = null, ...place } = point;
    return [{ eventId, position, ...place, ...toProbabilityColumns(probabilities), cause }];
  });
}

/** Writes only the points that differ, which is usually the last of each timeline. */
export async function storeTimelines(db: Database, edits: readonly TimelineEdit[]): Promise<void> {
  await insertRows(db, "timelinePoints", edits.flatMap(changedRows), {
    key: ["eventId", "position"],
  });

  const shortened = edits.filter(({ before, after }) => after.length < before.length);
  if (shortened.length === 0) return;
  const eventIds = shortened.map(({ eventId }) => eventId);
  const lengths = shortened.map(({ after }) => after.length);
  await sql`
    delete from timeline_points
    using unnest(${eventIds}::uuid[], ${lengths}::integer[]) as timeline (id, length)
    where event_id = timeline.id and position >= timeline.length
  `.execute(db);
}
