import { z } from "zod";

import { limits } from "../limits";
import { outcomes, sides } from "../outcomes";
import { sportIds } from "../sports";
import { tiers } from "../tiers";

const knownTimezones = new Set<string>();

export function isTimezone(name: string): boolean {
  const key = name.toLowerCase();
  if (knownTimezones.has(key)) return true;
  // Newer engines also accept offsets such as "+01:00", which know no daylight saving.
  if (!/^[a-z]/.test(key)) return false;
  try {
    Intl.DateTimeFormat("en", { timeZone: name });
    knownTimezones.add(key);
    return true;
  } catch {
    return false;
  }
}

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trimmed, non-empty text that PostgreSQL can store, limited in characters. */
export function textField(maxCharacters: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, "must not be empty")
    .refine(
      (text) => text.length <= maxCharacters || countCharacters(text) <= maxCharacters,
      `must be at most ${maxCharacters} characters`,
    )
    .refine((text) => !text.includes("\0") && !/\p{Cs}/u.test(text), "must be plain text")
    .meta({ maxLength: maxCharacters });
}

const inSupportedYears = (text: string): boolean => text >= "1850" && text < "2200";
const YEAR_RANGE_MESSAGE = "must lie between the years 1850 and 2199";

export const idField = z.guid().toLowerCase();
export const dayField = z.iso.date().refine(inSupportedYears, YEAR_RANGE_MESSAGE);
export const instantField = z.iso
  .datetime({ offset: true })
  .refine((text) => !/[+-](1[5-9]|2\d):\d\d$/.test(text), "must have an offset of under 15 hours")
  .refine(inSupportedYears, YEAR_RANGE_MESSAGE);
export const timezoneField = z
  .string()
  .max(64)
  .refine(isTimezone, "must be a time zone such as Europe/London");
export const localeField = z
  .string()
  .max(35)
  .regex(/^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8})*$/, "must be a language tag such as en-GB");
export const probabilityField = z.number().min(0).max(1);
export const sportField = z.enum(sportIds);
export const tierField = z.enum(tiers);
export const sideField = z.enum(sides);
export const outcomeField = z.enum(outcomes);

export const idParams = z.object({ id: idField });

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(limits.pageRows).default(limits.pageRows),
});

export const nextCursorField = z.string().nullable();
