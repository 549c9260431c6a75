import { randomUUID } from "node:crypto";

import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { errorAnswerSchema } from "@brierly/shared/schemas/error";
import { expect, it } from "vitest";

import { busyWorld, QUESTION } from "../support/busy-world";
import { addEvents } from "../support/events";
import { serverForFile } from "../support/server-for-file";
import { loggedErrors, tableWatcher } from "./aftermath";
import { readOperations } from "./description";
import { examplesIn } from "./examples";
import { createSender } from "./requests";
import { forgeriesOf, tamperingsFor } from "./tampering";

const HEADERS_TOO_LARGE = 431;

const server = await serverForFile({ settings: { RATE_LIMIT_SCALE: "1000" } });
const world = await busyWorld(server);
const operations = await readOperations(server.url);
const [exampleOf, send] = [examplesIn(world), createSender(world)];
const readTables = await tableWatcher(server);
const byName = (some) => some.map((operation) => [operation.name, operation]);

// Every list needs a second page.
await addEvents(server, 2, { analysis: { reliability: 90 }, competition: "Fen Cup" });
await Promise.all([1, 2].map(() => world.owner.call(ticketRoutes.create, { body: QUESTION })));

async function listIds() {
  const idsIn = (table) =>
    server.db.selectFrom(table).select("id").orderBy("name").orderBy("sportId").execute();
  const named = [...(await idsIn("participants")), ...(await idsIn("competitions"))];
  const merged = await server.db.selectFrom("redirects").select("oldId as id").execute();
  const others = [...world.eventIds, world.ticketId, world.selectionId, randomUUID()];
  return [...[...named, ...merged].map(({ id }) => id), ...others];
}
const ids = await listIds();

/** Answers with whether it was accepted. */
async function expectAcceptedOrCleanlyRefused(operation, input) {
  const before = await readTables();
  const { status, answer } = await send(operation, input);
  const request = JSON.stringify(input).replaceAll(/(.{1,4}?)\1{20,}/gu, "$1…");

  expect(loggedErrors(server), request).toEqual([]);
  expect(status, request).toBeLessThan(500);
  if (status < 400) return true;
  if (status !== HEADERS_TOO_LARGE) errorAnswerSchema.parse(answer);
  expect(await readTables(), request).toEqual(before);
  return false;
}

it("would notice a write", async () => {
  const before = await readTables();
  await world.owner.addDevice();
  expect((await readTables())["public.devices"]).not.toBe(before["public.devices"]);
});

it.each(byName(operations.filter(({ input }) => input.properties.query.properties.cursor)))(
  "%s withstands forged cursors",
  async (_, operation) => {
    const input = await exampleOf(operation);
    const withQuery = (query) => ({ ...input, query: { ...input.query, ...query } });
    const { answer } = await send(operation, withQuery({ limit: 1 }));

    for (const cursor of forgeriesOf(answer.nextCursor)) {
      await expectAcceptedOrCleanlyRefused(operation, withQuery({ cursor }));
    }
  },
);

// A merge removes teams that other examples name, so it comes last.
const turnOf = ({ name }) => Number(name === "POST /staff/merges");
const inTurn = operations.toSorted((first, second) => turnOf(first) - turnOf(second));

it.each(byName(inTurn))("%s withstands bad requests", async (name, operation) => {
  // Spoiling a request that is refused anyway would show nothing.
  const isGood = await expectAcceptedOrCleanlyRefused(operation, await exampleOf(operation));
  expect(isGood).toBe(name !== "GET /metrics");

  let unused;
  for (const tamper of tamperingsFor(operation, ids)) {
    unused ??= await exampleOf(operation);
    if (await expectAcceptedOrCleanlyRefused(operation, tamper(unused))) unused = undefined;
  }
  await server.settle();
  expect(loggedErrors(server)).toEqual([]);
});

it("can still show everything that those requests stored", async () => {
  const tables = {
    events: "events",
    analyses: "events",
    participants: "participants",
    competitions: "competitions",
  };
  const showing = ({ method, name }) => method === "GET" || name.endsWith("/unlock");

  for (const operation of operations.filter(showing)) {
    const input = await exampleOf(operation);
    const table = tables[operation.path.match(/(\w+)\/{id}/)?.[1]];
    const records = table && (await server.db.selectFrom(table).select("id").execute());
    for (const params of records ?? [input.params]) await send(operation, { ...input, params });
  }
  expect(loggedErrors(server)).toEqual([]);
});
