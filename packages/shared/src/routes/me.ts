import { z } from "zod";

import { defineRoute } from "../route";
import { quotaSchema } from "../schemas/quota";
import { preferencesSchema, userSchema } from "../schemas/user";

export const userAnswer = z.object({ user: userSchema });

export const meRoutes = {
  read: defineRoute({
    method: "get",
    path: "/me",
    summary: "The signed-in member",
    response: userAnswer,
  }),
  update: defineRoute({
    method: "patch",
    path: "/me",
    summary: "Change the member's time zone or language",
    body: preferencesSchema,
    response: userAnswer,
  }),
  quota: defineRoute({
    method: "get",
    path: "/quota",
    summary: "This week's allowance of analyses",
    response: quotaSchema,
  }),
};
