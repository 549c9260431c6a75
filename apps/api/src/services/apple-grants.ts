import type { Identity } from "../adapters/identity-verifier";
import type { Dependencies } from "../dependencies";
import { saveGrant } from "../repositories/apple-grants";

/** Keeps what deletion needs in order to revoke. Signing in goes ahead even if Apple refuses. */
export async function keepAppleGrant(
  { db, keyring, logger, appleGrants }: Dependencies,
  memberId: string,
  { clientId, subject }: Identity,
  authorizationCode: string,
): Promise<void> {
  try {
    const grant = await appleGrants?.exchange(clientId, authorizationCode);
    if (grant?.subject !== subject) return;
    const refreshTokenSealed = keyring.seal(grant.refreshToken);
    await saveGrant(db, { memberId, clientId, refreshTokenSealed });
  } catch (error) {
    logger.warn({ err: error }, "Apple's authorisation code could not be exchanged");
  }
}
