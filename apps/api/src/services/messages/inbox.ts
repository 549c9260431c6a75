import { ApiError } from "@brierly/shared/errors";
import type { ParsedInput, RouteAnswer } from "@brierly/shared/route";
import type { inboxRoutes } from "@brierly/shared/routes/inbox";
import { instantField } from "@brierly/shared/schemas/fields";
import { hasFeature } from "@brierly/shared/tiers";
import { z } from "zod";

import type { Storage } from "../../dependencies";
import {
  listMessages,
  markOneRead,
  type InboxPosition,
  type ListedMessage,
} from "../../repositories/inbox";
import type { Member } from "../members/sessions";
import { decodeCursor, pageOf } from "../paging";
import { composerFor } from "./composer";

const positionSchema = z.tuple([instantField, z.int()]);

function positionOf({ createdAt, messageId }: ListedMessage): InboxPosition {
  return [createdAt.toISOString(), messageId];
}

export async function readInbox(
  storage: Storage,
  member: Member,
  { cursor, limit }: ParsedInput<typeof inboxRoutes.list>["query"],
): Promise<RouteAnswer<typeof inboxRoutes.list>> {
  const before = decodeCursor(positionSchema, cursor);
  const listed = await listMessages(storage.db, member.id, before, limit + 1);
  const { rows, nextCursor } = pageOf(listed, limit, positionOf);

  const composer = await composerFor(storage, rows);
  const reader = { ...member, hasAlerts: hasFeature(member.tier, "alerts") };
  const messages = rows.map((row) => ({
    id: row.messageId,
    ...composer.compose(row, reader),
    createdAt: row.createdAt.toISOString(),
    read: row.readAt !== null,
  }));
  return { messages, nextCursor };
}

export async function markRead({ db, clock }: Storage, member: Member, id: number): Promise<void> {
  if (!(await markOneRead(db, member.id, id, clock.now()))) {
    throw new ApiError("not_found", "There is no such message.");
  }
}
