import { z } from "zod";

import { errorStatuses, type ErrorCode } from "../errors";

const errorCodes = Object.keys(errorStatuses) as ErrorCode[];

// An installed app may meet a code that was added after it was built.
const codeField = z.enum(errorCodes).catch("internal").meta({ type: "string", enum: errorCodes });

export const errorAnswerSchema = z
  .object({ error: z.object({ code: codeField, message: z.string() }) })
  .meta({ id: "Error" });
