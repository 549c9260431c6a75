import { z } from "zod";

import { instantField } from "./fields";
import { followOutcomes } from "./follow";

export const messageKinds = [
  "kickoff",
  "score",
  "score-removed",
  "period-end",
  "result",
  "result-withdrawn",
  "called-off",
  "injury",
  "shift",
  "summary",
  "support-reply",
] as const;
export type MessageKind = (typeof messageKinds)[number];

/** The app makes this Android channel, and every push names it. */
export const ANDROID_CHANNEL_ID = "alerts";

export const messageSchema = z
  .object({
    id: z.int(),
    kind: z.enum(messageKinds),
    title: z.string().describe("In the member's language, like the body."),
    body: z.string(),
    path: z.string().describe("The screen of the app that it opens."),
    followOutcome: z.enum(followOutcomes).nullable(),
    createdAt: instantField,
    read: z.boolean(),
  })
  .meta({ id: "Message" });

export type Message = z.infer<typeof messageSchema>;
