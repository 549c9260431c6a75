import { z } from "zod";

import { instantField } from "./fields";

export const quotaSchema = z
  .object({
    limit: z.int().nullable().describe("Null when unlimited."),
    used: z.int(),
    remaining: z.int().nullable(),
    resetsAt: instantField,
  })
  .meta({ id: "Quota" });

export type Quota = z.infer<typeof quotaSchema>;
