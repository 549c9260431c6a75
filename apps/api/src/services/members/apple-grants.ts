import { MINUTE_MS } from "@brierly/shared/rules/days";

import type { Dependencies } from "../../dependencies";
import { holdMemberOfSubject, insertRevocation, saveGrant } from "../../repositories/apple-grants";
import { subjectHash } from "../../security/keyring";
import { queueJob, type JobPayloads } from "../../worker/queue";

const CODE_LIFE_MS = 5 * MINUTE_MS;

/** The grant goes to the member whom Apple names. If they have left already, it is revoked. */
export async function exchangeAppleCode(
  { db, clock, keyring, appleGrants }: Dependencies,
  { clientId, codeSealed, usableUntil }: JobPayloads["exchangeAppleCode"],
): Promise<void> {
  const now = clock.now();
  if (now.getTime() > usableUntil) return;
  const tokens = await appleGrants?.exchange(clientId, keyring.open(codeSealed));
  if (!tokens) return;

  const grant = { clientId, refreshTokenSealed: keyring.seal(tokens.refreshToken) };
  const subject = subjectHash(keyring, "apple", tokens.subject);
  await db.transaction().execute(async (transaction) => {
    const memberId = await holdMemberOfSubject(transaction, subject);
    if (memberId) await saveGrant(transaction, { ...grant, memberId });
    else await insertRevocation(transaction, { ...grant, createdAt: now, dueAt: now });
  });
}

/** Keeps what deletion needs in order to revoke. If Apple fails, the worker tries again. */
export async function keepAppleGrant(
  dependencies: Dependencies,
  clientId: string,
  authorizationCode: string,
): Promise<void> {
  const { db, clock, keyring, logger } = dependencies;
  const usableUntil = clock.now().getTime() + CODE_LIFE_MS;
  const code = { clientId, codeSealed: keyring.seal(authorizationCode), usableUntil };
  try {
    await exchangeAppleCode(dependencies, code);
  } catch (error) {
    logger.warn({ err: error }, "Apple's authorisation code could not be exchanged yet");
    await queueJob(db, "exchangeAppleCode", code);
  }
}
