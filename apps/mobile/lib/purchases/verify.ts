import { hasErrorCode } from "@brierly/shared/errors";
import { planOf } from "@brierly/shared/products";
import { subscriptionRoutes, type Verification } from "@brierly/shared/routes/subscriptions";
import { HOUR_MS } from "@brierly/shared/rules/days";
import type { User } from "@brierly/shared/schemas/user";
import { tierReaches } from "@brierly/shared/tiers";
import { showToast } from "@brierly/ui/toast";
import { useQueryClient } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../services/services";
import type { Session } from "../session/session";
import { useSessionActions } from "../session/session-provider";
import { dropPaidReceipt, PAID_RECEIPT_KEY, type PaidReceipt } from "./paid-receipt";

/** A store's servers may not know of a purchase straight after taking the money. */
const STORE_LAG_MS = HOUR_MS;

/** Sends a receipt to the server, and moves the open app to the tier that comes back. */
export async function verify(session: Session, body: Verification): Promise<User> {
  const { user } = await session.call(subscriptionRoutes.verify, { body });
  session.setUser(user);
  return user;
}

function announce(user: User, paid: PaidReceipt, t: TFunction<["paywall", "common"]>): void {
  const boughtTier = planOf(paid.productId)?.tier ?? user.tier;
  const tier = t(`common:tiers.${boughtTier}`);
  if (user.plan?.productId === paid.productId) showToast(t("outcome.bought", { tier }), "success");
  else if (tierReaches(user.tier, boughtTier)) showToast(t("outcome.changesAtRenewal"), "success");
  else showToast(t("outcome.paymentPending", { tier }));
}

function isFinalRefusal(error: unknown, paid: PaidReceipt, now: Date): boolean {
  if (hasErrorCode(error, "not_found")) return now.getTime() - paid.paidAt > STORE_LAG_MS;
  return hasErrorCode(error, "purchase_owned", "invalid_request");
}

/** One try at verifying a kept receipt. It stays kept unless the server has had its last word. */
export function useConfirmPurchase(): (paid: PaidReceipt) => Promise<void> {
  const { t } = useTranslation(["paywall", "common"]);
  const { api } = useServices();
  const session = useSessionActions();
  const queryClient = useQueryClient();

  return useCallback(
    async (paid) => {
      try {
        announce(await verify(session, paid.receipt), paid, t);
        await dropPaidReceipt(paid.memberId);
      } catch (error) {
        if (isFinalRefusal(error, paid, api.now())) {
          const isOwned = hasErrorCode(error, "purchase_owned");
          showToast(t(isOwned ? "outcome.owned" : "outcome.refused"), "error");
          await dropPaidReceipt(paid.memberId);
        }
      }
      await queryClient.invalidateQueries({ queryKey: [PAID_RECEIPT_KEY] });
    },
    [api, session, queryClient, t],
  );
}
