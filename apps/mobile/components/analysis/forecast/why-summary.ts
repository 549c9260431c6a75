import { factorKeys, type FactorKey } from "@brierly/shared/model-names";
import type { Outcome } from "@brierly/shared/outcomes";
import type { Why } from "@brierly/shared/schemas/analysis";
import { isIndividual, type SportId } from "@brierly/shared/sports";
import type { TFunction } from "i18next";

import type { Matchup } from "../matchup";

type Translate = TFunction<"analysis">;

export interface Factor {
  key: FactorKey | "playerStrength" | "other";
  points: number;
}

/** Factors that this version cannot name are gathered into one, so that the points still add up. */
export function factorsOf(why: Why, sportId: SportId): Factor[] {
  const strength = isIndividual(sportId) ? "playerStrength" : "strength";
  const named = why.factors
    .filter(({ key }) => factorKeys.includes(key))
    .map(({ key, points }): Factor => ({ key: key === "strength" ? strength : key, points }));
  const rest = named.reduce((left, { points }) => left - points, why.total - why.baseline);
  return rest === 0 ? named : [...named, { key: "other", points: rest }];
}

/** Players have no home side, so they start from an even match. */
export function baselineOf(why: Why, sportId: SportId): Outcome | "even" {
  return isIndividual(sportId) ? "even" : why.label;
}

function describeReasons(why: Why, factors: readonly Factor[], t: Translate): string {
  const direction = Math.sign(why.total - why.baseline);
  const bySize = [...factors].sort((one, other) => Math.abs(other.points) - Math.abs(one.points));
  const pulling = (way: number): string[] =>
    bySize
      .filter(({ points }) => points * way > 0)
      .map(({ key }) => t(`factors.${key}.inSentence`));

  const [main, second] = pulling(direction);
  const [against] = pulling(-direction);
  if (!main) return t(pulling(1).length > 0 ? "why.reasons.balanced" : "why.reasons.none");
  if (against) return t("why.reasons.opposed", { main, against });
  return second ? t("why.reasons.pair", { main, second }) : t("why.reasons.single", { main });
}

/** Two sentences from the factors' points alone, which every tier may see. */
export function summariseWhy(why: Why, { sportId, names }: Matchup, t: Translate): string {
  const comparison = t(`why.comparisons.${baselineOf(why, sportId)}`, {
    name: names[why.label],
    total: why.total,
    baseline: why.baseline,
  });
  return `${comparison} ${describeReasons(why, factorsOf(why, sportId), t)}`;
}
