import type { Feature, Tier } from "@brierly/shared/tiers";
import { router } from "expo-router";

/** Why the Paywall opened: the week's quota, a feature, or the tier that opens a block. */
export type PaywallReason = "quota" | Feature | Tier;

export function eventPath(eventId: string): string {
  return `/event/${eventId}`;
}

/** `next` is the path that the member wanted, to land on afterwards. */
export function openPaywall(reason?: PaywallReason, next?: string): void {
  router.navigate({
    pathname: "/paywall",
    params: { ...(reason && { reason }), ...(next && { next }) },
  });
}

export function openSignIn(next?: string): void {
  router.navigate({ pathname: "/welcome", params: next ? { next } : {} });
}

/** A screen opened by a link may have nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Leaves this screen for `next`. A link can set `next`, so only a path of our own is followed. */
export function continueTo(next: unknown): void {
  if (typeof next === "string" && /^\/(?![/\\])/.test(next)) router.dismissTo(next);
  else goBack();
}
