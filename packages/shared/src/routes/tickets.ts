import { z } from "zod";

import { defineRoute } from "../route";
import { idParams, nextCursorField, pageQuery } from "../schemas/fields";
import {
  newReplySchema,
  newTicketSchema,
  ticketSchema,
  ticketThreadSchema,
} from "../schemas/ticket";

const threadAnswer = z.object({ ticket: ticketThreadSchema });

export const ticketRoutes = {
  create: defineRoute({
    method: "post",
    path: "/tickets",
    summary: "Write to support",
    body: newTicketSchema,
    response: threadAnswer,
  }),
  list: defineRoute({
    method: "get",
    path: "/tickets",
    summary: "The member's tickets, newest first",
    query: pageQuery,
    response: z.object({ tickets: z.array(ticketSchema), nextCursor: nextCursorField }),
  }),
  read: defineRoute({
    method: "get",
    path: "/tickets/{id}",
    summary: "A ticket with its replies",
    params: idParams,
    response: threadAnswer,
    errors: ["not_found"],
  }),
  reply: defineRoute({
    method: "post",
    path: "/tickets/{id}/replies",
    summary: "Add to a ticket, which opens it again",
    params: idParams,
    body: newReplySchema,
    response: threadAnswer,
    errors: ["not_found", "conflict"],
  }),
};
