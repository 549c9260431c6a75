import { z } from "zod";

import { defineRoute, type RouteAnswer } from "../route";
import {
  accuracyMonthSchema,
  accuracyTotalSchema,
  monthField,
  pastForecastSchema,
} from "../schemas/accuracy";
import { nextCursorField, pageQuery, sportField } from "../schemas/fields";

const sportQuery = z.object({ sport: sportField.optional() });
const forecastsQuery = sportQuery.extend({
  month: monthField.optional().describe("The last twelve months unless given."),
});

export const accuracyRoutes = {
  read: defineRoute({
    method: "get",
    path: "/accuracy",
    summary: "Twelve months of forecasts against results, published and back-tested ones apart",
    feature: "accuracy",
    query: sportQuery,
    response: z.object({
      period: z.array(monthField).describe("This month and the eleven before it, oldest first."),
      months: z.array(accuracyMonthSchema).describe("A month with no forecasts is left out."),
      totals: z.array(accuracyTotalSchema).describe("The whole period, published forecasts first."),
    }),
  }),
  forecasts: defineRoute({
    method: "get",
    path: "/accuracy/forecasts",
    summary: "The forecasts behind the figures, each as it stood at the start, latest day first",
    feature: "accuracy",
    query: forecastsQuery.extend(pageQuery.shape),
    response: z.object({ forecasts: z.array(pastForecastSchema), nextCursor: nextCursorField }),
  }),
  csv: defineRoute({
    method: "get",
    path: "/accuracy/forecasts.csv",
    summary: "The same forecasts as one CSV file",
    feature: "accuracy",
    rateGroup: "costly",
    query: forecastsQuery,
    response: z.string(),
    textResponse: "text/csv",
    timeoutMs: 120_000,
  }),
};

export type Accuracy = RouteAnswer<typeof accuracyRoutes.read>;
export type ForecastsQuery = z.infer<typeof forecastsQuery>;
