export const languages = ["en", "es"] as const;
export type Language = (typeof languages)[number];

/** The language we write in for a locale such as `es-MX`. */
export function languageOf(locale: string): Language {
  const [primary] = locale.toLowerCase().split(/[-_]/);
  return languages.find((language) => language === primary) ?? "en";
}
