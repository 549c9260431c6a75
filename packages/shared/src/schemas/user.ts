import { z } from "zod";

import { idField, instantField, localeField, tierField, timezoneField } from "./fields";

export const authProviders = ["apple", "google"] as const;
export type AuthProvider = (typeof authProviders)[number];

export const stores = ["apple", "google"] as const;
export type Store = (typeof stores)[number];

export const billingPeriods = ["month", "year"] as const;
export type BillingPeriod = (typeof billingPeriods)[number];

export const subscriptionStatuses = ["active", "grace", "expired", "revoked"] as const;
export type SubscriptionStatus = (typeof subscriptionStatuses)[number];

const planSchema = z.object({
  store: z.enum(stores),
  productId: z.string(),
  period: z.enum(billingPeriods),
  status: z.enum(subscriptionStatuses),
  willRenew: z.boolean(),
});

export const userSchema = z
  .object({
    id: idField,
    authProvider: z.enum(authProviders),
    email: z.string().nullable(),
    createdAt: instantField,
    tier: tierField,
    tierExpiresAt: instantField.nullable(),
    plan: planSchema.nullable().describe("The subscription that grants the tier."),
    timezone: z.string(),
    locale: z.string(),
    accountToken: idField.describe("Handed to the store, to tie a purchase to this member."),
  })
  .meta({ id: "User" });

export const preferencesSchema = z.object({
  timezone: timezoneField.optional(),
  locale: localeField.optional(),
});

export const signInSchema = preferencesSchema.extend({
  identityToken: z.string().min(1).max(8192),
  nonce: z.string().max(256).optional(),
  authorizationCode: z.string().max(1024).optional(),
});

export type User = z.infer<typeof userSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type SignInRequest = z.infer<typeof signInSchema>;
