import { z } from "zod";

const clientId = z.string("must be set").min(1, "must be set");

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/, error: "must be an https address" }),
  EXPO_PUBLIC_APPLE_SERVICES_ID: clientId,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: clientId,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: clientId,
});

export function checkReleaseEnvironment(environment: object): z.infer<typeof environmentSchema> {
  const { data, error } = environmentSchema.safeParse(environment);
  if (data) return data;
  throw new Error(`Correct apps/mobile/.env and build again.\n${z.prettifyError(error)}`);
}
