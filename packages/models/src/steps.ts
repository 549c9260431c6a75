import { compareText } from "@brierly/shared/collections";
import type { Match, MatchSide } from "@brierly/shared/records/match";
import { dayNumber } from "@brierly/shared/rules/days";

export interface PlayedSide extends MatchSide {
  score: number;
}

export interface PlayedMatch extends Match {
  home: PlayedSide;
  away: PlayedSide;
}

/** A step's place in history: a day or, where a source dates only the tournament, a round. */
export interface StepKey {
  date: string;
  roundOrder: number;
}

export interface Step extends StepKey {
  /** `date` as days since 1970. */
  day: number;
  matches: PlayedMatch[];
}

export function isPlayed(match: Match): match is PlayedMatch {
  const hasScore = match.home.score !== null && match.away.score !== null;
  return match.status === "finished" && hasScore && match.ending !== "walkover";
}

export function stepKeyOf(match: Pick<Match, "date" | "roundOrder">): StepKey {
  return { date: match.date, roundOrder: match.roundOrder ?? 0 };
}

export function compareSteps(first: StepKey, second: StepKey): number {
  return compareText(first.date, second.date) || first.roundOrder - second.roundOrder;
}

function lowerId({ home, away }: Match): string {
  return home.id < away.id ? home.id : away.id;
}

function higherId({ home, away }: Match): string {
  return home.id < away.id ? away.id : home.id;
}

/** Depends neither on the result nor on which side is listed first. */
function compareWithinStep(first: Match, second: Match): number {
  return (
    compareText(lowerId(first), lowerId(second)) ||
    compareText(higherId(first), higherId(second)) ||
    compareText(first.id, second.id)
  );
}

/** The played matches in the one order in which models learn them, however they were listed. */
export function groupIntoSteps(matches: readonly Match[]): Step[] {
  const steps = new Map<string, Step>();
  for (const match of matches.filter(isPlayed)) {
    const key = stepKeyOf(match);
    const label = `${key.date} ${key.roundOrder}`;
    const step = steps.get(label) ?? { ...key, day: dayNumber(key.date), matches: [] };
    step.matches.push(match);
    steps.set(label, step);
  }
  for (const step of steps.values()) step.matches.sort(compareWithinStep);
  return [...steps.values()].sort(compareSteps);
}
