import type { Random } from "@brierly/models/maths/random";

import { happens } from "../chance";
import type { Fixture } from "../fixture";
import { runClock, type Pacing } from "../match-clock";
import { addScore, blankScoresheet, type Scoresheet, type Tally } from "../scoresheet";

const PACING: Pacing = { passageMinutes: 1, stretch: 1.15, breakMinutes: 15 };
const BLANK_STATS = { tries: 0, turnovers: 0, yellowCards: 0 };

const PER_ATTACK = { try: 0.07, penaltyGoal: 0.05, turnover: 0.33, yellowCard: 0.012 };
const CONVERSION_CHANCE = 0.73;
const POINTS = { try: 5, conversion: 2, penaltyGoal: 3 };

export function playRugby(fixture: Fixture, elapsedMinutes: number): Scoresheet {
  const sheet = blankScoresheet(fixture, BLANK_STATS);
  runClock(sheet, PACING, elapsedMinutes, ({ turn }) => playAttack(sheet[turn], sheet.random));
  return sheet;
}

function playAttack(attack: Tally<typeof BLANK_STATS>, random: Random): void {
  if (happens(random, PER_ATTACK.try * Math.exp(0.33 * attack.edge))) {
    attack.stats.tries += 1;
    addScore(attack, POINTS.try);
    if (happens(random, CONVERSION_CHANCE)) addScore(attack, POINTS.conversion);
  } else if (happens(random, PER_ATTACK.penaltyGoal)) {
    addScore(attack, POINTS.penaltyGoal);
  } else if (happens(random, PER_ATTACK.turnover)) {
    attack.stats.turnovers += 1;
  }
  if (happens(random, PER_ATTACK.yellowCard)) attack.stats.yellowCards += 1;
}
