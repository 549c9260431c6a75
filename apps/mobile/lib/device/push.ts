import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Push, PushMessage } from "../services/push";

function messageOf({ request }: Notifications.Notification, opened: boolean): PushMessage {
  const { title, body, data } = request.content;
  return { title: title ?? "", body: body ?? "", data: data ?? {}, opened };
}

export const devicePush: Push = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

  async getToken() {
    const native = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return (
      native && { token: String(native.data), platform: Platform.OS === "ios" ? "ios" : "android" }
    );
  },

  onReceive(listener) {
    const arrivals = Notifications.addNotificationReceivedListener((notification) => {
      listener(messageOf(notification, false));
    });
    const taps = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
      listener(messageOf(notification, true));
    });
    return () => {
      arrivals.remove();
      taps.remove();
    };
  },
};
