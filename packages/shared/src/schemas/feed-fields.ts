import { z } from "zod";

import { bounds } from "../records/bounds";
import { incidentKinds } from "../records/match";
import {
  playerStatKeys,
  statRange,
  teamStatKeys,
  type PlayerStatKey,
  type TeamStatKey,
} from "../records/stats";
import { dayField, sideField, textField } from "./fields";

const SHORT_LIST_ITEMS = 50;

/**
 * Refuses an overlong list before any of its items is checked. A long one is checked only up to its
 * first faulty item, since a report of every fault could fill the memory.
 */
export function boundedList<Item extends z.ZodType>(
  item: Item,
  maxItems: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess((list: z.input<Item>[], context) => {
    if (!Array.isArray(list)) return list;
    if (list.length > maxItems) {
      context.addIssue(`must have at most ${maxItems} items`);
      return list;
    }
    if (list.length <= SHORT_LIST_ITEMS) return list;

    const firstFaulty = list.findIndex((entry) => !z.validate(item, entry));
    return firstFaulty === -1 ? list : list.slice(0, firstFaulty + 1);
  }, z.array(item).max(maxItems));
}

/** Providers write null for what they do not know yet, which is the same as leaving it out. */
export function withoutNullFields(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(withoutNullFields);
  if (typeof value !== "object" || value === null) return value;
  const known = Object.entries(value).filter(([, field]) => field !== null);
  return Object.fromEntries(known.map(([name, field]) => [name, withoutNullFields(field)]));
}

function statsSchema<Key extends TeamStatKey | PlayerStatKey>(
  keys: readonly Key[],
): z.ZodObject<Record<Key, z.ZodOptional<z.ZodNumber>>, z.core.$strict> {
  const fields = keys.map((key) => {
    const { min, max, whole } = statRange(key);
    return [key, (whole ? z.int() : z.number()).min(min).max(max).optional()];
  });
  return z.strictObject(Object.fromEntries(fields) as Record<Key, z.ZodOptional<z.ZodNumber>>);
}

export const nameField = textField(bounds.nameCharacters);
export const refField = nameField.describe("The provider's own id, which outranks the name.");
export const scoreField = z.int().min(0).max(bounds.score);
export const periodScoresField = boundedList(scoreField, bounds.periods);
export const rankField = z.int().min(1).max(bounds.rank);
export const rankPointsField = z.int().min(0).max(bounds.rankPoints);
export const ageField = z.number().min(0).max(bounds.age);
export const ratingField = z.number().min(-bounds.rating).max(bounds.rating);
export const teamStatsSchema = statsSchema(teamStatKeys);

const TIME_AFTER_DAY =
  /^(T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)?)?$/;

/** Providers also write `2027-03-14 15:00:00+0100`. */
function toIsoSpelling(text: string): string {
  return text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2");
}

export const startField = z
  .string()
  .max(40)
  .overwrite(toIsoSpelling)
  .refine(
    (text) => dayField.safeParse(text.slice(0, 10)).success && TIME_AFTER_DAY.test(text.slice(10)),
    "must be like 2027-03-14T15:00:00Z, 2027-03-14T15:00 (local) or 2027-03-14, from 1850 to 2199",
  )
  .describe("An instant, a local time in the competition's zone, or a day with no time yet.");

const personSchema = z.strictObject({
  name: nameField,
  ref: refField.optional(),
  position: nameField.optional(),
});

export const personField = z.union([nameField, personSchema], "must be a name or {name, ref}");

export const playerLineSchema = personSchema.extend({ stats: statsSchema(playerStatKeys) });
export const playerLinesField = boundedList(playerLineSchema, bounds.playersInSide);

export const incidentSchema = z.strictObject({
  kind: z.enum(incidentKinds),
  side: sideField.describe("The side credited with the goal or shown the card."),
  minute: z.int().min(0).max(bounds.minute).optional(),
  addedMinute: z.int().min(0).max(bounds.minute).optional(),
  player: personField.optional(),
  assist: personField.optional(),
});

export type FeedPerson = z.infer<typeof personField>;
export type FeedPlayerLine = z.infer<typeof playerLineSchema>;
export type FeedIncident = z.infer<typeof incidentSchema>;
