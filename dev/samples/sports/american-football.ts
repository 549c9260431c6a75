import type { Random } from "@brierly/models/maths/random";

import { happens } from "../chance";
import type { Fixture } from "../fixture";
import { runClock, type Pacing } from "../match-clock";
import { addScore, blankScoresheet, type Scoresheet, type Tally } from "../scoresheet";

const PACING: Pacing = {
  passageMinutes: 2.5,
  stretch: 2.7,
  breakMinutes: 7,
  overtime: { minutes: 10, suddenDeath: true },
};
const BLANK_STATS = { passingYards: 0, rushingYards: 0, turnovers: 0 };

/** Each is the chance for a drive that has not ended in one of the ways before it. */
const PER_DRIVE = { touchdown: 0.2, fieldGoal: 0.18, turnover: 0.17 };
const EXTRA_POINT_CHANCE = 0.94;
const LEAST_YARDS = { touchdown: 55, fieldGoal: 30, other: 0 };
const YARDS_SPREAD = 25;

export function playAmericanFootball(fixture: Fixture, elapsedMinutes: number): Scoresheet {
  const sheet = blankScoresheet(fixture, BLANK_STATS);
  runClock(sheet, PACING, elapsedMinutes, ({ turn }) => playDrive(sheet[turn], sheet.random));
  return sheet;
}

function playDrive(offence: Tally<typeof BLANK_STATS>, random: Random): void {
  let leastYards = LEAST_YARDS.other;
  if (happens(random, PER_DRIVE.touchdown * Math.exp(0.3 * offence.edge))) {
    addScore(offence, happens(random, EXTRA_POINT_CHANCE) ? 7 : 6);
    leastYards = LEAST_YARDS.touchdown;
  } else if (happens(random, PER_DRIVE.fieldGoal)) {
    addScore(offence, 3);
    leastYards = LEAST_YARDS.fieldGoal;
  } else if (happens(random, PER_DRIVE.turnover)) {
    offence.stats.turnovers += 1;
  }

  const yards = leastYards + YARDS_SPREAD * random();
  const sharePassed = 0.35 + 0.6 * random();
  offence.stats.passingYards += Math.round(yards * sharePassed);
  offence.stats.rushingYards += Math.round(yards * (1 - sharePassed));
}
