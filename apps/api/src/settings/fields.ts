import { z } from "zod";

export const listSetting = z.string().transform((text) =>
  text
    .split(",")
    .map((item) => item.trim())
    .filter(Boolean),
);

export const portSetting = z.coerce.number().int().min(0).max(65_535);

export const addressSetting = z
  .url({ protocol: /^https?$/ })
  .transform((address) => address.replace(/\/$/, ""));
