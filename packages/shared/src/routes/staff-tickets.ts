import { z } from "zod";

import { defineRoute } from "../route";
import { idParams, nextCursorField, pageQuery, textField, tierField } from "../schemas/fields";
import { newReplySchema, ticketReplySchema, ticketSchema, ticketStatuses } from "../schemas/ticket";
import { billingPeriods } from "../schemas/user";

/** Counting stops here, so that a backlog cannot slow the queue. */
export const MOST_OVERDUE_COUNTED = 1000;

const queuedTicketSchema = z.object({
  ...ticketSchema.shape,
  email: z.string().nullable(),
  tier: tierField.describe("The member's tier now."),
  period: z.enum(billingPeriods).nullable(),
});

const signedReplySchema = ticketReplySchema.extend({ staffName: z.string().nullable() });
const staffThreadSchema = queuedTicketSchema.extend({ replies: z.array(signedReplySchema) });

const ticketCountsSchema = z.object({
  open: z.int(),
  answered: z.int(),
  closed: z.int(),
  overdue: z.int().max(MOST_OVERDUE_COUNTED),
});

const seenSchema = z.object({
  seenReplies: z
    .int()
    .min(0)
    .describe("How many replies the agent has read. If there are more, the call is refused."),
});

export type QueuedTicket = z.infer<typeof queuedTicketSchema>;
export type SignedReply = z.infer<typeof signedReplySchema>;
export type StaffThread = z.infer<typeof staffThreadSchema>;
export type TicketCounts = z.infer<typeof ticketCountsSchema>;

const ticketPage = z.object({ tickets: z.array(queuedTicketSchema), nextCursor: nextCursorField });
const threadAnswer = z.object({ ticket: staffThreadSchema });
const change = {
  method: "post",
  access: "agent",
  params: idParams,
  response: threadAnswer,
  errors: ["not_found", "conflict"],
} as const;

export const staffTicketRoutes = {
  queue: defineRoute({
    method: "get",
    path: "/staff/tickets",
    summary: "Open tickets by due time, or the others newest first",
    access: "agent",
    query: pageQuery.extend({ status: z.enum(ticketStatuses).default("open") }),
    response: ticketPage,
  }),
  counts: defineRoute({
    method: "get",
    path: "/staff/ticket-counts",
    summary: "How many tickets there are of each status",
    access: "agent",
    response: ticketCountsSchema,
  }),
  search: defineRoute({
    // A POST keeps email addresses out of the logs of proxies.
    method: "post",
    path: "/staff/ticket-search",
    summary: "Find tickets by number or exact email",
    access: "agent",
    query: pageQuery,
    body: z.object({ text: textField(320) }),
    response: ticketPage,
  }),
  read: defineRoute({
    method: "get",
    path: "/staff/tickets/{id}",
    summary: "A ticket with its replies",
    access: "agent",
    params: idParams,
    response: threadAnswer,
    errors: ["not_found"],
  }),
  reply: defineRoute({
    ...change,
    path: "/staff/tickets/{id}/replies",
    summary: "Answer a ticket",
    body: newReplySchema.extend(seenSchema.shape),
  }),
  close: defineRoute({
    ...change,
    path: "/staff/tickets/{id}/close",
    summary: "Close a ticket",
    body: seenSchema,
  }),
  reopen: defineRoute({
    ...change,
    path: "/staff/tickets/{id}/reopen",
    summary: "Put a ticket back in the queue",
  }),
};
