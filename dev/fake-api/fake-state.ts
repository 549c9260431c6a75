import { dayInZone } from "@brierly/shared/rules/days";
import type { AlertRule } from "@brierly/shared/schemas/alert-rule";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { Follow } from "@brierly/shared/schemas/follow";
import type { TicketThread } from "@brierly/shared/schemas/ticket";
import type { User } from "@brierly/shared/schemas/user";

import { createLedger, type Ledger } from "../purchases/ledger";
import { sampleEvents } from "./sample-events";

export interface FakeMember {
  user: User;
  unlockedIds: Set<string>;
  /** By event. */
  follows: Map<string, Follow>;
  alertRules: AlertRule[];
  /** Newest first. */
  tickets: TicketThread[];
}

export interface FakeState {
  events: SportEvent[];
  /** By provider and subject. */
  members: Map<string, FakeMember>;
  /** By session token. */
  sessions: Map<string, FakeMember>;
  ledger: Ledger;
  nextNumber(): number;
}

export function createFakeState(): FakeState {
  let issued = 0;
  return {
    events: sampleEvents(dayInZone(new Date(), "UTC")),
    members: new Map(),
    sessions: new Map(),
    ledger: createLedger({ now: () => new Date() }),
    nextNumber: () => ++issued,
  };
}
