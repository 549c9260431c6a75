import { ApiError, errorStatuses } from "@brierly/shared/errors";
import { routerPath, type ParsedInput, type Route, type RouteAnswer } from "@brierly/shared/route";
import { hasFeature, TIER_HEADER } from "@brierly/shared/tiers";
import { Hono, type Context } from "hono";
import { z } from "zod";

import type { FakeMember, FakeState } from "./fake-state";

type MemberOf<R> = R extends { access: "public" | "guest" } ? FakeMember | undefined : FakeMember;

type FakeHandler<R extends Route> = (
  call: ParsedInput<R> & { member: MemberOf<R>; token: string },
) => RouteAnswer<R>;

export interface FakeEndpoint {
  route: Route;
  handle(call: object): unknown;
}

export function fake<R extends Route>(route: R, handle: FakeHandler<R>): FakeEndpoint {
  return { route, handle };
}

function checkAccess(route: Route, token: string, member: FakeMember | undefined): void {
  const anonymous = route.access === "public" || (route.access === "guest" && token === "");
  if (anonymous) return;
  if (!member) throw new ApiError("unauthenticated", "Sign in to continue.");
  if (route.feature && !hasFeature(member.user.tier, route.feature)) {
    throw new ApiError("tier_required", "This needs a higher tier.");
  }
}

async function readInput(route: Route, { req: request }: Context): Promise<object> {
  try {
    return {
      params: route.params?.parse(request.param()),
      query: route.query?.parse(request.query()),
      body: route.body?.parse(await request.json()),
    };
  } catch (error) {
    throw error instanceof z.ZodError
      ? new ApiError("invalid_request", z.prettifyError(error))
      : error;
  }
}

/** Answers the endpoints, checking every answer against its route's schema. */
export function createFakeRouter(state: FakeState, endpoints: FakeEndpoint[]): Hono {
  const app = new Hono();

  for (const endpoint of endpoints) {
    const { route } = endpoint;
    app.on(route.method, routerPath(route), async (context) => {
      const token = context.req.header("Authorization")?.replace("Bearer ", "") ?? "";
      const member = state.sessions.get(token);
      context.header(TIER_HEADER, member?.user.tier);
      checkAccess(route, token, member);
      const answer = endpoint.handle({ ...(await readInput(route, context)), member, token });
      if (route.textResponse) return context.text(String(answer));
      return route.response ? context.json(route.response.parse(answer)) : context.body(null, 204);
    });
  }

  app.onError((error, context) => {
    const code = error instanceof ApiError ? error.code : "internal";
    return context.json({ error: { code, message: error.message } }, errorStatuses[code]);
  });
  app.notFound((context) =>
    context.json({ error: { code: "not_found", message: "There is no such route." } }, 404),
  );
  return app;
}
