import { HOUR_MS, MINUTE_MS } from "@brierly/shared/rules/days";
import type { SportId } from "@brierly/shared/sports";

import type { Fixture } from "./fixture";
import type { Scoresheet } from "./scoresheet";
import { playAmericanFootball } from "./sports/american-football";
import { playBaseball } from "./sports/baseball";
import { playBasketball } from "./sports/basketball";
import { playFootball } from "./sports/football";
import { playHandball } from "./sports/handball";
import { playIceHockey } from "./sports/ice-hockey";
import { playRugby } from "./sports/rugby";
import { playTennis } from "./sports/tennis";

/** By this long after its start a match is over, however much overtime it takes. */
export const LONGEST_MATCH_MS = 4 * HOUR_MS;

const simulations: Record<SportId, (fixture: Fixture, elapsedMinutes: number) => Scoresheet> = {
  football: playFootball,
  basketball: playBasketball,
  tennis: playTennis,
  "ice-hockey": playIceHockey,
  "american-football": playAmericanFootball,
  baseball: playBaseball,
  rugby: playRugby,
  handball: playHandball,
};

/**
 * Plays a match from its start and stops at an instant. The same seed gives the same play each
 * time, so every live state lies on the way to the final result.
 */
export function playUntil(fixture: Fixture, instant: number): Scoresheet {
  const elapsed = instant - fixture.startsAt;
  const elapsedMinutes = elapsed >= LONGEST_MATCH_MS ? Infinity : elapsed / MINUTE_MS;
  return simulations[fixture.sportId](fixture, elapsedMinutes);
}

export function isOverAt(fixture: Fixture, instant: number): boolean {
  if (instant < fixture.startsAt) return false;
  return instant >= fixture.startsAt + LONGEST_MATCH_MS || !playUntil(fixture, instant).clock;
}
