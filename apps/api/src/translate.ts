import enMessages from "@brierly/locales/en/messages.json" with { type: "json" };
import enPages from "@brierly/locales/en/pages.json" with { type: "json" };
import enTerms from "@brierly/locales/en/terms.json" with { type: "json" };
import esMessages from "@brierly/locales/es/messages.json" with { type: "json" };
import esPages from "@brierly/locales/es/pages.json" with { type: "json" };
import esTerms from "@brierly/locales/es/terms.json" with { type: "json" };
import type { Language } from "@brierly/shared/languages";
import { createInstance } from "i18next";

/** The namespaces that the server writes in. */
export const resources = {
  en: { messages: enMessages, pages: enPages, terms: enTerms },
  es: { messages: esMessages, pages: esPages, terms: esTerms },
};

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
