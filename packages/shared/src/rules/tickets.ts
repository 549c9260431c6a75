import type { Ticket } from "../schemas/ticket";
import { hasFeature, type Tier } from "../tiers";
import { HOUR_MS } from "./days";

export const PRIORITY_REPLY_HOURS = 24;

export function dueTimeFor(tier: Tier, createdAt: Date): Date | null {
  if (!hasFeature(tier, "prioritySupport")) return null;
  return new Date(createdAt.getTime() + PRIORITY_REPLY_HOURS * HOUR_MS);
}

/** A ticket keeps its due time for good, but the countdown ends with the first reply. */
export function runningDeadline(
  ticket: Pick<Ticket, "status" | "dueBy" | "answeredAt">,
): string | null {
  return ticket.status === "open" && ticket.answeredAt === null ? ticket.dueBy : null;
}
