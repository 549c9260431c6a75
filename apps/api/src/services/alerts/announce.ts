import { randomUUID } from "node:crypto";

import { inChunks, indexById } from "@brierly/shared/collections";
import { SHIFT_INTERVAL_MS } from "@brierly/shared/rules/shifts";
import type { AlertKind } from "@brierly/shared/schemas/alert-rule";
import type { Insertable } from "kysely";

import type { Tables } from "../../database/schema";
import { insertAlerts } from "../../repositories/alerts";
import { findListings, type EventListing } from "../../repositories/event-listings";
import { queueJob } from "../../worker/queue";
import type { ChangeContext } from "../changes/change";
import type { AlertForecast, EventNews } from "../messages/content";

const ALERTS_PER_JOB = 100;

/** A transaction, and the instant of what it does. */
export type Moment = Pick<ChangeContext, "db" | "now">;

export interface AlertDraft {
  eventId: string;
  kinds: AlertKind[];
  news: EventNews;
  forecast?: AlertForecast;
  newsId?: string;
  onceKey?: string;
}

function toAlert(draft: AlertDraft, event: EventListing, now: Date): Insertable<Tables["alerts"]> {
  const { eventId, kinds, news, forecast = null, newsId = randomUUID(), onceKey } = draft;
  const names = { home: event.homeName, away: event.awayName };
  return {
    eventId,
    kinds,
    forecast,
    newsId,
    onceKey: onceKey ? `${eventId} ${onceKey}` : null,
    content: { ...news, sportId: event.sportId, names },
    createdAt: now,
    reviewAt: kinds.includes("shift") ? new Date(now.getTime() + SHIFT_INTERVAL_MS) : null,
  };
}

/** Stores the alerts, and leaves it to a job to find who hears of them. */
export async function announce({ db, now }: Moment, drafts: readonly AlertDraft[]): Promise<void> {
  for (const chunk of inChunks(drafts, ALERTS_PER_JOB)) {
    const listings = await findListings(
      db,
      chunk.map(({ eventId }) => eventId),
    );
    const events = indexById(listings);
    const alerts = chunk.flatMap((draft) => {
      const event = events.get(draft.eventId);
      return event ? [toAlert(draft, event, now)] : [];
    });
    const alertIds = await insertAlerts(db, alerts);
    if (alertIds.length > 0) await queueJob(db, "fanOutAlerts", { alertIds }, { priority: -1 });
  }
}
