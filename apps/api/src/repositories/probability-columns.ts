import type { Probabilities } from "@brierly/shared/outcomes";

import type { ProbabilityColumns } from "../database/tables/analyses";

export function toProbabilities({ pHome, pDraw, pAway }: ProbabilityColumns): Probabilities {
  return { home: pHome, draw: pDraw, away: pAway };
}

export function toProbabilityColumns({ home, draw, away }: Probabilities): ProbabilityColumns {
  return { pHome: home, pDraw: draw, pAway: away };
}
