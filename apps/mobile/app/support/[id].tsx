import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TicketScreen } from "../../components/support/ticket-screen";

export default function TicketRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TicketScreen ticketId={id} />;
}
