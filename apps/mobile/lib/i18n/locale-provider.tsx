import { resources } from "@brierly/locales";
import { languageOf, type Language } from "@brierly/shared/languages";
import { dayInZone } from "@brierly/shared/rules/days";
import { translateTerm, type TermKind } from "@brierly/shared/rules/source-terms";
import { isTimezone } from "@brierly/shared/schemas/fields";
import { createContext, useMemo, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import { useNow } from "../clock";
import { useSession } from "../session/session-provider";
import { useProvided } from "../use-provided";
import { deviceLocale, deviceTimezone, formattingLocale } from "./device-settings";
import { createDateFormats, type DateFormats } from "./format-dates";
import { createNumberFormats, type NumberFormats } from "./format-numbers";
import { createI18n } from "./i18n";

export interface Format extends DateFormats, NumberFormats {
  language: Language;
  timezone: string;
  /** The member's calendar day by the server's clock, as `YYYY-MM-DD`. */
  today: string;
  /** A round, position or injury, which sources write in English. */
  term: (kind: TermKind, written: string | null | undefined) => string | undefined;
}

const FormatContext = createContext<Format | null>(null);

/** The member's language and time zone; the device's for a guest. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const { user } = useSession();
  const language = languageOf(user?.locale ?? deviceLocale());
  // An older phone may not know a zone that the server does.
  const timezone = user && isTimezone(user.timezone) ? user.timezone : deviceTimezone();
  const today = dayInZone(useNow(), timezone);

  const i18n = useMemo(() => createI18n(language), [language]);
  const format = useMemo((): Format => {
    const locale = formattingLocale(language);
    const dates = createDateFormats({ locale, timezone, today, t: i18n.getFixedT(language) });
    const term: Format["term"] = (kind, written) =>
      written ? translateTerm(resources[language].terms[kind], written) : undefined;
    return { language, timezone, today, term, ...dates, ...createNumberFormats(locale) };
  }, [i18n, language, timezone, today]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}

export function useFormat(): Format {
  return useProvided(FormatContext);
}
