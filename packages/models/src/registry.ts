import { modelNames, type ModelName } from "@brierly/shared/model-names";
import type { SportId } from "@brierly/shared/sports";

import type { EloForecast } from "./elo/elo";
import { dixonColes, poisson, type GoalForecast } from "./football/dixon-coles/goal-model";
import { footballElo } from "./football/elo";
import { footballMl } from "./football/ml/model";
import type { InPlayAnchor } from "./in-play/in-play";
import type { AnchoredForecast, MlModel } from "./ml/stacked-model";
import type { Model } from "./model";

/** The model whose figures members see. */
export const SHOWN_MODEL = "ml" satisfies ModelName;

export type MlForecast = AnchoredForecast<InPlayAnchor>;

export interface Forecasts {
  ml: MlForecast;
  elo: EloForecast;
  poisson?: GoalForecast;
  dixon_coles?: GoalForecast;
}

export interface SportModels {
  ml: MlModel<unknown, InPlayAnchor>;
  elo: Model<unknown, EloForecast>;
  poisson?: Model<unknown, GoalForecast>;
  dixon_coles?: Model<unknown, GoalForecast>;
  /** The share of games decided after regulation time, where losing then earns table points. */
  overtimeShare?: number;
}

const registry: Partial<Record<SportId, SportModels>> = {
  football: { ml: footballMl, elo: footballElo, poisson, dixon_coles: dixonColes },
};

export function sportModels(sportId: SportId): SportModels {
  const models = registry[sportId];
  if (!models) throw new Error(`There are no models for ${sportId}.`);
  return models;
}

export function modelsOf(sportId: SportId): ModelName[] {
  return modelNames.filter((name) => name in sportModels(sportId));
}
