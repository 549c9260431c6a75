import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table staff (
      id uuid primary key default gen_random_uuid(),
      username text not null unique,
      name text not null,
      role text not null check (role in ('agent', 'operator')),
      password_hash text not null,
      created_at timestamptz not null,
      disabled_at timestamptz
    );

    create table staff_sessions (
      token_hash bytea primary key,
      staff_id uuid not null references staff,
      expires_at timestamptz not null
    );
    create index staff_sessions_staff on staff_sessions (staff_id);

    create table audit_entries (
      id bigint generated always as identity primary key,
      staff_id uuid references staff,
      action text not null,
      subject_id text not null,
      detail text not null,
      created_at timestamptz not null
    );
    create index audit_entries_subject on audit_entries (subject_id, action, id);

    create function refuse_audit_change() returns trigger language plpgsql as $$
    begin
      raise exception 'the audit log cannot be altered';
    end $$;
    create trigger audit_entries_frozen before update or delete or truncate on audit_entries
      execute function refuse_audit_change();

    create table tickets (
      id uuid primary key default gen_random_uuid(),
      number bigint generated always as identity (start with 1001) unique,
      member_id uuid not null references members on delete cascade,
      subject_sealed text not null,
      message_sealed text not null,
      status text not null check (status in ('open', 'answered', 'closed')),
      status_since timestamptz(3) not null,
      created_at timestamptz(3) not null,
      due_by timestamptz,
      answered_at timestamptz,
      -- The queue: running deadlines, then priority tickets that came back, then all others.
      lane smallint not null generated always as (
        case when due_by is null then 2 when answered_at is null then 0 else 1 end
      ) stored,
      lane_time timestamptz(3) not null generated always as (
        case when answered_at is null then coalesce(due_by, created_at) else status_since end
      ) stored
    );
    create index tickets_member on tickets (member_id, number);
    create index tickets_queue on tickets (lane, lane_time, number) where status = 'open';
    create index tickets_handled on tickets (status, status_since, number) where status <> 'open';

    create table ticket_replies (
      id uuid primary key default gen_random_uuid(),
      ticket_id uuid not null references tickets on delete cascade,
      position bigint generated always as identity,
      staff_id uuid references staff,
      message_sealed text not null,
      created_at timestamptz not null
    );
    create index ticket_replies_thread on ticket_replies (ticket_id, position);

    -- One row, so that counting costs the same however many tickets there are.
    create table ticket_counts (open bigint not null, answered bigint not null, closed bigint not null);
    insert into ticket_counts values (0, 0, 0);

    create function count_tickets() returns trigger language plpgsql as $$
    declare
      step integer := tg_argv[0];
    begin
      update ticket_counts set
        open = open + step * (select count(*) from changed where status = 'open'),
        answered = answered + step * (select count(*) from changed where status = 'answered'),
        closed = closed + step * (select count(*) from changed where status = 'closed')
      where exists (select from changed);
      return null;
    end $$;
    create trigger tickets_added after insert on tickets
      referencing new table as changed execute function count_tickets('1');
    create trigger tickets_removed after delete on tickets
      referencing old table as changed execute function count_tickets('-1');
    create trigger tickets_entered after update on tickets
      referencing new table as changed execute function count_tickets('1');
    create trigger tickets_left after update on tickets
      referencing old table as changed execute function count_tickets('-1');

    create table uploads (
      id uuid primary key default gen_random_uuid(),
      staff_id uuid not null references staff,
      name text not null,
      size integer not null default 0,
      status text not null
        check (status in ('receiving', 'checking', 'previewed', 'importing', 'imported')),
      progress real not null default 0,
      choices jsonb not null default '{}',
      -- These quote a file's bad cells, which may hold characters that jsonb refuses.
      preview json,
      report json,
      created_at timestamptz not null
    );
    create index uploads_staff on uploads (staff_id, created_at);

    -- A file waits here, because the worker that reads it may run on another machine.
    create table upload_parts (
      upload_id uuid not null references uploads on delete cascade,
      start integer not null,
      bytes bytea not null,
      primary key (upload_id, start)
    );
    alter table upload_parts alter bytes set storage external;

    create index events_unfinished on events (starts_at) where status in ('scheduled', 'live');
  `.execute(db);
}
