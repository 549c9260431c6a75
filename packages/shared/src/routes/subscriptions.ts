import { z } from "zod";

import { defineRoute } from "../route";
import { receiptSchema } from "../schemas/receipt";
import { userAnswer } from "./me";

const verificationSchema = receiptSchema.partial({ productId: true, expiresAt: true }).extend({
  automatic: z
    .boolean()
    .optional()
    .describe("The member did not ask for this, so a released purchase is not taken over."),
});

export type Verification = z.infer<typeof verificationSchema>;

export const subscriptionRoutes = {
  verify: defineRoute({
    method: "post",
    path: "/subscriptions/verify",
    summary: "Check a new or restored purchase with its store, and set the tier",
    rateGroup: "costly",
    body: verificationSchema,
    response: userAnswer,
    errors: ["not_found", "purchase_owned", "upstream_unavailable"],
  }),
  appleNotification: defineRoute({
    method: "post",
    path: "/subscriptions/apple-notifications",
    summary: "Where the App Store posts its server notifications, version 2",
    access: "public",
    body: z.object({ signedPayload: z.string() }),
    errors: ["upstream_unavailable"],
  }),
};
