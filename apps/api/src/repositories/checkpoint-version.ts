import { createHash } from "node:crypto";
import { inspect } from "node:util";

import { replay, startReplay, STATE_VERSION } from "@brierly/models/replay";
import { getOrCreate } from "@brierly/shared/collections";
import type { Match } from "@brierly/shared/records/match";
import type { SportId } from "@brierly/shared/sports";

/** A short gap and then a season's break, so that most of a model's settings come into play. */
const TRIAL_DAYS = ["2000-01-01", "2000-01-02", "2000-09-01"];

const versions = new Map<SportId, number>();

function trialMatch(sportId: SportId, date: string): Match {
  return {
    id: date,
    sportId,
    competitionId: "trial",
    competitionKind: "league",
    date,
    status: "finished",
    surface: "hard",
    home: { id: "home", score: 2 },
    away: { id: "away", score: 1 },
  };
}

function hashBehaviour(sportId: SportId): number {
  const state = startReplay(sportId);
  const steps = [
    ...replay(
      state,
      TRIAL_DAYS.map((day) => trialMatch(sportId, day)),
    ),
  ];
  const behaviour = inspect([STATE_VERSION, state, steps], { depth: null });
  return createHash("sha256").update(behaviour).digest().readInt32BE();
}

/**
 * Names the models that can resume from a checkpoint. Beside their declared version, it takes in the
 * state that they reach on a few trial matches, so that an undeclared change is noticed too.
 */
export function checkpointVersion(sportId: SportId): number {
  return getOrCreate(versions, sportId, () => hashBehaviour(sportId));
}
