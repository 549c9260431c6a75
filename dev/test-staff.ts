import type { Api } from "@brierly/api-client/api";
import { createHttpApi } from "@brierly/api-client/http-api";
import type { Storage } from "@brierly/api/dependencies";
import { findActiveAccount } from "@brierly/api/repositories/staff";
import { addStaff, type NewStaff } from "@brierly/api/services/staff/accounts";
import { staffRoutes } from "@brierly/shared/routes/staff";
import { CONSOLE_HEADER, type Staff, type StaffRole } from "@brierly/shared/schemas/staff";

import type { Backend } from "./backend/start-backend";

export const TEST_STAFF_PASSWORD = "brierly-console";

export const testStaff: Record<StaffRole, NewStaff> = {
  agent: { username: "agent", name: "Noor Wells", role: "agent", password: TEST_STAFF_PASSWORD },
  operator: {
    username: "operator",
    name: "Ivo Marsh",
    role: "operator",
    password: TEST_STAFF_PASSWORD,
  },
};

export interface SignedInStaff {
  call: Api["call"];
  /** What the console sends with each request. */
  headers: Record<string, string>;
}

export async function ensureStaff(storage: Storage, account: NewStaff): Promise<Staff> {
  return (await findActiveAccount(storage.db, account.username)) ?? addStaff(storage, account);
}

/** Makes the account if it is missing, and signs in over HTTP as the console does. */
export async function signInStaff(
  { url, dependencies }: Backend,
  account: NewStaff,
): Promise<SignedInStaff> {
  await ensureStaff(dependencies, account);

  const headers: Record<string, string> = {
    [CONSOLE_HEADER]: "1",
    "Content-Type": "application/json",
  };
  const api = createHttpApi({
    baseUrl: url,
    timeoutMs: 60_000,
    async fetch(address, init) {
      const response = await fetch(address, { ...init, headers });
      const cookie = response.headers.get("Set-Cookie")?.split(";")[0];
      if (cookie) headers.Cookie ??= cookie;
      return response;
    },
  });
  await api.call(staffRoutes.signIn, { body: account });
  return { call: api.call, headers };
}
