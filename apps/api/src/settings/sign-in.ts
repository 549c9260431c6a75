import { z } from "zod";

import { addressSetting, listSetting } from "./fields";

export const signInSettings = z.object({
  APPLE_CLIENT_IDS: listSetting.default([]),
  APPLE_ID_URL: addressSetting.default("https://appleid.apple.com"),
  GOOGLE_CLIENT_IDS: listSetting.default([]),
  GOOGLE_KEYS_URL: addressSetting.default("https://www.googleapis.com/oauth2/v3/certs"),
});

export type SignInSettings = z.output<typeof signInSettings>;
