import { z } from "zod";

import { certificateSetting, privateKeySetting } from "./credentials";
import { addressSetting } from "./fields";

export const membershipSettings = z.object({
  APP_BUNDLE_ID: z.string().default("app.brierly"),
  STORE_TIMEOUT_MS: z.coerce.number().int().positive().default(4000),

  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKeySetting.optional(),
  APP_STORE_ROOT_CERTIFICATE: certificateSetting.optional(),
  APP_STORE_URL: addressSetting.default("https://api.storekit.apple.com"),
  APP_STORE_SANDBOX_URL: addressSetting.default("https://api.storekit-sandbox.apple.com"),

  PLAY_CLIENT_EMAIL: z.string().optional(),
  PLAY_PRIVATE_KEY: privateKeySetting.optional(),
  PLAY_URL: addressSetting.default("https://androidpublisher.googleapis.com"),
  PLAY_TOKEN_URL: addressSetting.default("https://oauth2.googleapis.com/token"),

  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKeySetting.optional(),
  APPLE_RETURN_URL: addressSetting.optional(),

  COMPANY_NAME: z.string().default("Brierly"),
  CONTACT_EMAIL: z.email().optional(),
});

export type MembershipSettings = z.output<typeof membershipSettings>;
