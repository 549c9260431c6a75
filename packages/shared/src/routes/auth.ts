import { z } from "zod";

import { defineRoute } from "../route";
import { signInSchema, userSchema } from "../schemas/user";

const signIn = {
  method: "post",
  access: "public",
  rateGroup: "signIn",
  body: signInSchema,
  response: z.object({ token: z.string(), user: userSchema }),
  errors: ["unauthenticated", "upstream_unavailable"],
} as const;

export const authRoutes = {
  apple: defineRoute({ ...signIn, path: "/auth/apple", summary: "Sign in with Apple" }),
  google: defineRoute({ ...signIn, path: "/auth/google", summary: "Sign in with Google" }),
  appleCallback: defineRoute({
    method: "post",
    path: "/auth/apple/callback",
    summary: "Where Apple's web flow posts its form; redirects the answer into the Android app",
    access: "public",
  }),
  signOut: defineRoute({
    method: "post",
    path: "/auth/sign-out",
    summary: "End this session and forget its device",
  }),
};
