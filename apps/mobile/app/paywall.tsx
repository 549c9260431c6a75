import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PaywallScreen } from "../components/paywall/paywall-screen";

export default function PaywallRoute(): ReactElement {
  const { reason, next } = useLocalSearchParams<{ reason?: string; next?: string }>();
  return <PaywallScreen reason={reason} next={next} />;
}
