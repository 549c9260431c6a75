import { setTimeout as pause } from "node:timers/promises";

import { eventRoutes } from "@brierly/shared/routes/events";
import { followRoutes } from "@brierly/shared/routes/follows";
import { ingestRoute } from "@brierly/shared/routes/ingest";
import { HOUR_MS } from "@brierly/shared/rules/days";
import type { FeedEvent } from "@brierly/shared/schemas/feed";

import { overreach, unlock, type Session } from "./member-load";
import type { Traffic } from "./traffic";

const MATCHES_A_ROUND = 5;
const POLL_MS = 100;

/** Each report of a match, and the message that it owes every follower. */
const reports = [
  { status: "live", scoreHome: 0, scoreAway: 0, clock: { minute: 1 } },
  { status: "live", scoreHome: 1, scoreAway: 0, clock: { minute: 20 }, owes: "score 1" },
  { status: "live", scoreHome: 2, scoreAway: 0, clock: { minute: 70 }, owes: "score 2" },
  { status: "finished", scoreHome: 2, scoreAway: 0, owes: "result 2" },
] satisfies (Partial<FeedEvent> & { owes?: string })[];

/** Two teams meet once a day, so a league is replaced when its pairings run out. */
function fixturesOf(round: number): FeedEvent[] {
  const league = 100 + Math.floor(round / MATCHES_A_ROUND);
  const startsAt = new Date(Date.now() + HOUR_MS).toISOString();
  return Array.from({ length: MATCHES_A_ROUND }, (_, match) => ({
    providerRef: `round ${round} match ${match}`,
    sportId: "football",
    competition: `League ${league}`,
    timezone: "UTC",
    homeName: `Hosts ${league}${match}`,
    awayName: `Visitors ${league}${(match + round) % MATCHES_A_ROUND}`,
    startsAt,
    status: "scheduled",
  }));
}

async function postFeed({ call, cluster }: Traffic, events: FeedEvent[]): Promise<void> {
  await call(ingestRoute, { body: { events } }, { token: cluster.feedKey });
}

async function findAnalyses({ call }: Traffic, fixtures: FeedEvent[]): Promise<string[]> {
  const refs = new Set(fixtures.map(({ providerRef }) => providerRef));
  const date = fixtures[0]?.startsAt.slice(0, 10);
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const { events, nextCursor } = await call(eventRoutes.list, { query: { date, cursor } });
    for (const { providerRef, analysisId } of events) {
      if (analysisId && refs.has(providerRef ?? "")) ids.push(analysisId);
    }
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

async function waitForAnalyses(traffic: Traffic, fixtures: FeedEvent[]): Promise<string[]> {
  await pause(POLL_MS);
  const ids = await findAnalyses(traffic, fixtures);
  return ids.length === fixtures.length ? ids : waitForAnalyses(traffic, fixtures);
}

async function followAll(traffic: Traffic, fan: Session, eventIds: string[]): Promise<void> {
  for (const [place, analysisId] of eventIds.entries()) {
    const predictedLabel = place % 2 === 0 ? "home" : "away";
    await unlock(traffic, fan, analysisId);
    await traffic.call(followRoutes.save, { body: { analysisId, predictedLabel } }, fan);
    const outcome = predictedLabel === "home" ? "correct" : "wrong";
    traffic.promised.follows.push(`${fan.user.id} ${analysisId} ${outcome}`);
  }
}

/** New fixtures are forecast, unlocked, followed, played and settled. */
export async function playRound(traffic: Traffic, fans: Session[], round: number): Promise<void> {
  const fixtures = fixturesOf(round);
  await postFeed(traffic, fixtures);
  const eventIds = await waitForAnalyses(traffic, fixtures);
  await Promise.all([
    overreach(traffic, eventIds),
    ...fans.map((fan) => followAll(traffic, fan, eventIds)),
  ]);

  for (const { owes, ...report } of reports) {
    const events = fixtures.map((fixture) => ({ ...fixture, ...report }));
    await postFeed(traffic, events);
    for (const { user } of owes ? fans : []) {
      traffic.promised.messages.push(...eventIds.map((id) => `${user.id} ${id} ${owes}`));
    }
  }
}
