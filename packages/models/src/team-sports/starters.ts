import { otherSide, sides, type Side } from "@brierly/shared/outcomes";
import type { MatchSide } from "@brierly/shared/records/match";

import {
  beliefOn,
  observeMargin,
  OFF_SEASON_DAYS,
  termOf,
  type Parts,
  type Term,
} from "../margin/filter";
import { chanceOfPlaying, credit, fade, shareOf, type Tally } from "../ml/tally";
import type { PlayedMatch } from "../steps";
import type { DuelSettings, StarterSettings } from "./settings";

interface Rotation {
  starts: Tally;
  lastStarter: string;
  lastDay: number;
}

export interface Starters {
  ratings: Parts;
  /** By team. */
  rotations: Map<string, Rotation>;
  duel: Record<"teamMates" | "opponents" | "competitions", Parts>;
}

export interface StarterReading {
  /** What the starter adds to the side's margin. */
  value: number;
  /** What is lost when nobody is named and the likely starters are injured. */
  lostToInjury: number;
}

export const NO_STARTER: StarterReading = { value: 0, lostToInjury: 0 };

export function startStarters(): Starters {
  return {
    ratings: new Map(),
    rotations: new Map(),
    duel: { teamMates: new Map(), opponents: new Map(), competitions: new Map() },
  };
}

/** Rates the named starter or, failing that, the team's recent starters by how often they started. */
export function readStarter(
  settings: StarterSettings,
  starters: Starters,
  side: MatchSide,
  day: number,
): StarterReading {
  const ratingOf = (playerId: string): number =>
    beliefOn(starters.ratings.get(playerId), settings.rating, day).mean;
  const rotation = starters.rotations.get(side.id);

  if (side.starter !== undefined) {
    const isInSeason = rotation !== undefined && day - rotation.lastDay <= OFF_SEASON_DAYS;
    const upheaval = isInSeason && rotation.lastStarter !== side.starter ? settings.changeCost : 0;
    return { value: ratingOf(side.starter) - upheaval, lostToInjury: 0 };
  }
  if (!rotation) return NO_STARTER;

  const reading = { ...NO_STARTER };
  for (const playerId of rotation.starts.keys()) {
    const share = shareOf(rotation.starts, playerId, 0);
    const overNewcomer = Math.max(0, ratingOf(playerId) - settings.rating.start);
    reading.value += share * ratingOf(playerId);
    reading.lostToInjury += share * (1 - chanceOfPlaying(side, playerId)) * overNewcomer;
  }
  return reading;
}

/** The side's starter as a term of a margin, or nothing when the source names none. */
export function starterTerms(
  settings: StarterSettings,
  starters: Starters,
  { starter }: MatchSide,
  day: number,
  weight: number,
): Term[] {
  if (starter === undefined) return [];
  return [termOf(starters.ratings, starter, settings.rating, day, weight)];
}

export function observeDuels(
  settings: StarterSettings,
  duel: DuelSettings,
  starters: Starters,
  match: PlayedMatch,
  day: number,
): void {
  const { teamMates, opponents, competitions } = starters.duel;

  function observe(side: Side): void {
    const opponent = match[otherSide(side)];
    const terms = [
      ...starterTerms(settings, starters, match[side], day, -1),
      termOf(teamMates, match[side].id, duel.teamMates, day, -1),
      termOf(opponents, opponent.id, duel.opponent, day, 1),
      termOf(competitions, match.competitionId, duel.competition, day, 1),
    ];
    observeMargin(terms, duel.gainedBy(opponent), duel.noise);
  }
  sides.forEach(observe);
}

export function recordStart(
  settings: StarterSettings,
  { rotations }: Starters,
  { id, starter }: MatchSide,
  day: number,
): void {
  if (starter === undefined) return;
  const starts = rotations.get(id)?.starts ?? new Map<string, number>();
  fade(starts, settings.startsKept);
  credit(starts, starter, 1);
  rotations.set(id, { starts, lastStarter: starter, lastDay: day });
}
