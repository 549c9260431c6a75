import { DAY_MS, dayInZone } from "@brierly/shared/rules/days";
import type { FeedEvent } from "@brierly/shared/schemas/feed";
import type { FeedPerson, FeedPlayerLine } from "@brierly/shared/schemas/feed-fields";

import type { Fixture, Player } from "./fixture";
import { isOverAt, LONGEST_MATCH_MS, playUntil } from "./play";
import type { Scoresheet, Tally } from "./scoresheet";

const STARTER_NOTICE_MS = 4 * DAY_MS;

/** What a provider would say of a match at an instant, and nothing that it could not yet know. */
export function feedEventAt(fixture: Fixture, now: number): FeedEvent {
  const { competition, startsAt, timeKnownAt = fixture.publishedAt, callOff, home, away } = fixture;
  const start = new Date(startsAt);
  const startersKnown = now >= startsAt - STARTER_NOTICE_MS;

  return {
    providerRef: fixture.ref,
    sportId: fixture.sportId,
    competition: competition.name,
    competitionKind: competition.kind,
    timezone: competition.timezone,
    tour: competition.tour,
    season: fixture.season,
    round: fixture.round,
    neutral: fixture.sportId === "tennis",
    surface: fixture.surface,
    bestOf: fixture.bestOf,
    homeName: home.name,
    awayName: away.name,
    homeRank: home.rank,
    awayRank: away.rank,
    homeAge: home.age,
    awayAge: away.age,
    homeStarter: startersKnown ? personOf(home.starter) : undefined,
    awayStarter: startersKnown ? personOf(away.starter) : undefined,
    startsAt: now >= timeKnownAt ? start.toISOString() : dayInZone(start, competition.timezone),
    status: callOff && now >= callOff.at ? callOff.status : "scheduled",
    updatedAt: new Date(lastUpdate(fixture, now)).toISOString(),
    ...(hasStarted(fixture, now) ? reportOf(playUntil(fixture, now)) : undefined),
  };
}

/** Whether there is news of a match after `since`. A live one always has some. */
export function hasNews(fixture: Fixture, since: number, now: number): boolean {
  return hasStarted(fixture, now) ? !isOverAt(fixture, since) : lastUpdate(fixture, now) > since;
}

function hasStarted(fixture: Fixture, now: number): boolean {
  return !fixture.callOff && now >= fixture.startsAt;
}

function lastUpdate(fixture: Fixture, now: number): number {
  const { publishedAt, timeKnownAt, startsAt, callOff, home } = fixture;
  if (hasStarted(fixture, now)) return Math.min(now, startsAt + LONGEST_MATCH_MS);

  const startersKnownAt = home.starter && startsAt - STARTER_NOTICE_MS;
  const announcements = [timeKnownAt, startersKnownAt, callOff?.at].filter(
    (at) => at !== undefined,
  );
  return Math.max(publishedAt, ...announcements.filter((at) => at <= now));
}

function reportOf({
  home,
  away,
  clock,
  ending,
  winner,
  incidents,
}: Scoresheet): Partial<FeedEvent> {
  return {
    status: clock ? "live" : "finished",
    clock,
    ending: clock ? undefined : ending,
    winner,
    scoreHome: home.score,
    scoreAway: away.score,
    homeRegulationScore: home.regulationScore,
    awayRegulationScore: away.regulationScore,
    homePeriodScores: home.periodScores,
    awayPeriodScores: away.periodScores,
    homeStats: home.stats,
    awayStats: away.stats,
    homePlayers: playerLinesOf(home),
    awayPlayers: playerLinesOf(away),
    incidents: incidents.map((incident) => ({
      ...incident,
      player: personOf(incident.player),
      assist: personOf(incident.assist),
    })),
  };
}

function playerLinesOf({ boxScore }: Tally): FeedPlayerLine[] | undefined {
  return boxScore?.map(({ player: { name, position }, stats }) => ({ name, position, stats }));
}

function personOf(player: Player | undefined): FeedPerson | undefined {
  return player && { name: player.name, position: player.position };
}
