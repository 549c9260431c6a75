import { z } from "zod";

import { listSetting } from "./fields";

const KEY_BYTES = 32;

const secretSetting = z
  .string()
  .transform((text) => Buffer.from(text, "base64"))
  .refine(
    (secret) => secret.length === KEY_BYTES,
    `a key must be ${KEY_BYTES} bytes in base64, as "openssl rand -base64 32" prints one`,
  );

const encryptionKeySetting = z
  .string()
  .regex(/^[\w-]+:/, "each key must be written as <id>:<base64>")
  .transform((entry) => ({
    id: entry.slice(0, entry.indexOf(":")),
    secret: entry.slice(entry.indexOf(":") + 1),
  }))
  .pipe(z.object({ id: z.string(), secret: secretSetting }));

export const keySettings = z.object({
  ENCRYPTION_KEYS: listSetting.pipe(
    z
      .array(encryptionKeySetting)
      .min(1)
      .refine(
        (keys) => new Set(keys.map((key) => key.id)).size === keys.length,
        "each key needs an id of its own",
      ),
  ),
  LOOKUP_KEY: secretSetting,
});

export type KeySettings = z.output<typeof keySettings>;
