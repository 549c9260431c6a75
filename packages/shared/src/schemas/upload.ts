import { z } from "zod";

import { boundedList, nameField } from "./feed-fields";
import { idField, sportField, timezoneField } from "./fields";
import { importReportSchema } from "./import-report";

const MOST_ANSWERS = 5000;

const nameDecisionSchema = z.object({
  sportId: sportField,
  kind: z.enum(["competition", "team", "player"]),
  name: nameField,
  sameAs: nameField.nullable().describe("The name or id of what it means; null when it is new."),
  source: nameField.optional(),
});

const nameQuestionSchema = nameDecisionSchema.extend({ row: z.int(), evidence: z.string() });

export const fileChoicesSchema = z.object({
  sportId: sportField.optional(),
  competition: nameField.optional(),
  dateOrder: z.enum(["day-first", "month-first"]).optional(),
});

/** The operator's answers to what a file leaves open. */
export const importChoicesSchema = fileChoicesSchema.extend({
  timezones: boundedList(
    z.object({ competition: nameField, timezone: timezoneField }),
    MOST_ANSWERS,
  ).optional(),
  decisions: boundedList(nameDecisionSchema, MOST_ANSWERS).optional(),
});

const previewMatchSchema = z.object({
  date: z.string(),
  home: z.string(),
  away: z.string(),
  score: z.string(),
});

const previewRowSchema = z.object({
  row: z.int().optional(),
  check: z.enum(["error", "unmatched", "ready"]),
  match: previewMatchSchema.optional().describe("In a row with an error, the cells as written."),
  faulty: z.array(previewMatchSchema.keyof()).optional(),
  note: z.string().optional().describe("What is wrong, or what a row that is no match says."),
});

const previewSchema = z.object({
  goodRows: z.int(),
  badRows: z.int(),
  rows: z.array(previewRowSchema).describe("A sample, problems first."),
  asks: fileChoicesSchema
    .keyof()
    .optional()
    .describe("What must be known before the file can be read."),
  names: z.array(nameQuestionSchema),
  needTimezone: z.array(z.string()),
  refusal: z.string().optional(),
  report: importReportSchema
    .optional()
    .describe("What an import would do, once nothing is left to ask."),
});

export const uploadSchema = z.object({
  id: idField,
  name: z.string(),
  status: z.enum(["receiving", "checking", "previewed", "importing", "imported"]),
  progress: z.number().min(0).max(1),
  choices: importChoicesSchema,
  preview: previewSchema.nullable(),
  report: importReportSchema.nullable(),
});

export type NameDecision = z.infer<typeof nameDecisionSchema>;
export type NameQuestion = z.infer<typeof nameQuestionSchema>;
export type FileChoices = z.infer<typeof fileChoicesSchema>;
export type ImportChoices = z.infer<typeof importChoicesSchema>;
export type PreviewMatch = z.infer<typeof previewMatchSchema>;
export type PreviewRow = z.infer<typeof previewRowSchema>;
export type Preview = z.infer<typeof previewSchema>;
export type UploadedFile = z.infer<typeof uploadSchema>;
