import { z } from "zod";

import { defineRoute } from "../route";
import { nextCursorField, pageQuery } from "../schemas/fields";
import {
  auditEntrySchema,
  credentialsSchema,
  passwordChangeSchema,
  staffSchema,
} from "../schemas/staff";

const sessionAnswer = z.object({ staff: staffSchema });

export const staffRoutes = {
  signIn: defineRoute({
    method: "post",
    path: "/staff/session",
    summary: "Sign in to the console",
    access: "public",
    rateGroup: "signIn",
    body: credentialsSchema,
    response: sessionAnswer,
    errors: ["unauthenticated", "forbidden"],
  }),
  session: defineRoute({
    method: "get",
    path: "/staff/session",
    summary: "Who is signed in to the console",
    access: "agent",
    response: sessionAnswer,
  }),
  signOut: defineRoute({
    method: "delete",
    path: "/staff/session",
    summary: "Sign out of the console",
    access: "agent",
  }),
  changePassword: defineRoute({
    method: "put",
    path: "/staff/session/password",
    summary: "Change your own password, which ends your other sessions",
    access: "agent",
    body: passwordChangeSchema,
  }),
  audit: defineRoute({
    method: "get",
    path: "/staff/audit",
    summary: "What staff have done, newest first",
    access: "operator",
    query: pageQuery,
    response: z.object({ entries: z.array(auditEntrySchema), nextCursor: nextCursorField }),
  }),
};
