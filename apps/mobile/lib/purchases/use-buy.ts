import { showToast } from "@brierly/ui/toast";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { openSignIn } from "../navigation";
import type { Billing } from "../services/billing";
import { useServices } from "../services/services";
import { useSession } from "../session/session-provider";
import { keepPaidReceipt, type PaidReceipt } from "./paid-receipt";
import { useConfirmPurchase } from "./verify";

interface Buying {
  /** A guest is asked to sign in first. */
  buy: (productId: string) => void;
  /** The product being bought, if any. */
  buyingId: string | undefined;
}

export function useBuy(billing: Billing): Buying {
  const { t } = useTranslation("paywall");
  const { api } = useServices();
  const { user } = useSession();
  const confirmPurchase = useConfirmPurchase();

  async function purchase(order: Pick<PaidReceipt, "memberId" | "productId">): Promise<void> {
    const receipt = await billing.purchase(order.productId);
    if (!receipt) return showToast(t("outcome.cancelled"));

    const paid = { ...order, receipt, paidAt: api.now().getTime() };
    // A full disk must not keep a paid purchase from the server.
    await keepPaidReceipt(paid).catch(() => undefined);
    await confirmPurchase(paid);
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: purchase,
    onError: () => showToast(t("outcome.failed"), "error"),
  });

  return {
    buy: (productId) => (user ? mutate({ memberId: user.id, productId }) : openSignIn()),
    buyingId: isPending ? variables.productId : undefined,
  };
}
