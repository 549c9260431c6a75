import { UnreachableError } from "@brierly/api-client/api";
import type { Receipt } from "@brierly/shared/schemas/receipt";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useOnline } from "../offline/connectivity";
import { useBilling } from "../services/billing-provider";
import { useSession, useSessionActions } from "../session/session-provider";
import { usePaidReceipt } from "./paid-receipt";
import { useConfirmPurchase, verify } from "./verify";

const RETRY_EVERY_MS = 10_000;

function usePaidReceiptRetry(): void {
  const paid = usePaidReceipt();
  const online = useOnline();
  const confirmPurchase = useConfirmPurchase();

  useEffect(() => {
    if (!paid || !online) return undefined;
    void confirmPurchase(paid);
    const timer = setInterval(() => void confirmPurchase(paid), RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [paid, online, confirmPurchase]);
}

function useEntitlementUpdates(): void {
  const billing = useBilling();
  const session = useSessionActions();
  const memberId = useSession().user?.id;
  const { mutate: report } = useMutation({
    mutationFn: (receipt: Receipt) => verify(session, { ...receipt, automatic: true }),
    // Once a receipt has reached the server, it is the server that keeps trying the store.
    retry: (_failures, error) => error instanceof UnreachableError,
    networkMode: "online",
  });

  useEffect(() => {
    if (!memberId) return undefined;
    return billing?.onEntitlementUpdate((receipt) => report(receipt));
  }, [billing, memberId, report]);
}

/** Brings whatever happens at the store to the server, whichever screen is on show. */
export function usePurchaseWatch(): void {
  usePaidReceiptRetry();
  useEntitlementUpdates();
}
