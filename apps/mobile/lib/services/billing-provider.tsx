import { createContext, useContext, useState, type ReactElement, type ReactNode } from "react";

import { useSessionActions } from "../session/session-provider";
import type { Billing } from "./billing";
import { useServices } from "./services";

const BillingContext = createContext<Billing | null>(null);

export function BillingProvider({ children }: { children: ReactNode }): ReactElement {
  const { createBilling } = useServices();
  const session = useSessionActions();
  const [billing] = useState(() =>
    createBilling?.(() => session.getState().user?.accountToken ?? null),
  );
  return <BillingContext value={billing ?? null}>{children}</BillingContext>;
}

/** Null where purchases are unavailable. */
export function useBilling(): Billing | null {
  return useContext(BillingContext);
}
