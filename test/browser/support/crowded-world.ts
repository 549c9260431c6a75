import { testLoginSubject } from "@brierly/dev/test-logins";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { eventRoutes } from "@brierly/shared/routes/events";
import { followRoutes } from "@brierly/shared/routes/follows";
import { pickRoutes } from "@brierly/shared/routes/picks";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { MINUTE_MS } from "@brierly/shared/rules/days";
import type { FeedEvent } from "@brierly/shared/schemas/feed";
import type { SportId } from "@brierly/shared/sports";
import { sql } from "kysely";

import { addFavourite, postFeed } from "../../support/match-day";
import type { TestServer } from "../../support/test-server";
import { nextAnalysedEvent } from "./analyses";

export type CrowdedWorld = Awaited<ReturnType<typeof crowdWorld>>;

async function longestNamedEvent({ db, guest }: TestServer, sportId: SportId) {
  const { id } = await db
    .selectFrom("events")
    .innerJoin("standingRevisions", "standingRevisions.eventId", "events.id")
    .innerJoin("participants as home", "home.id", "events.homeId")
    .innerJoin("participants as away", "away.id", "events.awayId")
    .select("events.id")
    .where("events.sportId", "=", sportId)
    .where("status", "=", "scheduled")
    .orderBy(sql`length(home.name || away.name)`, "desc")
    .orderBy("providerRef")
    .executeTakeFirstOrThrow();
  return (await guest.call(eventRoutes.read, { params: { id } })).event;
}

function forwardOf({ db }: TestServer, teamId: string) {
  return db
    .selectFrom("participants")
    .select(["id", "name"])
    .where("teamId", "=", teamId)
    .where("position", "=", "Forward")
    .orderBy("name")
    .executeTakeFirstOrThrow();
}

/** Plays the next football match as far as its 67th minute, at 2–1. */
export async function playLiveMatch(server: TestServer) {
  const event = await nextAnalysedEvent(server, "football");
  const { providerRef, sportId, competition, homeName, awayName, startsAt } = event;
  const fixture = { providerRef, sportId, competition, homeName, awayName, startsAt };
  const home = await forwardOf(server, event.homeId);
  const away = await forwardOf(server, event.awayId);
  const goals = [
    { kind: "goal", minute: 12, side: "away", player: away.name },
    { kind: "goal", minute: 38, side: "home", player: home.name },
    { kind: "goal", minute: 63, side: "home", player: home.name },
  ] as const;

  for (const minute of [0, 12, 25, 38, 50, 63, 67]) {
    const incidents = goals.filter((goal) => goal.minute <= minute);
    const report: FeedEvent = {
      ...fixture,
      status: "live",
      clock: { minute },
      incidents,
      scoreHome: incidents.filter(({ side }) => side === "home").length,
      scoreAway: incidents.filter(({ side }) => side === "away").length,
      homeStats: { shots: Math.round(minute / 5) },
      awayStats: { shots: Math.round(minute / 11) },
    };
    server.clock.set(new Date(Date.parse(startsAt) + minute * MINUTE_MS));
    await postFeed(server, { events: [report] });
  }
  return event;
}

async function lengthenNames({ db }: TestServer) {
  await sql`
    update participants
    set name = case kind when 'team' then 'Sporting Altmühlhausen ' || name
                         else name || ' de Vasconcelos-Wróblewska' end
    where length(name) < 20 and length(name) % 2 = 0
  `.execute(db);
  await sql`update competitions set name = name || ' International Championship'`.execute(db);
}

/** The samples with long names, and an Elite member who has something on every screen. */
export async function crowdWorld(server: TestServer) {
  const elite = await server.signIn({ subject: testLoginSubject("elite") });
  const live = await playLiveMatch(server);
  await server.settle();
  const football = await longestNamedEvent(server, "football");
  const basketball = await longestNamedEvent(server, "basketball");
  const tennis = await longestNamedEvent(server, "tennis");
  for (const { id } of [live, football, basketball, tennis]) {
    await elite.call(analysisRoutes.unlock, { params: { id } });
  }
  await addFavourite(server, elite, { participantId: live.homeId });
  await lengthenNames(server);

  const { follows } = await elite.call(followRoutes.list, { query: {} });
  const { selections } = await elite.call(pickRoutes.list, { query: {} });
  const { tickets } = await elite.call(ticketRoutes.list, { query: {} });
  return {
    server,
    elite,
    live,
    football,
    basketball,
    tennis,
    finished: follows.find(({ outcome }) => outcome === "correct").event,
    player: await forwardOf(server, football.homeId),
    selection: selections.at(-1),
    ticket: tickets[0],
  };
}
