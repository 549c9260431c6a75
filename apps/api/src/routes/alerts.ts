import { alertRoutes } from "@brierly/shared/routes/alerts";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { readRules, saveRules } from "../services/alerts/rules";
import { registerDevice } from "../services/messages/devices";

export function alertEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(alertRoutes.read, ({ member, query }) =>
      readRules(dependencies, member, query.eventId),
    ),
    endpoint(alertRoutes.save, async ({ member, body }) => ({
      rules: await saveRules(dependencies, member, body.rules),
    })),
    endpoint(alertRoutes.registerDevice, ({ member, body }) =>
      registerDevice(dependencies, member, body),
    ),
  ];
}
