import { Platform } from "react-native";
import { z } from "zod";

export interface BuildSettings {
  apiUrl: string;
  appleServicesId: string;
  googleClientId: string;
}

const clientId = z.string("must be set").min(1, "must be set");

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/, error: "must be an https address" }),
  EXPO_PUBLIC_APPLE_SERVICES_ID: clientId,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: clientId,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: clientId,
});

export function readBuildSettings(): BuildSettings {
  // The bundler fills in only variables that are spelt out like this.
  const { data, error } = environmentSchema.safeParse({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_APPLE_SERVICES_ID: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  if (error)
    throw new Error(`Correct apps/mobile/.env and build again.\n${z.prettifyError(error)}`);

  return {
    apiUrl: data.EXPO_PUBLIC_API_URL,
    appleServicesId: data.EXPO_PUBLIC_APPLE_SERVICES_ID,
    googleClientId:
      Platform.OS === "ios"
        ? data.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
        : data.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  };
}
