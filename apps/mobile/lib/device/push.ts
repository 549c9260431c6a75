import { resources } from "@brierly/locales";
import { languageOf } from "@brierly/shared/languages";
import { ANDROID_CHANNEL_ID } from "@brierly/shared/schemas/message";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { deviceLocale } from "../i18n/device-settings";
import type { Push, PushMessage, PushPermission } from "../services/push";

const ASKED_KEY = "brierly.push-asked";

const whileAppIsOpen: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a notification without sound.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function messageOf({ request }: Notifications.Notification, opened: boolean): PushMessage {
  const { title, body, data } = request.content;
  return { title: title ?? "", body: body ?? "", data: data ?? {}, opened };
}

/** Android asks for permission only once the app has a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: resources[languageOf(deviceLocale())].alerts.title,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // From Android 13, an app that has never asked is reported as denied.
  const isUnasked = status === "denied" && canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY));
  return isUnasked ? "undetermined" : status;
}

/** Includes the tap that launched the app, which came before anyone could listen. */
function listenForTaps(listener: (message: PushMessage) => void): Notifications.EventSubscription {
  let lastTapped: string | undefined;

  function onTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    if (notification.request.identifier === lastTapped) return;
    lastTapped = notification.request.identifier;
    listener(messageOf(notification, true));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(onTap);
  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) onTap(launchTap);
  return subscription;
}

/** It uses the device's own APNs or FCM token, so nothing passes through Expo's push service. */
export const devicePush: Push = {
  getPermission,

  async requestPermission() {
    await ensureChannel();
    const { status } = await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(ASKED_KEY, "yes");
    return status;
  },

  async getToken() {
    await ensureChannel();
    // It throws in Expo Go, and on a device without Google's services.
    const native = await Notifications.getDevicePushTokenAsync().catch(() => null);
    const platform = Platform.OS === "ios" ? "ios" : "android";
    return native && { token: String(native.data), platform };
  },

  async release() {
    // Android needs the network to give up its token, which must not keep the tray from clearing.
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  onReceive(listener) {
    Notifications.setNotificationHandler({ handleNotification: async () => whileAppIsOpen });
    const arrivals = Notifications.addNotificationReceivedListener((notification) => {
      listener(messageOf(notification, false));
    });
    const taps = listenForTaps(listener);
    return () => {
      arrivals.remove();
      taps.remove();
    };
  },
};
