import { ApiError } from "@brierly/shared/errors";
import { gateAnalysis } from "@brierly/shared/rules/gating";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import type { Quota } from "@brierly/shared/schemas/quota";
import { weeklyAllowance } from "@brierly/shared/tiers";

import type { Storage } from "../dependencies";
import { findListing, type EventListing } from "../repositories/event-listings";
import { findStandingRevision, type Revision } from "../repositories/revisions";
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

function describeAnalysis(
  { event, revision }: StoredAnalysis,
  member: Member,
  now: Date,
): Analysis {
  const { endsAt } = weekOf(member, now);
  const lapsesEarly = weeklyAllowance[member.tier] !== null && event.startsAt >= endsAt;
  return {
    id: event.id,
    eventId: event.id,
    event: describeEvent(event, true, now),
    ...gateAnalysis(revision.content, member.tier),
    preMatchProbabilities: revision.content.probabilities,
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
  return describeAnalysis(stored, member, storage.clock.now());
}

export async function unlockAnalysis(
  storage: Storage,
  member: Member,
  analysisId: string,
): Promise<{ analysis: Analysis; quota: Quota }> {
  const stored = await loadAnalysis(storage, analysisId);
  const quota = await spendUnlock(storage, member, stored.event);
  return { analysis: describeAnalysis(stored, member, storage.clock.now()), quota };
}
