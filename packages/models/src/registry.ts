import { modelNames, type ModelName } from "@brierly/shared/model-names";
import type { SportId } from "@brierly/shared/sports";

import { basketballElo, basketballMl } from "./basketball/model";
import type { EloForecast } from "./elo/elo";
import { dixonColes, poisson, type GoalForecast } from "./football/dixon-coles/goal-model";
import { footballElo } from "./football/elo";
import { footballMl } from "./football/ml/model";
import type { InPlayAnchor } from "./in-play/in-play";
import type { AnchoredForecast, MlModel } from "./ml/stacked-model";
import type { Model } from "./model";
import { createTeamSportModels } from "./team-sports/model";
import { americanFootballSettings } from "./team-sports/sports/american-football";
import { baseballSettings } from "./team-sports/sports/baseball";
import { handballSettings } from "./team-sports/sports/handball";
import { iceHockeySettings } from "./team-sports/sports/ice-hockey";
import { rugbySettings } from "./team-sports/sports/rugby";
import { tennisElo, tennisMl } from "./tennis/model";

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

const registry: Record<SportId, SportModels> = {
  football: { ml: footballMl, elo: footballElo, poisson, dixon_coles: dixonColes },
  basketball: { ml: basketballMl, elo: basketballElo },
  tennis: { ml: tennisMl, elo: tennisElo },
  "ice-hockey": createTeamSportModels(iceHockeySettings),
  "american-football": createTeamSportModels(americanFootballSettings),
  baseball: createTeamSportModels(baseballSettings),
  rugby: createTeamSportModels(rugbySettings),
  handball: createTeamSportModels(handballSettings),
};

export function sportModels(sportId: SportId): SportModels {
  return registry[sportId];
}

export function modelsOf(sportId: SportId): ModelName[] {
  return modelNames.filter((name) => name in sportModels(sportId));
}
