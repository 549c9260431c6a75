import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";

import { listen } from "@brierly/api/http/listen";
import { DEV_APP_FOLDER, EXPO_CLI, quietExpo } from "@brierly/dev/runner/expo";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

/** Builds the development app for the browser and serves it on loopback. */
export async function serveWebBuild({ minify = true } = {}) {
  const options = ["--platform", "web", ...(minify ? [] : ["--no-minify"])];
  await promisify(execFile)(process.execPath, [EXPO_CLI, "export", ...options], {
    cwd: DEV_APP_FOLDER,
    env: { ...process.env, ...quietExpo },
  });

  const root = join(DEV_APP_FOLDER, "dist");
  const site = new Hono().use(serveStatic({ root }), serveStatic({ root, path: "index.html" }));
  const server = await listen(site, { host: "127.0.0.1", port: 0 });
  return { url: `http://127.0.0.1:${server.port}`, close: () => server.close() };
}
