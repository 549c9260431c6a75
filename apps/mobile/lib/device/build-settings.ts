import { Platform } from "react-native";

import { checkReleaseEnvironment } from "./release-environment";

export interface BuildSettings {
  apiUrl: string;
  appleServicesId: string;
  googleClientId: string;
}

export function readBuildSettings(): BuildSettings {
  // The bundler fills in only variables that are spelt out like this.
  const data = checkReleaseEnvironment({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_APPLE_SERVICES_ID: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });

  return {
    apiUrl: data.EXPO_PUBLIC_API_URL,
    appleServicesId: data.EXPO_PUBLIC_APPLE_SERVICES_ID,
    googleClientId:
      Platform.OS === "ios"
        ? data.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
        : data.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  };
}
