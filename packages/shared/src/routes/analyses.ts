import { z } from "zod";

import { defineRoute } from "../route";
import { analysisSchema } from "../schemas/analysis";
import { idParams } from "../schemas/fields";
import { quotaSchema } from "../schemas/quota";

/** An analysis has its event's id, for life. */
export const analysisRoutes = {
  read: defineRoute({
    method: "get",
    path: "/analyses/{id}",
    summary: "An unlocked analysis, less what is above the member's tier",
    params: idParams,
    response: z.object({ analysis: analysisSchema }),
    errors: ["locked", "not_generated"],
  }),
  unlock: defineRoute({
    method: "post",
    path: "/analyses/{id}/unlock",
    summary: "Unlock an analysis; doing so again costs nothing",
    params: idParams,
    response: z.object({ analysis: analysisSchema, quota: quotaSchema }),
    errors: ["quota_exhausted", "not_generated"],
  }),
};
