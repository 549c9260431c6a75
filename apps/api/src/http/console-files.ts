import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";

import { ApiError } from "@brierly/shared/errors";
import { serveStatic } from "@hono/node-server/serve-static";
import type { Hono, MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";

import type { HttpEnv } from "./context";

export const CONSOLE_PATH = "/console";

const SELF = ["'self'"];
const NONE = ["'none'"];

const lockDown = secureHeaders({
  strictTransportSecurity: false,
  xFrameOptions: "DENY",
  contentSecurityPolicy: {
    defaultSrc: NONE,
    scriptSrc: SELF,
    styleSrc: SELF,
    fontSrc: SELF,
    imgSrc: SELF,
    connectSrc: SELF,
    baseUri: NONE,
    formAction: NONE,
    frameAncestors: NONE,
    requireTrustedTypesFor: ["'script'"],
  },
});

/** Looked up for each request, since in development the server may start before the build ends. */
function builtFolder(): string {
  const manifest = createRequire(import.meta.url).resolve("@brierly/console/package.json");
  const folder = join(dirname(manifest), "dist");
  if (existsSync(join(folder, "index.html"))) return folder;
  throw new ApiError("not_found", 'The console is not built yet: run "npm run build".');
}

/** An asset's name holds a hash of its content, so it can be cached for good. */
const serveAsset: MiddlewareHandler = (context, next) =>
  serveStatic({
    root: builtFolder(),
    rewriteRequestPath: (path) => path.slice(CONSOLE_PATH.length),
    onFound: () => context.header("Cache-Control", "public, max-age=31536000, immutable"),
  })(context, next);

const servePage: MiddlewareHandler = (context, next) =>
  serveStatic({ root: builtFolder(), path: "index.html" })(context, next);

export function mountConsole(app: Hono<HttpEnv>): void {
  app.use(`${CONSOLE_PATH}/*`, lockDown);
  app.get(`${CONSOLE_PATH}/assets/*`, serveAsset, (context) => context.notFound());
  app.get(`${CONSOLE_PATH}/*`, servePage);
}
