import type { AuthProvider, SignInRequest, User } from "@brierly/shared/schemas/user";

import type { Dependencies } from "../../dependencies";
import { upsertMember } from "../../repositories/members";
import { emailHash, subjectHash } from "../../security/keyring";
import { keepAppleGrant } from "./apple-grants";
import { describeMember } from "./profile";
import { memberOfSession, openSession } from "./sessions";

/** The device's zone and language set up a new member; a returning one keeps their own choice. */
export async function signIn(
  dependencies: Dependencies,
  provider: AuthProvider,
  request: SignInRequest,
): Promise<{ token: string; user: User }> {
  const { db, clock, keyring } = dependencies;
  const { identityToken, nonce, authorizationCode } = request;
  const identity = await dependencies.identity[provider].verify(identityToken, nonce);
  const { subject, email } = identity;

  const token = await db.transaction().execute(async (transaction) => {
    const memberId = await upsertMember(transaction, {
      authProvider: provider,
      subjectHash: subjectHash(keyring, provider, subject),
      subjectSealed: keyring.seal(subject),
      emailHash: email === null ? null : emailHash(keyring, email),
      emailSealed: email === null ? null : keyring.seal(email),
      timezone: request.timezone ?? "UTC",
      locale: request.locale ?? "en",
      createdAt: clock.now(),
    });
    return openSession({ db: transaction, clock }, memberId);
  });

  const member = await memberOfSession(dependencies, token);
  if (provider === "apple" && authorizationCode) {
    await keepAppleGrant(dependencies, identity.clientId, authorizationCode);
  }
  return { token, user: describeMember(dependencies, member) };
}
