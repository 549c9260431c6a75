import { z } from "zod";

import { defineRoute } from "../route";
import { nextCursorField, pageQuery } from "../schemas/fields";
import { messageSchema } from "../schemas/message";

export const inboxRoutes = {
  list: defineRoute({
    method: "get",
    path: "/inbox",
    summary: "The member's messages, newest first",
    query: pageQuery,
    response: z.object({ messages: z.array(messageSchema), nextCursor: nextCursorField }),
  }),
  unread: defineRoute({
    method: "get",
    path: "/inbox/unread",
    summary: "How many messages are unread",
    response: z.object({ unread: z.int() }),
  }),
  markRead: defineRoute({
    method: "post",
    path: "/inbox/{id}/read",
    summary: "Mark a message as read",
    params: z.object({ id: z.coerce.number<number>().int().positive() }),
    errors: ["not_found"],
  }),
  markAllRead: defineRoute({
    method: "post",
    path: "/inbox/read",
    summary: "Mark every message as read, except those that came after the latest one seen",
    body: z.object({ upToId: z.int().positive() }),
  }),
};
