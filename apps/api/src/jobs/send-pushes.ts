import { inChunks } from "@brierly/shared/collections";
import { HOUR_MS } from "@brierly/shared/rules/days";

import {
  PUSHES_PER_CALL,
  type Push,
  type PushGateway,
  type PushResult,
} from "../adapters/push-gateway";
import type { Dependencies } from "../dependencies";
import { deleteDevices } from "../repositories/devices";
import { loadDeliveries } from "../repositories/outgoing-messages";
import {
  findBatchesToRetry,
  keepInBatch,
  takeBatch,
  type PushTarget,
} from "../repositories/push-batches";
import { composerFor } from "../services/messages/composer";
import { holdIfQuiet, isStillOwed } from "../services/messages/holding";
import { queuePushes } from "../services/messages/send";
import { LONGEST_PUSH_TIMEOUT_MS } from "../settings/push";
import type { JobPayloads } from "../worker/queue";

/** Longer than a job can wait for the gateway, so that no two jobs send one batch at once. */
const RETRY_AFTER_MS = LONGEST_PUSH_TIMEOUT_MS + 10_000;
/** By then it is no longer news, and the inbox has it. */
const GIVE_UP_AFTER_MS = HOUR_MS;

type AddressedPush = Push & PushTarget;

/** Takes up both what the gateway did not accept and what a killed worker left. */
export async function queuePushRetries({ db, clock }: Dependencies): Promise<void> {
  await queuePushes(db, await findBatchesToRetry(db, clock.now()));
}

async function preparePushes(
  dependencies: Dependencies,
  batchId: number,
): Promise<AddressedPush[]> {
  const { db, clock, keyring } = dependencies;
  const now = clock.now();
  const deliveries = await loadDeliveries(db, batchId, now);
  const due = await holdIfQuiet(db, deliveries.filter(isStillOwed), now);
  const composer = await composerFor(dependencies, due);
  return due.map((delivery) => {
    const { messageId, deviceId, platform, tokenSealed } = delivery;
    const { title, body, path } = composer.compose(delivery, delivery);
    return { messageId, deviceId, platform, title, body, path, token: keyring.open(tokenSealed) };
  });
}

/** Answers with the pushes that are worth another try. */
async function deliver(
  { db, logger }: Dependencies,
  gateway: PushGateway,
  pushes: readonly AddressedPush[],
): Promise<AddressedPush[]> {
  let outage: unknown;
  const calls = inChunks(pushes, PUSHES_PER_CALL).map((chunk) =>
    gateway.send(chunk).catch((error: unknown) => {
      outage = error;
      return chunk.map((): PushResult => "try-again");
    }),
  );
  const results = (await Promise.all(calls)).flat();
  const withResult = (wanted: PushResult): AddressedPush[] =>
    pushes.filter((_, position) => results[position] === wanted);

  await deleteDevices(
    db,
    withResult("dead-token").map(({ deviceId }) => deviceId),
  );
  const unsent = withResult("try-again");
  const refused = withResult("refused").length;
  if (unsent.length > 0 || refused > 0) {
    logger.warn({ err: outage, unsent: unsent.length, refused }, "some pushes were not delivered");
  }
  return unsent;
}

export async function sendPushes(
  dependencies: Dependencies,
  { batchId }: JobPayloads["sendPushes"],
): Promise<void> {
  const { db, clock, pushGateway } = dependencies;
  const now = clock.now();
  const batch = await takeBatch(db, batchId, now, new Date(now.getTime() + RETRY_AFTER_MS));
  if (!batch) return;

  const isStale = now.getTime() - batch.createdAt.getTime() > GIVE_UP_AFTER_MS;
  if (!pushGateway || isStale) return keepInBatch(db, batchId, []);

  const pushes = await preparePushes(dependencies, batchId);
  await keepInBatch(db, batchId, await deliver(dependencies, pushGateway, pushes));
}
