import { z } from "zod";

import { idField, instantField, textField } from "./fields";

export const ticketStatuses = ["open", "answered", "closed"] as const;
export type TicketStatus = (typeof ticketStatuses)[number];

/** In characters, not bytes. */
export const ticketLimits = { subject: 120, message: 2000 } as const;

export const newReplySchema = z.object({ message: textField(ticketLimits.message) });
export const newTicketSchema = z.object({
  subject: textField(ticketLimits.subject),
  ...newReplySchema.shape,
});

export const ticketSchema = z
  .object({
    id: idField,
    number: z.int(),
    userId: idField,
    subject: z.string(),
    message: z.string(),
    priority: z.boolean(),
    status: z.enum(ticketStatuses),
    statusSince: instantField,
    createdAt: instantField,
    dueBy: instantField.nullable().describe("When the first reply to a priority ticket is due."),
    answeredAt: instantField.nullable().describe("When staff first replied."),
  })
  .meta({ id: "Ticket" });

export const ticketReplySchema = z.object({
  id: idField,
  author: z.enum(["member", "staff"]),
  message: z.string(),
  createdAt: instantField,
});

export const ticketThreadSchema = z
  .object({ ...ticketSchema.shape, replies: z.array(ticketReplySchema) })
  .meta({ id: "TicketThread" });
export type NewTicket = z.infer<typeof newTicketSchema>;
export type Ticket = z.infer<typeof ticketSchema>;
export type TicketReply = z.infer<typeof ticketReplySchema>;
export type TicketThread = z.infer<typeof ticketThreadSchema>;
