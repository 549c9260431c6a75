import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { setTimeout as pause } from "node:timers/promises";
import { fileURLToPath } from "node:url";

export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
export const DEV_APP_FOLDER = fileURLToPath(new URL("../mobile", import.meta.url));

const START_CHECK_MS = 500;

/** With these, Expo calls no outside service and opens no window. */
export const quietExpo = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

export interface ExpoOptions {
  port: number;
  /** Absent when the app runs on the fake API. */
  apiPort?: number;
  onNetwork: boolean;
}

export interface ExpoLaunch {
  args: string[];
  environment: Record<string, string>;
}

export interface RunningExpo {
  /** Settles when a browser can open the app. On a network, Expo's QR code says so instead. */
  ready?: Promise<unknown>;
  exited: Promise<unknown>;
  stop(): Promise<unknown>;
}

export function expoLaunch({ port, apiPort, onNetwork }: ExpoOptions): ExpoLaunch {
  const reach = onNetwork ? ["--lan", "--go"] : ["--localhost"];
  return {
    args: ["start", "--port", String(port), ...reach],
    environment: {
      // Expo draws its QR code only in its interactive mode.
      ...(onNetwork ? { EXPO_NO_TELEMETRY: "1" } : quietExpo),
      ...(apiPort ? { EXPO_PUBLIC_API_PORT: String(apiPort) } : { EXPO_PUBLIC_FAKE_API: "1" }),
    },
  };
}

async function fetchOnceUp(url: string): Promise<Response> {
  try {
    return await fetch(url);
  } catch {
    await pause(START_CHECK_MS);
    return fetchOnceUp(url);
  }
}

/** Asks for the app as a browser would, so that it is bundled while the samples load. */
async function bundleAhead(page: Response): Promise<void> {
  const script = (await page.text()).match(/<script src="([^"]+)"/)?.[1];
  if (script) await (await fetch(new URL(script, page.url))).arrayBuffer();
}

export function startExpo(options: ExpoOptions): RunningExpo {
  const { args, environment } = expoLaunch(options);
  const child = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: DEV_APP_FOLDER,
    env: { ...process.env, ...environment },
    stdio: [options.onNetwork ? "inherit" : "ignore", "inherit", "inherit"],
  });
  const exited = once(child, "exit");
  process.on("exit", () => child.kill());

  const pageUrl = `http://localhost:${options.port}/?platform=web`;
  const ready = options.onNetwork ? undefined : fetchOnceUp(pageUrl);
  // Metro reports a failed bundle itself.
  ready?.then(bundleAhead).catch(() => {});

  return {
    ready,
    exited,
    stop() {
      child.kill();
      return exited;
    },
  };
}
