import { exportPKCS8, generateKeyPair } from "jose";
import { expect, it } from "vitest";

import { createGooglePlay } from "../adapters/stores/google-play";
import { systemClock } from "../clock";
import { parseEnvironment } from "./environment";
import { membershipSettings } from "./membership";

const read = (environment) => parseEnvironment(membershipSettings, environment);

it("reads a key whose line breaks are written as \\n", async () => {
  const { privateKey } = await generateKeyPair("ES256", { extractable: true });
  const onOneLine = (await exportPKCS8(privateKey)).replaceAll("\n", "\\n");
  expect(read({ APPLE_PRIVATE_KEY: onOneLine }).APPLE_PRIVATE_KEY.asymmetricKeyType).toBe("ec");
});

it("names a key that it cannot read, without repeating it", () => {
  expect(() => read({ PLAY_PRIVATE_KEY: "half a secret" })).toThrow(
    /:\n {2}PLAY_PRIVATE_KEY: must be a private key in PEM form$/,
  );
});

it("refuses a store that is only half set up", () => {
  const settings = read({ PLAY_CLIENT_EMAIL: "server@example.com" });
  expect(() => createGooglePlay(settings, systemClock)).toThrow("Set PLAY_PRIVATE_KEY too");
});
