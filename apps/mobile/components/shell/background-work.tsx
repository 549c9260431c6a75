import { useConnectivityWatch } from "../../lib/offline/connectivity";
import { useSavedServerClock } from "../../lib/offline/saved-clock";
import { usePurchaseWatch } from "../../lib/purchases/use-purchase-watch";
import { useServices } from "../../lib/services/services";
import { useSignOutDelivery } from "../../lib/session/sign-outs";
import { useSessionWatch } from "../../lib/session/use-session-watch";
import { usePushWatch } from "../../lib/use-push-watch";

/** What runs for as long as the app is open, whichever screen is on show. */
export function BackgroundWork(): null {
  const { api } = useServices();
  useConnectivityWatch(api);
  useSavedServerClock(api);
  useSessionWatch();
  useSignOutDelivery();
  usePurchaseWatch();
  usePushWatch();
  return null;
}
