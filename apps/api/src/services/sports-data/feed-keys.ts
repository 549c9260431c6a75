import { ApiError } from "@brierly/shared/errors";

import type { Storage } from "../../dependencies";
import { OperatorError } from "../../operator-error";
import {
  findActiveFeedKey,
  findActiveFeedKeysCalled,
  saveFeedKey,
  updateFeedKey,
  type FeedKey,
} from "../../repositories/feed-keys";
import { hashToken, newToken } from "../../security/tokens";

/** A busy feed would otherwise write its key's row with every call. */
const USE_NOTED_EVERY_MS = 5000;

/** The answer is the only place where the key itself appears. */
export async function createFeedKey(
  { db, clock }: Storage,
  name: string,
  key: string = `feed_${newToken()}`,
): Promise<FeedKey & { key: string }> {
  const stored = await saveFeedKey(db, { name, keyHash: hashToken(key), createdAt: clock.now() });
  return { ...stored, key };
}

export async function revokeFeedKey({ db, clock }: Storage, idOrName: string): Promise<FeedKey> {
  const [key, namesake] = await findActiveFeedKeysCalled(db, idOrName);
  if (!key) throw new OperatorError(`No active feed key has the id or name "${idOrName}".`);
  if (namesake) {
    throw new OperatorError(`Several feed keys are called "${idOrName}": give the id of one.`);
  }
  await updateFeedKey(db, key.id, { revokedAt: clock.now() });
  return key;
}

export async function requireFeedKey(
  { db, clock }: Storage,
  token: string | undefined,
): Promise<FeedKey> {
  const key = token && (await findActiveFeedKey(db, hashToken(token)));
  if (!key) throw new ApiError("unauthenticated", "Send an active feed key as the bearer token.");

  const now = clock.now();
  const sinceNoted = Math.abs(now.getTime() - (key.lastUsedAt?.getTime() ?? 0));
  if (sinceNoted >= USE_NOTED_EVERY_MS) await updateFeedKey(db, key.id, { lastUsedAt: now });
  return key;
}
