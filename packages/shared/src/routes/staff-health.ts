import { z } from "zod";

import { defineRoute } from "../route";
import { eventSchema } from "../schemas/event";
import { idField, instantField, sportField } from "../schemas/fields";

const freshnessSchema = z.object({
  competitionId: idField,
  competition: z.string(),
  sportId: sportField,
  liveEvents: z.int(),
  heardAt: instantField,
  state: z
    .enum(["fresh", "delayed", "stale"])
    .describe("Delayed: a live event has gone quiet. Stale: a result is overdue."),
});

const failedJobSchema = z.object({
  id: z.int(),
  name: z.string(),
  attempts: z.int(),
  error: z.string(),
  nextTryAt: instantField.nullable().describe("Null once it has been given up."),
});

const serviceHealthSchema = z.object({
  checkedAt: instantField,
  pushConfigured: z.boolean(),
  freshness: z.array(freshnessSchema),
  overdueEvents: z.array(eventSchema),
  failedJobs: z.array(failedJobSchema),
});

export type Freshness = z.infer<typeof freshnessSchema>;
export type FailedJob = z.infer<typeof failedJobSchema>;
export type ServiceHealth = z.infer<typeof serviceHealthSchema>;

export const staffHealthRoutes = {
  read: defineRoute({
    method: "get",
    path: "/staff/health",
    summary: "What needs an operator's attention",
    access: "operator",
    response: serviceHealthSchema,
  }),
  retryJob: defineRoute({
    method: "post",
    path: "/staff/jobs/{id}/retry",
    summary: "Run a failed job again now",
    access: "operator",
    params: z.object({ id: z.coerce.number<number>().int().positive() }),
    errors: ["not_found"],
  }),
};
