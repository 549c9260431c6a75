import { authRoutes } from "@brierly/shared/routes/auth";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { closeSession } from "../services/members/sessions";
import { signIn } from "../services/members/sign-in";

const APPLE_RETURN_LINK = "brierly://auth/apple";
const APPLE_RETURN_FIELDS = ["id_token", "code", "state", "error"];

function appleReturnLink(form: URLSearchParams): string {
  const passedOn = [...form].filter(([name]) => APPLE_RETURN_FIELDS.includes(name));
  return `${APPLE_RETURN_LINK}?${new URLSearchParams(passedOn)}`;
}

export function authEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(authRoutes.apple, ({ body }) => signIn(dependencies, "apple", body)),
    endpoint(authRoutes.google, ({ body }) => signIn(dependencies, "google", body)),
    endpoint(authRoutes.appleCallback, async ({ context }) => {
      const form = new URLSearchParams(await context.req.text());
      return context.redirect(appleReturnLink(form), 303);
    }),
    endpoint(authRoutes.signOut, ({ member }) => closeSession(dependencies, member)),
  ];
}
