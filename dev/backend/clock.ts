import type { Clock } from "@brierly/api/clock";

/** A clock that can be set, and runs on from there. */
export interface AdjustableClock extends Clock {
  set(now: Date): void;
}

export function createAdjustableClock(): AdjustableClock {
  let leadMs = 0;
  return {
    now: () => new Date(Date.now() + leadMs),
    set(now) {
      leadMs = now.getTime() - Date.now();
    },
  };
}
