import { withLiveContent, type PresentContent } from "@brierly/analysis/live/live-content";
import { ApiError } from "@brierly/shared/errors";
import { gateAnalysis } from "@brierly/shared/rules/gating";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import type { Quota } from "@brierly/shared/schemas/quota";
import { weeklyAllowance } from "@brierly/shared/tiers";

import type { Storage } from "../dependencies";
import { findListing, type EventListing } from "../repositories/event-listings";
import { findStandingRevision, type Revision } from "../repositories/revisions";
import { loadReports, loadTimelines } from "../repositories/timelines";
import { describeEvent } from "./events";
import { requireUnlocked, spendUnlock, weekOf } from "./quota";
import type { Member } from "./sessions";

interface StoredAnalysis {
  event: EventListing;
  revision: Revision;
}

async function loadAnalysis({ db }: Storage, analysisId: string): Promise<StoredAnalysis> {
  const event = await findListing(db, analysisId);
  const revision = event && (await findStandingRevision(db, event.id));
  if (!event || !revision) throw new ApiError("not_generated", "Analysis available soon.");
  return { event, revision };
}

async function presentContent(
  { db }: Storage,
  { event, revision }: StoredAnalysis,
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

async function describeAnalysis(
  storage: Storage,
  stored: StoredAnalysis,
  member: Member,
): Promise<Analysis> {
  const { event, revision } = stored;
  const { result, periodScores, ...content } = await presentContent(storage, stored);
  const now = storage.clock.now();
  const { endsAt } = weekOf(member, now);
  const lapsesEarly = weeklyAllowance[member.tier] !== null && event.startsAt >= endsAt;
  return {
    id: event.id,
    eventId: event.id,
    event: describeEvent(event, true, now),
    ...gateAnalysis(content, member.tier),
    preMatchProbabilities: revision.content.probabilities,
    result,
    periodScores,
    generatedAt: revision.generatedAt.toISOString(),
    unlockEndsAt: lapsesEarly ? endsAt.toISOString() : null,
  };
}

export async function readAnalysis(
  storage: Storage,
  member: Member,
  analysisId: string,
): Promise<Analysis> {
  const stored = await loadAnalysis(storage, analysisId);
  await requireUnlocked(storage, member, stored.event);
  return describeAnalysis(storage, stored, member);
}

export async function unlockAnalysis(
  storage: Storage,
  member: Member,
  analysisId: string,
): Promise<{ analysis: Analysis; quota: Quota }> {
  const stored = await loadAnalysis(storage, analysisId);
  const quota = await spendUnlock(storage, member, stored.event);
  return { analysis: await describeAnalysis(storage, stored, member), quota };
}
