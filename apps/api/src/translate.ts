import { resources } from "@brierly/locales";
import type { Language } from "@brierly/shared/languages";
import { createInstance } from "i18next";

/** Takes a key as `namespace:path`, and returns plain text: escaping is for whoever embeds it. */
export type Translate = (key: string, values?: Record<string, string | number>) => string;

export function translatorFor(language: Language): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (key, values = {}) => i18n.t(key, values);
}
