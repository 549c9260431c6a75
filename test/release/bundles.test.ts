import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { EXPO_CLI, quietExpo } from "@brierly/dev/runner/expo";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

const APP_FOLDER = fileURLToPath(new URL("../../apps/mobile", import.meta.url));
const API_URL = "https://api.brierly.test";
const EXPORT_TIMEOUT_MS = 900_000;

const STAND_IN_TEXTS = [
  "/dev/identity-token",
  "/dev/purchases",
  "/dev/clock",
  "dev-feed-key",
  "fake-api",
  "test login",
  "stand-in-device",
  "BRIERLY_API_URL",
  "brierly.session",
];

const settings = {
  EXPO_PUBLIC_API_URL: API_URL,
  EXPO_PUBLIC_APPLE_SERVICES_ID: "app.brierly.web",
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "ios-client",
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: "android-client",
};

let output: string;

function exportRelease(changes = {}) {
  // Plain text is quicker to make and to search, and minifying could only take things out.
  const options = ["--no-bytecode", "--no-minify", "--source-maps", "--output-dir", output];
  return promisify(execFile)(process.execPath, [EXPO_CLI, "export", ...options], {
    cwd: APP_FOLDER,
    env: { ...process.env, ...quietExpo, NODE_ENV: "production", ...settings, ...changes },
  });
}

beforeAll(async () => {
  output = await mkdtemp(join(tmpdir(), "brierly-bundles-"));
  await exportRelease();
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(output, { recursive: true, force: true }));

async function readBundle(platform: string, suffix = "") {
  const { fileMetadata } = JSON.parse(await readFile(join(output, "metadata.json"), "utf8"));
  return readFile(join(output, fileMetadata[platform].bundle + suffix), "utf8");
}

it(
  "stops a build with an http address or a missing setting, and names both",
  async () => {
    const build = exportRelease({
      EXPO_PUBLIC_API_URL: "http://api.brierly.test",
      EXPO_PUBLIC_APPLE_SERVICES_ID: "",
    });
    await expect(build).rejects.toThrow(/must be an https address.*EXPO_PUBLIC_APPLE_SERVICES_ID/s);
  },
  EXPORT_TIMEOUT_MS,
);

describe.each(["ios", "android"])("the %s release", (platform) => {
  it("is built from the real services and from no development, test or server file", async () => {
    const { sources } = JSON.parse(await readBundle(platform, ".map"));
    const ours = sources
      .map((path: string) => path.replaceAll("\\", "/"))
      .filter((path: string) => !path.includes("node_modules/"));
    const unwanted =
      /(^|\/)(dev|test|bench|apps\/api|packages\/(models|analysis|importers))\/|\.test\./;

    expect(ours).toContainEqual(expect.stringContaining("lib/device/device-services.ts"));
    expect(ours).toContainEqual(expect.stringContaining("events/events-screen.tsx"));
    expect(ours.filter((path: string) => unwanted.test(path))).toEqual([]);
  });

  it("holds the server's address and no stand-in's route, login or key", async () => {
    const code = await readBundle(platform);

    expect([API_URL, ...STAND_IN_TEXTS].filter((text) => code.includes(text))).toEqual([API_URL]);
  });
});
