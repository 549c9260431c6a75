import { outage } from "@brierly/dev/stand-ins/interference";
import { meRoutes } from "@brierly/shared/routes/me";
import { subscriptionRoutes, type Verification } from "@brierly/shared/routes/subscriptions";
import type { Store } from "@brierly/shared/schemas/user";
import { onTestFinished } from "vitest";

import type { TestMember } from "./members";
import type { TestServer } from "./test-server";

export const PRO = "brierly.pro.month";

export async function verify(member: TestMember, body: Verification) {
  return (await member.call(subscriptionRoutes.verify, { body })).user;
}

export async function userOf(member: TestMember) {
  return (await member.call(meRoutes.read)).user;
}

export async function tierOf(member: TestMember) {
  return (await userOf(member)).tier;
}

/** Gets between the server and the stores until the test ends, or the result is called. */
export function interfere(server: TestServer, handler = outage) {
  const restore = () => server.standIns.stores.interfere(null);
  server.standIns.stores.interfere(handler);
  onTestFinished(restore);
  return restore;
}

/** A new member who has paid at the store, and has not told our server. */
export async function buyer(server: TestServer, store: Store, productId = PRO) {
  const member = await server.signIn();
  const { accountToken } = member.user;
  const receipt = server.standIns.stores.buy({ store, productId, accountToken });
  return { member, receipt, id: receipt.originalTransactionId };
}

export async function subscriber(server: TestServer, store: Store, productId = PRO) {
  const bought = await buyer(server, store, productId);
  await verify(bought.member, bought.receipt);
  return bought;
}
