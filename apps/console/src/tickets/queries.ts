import { useApiQuery } from "@brierly/api-client/hooks";
import { staffTicketRoutes, type TicketCounts } from "@brierly/shared/routes/staff-tickets";

import { polled } from "../lib/api";

export function useTicketCounts(): TicketCounts | undefined {
  return useApiQuery(staffTicketRoutes.counts, {}, polled).data;
}
