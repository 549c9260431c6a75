import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

import { toProbabilities } from "@brierly/api/repositories/probability-columns";
import {
  findStandingForecasts,
  findStandingRevision,
  insertRevisions,
} from "@brierly/api/repositories/revisions";
import { alertListener } from "@brierly/api/services/alerts/listener";
import { createFeedKey } from "@brierly/api/services/sports-data/feed-keys";
import { importUpload } from "@brierly/api/services/sports-data/import-files";
import { DEV_FEED_KEY } from "@brierly/dev/backend/keys";
import type { Outcome, Probabilities } from "@brierly/shared/outcomes";
import { alertRoutes } from "@brierly/shared/routes/alerts";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { followRoutes } from "@brierly/shared/routes/follows";
import { inboxRoutes } from "@brierly/shared/routes/inbox";
import { ingestRoute } from "@brierly/shared/routes/ingest";
import { HOUR_MS, MINUTE_MS } from "@brierly/shared/rules/days";
import type { AlertRule, PushPlatform } from "@brierly/shared/schemas/alert-rule";
import type { Feed, FeedEvent } from "@brierly/shared/schemas/feed";
import { sql } from "kysely";

import type { MemberOptions } from "./members";
import type { TestServer } from "./test-server";

type Favourite = { participantId: string } | { competitionId: string };

export async function addFavourite(
  { db, clock }: TestServer,
  member: { id: string },
  of: Favourite,
) {
  await db
    .insertInto("favourites")
    .values({ memberId: member.id, createdAt: clock.now(), ...of })
    .execute();
}

export function postFeed(server: TestServer, body: Feed) {
  return server.guest.call(ingestRoute, { body }, { token: DEV_FEED_KEY });
}

export function importFile(server: TestServer, document: Feed) {
  return importUpload(server, { name: "daily.json", bytes: Buffer.from(JSON.stringify(document)) });
}

/** Publishes chosen figures as the forecast job would, for tests that need exact ones. */
export async function reviseForecast(
  { db, clock }: TestServer,
  eventId: string,
  after: Probabilities,
) {
  const now = clock.now();
  const [standing] = await findStandingForecasts(db, [eventId]);
  const { content } = await findStandingRevision(db, eventId);
  const probabilities = content.probabilities.map(({ label }) => ({ label, p: after[label] }));
  const revision = {
    eventId,
    generatedAt: now,
    beforeStart: true,
    fingerprint: "chosen",
    anchor: null,
  };
  await insertRevisions(db, [{ ...revision, content: { ...content, probabilities } }]);
  await alertListener.onRevisions({ db, now, fromHistory: false }, [
    { eventId, before: toProbabilities(standing), after },
  ]);
}

/** Waits until so many of the database's connections are waiting for a lock. */
export async function untilBlocked({ db }: TestServer, count: number) {
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `;
  while ((await waiting.execute(db)).rows.length < count) await pause(20);
}

let fixturesMade = 0;

/** A fixture in a league of its own, two hours ahead, and analysed by the models. */
export async function addMatch(
  server: TestServer,
  fields: Partial<FeedEvent> = {},
  deliver = postFeed,
) {
  const number = 100 + fixturesMade++;
  const fixture: FeedEvent = {
    providerRef: `match ${number}`,
    sportId: "football",
    competition: `League ${number}`,
    timezone: "UTC",
    homeName: `Hosts ${number}`,
    awayName: `Visitors ${number}`,
    startsAt: new Date(server.clock.now().getTime() + 2 * HOUR_MS).toISOString(),
    status: "scheduled",
    ...fields,
  };
  const send = (news: Partial<FeedEvent>) => deliver(server, { events: [{ ...fixture, ...news }] });
  const instantAt = (minute: number) => new Date(Date.parse(fixture.startsAt) + minute * MINUTE_MS);

  async function report(news: Partial<FeedEvent>) {
    await send(news);
    await server.settle();
  }

  function play(minute: number, scoreHome: number, scoreAway: number, news?: Partial<FeedEvent>) {
    server.clock.set(instantAt(minute));
    return report({ status: "live", clock: { minute }, scoreHome, scoreAway, ...news });
  }

  function finish(scoreHome: number, scoreAway: number, news?: Partial<FeedEvent>) {
    if (server.clock.now() < instantAt(110)) server.clock.set(instantAt(110));
    return report({ status: "finished", scoreHome, scoreAway, ...news });
  }

  await createFeedKey(server, "Tests", DEV_FEED_KEY);
  await report({});
  const ids = await server.db
    .selectFrom("events")
    .select(["id", "homeId", "awayId", "competitionId"])
    .where("providerRef", "=", fixture.providerRef)
    .executeTakeFirstOrThrow();
  const { homeName: home, awayName: away } = fixture;
  return { ...ids, fixture, home, away, instantAt, send, report, play, finish };
}

/** A Pro member unless told otherwise, with one device. */
export async function addFan(server: TestServer, options: MemberOptions = {}) {
  const member = await server.signIn({ tier: "pro", ...options });
  const { call } = member;

  async function addDevice(platform: PushPlatform = "ios", token: string = randomUUID()) {
    await call(alertRoutes.registerDevice, { body: { token, platform } });
    return token;
  }

  async function follow({ id }: { id: string }, predictedLabel?: Outcome) {
    await call(analysisRoutes.unlock, { params: { id } });
    return (await call(followRoutes.save, { body: { analysisId: id, predictedLabel } })).follow;
  }

  const device = await addDevice();
  const pushes = (token = device) =>
    server.standIns.gateway.received.filter((push) => push.token === token);
  /** Oldest first. */
  const inbox = async () => (await call(inboxRoutes.list, { query: {} })).messages.reverse();

  return {
    ...member,
    device,
    addDevice,
    follow,
    pushes,
    inbox,
    inboxKinds: async () => (await inbox()).map(({ kind }) => kind),
    pushTitles: () => pushes().map(({ title }) => title),
    tracking: () => call(followRoutes.list, { query: {} }),
    setRules: (...rules: Partial<AlertRule>[]) => call(alertRoutes.save, { body: { rules } }),
  };
}

/** A fan who follows the home side, and has a global rule. */
export async function addFollower(
  server: TestServer,
  match: { id: string },
  rule: Partial<AlertRule>,
  options?: MemberOptions,
) {
  const fan = await addFan(server, options);
  await fan.follow(match, "home");
  await fan.setRules(rule);
  return fan;
}
