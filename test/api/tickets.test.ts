import { signInStaff, testStaff } from "@brierly/dev/test-staff";
import { accountRoutes } from "@brierly/shared/routes/account";
import { inboxRoutes } from "@brierly/shared/routes/inbox";
import { staffRoutes } from "@brierly/shared/routes/staff";
import { staffTicketRoutes as desk } from "@brierly/shared/routes/staff-tickets";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { HOUR_MS } from "@brierly/shared/rules/days";
import { ticketStatuses } from "@brierly/shared/schemas/ticket";
import fc from "fast-check";
import { sql } from "kysely";
import { beforeEach, expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { TEST_NOW } from "../support/test-server";

const server = await serverForFile({ settings: { RATE_LIMIT_SCALE: "100" } });
const agent = await signInStaff(server, testStaff.agent);
const operator = await signInStaff(server, testStaff.operator);

beforeEach(async () => void (await server.db.deleteFrom("tickets").execute()));

async function write(member, subject = "Help", hoursAgo = 0) {
  server.clock.set(new Date(Date.parse(TEST_NOW) - hoursAgo * HOUR_MS));
  const { ticket } = await member.call(ticketRoutes.create, {
    body: { subject, message: "Please" },
  });
  if (hoursAgo > 0) server.clock.set(new Date(TEST_NOW));
  return { ...ticket, params: { id: ticket.id } };
}

const answer = ({ params }, seenReplies = 0, staff = agent, message = "Here you are") =>
  staff.call(desk.reply, { params, body: { message, seenReplies } });
const addTo = (member, { params }) =>
  member.call(ticketRoutes.reply, { params, body: { message: "And also" } });

async function queue(status = "open") {
  const subjects = [];
  let cursor;
  do {
    const page = await agent.call(desk.queue, { query: { status, cursor, limit: 2 } });
    subjects.push(...page.tickets.map((ticket) => ticket.subject));
    cursor = page.nextCursor;
  } while (cursor);
  return subjects;
}

it("fixes priority and due time at creation", async () => {
  const member = await server.signIn({ tier: "pro" });
  const standard = await write(member);
  await member.setTier("elite");
  const urgent = await write(member);
  expect(Date.parse(urgent.dueBy) - Date.parse(urgent.createdAt)).toBe(24 * HOUR_MS);
  expect((await addTo(member, standard)).ticket).toMatchObject({ priority: false, dueBy: null });

  await member.setTier("free");
  await answer(urgent);
  expect((await addTo(member, urgent)).ticket).toMatchObject({
    priority: true,
    dueBy: urgent.dueBy,
    status: "open",
  });
});

it("queues overdue tickets first, then by due time, then the rest by their wait", async () => {
  const [free, elite] = [await server.signIn(), await server.signIn({ tier: "elite" })];
  const oldest = await write(free, "oldest standard", 90);
  const cameBack = await write(elite, "came back", 70);
  await write(elite, "due later", 1);
  await write(elite, "overdue", 25);
  await write(elite, "due soon", 23);
  await write(free, "newer standard", 2);
  await answer(cameBack);
  await addTo(elite, cameBack);
  await addTo(free, oldest);

  expect(await queue()).toEqual([
    "overdue",
    "due soon",
    "due later",
    "came back",
    "oldest standard",
    "newer standard",
  ]);
  expect(await agent.call(desk.counts, {})).toEqual({
    open: 6,
    answered: 0,
    closed: 0,
    overdue: 1,
  });
});

it("brings a reply to the member's inbox and thread, without the agent's name", async () => {
  const member = await server.signIn();
  const ticket = await write(member);
  await answer(ticket);

  const { messages } = await member.call(inboxRoutes.list, { query: {} });
  expect(messages).toMatchObject([{ kind: "support-reply", path: `/support/${ticket.id}` }]);
  const thread = await member.call(ticketRoutes.read, ticket);
  expect(thread.ticket).toMatchObject({
    status: "answered",
    replies: [{ author: "staff", message: "Here you are" }],
  });
  expect(JSON.stringify(thread)).not.toContain("Noor");
  const stored = await server.db.selectFrom("ticketReplies").selectAll().execute();
  expect(JSON.stringify([stored, messages, server.logs])).not.toContain("Here you are");
});

it("lets only one of two agents who answer at once through, and names the first", async () => {
  const ticket = await write(await server.signIn());
  const attempts = await Promise.allSettled([answer(ticket), answer(ticket, 0, operator)]);

  const { replies } = (await agent.call(desk.read, ticket)).ticket;
  expect(replies).toHaveLength(1);
  expect(attempts.find(({ status }) => status === "rejected").reason).toMatchObject({
    code: "conflict",
    message: `${replies[0].staffName} has replied meanwhile.`,
  });
});

it("closes only what the agent has read, and reopens for either side", async () => {
  const member = await server.signIn();
  const ticket = await write(member);
  const close = (seenReplies) => agent.call(desk.close, { ...ticket, body: { seenReplies } });
  await addTo(member, ticket);

  await expect(close(0)).rejects.toThrow("The member has replied meanwhile.");
  expect((await close(1)).ticket.status).toBe("closed");
  await expect(answer(ticket, 1)).rejects.toThrow("This ticket has been closed.");
  expect((await agent.call(desk.reopen, ticket)).ticket.status).toBe("open");
  await close(1);
  expect((await addTo(member, ticket)).ticket.status).toBe("open");
});

it("takes 200 replies in a thread, and no more", async () => {
  const member = await server.signIn();
  const ticket = await write(member);
  const reply = {
    ticketId: ticket.id,
    messageSealed: server.dependencies.keyring.seal("Again"),
    createdAt: server.clock.now(),
  };
  await server.db.insertInto("ticketReplies").values(Array(199).fill(reply)).execute();

  expect((await addTo(member, ticket)).ticket.replies).toHaveLength(200);
  await expect(addTo(member, ticket)).rejects.toMatchObject({ code: "conflict" });
});

it("finds tickets by number or exact email only", async () => {
  const ticket = await write(await server.signIn({ email: "sam@example.com", tier: "pro" }));
  await write(await server.signIn({ email: "sammy@example.com" }));
  const search = async (text) =>
    (await agent.call(desk.search, { query: {}, body: { text } })).tickets;

  for (const text of [`#${ticket.number}`, `${ticket.number}`, " Sam@Example.com "]) {
    expect(await search(text)).toMatchObject([
      { id: ticket.id, email: "sam@example.com", tier: "pro" },
    ]);
  }
  for (const text of ["sam", "Help", "%", "9".repeat(30)]) expect(await search(text)).toEqual([]);
});

it("logs each step, and keeps no reply whose log entry fails", async () => {
  const ticket = await write(await server.signIn());
  await sql`alter table audit_entries add constraint broken check (false) not valid`.execute(
    server.db,
  );
  await expect(answer(ticket)).rejects.toMatchObject({ code: "internal" });
  await sql`alter table audit_entries drop constraint broken`.execute(server.db);
  expect((await agent.call(desk.read, ticket)).ticket).toMatchObject({
    status: "open",
    replies: [],
  });

  await answer(ticket);
  await agent.call(desk.close, { ...ticket, body: { seenReplies: 1 } });
  await agent.call(desk.reopen, ticket);
  const { entries } = await operator.call(staffRoutes.audit, { query: { limit: 4 } });
  expect(entries).toMatchObject(
    ["reopen", "close", "reply", "read"].map((step) => ({
      action: `ticket.${step}`,
      staffName: "Noor Wells",
      detail: `#${ticket.number}`,
    })),
  );
});

it("keeps its counts equal to its lists through any steps, and through a deletion", async () => {
  const steps = [
    (member) => write(member),
    addTo,
    (_member, ticket) => answer(ticket, 99),
    (_member, ticket) => agent.call(desk.close, { ...ticket, body: { seenReplies: 99 } }),
    (_member, ticket) => agent.call(desk.reopen, ticket),
    (member) => member.call(accountRoutes.delete),
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...steps), { minLength: 3, maxLength: 6 }),
      async (chosen) => {
        const member = await server.signIn();
        const ticket = await write(member);
        const outcomes = await Promise.allSettled(chosen.map((step) => step(member, ticket)));
        expect(outcomes.map(({ reason }) => reason?.code)).not.toContain("internal");

        const counts = await agent.call(desk.counts, {});
        for (const status of ticketStatuses) {
          expect(await queue(status)).toHaveLength(counts[status]);
        }
      },
    ),
    { numRuns: 12 },
  );
});
