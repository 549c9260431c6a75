import { planOf } from "@brierly/shared/products";
import { defineRoute } from "@brierly/shared/route";
import { receiptSchema } from "@brierly/shared/schemas/receipt";
import { stores, subscriptionStatuses } from "@brierly/shared/schemas/user";
import { z } from "zod";

export const storeStatuses = [...subscriptionStatuses, "pending", "on_hold", "paused"] as const;

const orderSchema = z.object({
  productId: z.string().refine(planOf, "must be one of our products"),
  accountToken: z.string().optional(),
  store: z.enum(stores).optional(),
  sandbox: z.boolean().optional(),
  replaces: z.string().optional().describe("The purchase to upgrade or downgrade."),
});

const changeSchema = z.object({
  status: z.enum(storeStatuses).optional(),
  willRenew: z.boolean().optional(),
});

export type Order = z.infer<typeof orderSchema>;
export type PurchaseChange = z.infer<typeof changeSchema>;

export const purchaseRoutes = {
  buy: defineRoute({
    method: "post",
    path: "/dev/purchases",
    summary: "Buy at a stand-in store",
    access: "public",
    body: orderSchema,
    response: receiptSchema,
  }),
  list: defineRoute({
    method: "get",
    path: "/dev/purchases",
    summary: "The purchases in force that carry one of these comma-separated account tokens",
    access: "public",
    query: z.object({ accountTokens: z.string() }),
    response: z.object({ receipts: z.array(receiptSchema) }),
  }),
  change: defineRoute({
    method: "post",
    path: "/dev/purchases/{id}",
    summary: "Change a purchase at its store",
    access: "public",
    params: z.object({ id: z.string() }),
    body: changeSchema,
    response: receiptSchema,
  }),
  outage: defineRoute({
    method: "post",
    path: "/dev/store-outage",
    summary: "Make the stores stop or resume answering the server",
    access: "public",
    body: z.object({ down: z.boolean() }),
  }),
};
