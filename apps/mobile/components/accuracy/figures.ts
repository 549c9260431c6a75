import type { AccuracyFigures, AccuracyTotal } from "@brierly/shared/schemas/accuracy";
import { capitalise } from "@brierly/shared/text";

import type { Format } from "../../lib/i18n/locale-provider";

export type ForecastKind = "published" | "backTested";

/** Fewer forecasts than this say more about luck than about the model. */
export const ENOUGH_TO_JUDGE = 100;

export function kindOf({ backTested }: { backTested: boolean }): ForecastKind {
  return backTested ? "backTested" : "published";
}

/** Spanish writes months in lower case, except at the start of a title. */
export function monthTitle(month: string, format: Format): string {
  const name = format.date(month, "monthYear");
  return capitalise(name);
}

export function hitRateOf({ hits, predictions }: AccuracyFigures): number {
  return hits / predictions;
}

export function gapInPoints({ calibrationGap }: AccuracyFigures): number {
  return calibrationGap * 100;
}

/** The published record, unless it is still too short and there is a back-test. */
export function leadingTotal(
  totals: readonly AccuracyTotal[],
  chosen: ForecastKind | undefined,
): AccuracyTotal | undefined {
  return (
    totals.find((total) => kindOf(total) === chosen) ??
    totals.find((total) => total.backTested || total.predictions >= ENOUGH_TO_JUDGE) ??
    totals[0]
  );
}
