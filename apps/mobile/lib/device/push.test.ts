import { ANDROID_CHANNEL_ID } from "@brierly/shared/schemas/message";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AndroidImportance } from "expo-notifications";
import { Platform } from "react-native";

import { devicePush } from "./push";

// The library's own JavaScript runs here. Only its native modules are played.
jest.mock("expo-notifications/build/NotificationsEmitterModule", () => mockEmittingModule());
jest.mock("expo-notifications/build/NotificationsHandlerModule", () => mockEmittingModule());
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/PushTokenManager", () => ({
  getDevicePushTokenAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  addListener() {},
}));
jest.mock("expo-notifications/build/NotificationPermissionsModule", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
jest.mock("expo-notifications/build/NotificationPresenterModule", () => ({
  dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

function mockEmittingModule() {
  const { EventEmitter } = globalThis.expo;
  const module = Object.assign(new EventEmitter(), {
    __expo_module_name__: "Notifications",
    lastResponse: null,
    getLastNotificationResponse: () => module.lastResponse,
    clearLastNotificationResponse: () => (module.lastResponse = null),
    handleNotificationAsync: jest.fn(),
  });
  return module;
}

const native = (name: string) => jest.requireMock(`expo-notifications/build/${name}`);
const emitter = native("NotificationsEmitterModule");
const handler = native("NotificationsHandlerModule");
const permissions = native("NotificationPermissionsModule");
const channels = native("NotificationChannelManager");
const tokens = native("PushTokenManager");

const data = { path: "/event/1", messageId: 7 };
const message = { title: "Kickoff", body: "It has started.", data };

/** As each platform's native code hands over the server's push. */
function nativeNotification(identifier: string) {
  const payload = Platform.OS === "ios" ? { data } : { dataString: JSON.stringify(data) };
  return {
    request: { identifier, content: { title: message.title, body: message.body, ...payload } },
  };
}

function systemSays(status: string, canAskAgain: boolean) {
  permissions.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  permissions.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain });
}

beforeEach(() => AsyncStorage.clear());

it.each([
  ["granted", true, "granted"],
  ["undetermined", true, "undetermined"],
  ["denied", false, "denied"],
])("reports the system's %s", async (status, canAskAgain, permission) => {
  systemSays(status, canAskAgain);
  expect(await devicePush.getPermission()).toBe(permission);
});

it("takes a denial for the member's own only once they have been asked", async () => {
  systemSays("denied", true);
  expect(await devicePush.getPermission()).toBe("undetermined");
  expect(await devicePush.requestPermission()).toBe("denied");
  expect(await devicePush.getPermission()).toBe("denied");
});

it("gives the native token, with a channel on Android, and none where there is no token", async () => {
  tokens.getDevicePushTokenAsync.mockResolvedValueOnce("native token");
  expect(await devicePush.getToken()).toEqual({ token: "native token", platform: Platform.OS });
  expect(channels.setNotificationChannelAsync.mock.lastCall).toEqual(
    Platform.select({
      android: [ANDROID_CHANNEL_ID, { name: "Alerts", importance: AndroidImportance.HIGH }],
    }),
  );

  tokens.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("No Google services."));
  expect(await devicePush.getToken()).toBeNull();
});

it("shows a push that arrives in the open app, and reports it and its tap until told to stop", async () => {
  const listener = jest.fn();
  const notification = nativeNotification("first");
  const stop = devicePush.onReceive(listener);
  handler.emit("onHandleNotification", { id: "first", notification });
  emitter.emit("onDidReceiveNotification", notification);
  emitter.emit("onDidReceiveNotificationResponse", { notification });
  stop();
  emitter.emit("onDidReceiveNotification", nativeNotification("second"));

  await new Promise(setImmediate);
  expect(listener.mock.calls.flat()).toEqual([
    { ...message, opened: false },
    { ...message, opened: true },
  ]);
  expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
    "first",
    expect.objectContaining({ shouldShowBanner: true }),
  );
});

it("reports the tap that launched the app, once", () => {
  const listener = jest.fn();
  const response = { notification: nativeNotification("launch") };
  emitter.lastResponse = response;

  const stop = devicePush.onReceive(listener);
  emitter.emit("onDidReceiveNotificationResponse", response);
  stop();
  devicePush.onReceive(listener)();
  expect(listener.mock.calls.flat()).toEqual([{ ...message, opened: true }]);
});

it("clears the tray on release, even when the token cannot be given up", async () => {
  const { unregisterForNotificationsAsync } = native("PushTokenManager");
  unregisterForNotificationsAsync.mockRejectedValue(new Error("SERVICE_NOT_AVAILABLE"));

  await devicePush.release();

  expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(native("NotificationPresenterModule").dismissAllNotificationsAsync).toHaveBeenCalledTimes(
    1,
  );
});
