import type { ModelName } from "@brierly/shared/model-names";
import type { Side } from "@brierly/shared/outcomes";
import type { Match } from "@brierly/shared/records/match";
import type { Why } from "@brierly/shared/schemas/analysis";
import type { SportId } from "@brierly/shared/sports";

import { whyOf } from "./ml/explanation";
import { modelsOf, SHOWN_MODEL, sportModels, type Forecasts } from "./registry";
import { compareSteps, groupIntoSteps, type PlayedMatch, type Step, type StepKey } from "./steps";

/** Raise it with any change to a model's state or settings: stored checkpoints are then dropped. */
export const STATE_VERSION = 3;

/** Plain data, so a checkpoint is a structured clone of it. */
export interface ReplayState {
  sportId: SportId;
  /** The last step that was learnt. */
  position: StepKey | null;
  models: Map<ModelName, unknown>;
}

export interface ReplayOptions {
  /** The models that forecast each match before it is learnt; by default the one that is shown. */
  forecastWith?: readonly ModelName[];
  /** Matches before this day are learnt without being forecast. */
  from?: string;
}

export interface ReplayedMatch {
  match: PlayedMatch;
  /** Made from earlier steps only. */
  forecasts: Partial<Forecasts>;
  /** The ratings before and after the match's step. Absent when the state has no Elo. */
  elo?: Record<"before" | "after", Record<Side, number>>;
}

export interface ReplayedStep extends StepKey {
  matches: ReplayedMatch[];
}

export function startReplay(
  sportId: SportId,
  names: readonly ModelName[] = modelsOf(sportId),
): ReplayState {
  const models = sportModels(sportId);
  return {
    sportId,
    position: null,
    models: new Map(names.map((name) => [name, models[name]?.start()])),
  };
}

export function stateOf(state: ReplayState, name: ModelName): unknown {
  if (!state.models.has(name)) throw new Error(`This replay was started without ${name}.`);
  return state.models.get(name);
}

/** The forecasts of the named models alone. */
function forecastWithModels(
  state: ReplayState,
  fixture: Match,
  names: readonly ModelName[],
): Partial<Forecasts> {
  const models = sportModels(state.sportId);
  return Object.fromEntries(
    names.map((name) => [name, models[name]?.forecast(stateOf(state, name), fixture)]),
  );
}

/** Every model's forecast, from all that has been learnt. */
export function forecastFixture(state: ReplayState, fixture: Match): Forecasts {
  const { ml, elo } = sportModels(state.sportId);
  const others = modelsOf(state.sportId).filter((name) => name !== "ml" && name !== "elo");
  return {
    ...forecastWithModels(state, fixture, others),
    elo: elo.forecast(stateOf(state, "elo"), fixture),
    ml: ml.forecast(stateOf(state, "ml"), fixture),
  };
}

export function explainFixture(state: ReplayState, fixture: Match): Why {
  return whyOf(sportModels(state.sportId).ml.explain(stateOf(state, "ml"), fixture));
}

function eloRatings(state: ReplayState, match: Match): Record<Side, number> | undefined {
  if (!state.models.has("elo")) return undefined;
  return sportModels(state.sportId).elo.forecast(stateOf(state, "elo"), match).ratings;
}

function replayStep(state: ReplayState, step: Step, names: readonly ModelName[]): ReplayedStep {
  const beforehand = step.matches.map((match) => ({
    match,
    forecasts: forecastWithModels(state, match, names),
    before: eloRatings(state, match),
  }));

  const models = sportModels(state.sportId);
  for (const [name, modelState] of state.models) models[name]?.learn(modelState, step);
  state.position = { date: step.date, roundOrder: step.roundOrder };

  const matches = beforehand.map(({ match, forecasts, before }): ReplayedMatch => {
    const after = eloRatings(state, match);
    return { match, forecasts, elo: before && after && { before, after } };
  });
  return { ...state.position, matches };
}

/**
 * Learns, in order, every played match that comes after the state's position. It changes `state`
 * in place, and yields after each step, where a caller may take a checkpoint, pause or stop.
 */
export function* replay(
  state: ReplayState,
  matches: readonly Match[],
  { forecastWith = [SHOWN_MODEL], from = "" }: ReplayOptions = {},
): Generator<ReplayedStep, void> {
  for (const step of groupIntoSteps(matches)) {
    if (state.position && compareSteps(step, state.position) <= 0) continue;
    yield replayStep(state, step, step.date >= from ? forecastWith : []);
  }
}
