import type { Api } from "@brierly/api-client/api";
import { createHttpApi } from "@brierly/api-client/http-api";
import { createFakeApi } from "@brierly/dev/fake-api/fake-api";
import Constants from "expo-constants";
import { Platform } from "react-native";

declare global {
  /** Set by a browser test, whose server has a port of its own. */
  var BRIERLY_API_URL: string | undefined;
}

function metroHost(): string {
  if (Platform.OS === "web") return location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

function createDevApi(): Api {
  if (globalThis.BRIERLY_API_URL) return createHttpApi({ baseUrl: globalThis.BRIERLY_API_URL });
  if (process.env.EXPO_PUBLIC_FAKE_API === "1") return createFakeApi();
  const port = process.env.EXPO_PUBLIC_API_PORT ?? "3000";
  return createHttpApi({ baseUrl: `http://${metroHost()}:${port}` });
}

export const api = createDevApi();
