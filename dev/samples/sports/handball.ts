import { otherSide, type Side } from "@brierly/shared/outcomes";

import { happens } from "../chance";
import type { Fixture } from "../fixture";
import { runClock, type Pacing } from "../match-clock";
import { addScore, blankScoresheet, type Scoresheet } from "../scoresheet";

const PACING: Pacing = { passageMinutes: 0.5, stretch: 1.25, breakMinutes: 15 };
const BLANK_STATS = { shots: 0, shotsOnTarget: 0, saves: 0, turnovers: 0, penaltyMinutes: 0 };

const PER_ATTACK = { turnover: 0.19, suspension: 0.055 };
const SHOOTING = { onTarget: 0.83, pastKeeper: 0.7, perEdge: 0.055 };
const SUSPENSION_MINUTES = 2;

export function playHandball(fixture: Fixture, elapsedMinutes: number): Scoresheet {
  const sheet = blankScoresheet(fixture, BLANK_STATS);
  runClock(sheet, PACING, elapsedMinutes, ({ turn }) => playAttack(sheet, turn));
  return sheet;
}

function playAttack(sheet: Scoresheet<typeof BLANK_STATS>, side: Side): void {
  const { random } = sheet;
  const attack = sheet[side];
  const defence = sheet[otherSide(side)];

  if (happens(random, PER_ATTACK.suspension)) defence.stats.penaltyMinutes += SUSPENSION_MINUTES;
  if (happens(random, PER_ATTACK.turnover)) {
    attack.stats.turnovers += 1;
    return;
  }

  attack.stats.shots += 1;
  if (!happens(random, SHOOTING.onTarget)) return;

  attack.stats.shotsOnTarget += 1;
  if (happens(random, SHOOTING.pastKeeper + SHOOTING.perEdge * attack.edge)) addScore(attack, 1);
  else defence.stats.saves += 1;
}
