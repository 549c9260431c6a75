import { meRoutes } from "@brierly/shared/routes/me";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { readQuota } from "../services/analyses/quota";
import { changePreferences, describeMember } from "../services/members/profile";

export function meEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(meRoutes.read, async ({ member }) => ({ user: describeMember(dependencies, member) })),
    endpoint(meRoutes.update, async ({ member, body }) => ({
      user: await changePreferences(dependencies, member, body),
    })),
    endpoint(meRoutes.quota, ({ member }) => readQuota(dependencies, member)),
  ];
}
