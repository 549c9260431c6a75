import { z } from "zod";

import { defineRoute } from "../route";

const page = {
  method: "get",
  access: "public",
  query: z.object({
    lang: z.string().max(35).optional().describe("The browser's language unless given."),
  }),
  response: z.string(),
  textResponse: "text/html",
} as const;

export const pageRoutes = {
  privacy: defineRoute({ ...page, path: "/privacy", summary: "The privacy notice" }),
  terms: defineRoute({ ...page, path: "/terms", summary: "The terms of use" }),
  deletion: defineRoute({ ...page, path: "/delete-account", summary: "How to delete an account" }),
};

export type PageName = keyof typeof pageRoutes;

export const pageNames = Object.keys(pageRoutes) as PageName[];
