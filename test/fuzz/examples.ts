import { signNotification } from "@brierly/dev/stand-ins/stores/app-store";
import { TEST_STAFF_PASSWORD, testStaff } from "@brierly/dev/test-staff";
import { csvTemplate } from "@brierly/importers/templates";
import { staffTicketRoutes } from "@brierly/shared/routes/staff-tickets";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { sql } from "kysely";

import { addTeam, addUpload, OWNER, QUESTION, type BusyWorld } from "../support/busy-world";
import type { Operation } from "./description";

const withId = (id, body?) => ({ params: { id }, body });

function memberExamples({ server, owner, eventId, teamId, competitionId, ...world }: BusyWorld) {
  const { identity, stores } = server.standIns;
  const signIn = async (provider) => ({
    body: { identityToken: await identity.issueToken({ provider, subject: "newcomer" }) },
  });
  const newFollowId = async () => (await owner.follow({ id: world.eventIds[3] })).id;
  const [purchase] = stores.ledger.inForceFor([owner.user.accountToken]);
  const rule = { eventId, kinds: ["score"], quietStart: "23:00", quietEnd: "07:00" };

  return {
    "POST /auth/apple": () => signIn("apple"),
    "POST /auth/google": () => signIn("google"),
    "PATCH /me": { body: { locale: "en" } },
    "POST /subscriptions/verify": { body: world.receipt },
    "POST /subscriptions/apple-notifications": async () => ({
      body: { signedPayload: await signNotification(purchase, stores.appleSignatory) },
    }),
    "GET /events/{id}": withId(eventId),
    "GET /analyses/{id}": withId(eventId),
    "POST /analyses/{id}/unlock": withId(world.eventIds[3]),
    "GET /search": { query: { q: "oxlode" } },
    "PUT /favourites/{id}": withId(competitionId),
    "DELETE /favourites/{id}": withId(competitionId),
    "GET /participants/{id}": withId(teamId),
    "GET /participants/{id}/events": { ...withId(teamId), query: { list: "results" } },
    "GET /competitions/{id}": withId(competitionId),
    "GET /competitions/{id}/events": { ...withId(competitionId), query: { list: "fixtures" } },
    "GET /picks/selections/{id}": withId(world.selectionId),
    "POST /follows": { body: { analysisId: eventId } },
    "GET /follows/analysis/{id}": withId(eventId),
    "DELETE /follows/{id}": async () => withId(await newFollowId()),
    "PUT /alert-rules": { body: { rules: [rule] } },
    "PUT /push-token": { body: { token: "a-device", platform: "ios" } },
    "POST /inbox/{id}/read": async () => withId((await owner.inbox())[0].id),
    "POST /inbox/read": { body: { upToId: 1 } },
    "POST /tickets": { body: QUESTION },
    "GET /tickets/{id}": withId(world.ticketId),
    "POST /tickets/{id}/replies": withId(world.ticketId, { message: "Thank you." }),
  };
}

function feedExample({ live }: BusyWorld) {
  const playerName = "Emil Sorrel";
  const event = {
    ...live,
    incidents: [{ kind: "goal", side: "home", minute: 12, player: playerName }],
    homePlayers: [{ name: playerName, stats: {} }],
  };
  const rating = { season: 2026, minutes: 900, offence: 1, defence: 1 };
  return {
    events: [event],
    injuries: [{ sportId: "football", teamName: "Oxlode", playerName, status: "doubtful" }],
    playerRatings: [{ sportId: "basketball", playerName: "Dara Quill", ...rating }],
  };
}

function staffExamples({ server, owner, operator, teamId, competitionId, ...world }: BusyWorld) {
  const unread = { seenReplies: 0 };
  const openTicket = async () =>
    (await owner.call(ticketRoutes.create, { body: QUESTION })).ticket.id;
  const closedTicket = async () =>
    (await operator.call(staffTicketRoutes.close, withId(await openTicket(), unread))).ticket.id;
  async function samePassword() {
    const original = server.db
      .selectFrom("staff")
      .select("passwordHash")
      .where("username", "=", "operator");
    await server.db.updateTable("staff").set({ passwordHash: original }).execute();
    return { body: { currentPassword: TEST_STAFF_PASSWORD, newPassword: TEST_STAFF_PASSWORD } };
  }
  async function failedJob() {
    const failing = sql`
      select id from graphile_worker.permanently_fail_jobs(array[(graphile_worker.add_job('prune')).id], 'Example')
    `;
    return (await failing.execute(server.db)).rows[0].id;
  }

  const sportId = "football";
  const start = { date: "2027-03-14", time: "15:00", timezone: "Europe/London" };
  const fixture = { ...start, sportId, competition: { id: competitionId }, home: { id: teamId } };
  const score = { status: "live", scoreHome: 1, scoreAway: 1, clock: { minute: 50 } };
  const tablePoints = { win: 3, draw: 1, loss: 0 };

  return {
    "POST /staff/session": { body: testStaff.operator },
    "PUT /staff/session/password": samePassword,
    "POST /staff/ticket-search": { body: { text: OWNER.email } },
    "GET /staff/tickets/{id}": withId(world.ticketId),
    "POST /staff/tickets/{id}/replies": async () =>
      withId(await openTicket(), { ...unread, message: "Here it is." }),
    "POST /staff/tickets/{id}/close": async () => withId(await openTicket(), unread),
    "POST /staff/tickets/{id}/reopen": async () => withId(await closedTicket()),
    "GET /staff/names": { query: { sportId, kind: "team" } },
    "POST /staff/merges": async () => ({
      body: { keptId: await addTeam(server), removedId: await addTeam(server) },
    }),
    "GET /staff/events/{id}": withId(world.eventId),
    "POST /staff/events": async () => ({
      body: { ...fixture, away: { id: await addTeam(server) } },
    }),
    "PATCH /staff/events/{id}": withId(world.eventIds[1], score),
    "GET /staff/injuries": { query: { teamId } },
    "POST /staff/injuries": { body: { sportId, teamId, player: { name: "Ito" }, status: "out" } },
    "GET /staff/competitions/{id}": withId(competitionId),
    "PUT /staff/competitions/{id}": withId(competitionId, {
      name: "Crown League",
      timezone: "UTC",
      tablePoints,
    }),
    "PUT /staff/competitions/{id}/deductions": withId(competitionId, world.deduction),
    "POST /staff/uploads": {
      query: { name: "events.csv" },
      body: Buffer.from(csvTemplate("events").text),
    },
    "PUT /staff/uploads/{id}/choices": async () =>
      withId(await addUpload(server), {
        timezones: [{ competition: "Premier League", timezone: "UTC" }],
        decisions: [{ sportId, kind: "team", name: "Søby", sameAs: null }],
      }),
    "POST /staff/uploads/{id}/import": async () => withId(await addUpload(server)),
    "DELETE /staff/uploads/{id}": async () => withId(await addUpload(server)),
    "GET /staff/templates/{kind}": { params: { kind: "events" } },
    "POST /staff/jobs/{id}/retry": async () => withId(await failedJob()),
  };
}

/** Input with which each route succeeds. One that is not listed needs none; one that uses a record up makes its own. */
export function examplesIn(world: BusyWorld) {
  const examples = {
    ...memberExamples(world),
    "POST /ingest": { body: feedExample(world) },
    ...staffExamples(world),
  };
  return async ({ name }: Operation) => {
    const example = examples[name] ?? {};
    return structuredClone(typeof example === "function" ? await example() : example);
  };
}
