import { sum } from "@brierly/shared/numbers";
import type { Probabilities } from "@brierly/shared/outcomes";
import type { MatchClock } from "@brierly/shared/records/match";

import { anchorChances } from "../in-play/anchoring";
import { sharePlayed, type LiveSide, type LiveState } from "../in-play/live-state";
import { outcomeChances, scoreGrid, type GoalRates } from "./score-grid";

export interface FootballAnchor {
  kind: "football";
  rates: GoalRates;
  probabilities: Probabilities;
}

const HALVES = 2;
const FULL_TIME_MINUTE = 90;
/** The share of a match's goals still to come when the clock reaches 90 minutes. */
const LEFT_AT_FULL_TIME = 0.08;
const ADDED_TIME_HALF_LIFE = 2.5;
const RED_CARD = { own: 0.5, opponent: 1.6 };
/** A match is abandoned when a side has lost more players than this. */
const MOST_RED_CARDS = 4;

function isPastRegulation({ period = 0, inBreak = false }: MatchClock): boolean {
  return period > HALVES || (period === HALVES && inBreak);
}

function scoringTimeLeft(clock: MatchClock): number {
  if (isPastRegulation(clock)) return 0;
  const addedMinutes = Math.max(0, (clock.minute ?? 0) - FULL_TIME_MINUTE);
  const inAddedTime = LEFT_AT_FULL_TIME * 0.5 ** (addedMinutes / ADDED_TIME_HALF_LIFE);
  return inAddedTime + (1 - LEFT_AT_FULL_TIME) * (1 - sharePlayed("football", clock));
}

function goalsInRegulation({ periodScores = [] }: LiveSide): number | null {
  return periodScores.length < HALVES ? null : sum(periodScores.slice(0, HALVES));
}

/** Goals in extra time do not count; without both halves' scores, regulation time ended level. */
function homeLead({ clock, home, away }: LiveState): number {
  if ((clock.period ?? 0) <= HALVES) return home.score - away.score;
  const homeGoals = goalsInRegulation(home);
  const awayGoals = goalsInRegulation(away);
  return homeGoals === null || awayGoals === null ? 0 : homeGoals - awayGoals;
}

function redCardEffect(side: LiveSide, opponent: LiveSide): number {
  const sentOff = ({ redCards = 0 }: LiveSide): number => Math.min(redCards, MOST_RED_CARDS);
  return RED_CARD.own ** sentOff(side) * RED_CARD.opponent ** sentOff(opponent);
}

/** The goals still to come are Poisson, at the pre-match rates for the time that is left. */
export function footballInPlay(anchor: FootballAnchor, live: LiveState): Probabilities {
  const timeLeft = scoringTimeLeft(live.clock);
  const ratesLeft = {
    home: anchor.rates.home * timeLeft * redCardEffect(live.home, live.away),
    away: anchor.rates.away * timeLeft * redCardEffect(live.away, live.home),
  };
  const now = outcomeChances(scoreGrid(ratesLeft), homeLead(live));
  const atStart = outcomeChances(scoreGrid(anchor.rates));
  return anchorChances({ now, atStart, preMatch: anchor.probabilities }, timeLeft);
}
