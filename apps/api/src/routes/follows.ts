import { followRoutes } from "@brierly/shared/routes/follows";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { readFollowOf, readFollows, removeFollow, saveFollow } from "../services/follows/follows";

export function followEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(followRoutes.list, ({ member, query }) => readFollows(dependencies, member, query)),
    endpoint(followRoutes.ofAnalysis, async ({ member, params }) => ({
      follow: await readFollowOf(dependencies, member, params.id),
    })),
    endpoint(followRoutes.save, async ({ member, body }) => ({
      follow: await saveFollow(dependencies, member, body),
    })),
    endpoint(followRoutes.remove, ({ member, params }) =>
      removeFollow(dependencies, member, params.id),
    ),
  ];
}
