import { otherSide } from "@brierly/shared/outcomes";

import { happens, pickByWeight } from "../chance";
import type { Fixture } from "../fixture";
import { runClock, type Pacing, type Passage } from "../match-clock";
import { addScore, blankScoresheet, type Scoresheet } from "../scoresheet";

const PACING: Pacing = {
  passageMinutes: 0.5,
  stretch: 2,
  breakMinutes: 17,
  overtime: { minutes: 20, suddenDeath: true },
};
const BLANK_STATS = { shots: 0, saves: 0, penaltyMinutes: 0 };

const PER_ATTACK = { shot: 0.5, penalty: 0.06 };
const GOALS_A_SHOT = 0.095;
const MINOR_PENALTY_MINUTES = 2;

export function playIceHockey(fixture: Fixture, elapsedMinutes: number): Scoresheet {
  const sheet = blankScoresheet(fixture, BLANK_STATS);
  runClock(sheet, PACING, elapsedMinutes, (passage) => playAttack(sheet, passage));
  return sheet;
}

function playAttack(sheet: Scoresheet<typeof BLANK_STATS>, { turn: side, time }: Passage): void {
  const { random, fixture } = sheet;
  const attack = sheet[side];
  const defence = sheet[otherSide(side)];
  const lift = Math.exp(0.13 * attack.edge);

  if (happens(random, PER_ATTACK.penalty)) defence.stats.penaltyMinutes += MINOR_PENALTY_MINUTES;
  if (!happens(random, PER_ATTACK.shot * lift)) return;

  attack.stats.shots += 1;
  if (happens(random, GOALS_A_SHOT * lift)) {
    addScore(attack, 1);
    const player = pickByWeight(random, fixture[side].players);
    sheet.incidents.push({ kind: "goal", side, player, ...time });
  } else {
    defence.stats.saves += 1;
  }
}
