import { systemClock } from "./clock";
import { prepareDatabase } from "./database/prepare";
import { createDependencies, type Dependencies } from "./dependencies";
import type { Settings } from "./settings";

export async function openDependencies(settings: Settings): Promise<Dependencies> {
  await prepareDatabase(settings.DATABASE_URL);
  return createDependencies(settings, systemClock);
}

/** Settles on a signal, or when the process that started this one goes away. */
export function askedToStop(): Promise<void> {
  return new Promise((resolve) => {
    if (process.send && !process.connected) resolve();
    // Signals often come twice, from the terminal and from npm; the second must not cut work short.
    process.on("SIGINT", resolve).on("SIGTERM", resolve).on("disconnect", resolve);
  });
}
