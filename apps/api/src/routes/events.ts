import { eventRoutes } from "@brierly/shared/routes/events";
import { enabledMetrics, sportIds, sports } from "@brierly/shared/sports";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { createDayLister } from "../services/events/day-lists";
import { findNextEvent, readEvent } from "../services/events/events";

export function eventEndpoints(dependencies: Dependencies): Endpoint[] {
  const listDay = createDayLister(dependencies);
  return [
    endpoint(eventRoutes.list, ({ member, query }) => listDay(member, query)),
    endpoint(eventRoutes.next, async ({ member, query }) => ({
      event: await findNextEvent(dependencies, member, query),
    })),
    endpoint(eventRoutes.read, async ({ member, params }) => ({
      event: await readEvent(dependencies, member, params.id),
    })),
    endpoint(eventRoutes.sports, async () => ({
      sports: sportIds.map((id) => ({
        id,
        name: sports[id].name,
        enabledMetrics: enabledMetrics(id),
      })),
    })),
  ];
}
