import { z } from "zod";

import { idField } from "./fields";

export const alertKinds = ["kickoff", "score", "injury", "shift"] as const;
export type AlertKind = (typeof alertKinds)[number];

export const pushPlatforms = ["ios", "android"] as const;
export type PushPlatform = (typeof pushPlatforms)[number];

const localTimeField = z.iso
  .time({ error: "must be a time such as 23:00" })
  .overwrite((time) => time.slice(0, "HH:mm".length))
  .nullable()
  .default(null);

export const alertRuleSchema = z
  .object({
    eventId: idField.nullable().default(null).describe("Null for the global rule."),
    kinds: z.array(z.enum(alertKinds)).max(alertKinds.length),
    quietStart: localTimeField.describe("An event's rule without any keeps the global hours."),
    quietEnd: localTimeField,
  })
  .refine((rule) => (rule.quietStart === null) === (rule.quietEnd === null), {
    path: ["quietEnd"],
    message: "quiet hours need both a start and an end",
  })
  .refine((rule) => rule.quietStart === null || rule.quietStart !== rule.quietEnd, {
    path: ["quietEnd"],
    message: "must differ from quietStart",
  });

export type AlertRule = z.output<typeof alertRuleSchema>;
