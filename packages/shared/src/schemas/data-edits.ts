import { z } from "zod";

import { sides } from "../outcomes";
import { bounds } from "../records/bounds";
import { endings, eventStatuses, injuryStatuses } from "../records/match";
import { clockSchema } from "./event";
import { nameField } from "./feed-fields";
import { dayField, idField, sideField, sportField, textField, timezoneField } from "./fields";

/** Picked from a list, or typed. `isNew` says that a name which looks like a known one is not. */
const namedField = z.union(
  [z.object({ id: idField }), z.object({ name: nameField, isNew: z.boolean().optional() })],
  "must be chosen",
);

function wholeNumberField(max: number): z.ZodInt {
  const message = `must be a whole number from 0 to ${max}`;
  return z.int(message).min(0, message).max(max, message);
}

export const startSchema = z.object({
  date: dayField,
  time: z.iso.time({ precision: -1 }).optional().describe("Left out while it is not confirmed."),
  timezone: timezoneField,
});

export const newFixtureSchema = startSchema.extend({
  sportId: sportField,
  competition: namedField,
  home: namedField,
  away: namedField,
  season: nameField.optional(),
});

const sideEditSchema = z.object({
  redCards: wholeNumberField(11).optional(),
  regulationScore: wholeNumberField(bounds.score).optional(),
});

const eventPartsSchema = z
  .object({
    ...startSchema.shape,
    status: z.enum(eventStatuses),
    scoreHome: wholeNumberField(bounds.score),
    scoreAway: wholeNumberField(bounds.score),
    clock: clockSchema,
    ending: z.enum(endings),
    winner: sideField,
    home: sideEditSchema,
    away: sideEditSchema,
  })
  .partial();

function refuseContradictions(
  edit: z.infer<typeof eventPartsSchema>,
  context: z.RefinementCtx,
): void {
  const { scoreHome: home, scoreAway: away, ending, winner } = edit;
  if (home === undefined || away === undefined) return;
  const scores = { home, away };
  for (const side of sides) {
    if ((edit[side]?.regulationScore ?? 0) <= scores[side]) continue;
    context.addIssue({
      code: "custom",
      path: [side, "regulationScore"],
      message: "must not exceed the final score",
    });
  }
  if (ending === "shootout" && winner && scores[winner] < Math.max(home, away)) {
    context.addIssue({
      code: "custom",
      path: ["winner"],
      message: "must not have the lower score",
    });
  }
}

/** Whatever is left out stays as it is, except that a status or a score restates how play ended. */
export const eventEditSchema = eventPartsSchema.superRefine(refuseContradictions);

export const playDetailsSchema = z.object({
  winner: sideField.optional(),
  home: sideEditSchema,
  away: sideEditSchema,
});

export const injuryEditSchema = z.object({
  sportId: sportField,
  teamId: idField.optional().describe("Left out in tennis."),
  player: namedField,
  status: z.enum([...injuryStatuses, "cleared"]),
  reason: textField(bounds.reasonCharacters).optional(),
});

const tablePointsField = wholeNumberField(20);

export const competitionEditSchema = z.object({
  name: nameField,
  timezone: timezoneField.nullable(),
  tablePoints: z
    .object({
      win: tablePointsField,
      draw: tablePointsField,
      loss: tablePointsField,
      overtimeLoss: tablePointsField.optional(),
    })
    .refine(({ win, draw, loss }) => win > loss && win >= draw, {
      path: ["win"],
      message: "must earn the most",
    })
    .nullable()
    .describe("Null for the sport's usual rule."),
});

export const deductionSchema = z.object({
  season: nameField,
  teamId: idField,
  points: wholeNumberField(200).describe("0 lifts the deduction."),
});

export type FixtureEntry = z.infer<typeof newFixtureSchema>;
export type EventEntry = z.infer<typeof eventEditSchema>;
export type SideEntry = z.infer<typeof sideEditSchema>;
export type InjuryEntry = z.infer<typeof injuryEditSchema>;
export type CompetitionEdit = z.infer<typeof competitionEditSchema>;
export type Deduction = z.infer<typeof deductionSchema>;
