import { ApiError } from "@brierly/shared/errors";
import type { ParsedInput, RouteAnswer } from "@brierly/shared/route";
import type { followRoutes } from "@brierly/shared/routes/follows";
import {
  recordOf,
  recordsBySport,
  requireFollowable,
  requireOutcomeOf,
} from "@brierly/shared/rules/follows";
import { likeliestOutcome } from "@brierly/shared/rules/percentages";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { idField } from "@brierly/shared/schemas/fields";
import type { Follow } from "@brierly/shared/schemas/follow";
import { z } from "zod";

import type { Storage } from "../../dependencies";
import { findListing } from "../../repositories/event-listings";
import {
  deletePendingFollow,
  findFollow,
  findFollowInForce,
  holdEvent,
  listFollows,
  tallyFollows,
  upsertFollow,
  type FollowPosition,
  type FollowRow,
} from "../../repositories/follows";
import { lockMember } from "../../repositories/members";
import { toProbabilities } from "../../repositories/probability-columns";
import { findStandingForecasts } from "../../repositories/revisions";
import { requireUnlocked } from "../analyses/quota";
import { describeEvent } from "../events/events";
import { withEvents } from "../events/with-events";
import { signedOut, type Member } from "../members/sessions";
import { decodeCursor, pageOf } from "../paging";

const positionSchema = z.tuple([z.boolean(), z.int(), idField]);

function positionOf({ outcome, rank, id }: FollowRow & { rank: number }): FollowPosition {
  return [outcome !== "pending", rank, id];
}

function describeFollow(row: FollowRow, event: SportEvent): Follow {
  return {
    id: row.id,
    analysisId: row.eventId,
    predictedLabel: row.predictedLabel,
    modelLabel: row.modelLabel,
    outcome: row.outcome,
    calledOff: row.calledOff,
    createdAt: row.createdAt.toISOString(),
    settledAt: row.settledAt?.toISOString() ?? null,
    event,
  };
}

async function describeFollows(
  storage: Storage,
  member: Member,
  rows: FollowRow[],
): Promise<Follow[]> {
  const follows = await withEvents(storage, member, rows);
  return follows.map(({ event, ...row }) => describeFollow(row, event));
}

export async function readFollows(
  storage: Storage,
  member: Member,
  { stage, cursor, limit }: ParsedInput<typeof followRoutes.list>["query"],
): Promise<RouteAnswer<typeof followRoutes.list>> {
  const after = decodeCursor(positionSchema, cursor);
  const [listed, tallies] = await Promise.all([
    listFollows(storage.db, { memberId: member.id, stage }, after, limit + 1),
    tallyFollows(storage.db, member.id),
  ]);
  const { rows, nextCursor } = pageOf(listed, limit, positionOf);
  const follows = await describeFollows(storage, member, rows);
  const record = recordOf(tallies);
  return { follows, hitRate: record.hitRate, record, bySport: recordsBySport(tallies), nextCursor };
}

export async function readFollowOf(
  storage: Storage,
  member: Member,
  analysisId: string,
): Promise<Follow | null> {
  const row = await findFollowInForce(storage.db, member.id, analysisId);
  const [follow = null] = await describeFollows(storage, member, row ? [row] : []);
  return follow;
}

/**
 * The event is held while it is checked, so a kickoff or a result either comes first and refuses
 * the follow, or waits and then settles it.
 */
export function saveFollow(
  { db, clock }: Storage,
  member: Member,
  { analysisId, predictedLabel }: ParsedInput<typeof followRoutes.save>["body"],
): Promise<Follow> {
  return db.transaction().execute(async (transaction) => {
    await holdEvent(transaction, analysisId);
    if (!(await lockMember(transaction, member.id))) throw signedOut();
    const event = await findListing(transaction, analysisId);
    const [forecast] = event ? await findStandingForecasts(transaction, [event.id]) : [];
    if (!event || !forecast) throw new ApiError("not_generated", "Analysis available soon.");
    await requireUnlocked({ db: transaction, clock }, member, event);

    const now = clock.now();
    const chosen = predictedLabel ?? likeliestOutcome(toProbabilities(forecast));
    requireFollowable(event, now);
    requireOutcomeOf(event.sportId, chosen);
    const row = await upsertFollow(transaction, {
      memberId: member.id,
      eventId: event.id,
      sportId: event.sportId,
      predictedLabel: chosen,
      createdAt: now,
    });
    return describeFollow(row, describeEvent(event, true, now));
  });
}

export function removeFollow({ db, clock }: Storage, member: Member, id: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const follow = await findFollow(transaction, member.id, id);
    if (!follow) throw new ApiError("not_found", "There is no such follow.");
    await holdEvent(transaction, follow.eventId);
    const event = await findListing(transaction, follow.eventId);
    if (event) requireFollowable(event, clock.now());
    if (!(await deletePendingFollow(transaction, id))) {
      throw new ApiError("conflict", "A settled follow stays on the record.");
    }
  });
}
