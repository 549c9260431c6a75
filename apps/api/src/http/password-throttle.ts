import type { RateLimiterAbstract } from "rate-limiter-flexible";

import type { Dependencies } from "../dependencies";
import { countCall, createSharedLimiter } from "./rate-limits";

const WINDOW_SECONDS = 15 * 60;

/** Wrong passwords in a window. One address runs out long before it can lock an account's owner out. */
const allowances = { pair: 5, address: 50, username: 50 } as const;

type Throttle = <Result>(
  who: { username: string; address: string },
  attempt: () => Promise<Result>,
) => Promise<Result>;

/** Counts across all servers, and before the attempt, so that parallel guesses gain nothing. */
export function createPasswordThrottle(dependencies: Dependencies): Throttle {
  const limiterFor = (scope: keyof typeof allowances): RateLimiterAbstract =>
    createSharedLimiter(dependencies, {
      name: `staff-${scope}`,
      calls: allowances[scope],
      seconds: WINDOW_SECONDS,
    });
  const keyOf = (text: string): string =>
    dependencies.keyring.lookupHash("staff sign-in", text).toString("base64url");
  const pairs = limiterFor("pair");
  const addresses = limiterFor("address");
  const usernames = limiterFor("username");

  return async ({ username, address }, attempt) => {
    const pair = keyOf(`${address} ${username}`);
    await countCall(pairs, pair);
    await countCall(addresses, keyOf(address));
    await countCall(usernames, keyOf(username));

    const result = await attempt();
    await Promise.all([
      pairs.delete(pair),
      addresses.reward(keyOf(address)),
      usernames.reward(keyOf(username)),
    ]);
    return result;
  };
}
