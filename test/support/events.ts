import { randomUUID } from "node:crypto";

import type { Tables } from "@brierly/api/database/schema";
import { insertRevisions } from "@brierly/api/repositories/revisions";
import { sampleAnalysis } from "@brierly/dev/fake-api/sample-analysis";
import { HOUR_MS, utcDay } from "@brierly/shared/rules/days";
import type { AnalysisContent } from "@brierly/shared/schemas/analysis";
import type { Insertable } from "kysely";

import type { TestServer } from "./test-server";

export interface EventOptions extends Partial<Insertable<Tables["events"]>> {
  competition?: string;
  homeName?: string;
  awayName?: string;
  /** Changes to the sample analysis; null leaves the event without one. */
  analysis?: Partial<AnalysisContent> | null;
}

/** Stores an event with a fixed analysis, for tests that need neither importer nor models. */
export async function addEvent({ db, clock }: TestServer, options: EventOptions = {}) {
  const {
    competition = "Crown League",
    homeName = "Alderwick",
    awayName = "Marrow Vale",
    sportId = "football",
    startsAt = new Date(clock.now().getTime() + 3 * HOUR_MS),
    analysis,
    ...columns
  } = options;
  const ids = { competitionId: randomUUID(), homeId: randomUUID(), awayId: randomUUID() };

  await db
    .insertInto("competitions")
    .values({
      id: ids.competitionId,
      poolId: ids.competitionId,
      sportId,
      name: competition,
      kind: "league",
    })
    .execute();
  await db
    .insertInto("participants")
    .values([
      { id: ids.homeId, sportId, kind: "team", name: homeName },
      { id: ids.awayId, sportId, kind: "team", name: awayName },
    ])
    .execute();

  const { id } = await db
    .insertInto("events")
    .values({
      ...ids,
      id: randomUUID(),
      sportId,
      startsAt,
      date: utcDay(startsAt),
      timeConfirmed: true,
      status: "scheduled",
      updatedAt: clock.now(),
      ...columns,
    })
    .returning("id")
    .executeTakeFirstOrThrow();

  if (analysis !== null) {
    const content = { ...sampleAnalysis({ ...ids, competition, homeName, awayName }), ...analysis };
    await insertRevisions(db, [
      {
        eventId: id,
        generatedAt: clock.now(),
        beforeStart: true,
        fingerprint: "sample",
        anchor: null,
        content,
      },
    ]);
  }
  return id;
}

export function addEvents(server: TestServer, count: number, options?: EventOptions) {
  return Promise.all(Array.from({ length: count }, () => addEvent(server, options)));
}
