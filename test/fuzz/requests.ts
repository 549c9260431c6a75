import { DEV_FEED_KEY } from "@brierly/dev/backend/keys";
import { signInStaff, testStaff } from "@brierly/dev/test-staff";
import { routeUrl } from "@brierly/shared/route-url";
import { CONSOLE_HEADER } from "@brierly/shared/schemas/staff";

import type { BusyWorld } from "../support/busy-world";
import type { Operation } from "./description";

const HANG_MS = 20_000;

export const callers = [
  "guest",
  "feed",
  "agent",
  "operator",
  "free",
  "starter",
  "pro",
  "elite",
  // An Elite member too: the one whose records the examples name.
  "owner",
] as const;
export type Caller = (typeof callers)[number];

const ENDING_A_SESSION = ["POST /auth/sign-out", "DELETE /account", "DELETE /staff/session"];

async function signIn({ server, owner }: BusyWorld, caller: Caller) {
  if (caller === "guest") return {};
  if (caller in testStaff) return (await signInStaff(server, testStaff[caller])).headers;
  const known = { feed: DEV_FEED_KEY, owner: owner.token };
  const token = known[caller] ?? (await server.signIn({ tier: caller })).token;
  return { Authorization: `Bearer ${token}` };
}

function rightfulCaller({ security }: Operation): Caller {
  return { session: "owner", feedKey: "feed", staffCookie: "operator" }[security] ?? "guest";
}

/** A URL cannot hold half of a surrogate pair. */
function asUrlParts(values = {}) {
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(given.map(([name, value]) => [name, Buffer.from(String(value))]));
}

/** Sends anything as anyone. A body of bytes goes as it is, and any other as JSON. */
export function createSender(world: BusyWorld) {
  const kept = {};
  function headersOf(caller: Caller, { name }: Operation) {
    if (name === "PUT /staff/session/password" && caller in testStaff) {
      // It ends the account's other sessions, so it gets accounts of its own.
      const twin = { ...testStaff[caller], username: `${caller}-twin` };
      return (kept[twin.username] ??= signInStaff(world.server, twin).then(
        ({ headers }) => headers,
      ));
    }
    if (!ENDING_A_SESSION.includes(name)) return (kept[caller] ??= signIn(world, caller));
    return signIn(world, caller === "owner" ? "elite" : caller);
  }

  return async (operation: Operation, input, caller = rightfulCaller(operation)) => {
    const { params, query, body } = input;
    const path = routeUrl(operation, { params: asUrlParts(params), query: asUrlParts(query) });
    const response = await fetch(world.server.url + path, {
      method: operation.method,
      headers: { [CONSOLE_HEADER]: "1", ...(await headersOf(caller, operation)) },
      body: body instanceof Uint8Array ? body : JSON.stringify(body),
      redirect: "manual",
      signal: AbortSignal.timeout(HANG_MS),
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    const answer = isJson ? await response.json() : await response.text();
    return { status: response.status, answer };
  };
}
