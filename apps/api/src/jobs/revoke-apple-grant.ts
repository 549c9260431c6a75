import type { Dependencies } from "../dependencies";
import {
  deleteRevocation,
  findDueRevocation,
  postponeRevocation,
} from "../repositories/apple-grants";
import { retryTime } from "../services/purchases/schedule";
import { queueJob } from "../worker/queue";

const LANE = "revoke-apple-grants";

export async function queueDueRevocations({ db, clock, appleGrants }: Dependencies): Promise<void> {
  if (appleGrants && (await findDueRevocation(db, clock.now()))) {
    await queueJob(db, "revokeAppleGrant", {}, { key: LANE, lane: LANE });
  }
}

/** Revokes the grant that has waited longest, then queues itself for the next. */
export async function revokeAppleGrant(dependencies: Dependencies): Promise<void> {
  const { db, clock, keyring, logger, appleGrants } = dependencies;
  const revocation = await findDueRevocation(db, clock.now());
  if (!appleGrants || !revocation) return;

  try {
    await appleGrants.revoke(revocation.clientId, keyring.open(revocation.refreshTokenSealed));
  } catch (error) {
    logger.warn({ err: error }, "an Apple grant could not be revoked yet");
    return postponeRevocation(db, revocation.id, retryTime(clock.now()));
  }
  await deleteRevocation(db, revocation.id);
  await queueDueRevocations(dependencies);
}
