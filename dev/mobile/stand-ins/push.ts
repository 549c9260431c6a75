import type { Push, PushMessage, PushPermission } from "@brierly/mobile/lib/services/push";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

const PERMISSION_KEY = "brierly.push-permission";
const TOKEN_KEY = "brierly.push-token";

export interface StandInPush extends Push {
  setPermission(permission: PushPermission): Promise<void>;
  emit(message: PushMessage): void;
}

async function getPermission(): Promise<PushPermission> {
  const saved = await AsyncStorage.getItem(PERMISSION_KEY);
  return saved === "granted" || saved === "denied" ? saved : "undetermined";
}

function setPermission(permission: PushPermission): Promise<void> {
  return AsyncStorage.setItem(PERMISSION_KEY, permission);
}

/** Grants permission when asked, unless it has been told to deny it. */
export function createStandInPush(): StandInPush {
  const listeners = new Set<(message: PushMessage) => void>();

  return {
    getPermission,
    setPermission,

    async requestPermission() {
      if ((await getPermission()) === "undetermined") await setPermission("granted");
      return getPermission();
    },

    async getToken() {
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `stand-in-device-${Date.now()}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return { token, platform: Platform.OS === "android" ? "android" : "ios" };
    },

    release: () => AsyncStorage.removeItem(TOKEN_KEY),

    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    emit(message) {
      for (const listener of listeners) listener(message);
    },
  };
}
