import type { Api } from "@brierly/api-client/api";
import type { PushMessage } from "@brierly/mobile/lib/services/push";
import { defineRoute } from "@brierly/shared/route";
import { z } from "zod";

import type { StandInPush } from "./push";

const CHECK_EVERY_MS = 2000;

const pushesRoute = defineRoute({
  method: "get",
  path: "/dev/pushes",
  summary: "What the stand-in gateway received for a device",
  access: "public",
  query: z.object({ token: z.string() }),
  response: z.object({
    pushes: z.array(
      z.object({
        title: z.string(),
        message: z.string(),
        data: z.object({ body: z.union([z.string(), z.record(z.string(), z.unknown())]) }),
        receivedAt: z.number(),
      }),
    ),
  }),
});

type GatewayPush = z.infer<typeof pushesRoute.response>["pushes"][number];

function messageOf({ title, message, data: { body } }: GatewayPush): PushMessage {
  return {
    title,
    body: message,
    data: typeof body === "string" ? JSON.parse(body) : body,
    opened: false,
  };
}

/** Hands this device what the stand-in gateway receives for it. Returns the way to stop. */
export function relayPushes(api: Api, push: StandInPush): () => void {
  let relayedUntil = Date.now();

  async function check(): Promise<void> {
    const device = await push.getToken();
    if (!device) return;
    const { pushes } = await api.call(pushesRoute, { query: { token: device.token } });
    for (const fresh of pushes.filter(({ receivedAt }) => receivedAt > relayedUntil)) {
      relayedUntil = fresh.receivedAt;
      push.emit(messageOf(fresh));
    }
  }

  // The server may be away, and the fake API has no gateway.
  const timer = setInterval(() => void check().catch(() => {}), CHECK_EVERY_MS);
  return () => clearInterval(timer);
}
