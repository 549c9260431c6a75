import { mean } from "@brierly/shared/numbers";
import { surfaces, type MatchSide, type Surface } from "@brierly/shared/records/match";
import { dayNumber } from "@brierly/shared/rules/days";

import { START_RATING } from "../elo/elo";
import type { StackedState } from "../ml/stacked-model";
import type { ReplayState } from "../replay";
import type { StepKey } from "../steps";
import { readPlayer, skillOf, type Ratings } from "./ratings";

export interface SurfaceRatings {
  overall: number;
  /** Only the surfaces on which the player has finished a match. */
  bySurface: Partial<Record<Surface, number>>;
}

/** About what a margin of 1 adds to ln(P(win) / P(loss)), when nothing else is known. */
const MARGIN_WEIGHT_ALONE = 10;
const ELO_POINTS_PER_MARGIN = (MARGIN_WEIGHT_ALONE * 400) / Math.LN10;

/** By replay position, since a whole draw is rated from the same one. */
const averageSkills = new WeakMap<StepKey, number>();

function tennisRatingsOf(state: ReplayState): Ratings {
  const ml = state.sportId === "tennis" ? state.models.get("ml") : undefined;
  if (!ml) throw new Error("Surface ratings need a tennis replay with the ml model.");
  return (ml as StackedState<Ratings>).ratings;
}

function averageSkill({ skill, careers }: Ratings): number {
  const skills = [...skill].map(([id, { mean }]) => mean + (careers.get(id)?.expectedSkill ?? 0));
  return mean(skills);
}

/** On the Elo scale, with the average player at 1500. Null for a player with no finished match. */
export function surfaceRatingsOf(
  state: ReplayState,
  side: MatchSide,
  date: string,
): SurfaceRatings | null {
  const ratings = tennisRatingsOf(state);
  if (!state.position || !ratings.skill.has(side.id)) return null;
  const average = averageSkills.get(state.position) ?? averageSkill(ratings);
  averageSkills.set(state.position, average);

  function ratingOn(surface?: Surface): number {
    const player = readPlayer(ratings, side, surface, dayNumber(date));
    const skill = skillOf(player) + player.clutch.mean + (player.surface?.mean ?? 0);
    return START_RATING + ELO_POINTS_PER_MARGIN * (skill - average);
  }

  const played = surfaces.filter((surface) => ratings.surfaces[surface].has(side.id));
  return {
    overall: ratingOn(),
    bySurface: Object.fromEntries(played.map((surface) => [surface, ratingOn(surface)])),
  };
}
