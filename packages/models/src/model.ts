import type { Probabilities } from "@brierly/shared/outcomes";
import type { Match } from "@brierly/shared/records/match";

import type { Step } from "./steps";

export interface Forecast {
  probabilities: Probabilities;
}

/**
 * A deterministic fold over steps. Its state is plain data that `structuredClone` copies whole:
 * objects, arrays, Maps and typed arrays, with no functions or class instances.
 */
export interface Model<State, Output extends Forecast> {
  start(): State;
  /** Changes `state` in place. */
  learn(state: State, step: Step): void;
  /** Leaves `state` as it is, and reads nothing of the fixture that is unknown before the start. */
  forecast(state: State, fixture: Match): Output;
}
