import { z } from "zod";

import { parseEnvironment, type Environment } from "./settings/environment";
import { portSetting } from "./settings/fields";
import { keySettings } from "./settings/keys";
import { membershipSettings } from "./settings/membership";
import { pushSettings } from "./settings/push";
import { signInSettings } from "./settings/sign-in";

const settingsSchema = z.object({
  DATABASE_URL: z.string(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  HOST: z.string().default("0.0.0.0"),
  PORT: portSetting.default(3000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  BEHIND_TLS_PROXY: z.stringbool().default(false),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  METRICS_TOKEN: z.string().min(16).optional(),
  WORKER_CONCURRENCY: z.coerce.number().int().min(1).default(4),
  WORKER_PORT: portSetting.optional(),
  ...keySettings.shape,
  ...signInSettings.shape,
  ...membershipSettings.shape,
  ...pushSettings.shape,
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}
