import { ApiError } from "@brierly/shared/errors";
import type { RateGroup } from "@brierly/shared/route";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";

import type { Dependencies } from "../dependencies";

const WINDOW_SECONDS = 60;

/** Calls a minute. One address may be a whole mobile network, so it gets far more than a caller. */
const allowances: Record<RateGroup, { address: number; caller: number }> = {
  signIn: { address: 600, caller: 600 },
  read: { address: 30_000, caller: 600 },
  write: { address: 12_000, caller: 240 },
  costly: { address: 1200, caller: 30 },
  feed: { address: 12_000, caller: 6000 },
};

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super("rate_limited", `Too many requests. Try again in ${retryAfterSeconds} s.`);
  }
}

export interface RateLimit {
  countAddress(address: string): Promise<void>;
  countCaller(callerId: string): Promise<void>;
}

export async function countCall(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    throw new RateLimitError(Math.max(1, Math.ceil(refusal.msBeforeNext / 1000)));
  }
}

function scaled({ settings }: Dependencies, calls: number): number {
  return Math.ceil(calls * settings.RATE_LIMIT_SCALE);
}

/** Counts across all servers. It costs a write a call, so only sign-ins use it. */
export function createSharedLimiter(
  dependencies: Dependencies,
  limit: { name: string; calls: number; seconds: number },
): RateLimiterAbstract {
  return new RateLimiterPostgres({
    storeClient: dependencies.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    keyPrefix: limit.name,
    points: scaled(dependencies, limit.calls),
    duration: limit.seconds,
  });
}

function createRateLimit(dependencies: Dependencies, group: RateGroup): RateLimit {
  const inMemory = (calls: number): RateLimiterAbstract =>
    new RateLimiterMemory({ points: scaled(dependencies, calls), duration: WINDOW_SECONDS });
  const addresses = inMemory(allowances[group].address);
  const callers = inMemory(allowances[group].caller);
  return {
    countAddress: (address) => countCall(addresses, address),
    countCaller: (callerId) => countCall(callers, callerId),
  };
}

function createSignInLimit(dependencies: Dependencies): RateLimit {
  const limiter = createSharedLimiter(dependencies, {
    name: "sign-in",
    calls: allowances.signIn.address,
    seconds: WINDOW_SECONDS,
  });
  const count = (key: string): Promise<void> =>
    countCall(limiter, dependencies.keyring.lookupHash("address", key).toString("base64url"));
  return { countAddress: count, countCaller: count };
}

export function createRateLimits(dependencies: Dependencies): Record<RateGroup, RateLimit> {
  return {
    signIn: createSignInLimit(dependencies),
    read: createRateLimit(dependencies, "read"),
    write: createRateLimit(dependencies, "write"),
    costly: createRateLimit(dependencies, "costly"),
    feed: createRateLimit(dependencies, "feed"),
  };
}
