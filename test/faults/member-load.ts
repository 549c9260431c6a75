import { randomUUID } from "node:crypto";

import { hasErrorCode } from "@brierly/shared/errors";
import type { RouteAnswer } from "@brierly/shared/route";
import { alertRoutes } from "@brierly/shared/routes/alerts";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { authRoutes } from "@brierly/shared/routes/auth";
import { eventRoutes } from "@brierly/shared/routes/events";
import { followRoutes } from "@brierly/shared/routes/follows";
import { inboxRoutes } from "@brierly/shared/routes/inbox";
import { subscriptionRoutes } from "@brierly/shared/routes/subscriptions";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import type { Store } from "@brierly/shared/schemas/user";

import { isOutage, type Traffic } from "./traffic";

export type Session = RouteAnswer<typeof authRoutes.apple>;

async function signUp({ cluster, call }: Traffic): Promise<Session> {
  const login = { provider: "apple", subject: randomUUID() } as const;
  const identityToken = await cluster.standIns.identity.issueToken(login);
  return call(authRoutes.apple, { body: { identityToken } });
}

export async function buyPro(traffic: Traffic, store: Store): Promise<Session> {
  const session = await signUp(traffic);
  const { id, accountToken } = session.user;
  const order = { store, accountToken, productId: "brierly.pro.month" };
  const receipt = traffic.cluster.standIns.stores.buy(order);
  await traffic.call(subscriptionRoutes.verify, { body: receipt }, session);
  traffic.promised.purchases.push(`${id} pro active`);
  return session;
}

/** A Pro member with a device, who wants to hear of every goal. */
export async function addFan(traffic: Traffic): Promise<Session> {
  const fan = await buyPro(traffic, "apple");
  const device = { token: fan.user.id, platform: "android" } as const;
  await traffic.call(alertRoutes.registerDevice, { body: device }, fan);
  await traffic.call(alertRoutes.save, { body: { rules: [{ kinds: ["score"] }] } }, fan);
  return fan;
}

export async function unlock(traffic: Traffic, session: Session, id: string): Promise<void> {
  await traffic.call(analysisRoutes.unlock, { params: { id } }, session);
  traffic.promised.unlocks.push(`${session.user.id} ${id}`);
}

/** A new Free member asks both servers at once for more than the quota. */
export async function overreach(traffic: Traffic, eventIds: readonly string[]): Promise<void> {
  const session = await signUp(traffic);
  const attempts = eventIds.map((id) =>
    unlock(traffic, session, id).catch((error: unknown) => {
      if (!hasErrorCode(error, "quota_exhausted")) throw error;
    }),
  );
  await Promise.all(attempts);
}

/** Sent once, since a second try would be a second ticket. */
export async function writeTicket(traffic: Traffic, session: Session): Promise<void> {
  const body = { subject: "A question", message: "Is anyone there?" };
  try {
    const { ticket } = await traffic.callOnce(ticketRoutes.create, { body }, session);
    traffic.promised.tickets.push(ticket.id);
  } catch (error) {
    if (!isOutage(error)) throw error;
  }
}

export async function browse({ call }: Traffic, session: Session): Promise<void> {
  const firstPage = { query: { limit: 20 } };
  await call(eventRoutes.list, firstPage);
  await call(eventRoutes.list, firstPage, session);
  await call(followRoutes.list, firstPage, session);
  await call(inboxRoutes.list, firstPage, session);
}
