import { hash } from "node:crypto";

import { analyse, type PreMatchAnalysis } from "@brierly/analysis/analyse";
import { lacksRevision, mayRevise } from "@brierly/analysis/publishing";
import { backToBackMarker } from "@brierly/models/back-to-backs";
import type { ReplayState } from "@brierly/models/replay";
import { groupBy } from "@brierly/shared/collections";
import { isBeforeStart } from "@brierly/shared/rules/freshness";
import { basisPoints, probabilitiesByOutcome } from "@brierly/shared/rules/percentages";
import type { AnalysisContent } from "@brierly/shared/schemas/analysis";

import type { Storage } from "../../dependencies";
import {
  listOpenInCompetition,
  listOpenInPool,
  type OpenEvent,
} from "../../repositories/open-events";
import { orderByLatestResult, type Pool } from "../../repositories/past-results";
import { toProbabilities } from "../../repositories/probability-columns";
import {
  findStandingForecasts,
  insertRevisions,
  type NewRevision,
} from "../../repositories/revisions";
import { loadReports } from "../../repositories/timelines";
import { gatherEvidence } from "./gather-evidence";
import type { RevisionContext } from "./listener";
import { listeners } from "./listeners";
import { whileInPool } from "./pool-transaction";
import { advanceTimelines } from "./timelines";

/** Any result in a pool moves all its forecasts a little. Less than a basis point is no change. */
function fingerprintOf(content: AnalysisContent): string {
  const probabilities = content.probabilities.map(({ p }) => basisPoints(p));
  const text = JSON.stringify({ ...content, probabilities });
  return hash("sha256", text, "base64url");
}

function reviseIfDue(
  event: OpenEvent,
  analysis: PreMatchAnalysis | undefined,
  now: Date,
): NewRevision[] {
  if (!analysis || !mayRevise(event, now)) return [];
  const fingerprint = fingerprintOf(analysis.content);
  if (fingerprint === event.fingerprint && !lacksRevision(event, now)) return [];
  const beforeStart = isBeforeStart(event, now);
  return [{ eventId: event.id, generatedAt: now, beforeStart, fingerprint, ...analysis }];
}

async function storeRevisions(
  context: RevisionContext,
  revisions: readonly NewRevision[],
): Promise<void> {
  const { db } = context;
  const eventIds = revisions.map(({ eventId }) => eventId);
  const standing = await findStandingForecasts(db, eventIds);
  const earlier = new Map(
    standing.map((forecast) => [forecast.eventId, toProbabilities(forecast)]),
  );
  await insertRevisions(db, revisions);

  const changes = revisions.map(({ eventId, content }) => ({
    eventId,
    before: earlier.get(eventId) ?? null,
    after: probabilitiesByOutcome(content.probabilities),
  }));
  for (const listener of listeners) await listener.onRevisions?.(context, changes);
}

/** Reads the events and the clock again, since a match may have started while it was being analysed. */
async function publishCompetition(
  { db, clock }: Storage,
  competitionId: string,
  analyses: ReadonlyMap<string, PreMatchAnalysis>,
  fromHistory: boolean,
): Promise<void> {
  const now = clock.now();
  const events = await listOpenInCompetition(db, competitionId, now);
  const revisions = events.flatMap((event) => reviseIfDue(event, analyses.get(event.id), now));
  if (revisions.length === 0) return;

  await storeRevisions({ db, now, fromHistory }, revisions);
  const firstSeenLive = events.filter(
    (event) => event.status === "live" && lacksRevision(event, now),
  );
  await advanceTimelines(
    db,
    firstSeenLive.map(({ id }) => id),
  );
}

/** Writes a revision for each of the pool's events whose analysis is missing or has changed. */
export async function publishAnalyses(
  { db, clock }: Storage,
  pool: Pool,
  state: ReplayState,
  fromHistory: boolean,
): Promise<void> {
  const now = clock.now();
  const open = await listOpenInPool(db, pool.id, now);
  const markBackToBack = backToBackMarker(open);
  const due = open.filter((event) => mayRevise(event, now));
  const byCompetition = groupBy(due, (event) => event.competitionId);

  // A league with a new result does not wait for the others in its pool, which it barely moves.
  for (const competitionId of await orderByLatestResult(db, [...byCompetition.keys()])) {
    const events = byCompetition.get(competitionId) ?? [];
    const fixtures = await loadReports(
      db,
      events.map(({ id }) => id),
    );
    const evidence = await gatherEvidence(db, pool, state, fixtures.map(markBackToBack));
    const analyses = new Map(evidence.map((known) => [known.fixture.id, analyse(known)]));
    await whileInPool(db, pool, competitionId, (transaction) =>
      publishCompetition({ db: transaction, clock }, competitionId, analyses, fromHistory),
    );
  }
}
