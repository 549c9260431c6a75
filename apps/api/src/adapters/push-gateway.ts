import type { PushPlatform } from "@brierly/shared/schemas/alert-rule";
import { ANDROID_CHANNEL_ID } from "@brierly/shared/schemas/message";
import { z } from "zod";

import type { Clock } from "../clock";
import type { Settings } from "../settings";
import { createUpstream } from "./upstream";

export const PUSHES_PER_CALL = 100;

export interface Push {
  messageId: number;
  token: string;
  platform: PushPlatform;
  title: string;
  body: string;
  path: string;
}

export type PushResult = "sent" | "dead-token" | "try-again" | "refused";

/** A gorush server in its synchronous mode. */
export interface PushGateway {
  /** One call, of at most `PUSHES_PER_CALL`. Answers with each push's result, in their order. */
  send(pushes: readonly Push[]): Promise<PushResult[]>;
}

/** `BadDeviceToken` is not among them, since a gateway set to the wrong environment causes it too. */
const DEAD_TOKEN = /Unregistered|Requested entity was not found/i;
const PASSING_FAULT =
  /unavailable|internal|TooManyRequests|Shutdown|quota|capacity|timeout|deadline|connection|dial tcp|EOF/i;

const failureSchema = z.object({
  type: z.string(),
  notif_id: z.string().optional(),
  error: z.string().default(""),
});
const answerSchema = z.object({ logs: z.array(failureSchema).nullish() });

/**
 * expo-notifications reads a push's data from `body`: an object on iOS, and JSON text on Android.
 * The collapse id and the tag make a push that is sent twice show once.
 */
function platformFields({ platform, messageId, path }: Push, bundleId: string): object {
  if (platform === "ios") {
    return {
      platform: 1,
      topic: bundleId,
      push_type: "alert",
      sound: "default",
      collapse_id: String(messageId),
      "thread-id": path,
      data: { body: { path, messageId } },
    };
  }
  const notification = { channel_id: ANDROID_CHANNEL_ID, tag: String(messageId) };
  return {
    platform: 2,
    android: { priority: "high", notification },
    data: { body: JSON.stringify({ path, messageId }) },
  };
}

function resultOf(error: string | undefined): PushResult {
  if (error === undefined) return "sent";
  if (DEAD_TOKEN.test(error)) return "dead-token";
  return PASSING_FAULT.test(error) ? "try-again" : "refused";
}

export function createPushGateway(settings: Settings, clock: Clock): PushGateway | null {
  const { PUSH_GATEWAY_URL: address, PUSH_TIMEOUT_MS: timeoutMs, APP_BUNDLE_ID } = settings;
  if (!address) return null;
  const upstream = createUpstream({ name: "The push gateway", clock, timeoutMs });

  return {
    async send(pushes) {
      const notifications = pushes.map((push, position) => ({
        notif_id: String(position),
        tokens: [push.token],
        title: push.title,
        message: push.body,
        priority: "high",
        ...platformFields(push, APP_BUNDLE_ID),
      }));
      const answer = await upstream.call(`${address}/api/push`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ notifications }),
      });

      const logs = upstream.expect(answer, answerSchema).logs ?? [];
      const failures = logs.filter(({ type }) => type === "failed-push");
      const errors = new Map(failures.map((failure) => [failure.notif_id, failure.error]));
      return notifications.map(({ notif_id }) => resultOf(errors.get(notif_id)));
    },
  };
}
