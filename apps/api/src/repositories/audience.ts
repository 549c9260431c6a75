import { sql, type RawBuilder } from "kysely";

import type { Database } from "../database/schema";
import type { Alert } from "./alerts";
import { holdsFeature } from "./entitlements";
import { batchingOf } from "./push-batches";

const ID_DIGITS = 32;
const ID_COUNT = 16n ** BigInt(ID_DIGITS);

/** One of so many equal parts of an alert's audience, counted from 0. */
export interface AudiencePart {
  part: number;
  parts: number;
}

/**
 * The members with a favourite in the row of `events` that is in scope: a side, a player of a
 * side, or the competition.
 */
export const fansOfEvent = sql`
  select member_id from favourites
  where participant_id = any(array[events.home_id, events.away_id] || array(
    select id from participants where team_id in (events.home_id, events.away_id)
  ))
  union all
  select member_id from favourites where favourites.competition_id = events.competition_id
`;

function endsFollows({ content }: Alert): boolean {
  return content.kind === "result" || content.kind === "called-off";
}

/**
 * A row for each reason that the event concerns a member, with the outcome that they had followed
 * if the alert settles it.
 */
function interestsIn(alert: Alert): RawBuilder<unknown> {
  const { eventId, createdAt } = alert;
  return sql`
    select member_id,
      case when ${endsFollows(alert)} and outcome <> 'pending' then predicted_label end as predicted_label
    from follows where event_id = ${eventId} and (in_force or settled_at >= ${createdAt})
    union all
    select member_id, null from alert_rules where event_id = ${eventId}
    union all
    select member_id, null from events, lateral (${fansOfEvent}) fans where events.id = ${eventId}
  `;
}

export async function countInterests(db: Database, alert: Alert): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (${interestsIn(alert)}) interests
  `.execute(db);
  return rows[0]?.count ?? 0;
}

/** Members' ids are random, so equal stretches of ids hold about equally many members. */
function idRangeOf({ part, parts }: AudiencePart): [first: string, last: string] {
  const boundary = (place: number): bigint => (ID_COUNT * BigInt(place)) / BigInt(parts);
  const asId = (value: bigint): string => value.toString(16).padStart(ID_DIGITS, "0");
  return [asId(boundary(part)), asId(boundary(part + 1) - 1n)];
}

function concernedMembers(alert: Alert, part: AudiencePart): RawBuilder<unknown> {
  const [firstId, lastId] = idRangeOf(part);
  return sql`
    select member_id, max(predicted_label) as predicted_label
    from (${interestsIn(alert)}) interests
    where member_id between ${firstId} and ${lastId}
    group by member_id
    -- In this order, each look-up that follows lands next to the last.
    order by member_id
  `;
}

function messagesFor(isRecipient: RawBuilder<unknown>, alert: Alert): RawBuilder<unknown> {
  return sql`
    insert into inbox_messages (member_id, news_id, alert_id, predicted_label, created_at)
    select member_id, ${alert.newsId}, ${alert.id}, predicted_label, ${alert.createdAt}
    from audience where ${isRecipient}
    on conflict (news_id, member_id) do nothing
    returning id, member_id
  `;
}

/**
 * Puts the alert in the inbox of each member whose rule and tier let it through, and answers with
 * the batches of pushes that this makes. A follower without such a rule is still told their
 * outcome, in the inbox alone. Run again, it adds nothing.
 */
export async function fanOut(
  db: Database,
  alert: Alert,
  part: AudiencePart,
  now: Date,
): Promise<number[]> {
  const isOwedOutcome = sql`not is_alerted and predicted_label is not null
    and ${holdsFeature("audience.memberId", "tracking", now)}`;
  const { rows } = await sql<{ id: number }>`
    with audience as materialized (
      select concerned.*,
        coalesce(rule.kinds && ${alert.kinds}::text[], false)
          and ${holdsFeature("members.id", "alerts", now)} as is_alerted
      from (${concernedMembers(alert, part)}) concerned
      join members on members.id = concerned.member_id
      left join lateral (
        select kinds from alert_rules
        where member_id = members.id and (event_id is null or event_id = ${alert.eventId})
        order by event_id nulls last
        limit 1
      ) rule on true
      -- Passes over a member who is being deleted, where the foreign key would fail everyone.
      for key share of members
    ),
    alerted as (${messagesFor(sql`is_alerted`, alert)}),
    informed as (${messagesFor(isOwedOutcome, alert)})
    ${batchingOf(sql`select * from alerted`, now)}
  `.execute(db);
  return rows.map(({ id }) => id);
}
