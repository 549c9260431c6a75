import { z } from "zod";

import { limits } from "../limits";
import { defineRoute } from "../route";
import { idParams, textField } from "../schemas/fields";
import { importChoicesSchema, uploadSchema } from "../schemas/upload";

const change = { access: "operator", params: idParams, errors: ["not_found", "conflict"] } as const;

export const uploadRoutes = {
  send: defineRoute({
    method: "post",
    path: "/staff/uploads",
    summary: "Send a file, which a worker then checks",
    access: "operator",
    rateGroup: "costly",
    query: z.object({ name: textField(255) }),
    fileBody: true,
    response: idParams,
    errors: ["too_large"],
  }),
  list: defineRoute({
    method: "get",
    path: "/staff/uploads",
    summary: "The operator's own files, oldest first, each with its progress and preview",
    access: "operator",
    response: z.object({ uploads: z.array(uploadSchema) }),
  }),
  check: defineRoute({
    ...change,
    method: "put",
    path: "/staff/uploads/{id}/choices",
    summary: "Answer a file's questions, and have it checked again",
    maxBodyBytes: limits.feedBodyBytes,
    body: importChoicesSchema,
  }),
  start: defineRoute({
    ...change,
    method: "post",
    path: "/staff/uploads/{id}/import",
    summary: "Import the good rows of a checked file",
  }),
  discard: defineRoute({
    ...change,
    method: "delete",
    path: "/staff/uploads/{id}",
    summary: "Forget a file. An import that is under way keeps nothing",
    query: z.object({
      seenAs: uploadSchema.shape.status
        .optional()
        .describe("With `importing`, an import that has finished meanwhile answers 409."),
    }),
  }),
  template: defineRoute({
    method: "get",
    path: "/staff/templates/{kind}",
    summary: "A CSV file to fill in",
    access: "operator",
    params: z.object({ kind: z.enum(["events", "player-stats", "injuries"]) }),
    response: z.string(),
    textResponse: "text/csv",
  }),
};
