import { ApiError } from "@brierly/shared/errors";
import { HOUR_MS } from "@brierly/shared/rules/days";
import { staffSchema, type Credentials, type Staff } from "@brierly/shared/schemas/staff";

import type { Storage } from "../../dependencies";
import {
  deleteStaffSession,
  findActiveAccount,
  findSignedInStaff,
  insertStaffSession,
} from "../../repositories/staff";
import { passwordMatches } from "../../security/passwords";
import { hashToken, newToken } from "../../security/tokens";
import { audited } from "./audit";

export const STAFF_SESSION_MS = 12 * HOUR_MS;

function wrongCredentials(): ApiError {
  return new ApiError("unauthenticated", "The username or the password is wrong.");
}

export async function openStaffSession(
  storage: Storage,
  { username, password }: Credentials,
): Promise<{ staff: Staff; token: string }> {
  const account = await findActiveAccount(storage.db, username);
  const matches = await passwordMatches(password, account?.passwordHash);
  if (!account || !matches) throw wrongCredentials();

  const token = newToken();
  await audited(storage, account, async ({ db, clock }) => {
    // The password may have been reset while it was being checked.
    const current = await findActiveAccount(db, username);
    if (current?.passwordHash !== account.passwordHash) throw wrongCredentials();

    const expiresAt = new Date(clock.now().getTime() + STAFF_SESSION_MS);
    await insertStaffSession(db, { tokenHash: hashToken(token), staffId: account.id, expiresAt });
    return { action: "session.open", subjectId: account.id, detail: username };
  });
  return { staff: staffSchema.parse(account), token };
}

export async function staffOfSession({ db, clock }: Storage, token: string): Promise<Staff> {
  const staff = token && (await findSignedInStaff(db, hashToken(token), clock.now()));
  if (!staff) throw new ApiError("unauthenticated", "Sign in to the console to continue.");
  return staff;
}

export async function closeStaffSession(
  storage: Storage,
  staff: Staff,
  token: string,
): Promise<void> {
  await audited(storage, staff, async ({ db }) => {
    await deleteStaffSession(db, hashToken(token));
    return { action: "session.close", subjectId: staff.id, detail: staff.username };
  });
}
