import type { AccuracyFigures } from "@brierly/shared/schemas/accuracy";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";

/** 101 of 178 */
export function useHitShare(): (figures: AccuracyFigures) => string {
  const { t } = useTranslation("accuracy");
  const format = useFormat();
  return ({ hits, predictions }) =>
    t("share", { hits: format.number(hits), predictions: format.number(predictions) });
}
