import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { loadEnvironment } from "@brierly/api/settings/environment";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

const USUAL_PLACES = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/snap/bin/chromium",
  "C:\\Program Files\\Chromium\\Application\\chrome.exe",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

export function findChromium() {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found =
    loadEnvironment().CHROMIUM_PATH ??
    [...onPath, ...USUAL_PLACES].find((path) => existsSync(path));
  if (!found) throw new Error("Chromium was not found: install it, or set CHROMIUM_PATH in .env.");
  return found;
}
