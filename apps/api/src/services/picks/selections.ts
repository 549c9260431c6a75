import { compareText, groupBy } from "@brierly/shared/collections";
import { ApiError } from "@brierly/shared/errors";
import type { ParsedInput, RouteAnswer } from "@brierly/shared/route";
import type { pickRoutes } from "@brierly/shared/routes/picks";
import { isBeforeStart } from "@brierly/shared/rules/freshness";
import { idField, instantField } from "@brierly/shared/schemas/fields";
import type {
  MultiSelection,
  SelectionLeg,
  SelectionScope,
  SizeRecord,
} from "@brierly/shared/schemas/pick";
import { featureTiers } from "@brierly/shared/tiers";
import { z } from "zod";

import type { Storage } from "../../dependencies";
import {
  findSelections,
  listOnOffer,
  listWithdrawn,
  tallySelections,
  type StoredLeg,
  type StoredSelection,
} from "../../repositories/selections";
import { withEvents } from "../events/with-events";
import type { Member } from "../members/sessions";
import { decodeCursor, pageOf } from "../paging";

const positionSchema = z.tuple([instantField, idField]);

function describeLeg(leg: StoredLeg & Pick<SelectionLeg, "event">): SelectionLeg {
  const { eventId, label, p, percent, outcome, event } = leg;
  return { analysisId: eventId, label, p, percent, outcome, event };
}

async function describeSelections(
  storage: Storage,
  member: Member,
  selections: readonly StoredSelection[],
): Promise<MultiSelection[]> {
  const stored = selections.flatMap(({ id, legs }) => legs.map((leg) => ({ ...leg, id })));
  const legs = await withEvents(storage, member, stored);
  legs.sort((first, second) => compareText(first.event.startsAt, second.event.startsAt));
  const bySelection = groupBy(legs, ({ id }) => id);

  return selections.map(({ size, ...selection }) => ({
    ...selection,
    createdAt: selection.createdAt.toISOString(),
    withdrawnAt: selection.withdrawnAt?.toISOString() ?? null,
    tierRequired: featureTiers.picks,
    legs: (bySelection.get(selection.id) ?? []).map(describeLeg),
  }));
}

/** Leaves out one whose leg has just started, without waiting for the job that withdraws it. */
export async function readOffers(
  storage: Storage,
  member: Member,
  scope: SelectionScope | undefined,
): Promise<MultiSelection[]> {
  const now = storage.clock.now();
  const isUpcoming = ({ event }: SelectionLeg): boolean =>
    isBeforeStart({ status: event.status, startsAt: new Date(event.startsAt) }, now);

  const onOffer = await listOnOffer(storage.db);
  const inScope = onOffer.filter(({ scopes }) => !scope || scopes.includes(scope));
  const selections = await describeSelections(storage, member, inScope);
  return selections.filter(({ legs }) => legs.every(isUpcoming));
}

export async function readSelection(
  storage: Storage,
  member: Member,
  id: string,
): Promise<MultiSelection> {
  const found = await findSelections(storage.db, [id]);
  const [selection] = await describeSelections(storage, member, found);
  if (!selection) throw new ApiError("not_found", "There is no such selection.");
  return selection;
}

export async function readPastSelections(
  storage: Storage,
  member: Member,
  { show, cursor, limit }: ParsedInput<typeof pickRoutes.past>["query"],
): Promise<RouteAnswer<typeof pickRoutes.past>> {
  const after = decodeCursor(positionSchema, cursor);
  const found = await listWithdrawn(storage.db, show, after, limit + 1);
  const { rows, nextCursor } = pageOf(found, limit, ({ withdrawnAt, id }) => [withdrawnAt, id]);
  return { selections: await describeSelections(storage, member, rows), nextCursor };
}

export async function readSelectionRecord({ db }: Storage): Promise<SizeRecord[]> {
  return tallySelections(db);
}
