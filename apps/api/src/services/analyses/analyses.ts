import { withLiveContent, type PresentContent } from "@brierly/analysis/live/live-content";
import { getOrCreate } from "@brierly/shared/collections";
import { ApiError } from "@brierly/shared/errors";
import { isAwaitingResult, isDelayed } from "@brierly/shared/rules/freshness";
import { gateAnalysis } from "@brierly/shared/rules/gating";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import type { Quota } from "@brierly/shared/schemas/quota";
import { weeklyAllowance } from "@brierly/shared/tiers";

import { cacheRead } from "../../database/read-cache";
import type { Database } from "../../database/schema";
import type { CachingStorage } from "../../dependencies";
import { findListing, type EventListing } from "../../repositories/event-listings";
import { findStandingRevision, type Revision } from "../../repositories/revisions";
import { loadReports, loadTimelines } from "../../repositories/timelines";
import { describeEvent } from "../events/events";
import type { Member } from "../members/sessions";
import { requireUnlocked, spendUnlock, weekOf } from "./quota";

const ANALYSES_KEPT = 2500;
const VIEWS_KEPT = 24;

type View = Readonly<{ analysis: Analysis }>;

interface StoredAnalysis {
  event: EventListing;
  revision: Revision;
  present: PresentContent;
  /** What members have been shown of it, by all that made the views differ. */
  views: Map<string, View>;
}

export interface Analyses {
  read(member: Member, analysisId: string): Promise<View>;
  unlock(member: Member, analysisId: string): Promise<View & { quota: Quota }>;
}

async function presentContent(
  db: Database,
  event: EventListing,
  revision: Revision,
): Promise<PresentContent> {
  if (event.status !== "live" && event.status !== "finished") return revision.content;
  const [[report], timelines] = await Promise.all([
    loadReports(db, [event.id]),
    loadTimelines(db, [event.id]),
  ]);
  return report
    ? withLiveContent(revision.content, report, timelines.get(event.id) ?? [])
    : revision.content;
}

async function loadAnalysis(db: Database, analysisId: string): Promise<StoredAnalysis> {
  const event = await findListing(db, analysisId);
  const revision = event && (await findStandingRevision(db, event.id));
  if (!event || !revision) throw new ApiError("not_generated", "Analysis available soon.");
  return { event, revision, present: await presentContent(db, event, revision), views: new Map() };
}

/** When the member's unlock lapses, if that is before the event starts. */
function earlyLapse(event: EventListing, member: Member, now: Date): Date | undefined {
  const { endsAt } = weekOf(member, now);
  return weeklyAllowance[member.tier] !== null && event.startsAt >= endsAt ? endsAt : undefined;
}

function describeAnalysis(
  { event, revision, present }: StoredAnalysis,
  member: Member,
  now: Date,
): Analysis {
  const { result, periodScores, ...content } = present;
  return {
    id: event.id,
    eventId: event.id,
    event: describeEvent(event, true, now),
    ...gateAnalysis(content, member.tier),
    preMatchProbabilities: revision.content.probabilities,
    result,
    periodScores,
    generatedAt: revision.generatedAt.toISOString(),
    unlockEndsAt: earlyLapse(event, member, now)?.toISOString() ?? null,
  };
}

function viewFor(stored: StoredAnalysis, member: Member, now: Date): View {
  const { event, views } = stored;
  const lapse = earlyLapse(event, member, now)?.getTime();
  const key = `${member.tier} ${lapse} ${isDelayed(event, now)} ${isAwaitingResult(event, now)}`;
  if (views.size > VIEWS_KEPT) views.clear();
  return getOrCreate(views, key, () =>
    Object.freeze({ analysis: describeAnalysis(stored, member, now) }),
  );
}

/** Serves analyses from a cache that everyone shares. A member's unlocks are read each time. */
export function createAnalyses(storage: CachingStorage): Analyses {
  const { db, clock, notices } = storage;
  const readStored = cacheRead(notices, {
    load: (analysisId: string) => loadAnalysis(db, analysisId),
    keyOf: (analysisId) => analysisId,
    topicsOf: (analysisId) => [analysisId],
    capacity: ANALYSES_KEPT,
  });

  /** Notices name an event by its present id, so what is kept under a merged one only points on. */
  async function find(analysisId: string): Promise<StoredAnalysis> {
    const stored = await readStored(analysisId);
    return stored.event.id === analysisId ? stored : find(stored.event.id);
  }

  return {
    async read(member, analysisId) {
      const stored = await find(analysisId);
      await requireUnlocked(storage, member, stored.event);
      return viewFor(stored, member, clock.now());
    },

    async unlock(member, analysisId) {
      const stored = await find(analysisId);
      const quota = await spendUnlock(storage, member, stored.event);
      return { ...viewFor(stored, member, clock.now()), quota };
    },
  };
}
