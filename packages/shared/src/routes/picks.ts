import { z } from "zod";

import { defineRoute } from "../route";
import { idParams, nextCursorField, pageQuery } from "../schemas/fields";
import { pickSchema, scopeField, selectionSchema, sizeRecordSchema } from "../schemas/pick";

export const pastSelectionFilters = ["counted", "all"] as const;
export type PastSelectionFilter = (typeof pastSelectionFilters)[number];

export const pickRoutes = {
  list: defineRoute({
    method: "get",
    path: "/picks",
    summary: "Upcoming analyses of high reliability, likeliest first, and the selections on offer",
    feature: "picks",
    query: pageQuery.extend({
      sport: scopeField
        .optional()
        .describe(
          "One sport's picks and selections. `all` leaves out each sport's own selections.",
        ),
    }),
    response: z.object({
      picks: z.array(pickSchema),
      selections: z.array(selectionSchema).describe("On the first page only."),
      nextCursor: nextCursorField,
    }),
  }),
  record: defineRoute({
    method: "get",
    path: "/picks/record",
    summary: "How many past selections of each size were expected to come true, and how many did",
    feature: "picks",
    response: z.object({ record: z.array(sizeRecordSchema) }),
  }),
  past: defineRoute({
    method: "get",
    path: "/picks/selections",
    summary: "Selections that were on offer when a leg started, latest first",
    feature: "picks",
    query: pageQuery.extend({ show: z.enum(pastSelectionFilters).default("all") }),
    response: z.object({ selections: z.array(selectionSchema), nextCursor: nextCursorField }),
  }),
  selection: defineRoute({
    method: "get",
    path: "/picks/selections/{id}",
    summary: "A selection that is on offer or on record",
    feature: "picks",
    params: idParams,
    response: z.object({ selection: selectionSchema }),
    errors: ["not_found"],
  }),
};
