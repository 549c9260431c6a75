import { otherSide, type Side } from "@brierly/shared/outcomes";

import { happens, pick, pickByWeight } from "../chance";
import type { Fixture, Player } from "../fixture";
import { runClock, type Pacing, type Passage } from "../match-clock";
import { addScore, blankScoresheet, type Scoresheet } from "../scoresheet";

const PACING: Pacing = { passageMinutes: 1, stretch: 1, breakMinutes: 15, addedMinutes: 3 };
const BLANK_STATS = {
  shots: 0,
  shotsOnTarget: 0,
  corners: 0,
  fouls: 0,
  yellowCards: 0,
  redCards: 0,
  possession: 50,
  xg: 0,
};

/** Chances in a minute with the ball, between equal teams. */
const PER_MINUTE = { shot: 0.255, corner: 0.105, foul: 0.23 };
const PER_FOUL = { yellowCard: 0.15, redCard: 0.006 };
const PER_SHOT = { penalty: 0.011, savedIfMissed: 0.27 };
const PER_GOAL = { ownGoal: 0.03, assist: 0.7 };
const PENALTY_XG = 0.76;
const RED_CARD_EDGE = 1;

interface Match extends Scoresheet<typeof BLANK_STATS> {
  onPitch: Record<Side, readonly Player[]>;
  minutesWithBall: Record<Side, number>;
  booked: Player[];
}

export function playFootball(fixture: Fixture, elapsedMinutes: number): Scoresheet {
  const match: Match = {
    ...blankScoresheet(fixture, BLANK_STATS),
    onPitch: { home: fixture.home.players, away: fixture.away.players },
    minutesWithBall: { home: 1, away: 1 },
    booked: [],
  };
  runClock(match, PACING, elapsedMinutes, (passage) => playMinute(match, passage));

  const { home, away, minutesWithBall } = match;
  const homeShare = minutesWithBall.home / (minutesWithBall.home + minutesWithBall.away);
  home.stats.possession = Math.round(100 * homeShare);
  away.stats.possession = 100 - home.stats.possession;
  for (const { stats } of [home, away]) stats.xg = Math.round(100 * stats.xg) / 100;
  return match;
}

function playMinute(match: Match, passage: Passage): void {
  const { random } = match;
  const side = happens(random, 0.5 + 0.08 * match.home.edge) ? "home" : "away";
  const { edge, stats } = match[side];
  match.minutesWithBall[side] += 1;

  if (happens(random, PER_MINUTE.corner)) stats.corners += 1;
  if (happens(random, PER_MINUTE.shot * Math.exp(0.2 * edge))) shoot(match, side, passage);
  if (happens(random, PER_MINUTE.foul)) foul(match, otherSide(side), passage);
}

function shoot(match: Match, side: Side, passage: Passage): void {
  const { random } = match;
  const { stats } = match[side];
  const isPenalty = happens(random, PER_SHOT.penalty);
  // Most chances are poor and a few are very good.
  const xg = isPenalty ? PENALTY_XG : 0.02 + 0.46 * random() ** 5;
  const isGoal = happens(random, xg);

  stats.shots += 1;
  stats.xg += xg;
  if (isGoal || happens(random, PER_SHOT.savedIfMissed)) stats.shotsOnTarget += 1;
  if (isGoal) scoreGoal(match, side, passage, isPenalty);
}

function scoreGoal(match: Match, side: Side, { time }: Passage, isPenalty: boolean): void {
  const { random, onPitch, incidents } = match;
  const player = pickByWeight(random, onPitch[side]);
  addScore(match[side], 1);

  if (isPenalty) {
    incidents.push({ kind: "penalty-goal", side, player, ...time });
  } else if (happens(random, PER_GOAL.ownGoal)) {
    const opponent = pick(random, onPitch[otherSide(side)]);
    incidents.push({ kind: "own-goal", side, player: opponent, ...time });
  } else {
    const teamMates = onPitch[side].filter((other) => other !== player);
    const assist = happens(random, PER_GOAL.assist) ? pickByWeight(random, teamMates) : undefined;
    incidents.push({ kind: "goal", side, player, assist, ...time });
  }
}

function foul(match: Match, side: Side, { time }: Passage): void {
  const { random, onPitch, booked, incidents } = match;
  const { stats } = match[side];
  const player = pick(random, onPitch[side]);
  stats.fouls += 1;

  if (happens(random, PER_FOUL.redCard)) {
    stats.redCards += 1;
    incidents.push({ kind: "red-card", side, player, ...time });
    onPitch[side] = onPitch[side].filter((other) => other !== player);
    match[side].edge -= RED_CARD_EDGE;
    match[otherSide(side)].edge += RED_CARD_EDGE;
  } else if (happens(random, PER_FOUL.yellowCard) && !booked.includes(player)) {
    stats.yellowCards += 1;
    incidents.push({ kind: "yellow-card", side, player, ...time });
    booked.push(player);
  }
}
