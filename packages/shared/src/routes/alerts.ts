import { z } from "zod";

import { unique } from "../collections";
import { limits } from "../limits";
import { defineRoute } from "../route";
import { alertRuleSchema, pushPlatforms } from "../schemas/alert-rule";
import { eventSchema } from "../schemas/event";
import { idField } from "../schemas/fields";

const watchedEventSchema = z.object({
  event: eventSchema,
  covered: z.boolean().describe("Followed or a favourite's, so that the global rule reaches it."),
});

export type WatchedEvent = z.infer<typeof watchedEventSchema>;

const ruleListSchema = z
  .array(alertRuleSchema)
  .max(limits.pageRows)
  .refine(
    (rules) => unique(rules.map((rule) => rule.eventId)).length === rules.length,
    "must hold at most one global rule, and one for each event",
  );

export const alertRoutes = {
  read: defineRoute({
    method: "get",
    path: "/alert-rules",
    summary: "The rules that can still send something, and the events to come that are watched",
    feature: "alerts",
    query: z.object({ eventId: idField.optional().describe("An event to list in any case.") }),
    response: z.object({ rules: z.array(alertRuleSchema), events: z.array(watchedEventSchema) }),
  }),
  save: defineRoute({
    method: "put",
    path: "/alert-rules",
    summary: "Replace all the member's alert rules",
    feature: "alerts",
    body: z.object({ rules: ruleListSchema }),
    response: z.object({ rules: z.array(alertRuleSchema) }),
    errors: ["not_found"],
  }),
  registerDevice: defineRoute({
    method: "put",
    path: "/push-token",
    summary: "Send the member's pushes to a device, until this session ends",
    body: z.object({
      token: z.string().regex(/^[!-~]{1,4096}$/, "must be the device's APNs or FCM token"),
      platform: z.enum(pushPlatforms),
    }),
  }),
};
