import { defineRoute } from "@brierly/shared/route";
import { authProviders } from "@brierly/shared/schemas/user";
import type { Tier } from "@brierly/shared/tiers";
import { z } from "zod";

export const loginSchema = z.object({
  provider: z.enum(authProviders),
  subject: z.string().min(1),
  email: z.string().nullish(),
});

export type Login = z.infer<typeof loginSchema>;

export const identityTokenRoute = defineRoute({
  method: "post",
  path: "/dev/identity-token",
  summary: "An identity token for a test login",
  access: "public",
  body: loginSchema,
  response: z.object({ identityToken: z.string(), authorizationCode: z.string().optional() }),
});

export function testLoginSubject(tier: Tier): string {
  return `test-${tier}`;
}
