import { Hono } from "hono";
import { z } from "zod";

import { createInterference, type Interference } from "./interference";
import type { StandIn } from "./stand-in";

const MOST_IN_A_CALL = 100;
const MOST_REMEMBERED = 10_000;
const platforms = { 1: "ios", 2: "android" } as const;

const common = z.looseObject({
  notif_id: z.string().optional(),
  tokens: z.array(z.string().min(1)).min(1),
  title: z.string(),
  message: z.string(),
});

// On Android a topic would mean a broadcast, and FCM takes only text as data.
const notificationSchema = z.discriminatedUnion("platform", [
  common.extend({ platform: z.literal(1), topic: z.string() }),
  common.extend({
    platform: z.literal(2),
    topic: z.never().optional(),
    data: z.record(z.string(), z.string()),
  }),
]);
const requestSchema = z.object({
  notifications: z.array(notificationSchema).min(1).max(MOST_IN_A_CALL),
});

/** A notification as it came, once for each of its tokens. */
export type ReceivedPush = z.infer<typeof notificationSchema> & {
  token: string;
  receivedAt: number;
};

export interface StandInGateway extends StandIn {
  /** The latest pushes, oldest first. */
  received: ReceivedPush[];
  /** The error with which Apple or Google turns down each of these tokens. */
  failingTokens: Map<string, string>;
  interfere: Interference["set"];
}

/** Plays gorush in its synchronous mode. */
export function createStandInGateway(): StandInGateway {
  const interference = createInterference();
  const received: ReceivedPush[] = [];
  const failingTokens = new Map<string, string>();

  function failureLog({ notif_id, platform, token, message }: ReceivedPush): object[] {
    const error = failingTokens.get(token);
    if (error === undefined) return [];
    const masked = "*".repeat(token.length);
    return [
      {
        notif_id,
        type: "failed-push",
        platform: platforms[platform],
        token: masked,
        message,
        error,
      },
    ];
  }

  const service = new Hono().post("/gorush/api/push", interference.middleware, async (context) => {
    const request = requestSchema.safeParse(await context.req.json());
    if (!request.success) {
      return context.json({ code: 400, message: z.prettifyError(request.error) }, 400);
    }
    const pushes = request.data.notifications.flatMap((notification) =>
      notification.tokens.map((token) => ({ token, receivedAt: Date.now(), ...notification })),
    );
    received.push(...pushes);
    received.splice(0, received.length - MOST_REMEMBERED);
    return context.json({ success: "ok", counts: pushes.length, logs: pushes.flatMap(failureLog) });
  });

  const controls = new Hono().get("/dev/pushes", (context) => {
    const wanted = context.req.query("token");
    return context.json({ pushes: received.filter(({ token }) => !wanted || token === wanted) });
  });

  return {
    service,
    controls,
    received,
    failingTokens,
    interfere: interference.set,
    environment: (serviceUrl) => ({ PUSH_GATEWAY_URL: `${serviceUrl}/gorush` }),
  };
}
