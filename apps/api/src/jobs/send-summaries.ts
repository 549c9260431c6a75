import { groupBy, unique } from "@brierly/shared/collections";

import type { Storage } from "../dependencies";
import {
  findWakingMembers,
  holdMessages,
  lockHeldMessages,
} from "../repositories/outgoing-messages";
import { composerFor, type Subject } from "../services/messages/composer";
import type { Summary } from "../services/messages/content";
import { holdIfQuiet, isStillOwed } from "../services/messages/holding";
import { sendMessages } from "../services/messages/send";
import { inWriteTransaction } from "../services/writer/transaction";
import { queueJob } from "../worker/queue";

const LANE = "summaries";
const MEMBERS_AT_ONCE = 1000;

export async function queueDueSummaries({ db, clock }: Storage): Promise<void> {
  const [waking] = await findWakingMembers(db, clock.now(), 1);
  if (waking) await queueJob(db, "sendSummaries", {}, { key: LANE, lane: LANE });
}

function asSummary({ content, path, followOutcome = null }: Subject): Summary {
  if (content.kind === "summary") return content;
  return { kind: "summary", count: 1, latest: content, latestOutcome: followOutcome, path };
}

/** It opens the screen that all its messages are about, or else the inbox. */
function joinSummaries(earlier: Summary, later: Summary): Summary {
  const path = earlier.path === later.path ? later.path : "/inbox";
  return { ...later, count: earlier.count + later.count, path };
}

async function summariseFor(storage: Storage, memberIds: readonly string[]): Promise<void> {
  const { db, clock } = storage;
  const now = clock.now();
  // The member may have changed their hours or their time zone since these were held.
  const released = await holdIfQuiet(db, await lockHeldMessages(db, memberIds, now), now);
  await holdMessages(
    db,
    released.map(({ messageId }) => messageId),
    null,
  );

  const { subjectOf } = await composerFor(storage, released);
  const byMember = groupBy(released.filter(isStillOwed), (message) => message.memberId);
  const summaries = [...byMember].map(([memberId, messages]) => ({
    memberId,
    content: messages.map(subjectOf).map(asSummary).reduce(joinSummaries),
  }));
  await sendMessages(storage, summaries);
}

/** Sends what quiet hours held back as one message for each member, then queues itself for more. */
export async function sendSummaries({ db, clock }: Storage): Promise<void> {
  const memberIds = unique(await findWakingMembers(db, clock.now(), MEMBERS_AT_ONCE));
  await inWriteTransaction(db, (transaction) =>
    summariseFor({ db: transaction, clock }, memberIds),
  );
  await queueDueSummaries({ db, clock });
}
