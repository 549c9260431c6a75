import type { PurchaseChange } from "@brierly/dev/purchases/routes";
import type { PushMessage, PushPermission } from "@brierly/mobile/lib/services/push";
import { DAY_MS, HOUR_MS } from "@brierly/shared/rules/days";
import type { Store } from "@brierly/shared/schemas/user";

import type { PurchaseOutcome } from "../stand-ins/billing";
import type { Option } from "./controls";

export const storeOptions: Option<Store>[] = [
  { label: "App Store", value: "apple" },
  { label: "Google Play", value: "google" },
];

export const outcomeOptions: Option<PurchaseOutcome>[] = [
  { label: "Succeed", value: "success" },
  { label: "Are cancelled", value: "cancel" },
  { label: "Fail", value: "failure" },
  { label: "Are paid but not verified", value: "unverified" },
];

export const subscriptionChanges: Option<PurchaseChange>[] = [
  { label: "Stop renewing", value: { willRenew: false } },
  { label: "Grace", value: { status: "grace" } },
  { label: "Resume", value: { status: "active" } },
  { label: "Expire", value: { status: "expired" } },
  { label: "Refund", value: { status: "revoked" } },
];

export const permissionOptions: Option<PushPermission>[] = [
  { label: "Not asked", value: "undetermined" },
  { label: "Granted", value: "granted" },
  { label: "Denied", value: "denied" },
];

export const testPushes: Option<PushMessage>[] = [
  {
    label: "Send a test message",
    value: {
      title: "Test message",
      body: "Tap to open the inbox.",
      data: { path: "/inbox" },
      opened: false,
    },
  },
];

export const timeJumps: Option<number>[] = [
  { label: "+1 hour", value: HOUR_MS },
  { label: "+1 day", value: DAY_MS },
  { label: "+7 days", value: 7 * DAY_MS },
  { label: "+31 days", value: 31 * DAY_MS },
];
