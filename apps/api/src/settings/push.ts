import { z } from "zod";

import { addressSetting } from "./fields";

export const LONGEST_PUSH_TIMEOUT_MS = 20_000;

export const pushSettings = z.object({
  PUSH_GATEWAY_URL: addressSetting.optional(),
  PUSH_TIMEOUT_MS: z.coerce.number().int().positive().max(LONGEST_PUSH_TIMEOUT_MS).default(10_000),
});
