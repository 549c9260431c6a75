import { idField } from "@brierly/shared/schemas/fields";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AlertsScreen } from "../components/alerts/alerts-screen";

export default function AlertsRoute(): ReactElement {
  const { event } = useLocalSearchParams<{ event?: string }>();
  return <AlertsScreen eventId={idField.safeParse(event).data} />;
}
