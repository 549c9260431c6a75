import type { Dependencies } from "@brierly/api/dependencies";
import { createApp } from "@brierly/api/http/app";
import type { HttpEnv } from "@brierly/api/http/context";
import { parseInput } from "@brierly/api/http/input";
import { instantField } from "@brierly/shared/schemas/fields";
import { TIER_HEADER } from "@brierly/shared/tiers";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { z } from "zod";

const clockSchema = z.object({ now: instantField });

const LOOPBACK_NAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Only pages served from this machine may call in: anyone who reaches these routes can sign in. */
function isOwnPage(origin: string, requestUrl: string): boolean {
  if (!URL.canParse(origin)) return false;
  const { hostname } = new URL(origin);
  return LOOPBACK_NAMES.includes(hostname) || hostname === new URL(requestUrl).hostname;
}

/** The real API with the `/dev` routes beside it, opened to the app running in a browser. */
export function createDevApp(
  dependencies: Dependencies,
  standInControls: Hono,
  travelTo: (now: string) => Promise<void>,
): Hono<HttpEnv> {
  const api = createApp(dependencies);
  api.route("/", standInControls);
  api.post("/dev/clock", async (context) => {
    const { now } = parseInput(clockSchema, await context.req.json());
    await travelTo(now);
    return context.json({ now: dependencies.clock.now() });
  });

  const app = new Hono<HttpEnv>();
  app.use(
    cors({
      origin: (origin, context) => (isOwnPage(origin, context.req.url) ? origin : null),
      exposeHeaders: ["X-Server-Time", "Retry-After", TIER_HEADER],
      maxAge: 600,
    }),
  );
  app.all("*", (context) => api.fetch(context.req.raw, context.env));
  return app;
}
