import { subscriptionRoutes } from "@brierly/shared/routes/subscriptions";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { guards } from "../http/guards";
import { describeMember } from "../services/members/profile";
import { receiveAppleNotification, verifyPurchase } from "../services/purchases/subscriptions";

export function subscriptionEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(subscriptionRoutes.verify, async ({ member, body, context }) => {
      await verifyPurchase(dependencies, member.id, body);
      const afterwards = await guards.member(dependencies, context);
      return { user: describeMember(dependencies, afterwards.member) };
    }),
    endpoint(subscriptionRoutes.appleNotification, ({ body }) =>
      receiveAppleNotification(dependencies, body.signedPayload),
    ),
  ];
}
