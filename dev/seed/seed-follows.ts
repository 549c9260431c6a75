import { createHttpApi } from "@brierly/api-client/http-api";
import { ingestFeed } from "@brierly/api/services/sports-data/ingest";
import type { Outcome } from "@brierly/shared/outcomes";
import { alertRoutes } from "@brierly/shared/routes/alerts";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { eventRoutes } from "@brierly/shared/routes/events";
import { followRoutes } from "@brierly/shared/routes/follows";
import { dayInZone, HOUR_MS, MINUTE_MS, shiftDay } from "@brierly/shared/rules/days";
import { alertKinds } from "@brierly/shared/schemas/alert-rule";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { hasFeature, type Tier } from "@brierly/shared/tiers";

import type { Backend } from "../backend/start-backend";
import { LONGEST_MATCH_MS } from "../samples/play";
import { sampleFeed } from "../samples/sample-feed";
import type { SeededLogin } from "./seed-logins";

/** The clock stands at `opening`, and the samples are then played up to `now`. */
interface SeedSpan {
  opening: Date;
  now: Date;
}

const DAYS_LISTED = 5;
const MINUTES_REPORTED = [1, 25, 45, 80, 100];

/** Beside the two that everyone follows. Starter keeps most of its week's analyses. */
const followCounts: Record<Tier, { played: number; toCome: number }> = {
  free: { played: 0, toCome: 0 },
  starter: { played: 2, toCome: 0 },
  pro: { played: 12, toCome: 3 },
  elite: { played: 16, toCome: 4 },
};

async function followableEvents({ url }: Backend, opening: Date): Promise<SportEvent[]> {
  const { call } = createHttpApi({ baseUrl: url, timeoutMs: 60_000 });
  const firstDay = dayInZone(opening, "UTC");
  const dates = Array.from({ length: DAYS_LISTED }, (_, offset) => shiftDay(firstDay, offset));
  const days = await Promise.all(
    dates.map((date) => call(eventRoutes.list, { query: { date, tz: "UTC" } })),
  );
  return days
    .flatMap(({ events }) => events)
    .filter((event) => event.status === "scheduled" && event.analysisId !== null)
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}

/** Evenly spaced among those that start well inside a span, so that several sports are among them. */
function spreadOver(
  events: SportEvent[],
  from: number,
  until: number,
  count: number,
): SportEvent[] {
  const inside = events.filter(({ startsAt }) => {
    const start = Date.parse(startsAt);
    return start > from + HOUR_MS && start < until - LONGEST_MATCH_MS;
  });
  const step = Math.max(1, Math.floor(inside.length / count));
  return inside.filter((_, position) => position % step === 0).slice(0, count);
}

/** Mostly the model's favourite, but not always, or the two records would be the same. */
function choiceAt(position: number): Outcome | undefined {
  return position % 3 === 2 ? "away" : undefined;
}

async function follow({ call }: SeededLogin, events: readonly SportEvent[]): Promise<void> {
  for (const [position, { id }] of events.entries()) {
    await call(analysisRoutes.unlock, { params: { id } });
    await call(followRoutes.save, { body: { analysisId: id, predictedLabel: choiceAt(position) } });
  }
}

async function setRules({ call }: SeededLogin, withOwnRule: readonly SportEvent[]): Promise<void> {
  const globalRule = { kinds: [...alertKinds], quietStart: "23:00", quietEnd: "07:00" };
  const kinds = alertKinds.filter((kind) => kind !== "kickoff");
  const ownRules = withOwnRule.map(({ id }) => ({ eventId: id, kinds }));
  await call(alertRoutes.save, { body: { rules: [globalRule, ...ownRules] } });
}

/** The other samples arrive as results. This one has a kickoff, goals and shifts to tell of too. */
async function playLive(
  backend: Backend,
  { sportId, providerRef, startsAt }: SportEvent,
): Promise<void> {
  const since = new Date(startsAt);
  for (const minute of MINUTES_REPORTED) {
    const now = new Date(since.getTime() + minute * MINUTE_MS);
    const { events } = sampleFeed({ now, since, sportIds: [sportId] });
    backend.clock.set(now);
    await ingestFeed(backend.dependencies, {
      events: events.filter((event) => event.providerRef === providerRef),
    });
  }
}

/** The product itself settles these follows, and fills the inboxes, as the samples are played. */
export async function seedFollows(
  backend: Backend,
  logins: readonly SeededLogin[],
  { opening, now }: SeedSpan,
): Promise<void> {
  const events = await followableEvents(backend, opening);
  const football = events.filter(({ sportId }) => sportId === "football");
  const playedLive = spreadOver(football, opening.getTime(), now.getTime(), 1);
  const nextToStart = events.filter(({ startsAt }) => new Date(startsAt) > now).slice(0, 1);

  async function seedLogin(login: SeededLogin): Promise<void> {
    const counts = followCounts[login.tier];
    const played = spreadOver(
      events,
      opening.getTime() + LONGEST_MATCH_MS,
      now.getTime(),
      counts.played,
    );
    const toCome = spreadOver(events, now.getTime() + LONGEST_MATCH_MS, Infinity, counts.toCome);
    await follow(login, [...playedLive, ...played, ...nextToStart, ...toCome]);
    if (!hasFeature(login.tier, "alerts")) return;

    const underWay = events.filter(({ startsAt }) => new Date(startsAt) <= now).slice(-1);
    await follow(login, underWay);
    await setRules(login, toCome.slice(0, 1));
  }

  await Promise.all(logins.filter(({ tier }) => hasFeature(tier, "tracking")).map(seedLogin));
  for (const match of playedLive) await playLive(backend, match);
}
