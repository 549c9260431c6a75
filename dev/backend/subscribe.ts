import { verifyPurchase } from "@brierly/api/services/purchases/subscriptions";
import type { User } from "@brierly/shared/schemas/user";

import type { Backend } from "./start-backend";

/** Buys at the stand-in store of the member's provider, and verifies as the app would. */
export function subscribe(
  { dependencies, standIns }: Backend,
  { id, accountToken, authProvider }: Pick<User, "id" | "accountToken" | "authProvider">,
  productId: string,
): Promise<void> {
  const receipt = standIns.stores.buy({ productId, accountToken, store: authProvider });
  return verifyPurchase(dependencies, id, receipt);
}
