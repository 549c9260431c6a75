import { DAY_MS } from "@brierly/shared/rules/days";
import type { SportId } from "@brierly/shared/sports";

import {
  dayAt,
  editionsIn,
  firstDayOf,
  instantOn,
  NOTICE_DAYS,
  seasonName,
  type Span,
} from "./calendar";
import { cycled, happens, pickByWeight, randomFor, shuffled, totalWeight } from "./chance";
import type { CallOff, Entrant, Fixture } from "./fixture";
import { injurySpells, type InjurySpell } from "./injuries";
import { SEASON_DAYS, type League } from "./leagues";
import { doubleRoundRobin } from "./round-robin";
import { teamsOf, type Team } from "./teams";

const HOME_ADVANTAGE = 0.33;
/** Strength lost if the whole of a team's usual play, or all its best starter's worth, is missing. */
const ABSENCE_COST = 0.6;
const SPORTS_WITH_STARTERS: readonly SportId[] = ["american-football", "baseball"];

/** The last days of a season are given their times late. */
const RUN_IN_DAYS = 4;
const RUN_IN_NOTICE_MS = 14 * DAY_MS;

const CALL_OFF_CHANCE = 0.04;
const CALL_OFF_NOTICE_MS = 3 * DAY_MS;

/** Every fixture of the league's seasons that touch a span. */
export function leagueFixtures(league: League, span: Span): Fixture[] {
  const seasons = { firstDay: league.firstDay, days: SEASON_DAYS };
  return editionsIn(seasons, span).flatMap((edition) =>
    seasonFixtures(league, firstDayOf(seasons, edition)),
  );
}

function seasonFixtures(league: League, firstDay: number): Fixture[] {
  const { sportId, name, timezone } = league;
  const season = seasonName(firstDay, SEASON_DAYS);
  const endDay = firstDay + SEASON_DAYS;
  const publishedAt = instantOn(firstDay - NOTICE_DAYS);
  const injuries = injurySpells(league, { from: instantOn(firstDay), to: instantOn(endDay) });
  const pairings = doubleRoundRobin(shuffled(randomFor(`${name} ${season}`), teamsOf(league)));

  return pairings.map((pairing, index) => {
    const ref = `${league.code}-${season}-${index + 1}`;
    const { daysIn, placeInDay } = spreadOverSeason(index, pairings.length);
    const day = firstDay + daysIn;
    const dailyStart = league.dailyStarts[placeInDay];
    const startsAt = instantOn(day, dailyStart ?? league.spareStart);
    const injured = injuries.filter((spell) => spell.from <= startsAt && startsAt < spell.until);
    const host = lineUp(pairing.home, sportId, startsAt, injured);

    return {
      ref,
      sportId,
      competition: { name, timezone, kind: "league" },
      season,
      round: `Round ${pairing.round}`,
      publishedAt,
      timeKnownAt: endDay - day <= RUN_IN_DAYS ? startsAt - RUN_IN_NOTICE_MS : undefined,
      startsAt,
      callOff: dailyStart ? undefined : drawCallOff(ref, startsAt),
      home: { ...host, strength: host.strength + HOME_ADVANTAGE },
      away: lineUp(pairing.away, sportId, startsAt, injured),
    };
  });
}

function spreadOverSeason(index: number, matches: number): { daysIn: number; placeInDay: number } {
  const daysIn = Math.floor((index * SEASON_DAYS) / matches);
  const firstOfDay = Math.ceil((daysIn * matches) / SEASON_DAYS);
  return { daysIn, placeInDay: index - firstOfDay };
}

function lineUp(team: Team, sportId: SportId, startsAt: number, injured: InjurySpell[]): Entrant {
  const { name, squad } = team;
  const absent = injured.filter((spell) => spell.team === name).map((spell) => spell.player.name);
  const players = squad.filter((player) => !absent.includes(player.name));
  const starter = SPORTS_WITH_STARTERS.includes(sportId)
    ? pickByWeight(randomFor(`starter of ${name} at ${startsAt}`), players)
    : undefined;

  let shareMissing = 0;
  if (starter) shareMissing = 1 - starter.weight / cycled(squad, 0).weight;
  else if (absent.length > 0) shareMissing = 1 - totalWeight(players) / totalWeight(squad);

  const strength = team.strengthOn(dayAt(startsAt)) - ABSENCE_COST * shareMissing;
  return { name, strength, players, starter };
}

function drawCallOff(ref: string, startsAt: number): CallOff | undefined {
  const random = randomFor(`weather at ${ref}`);
  if (!happens(random, CALL_OFF_CHANCE)) return undefined;
  return {
    status: happens(random, 0.7) ? "postponed" : "cancelled",
    at: startsAt - CALL_OFF_NOTICE_MS,
  };
}
