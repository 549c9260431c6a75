import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { promisify } from "node:util";

import { createApp } from "@brierly/api/http/app";
import { listen } from "@brierly/api/http/listen";
import { productEndpoints } from "@brierly/api/routes/index";
import {
  addStaff,
  changeStaffRole,
  disableStaff,
  enableStaff,
  resetStaffPassword,
} from "@brierly/api/services/staff/accounts";
import { signInStaff, testStaff } from "@brierly/dev/test-staff";
import { limits } from "@brierly/shared/limits";
import { routeUrl } from "@brierly/shared/route-url";
import { meRoutes } from "@brierly/shared/routes/me";
import { staffRoutes } from "@brierly/shared/routes/staff";
import { HOUR_MS } from "@brierly/shared/rules/days";
import { CONSOLE_HEADER } from "@brierly/shared/schemas/staff";
import { sql } from "kysely";
import { expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";

const server = await serverForFile({ settings: { BEHIND_TLS_PROXY: "true" } });
const agent = await signInStaff(server, testStaff.agent);
const operator = await signInStaff(server, testStaff.operator);
const fromConsole = { [CONSOLE_HEADER]: "1" };

const consoleRoutes = productEndpoints(server.dependencies)
  .map(({ route }) => route)
  .filter((route) => route.path.startsWith("/staff/") && route !== staffRoutes.signIn);

async function statusesOf(routes, headers) {
  const statuses = new Set();
  for (const route of routes) {
    const url = server.url + routeUrl(route, { params: { id: randomUUID(), kind: "events" } });
    statuses.add((await fetch(url, { method: route.method.toUpperCase(), headers })).status);
  }
  return [...statuses];
}

function signIn(account, headers = fromConsole, url = server.url) {
  return fetch(`${url}/staff/session`, { method: "POST", headers, body: JSON.stringify(account) });
}

it("opens nothing to a member's token, and no member route to a staff session", async () => {
  const { token } = await server.signIn({ tier: "elite" });
  const headers = {
    ...fromConsole,
    Authorization: `Bearer ${token}`,
    Cookie: `__Host-brierly-staff=${token}`,
  };
  expect(await statusesOf(consoleRoutes, headers)).toEqual([401]);

  const Authorization = `Bearer ${operator.headers.Cookie.split("=")[1]}`;
  expect(await statusesOf([meRoutes.read], { ...operator.headers, Authorization })).toEqual([401]);
});

it("keeps an agent to tickets", async () => {
  const others = consoleRoutes.filter(({ path }) => !/^\/staff\/(ticket|session)/.test(path));
  expect(await statusesOf(others, agent.headers)).toEqual([403]);
});

it("refuses every change, and a sign-in, that another page could have sent", async () => {
  const changes = consoleRoutes.filter(({ method }) => method !== "get");
  expect(await statusesOf(changes, { Cookie: operator.headers.Cookie })).toEqual([403]);
  expect(await statusesOf(changes, { ...operator.headers, "Sec-Fetch-Site": "same-site" })).toEqual(
    [403],
  );
  expect((await signIn(testStaff.agent, {})).status).toBe(403);
});

it("sets a locked-down cookie, and stores neither it nor the password", async () => {
  const cookie = (await signIn({ ...testStaff.agent, username: " Agent " })).headers.get(
    "Set-Cookie",
  );
  const [pair, ...attributes] = cookie.split("; ");
  const [name, token] = pair.split("=");
  expect(name).toBe("__Host-brierly-staff");
  expect(attributes.sort()).toEqual([
    "HttpOnly",
    "Max-Age=43200",
    "Path=/",
    "SameSite=Strict",
    "Secure",
  ]);

  const rows = await server.db.selectFrom(["staff", "staffSessions"]).selectAll().execute();
  const written = [...rows.flatMap(Object.values), ...server.logs].join();
  expect(written).not.toContain(token);
  expect(written).not.toContain(testStaff.agent.password);
});

it("throttles wrong passwords across servers, without locking the owner out", async () => {
  const second = await listen(createApp(server.dependencies), { host: "127.0.0.1", port: 0 });
  const urls = [server.url, `http://127.0.0.1:${second.port}`];
  const elsewhere = { ...fromConsole, "X-Forwarded-For": "192.0.2.1" };
  const wrong = { username: "agent", password: "not the password" };
  const answers = await Promise.all(
    [...urls, ...urls, ...urls].map((url) => signIn(wrong, elsewhere, url)),
  );
  await second.close();

  expect(answers.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 429]);
  expect(
    Number((await signIn(testStaff.agent, elsewhere)).headers.get("Retry-After")),
  ).toBeGreaterThan(0);
  expect((await signIn(testStaff.agent)).status).toBe(200);
});

