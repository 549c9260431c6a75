/** The source of business time. Nothing else reads the wall clock, SQL included. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
