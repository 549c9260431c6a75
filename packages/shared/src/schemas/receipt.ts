import { z } from "zod";

import { stores } from "./user";

export const receiptSchema = z.object({
  store: z.enum(stores),
  originalTransactionId: z
    .string()
    .max(2048)
    .regex(/^[\w-][\w.:-]*$/, "must be an id that the store issued")
    .describe("On Google Play, the purchase token."),
  productId: z.string().max(200).describe("Not trusted: the store is asked."),
  expiresAt: z
    .string()
    .max(64)
    .nullable()
    .describe("Grants nothing, but must be the store's own to restore a released purchase."),
});

export type Receipt = z.infer<typeof receiptSchema>;
