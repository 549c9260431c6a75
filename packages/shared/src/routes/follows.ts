import { z } from "zod";

import { defineRoute } from "../route";
import { idField, idParams, nextCursorField, outcomeField, pageQuery } from "../schemas/fields";
import {
  followRecordSchema,
  followSchema,
  hitRateField,
  sportRecordSchema,
} from "../schemas/follow";

export const followStages = ["all", "pending", "finished"] as const;
export type FollowStage = (typeof followStages)[number];

export const followRoutes = {
  list: defineRoute({
    method: "get",
    path: "/follows",
    summary:
      "The member's record, and their follows: pending ones by start, then the latest settled",
    feature: "tracking",
    query: pageQuery.extend({ stage: z.enum(followStages).default("all") }),
    response: z.object({
      follows: z.array(followSchema),
      hitRate: hitRateField,
      record: followRecordSchema,
      bySport: z.array(sportRecordSchema),
      nextCursor: nextCursorField,
    }),
  }),
  ofAnalysis: defineRoute({
    method: "get",
    path: "/follows/analysis/{id}",
    summary: "The member's follow of an analysis, unless it was called off",
    feature: "tracking",
    params: idParams,
    response: z.object({ follow: followSchema.nullable() }),
  }),
  save: defineRoute({
    method: "post",
    path: "/follows",
    summary: "Follow an unlocked analysis, or change the outcome chosen, before the start",
    feature: "tracking",
    body: z.object({
      analysisId: idField,
      predictedLabel: outcomeField.optional().describe("The model's favourite unless given."),
    }),
    response: z.object({ follow: followSchema }),
    errors: ["locked", "not_generated", "event_started", "conflict"],
  }),
  remove: defineRoute({
    method: "delete",
    path: "/follows/{id}",
    summary: "Remove a follow before the start",
    feature: "tracking",
    params: idParams,
    errors: ["not_found", "event_started", "conflict"],
  }),
};
