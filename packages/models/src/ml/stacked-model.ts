import type { FactorKey } from "@brierly/shared/model-names";
import type { Probabilities } from "@brierly/shared/outcomes";
import type { Match } from "@brierly/shared/records/match";
import { dayNumber } from "@brierly/shared/rules/days";

import type { Forecast, Model } from "../model";
import type { Step } from "../steps";
import { examplesOf } from "./examples";
import { explainByFactor, inFull, type Explanation, type FactorShare } from "./explanation";
import {
  stackedProbabilities,
  startStacker,
  teachStacker,
  type StackerSettings,
  type StackerState,
} from "./stacker";

export interface Belief {
  mean: number;
  variance: number;
}

/** A sport's rating filter. A `Reading` is what it knows of one fixture before the start. */
export interface Rater<Ratings, Reading, Anchor> {
  stacker: StackerSettings;
  factors: readonly FactorKey[];
  start(): Ratings;
  learn(ratings: Ratings, step: Step): void;
  read(ratings: Ratings, fixture: Match, day: number): Reading;
  /** The stacker's features, with each term multiplied by the share of its factor. */
  features(reading: Reading, share: FactorShare): number[];
  anchor(reading: Reading, probabilities: Probabilities, fixture: Match): Anchor;
  /** A side's rating on a day, in the units of the first feature. */
  strength(ratings: Ratings, sideId: string, day: number): Belief;
}

export interface AnchoredForecast<Anchor> extends Forecast {
  /** All that the in-play model needs, as JSON. */
  anchor: Anchor;
}

export interface MlModel<State, Anchor> extends Model<State, AnchoredForecast<Anchor>> {
  explain(state: State, fixture: Match): Explanation;
  /** A side's rating on a day, as what it adds to ln(P(win) / P(loss)). */
  strength(state: State, sideId: string, day: number): Belief;
}

export interface StackedState<Ratings> {
  ratings: Ratings;
  stacker: StackerState;
}

/** The `ml` model of a sport: its rating filter, under a stacker that learns how far to trust it. */
export function createStackedModel<Ratings, Reading, Anchor>(
  rater: Rater<Ratings, Reading, Anchor>,
): MlModel<StackedState<Ratings>, Anchor> {
  function forecastAt(stacker: StackerState, reading: Reading, share: FactorShare): Probabilities {
    return stackedProbabilities(rater.stacker, stacker, rater.features(reading, share));
  }

  return {
    start: () => ({ ratings: rater.start(), stacker: startStacker(rater.stacker) }),

    learn({ ratings, stacker }, step) {
      const examples = examplesOf(step, (match) =>
        rater.features(rater.read(ratings, match, step.day), inFull),
      );
      teachStacker(rater.stacker, stacker, step.date, examples);
      rater.learn(ratings, step);
    },

    forecast({ ratings, stacker }, fixture) {
      const reading = rater.read(ratings, fixture, dayNumber(fixture.date));
      const probabilities = forecastAt(stacker, reading, inFull);
      return { probabilities, anchor: rater.anchor(reading, probabilities, fixture) };
    },

    explain({ ratings, stacker }, fixture) {
      const reading = rater.read(ratings, fixture, dayNumber(fixture.date));
      return explainByFactor(rater.factors, (share) => forecastAt(stacker, reading, share));
    },

    strength({ ratings, stacker }, sideId, day) {
      const { mean, variance } = rater.strength(ratings, sideId, day);
      const [weight = 0] = stacker.weights;
      return { mean: weight * mean, variance: weight ** 2 * variance };
    },
  };
}
