import { bounds } from "@brierly/shared/records/bounds";
import type { NumberRange } from "@brierly/shared/records/stats";

import { quote, type Fault } from "./text";

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const IN_THOUSANDS = /^[+-]?[1-9]\d{0,2}([.,'’\s]\d{3})+([.,]0{1,2})?$/;

export function wholeNumbers(min: number, max: number): NumberRange {
  return { min, max, whole: true };
}

export const ranges = {
  score: wholeNumbers(0, bounds.score),
  count: wholeNumbers(0, bounds.statistic),
  year: wholeNumbers(bounds.firstYear, bounds.lastYear),
  rank: wholeNumbers(1, bounds.rank),
  rankPoints: wholeNumbers(0, bounds.rankPoints),
  bestOf: wholeNumbers(1, bounds.bestOf),
  gameNumber: wholeNumbers(0, bounds.gameNumber),
  age: { min: 0, max: bounds.age, whole: false },
  rating: { min: -bounds.rating, max: bounds.rating, whole: false },
} satisfies Record<string, NumberRange>;

/** The value of a cell that holds only digits, as most do; otherwise NaN. */
export function parseDigits(text: string): number {
  let value = text === "" ? Number.NaN : 0;
  for (let index = 0; index < text.length; index += 1) {
    const digit = text.charCodeAt(index) - 48;
    if (digit < 0 || digit > 9) return Number.NaN;
    value = value * 10 + digit;
  }
  return value;
}

/** Undoes what spreadsheets and scripts do to a whole number: `104,053` or `104053.0`. */
export function bareDigits(text: string): string {
  const isFormatted = IN_THOUSANDS.test(text) || /^\d+\.0$/.test(text);
  return isFormatted ? text.replace(/[.,]0{1,2}$|[^\d-]/g, "") : text;
}

function fits(value: number, { min, max, whole }: NumberRange): boolean {
  return value >= min && value <= max && (!whole || Number.isInteger(value));
}

/** The number, or why the text is not one. The range tells a decimal mark from a thousands mark. */
export function parseNumber(written: string, range: NumberRange): number | Fault {
  const text = written.replace("−", "-");
  const decimal = DECIMAL.test(text) ? Number(text.replace(",", ".")) : Number.NaN;
  if (range.whole && IN_THOUSANDS.test(text)) {
    const grouped = Number(bareDigits(text));
    if (fits(grouped, range) && fits(decimal, range)) {
      return { cause: `${quote(text)} could be ${decimal} or ${grouped}; write it with no mark` };
    }
    if (fits(grouped, range)) return grouped;
  }
  return fits(decimal, range) ? decimal : { cause: `${quote(text)} ${misfit(decimal, range)}` };
}

function misfit(value: number, { min, max }: NumberRange): string {
  if (Number.isNaN(value)) return "is not a number";
  if (value < 0 && min >= 0) return "is negative, which a score or count cannot be";
  if (value < min || value > max) return `is not between ${min} and ${max}`;
  return "is not a whole number";
}
