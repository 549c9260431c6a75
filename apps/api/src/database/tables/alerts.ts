import type { Outcome } from "@brierly/shared/outcomes";
import type { AlertKind, AlertRule, PushPlatform } from "@brierly/shared/schemas/alert-rule";
import type { CalledOffStatus, FollowOutcome } from "@brierly/shared/schemas/follow";
import type { SportId } from "@brierly/shared/sports";
import type { Generated, GeneratedAlways } from "kysely";

import type { AlertContent, AlertForecast, PersonalContent } from "../../services/messages/content";

export interface AlertTables {
  follows: {
    id: Generated<string>;
    memberId: string;
    eventId: string;
    sportId: SportId;
    predictedLabel: Outcome;
    /** The favourite of the forecast that stood at the start, set along with the result. */
    modelLabel: Outcome | null;
    resultLabel: Outcome | null;
    outcome: Generated<FollowOutcome>;
    calledOff: CalledOffStatus | null;
    inForce: GeneratedAlways<true | null>;
    createdAt: Date;
    settledAt: Date | null;
  };
  /** Of a team or player, or else of a competition. */
  favourites: {
    id: Generated<string>;
    memberId: string;
    participantId: string | null;
    competitionId: string | null;
    createdAt: Date;
  };
  alertRules: AlertRule & { id: Generated<string>; memberId: string };
  devices: {
    id: Generated<string>;
    memberId: string;
    sessionId: string;
    platform: PushPlatform;
    tokenHash: Buffer;
    tokenSealed: string;
    registeredAt: Date;
  };
  /** What there was to tell about an event, stored once for all who hear of it. */
  alerts: {
    id: GeneratedAlways<number>;
    eventId: string;
    /** Alerts that tell the same news of several events share it, and reach a member once. */
    newsId: string;
    /** Names what can be noticed twice, such as a kickoff by the clock and by the feed. */
    onceKey: string | null;
    /** A rule with any of these kinds lets it through. */
    kinds: AlertKind[];
    content: AlertContent;
    forecast: AlertForecast | null;
    createdAt: Date;
    /** When to look for a later shift that this one's interval held back. */
    reviewAt: Date | null;
  };
  /** Each has either an alert or content of its own. */
  inboxMessages: {
    id: GeneratedAlways<number>;
    memberId: string;
    newsId: Generated<string>;
    alertId: number | null;
    content: PersonalContent | null;
    /** What the member had followed, on a message that settles it. */
    predictedLabel: Outcome | null;
    createdAt: Date;
    readAt: Date | null;
    /** The end of the quiet hours that hold back its push. */
    heldUntil: Date | null;
  };
  /** Pushes that are still to be sent: each message to the device at the same position. */
  pushBatches: {
    id: GeneratedAlways<number>;
    messageIds: number[];
    deviceIds: string[];
    createdAt: Date;
    /** Null until a job takes it. No other may before this instant. */
    retryAt: Date | null;
  };
}
