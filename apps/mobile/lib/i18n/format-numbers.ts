import { languageOf } from "@brierly/shared/languages";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";

export interface NumberFormats {
  number: (value: number, decimals?: number) => string;
  /** +6.2 or −1.1 */
  signed: (value: number, decimals?: number) => string;
  /** A share from 0 to 1: 0.58 is 58%. */
  percent: (share: number, decimals?: number) => string;
  ordinal: (position: number) => string;
  money: (amount: number, currency: string) => string;
}

/** Hermes has no `Intl.PluralRules`, which ordinals would otherwise come from. */
const ordinalLocales = { en: enGB, es };

export function createNumberFormats(locale: string): NumberFormats {
  const formats = new Map<number, Intl.NumberFormat>();

  function written(value: number, decimals: number, plusSign: string): string {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    const format = formats.get(decimals) ?? new Intl.NumberFormat(locale, digits);
    formats.set(decimals, format);

    const magnitude = format.format(Math.abs(value));
    if (magnitude === format.format(0)) return magnitude;
    return (value < 0 ? "−" : plusSign) + magnitude;
  }

  return {
    number: (value, decimals = 0) => written(value, decimals, ""),
    signed: (value, decimals = 0) => written(value, decimals, "+"),
    percent: (share, decimals = 0) => `${written(share * 100, decimals, "")}%`,
    ordinal: (position) => ordinalLocales[languageOf(locale)].localize.ordinalNumber(position),
    money: (amount, currency) =>
      new Intl.NumberFormat(locale, { style: "currency", currency }).format(amount),
  };
}
