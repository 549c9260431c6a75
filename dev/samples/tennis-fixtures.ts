import { sports } from "@brierly/shared/sports";

import {
  editionsIn,
  firstDayOf,
  instantOn,
  NOTICE_DAYS,
  seasonName,
  type Cycle,
  type Span,
} from "./calendar";
import { cycled, fractionFor, randomFor, shuffled } from "./chance";
import type { Entrant, Fixture } from "./fixture";
import {
  menPlayers,
  menTournaments,
  womenPlayers,
  womenTournaments,
  type Tournament,
} from "./names/tennis";
import { LONGEST_MATCH_MS, playUntil } from "./play";
import { strengthCurve } from "./strength";
import { dailyStarts } from "./timetable";

interface Tour extends Cycle {
  code: string;
  name: string;
  players: readonly string[];
  tournaments: readonly Tournament[];
}

/**
 * The tours are half a tournament apart. One is always in its first round, whose draw is known
 * well ahead, so there is tennis on every day of the date strip.
 */
const tours: readonly Tour[] = [
  {
    code: "aurora",
    name: "Aurora Tour",
    players: womenPlayers,
    tournaments: womenTournaments,
    firstDay: 0,
    days: 8,
  },
  {
    code: "zenith",
    name: "Zenith Tour",
    players: menPlayers,
    tournaments: menTournaments,
    firstDay: 4,
    days: 8,
  },
];

/** The seeds from the top of the draw to the bottom, placed so that the best meet last. */
const DRAW = [1, 16, 8, 9, 4, 13, 5, 12, 2, 15, 7, 10, 3, 14, 6, 11];
const MATCHES_A_DAY = 2;
const LATER_STARTS = [...dailyStarts.tennisLaterRounds, "13:30"];
const ROUNDS = [
  { name: "Round of 16", starts: dailyStarts.tennisFirstRound },
  { name: "Quarter-final", starts: LATER_STARTS },
  { name: "Semi-final", starts: LATER_STARTS },
  { name: "Final", starts: LATER_STARTS },
];

const RANKING_LAG_DAYS = 60;
const SURFACE_SPREAD = 0.7;

/** A place in the draw, and when it became known who holds it. */
interface Place {
  player: Entrant;
  knownAt: number;
}

/** Every match of the tournaments that touch a span, the rounds still to be reached included. */
export function tennisFixtures(span: Span): Fixture[] {
  return tours.flatMap((tour) =>
    editionsIn(tour, span).flatMap((edition) => tournamentFixtures(tour, edition)),
  );
}

function tournamentFixtures(tour: Tour, edition: number): Fixture[] {
  const tournament = cycled(tour.tournaments, edition);
  const { name, timezone, surface } = tournament;
  const firstDay = firstDayOf(tour, edition);
  const season = seasonName(firstDay, tour.days * tour.tournaments.length);
  const fixtures: Fixture[] = [];
  let places = makeDraw(tour, tournament, firstDay);

  for (const round of ROUNDS) {
    const winners: Place[] = [];
    for (let top = 0; top < places.length; top += 2) {
      const ref = `${tour.code}-${edition}-${fixtures.length + 1}`;
      const pair = shuffled(randomFor(`order of ${ref}`), places.slice(top, top + 2));
      const day = firstDay + Math.floor(fixtures.length / MATCHES_A_DAY);
      const fixture: Fixture = {
        ref,
        sportId: "tennis",
        competition: { name, timezone, kind: "cup", tour: tour.name },
        season,
        round: round.name,
        surface,
        bestOf: sports.tennis.periods.count,
        publishedAt: Math.max(...pair.map((place) => place.knownAt)),
        startsAt: instantOn(day, cycled(round.starts, fixtures.length)),
        home: cycled(pair, 0).player,
        away: cycled(pair, 1).player,
      };
      fixtures.push(fixture);
      winners.push(winnerOf(fixture));
    }
    places = winners;
  }
  return fixtures;
}

function makeDraw(tour: Tour, tournament: Tournament, firstDay: number): Place[] {
  const ranking = rankedPlayers(tour, tournament, firstDay);
  const random = randomFor(`entries of ${tour.name} on ${firstDay}`);
  const entered = shuffled(random, ranking).slice(0, DRAW.length);
  const seeds = ranking.filter((player) => entered.includes(player));
  const knownAt = instantOn(firstDay - NOTICE_DAYS);
  return DRAW.map((seed) => ({ player: cycled(seeds, seed - 1), knownAt }));
}

function rankedPlayers(tour: Tour, { surface }: Tournament, day: number): Entrant[] {
  const rankedOn = day - RANKING_LAG_DAYS;
  return tour.players
    .map((name) => ({ name, strengthOn: strengthCurve(name, tour.players) }))
    .toSorted((first, second) => second.strengthOn(rankedOn) - first.strengthOn(rankedOn))
    .map(({ name, strengthOn }, index) => {
      const liking = SURFACE_SPREAD * (fractionFor(`${name} on ${surface}`) - 0.5);
      const ageOnDayZero = 20 + 12 * fractionFor(`age of ${name}`);
      return {
        name,
        strength: strengthOn(day) + liking,
        players: [],
        rank: index + 1,
        age: Math.floor(ageOnDayZero + day / 365.25),
      };
    });
}

function winnerOf(fixture: Fixture): Place {
  const knownAt = fixture.startsAt + LONGEST_MATCH_MS;
  const { home, away, winner } = playUntil(fixture, knownAt);
  const leader = home.score > away.score ? "home" : "away";
  return { player: fixture[winner ?? leader], knownAt };
}
