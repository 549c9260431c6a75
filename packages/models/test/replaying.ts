import type { Probabilities } from "@brierly/shared/outcomes";
import type { Match } from "@brierly/shared/records/match";
import { sports, type SportId } from "@brierly/shared/sports";

import { modelsOf } from "../src/registry";
import { replay, startReplay, type ReplayState } from "../src/replay";

export function stateAfter(sportId: SportId, matches: readonly Match[]): ReplayState {
  const state = startReplay(sportId);
  Array.from(replay(state, matches, { forecastWith: [] }));
  return state;
}

/** Every model's forecast of every match, step by step. */
export function forecastsByStep(state: ReplayState, matches: readonly Match[]) {
  const steps = replay(state, matches, { forecastWith: modelsOf(state.sportId) });
  return Array.from(steps, (step) =>
    step.matches.map(({ match, forecasts }) => ({ id: match.id, forecasts })),
  );
}

export function isValid(sportId: SportId, probabilities: Probabilities): boolean {
  const chances = sports[sportId].outcomes.map((outcome) => probabilities[outcome]);
  const total = chances.reduce((sum, chance) => sum + chance);
  return Math.abs(total - 1) < 1e-9 && chances.every((chance) => chance > 0 && chance < 1);
}
