import { parseEnvironment, type Environment } from "@brierly/api/settings/environment";
import { portSetting } from "@brierly/api/settings/fields";
import { z } from "zod";

import type { ExpoOptions } from "./expo";

export const devModes = ["all", "phone", "api", "app"] as const;
export type DevMode = (typeof devModes)[number];

const devSettings = z.object({
  HOST: z.string().optional(),
  PORT: portSetting.default(3000),
  APP_PORT: portSetting.default(8081),
});

/** What one of the `dev` scripts starts, and where. */
export interface DevPlan {
  api?: { host: string; port: number };
  app?: ExpoOptions;
}

export function planDev(mode: DevMode, environment: Environment): DevPlan {
  const { HOST, PORT, APP_PORT } = parseEnvironment(devSettings, environment);
  if (mode === "app") return { app: { port: APP_PORT, onNetwork: false } };

  const onNetwork = mode === "phone";
  const api = { host: HOST ?? (onNetwork ? "0.0.0.0" : "127.0.0.1"), port: PORT };
  return mode === "api" ? { api } : { api, app: { port: APP_PORT, apiPort: PORT, onNetwork } };
}
