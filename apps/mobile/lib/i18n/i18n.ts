import { resources, type Translations } from "@brierly/locales";
import type { Language } from "@brierly/shared/languages";
import { createInstance, type i18n } from "i18next";

import { formattingLocale } from "./device-settings";
import { createNumberFormats } from "./format-numbers";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: Translations;
  }
}

function decimalsIn(value: number): number {
  return String(value).split(".")[1]?.length ?? 0;
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: "en",
    defaultNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // A figure inside a sentence is written like any other: by region, and with a true minus.
  const { number } = createNumberFormats(formattingLocale(language));
  instance.services.formatter?.add("number", (value: number) => number(value, decimalsIn(value)));
  return instance;
}
