import { resources } from "@brierly/locales";
import type { NumberFormat, Phrase } from "@brierly/shared/schemas/blocks";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormat, type Format } from "../../lib/i18n/locale-provider";

export interface Term {
  name: string;
  help: string;
}

/** A newer server may send keys that this version has no words for; those come back undefined. */
export interface Wording {
  metric: (key: string) => Term | undefined;
  model: (key: string) => string | undefined;
  phrase: (phrase: Phrase | undefined) => string | undefined;
  /** A missing value reads "No data". */
  figure: (value: number | null | undefined, style: NumberFormat) => string;
}

const { labels, models, phrases } = resources.en.metrics;

export function isKeyIn<Table extends object>(
  table: Table,
  key: string,
): key is keyof Table & string {
  return Object.hasOwn(table, key);
}

export function isKnownMetric({ key }: { key: string }): boolean {
  return isKeyIn(labels, key);
}

/** In letters. A line cannot break inside a word, so this is the room that the names need. */
export function longestWordIn(...names: string[]): number {
  const words = names.flatMap((name) => name.split(/[\s-]/));
  return Math.max(...words.map((word) => word.length));
}

function writeFigure(value: number, style: NumberFormat, format: Format): string {
  switch (style) {
    case "integer":
      // A rating reads 1684, with no separator.
      return value.toFixed(0);
    case "precise":
      return format.number(value, 2);
    case "percent":
      return format.percent(value);
    case "signed":
      return format.signed(value, 1);
    case "signedInteger":
      return format.signed(value);
    case "ordinal":
      return format.ordinal(value);
    default:
      return format.number(value, 1);
  }
}

function createWording(t: TFunction<["metrics", "analysis"]>, format: Format): Wording {
  return {
    metric: (key) =>
      isKeyIn(labels, key)
        ? { name: t(`labels.${key}.name`), help: t(`labels.${key}.help`) }
        : undefined,
    model: (key) => (isKeyIn(models, key) ? t(`models.${key}`) : undefined),
    phrase: (phrase) =>
      phrase && isKeyIn(phrases, phrase.key)
        ? t(`phrases.${phrase.key}`, { replace: phrase.values })
        : undefined,
    figure: (value, style) =>
      typeof value === "number" ? writeFigure(value, style, format) : t("analysis:noData"),
  };
}

export function useWording(): Wording {
  const { t } = useTranslation(["metrics", "analysis"]);
  const format = useFormat();
  return useMemo(() => createWording(t, format), [t, format]);
}