it("ends a session at sign-out, after 12 hours, and at any change to its account", async () => {
  const { dependencies, clock } = server;
  const account = { ...testStaff.operator, username: "leaver" };
  const start = clock.now();
  const endings = [
    (staff) => staff.call(staffRoutes.signOut, {}),
    () => clock.set(new Date(clock.now().getTime() + 12 * HOUR_MS)),
    () => changeStaffRole(dependencies, "leaver", "agent"),
    () => resetStaffPassword(dependencies, "leaver", (account.password = "a brand new password")),
    () => disableStaff(dependencies, "leaver"),
  ];
  for (const end of endings) {
    const staff = await signInStaff(server, account);
    await end(staff);
    await expect(staff.call(staffRoutes.session, {})).rejects.toMatchObject({
      code: "unauthenticated",
    });
    clock.set(start);
  }

  expect((await signIn(account)).status).toBe(401);
  await enableStaff(dependencies, "leaver");
  expect(await (await signIn(account)).json()).toEqual({
    staff: { id: expect.any(String), username: "leaver", name: account.name, role: "agent" },
  });
});

it("lets staff change their own password, which ends their other sessions", async () => {
  const account = { ...testStaff.agent, username: "changer" };
  const [here, elsewhere] = [
    await signInStaff(server, account),
    await signInStaff(server, account),
  ];
  const newPassword = "a brand new password";
  const change = (body) =>
    here.call(staffRoutes.changePassword, { body: { newPassword, ...body } });

  await expect(change({ currentPassword: "a guess" })).rejects.toThrow("current password is wrong");
  await expect(change({ currentPassword: account.password, newPassword: "short" })).rejects.toThrow(
    "at least 12",
  );
  await change({ currentPassword: account.password });

  expect(await statusesOf([staffRoutes.session], here.headers)).toEqual([200]);
  expect(await statusesOf([staffRoutes.session], elsewhere.headers)).toEqual([401]);
  expect((await signIn({ ...account, password: newPassword })).status).toBe(200);

  const guesses = Array.from({ length: 6 }, () =>
    change({ currentPassword: account.password }).catch(({ code }) => code),
  );
  expect(new Set(await Promise.all(guesses))).toEqual(new Set(["invalid_request", "rate_limited"]));
});

it.each([
  "update audit_entries set detail = ''",
  "delete from audit_entries",
  "truncate audit_entries",
])("has the database refuse: %s", async (statement) => {
  await expect(sql.raw(statement).execute(server.db)).rejects.toThrow("cannot be altered");
});

it.each([
  ["without a session", { "Transfer-Encoding": "chunked" }, 401],
  [
    "that is too large",
    { ...operator.headers, "Content-Length": limits.importedFileBytes + 1 },
    413,
  ],
])("refuses a file %s before it has arrived", async (_case, headers, status) => {
  const request = http.request(`${server.url}/staff/uploads?name=a.csv`, {
    method: "POST",
    headers,
  });
  request.write("Date,");
  const [response] = await once(request, "response");
  request.destroy();
  expect(response.statusCode).toBe(status);
});

it("makes an account on the command line, and refuses a taken name or a short password", async () => {
  const command = [
    "--import",
    "tsx",
    "apps/api/src/cli.ts",
    "staff",
    "add",
    "Rae",
    "--role",
    "operator",
  ];
  const { stdout } = await promisify(execFile)(process.execPath, command, {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
  expect((await signIn({ username: "rae", password: stdout.trim() })).status).toBe(200);
  expect((await operator.call(staffRoutes.audit, { query: { limit: 2 } })).entries).toMatchObject([
    { action: "session.open", staffName: "Rae" },
    { action: "staff.add", staffName: null, detail: "rae (operator)" },
  ]);

  await expect(addStaff(server.dependencies, testStaff.agent)).rejects.toThrow(
    "already an account",
  );
  await expect(resetStaffPassword(server.dependencies, "rae", "short")).rejects.toThrow(
    "12 to 200 characters",
  );
});
