import type { Language } from "@brierly/shared/languages";
import { localeField, timezoneField } from "@brierly/shared/schemas/fields";
import { getCalendars, getLocales } from "expo-localization";

const usualLocales: Record<Language, string> = { en: "en-GB", es: "es-ES" };

export function deviceLocale(): string {
  const [{ languageCode, regionCode }] = getLocales();
  const tag = [languageCode, regionCode].filter(Boolean).join("-");
  return localeField.safeParse(tag).data ?? usualLocales.en;
}

export function deviceTimezone(): string {
  return timezoneField.safeParse(getCalendars()[0].timeZone).data ?? "UTC";
}

/** The device's own region decides how dates and numbers look, if it speaks the language. */
export function formattingLocale(language: Language): string {
  const locale = deviceLocale();
  return locale.startsWith(`${language}-`) ? locale : usualLocales[language];
}
