import { likeliestOutcome, wholePercentages } from "@brierly/shared/rules/percentages";
import type { ModelFavourite } from "@brierly/shared/schemas/pick";

import type { ProbabilityColumns } from "../../database/tables/analyses";
import { toProbabilities } from "../../repositories/probability-columns";

export function favouriteOf(
  forecast: ProbabilityColumns,
): Pick<ModelFavourite, "label" | "p" | "percent"> {
  const probabilities = toProbabilities(forecast);
  const label = likeliestOutcome(probabilities);
  return { label, p: probabilities[label], percent: wholePercentages(probabilities)[label] };
}
