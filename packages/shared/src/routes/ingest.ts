import { limits } from "../limits";
import { defineRoute } from "../route";
import { feedSchema } from "../schemas/feed";
import { importReportSchema } from "../schemas/import-report";

export const ingestRoute = defineRoute({
  method: "post",
  path: "/ingest",
  summary: "Send fixtures, live updates, results and injuries",
  access: "feed",
  rateGroup: "feed",
  maxBodyBytes: limits.feedBodyBytes,
  body: feedSchema,
  response: importReportSchema,
  errors: ["conflict"],
});
