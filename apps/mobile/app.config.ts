// Lets this file import other TypeScript.
import "tsx/cjs";
import { parseProjectEnv } from "@expo/env";
import type { ConfigContext } from "expo/config";

import { checkReleaseEnvironment } from "./lib/device/release-environment";

/** Expo reads this before any build, so a wrong setting stops the build. The rest is in app.json. */
export default function configure({ config, projectRoot }: ConfigContext): ConfigContext["config"] {
  // `expo export` asks for the config before it has loaded .env.
  const { env } = parseProjectEnv(projectRoot, { mode: "production", silent: true });
  checkReleaseEnvironment({ ...env, ...process.env });
  return config;
}
