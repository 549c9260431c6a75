import { z } from "zod";

import { defineRoute } from "../route";
import { eventSchema } from "../schemas/event";
import { instantField } from "../schemas/fields";
import { userSchema } from "../schemas/user";

const exportSchema = z.object({
  exportedAt: instantField,
  user: userSchema,
  records: z
    .record(z.string(), z.array(z.record(z.string(), z.unknown())))
    .describe("Every row that refers to the member, by table."),
  events: z
    .array(
      eventSchema.pick({ id: true, competition: true, homeName: true, awayName: true, date: true }),
    )
    .describe("The events that those rows name."),
});

export type AccountExport = z.infer<typeof exportSchema>;

export const accountRoutes = {
  export: defineRoute({
    method: "get",
    path: "/export",
    summary: "All of the member's records",
    rateGroup: "costly",
    response: exportSchema,
  }),
  delete: defineRoute({
    method: "delete",
    path: "/account",
    summary: "Delete the member and all of their records, at once",
  }),
};
