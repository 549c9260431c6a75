import { exec } from "node:child_process";
import { promisify } from "node:util";

/** Makes the production build, in a process of its own, where the API looks for it. */
export async function buildConsole(): Promise<void> {
  await promisify(exec)("npm run build --workspace @brierly/console");
}
