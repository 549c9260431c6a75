import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import { insertMessages, type PersonalMessage } from "../../repositories/inbox";
import { insertBatches } from "../../repositories/push-batches";
import { queueJob } from "../../worker/queue";
import { inWriteTransaction } from "../writer/transaction";
import type { PersonalContent } from "./content";

export async function queuePushes(db: Database, batchIds: readonly number[]): Promise<void> {
  for (const batchId of batchIds) {
    await queueJob(db, "sendPushes", { batchId }, { key: `pushes ${batchId}` });
  }
}

export async function sendMessages(
  { db, clock }: Storage,
  messages: readonly PersonalMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  const now = clock.now();
  await inWriteTransaction(db, async (transaction) => {
    const messageIds = await insertMessages(transaction, messages, now);
    await queuePushes(transaction, await insertBatches(transaction, messageIds, now));
  });
}

/** Stores a message in a member's inbox and has it pushed, in the caller's transaction if any. */
export function sendMessage(
  storage: Storage,
  memberId: string,
  content: PersonalContent,
): Promise<void> {
  return sendMessages(storage, [{ memberId, content }]);
}
