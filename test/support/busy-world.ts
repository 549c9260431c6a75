import { randomUUID } from "node:crypto";

import { saveSelections } from "@brierly/api/repositories/selections";
import { verifyPurchase } from "@brierly/api/services/purchases/subscriptions";
import { createFeedKey } from "@brierly/api/services/sports-data/feed-keys";
import { receiveUpload } from "@brierly/api/services/uploads/receive";
import { DEV_FEED_KEY } from "@brierly/dev/backend/keys";
import { outage } from "@brierly/dev/stand-ins/interference";
import { ensureStaff, signInStaff, testStaff } from "@brierly/dev/test-staff";
import { accountRoutes } from "@brierly/shared/routes/account";
import { favouriteRoutes } from "@brierly/shared/routes/favourites";
import { staffCompetitionRoutes } from "@brierly/shared/routes/staff-competitions";
import { staffDataRoutes } from "@brierly/shared/routes/staff-data";
import { staffTicketRoutes } from "@brierly/shared/routes/staff-tickets";
import { ticketRoutes } from "@brierly/shared/routes/tickets";

import { signInWithAppleCode } from "./busy-member";
import { addFan, postFeed } from "./match-day";
import { smallLeague } from "./small-league";
import type { TestServer } from "./test-server";

export const OWNER = { subject: "owner", email: "owner@example.com" };
export const QUESTION = { subject: "¿Dónde está mi análisis?", message: "It was here 🙂" };

const SEASON = "2026-27";
const TEAMS = ["Alderwick", "Marrow Vale", "Port Selwyn", "Oxlode"];

export type BusyWorld = Awaited<ReturnType<typeof busyWorld>>;

/** A season of four teams. Its last four matches start within hours. */
async function addSeason(server: TestServer) {
  const league = smallLeague(server, "Crown League", TEAMS);
  const pairings = TEAMS.flatMap((homeName) =>
    TEAMS.filter((name) => name !== homeName).map((awayName) => ({ homeName, awayName })),
  );
  const events = pairings.map((teams, number) => {
    const fields = { ...teams, season: SEASON };
    const result = { ...fields, status: "finished", scoreHome: number % 3, scoreAway: 1 };
    return number < 8
      ? league.fixture(`${number}`, 3 * (number - 8), result)
      : league.fixture(`${number}`, number === 11 ? 2 : 0.01, fields);
  });

  const sportId = "football";
  const tennis = { sportId: "tennis", competition: "Larkspur Open", competitionKind: "cup" };
  const players = { homeName: "Ines Barro", awayName: "Tove Lind" };
  const rating = { season: 2026, minutes: 900, offence: 1.5, defence: -0.5 };
  await postFeed(server, {
    events: [...events, { ...events[2], ...tennis, ...players }],
    injuries: [{ sportId, teamName: "Oxlode", playerName: "Emil Sorrel", status: "out" }],
    playerRatings: [{ sportId: "basketball", playerName: "Dara Quill", ...rating }],
  });
  await server.settle();
  const toPlay = events.slice(8);
  return { toPlay, eventIds: await Promise.all(toPlay.map(league.idOf)) };
}

export async function addTeam({ db }: TestServer) {
  const id = randomUUID();
  const team = { id, sportId: "football", kind: "team", name: id } as const;
  await db.insertInto("participants").values(team).execute();
  return id;
}

/** A file of the operator's that has been checked and can be imported. */
export async function addUpload(server: TestServer) {
  const { dependencies } = server;
  const file = Buffer.from("Div,Date,HomeTeam,AwayTeam,FTHG,FTAG\nE0,20/02/27,Søby,Egeholm,1,0\n");
  const operator = await ensureStaff(dependencies, testStaff.operator);
  const { id } = await receiveUpload(dependencies, operator, "E0.csv", [file]);
  await server.settle();
  return id;
}

async function addPurchases(server: TestServer, { user }) {
  const { stores } = server.standIns;
  const order = { store: "apple", productId: "brierly.elite.year", ...user };
  const receipt = stores.buy(order);
  await stores.change(receipt.originalTransactionId, { status: "active" });
  stores.interfere(outage);
  // The outage leaves a receipt to be tried again.
  await verifyPurchase(server.dependencies, user.id, receipt).catch(() => {});
  stores.interfere(null);
  return receipt;
}

async function addPastSelection({ db, clock }: TestServer, eventIds: string[]) {
  const [id, now] = [randomUUID(), clock.now()];
  const leg = { label: "home", p: 0.5, percent: 50, outcome: "pending", calledOff: false };
  const legs = eventIds.map((eventId) => ({ ...leg, eventId }));
  const offer = { id, legs, scopes: ["all"], size: 2, combinedP: 0.25, createdAt: now };
  await saveSelections(db, [{ ...offer, withdrawnAt: now, counted: false, outcome: "pending" }]);
  return id;
}

/** A small service in the middle of a match day, with a record of every kind that a route can name. */
export async function busyWorld(server: TestServer) {
  await createFeedKey(server, "Tests", DEV_FEED_KEY);
  const { toPlay, eventIds } = await addSeason(server);
  const operator = await signInStaff(server, testStaff.operator);

  await signInWithAppleCode(server, OWNER);
  const owner = await addFan(server, { ...OWNER, tier: "free" });
  const receipt = await addPurchases(server, owner);
  await owner.setRules({ kinds: ["score"] });
  const follows = await Promise.all(eventIds.map((id) => owner.follow({ id }, "home")));
  const { homeId: teamId, competitionId } = follows[2].event;
  await owner.call(favouriteRoutes.add, { params: { id: teamId } });

  const { ticket } = await owner.call(ticketRoutes.create, { body: QUESTION });
  const reply = { message: "It is back.", seenReplies: 0 };
  await operator.call(staffTicketRoutes.reply, { params: ticket, body: reply });
  const deduction = { season: SEASON, teamId, points: 1 };
  const competition = { id: competitionId };
  await operator.call(staffCompetitionRoutes.deduct, { params: competition, body: deduction });
  const merge = { keptId: teamId, removedId: await addTeam(server) };
  await operator.call(staffDataRoutes.merge, { body: merge });

  const [finished, live] = [
    { ...toPlay[0], status: "finished", scoreHome: 2, scoreAway: 1 },
    { ...toPlay[1], status: "live", scoreHome: 1, scoreAway: 0, clock: { minute: 30 } },
  ];
  await postFeed(server, { events: [finished, live] });
  await addPastSelection(server, eventIds.slice(0, 2));
  const selectionId = await addPastSelection(server, eventIds.slice(1, 3));
  await server.settle();

  const ids = { eventId: eventIds[2], teamId, competitionId, selectionId, ticketId: ticket.id };
  return { server, owner, operator, receipt, deduction, live, eventIds, ...ids };
}

/** Leaves rows in the tables that are empty whenever the workers have caught up. */
export async function leaveWorkUndone({ server, live }: BusyWorld) {
  server.standIns.gateway.interfere(outage);
  await postFeed(server, { events: [{ ...live, scoreHome: 2, clock: { minute: 60 } }] });
  await server.settle();

  await postFeed(server, { events: [{ ...live, scoreHome: 2, status: "finished" }] });
  const month = { month: "2027-03", sportId: "football" } as const;
  await server.db.insertInto("staleAccuracyMonths").values(month).execute();
  const leaver = await signInWithAppleCode(server, { subject: "leaver" });
  await server.guest.call(accountRoutes.delete, {}, leaver);
}
