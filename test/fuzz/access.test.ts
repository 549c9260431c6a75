import { expect, it } from "vitest";

import { busyWorld } from "../support/busy-world";
import { serverForFile } from "../support/server-for-file";
import { readOperations } from "./description";
import { examplesIn } from "./examples";
import { callers, createSender } from "./requests";

const OK = "ok";
const everyone = (outcome) => Object.fromEntries(callers.map((caller) => [caller, outcome]));
const only = (outcomes) => ({ ...everyone("unauthenticated"), ...outcomes });
const tiers = (free, starter, pro, elite) => only({ free, starter, pro, elite, owner: OK });
const ownerElse = (refusal) => tiers(refusal, refusal, refusal, refusal);
const UPGRADE = "tier_required";

/** Written from the rules and not from the routes, so that neither can change alone. */
const table = [
  {
    outcomes: everyone(OK),
    routes: `
      GET /health, GET /ready, GET /openapi.json, GET /privacy, GET /terms, GET /delete-account
      POST /auth/apple, POST /auth/google, POST /auth/apple/callback, POST /staff/session
      POST /subscriptions/apple-notifications, GET /sports, GET /search`,
  },
  { outcomes: everyone("not_found"), routes: "GET /metrics" },
  {
    // A bearer token that is no session is refused, so that the app notices a sign-out.
    outcomes: { ...everyone(OK), feed: "unauthenticated" },
    routes: `
      GET /events, GET /events/{id}, GET /next-event
      GET /participants/{id}, GET /participants/{id}/events
      GET /competitions/{id}, GET /competitions/{id}/events`,
  },
  {
    outcomes: tiers(OK, OK, OK, OK),
    routes: `
      GET /me, PATCH /me, GET /quota, POST /auth/sign-out, GET /export, DELETE /account
      POST /analyses/{id}/unlock, PUT /push-token
      GET /favourites, GET /favourites/events, PUT /favourites/{id}, DELETE /favourites/{id}
      GET /inbox, GET /inbox/unread, POST /inbox/read, GET /tickets, POST /tickets`,
  },
  { outcomes: ownerElse("purchase_owned"), routes: "POST /subscriptions/verify" },
  { outcomes: ownerElse("locked"), routes: "GET /analyses/{id}" },
  {
    outcomes: ownerElse("not_found"),
    routes: "GET /tickets/{id}, POST /tickets/{id}/replies, POST /inbox/{id}/read",
  },
  { outcomes: tiers(UPGRADE, OK, OK, OK), routes: "GET /follows, GET /follows/analysis/{id}" },
  { outcomes: tiers(UPGRADE, "locked", "locked", "locked"), routes: "POST /follows" },
  {
    outcomes: tiers(UPGRADE, "not_found", "not_found", "not_found"),
    routes: "DELETE /follows/{id}",
  },
  {
    outcomes: tiers(UPGRADE, UPGRADE, OK, OK),
    routes: `
      GET /alert-rules, PUT /alert-rules
      GET /accuracy, GET /accuracy/forecasts, GET /accuracy/forecasts.csv`,
  },
  {
    outcomes: tiers(UPGRADE, UPGRADE, UPGRADE, OK),
    routes: "GET /picks, GET /picks/record, GET /picks/selections, GET /picks/selections/{id}",
  },
  { outcomes: only({ feed: OK }), routes: "POST /ingest" },
  {
    outcomes: only({ agent: OK, operator: OK }),
    routes: `
      GET /staff/session, DELETE /staff/session, PUT /staff/session/password
      GET /staff/tickets, GET /staff/ticket-counts, POST /staff/ticket-search
      GET /staff/tickets/{id}, POST /staff/tickets/{id}/replies
      POST /staff/tickets/{id}/close, POST /staff/tickets/{id}/reopen`,
  },
  {
    outcomes: only({ agent: "forbidden", operator: OK }),
    routes: `
      GET /staff/audit, GET /staff/health, POST /staff/jobs/{id}/retry
      GET /staff/names, POST /staff/merges, GET /staff/injuries, POST /staff/injuries
      GET /staff/events, POST /staff/events, GET /staff/events/{id}, PATCH /staff/events/{id}
      GET /staff/competitions, GET /staff/competitions/{id}, PUT /staff/competitions/{id}
      PUT /staff/competitions/{id}/deductions, GET /staff/templates/{kind}
      GET /staff/uploads, POST /staff/uploads, DELETE /staff/uploads/{id}
      PUT /staff/uploads/{id}/choices, POST /staff/uploads/{id}/import`,
  },
];

const rows = table.flatMap(({ routes, outcomes }) =>
  routes.match(/[A-Z]+ [^\s,]+/g).map((name) => [name, outcomes]),
);

const server = await serverForFile();
const world = await busyWorld(server);
const operations = await readOperations(server.url);
const [exampleOf, send] = [examplesIn(world), createSender(world)];

it("has a place in the table for every route", () => {
  expect(rows.map(([name]) => name).sort()).toEqual(operations.map(({ name }) => name).sort());
});

it.each(rows)("%s answers each caller as the table says", async (name, expected) => {
  const operation = operations.find((described) => described.name === name);
  const outcomes = {};
  for (const caller of callers) {
    const { status, answer } = await send(operation, await exampleOf(operation), caller);
    outcomes[caller] = status < 400 ? OK : answer.error.code;
  }
  expect(outcomes, "a route that needs input needs an entry in examples.ts").toEqual(expected);
});
