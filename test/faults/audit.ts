import type { Database } from "@brierly/api/database/schema";
import { groupBy } from "@brierly/shared/collections";
import { sql, type RawBuilder } from "kysely";

import type { Promises } from "./traffic";

type Facts = RawBuilder<{ fact: string }>;

/** What the database holds, in the words of each kind of promise. */
const storedFacts: Record<keyof Promises, Facts> = {
  unlocks: sql`select concat_ws(' ', member_id, event_id) as fact from unlocks`,
  follows: sql`select concat_ws(' ', member_id, event_id, outcome) as fact from settlements`,
  tickets: sql`select id as fact from tickets`,
  purchases: sql`select concat_ws(' ', member_id, tier, status) as fact from subscriptions`,
  messages: sql`
    select concat_ws(' ', member_id, event_id, alerts.content ->> 'kind', alerts.content #>> '{score,home}') as fact
    from inbox_messages join alerts on alerts.id = alert_id
  `,
};

const quotasExceeded: Facts = sql`
  select 'over the quota: ' || member_id as fact from unlocks
  where member_id not in (select member_id from subscriptions)
  group by member_id, iso_week having count(*) > 3
`;

const messagesDoubled: Facts = sql`
  select concat_ws(' ', 'doubled:', member_id, event_id, alerts.content::text) as fact
  from inbox_messages join alerts on alerts.id = alert_id
  group by fact having count(*) > 1
`;

async function read(db: Database, facts: Facts): Promise<string[]> {
  return (await facts.execute(db)).rows.map(({ fact }) => fact);
}

/** Keeps a row for each time that a follow is settled, since the follow shows only the last. */
export async function recordSettlements(db: Database): Promise<void> {
  await sql`
    create table settlements (member_id uuid, event_id uuid, outcome text);
    create function record_settlement() returns trigger language plpgsql as $$
      begin
        insert into settlements values (new.member_id, new.event_id, new.outcome);
        return null;
      end $$;
    create trigger follows_settled after update on follows for each row
      when ((old.outcome, old.settled_at) is distinct from (new.outcome, new.settled_at))
      execute function record_settlement();
  `.execute(db);
}

/** Each promise that was not kept exactly once, and each quota that was exceeded. */
export async function findBreaches(db: Database, promised: Promises): Promise<string[]> {
  const breaches = [...(await read(db, quotasExceeded)), ...(await read(db, messagesDoubled))];
  for (const kind of Object.keys(storedFacts) as (keyof Promises)[]) {
    const stored = groupBy(await read(db, storedFacts[kind]), (fact) => fact);
    for (const fact of promised[kind]) {
      const times = stored.get(fact)?.length ?? 0;
      if (times !== 1) breaches.push(`${times} times among the ${kind}: ${fact}`);
    }
  }
  return breaches;
}

/** Jobs of any state and pushes still to send. */
export function listUnfinishedWork(db: Database): Promise<string[]> {
  return read(
    db,
    sql`
      select concat_ws(' ', task_identifier, locked_by, last_error) as fact from graphile_worker.jobs
      union all
      select 'pushes until ' || coalesce(retry_at, now()) from push_batches
    `,
  );
}
