import { exec } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const CONSOLE_FOLDER = fileURLToPath(new URL("../../apps/console", import.meta.url));

/** Makes the production build, in a process of its own, where the API looks for it. */
export async function buildConsole(): Promise<void> {
  const env = { ...process.env, NODE_ENV: "production" };
  await promisify(exec)("npm run build", { cwd: CONSOLE_FOLDER, env });
}
