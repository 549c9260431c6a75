import { hash } from "node:crypto";

import type { Environment } from "@brierly/api/settings/environment";

/** Public by design: they let a development database be read again after a restart. */
export const developmentKeys: Environment = {
  ENCRYPTION_KEYS: `dev:${hash("sha256", "brierly development encryption key", "base64")}`,
  LOOKUP_KEY: hash("sha256", "brierly development lookup key", "base64"),
};

export const DEV_FEED_KEY = "dev-feed-key";
