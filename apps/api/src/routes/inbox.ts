import { inboxRoutes } from "@brierly/shared/routes/inbox";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { countUnread, markReadUpTo } from "../repositories/inbox";
import { markRead, readInbox } from "../services/messages/inbox";

export function inboxEndpoints(dependencies: Dependencies): Endpoint[] {
  const { db, clock } = dependencies;
  return [
    endpoint(inboxRoutes.list, ({ member, query }) => readInbox(dependencies, member, query)),
    endpoint(inboxRoutes.unread, async ({ member }) => ({
      unread: await countUnread(db, member.id),
    })),
    endpoint(inboxRoutes.markRead, ({ member, params }) =>
      markRead(dependencies, member, params.id),
    ),
    endpoint(inboxRoutes.markAllRead, ({ member, body }) =>
      markReadUpTo(db, member.id, body.upToId, clock.now()),
    ),
  ];
}
