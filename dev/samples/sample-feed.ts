import { DAY_MS, utcDay } from "@brierly/shared/rules/days";
import type { FeedEvent, FeedInjury } from "@brierly/shared/schemas/feed";
import { sportIds as allSportIds, type SportId } from "@brierly/shared/sports";

import { NOTICE_DAYS, type Span } from "./calendar";
import { feedEventAt, hasNews } from "./feed-event";
import { injurySpells } from "./injuries";
import { leagueFixtures } from "./league-fixtures";
import { leagues, SEASON_DAYS, type League } from "./leagues";
import { LONGEST_MATCH_MS } from "./play";
import { tennisFixtures } from "./tennis-fixtures";

const SEASONS_BEHIND = 3;

export interface SampleOptions {
  now: Date;
  /** Only what has changed after this instant, and whatever is live. */
  since?: Date;
  sportIds?: readonly SportId[];
}

export interface SampleFeed {
  events: FeedEvent[];
  injuries: FeedInjury[];
}

/** The fictional world as it stands at an instant, in our own JSON format, oldest first. */
export function sampleFeed(options: SampleOptions): SampleFeed {
  const { since, sportIds = allSportIds } = options;
  const now = options.now.getTime();
  const from = since?.getTime() ?? now - SEASONS_BEHIND * SEASON_DAYS * DAY_MS;
  const span = { from: since ? from - LONGEST_MATCH_MS : from, to: now + NOTICE_DAYS * DAY_MS };

  const chosenLeagues = leagues.filter((league) => sportIds.includes(league.sportId));
  const events = chosenLeagues
    .flatMap((league) => leagueFixtures(league, span))
    .concat(sportIds.includes("tennis") ? tennisFixtures(span) : [])
    .filter((fixture) => fixture.publishedAt <= now && (!since || hasNews(fixture, from, now)))
    .toSorted((first, second) => first.startsAt - second.startsAt)
    .map((fixture) => feedEventAt(fixture, now));

  return { events, injuries: injuryNews(chosenLeagues, { from, to: now }) };
}

function injuryNews(chosenLeagues: League[], span: Span): FeedInjury[] {
  return chosenLeagues
    .flatMap((league) => injurySpells(league, span))
    .flatMap((spell) => [
      { spell, at: spell.from, status: spell.status, reason: spell.reason },
      { spell, at: spell.until, status: "cleared" as const, reason: undefined },
    ])
    .filter(({ at }) => at > span.from && at <= span.to)
    .toSorted((first, second) => first.at - second.at)
    .map(({ spell, at, status, reason }) => ({
      sportId: spell.sportId,
      teamName: spell.team,
      playerName: spell.player.name,
      position: spell.player.position,
      status,
      reason,
      date: utcDay(new Date(at)),
    }));
}
