import { once } from "node:events";
import { truncate, writeFile } from "node:fs/promises";
import http from "node:http";
import { join } from "node:path";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";

import { createFeedKey } from "@brierly/api/services/sports-data/feed-keys";
import { developmentKeys } from "@brierly/dev/backend/keys";
import { signInStaff, testStaff } from "@brierly/dev/test-staff";
import { afterAll, afterEach, describe, expect, it, onTestFinished } from "vitest";

import { buildServer, productionEnvironment } from "../support/production";
import { serverForFile } from "../support/server-for-file";
import { readOperations } from "./description";

const [KIB, MIB] = [2 ** 10, 2 ** 20];
const HEAP_CAP_MIB = 160;
/** Buffers lie outside the heap. This leaves no room for a whole file. */
const RESIDENT_CAP_MIB = 384;

// The test server only opens the sessions. Every request goes to the capped production build.
const [accounts, build] = await Promise.all([serverForFile(), buildServer()]);
const settings = {
  ...productionEnvironment(accounts.databaseUrl),
  ...developmentKeys,
  NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MIB} --max-semi-space-size=16`,
};
const server = await build.start("server-main", settings, ["--no-worker"]);
afterAll(() => server.stop().then(build.remove));

const bearer = (token) => ({ Authorization: `Bearer ${token}` });
const credentials = {
  session: bearer((await accounts.signIn({ tier: "elite" })).token),
  feedKey: bearer((await createFeedKey(accounts, "Limits")).key),
  staffCookie: (await signInStaff(accounts, testStaff.operator)).headers,
};
const operations = await readOperations(server.url);
const named = (name) => operations.find((operation) => operation.name === name);

/** A body that is an iterable goes in chunks, with no length, until the server answers. */
async function send({ method, path, security }, { query = "", body = "", headers = {} }) {
  const url = server.url + path.replace("{id}", "00000000-0000-0000-0000-000000000000") + query;
  const options = { method, agent: false, headers: { ...credentials[security], ...headers } };
  const request = http.request(url, options).setHeader("Connection", "keep-alive");
  if (typeof body === "string") request.end(body);
  else Readable.from(body).pipe(request.setHeader("Transfer-Encoding", "chunked"));

  const [response] = await once(request, "response");
  const { error } = await json(response);
  request.on("error", () => {}).destroy();
  return { ...error, status: response.statusCode, headers: response.headers };
}

function* spaces(bytes: number) {
  const chunk = Buffer.alloc(64 * KIB, " ");
  for (let left = bytes; left > 0; left -= chunk.length) yield chunk.subarray(0, left);
}

afterEach(async () => {
  const headers = bearer(settings.METRICS_TOKEN);
  const metrics = await (await fetch(`${server.url}/metrics`, { headers })).text();
  const [, residentBytes] = metrics.match(/^process_resident_memory_bytes (\d+)/m);
  expect(residentBytes / MIB).toBeLessThan(RESIDENT_CAP_MIB);
});

const bodyLimits = {
  "POST /ingest": 5 * MIB,
  "PUT /staff/uploads/{id}/choices": 5 * MIB,
  "POST /staff/uploads": 256 * MIB,
};

it("refuses a body past each route's limit, declared or sent in chunks", async () => {
  for (const operation of operations.filter(({ method }) => method !== "GET")) {
    const tooMany = (bodyLimits[operation.name] ?? 64 * KIB) + 1;
    const query = "?name=large.csv";
    const declared = await send(operation, { query, headers: { "Content-Length": tooMany } });
    const chunked = await send(operation, { query, body: spaces(tooMany) });

    expect([declared.code, chunked.code], operation.name).toEqual(["too_large", "too_large"]);
  }
  expect(await accounts.db.selectFrom("uploads").select("id").execute()).toEqual([]);
}, 180_000);

it.each([
  ["PATCH /me", "{}", 64 * KIB],
  ["POST /ingest", '{"events":[]}', 5 * MIB],
])("%s takes a body of exactly its limit, and stops one without end", async (name, text, limit) => {
  expect((await send(named(name), { body: text.padEnd(limit) })).status).toBe(200);
  expect((await send(named(name), { body: spaces(Infinity) })).code).toBe("too_large");
});

const listOf = (count, item) => `[${Array(Math.floor(count)).fill(item)}]`;

describe.each([
  ["PUT /alert-rules", "rules", "kinds", 64 * KIB],
  ["POST /ingest", "events", "incidents", 5 * MIB],
  ["PUT /staff/uploads/{id}/choices", "decisions", "name", 5 * MIB],
])("within its limit, %s", (name, field, innerField, limit) => {
  const room = limit - 100;
  const manyKeys = () => Array.from({ length: room / 13 }, (_, key) => `"k${key}":0`);

  it.each([
    ["deeply nested lists", () => "[".repeat(room / 2) + "]".repeat(room / 2)],
    ["deeply nested objects", () => `${'{"a":'.repeat(room / 6)}0${"}".repeat(room / 6)}`],
    ["a list of empty items", () => listOf(room / 3, "{}")],
    ["lists of faults", () => listOf(room / 1100, `{"${innerField}":${listOf(200, "{}")}}`)],
    ["unknown fields", () => `[{${manyKeys()}}]`],
  ])("refuses %s in a few words", async (_, value) => {
    const { code, message } = await send(named(name), { body: `{"${field}":${value()}}` });

    expect(code).toBe("invalid_request");
    expect(message.length).toBeLessThan(2000);
  });
});

it("refuses more than 5,000 events from a feed", async () => {
  const { message } = await send(named("POST /ingest"), {
    body: `{"events":${listOf(5001, "{}")}}`,
  });
  expect(message).toBe("events: must have at most 5000 items");
});

it("refuses a page of more than 200 rows from any list", async () => {
  const lists = operations.filter(({ input }) => input.properties.query.properties.cursor);
  expect(lists).toContain(named("GET /events"));
  for (const list of lists) {
    expect((await send(list, { query: "?limit=201" })).message, list.name).toMatch(/limit: .*200/);
  }
});

it("tells a caller who is too fast when to come back", async () => {
  const answers = [];
  while (answers.length <= 30) answers.push(await send(named("GET /export"), {}));

  expect(answers.map(({ status }) => status)).toEqual([...Array(30).fill(200), 429]);
  expect(Number(answers.at(-1).headers["retry-after"])).toBeGreaterThan(0);
});

it("limits the rate of every other group of routes", async () => {
  const scaledDown = { ...settings, RATE_LIMIT_SCALE: "0.0001" };
  const strict = await build.start("server-main", scaledDown, ["--no-worker"]);
  onTestFinished(() => strict.stop());

  for (const name of ["GET /me", "PATCH /me", "POST /ingest", "POST /auth/apple"]) {
    const { method, path, security } = named(name);
    const call = () => fetch(strict.url + path, { method, headers: credentials[security] });
    await call();
    const { status, headers } = await call();
    expect([status, headers.has("Retry-After")], name).toEqual([429, true]);
  }
});

it("refuses to import a file past 256 MiB", async () => {
  const file = join(build.folder, "large.csv");
  await writeFile(file, "");
  await truncate(file, 256 * MIB + 1);
  const command = build.launch("cli", settings, ["import", file]);

  expect(await command.exited).toBe(1);
  expect(command.output()).toContain("256 MiB");
});
