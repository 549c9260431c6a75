import type { PushPlatform } from "@brierly/shared/schemas/alert-rule";

import type { Dependencies } from "../../dependencies";
import { holdSession, keepLatestDevices, upsertDevice } from "../../repositories/devices";
import { lockMember } from "../../repositories/members";
import { signedOut, type Member } from "../members/sessions";

const MOST_DEVICES = 10;

/** A device belongs to the session that registered it, and goes with it at sign-out. */
export function registerDevice(
  { db, clock, keyring }: Dependencies,
  { id: memberId, sessionId }: Member,
  { token, platform }: { token: string; platform: PushPlatform },
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockMember(transaction, memberId);
    if (!(await holdSession(transaction, sessionId))) throw signedOut();
    await upsertDevice(transaction, {
      memberId,
      sessionId,
      platform,
      tokenHash: keyring.lookupHash("push-token", token),
      tokenSealed: keyring.seal(token),
      registeredAt: clock.now(),
    });
    await keepLatestDevices(transaction, memberId, MOST_DEVICES);
  });
}
