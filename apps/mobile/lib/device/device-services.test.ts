import { hash } from "node:crypto";

import { signInAsync } from "expo-apple-authentication";
import { File } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import appConfig from "../../app.json";
import { redirectSystemPath } from "../../app/+native-intent";
import { readBuildSettings } from "./build-settings";
import { createDeviceServices } from "./device-services";
import { returnLinks } from "./return-links";

jest.mock("expo-notifications", () => ({ setNotificationHandler() {} }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const { signIn, sessionStore, sharing } = createDeviceServices({
  apiUrl: "https://api.brierly.test/",
  appleServicesId: "app.brierly.web",
  googleClientId: "google-client",
});

/** The provider's page sends the browser back with these fields and the request's own state. */
function browserReturns(fields: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnLink) => {
    const state = new URL(url).searchParams.get("state");
    return { type: "success", url: `${returnLink}?${new URLSearchParams({ state, ...fields })}` };
  });
}

function visitedPage() {
  const [address] = jest.mocked(openAuthSessionAsync).mock.lastCall;
  const url = new URL(address);
  return { address: url.origin + url.pathname, query: Object.fromEntries(url.searchParams) };
}

function describeAppleOnIos() {
  it("uses the system's sheet, showing Apple only the nonce's hash", async () => {
    jest
      .mocked(signInAsync)
      .mockResolvedValue({ identityToken: "token", authorizationCode: "code" });
    const identity = await signIn.identify("apple");

    expect(identity).toMatchObject({ identityToken: "token", authorizationCode: "code" });
    expect(signInAsync).toHaveBeenLastCalledWith({
      nonce: hash("sha256", identity.nonce),
      requestedScopes: [1],
    });
  });

  it("tells a cancellation from a failure", async () => {
    const failWith = (code) =>
      jest.mocked(signInAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
    failWith("ERR_REQUEST_CANCELED");
    expect(await signIn.identify("apple")).toBeNull();

    failWith("ERR_REQUEST_FAILED");
    await expect(signIn.identify("apple")).rejects.toThrow("ERR_REQUEST_FAILED");
  });
}

function describeAppleOnAndroid() {
  it("uses the web flow through our server, showing Apple only the nonce's hash", async () => {
    browserReturns({ id_token: "token", code: "code" });
    const identity = await signIn.identify("apple");

    expect(identity).toMatchObject({ identityToken: "token", authorizationCode: "code" });
    expect(visitedPage()).toEqual({
      address: "https://appleid.apple.com/auth/authorize",
      query: {
        client_id: "app.brierly.web",
        redirect_uri: "https://api.brierly.test/auth/apple/callback",
        response_type: "code id_token",
        response_mode: "form_post",
        scope: "email",
        nonce: hash("sha256", identity.nonce),
        state: expect.any(String),
      },
    });
  });

  it("tells a cancellation from an answer to some other request", async () => {
    browserReturns({ error: "user_cancelled_authorize" });
    expect(await signIn.identify("apple")).toBeNull();

    browserReturns({ id_token: "token", state: "another" });
    await expect(signIn.identify("apple")).rejects.toMatchObject({ code: "state_mismatch" });
  });
}

describe(
  "signing in with Apple",
  Platform.select({ ios: describeAppleOnIos, android: describeAppleOnAndroid }),
);

describe("signing in with Google", () => {
  it("exchanges the code with the verifier of its challenge", async () => {
    browserReturns({ code: "code" });
    const exchange = jest.fn(async () =>
      Response.json({ access_token: "access", id_token: "token" }),
    );
    Object.defineProperty(globalThis, "fetch", { value: exchange });

    const identity = await signIn.identify("google");

    const { query } = visitedPage();
    const [address, request] = exchange.mock.lastCall;
    const form = Object.fromEntries(new URLSearchParams(request.body));
    expect(identity).toEqual({ identityToken: "token", nonce: query.nonce });
    expect(query).toMatchObject({ client_id: "google-client", scope: "openid email" });
    expect(address).toBe("https://oauth2.googleapis.com/token");
    expect(form).toMatchObject({
      code: "code",
      client_id: "google-client",
      redirect_uri: query.redirect_uri,
    });
    expect(hash("sha256", form.code_verifier, "base64url")).toBe(query.code_challenge);
  });

  it("tells a cancellation from an answer to some other request", async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: "cancel" });
    expect(await signIn.identify("google")).toBeNull();

    browserReturns({ error: "access_denied" });
    expect(await signIn.identify("google")).toBeNull();

    browserReturns({ code: "code", state: "another" });
    await expect(signIn.identify("google")).rejects.toMatchObject({ code: "state_mismatch" });
  });
});

describe("links", () => {
  it.each(Object.values(returnLinks))("%s reaches the app but not its router", (link) => {
    expect(appConfig.expo.scheme).toContain(link.split(":")[0]);
    expect(redirectSystemPath({ path: `${link}?code=1` })).toBeNull();
  });

  it("to a screen pass unchanged", () => {
    expect(redirectSystemPath({ path: "brierly://event/1" })).toBe("brierly://event/1");
  });
});

describe("the device's storage", () => {
  it("keeps the session in the keychain, out of backups", async () => {
    await sessionStore.write("secret");
    expect(await sessionStore.read()).toBe("secret");
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      "secret",
      {
        keychainAccessible: "this device only",
      },
    );

    await sessionStore.clear();
    expect(await sessionStore.read()).toBeNull();
  });

  it("shares the latest export, and removes it when the session ends", async () => {
    const file = { name: "export.json", mimeType: "application/json" } as const;
    await sharing.share({ ...file, content: "{}" });
    await sharing.share({ ...file, content: '{"team":"Atlético"}' });

    const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
    expect(options).toEqual({ mimeType: "application/json", UTI: "public.json" });
    expect(await new File(uri).text()).toBe('{"team":"Atlético"}');

    await sessionStore.clear();
    expect(new File(uri).exists).toBe(false);
  });
});

describe("a release's settings", () => {
  beforeEach(() => {
    Object.assign(process.env, {
      EXPO_PUBLIC_API_URL: "https://api.brierly.test",
      EXPO_PUBLIC_APPLE_SERVICES_ID: "app.brierly.web",
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "ios-client",
      EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: "android-client",
    });
  });

  it("take the platform's own Google client", () => {
    expect(readBuildSettings().googleClientId).toBe(`${Platform.OS}-client`);
  });

  it.each(["http://api.brierly.test", "http://localhost:3000", "api.brierly.test", ""])(
    "refuse the address %p",
    (address) => {
      process.env.EXPO_PUBLIC_API_URL = address;
      expect(readBuildSettings).toThrow("must be an https address");
    },
  );
});
