import { selectListings } from "@brierly/api/repositories/event-listings";
import { writeBatch, type WriteOptions } from "@brierly/api/services/writer/write-records";
import type { SourceMatch } from "@brierly/shared/records/source";
import { sql } from "kysely";

import type { TestServer } from "./test-server";

export { match, refusalOf, resolve, season } from "@brierly/importers/test/source-records";

/** Ways to write and inspect the sports data of a test's server. */
export function sportsDataOf({ db, dependencies }: TestServer) {
  return {
    write: (matches: SourceMatch | SourceMatch[], options?: Partial<WriteOptions>) =>
      writeBatch(dependencies, { matches: [matches].flat() }, { channel: "file", ...options }),
    events: () => selectListings(db).orderBy("events.startsAt").execute(),
    participants: () => db.selectFrom("participants").selectAll().orderBy("name").execute(),
    clear: () =>
      sql`
        alter table analysis_revisions disable trigger user;
        truncate competitions, participants, aliases, redirects, pool_checkpoints, pool_changes cascade;
        alter table analysis_revisions enable trigger user
      `.execute(db),
  };
}

/** A reaction that only listens. */
export function listener() {
  const heard = { events: [], injuries: [], pools: [] };
  const into = (list: unknown[]) => async (_context: unknown, changes: unknown[]) =>
    void list.push(...changes);
  return {
    heard,
    reactions: [
      {
        onEvents: into(heard.events),
        onInjuries: into(heard.injuries),
        onPools: into(heard.pools),
      },
    ],
  };
}
