import { z } from "zod";

import { errorStatuses, type ErrorCode } from "../errors";

export const errorAnswerSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(errorStatuses) as ErrorCode[]).catch("internal"),
      message: z.string(),
    }),
  })
  .meta({ id: "Error" });
