import { nameField } from "@brierly/shared/schemas/feed-fields";
import {
  passwordLength,
  type AuditAction,
  type Staff,
  type StaffRole,
} from "@brierly/shared/schemas/staff";

import type { Storage } from "../../dependencies";
import { OperatorError } from "../../operator-error";
import {
  deleteSessionsOfStaff,
  insertStaff,
  updateStaff,
  type StaffChange,
} from "../../repositories/staff";
import { hashPassword } from "../../security/passwords";
import { audited, type Deed } from "./audit";

const USERNAME = /^[a-z0-9][a-z0-9._@+-]{1,63}$/;

export type NewStaff = Omit<Staff, "id"> & { password: string };

function hashNewPassword(password: string): Promise<string> {
  const { min, max } = passwordLength;
  if (password.length < min || password.length > max) {
    throw new OperatorError(`A password has ${min} to ${max} characters.`);
  }
  return hashPassword(password);
}

function deedOn(staff: Staff, action: AuditAction): Deed {
  return { action, subjectId: staff.id, detail: `${staff.username} (${staff.role})` };
}

export async function addStaff(storage: Storage, account: NewStaff): Promise<Staff> {
  const username = account.username.toLowerCase();
  if (!USERNAME.test(username)) {
    throw new OperatorError("A username has 2 to 64 plain letters, digits or any of . _ @ + -");
  }
  const { data: name, error } = nameField.safeParse(account.name);
  if (error) throw new OperatorError(`The name ${error.issues[0]?.message}.`);
  const passwordHash = await hashNewPassword(account.password);

  const done = await audited(storage, "command line", async ({ db, clock }) => {
    const staff = await insertStaff(db, {
      username,
      name,
      role: account.role,
      passwordHash,
      createdAt: clock.now(),
    });
    if (!staff) throw new OperatorError(`There is already an account called "${username}".`);
    return { ...deedOn(staff, "staff.add"), staff };
  });
  return done.staff;
}

/** Any change to an account signs it out everywhere. */
async function changeAccount(
  storage: Storage,
  username: string,
  action: AuditAction,
  change: StaffChange,
): Promise<void> {
  await audited(storage, "command line", async ({ db }) => {
    const staff = await updateStaff(db, username.toLowerCase(), change);
    if (!staff) throw new OperatorError(`There is no account called "${username}".`);
    await deleteSessionsOfStaff(db, staff.id);
    return deedOn(staff, action);
  });
}

export function disableStaff(storage: Storage, username: string): Promise<void> {
  return changeAccount(storage, username, "staff.disable", { disabledAt: storage.clock.now() });
}

export function enableStaff(storage: Storage, username: string): Promise<void> {
  return changeAccount(storage, username, "staff.enable", { disabledAt: null });
}

export function changeStaffRole(
  storage: Storage,
  username: string,
  role: StaffRole,
): Promise<void> {
  return changeAccount(storage, username, "staff.role", { role });
}

export async function resetStaffPassword(
  storage: Storage,
  username: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashNewPassword(password);
  await changeAccount(storage, username, "staff.password", { passwordHash });
}
