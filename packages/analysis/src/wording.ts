import type metrics from "@brierly/locales/en/metrics.json";
import type { Phrase } from "@brierly/shared/schemas/blocks";

/** Taken from the translations, so that a block cannot name a row that has no text. */
export type LabelKey = keyof typeof metrics.labels;
export type PhraseKey = keyof typeof metrics.phrases;

export function phrase(key: PhraseKey, values?: Phrase["values"]): Phrase {
  return { key, values };
}
