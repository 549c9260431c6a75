import { ApiError } from "@brierly/shared/errors";
import { HOUR_MS } from "@brierly/shared/rules/days";
import {
  staffSchema,
  type Credentials,
  type PasswordChange,
  type Staff,
} from "@brierly/shared/schemas/staff";

import type { Storage } from "../../dependencies";
import {
  deleteSessionsOfStaff,
  deleteStaffSession,
  findActiveAccount,
  findSignedInStaff,
  insertStaffSession,
  updateStaff,
} from "../../repositories/staff";
import { hashPassword, passwordMatches } from "../../security/passwords";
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

export async function changeOwnPassword(
  storage: Storage,
  staff: Staff,
  token: string,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const account = await findActiveAccount(storage.db, staff.username);
  if (!(await passwordMatches(currentPassword, account?.passwordHash))) {
    throw new ApiError("invalid_request", "The current password is wrong.");
  }

  const passwordHash = await hashPassword(newPassword);
  await audited(storage, staff, async (transaction) => {
    await updateStaff(transaction.db, staff.username, { passwordHash });
    // A reset that came meanwhile has ended this session, and must stand.
    await staffOfSession(transaction, token);
    await deleteSessionsOfStaff(transaction.db, staff.id, hashToken(token));
    return { action: "staff.password", subjectId: staff.id, detail: staff.username };
  });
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
