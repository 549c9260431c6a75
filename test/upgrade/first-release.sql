CREATE SCHEMA graphile_worker;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;
CREATE TYPE graphile_worker.job_spec AS (
	identifier text,
	payload json,
	queue_name text,
	run_at timestamp with time zone,
	max_attempts smallint,
	job_key text,
	priority smallint,
	flags text[]
);
CREATE TABLE graphile_worker._private_jobs (
    id bigint NOT NULL,
    job_queue_id integer,
    task_id integer NOT NULL,
    payload json DEFAULT '{}'::json NOT NULL,
    priority smallint DEFAULT 0 NOT NULL,
    run_at timestamp with time zone DEFAULT now() NOT NULL,
    attempts smallint DEFAULT 0 NOT NULL,
    max_attempts smallint DEFAULT 25 NOT NULL,
    last_error text,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    updated_at timestamp with time zone DEFAULT now() NOT NULL,
    key text,
    locked_at timestamp with time zone,
    locked_by text,
    revision integer DEFAULT 0 NOT NULL,
    flags jsonb,
    is_available boolean GENERATED ALWAYS AS (((locked_at IS NULL) AND (attempts < max_attempts))) STORED NOT NULL,
    CONSTRAINT jobs_key_check CHECK (((length(key) > 0) AND (length(key) <= 512))),
    CONSTRAINT jobs_max_attempts_check CHECK ((max_attempts >= 1))
);
CREATE FUNCTION graphile_worker.add_job(identifier text, payload json DEFAULT NULL::json, queue_name text DEFAULT NULL::text, run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, max_attempts integer DEFAULT NULL::integer, job_key text DEFAULT NULL::text, priority integer DEFAULT NULL::integer, flags text[] DEFAULT NULL::text[], job_key_mode text DEFAULT 'replace'::text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  if (job_key is null or job_key_mode is null or job_key_mode in ('replace', 'preserve_run_at')) then
    select * into v_job
    from "graphile_worker".add_jobs(
      ARRAY[(
        identifier,
        payload,
        queue_name,
        run_at,
        max_attempts::smallint,
        job_key,
        priority::smallint,
        flags
      )::"graphile_worker".job_spec],
      (job_key_mode = 'preserve_run_at')
    )
    limit 1;
    return v_job;
  elsif job_key_mode = 'unsafe_dedupe' then
    -- Ensure all the tasks exist
    insert into "graphile_worker"._private_tasks as tasks (identifier)
    values (add_job.identifier)
    on conflict do nothing;
    -- Ensure all the queues exist
    if add_job.queue_name is not null then
      insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
      values (add_job.queue_name)
      on conflict do nothing;
    end if;
    -- Insert job, but if one already exists then do nothing, even if the
    -- existing job has already started (and thus represents an out-of-date
    -- world state). This is dangerous because it means that whatever state
    -- change triggered this add_job may not be acted upon (since it happened
    -- after the existing job started executing, but no further job is being
    -- scheduled), but it is useful in very rare circumstances for
    -- de-duplication. If in doubt, DO NOT USE THIS.
    insert into "graphile_worker"._private_jobs as jobs (
      job_queue_id,
      task_id,
      payload,
      run_at,
      max_attempts,
      key,
      priority,
      flags
    )
      select
        job_queues.id,
        tasks.id,
        coalesce(add_job.payload, '{}'::json),
        coalesce(add_job.run_at, now()),
        coalesce(add_job.max_attempts::smallint, 25::smallint),
        add_job.job_key,
        coalesce(add_job.priority::smallint, 0::smallint),
        (
          select jsonb_object_agg(flag, true)
          from unnest(add_job.flags) as item(flag)
        )
      from "graphile_worker"._private_tasks as tasks
      left join "graphile_worker"._private_job_queues as job_queues
      on job_queues.queue_name = add_job.queue_name
      where tasks.identifier = add_job.identifier
    on conflict (key)
      -- Bump the updated_at so that there's something to return
      do update set
        revision = jobs.revision + 1,
        updated_at = now()
      returning *
      into v_job;
    if v_job.revision = 0 then
      perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":1}');
    end if;
    return v_job;
  else
    raise exception 'Invalid job_key_mode value, expected ''replace'', ''preserve_run_at'' or ''unsafe_dedupe''.' using errcode = 'GWBKM';
  end if;
end;
$$;
CREATE FUNCTION graphile_worker.add_jobs(specs graphile_worker.job_spec[], job_key_preserve_run_at boolean DEFAULT false) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
begin
  -- Ensure all the tasks exist
  insert into "graphile_worker"._private_tasks as tasks (identifier)
  select distinct spec.identifier
  from unnest(specs) spec
  on conflict do nothing;
  -- Ensure all the queues exist
  insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
  select distinct spec.queue_name
  from unnest(specs) spec
  where spec.queue_name is not null
  on conflict do nothing;
  -- Ensure any locked jobs have their key cleared - in the case of locked
  -- existing job create a new job instead as it must have already started
  -- executing (i.e. it's world state is out of date, and the fact add_job
  -- has been called again implies there's new information that needs to be
  -- acted upon).
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  from unnest(specs) spec
  where spec.job_key is not null
  and jobs.key = spec.job_key
  and is_available is not true;
  -- WARNING: this count is not 100% accurate; 'on conflict' clause will cause it to be an overestimate
  perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":' || array_length(specs, 1)::text || '}');
  -- TODO: is there a risk that a conflict could occur depending on the
  -- isolation level?
  return query insert into "graphile_worker"._private_jobs as jobs (
    job_queue_id,
    task_id,
    payload,
    run_at,
    max_attempts,
    key,
    priority,
    flags
  )
    select
      job_queues.id,
      tasks.id,
      coalesce(spec.payload, '{}'::json),
      coalesce(spec.run_at, now()),
      coalesce(spec.max_attempts, 25),
      spec.job_key,
      coalesce(spec.priority, 0),
      (
        select jsonb_object_agg(flag, true)
        from unnest(spec.flags) as item(flag)
      )
    from unnest(specs) spec
    inner join "graphile_worker"._private_tasks as tasks
    on tasks.identifier = spec.identifier
    left join "graphile_worker"._private_job_queues as job_queues
    on job_queues.queue_name = spec.queue_name
  on conflict (key) do update set
    job_queue_id = excluded.job_queue_id,
    task_id = excluded.task_id,
    payload =
      case
      when json_typeof(jobs.payload) = 'array' and json_typeof(excluded.payload) = 'array' then
        (jobs.payload::jsonb || excluded.payload::jsonb)::json
      else
        excluded.payload
      end,
    max_attempts = excluded.max_attempts,
    run_at = (case
      when job_key_preserve_run_at is true and jobs.attempts = 0 then jobs.run_at
      else excluded.run_at
    end),
    priority = excluded.priority,
    revision = jobs.revision + 1,
    flags = excluded.flags,
    -- always reset error/retry state
    attempts = 0,
    last_error = null,
    updated_at = now()
  where jobs.locked_at is null
  returning *;
end;
$$;
CREATE FUNCTION graphile_worker.complete_jobs(job_ids bigint[]) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  delete from "graphile_worker"._private_jobs as jobs
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < now() - interval '4 hours'
    )
    returning *;
$$;
CREATE FUNCTION graphile_worker.force_unlock_workers(worker_ids text[]) RETURNS void
    LANGUAGE sql
    AS $$
update "graphile_worker"._private_jobs as jobs
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
update "graphile_worker"._private_job_queues as job_queues
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
$$;
CREATE FUNCTION graphile_worker.permanently_fail_jobs(job_ids bigint[], error_message text DEFAULT NULL::text) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      last_error = coalesce(error_message, 'Manually marked as failed'),
      attempts = max_attempts,
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;
CREATE FUNCTION graphile_worker.remove_job(job_key text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql STRICT
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  -- Delete job if not locked
  delete from "graphile_worker"._private_jobs as jobs
    where key = job_key
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
  returning * into v_job;
  if not (v_job is null) then
    perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":-1}');
    return v_job;
  end if;
  -- Otherwise prevent job from retrying, and clear the key
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  where key = job_key
  returning * into v_job;
  return v_job;
end;
$$;
CREATE FUNCTION graphile_worker.reschedule_jobs(job_ids bigint[], run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, priority integer DEFAULT NULL::integer, attempts integer DEFAULT NULL::integer, max_attempts integer DEFAULT NULL::integer) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      run_at = coalesce(reschedule_jobs.run_at, jobs.run_at),
      priority = coalesce(reschedule_jobs.priority::smallint, jobs.priority),
      attempts = coalesce(reschedule_jobs.attempts::smallint, jobs.attempts),
      max_attempts = coalesce(reschedule_jobs.max_attempts::smallint, jobs.max_attempts),
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;
CREATE FUNCTION public.add_search_names() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      insert into search_names
        select entry.* from added, search_rows(entity_id, name) entry on conflict do nothing;
      return null;
    end $$;
CREATE FUNCTION public.count_tickets() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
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
CREATE FUNCTION public.mark_accuracy_stale() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      insert into stale_accuracy_months (month, sport_id)
        select distinct to_char(date, 'YYYY-MM'), sport_id from changed;
      return null;
    end $$;
CREATE FUNCTION public.notice_everything() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      perform send_notices('{*}');
      return null;
    end $$;
CREATE FUNCTION public.notice_rows() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      if exists (select from changed offset 1000) then
        perform send_notices('{*}');
      elsif tg_table_name = 'events' then
        perform send_notices(array(
          select distinct unnest(topics_of(id, time_confirmed, starts_at, date)) from changed
        ));
      elsif tg_table_name = 'analysis_revisions' then
        perform send_notices(array(
          select distinct unnest(topics_of(id, time_confirmed, starts_at, date))
          from events where id = any(array(select event_id from changed))
        ));
      else
        perform send_notices(array(select distinct event_id::text from changed));
      end if;
      return null;
    end $$;
CREATE FUNCTION public.refuse_audit_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      raise exception 'the audit log cannot be altered';
    end $$;
CREATE FUNCTION public.refuse_revision_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      raise exception 'An analysis revision cannot be altered or deleted.';
    end $$;
CREATE FUNCTION public.search_words(name text) RETURNS text
    LANGUAGE sql STABLE STRICT
    RETURN rtrim(regexp_replace((' '::text || translate(lower(public.unaccent(name)), '.'''::text, ''::text)), '[[:punct:][:space:]]+'::text, ' '::text, 'g'::text));
CREATE TABLE public.participants (
    id uuid NOT NULL,
    sport_id text NOT NULL,
    kind text NOT NULL,
    name text NOT NULL,
    team_id uuid,
    "position" text,
    seen_on date,
    CONSTRAINT participants_kind_check CHECK ((kind = ANY (ARRAY['team'::text, 'player'::text])))
);
CREATE TABLE public.search_names (
    entity_id uuid NOT NULL,
    kind text NOT NULL,
    words text NOT NULL COLLATE pg_catalog."C",
    place smallint NOT NULL,
    word text NOT NULL COLLATE pg_catalog."C"
);
CREATE FUNCTION public.search_rows(entity_id uuid, name text) RETURNS SETOF public.search_names
    LANGUAGE sql STABLE
    BEGIN ATOMIC
 SELECT search_rows.entity_id AS entity_id,
     COALESCE(( SELECT participants.kind
            FROM public.participants
           WHERE (participants.id = search_rows.entity_id)), 'competition'::text) AS "coalesce",
     words.words,
     split.place,
     split.word
    FROM public.search_words(search_rows.name) words(words),
     LATERAL unnest(string_to_array(ltrim(words.words), ' '::text)) WITH ORDINALITY split(word, place);
END;
CREATE FUNCTION public.send_notices(topics text[]) RETURNS void
    LANGUAGE plpgsql
    AS $$
    begin
      perform pg_notify('brierly_changes', string_agg(topic, ' '))
      from unnest(topics) with ordinality as listed (topic, place)
      group by place / 200;
    end $$;
CREATE FUNCTION public.topics_of(id uuid, time_confirmed boolean, starts_at timestamp with time zone, day date) RETURNS text[]
    LANGUAGE sql STABLE
    RETURN ARRAY[(id)::text, to_char(CASE WHEN time_confirmed THEN (starts_at AT TIME ZONE 'UTC'::text) ELSE (day)::timestamp without time zone END, 'YYYY-MM-DD'::text)];
CREATE TABLE graphile_worker._private_job_queues (
    id integer NOT NULL,
    queue_name text NOT NULL,
    locked_at timestamp with time zone,
    locked_by text,
    is_available boolean GENERATED ALWAYS AS ((locked_at IS NULL)) STORED NOT NULL,
    CONSTRAINT job_queues_queue_name_check CHECK ((length(queue_name) <= 128))
);
CREATE TABLE graphile_worker._private_known_crontabs (
    identifier text NOT NULL,
    known_since timestamp with time zone NOT NULL,
    last_execution timestamp with time zone
);
CREATE TABLE graphile_worker._private_tasks (
    id integer NOT NULL,
    identifier text NOT NULL,
    CONSTRAINT tasks_identifier_check CHECK ((length(identifier) <= 128))
);
ALTER TABLE graphile_worker._private_job_queues ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.job_queues_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE VIEW graphile_worker.jobs AS
 SELECT jobs.id,
    job_queues.queue_name,
    tasks.identifier AS task_identifier,
    jobs.priority,
    jobs.run_at,
    jobs.attempts,
    jobs.max_attempts,
    jobs.last_error,
    jobs.created_at,
    jobs.updated_at,
    jobs.key,
    jobs.locked_at,
    jobs.locked_by,
    jobs.revision,
    jobs.flags
   FROM ((graphile_worker._private_jobs jobs
     JOIN graphile_worker._private_tasks tasks ON ((tasks.id = jobs.task_id)))
     LEFT JOIN graphile_worker._private_job_queues job_queues ON ((job_queues.id = jobs.job_queue_id)));
ALTER TABLE graphile_worker._private_jobs ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.jobs_id_seq1
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE graphile_worker.migrations (
    id integer NOT NULL,
    ts timestamp with time zone DEFAULT now() NOT NULL,
    breaking boolean DEFAULT false NOT NULL
);
ALTER TABLE graphile_worker._private_tasks ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.tasks_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.accuracy_months (
    month text NOT NULL,
    sport_id text NOT NULL,
    back_tested boolean NOT NULL,
    tally json NOT NULL
);
CREATE TABLE public.alert_rules (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    member_id uuid NOT NULL,
    event_id uuid,
    kinds text[] NOT NULL,
    quiet_start text,
    quiet_end text,
    CONSTRAINT alert_rules_check CHECK (((quiet_start IS NULL) = (quiet_end IS NULL)))
);
CREATE TABLE public.alerts (
    id bigint NOT NULL,
    event_id uuid NOT NULL,
    news_id uuid NOT NULL,
    once_key text,
    kinds text[] NOT NULL,
    content json NOT NULL,
    forecast json,
    created_at timestamp with time zone NOT NULL,
    review_at timestamp with time zone
);
ALTER TABLE public.alerts ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.alerts_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.aliases (
    key text NOT NULL,
    entity_id uuid NOT NULL,
    source text NOT NULL,
    scope text NOT NULL,
    name text
);
CREATE TABLE public.analysis_revisions (
    id bigint NOT NULL,
    event_id uuid NOT NULL,
    generated_at timestamp with time zone NOT NULL,
    before_start boolean NOT NULL,
    p_home double precision NOT NULL,
    p_draw double precision NOT NULL,
    p_away double precision NOT NULL,
    reliability smallint NOT NULL,
    fingerprint text NOT NULL,
    anchor json,
    content json NOT NULL,
    CONSTRAINT analysis_revisions_reliability_check CHECK (((reliability >= 0) AND (reliability <= 100)))
);
ALTER TABLE public.analysis_revisions ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.analysis_revisions_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.apple_grants (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    member_id uuid NOT NULL,
    client_id text NOT NULL,
    refresh_token_sealed text NOT NULL
);
CREATE TABLE public.apple_notifications (
    id uuid NOT NULL,
    received_at timestamp with time zone NOT NULL
);
CREATE TABLE public.apple_revocations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    client_id text NOT NULL,
    refresh_token_sealed text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    due_at timestamp with time zone NOT NULL
);
CREATE TABLE public.audit_entries (
    id bigint NOT NULL,
    staff_id uuid,
    action text NOT NULL,
    subject_id text NOT NULL,
    detail text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.audit_entries ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.audit_entries_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.backtests (
    event_id uuid NOT NULL,
    p_home double precision NOT NULL,
    p_draw double precision NOT NULL,
    p_away double precision NOT NULL,
    home_elo double precision NOT NULL,
    home_elo_change double precision NOT NULL,
    home_mean double precision NOT NULL,
    home_variance double precision NOT NULL,
    away_elo double precision NOT NULL,
    away_elo_change double precision NOT NULL,
    away_mean double precision NOT NULL,
    away_variance double precision NOT NULL
);
CREATE TABLE public.chores (
    name text NOT NULL,
    last_period bigint NOT NULL
);
CREATE TABLE public.competition_teams (
    team_id uuid NOT NULL,
    competition_id uuid NOT NULL,
    last_day date NOT NULL
);
CREATE TABLE public.competitions (
    id uuid NOT NULL,
    sport_id text NOT NULL,
    name text NOT NULL,
    kind text NOT NULL,
    tour text,
    timezone text,
    table_points jsonb,
    pool_id uuid NOT NULL,
    CONSTRAINT competitions_kind_check CHECK ((kind = ANY (ARRAY['league'::text, 'cup'::text])))
);
CREATE TABLE public.devices (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    member_id uuid NOT NULL,
    session_id uuid NOT NULL,
    platform text NOT NULL,
    token_hash bytea NOT NULL,
    token_sealed text NOT NULL,
    registered_at timestamp with time zone NOT NULL,
    CONSTRAINT devices_platform_check CHECK ((platform = ANY (ARRAY['ios'::text, 'android'::text])))
);
CREATE TABLE public.event_refs (
    ref text NOT NULL,
    source text NOT NULL,
    sport_id text NOT NULL,
    event_id uuid NOT NULL
);
CREATE TABLE public.events (
    id uuid NOT NULL,
    sport_id text NOT NULL,
    competition_id uuid NOT NULL,
    home_id uuid NOT NULL,
    away_id uuid NOT NULL,
    season text,
    round text,
    surface text,
    date date NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    time_confirmed boolean NOT NULL,
    status text NOT NULL,
    score_home integer,
    score_away integer,
    ending text,
    clock jsonb,
    details jsonb DEFAULT '{}'::jsonb NOT NULL,
    game_number smallint,
    player_ids uuid[],
    provider_ref text,
    source text DEFAULT 'staff'::text NOT NULL,
    refs jsonb,
    set_by text DEFAULT 'file'::text NOT NULL,
    stamps jsonb,
    reported_at timestamp with time zone,
    updated_at timestamp with time zone NOT NULL,
    stage text GENERATED ALWAYS AS ((details ->> 'stage'::text)) STORED,
    CONSTRAINT events_check CHECK ((home_id <> away_id)),
    CONSTRAINT events_status_check CHECK ((status = ANY (ARRAY['scheduled'::text, 'live'::text, 'finished'::text, 'postponed'::text, 'cancelled'::text])))
);
CREATE TABLE public.favourites (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    member_id uuid NOT NULL,
    participant_id uuid,
    competition_id uuid,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT favourites_check CHECK ((num_nonnulls(participant_id, competition_id) = 1))
);
CREATE TABLE public.feed_keys (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    key_hash bytea NOT NULL,
    created_at timestamp with time zone NOT NULL,
    last_used_at timestamp with time zone,
    revoked_at timestamp with time zone
);
CREATE TABLE public.follows (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    member_id uuid NOT NULL,
    event_id uuid NOT NULL,
    sport_id text NOT NULL,
    predicted_label text NOT NULL,
    model_label text,
    result_label text,
    outcome text DEFAULT 'pending'::text NOT NULL,
    called_off text,
    in_force boolean GENERATED ALWAYS AS (
CASE
    WHEN (called_off IS NULL) THEN true
    ELSE NULL::boolean
END) STORED,
    created_at timestamp with time zone NOT NULL,
    settled_at timestamp with time zone,
    CONSTRAINT follows_called_off_check CHECK ((called_off = ANY (ARRAY['postponed'::text, 'cancelled'::text]))),
    CONSTRAINT follows_model_label_check CHECK ((model_label = ANY (ARRAY['home'::text, 'draw'::text, 'away'::text]))),
    CONSTRAINT follows_outcome_check CHECK ((outcome = ANY (ARRAY['pending'::text, 'correct'::text, 'wrong'::text, 'void'::text]))),
    CONSTRAINT follows_predicted_label_check CHECK ((predicted_label = ANY (ARRAY['home'::text, 'draw'::text, 'away'::text]))),
    CONSTRAINT follows_result_label_check CHECK ((result_label = ANY (ARRAY['home'::text, 'draw'::text, 'away'::text])))
);
CREATE TABLE public.inbox_messages (
    id bigint NOT NULL,
    member_id uuid NOT NULL,
    news_id uuid DEFAULT gen_random_uuid() NOT NULL,
    alert_id bigint,
    content json,
    predicted_label text,
    created_at timestamp with time zone NOT NULL,
    read_at timestamp with time zone,
    held_until timestamp with time zone,
    CONSTRAINT inbox_messages_check CHECK ((num_nonnulls(alert_id, content) = 1))
);
ALTER TABLE public.inbox_messages ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.inbox_messages_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.injuries (
    player_id uuid NOT NULL,
    since date NOT NULL,
    until date,
    team_id uuid NOT NULL,
    status text NOT NULL,
    reason text,
    CONSTRAINT injuries_status_check CHECK ((status = ANY (ARRAY['out'::text, 'doubtful'::text, 'cleared'::text])))
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.members (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    auth_provider text NOT NULL,
    subject_hash bytea NOT NULL,
    subject_sealed text NOT NULL,
    email_hash bytea,
    email_sealed text,
    account_token uuid DEFAULT gen_random_uuid() NOT NULL,
    timezone text NOT NULL,
    locale text NOT NULL,
    quota_week text,
    quota_week_ends_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT members_auth_provider_check CHECK ((auth_provider = ANY (ARRAY['apple'::text, 'google'::text])))
);
CREATE TABLE public.pending_receipts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    member_id uuid NOT NULL,
    store text NOT NULL,
    transaction_hash bytea NOT NULL,
    transaction_sealed text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    due_at timestamp with time zone NOT NULL,
    CONSTRAINT pending_receipts_store_check CHECK ((store = ANY (ARRAY['apple'::text, 'google'::text])))
);
CREATE TABLE public.player_ratings (
    player_id uuid NOT NULL,
    season smallint NOT NULL,
    minutes double precision NOT NULL,
    offence double precision NOT NULL,
    defence double precision NOT NULL
);
CREATE TABLE public.point_deductions (
    competition_id uuid NOT NULL,
    season text NOT NULL,
    team_id uuid NOT NULL,
    points integer NOT NULL
);
CREATE TABLE public.pool_changes (
    id bigint NOT NULL,
    pool_id uuid NOT NULL,
    from_day date NOT NULL
);
ALTER TABLE public.pool_changes ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.pool_changes_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.pool_checkpoints (
    pool_id uuid NOT NULL,
    resume_day date NOT NULL,
    version integer NOT NULL,
    state bytea NOT NULL
);
ALTER TABLE ONLY public.pool_checkpoints ALTER COLUMN state SET STORAGE EXTERNAL;
CREATE TABLE public.push_batches (
    id bigint NOT NULL,
    message_ids bigint[] NOT NULL,
    device_ids uuid[] NOT NULL,
    created_at timestamp with time zone NOT NULL,
    retry_at timestamp with time zone
);
ALTER TABLE public.push_batches ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.push_batches_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE UNLOGGED TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.redirects (
    old_id uuid NOT NULL,
    new_id uuid NOT NULL
);
CREATE TABLE public.scored_forecasts (
    event_id uuid NOT NULL,
    sport_id text NOT NULL,
    competition_id uuid NOT NULL,
    record_key text NOT NULL,
    date date NOT NULL,
    revision_id bigint,
    back_tested boolean GENERATED ALWAYS AS ((revision_id IS NULL)) STORED NOT NULL,
    p_home double precision NOT NULL,
    p_draw double precision NOT NULL,
    p_away double precision NOT NULL,
    outcome text NOT NULL,
    CONSTRAINT scored_forecasts_outcome_check CHECK ((outcome = ANY (ARRAY['home'::text, 'draw'::text, 'away'::text])))
);
CREATE TABLE public.season_outlooks (
    competition_id uuid NOT NULL,
    first_day date NOT NULL,
    fingerprint text NOT NULL,
    teams json NOT NULL
);
CREATE TABLE public.selection_legs (
    selection_id uuid NOT NULL,
    "position" smallint NOT NULL,
    event_id uuid NOT NULL,
    label text NOT NULL,
    p double precision NOT NULL,
    percent smallint NOT NULL,
    outcome text DEFAULT 'pending'::text NOT NULL,
    called_off boolean DEFAULT false NOT NULL,
    CONSTRAINT selection_legs_label_check CHECK ((label = ANY (ARRAY['home'::text, 'draw'::text, 'away'::text]))),
    CONSTRAINT selection_legs_outcome_check CHECK ((outcome = ANY (ARRAY['pending'::text, 'correct'::text, 'wrong'::text, 'void'::text])))
);
CREATE TABLE public.selections (
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    scopes text[] NOT NULL,
    size smallint NOT NULL,
    combined_p double precision NOT NULL,
    withdrawn_at timestamp with time zone,
    counted boolean DEFAULT false NOT NULL,
    outcome text DEFAULT 'pending'::text NOT NULL,
    CONSTRAINT selections_outcome_check CHECK ((outcome = ANY (ARRAY['pending'::text, 'correct'::text, 'wrong'::text, 'void'::text]))),
    CONSTRAINT selections_size_check CHECK (((size >= 2) AND (size <= 5)))
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    member_id uuid NOT NULL,
    token_hash bytea NOT NULL,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.staff (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    username text NOT NULL,
    name text NOT NULL,
    role text NOT NULL,
    password_hash text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    disabled_at timestamp with time zone,
    CONSTRAINT staff_role_check CHECK ((role = ANY (ARRAY['agent'::text, 'operator'::text])))
);
CREATE TABLE public.staff_sessions (
    token_hash bytea NOT NULL,
    staff_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.stale_accuracy_months (
    id bigint NOT NULL,
    month text NOT NULL,
    sport_id text NOT NULL
);
ALTER TABLE public.stale_accuracy_months ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.stale_accuracy_months_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE VIEW public.standing_revisions AS
 SELECT events.id AS event_id,
    revision.id,
    revision.generated_at,
    revision.p_home,
    revision.p_draw,
    revision.p_away,
    revision.reliability,
    revision.fingerprint,
    revision.anchor,
    revision.content,
    revision.before_start
   FROM (public.events
     CROSS JOIN LATERAL ( SELECT analysis_revisions.id,
            analysis_revisions.generated_at,
            analysis_revisions.p_home,
            analysis_revisions.p_draw,
            analysis_revisions.p_away,
            analysis_revisions.reliability,
            analysis_revisions.fingerprint,
            analysis_revisions.anchor,
            analysis_revisions.content,
            (analysis_revisions.before_start AND (analysis_revisions.generated_at < events.starts_at)) AS before_start
           FROM public.analysis_revisions
          WHERE (analysis_revisions.event_id = events.id)
          ORDER BY (analysis_revisions.before_start AND (analysis_revisions.generated_at < events.starts_at)) DESC, analysis_revisions.id DESC
         LIMIT 1) revision);
CREATE SEQUENCE public.store_readings
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.subscriptions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    member_id uuid NOT NULL,
    store text NOT NULL,
    transaction_hash bytea NOT NULL,
    transaction_sealed text NOT NULL,
    product_id text NOT NULL,
    tier text NOT NULL,
    period text NOT NULL,
    status text NOT NULL,
    will_renew boolean NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    environment text DEFAULT 'production'::text NOT NULL,
    order_hash bytea,
    replaces_hash bytea,
    reading bigint DEFAULT 0 NOT NULL,
    checked_at timestamp with time zone NOT NULL,
    due_at timestamp with time zone,
    CONSTRAINT subscriptions_environment_check CHECK ((environment = ANY (ARRAY['production'::text, 'sandbox'::text]))),
    CONSTRAINT subscriptions_period_check CHECK ((period = ANY (ARRAY['month'::text, 'year'::text]))),
    CONSTRAINT subscriptions_status_check CHECK ((status = ANY (ARRAY['active'::text, 'grace'::text, 'expired'::text, 'revoked'::text]))),
    CONSTRAINT subscriptions_store_check CHECK ((store = ANY (ARRAY['apple'::text, 'google'::text]))),
    CONSTRAINT subscriptions_tier_check CHECK ((tier = ANY (ARRAY['starter'::text, 'pro'::text, 'elite'::text])))
);
CREATE TABLE public.team_stems (
    stem text NOT NULL,
    team_id uuid NOT NULL
);
CREATE TABLE public.ticket_counts (
    open bigint NOT NULL,
    answered bigint NOT NULL,
    closed bigint NOT NULL
);
CREATE TABLE public.ticket_replies (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ticket_id uuid NOT NULL,
    "position" bigint NOT NULL,
    staff_id uuid,
    message_sealed text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.ticket_replies ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ticket_replies_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.tickets (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    number bigint NOT NULL,
    member_id uuid NOT NULL,
    subject_sealed text NOT NULL,
    message_sealed text NOT NULL,
    status text NOT NULL,
    status_since timestamp(3) with time zone NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    due_by timestamp with time zone,
    answered_at timestamp with time zone,
    lane smallint GENERATED ALWAYS AS (
CASE
    WHEN (due_by IS NULL) THEN 2
    WHEN (answered_at IS NULL) THEN 0
    ELSE 1
END) STORED NOT NULL,
    lane_time timestamp(3) with time zone GENERATED ALWAYS AS (
CASE
    WHEN (answered_at IS NULL) THEN COALESCE(due_by, created_at)
    ELSE status_since
END) STORED NOT NULL,
    CONSTRAINT tickets_status_check CHECK ((status = ANY (ARRAY['open'::text, 'answered'::text, 'closed'::text])))
);
ALTER TABLE public.tickets ALTER COLUMN number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.tickets_number_seq
    START WITH 1001
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.timeline_points (
    event_id uuid NOT NULL,
    "position" smallint NOT NULL,
    progress double precision NOT NULL,
    clock json NOT NULL,
    score_home integer NOT NULL,
    score_away integer NOT NULL,
    p_home double precision NOT NULL,
    p_draw double precision NOT NULL,
    p_away double precision NOT NULL,
    cause json
);
CREATE TABLE public.unlocks (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    member_id uuid NOT NULL,
    iso_week text NOT NULL,
    event_id uuid NOT NULL,
    unlocked_at timestamp with time zone NOT NULL
);
CREATE TABLE public.upload_parts (
    upload_id uuid NOT NULL,
    start integer NOT NULL,
    bytes bytea NOT NULL
);
ALTER TABLE ONLY public.upload_parts ALTER COLUMN bytes SET STORAGE EXTERNAL;
CREATE TABLE public.uploads (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    staff_id uuid NOT NULL,
    name text NOT NULL,
    size integer DEFAULT 0 NOT NULL,
    status text NOT NULL,
    progress real DEFAULT 0 NOT NULL,
    choices jsonb DEFAULT '{}'::jsonb NOT NULL,
    preview json,
    report json,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT uploads_status_check CHECK ((status = ANY (ARRAY['receiving'::text, 'checking'::text, 'previewed'::text, 'importing'::text, 'imported'::text])))
);
INSERT INTO graphile_worker._private_job_queues OVERRIDING SYSTEM VALUE VALUES (1, 'forecast a52f75d5-c900-4bb7-92fd-82fafa3a58c8', NULL, NULL, DEFAULT);
INSERT INTO graphile_worker._private_job_queues OVERRIDING SYSTEM VALUE VALUES (2, 'forecast cbc26778-0dd6-4702-a02d-26ff3568a949', NULL, NULL, DEFAULT);
INSERT INTO graphile_worker._private_job_queues OVERRIDING SYSTEM VALUE VALUES (3, 'selections', NULL, NULL, DEFAULT);
INSERT INTO graphile_worker._private_job_queues OVERRIDING SYSTEM VALUE VALUES (5, 'outlooks cbc26778-0dd6-4702-a02d-26ff3568a949', NULL, NULL, DEFAULT);
INSERT INTO graphile_worker._private_job_queues OVERRIDING SYSTEM VALUE VALUES (7, 'accuracy', NULL, NULL, DEFAULT);
INSERT INTO graphile_worker._private_job_queues OVERRIDING SYSTEM VALUE VALUES (14, 'uploads', NULL, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (24, NULL, 1, '{"alertIds":[9]}', -1, '2027-01-08 12:27:24.103316+00', 0, 25, NULL, '2027-01-08 12:27:24.103316+00', '2027-01-08 12:27:24.103316+00', NULL, NULL, NULL, 0, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (25, 3, 19, '{"selectionIds":["9d01ae0c-9b3d-4eb1-b7b6-6595a06d2842","13e3593e-a1e5-4f26-b795-9e9a88f4dcd3"]}', 0, '2027-01-08 12:27:24.103316+00', 0, 25, NULL, '2027-01-08 12:27:24.103316+00', '2027-01-08 12:27:24.103316+00', NULL, NULL, NULL, 0, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (26, 2, 2, '{"poolId":"cbc26778-0dd6-4702-a02d-26ff3568a949"}', 0, '2027-01-08 12:27:24.103316+00', 0, 25, NULL, '2027-01-08 12:27:24.103316+00', '2027-01-08 12:27:24.103316+00', 'forecast cbc26778-0dd6-4702-a02d-26ff3568a949', NULL, NULL, 0, '{"keyed": true}', DEFAULT);
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (1, 'fanOutAlerts');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (2, 'forecast');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (4, 'sweep');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (6, 'outlooks');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (7, 'checkPurchases');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (8, 'findRefunds');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (9, 'exchangeAppleCode');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (10, 'revokeAppleGrant');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (11, 'processUpload');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (12, 'prune');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (14, 'reviewShifts');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (15, 'sendPushes');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (16, 'sendSummaries');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (17, 'tallyAccuracy');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (18, 'offerSelections');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (19, 'settleSelections');
INSERT INTO graphile_worker.migrations VALUES (1, '2027-01-08 12:27:11.219588+00', true);
INSERT INTO graphile_worker.migrations VALUES (2, '2027-01-08 12:27:11.304662+00', false);
INSERT INTO graphile_worker.migrations VALUES (3, '2027-01-08 12:27:11.331198+00', true);
INSERT INTO graphile_worker.migrations VALUES (4, '2027-01-08 12:27:11.344699+00', false);
INSERT INTO graphile_worker.migrations VALUES (5, '2027-01-08 12:27:11.359743+00', false);
INSERT INTO graphile_worker.migrations VALUES (6, '2027-01-08 12:27:11.37633+00', false);
INSERT INTO graphile_worker.migrations VALUES (7, '2027-01-08 12:27:11.395957+00', false);
INSERT INTO graphile_worker.migrations VALUES (8, '2027-01-08 12:27:11.407584+00', false);
INSERT INTO graphile_worker.migrations VALUES (9, '2027-01-08 12:27:11.431914+00', false);
INSERT INTO graphile_worker.migrations VALUES (10, '2027-01-08 12:27:11.442675+00', false);
INSERT INTO graphile_worker.migrations VALUES (11, '2027-01-08 12:27:11.453801+00', true);
INSERT INTO graphile_worker.migrations VALUES (12, '2027-01-08 12:27:11.633487+00', false);
INSERT INTO graphile_worker.migrations VALUES (13, '2027-01-08 12:27:11.639922+00', true);
INSERT INTO graphile_worker.migrations VALUES (14, '2027-01-08 12:27:11.656075+00', true);
INSERT INTO graphile_worker.migrations VALUES (15, '2027-01-08 12:27:11.66171+00', false);
INSERT INTO graphile_worker.migrations VALUES (16, '2027-01-08 12:27:11.681237+00', true);
INSERT INTO graphile_worker.migrations VALUES (17, '2027-01-08 12:27:11.688063+00', false);
INSERT INTO graphile_worker.migrations VALUES (18, '2027-01-08 12:27:11.696468+00', false);
INSERT INTO graphile_worker.migrations VALUES (19, '2027-01-08 12:27:11.712364+00', true);
INSERT INTO public.accuracy_months VALUES ('2027-02', 'tennis', true, '{"predictions":1,"hits":1,"brierSum":0.5,"results":{"home":1,"draw":0,"away":0},"gapBins":[{"index":2,"said":1,"happened":1,"count":2}],"plotBins":[{"index":5,"said":1,"happened":1,"count":2}]}');
INSERT INTO public.accuracy_months VALUES ('2027-03', 'football', true, '{"predictions":3,"hits":1,"brierSum":2.0479734500125364,"results":{"home":1,"draw":1,"away":1},"gapBins":[{"index":2,"said":1.3642787507717964,"happened":1,"count":3},{"index":1,"said":1.6357212492282036,"happened":2,"count":6}],"plotBins":[{"index":4,"said":1.3642787507717964,"happened":1,"count":3},{"index":2,"said":1.6357212492282036,"happened":2,"count":6}]}');
INSERT INTO public.accuracy_months VALUES ('2027-03', 'football', false, '{"predictions":1,"hits":1,"brierSum":0.4254170282658026,"results":{"home":1,"draw":0,"away":0},"gapBins":[{"index":2,"said":0.467454022722034,"happened":1,"count":1},{"index":1,"said":0.5325459772779659,"happened":0,"count":2}],"plotBins":[{"index":4,"said":0.467454022722034,"happened":1,"count":1},{"index":2,"said":0.5325459772779659,"happened":0,"count":2}]}');
INSERT INTO public.accuracy_months VALUES ('2027-02', 'football', true, '{"predictions":5,"hits":1,"brierSum":3.8301060621643934,"results":{"home":1,"draw":2,"away":2},"gapBins":[{"index":2,"said":2.28866008863639,"happened":1,"count":5},{"index":1,"said":2.7113399113636105,"happened":4,"count":10}],"plotBins":[{"index":4,"said":1.7871331609332646,"happened":1,"count":4},{"index":2,"said":2.7113399113636105,"happened":4,"count":10},{"index":5,"said":0.5015269277031255,"happened":0,"count":1}]}');
INSERT INTO public.alert_rules VALUES ('4a5e3597-081c-4ebc-9f3f-76e80c23b359', '09b4755c-7193-49cf-93da-b4107ee148d7', NULL, '{score}', NULL, NULL);
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (1, 'cbc7f988-6811-4dae-afbe-786111a7cda5', 'e515f7c1-24e2-4157-af69-ee78acf4f491', NULL, '{injury}', '{"kind":"injury","player":"Emil Sorrel","status":"out","sportId":"football","names":{"home":"Port Selwyn","away":"Oxlode"}}', NULL, '2027-03-10 12:00:01.332+00', NULL);
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (2, '75761fb2-1d9a-44f2-b1b7-604d4771c047', 'e515f7c1-24e2-4157-af69-ee78acf4f491', NULL, '{injury}', '{"kind":"injury","player":"Emil Sorrel","status":"out","sportId":"football","names":{"home":"Oxlode","away":"Alderwick"}}', NULL, '2027-03-10 12:00:01.332+00', NULL);
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (3, '56cc307c-a562-4bca-a675-2d587e4d902a', 'e515f7c1-24e2-4157-af69-ee78acf4f491', NULL, '{injury}', '{"kind":"injury","player":"Emil Sorrel","status":"out","sportId":"football","names":{"home":"Oxlode","away":"Marrow Vale"}}', NULL, '2027-03-10 12:00:01.332+00', NULL);
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (4, '28ba35af-3b06-4e0b-bfea-afe9ac283c4b', 'e515f7c1-24e2-4157-af69-ee78acf4f491', NULL, '{injury}', '{"kind":"injury","player":"Emil Sorrel","status":"out","sportId":"football","names":{"home":"Oxlode","away":"Port Selwyn"}}', NULL, '2027-03-10 12:00:01.332+00', NULL);
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (5, '75761fb2-1d9a-44f2-b1b7-604d4771c047', '7e72fbce-af5f-4e24-91d5-dc7c061939ee', '75761fb2-1d9a-44f2-b1b7-604d4771c047 kickoff 2027-03-10T12:14:24.000Z', '{kickoff}', '{"kind":"kickoff","sportId":"football","names":{"home":"Oxlode","away":"Alderwick"}}', NULL, '2027-03-10 12:00:09.525+00', NULL);
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (6, 'cbc7f988-6811-4dae-afbe-786111a7cda5', '38bea5d5-b5cf-4c24-a4c4-2f7fab67a773', NULL, '{score}', '{"kind":"result","score":{"home":2,"away":1},"result":"home","corrected":false,"sportId":"football","names":{"home":"Port Selwyn","away":"Oxlode"}}', NULL, '2027-03-10 12:00:09.525+00', NULL);
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (7, '75761fb2-1d9a-44f2-b1b7-604d4771c047', '3a336a0c-0192-4d76-a2eb-b07767e1c78f', NULL, '{score,shift}', '{"kind":"score","score":{"home":1,"away":0},"side":"home","sportId":"football","names":{"home":"Oxlode","away":"Alderwick"}}', '{"present":{"home":0.6946046082624572,"draw":0.2093227312471473,"away":0.09607266049039549},"shiftedFrom":{"home":0.40076249767602534,"draw":0.27864215622696425,"away":0.32059534609701035}}', '2027-03-10 12:00:09.525+00', '2027-03-10 12:30:09.525+00');
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (8, '75761fb2-1d9a-44f2-b1b7-604d4771c047', '950d3fb8-8a01-4100-9417-b8df45df02dc', NULL, '{score}', '{"kind":"score","score":{"home":2,"away":0},"side":"home","sportId":"football","names":{"home":"Oxlode","away":"Alderwick"}}', '{"present":{"home":0.9501272196961403,"draw":0.04288990473403928,"away":0.006982875569820325}}', '2027-03-10 12:00:10.738+00', NULL);
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (9, '75761fb2-1d9a-44f2-b1b7-604d4771c047', '1ac6d280-615b-4709-96d7-bcc96c78355c', NULL, '{score}', '{"kind":"result","score":{"home":2,"away":0},"result":"home","corrected":false,"sportId":"football","names":{"home":"Oxlode","away":"Alderwick"}}', NULL, '2027-03-10 12:00:11.168+00', NULL);
INSERT INTO public.aliases VALUES ('football:team:name:alderwick', '88a962ef-fb61-4f39-84bd-6181a3cbe3ca', 'feed', '', 'Alderwick');
INSERT INTO public.aliases VALUES ('football:team:name:marrowvale', '5727a4bb-0c0d-4104-8daf-99bd001e748b', 'feed', '', 'Marrow Vale');
INSERT INTO public.aliases VALUES ('football:competition:name:crownleague', 'cbc26778-0dd6-4702-a02d-26ff3568a949', 'feed', '', 'Crown League');
INSERT INTO public.aliases VALUES ('football:team:name:portselwyn', '0e9672cb-2970-4f54-bf5e-268b3b02d9bc', 'feed', '', 'Port Selwyn');
INSERT INTO public.aliases VALUES ('football:team:name:oxlode', '7113ae7e-da98-46e2-a003-26b85fe6d384', 'feed', '', 'Oxlode');
INSERT INTO public.aliases VALUES ('tennis:team:name:inesbarro', '5592d335-c441-43ce-bc3e-9190f852c0f1', 'feed', '', 'Ines Barro');
INSERT INTO public.aliases VALUES ('tennis:team:name:tovelind', '24961da2-5b52-4ba4-b683-a45e25458763', 'feed', '', 'Tove Lind');
INSERT INTO public.aliases VALUES ('tennis:competition:name:larkspuropen', 'a52f75d5-c900-4bb7-92fd-82fafa3a58c8', 'feed', '', 'Larkspur Open');
INSERT INTO public.aliases VALUES ('football:player:name:emilsorrel', 'acb98649-a6e7-4ab3-93e6-daec66c01aa4', 'feed', '7113ae7e-da98-46e2-a003-26b85fe6d384', 'Emil Sorrel');
INSERT INTO public.aliases VALUES ('basketball:player:name:daraquill', 'ecc8e6bf-5aed-4ee7-81df-ce2db984130f', 'feed', '', 'Dara Quill');
INSERT INTO public.analysis_revisions OVERRIDING SYSTEM VALUE VALUES (1, 'cbc7f988-6811-4dae-afbe-786111a7cda5', '2027-03-10 12:00:03.582+00', true, 0.467454022722034, 0.26841791210927496, 0.264128065168691, 42, 'Wpfo4vLV5nNq6a3Ekn58tn9RYaE0qx1EVVh72rvR8Ig', '{"kind":"football","rates":{"home":1.4537664386102767,"away":1.0817674562378454},"probabilities":{"home":0.467454022722034,"draw":0.26841791210927496,"away":0.264128065168691}}', '{"model":"ml","probabilities":[{"label":"home","p":0.467454022722034},{"label":"draw","p":0.26841791210927496},{"label":"away","p":0.264128065168691}],"reliability":42,"trackRecord":null,"why":{"label":"home","baseline":46,"factors":[{"key":"strength","points":1}],"total":47},"form":[{"teamSide":"home","results":"DDLD","tablePosition":3},{"teamSide":"away","results":"LL","tablePosition":4}],"basicStats":{"seasonStats":{"kind":"duel","caption":{"key":"perMatchOverLast","values":{"matches":4}},"rows":[{"key":"winRate","format":"percent","home":0,"away":0,"better":"higher","homeDetail":"0–3–1","awayDetail":"0–0–2"},{"key":"goalsScored","format":"decimal","home":0.8,"away":1,"better":"higher"},{"key":"goalsConceded","format":"decimal","home":1,"away":2,"better":"lower"},{"key":"cleanSheets","format":"percent","home":0,"away":0,"better":"higher"},{"key":"tablePosition","format":"ordinal","home":3,"away":4,"better":"lower"},{"key":"tablePoints","format":"integer","home":3,"away":0,"better":"higher"}]}},"metrics":{"elo":{"kind":"duel","caption":{"key":"ratingGap","values":{"points":10}},"headline":{"key":"eloRating","format":"integer","home":1487,"away":1477,"better":"higher"},"rows":[{"key":"eloChange","format":"signedInteger","home":-13,"away":-23,"better":"higher"},{"key":"expectedScore","format":"precise","home":0.6,"away":0.4,"better":"higher"}],"trend":{"shape":"line","home":[{"date":"2027-02-17","value":1502},{"date":"2027-02-26","value":1504},{"date":"2027-03-04","value":1489},{"date":"2027-03-07","value":1487}],"away":[{"date":"2027-02-20","value":1488},{"date":"2027-03-01","value":1477}]},"footnote":{"key":"homeAdvantage","values":{"points":60}}},"dixonColes":{"kind":"duel","headline":{"key":"projectedGoals","format":"precise","home":1.45,"away":1.08,"better":"higher"},"rows":[{"key":"attackStrength","format":"precise","home":0.89,"away":1.02,"better":"higher"},{"key":"defenceStrength","format":"precise","home":0.95,"away":1.18,"better":"lower"}],"footnote":{"key":"lowScoreCorrection","values":{"rho":0}}},"likelyScores":{"kind":"grid","layout":"scores","caption":{"key":"percentChance"},"rows":["0","1","2","3","4+"],"columns":["0","1","2","3","4+"],"cells":[[0.08,0.116,0.084,0.041,0.02],[0.086,0.125,0.09,0.044,0.022],[0.046,0.067,0.049,0.024,0.012],[0.017,0.024,0.017,0.008,0.004],[0.006,0.008,0.006,0.003,0.001]],"footnote":{"key":"mostLikelyScore","values":{"score":"1–1","percent":12.5}}},"modelAgreement":{"kind":"grid","layout":"shares","caption":{"key":"modelsAgreeing","values":{"agreeing":4,"models":4}},"rows":["ml","poisson","dixon_coles","elo"],"columns":["home","draw","away"],"cells":[[0.47,0.27,0.26],[0.46,0.26,0.28],[0.46,0.26,0.28],[0.47,0.27,0.26]],"footnote":{"key":"allFavourSide","values":{"name":"Port Selwyn","lowest":46,"highest":47}}},"matchHistory":{"kind":"history","home":[{"date":"2027-03-07","score":"1–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","awayName":"Marrow Vale","result":"draw"},{"date":"2027-03-04","score":"0–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","awayName":"Alderwick","result":"away"},{"date":"2027-02-26","score":"1–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","awayName":"Port Selwyn","result":"draw"},{"date":"2027-02-17","score":"1–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","awayName":"Port Selwyn","result":"draw"}],"away":[{"date":"2027-03-01","score":"2–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-02-20","score":"2–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"}]}},"injuries":[{"playerId":"acb98649-a6e7-4ab3-93e6-daec66c01aa4","name":"Emil Sorrel","side":"away","status":"out"}],"h2h":[]}');
INSERT INTO public.analysis_revisions OVERRIDING SYSTEM VALUE VALUES (2, '75761fb2-1d9a-44f2-b1b7-604d4771c047', '2027-03-10 12:00:03.582+00', true, 0.40076249767602534, 0.27864215622696425, 0.32059534609701035, 42, 'pUVLdL78n_Hp6F7F5oZMUaM0bdDDPKVjxD3HCRrUvgE', '{"kind":"football","rates":{"home":1.3267649549797529,"away":1.1736807907271172},"probabilities":{"home":0.40076249767602534,"draw":0.27864215622696425,"away":0.32059534609701035}}', '{"model":"ml","probabilities":[{"label":"home","p":0.40076249767602534},{"label":"draw","p":0.27864215622696425},{"label":"away","p":0.32059534609701035}],"reliability":42,"trackRecord":null,"why":{"label":"home","baseline":46,"factors":[{"key":"strength","points":-6}],"total":40},"form":[{"teamSide":"home","results":"LL","tablePosition":4},{"teamSide":"away","results":"LDWWW","tablePosition":1}],"basicStats":{"seasonStats":{"kind":"duel","caption":{"key":"perMatchOverLast","values":{"matches":5}},"rows":[{"key":"winRate","format":"percent","home":0,"away":0.6,"better":"higher","homeDetail":"0–0–2","awayDetail":"3–1–1"},{"key":"goalsScored","format":"decimal","home":1,"away":1,"better":"higher"},{"key":"goalsConceded","format":"decimal","home":2,"away":0.6,"better":"lower"},{"key":"cleanSheets","format":"percent","home":0,"away":0.4,"better":"higher"},{"key":"tablePosition","format":"ordinal","home":4,"away":1,"better":"lower"},{"key":"tablePoints","format":"integer","home":0,"away":10,"better":"higher"}]}},"metrics":{"elo":{"kind":"duel","caption":{"key":"ratingGap","values":{"points":47}},"headline":{"key":"eloRating","format":"integer","home":1477,"away":1524,"better":"higher"},"rows":[{"key":"eloChange","format":"signedInteger","home":-23,"away":24,"better":"higher"},{"key":"expectedScore","format":"precise","home":0.52,"away":0.48,"better":"higher"}],"trend":{"shape":"line","home":[{"date":"2027-02-20","value":1488},{"date":"2027-03-01","value":1477}],"away":[{"date":"2027-02-14","value":1484},{"date":"2027-02-17","value":1482},{"date":"2027-02-20","value":1494},{"date":"2027-02-23","value":1509},{"date":"2027-03-04","value":1524}]},"footnote":{"key":"homeAdvantage","values":{"points":60}}},"dixonColes":{"kind":"duel","headline":{"key":"projectedGoals","format":"precise","home":1.1,"away":1.2,"better":"higher"},"rows":[{"key":"attackStrength","format":"precise","home":1.02,"away":0.91,"better":"higher"},{"key":"defenceStrength","format":"precise","home":1.18,"away":0.79,"better":"lower"}],"footnote":{"key":"lowScoreCorrection","values":{"rho":0}}},"likelyScores":{"kind":"grid","layout":"scores","caption":{"key":"percentChance"},"rows":["0","1","2","3","4+"],"columns":["0","1","2","3","4+"],"cells":[[0.1,0.111,0.061,0.022,0.008],[0.12,0.132,0.073,0.027,0.009],[0.072,0.079,0.044,0.016,0.006],[0.029,0.032,0.017,0.006,0.002],[0.011,0.012,0.007,0.002,0.001]],"footnote":{"key":"mostLikelyScore","values":{"score":"1–1","percent":13.2}}},"modelAgreement":{"kind":"grid","layout":"shares","caption":{"key":"modelsAgreeing","values":{"agreeing":2,"models":4}},"rows":["ml","poisson","dixon_coles","elo"],"columns":["home","draw","away"],"cells":[[0.4,0.28,0.32],[0.33,0.28,0.39],[0.33,0.28,0.39],[0.38,0.28,0.34]],"footnote":{"key":"modelsDifferOnSide","values":{"name":"Oxlode","lowest":33,"highest":40}}},"matchHistory":{"kind":"history","home":[{"date":"2027-03-01","score":"2–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-02-20","score":"2–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"}],"away":[{"date":"2027-03-04","score":"0–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","awayName":"Alderwick","result":"away"},{"date":"2027-02-23","score":"0–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","awayName":"Alderwick","result":"away"},{"date":"2027-02-20","score":"2–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-02-17","score":"1–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","awayName":"Port Selwyn","result":"draw"},{"date":"2027-02-14","score":"0–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","awayName":"Marrow Vale","result":"away"}]}},"injuries":[{"playerId":"acb98649-a6e7-4ab3-93e6-daec66c01aa4","name":"Emil Sorrel","side":"home","status":"out"}],"h2h":[{"date":"2027-02-20","score":"2–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"}]}');
INSERT INTO public.analysis_revisions OVERRIDING SYSTEM VALUE VALUES (3, '56cc307c-a562-4bca-a675-2d587e4d902a', '2027-03-10 12:00:03.582+00', true, 0.41866869315677635, 0.2764578617758718, 0.3048734450673519, 42, 'a_N6vur7ASNN3ZnyQ91VZtBtDgMAyJuwXoJpfhXJNgQ', '{"kind":"football","rates":{"home":1.3623119729626616,"away":1.1501025741831459},"probabilities":{"home":0.41866869315677635,"draw":0.2764578617758718,"away":0.3048734450673519}}', '{"model":"ml","probabilities":[{"label":"home","p":0.41866869315677635},{"label":"draw","p":0.2764578617758718},{"label":"away","p":0.3048734450673519}],"reliability":42,"trackRecord":null,"why":{"label":"home","baseline":46,"factors":[{"key":"strength","points":-4}],"total":42},"form":[{"teamSide":"home","results":"LL","tablePosition":4},{"teamSide":"away","results":"WLDWD","tablePosition":2}],"basicStats":{"seasonStats":{"kind":"duel","caption":{"key":"perMatchOverLast","values":{"matches":5}},"rows":[{"key":"winRate","format":"percent","home":0,"away":0.4,"better":"higher","homeDetail":"0–0–2","awayDetail":"2–2–1"},{"key":"goalsScored","format":"decimal","home":1,"away":1,"better":"higher"},{"key":"goalsConceded","format":"decimal","home":2,"away":0.8,"better":"lower"},{"key":"cleanSheets","format":"percent","home":0,"away":0.2,"better":"higher"},{"key":"tablePosition","format":"ordinal","home":4,"away":2,"better":"lower"},{"key":"tablePoints","format":"integer","home":0,"away":8,"better":"higher"}]}},"metrics":{"elo":{"kind":"duel","caption":{"key":"ratingGap","values":{"points":32}},"headline":{"key":"eloRating","format":"integer","home":1477,"away":1509,"better":"higher"},"rows":[{"key":"eloChange","format":"signedInteger","home":-23,"away":9,"better":"higher"},{"key":"expectedScore","format":"precise","home":0.54,"away":0.46,"better":"higher"}],"trend":{"shape":"line","home":[{"date":"2027-02-20","value":1488},{"date":"2027-03-01","value":1477}],"away":[{"date":"2027-02-14","value":1516},{"date":"2027-02-23","value":1500},{"date":"2027-02-26","value":1497},{"date":"2027-03-01","value":1508},{"date":"2027-03-07","value":1509}]},"footnote":{"key":"homeAdvantage","values":{"points":60}}},"dixonColes":{"kind":"duel","headline":{"key":"projectedGoals","format":"precise","home":1.22,"away":1.22,"better":"higher"},"rows":[{"key":"attackStrength","format":"precise","home":1.02,"away":0.92,"better":"higher"},{"key":"defenceStrength","format":"precise","home":1.18,"away":0.87,"better":"lower"}],"footnote":{"key":"lowScoreCorrection","values":{"rho":0}}},"likelyScores":{"kind":"grid","layout":"scores","caption":{"key":"percentChance"},"rows":["0","1","2","3","4+"],"columns":["0","1","2","3","4+"],"cells":[[0.088,0.107,0.065,0.026,0.01],[0.107,0.13,0.079,0.032,0.013],[0.065,0.079,0.048,0.019,0.008],[0.026,0.032,0.019,0.008,0.003],[0.01,0.013,0.008,0.003,0.001]],"footnote":{"key":"mostLikelyScore","values":{"score":"1–1","percent":13}}},"modelAgreement":{"kind":"grid","layout":"shares","caption":{"key":"modelsAgreeing","values":{"agreeing":2,"models":4}},"rows":["ml","poisson","dixon_coles","elo"],"columns":["home","draw","away"],"cells":[[0.42,0.28,0.3],[0.36,0.27,0.37],[0.36,0.27,0.37],[0.4,0.28,0.32]],"footnote":{"key":"modelsDifferOnSide","values":{"name":"Oxlode","lowest":36,"highest":42}}},"matchHistory":{"kind":"history","home":[{"date":"2027-03-01","score":"2–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-02-20","score":"2–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"}],"away":[{"date":"2027-03-07","score":"1–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","awayName":"Marrow Vale","result":"draw"},{"date":"2027-03-01","score":"2–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-02-26","score":"1–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","awayName":"Port Selwyn","result":"draw"},{"date":"2027-02-23","score":"0–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","awayName":"Alderwick","result":"away"},{"date":"2027-02-14","score":"0–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","awayName":"Marrow Vale","result":"away"}]}},"injuries":[{"playerId":"acb98649-a6e7-4ab3-93e6-daec66c01aa4","name":"Emil Sorrel","side":"home","status":"out"}],"h2h":[{"date":"2027-03-01","score":"2–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"}]}');
INSERT INTO public.analysis_revisions OVERRIDING SYSTEM VALUE VALUES (4, '28ba35af-3b06-4e0b-bfea-afe9ac283c4b', '2027-03-10 12:00:03.582+00', true, 0.44224297165105136, 0.27296727355158923, 0.2847897547973594, 42, '923UbN8RrrWgvyQCvLxuyC4Ou9VOASd3skAaMXDc4Ag', '{"kind":"football","rates":{"home":1.4071970321168903,"away":1.1175671823963584},"probabilities":{"home":0.44224297165105136,"draw":0.27296727355158923,"away":0.2847897547973594}}', '{"model":"ml","probabilities":[{"label":"home","p":0.44224297165105136},{"label":"draw","p":0.27296727355158923},{"label":"away","p":0.2847897547973594}],"reliability":42,"trackRecord":null,"why":{"label":"home","baseline":46,"factors":[{"key":"strength","points":-1}],"total":45},"form":[{"teamSide":"home","results":"LL","tablePosition":4},{"teamSide":"away","results":"DDLD","tablePosition":3}],"basicStats":{"seasonStats":{"kind":"duel","caption":{"key":"perMatchOverLast","values":{"matches":4}},"rows":[{"key":"winRate","format":"percent","home":0,"away":0,"better":"higher","homeDetail":"0–0–2","awayDetail":"0–3–1"},{"key":"goalsScored","format":"decimal","home":1,"away":0.8,"better":"higher"},{"key":"goalsConceded","format":"decimal","home":2,"away":1,"better":"lower"},{"key":"cleanSheets","format":"percent","home":0,"away":0,"better":"higher"},{"key":"tablePosition","format":"ordinal","home":4,"away":3,"better":"lower"},{"key":"tablePoints","format":"integer","home":0,"away":3,"better":"higher"}]}},"metrics":{"elo":{"kind":"duel","caption":{"key":"ratingGap","values":{"points":10}},"headline":{"key":"eloRating","format":"integer","home":1477,"away":1487,"better":"higher"},"rows":[{"key":"eloChange","format":"signedInteger","home":-23,"away":-13,"better":"higher"},{"key":"expectedScore","format":"precise","home":0.57,"away":0.43,"better":"higher"}],"trend":{"shape":"line","home":[{"date":"2027-02-20","value":1488},{"date":"2027-03-01","value":1477}],"away":[{"date":"2027-02-17","value":1502},{"date":"2027-02-26","value":1504},{"date":"2027-03-04","value":1489},{"date":"2027-03-07","value":1487}]},"footnote":{"key":"homeAdvantage","values":{"points":60}}},"dixonColes":{"kind":"duel","headline":{"key":"projectedGoals","format":"precise","home":1.33,"away":1.17,"better":"higher"},"rows":[{"key":"attackStrength","format":"precise","home":1.02,"away":0.89,"better":"higher"},{"key":"defenceStrength","format":"precise","home":1.18,"away":0.95,"better":"lower"}],"footnote":{"key":"lowScoreCorrection","values":{"rho":0}}},"likelyScores":{"kind":"grid","layout":"scores","caption":{"key":"percentChance"},"rows":["0","1","2","3","4+"],"columns":["0","1","2","3","4+"],"cells":[[0.082,0.109,0.072,0.032,0.014],[0.096,0.128,0.085,0.038,0.017],[0.057,0.075,0.05,0.022,0.01],[0.022,0.029,0.02,0.009,0.004],[0.008,0.011,0.007,0.003,0.001]],"footnote":{"key":"mostLikelyScore","values":{"score":"1–1","percent":12.8}}},"modelAgreement":{"kind":"grid","layout":"shares","caption":{"key":"modelsAgreeing","values":{"agreeing":4,"models":4}},"rows":["ml","poisson","dixon_coles","elo"],"columns":["home","draw","away"],"cells":[[0.45,0.27,0.28],[0.4,0.27,0.33],[0.4,0.27,0.33],[0.43,0.28,0.29]],"footnote":{"key":"allFavourSide","values":{"name":"Oxlode","lowest":40,"highest":45}}},"matchHistory":{"kind":"history","home":[{"date":"2027-03-01","score":"2–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-02-20","score":"2–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"}],"away":[{"date":"2027-03-07","score":"1–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","awayName":"Marrow Vale","result":"draw"},{"date":"2027-03-04","score":"0–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","awayName":"Alderwick","result":"away"},{"date":"2027-02-26","score":"1–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","awayName":"Port Selwyn","result":"draw"},{"date":"2027-02-17","score":"1–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","awayName":"Port Selwyn","result":"draw"}]}},"injuries":[{"playerId":"acb98649-a6e7-4ab3-93e6-daec66c01aa4","name":"Emil Sorrel","side":"home","status":"out"}],"h2h":[]}');
INSERT INTO public.analysis_revisions OVERRIDING SYSTEM VALUE VALUES (5, '56cc307c-a562-4bca-a675-2d587e4d902a', '2027-03-10 12:00:09.847+00', true, 0.40934656529690827, 0.27699797205734694, 0.3136554626457447, 49, 'ma1q8NFJsCYfjLKtfS-la_3I1XtjVmQ2svZ7M0DQ_6w', '{"kind":"football","rates":{"home":1.3507174987822048,"away":1.17002902022478},"probabilities":{"home":0.40934656529690827,"draw":0.27699797205734694,"away":0.3136554626457447}}', '{"model":"ml","probabilities":[{"label":"home","p":0.40934656529690827},{"label":"draw","p":0.27699797205734694},{"label":"away","p":0.3136554626457447}],"reliability":49,"trackRecord":null,"why":{"label":"home","baseline":46,"factors":[{"key":"strength","points":-5}],"total":41},"form":[{"teamSide":"home","results":"LLL","tablePosition":4},{"teamSide":"away","results":"WLDWD","tablePosition":2}],"basicStats":{"seasonStats":{"kind":"duel","caption":{"key":"perMatchOverLast","values":{"matches":5}},"rows":[{"key":"winRate","format":"percent","home":0,"away":0.4,"better":"higher","homeDetail":"0–0–3","awayDetail":"2–2–1"},{"key":"goalsScored","format":"decimal","home":1,"away":1,"better":"higher"},{"key":"goalsConceded","format":"decimal","home":2,"away":0.8,"better":"lower"},{"key":"cleanSheets","format":"percent","home":0,"away":0.2,"better":"higher"},{"key":"tablePosition","format":"ordinal","home":4,"away":2,"better":"lower"},{"key":"tablePoints","format":"integer","home":-1,"away":8,"better":"higher"}]}},"metrics":{"elo":{"kind":"duel","caption":{"key":"ratingGap","values":{"points":43}},"headline":{"key":"eloRating","format":"integer","home":1466,"away":1509,"better":"higher"},"rows":[{"key":"eloChange","format":"signedInteger","home":-34,"away":9,"better":"higher"},{"key":"expectedScore","format":"precise","home":0.52,"away":0.48,"better":"higher"}],"trend":{"shape":"line","home":[{"date":"2027-02-20","value":1488},{"date":"2027-03-01","value":1477},{"date":"2027-03-10","value":1466}],"away":[{"date":"2027-02-14","value":1516},{"date":"2027-02-23","value":1500},{"date":"2027-02-26","value":1497},{"date":"2027-03-01","value":1508},{"date":"2027-03-07","value":1509}]},"footnote":{"key":"homeAdvantage","values":{"points":60}}},"dixonColes":{"kind":"duel","headline":{"key":"projectedGoals","format":"precise","home":1.21,"away":1.27,"better":"higher"},"rows":[{"key":"attackStrength","format":"precise","home":1.01,"away":0.92,"better":"higher"},{"key":"defenceStrength","format":"precise","home":1.24,"away":0.86,"better":"lower"}],"footnote":{"key":"lowScoreCorrection","values":{"rho":0}}},"likelyScores":{"kind":"grid","layout":"scores","caption":{"key":"percentChance"},"rows":["0","1","2","3","4+"],"columns":["0","1","2","3","4+"],"cells":[[0.084,0.102,0.061,0.025,0.01],[0.107,0.129,0.078,0.031,0.012],[0.068,0.082,0.049,0.02,0.008],[0.029,0.034,0.021,0.008,0.003],[0.012,0.014,0.009,0.003,0.001]],"footnote":{"key":"mostLikelyScore","values":{"score":"1–1","percent":12.9}}},"modelAgreement":{"kind":"grid","layout":"shares","caption":{"key":"modelsAgreeing","values":{"agreeing":2,"models":4}},"rows":["ml","poisson","dixon_coles","elo"],"columns":["home","draw","away"],"cells":[[0.41,0.28,0.31],[0.35,0.27,0.38],[0.35,0.27,0.38],[0.38,0.28,0.34]],"footnote":{"key":"modelsDifferOnSide","values":{"name":"Oxlode","lowest":35,"highest":41}}},"matchHistory":{"kind":"history","home":[{"date":"2027-03-10","score":"2–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-03-01","score":"2–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-02-20","score":"2–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"}],"away":[{"date":"2027-03-07","score":"1–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","awayName":"Marrow Vale","result":"draw"},{"date":"2027-03-01","score":"2–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-02-26","score":"1–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","awayName":"Port Selwyn","result":"draw"},{"date":"2027-02-23","score":"0–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","awayName":"Alderwick","result":"away"},{"date":"2027-02-14","score":"0–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","awayName":"Marrow Vale","result":"away"}]}},"injuries":[{"playerId":"acb98649-a6e7-4ab3-93e6-daec66c01aa4","name":"Emil Sorrel","side":"home","status":"out"}],"h2h":[{"date":"2027-03-01","score":"2–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"}]}');
INSERT INTO public.analysis_revisions OVERRIDING SYSTEM VALUE VALUES (6, '28ba35af-3b06-4e0b-bfea-afe9ac283c4b', '2027-03-10 12:00:09.847+00', true, 0.42375257763522, 0.27500317141405095, 0.3012442509507291, 49, '--GLuINUjSvlKIGVWPBk1UGDBppd7zrlv9fdOqhBi0g', '{"kind":"football","rates":{"home":1.3803511425987218,"away":1.1522121421562181},"probabilities":{"home":0.42375257763522,"draw":0.27500317141405095,"away":0.3012442509507291}}', '{"model":"ml","probabilities":[{"label":"home","p":0.42375257763522},{"label":"draw","p":0.27500317141405095},{"label":"away","p":0.3012442509507291}],"reliability":49,"trackRecord":null,"why":{"label":"home","baseline":46,"factors":[{"key":"strength","points":-4}],"total":42},"form":[{"teamSide":"home","results":"LLL","tablePosition":4},{"teamSide":"away","results":"DDLDW","tablePosition":3}],"basicStats":{"seasonStats":{"kind":"duel","caption":{"key":"perMatchOverLast","values":{"matches":5}},"rows":[{"key":"winRate","format":"percent","home":0,"away":0.2,"better":"higher","homeDetail":"0–0–3","awayDetail":"1–3–1"},{"key":"goalsScored","format":"decimal","home":1,"away":1,"better":"higher"},{"key":"goalsConceded","format":"decimal","home":2,"away":1,"better":"lower"},{"key":"cleanSheets","format":"percent","home":0,"away":0,"better":"higher"},{"key":"tablePosition","format":"ordinal","home":4,"away":3,"better":"lower"},{"key":"tablePoints","format":"integer","home":-1,"away":6,"better":"higher"}]}},"metrics":{"elo":{"kind":"duel","caption":{"key":"ratingGap","values":{"points":31}},"headline":{"key":"eloRating","format":"integer","home":1466,"away":1497,"better":"higher"},"rows":[{"key":"eloChange","format":"signedInteger","home":-34,"away":-3,"better":"higher"},{"key":"expectedScore","format":"precise","home":0.54,"away":0.46,"better":"higher"}],"trend":{"shape":"line","home":[{"date":"2027-02-20","value":1488},{"date":"2027-03-01","value":1477},{"date":"2027-03-10","value":1466}],"away":[{"date":"2027-02-17","value":1502},{"date":"2027-02-26","value":1504},{"date":"2027-03-04","value":1489},{"date":"2027-03-07","value":1487},{"date":"2027-03-10","value":1497}]},"footnote":{"key":"homeAdvantage","values":{"points":60}}},"dixonColes":{"kind":"duel","headline":{"key":"projectedGoals","format":"precise","home":1.32,"away":1.29,"better":"higher"},"rows":[{"key":"attackStrength","format":"precise","home":1.01,"away":0.93,"better":"higher"},{"key":"defenceStrength","format":"precise","home":1.24,"away":0.94,"better":"lower"}],"footnote":{"key":"lowScoreCorrection","values":{"rho":0}}},"likelyScores":{"kind":"grid","layout":"scores","caption":{"key":"percentChance"},"rows":["0","1","2","3","4+"],"columns":["0","1","2","3","4+"],"cells":[[0.074,0.098,0.064,0.028,0.012],[0.095,0.125,0.083,0.036,0.016],[0.061,0.081,0.053,0.023,0.01],[0.026,0.035,0.023,0.01,0.004],[0.011,0.015,0.01,0.004,0.002]],"footnote":{"key":"mostLikelyScore","values":{"score":"1–1","percent":12.5}}},"modelAgreement":{"kind":"grid","layout":"shares","caption":{"key":"modelsAgreeing","values":{"agreeing":4,"models":4}},"rows":["ml","poisson","dixon_coles","elo"],"columns":["home","draw","away"],"cells":[[0.42,0.28,0.3],[0.38,0.26,0.36],[0.38,0.26,0.36],[0.4,0.28,0.32]],"footnote":{"key":"allFavourSide","values":{"name":"Oxlode","lowest":38,"highest":42}}},"matchHistory":{"kind":"history","home":[{"date":"2027-03-10","score":"2–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-03-01","score":"2–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-02-20","score":"2–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"}],"away":[{"date":"2027-03-10","score":"2–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"},{"date":"2027-03-07","score":"1–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","awayName":"Marrow Vale","result":"draw"},{"date":"2027-03-04","score":"0–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","awayName":"Alderwick","result":"away"},{"date":"2027-02-26","score":"1–1","competition":"Crown League","homeId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","homeName":"Marrow Vale","awayId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","awayName":"Port Selwyn","result":"draw"},{"date":"2027-02-17","score":"1–1","competition":"Crown League","homeId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","homeName":"Alderwick","awayId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","awayName":"Port Selwyn","result":"draw"}]}},"injuries":[{"playerId":"acb98649-a6e7-4ab3-93e6-daec66c01aa4","name":"Emil Sorrel","side":"home","status":"out"}],"h2h":[{"date":"2027-03-10","score":"2–1","competition":"Crown League","homeId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","homeName":"Port Selwyn","awayId":"7113ae7e-da98-46e2-a003-26b85fe6d384","awayName":"Oxlode","result":"home"}]}');
INSERT INTO public.apple_grants VALUES ('267136bb-b8f6-4f49-b219-d0d27cb0b09c', '09b4755c-7193-49cf-93da-b4107ee148d7', 'app.brierly', 'dev:CW7i1QiP+Bi5XUfGeauIod1eLuf7uHAxIFCReIjsGNehhsE/kWuDiakYH2Gr/ioKZG53iDxsS6Ot752Au92xSU5o4RTCnW8p');
INSERT INTO public.apple_notifications VALUES ('84423d02-05fb-4d62-8fdc-a148d09a69ed', '2027-03-10 12:00:08.548+00');
INSERT INTO public.apple_revocations VALUES ('c27426ee-1a36-4111-ae51-0f8de1276693', 'app.brierly', 'dev:+VDzXdd6tIKC5kqY4IK5gHoiDzUiIyT03Qgqw7qE+YuXGmV92QGBr7OaIlYQqMsgyBhf6T+oRiC50Bjylv4VaZ9hy9UKXYj2', '2027-03-10 12:00:11.418+00', '2027-03-10 12:00:11.418+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES (1, NULL, 'staff.add', '8aa7d239-7658-4688-a5ab-db6a25bbc2dd', 'operator (operator)', '2027-03-10 12:00:05.301+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES (2, '8aa7d239-7658-4688-a5ab-db6a25bbc2dd', 'session.open', '8aa7d239-7658-4688-a5ab-db6a25bbc2dd', 'operator', '2027-03-10 12:00:06.315+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES (3, '8aa7d239-7658-4688-a5ab-db6a25bbc2dd', 'ticket.reply', '5c74aea7-ee39-4273-b54c-80cbfe1cda64', '#1001', '2027-03-10 12:00:09.226+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES (4, '8aa7d239-7658-4688-a5ab-db6a25bbc2dd', 'ticket.read', '5c74aea7-ee39-4273-b54c-80cbfe1cda64', '#1001', '2027-03-10 12:00:09.233+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES (5, '8aa7d239-7658-4688-a5ab-db6a25bbc2dd', 'competition.deduct', 'cbc26778-0dd6-4702-a02d-26ff3568a949', 'Crown League 2026-27: Oxlode loses 1', '2027-03-10 12:00:09.361+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES (6, '8aa7d239-7658-4688-a5ab-db6a25bbc2dd', 'team.merge', '7113ae7e-da98-46e2-a003-26b85fe6d384', '043553f1-5b4e-4824-a67a-8b3c705da019 into Oxlode', '2027-03-10 12:00:09.508+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES (7, '8aa7d239-7658-4688-a5ab-db6a25bbc2dd', 'file.upload', 'd0a759e4-5e22-4730-b7a9-89fa4919ed19', 'E0.csv', '2027-03-10 12:00:10.464+00');
INSERT INTO public.backtests VALUES ('589b984d-523c-4411-a16a-2d30fe493d07', 0.5, 0, 0.5, 1552.5305560880754, 52.5305560880754, -1.7966182014633199, 0.4100609756097561, 1447.4694439119246, -52.5305560880754, -2.0201954372356776, 0.4100609756097561);
INSERT INTO public.backtests VALUES ('b4095097-70a9-4a12-9cd3-d4aac47374f3', 0.46823937180158814, 0.26340521475777023, 0.2683554134406417, 1483.6060369971892, -16.39396300281078, -0.12986513846960898, 0.5844434613950027, 1516.3939630028108, 16.39396300281078, 0.12986513846960898, 0.5844434613950027);
INSERT INTO public.backtests VALUES ('bb8ea7e3-bcbc-4fec-9dfa-0ef03baa64bb', 0.4360770428079595, 0.26976560502369434, 0.29415735216834615, 1481.912713113289, -1.6933238839001206, -0.15265869663672332, 0.5516544606929858, 1501.7479472349937, 1.7479472349937168, 0.02453255443955133, 0.5857642788595991);
INSERT INTO public.backtests VALUES ('529feccc-2ce1-48d5-b6d2-597eaae00b28', 0.4310016927530849, 0.2710841242951844, 0.2979141829517307, 1493.5073130022565, 11.594599888967423, -0.08736151489342082, 0.5233705269378259, 1487.6807376179722, -12.319262382027773, -0.07483301781450817, 0.586518413789052);
INSERT INTO public.backtests VALUES ('478e78a3-7ff9-4a8c-a378-de1cc5a76711', 0.5015269277031255, 0.25763008847226254, 0.240842983824612, 1499.65591587777, -16.738047125040794, -0.006360182630889455, 0.5526923252108034, 1509.3454651205748, 15.838152118318249, 0.03311034994194265, 0.49700802526312987);
INSERT INTO public.backtests VALUES ('8809cc55-cfef-4f8e-ab43-29c23f10cfa2', 0.45181505357063195, 0.26921023912596187, 0.27897470730340623, 1497.4798729110767, -2.1760429666933305, -0.033155382546561925, 0.5240948492597276, 1503.9877414604769, 2.239794225483138, 0.053210984942006476, 0.5550472117588733);
INSERT INTO public.backtests VALUES ('96584e45-44f8-4813-89b4-4dd4c354b9be', 0.46491074379172287, 0.26705160595004696, 0.2680376502582302, 1507.7691488078055, 10.289275896728896, 0.018907776555245573, 0.4971449212973819, 1476.8068437725656, -10.873893845406656, -0.13374842405494422, 0.5540702542015815);
INSERT INTO public.backtests VALUES ('cde018fc-d1d5-4ea5-b5b8-cf8fdd276b21', 0.46066084257991124, 0.269044690633933, 0.2702944667861558, 1488.7558849782592, -15.231856482217609, -0.06439363186253627, 0.5246649113476272, 1523.8257497368934, 14.480284616318613, 0.1373606311123759, 0.47408830633297727);
INSERT INTO public.backtests VALUES ('e2d1d7e7-fc2c-489e-b610-9b8a81ece355', 0.43870716440016233, 0.2743201351940942, 0.28697270040574346, 1487.248929671367, -1.5069553068922232, -0.08685090832498266, 0.499363431872562, 1509.240052552332, 1.4709037445263675, 0.04020301338448858, 0.4755955018660783);
INSERT INTO public.backtests VALUES ('cbc7f988-6811-4dae-afbe-786111a7cda5', 0.467454022722034, 0.26841791210927496, 0.264128065168691, 1497.2697890926609, 10.020859421293835, -0.036816689340131985, 0.47674364821250814, 1466.265870540478, -10.540973232087481, -0.189887660837278, 0.5274934827773891);
INSERT INTO public.chores VALUES ('selections', 30078000);
INSERT INTO public.chores VALUES ('find-refunds', 2005200);
INSERT INTO public.chores VALUES ('prune', 501300);
INSERT INTO public.competition_teams VALUES ('88a962ef-fb61-4f39-84bd-6181a3cbe3ca', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-03-10');
INSERT INTO public.competition_teams VALUES ('5727a4bb-0c0d-4104-8daf-99bd001e748b', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-03-10');
INSERT INTO public.competition_teams VALUES ('0e9672cb-2970-4f54-bf5e-268b3b02d9bc', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-03-12');
INSERT INTO public.competition_teams VALUES ('7113ae7e-da98-46e2-a003-26b85fe6d384', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-03-12');
INSERT INTO public.competition_teams VALUES ('5592d335-c441-43ce-bc3e-9190f852c0f1', 'a52f75d5-c900-4bb7-92fd-82fafa3a58c8', '2027-02-20');
INSERT INTO public.competition_teams VALUES ('24961da2-5b52-4ba4-b683-a45e25458763', 'a52f75d5-c900-4bb7-92fd-82fafa3a58c8', '2027-02-20');
INSERT INTO public.competitions VALUES ('cbc26778-0dd6-4702-a02d-26ff3568a949', 'football', 'Crown League', 'league', NULL, 'UTC', NULL, 'cbc26778-0dd6-4702-a02d-26ff3568a949');
INSERT INTO public.competitions VALUES ('a52f75d5-c900-4bb7-92fd-82fafa3a58c8', 'tennis', 'Larkspur Open', 'cup', NULL, 'UTC', NULL, 'a52f75d5-c900-4bb7-92fd-82fafa3a58c8');
INSERT INTO public.devices VALUES ('fca83fa4-32fb-40b1-96d4-c482b2068812', '09b4755c-7193-49cf-93da-b4107ee148d7', '5b1a3971-8316-4822-b458-9a29b387bf06', 'ios', '\xc54ea5e925c47c00173ce276c12b5894ccd6d5c8ab2d5d0d2bcf9dc538856b78', 'dev:DMQZlg4zHZojwKvTMeej0+LnWGrDdUaoT7uc7T9eJHzEVo1ty76887jTd/Ovdq0Yt4TLIvAoYdvqIwigaq3K8g==', '2027-03-10 12:00:06.808+00');
INSERT INTO public.event_refs VALUES ('Crown League 0', 'feed', 'football', 'b4095097-70a9-4a12-9cd3-d4aac47374f3');
INSERT INTO public.event_refs VALUES ('Crown League 1', 'feed', 'football', 'bb8ea7e3-bcbc-4fec-9dfa-0ef03baa64bb');
INSERT INTO public.event_refs VALUES ('Crown League 2', 'feed', 'football', '529feccc-2ce1-48d5-b6d2-597eaae00b28');
INSERT INTO public.event_refs VALUES ('Crown League 3', 'feed', 'football', '478e78a3-7ff9-4a8c-a378-de1cc5a76711');
INSERT INTO public.event_refs VALUES ('Crown League 4', 'feed', 'football', '8809cc55-cfef-4f8e-ab43-29c23f10cfa2');
INSERT INTO public.event_refs VALUES ('Crown League 5', 'feed', 'football', '96584e45-44f8-4813-89b4-4dd4c354b9be');
INSERT INTO public.event_refs VALUES ('Crown League 6', 'feed', 'football', 'cde018fc-d1d5-4ea5-b5b8-cf8fdd276b21');
INSERT INTO public.event_refs VALUES ('Crown League 7', 'feed', 'football', 'e2d1d7e7-fc2c-489e-b610-9b8a81ece355');
INSERT INTO public.event_refs VALUES ('Crown League 8', 'feed', 'football', 'cbc7f988-6811-4dae-afbe-786111a7cda5');
INSERT INTO public.event_refs VALUES ('Crown League 9', 'feed', 'football', '75761fb2-1d9a-44f2-b1b7-604d4771c047');
INSERT INTO public.event_refs VALUES ('Crown League 10', 'feed', 'football', '56cc307c-a562-4bca-a675-2d587e4d902a');
INSERT INTO public.event_refs VALUES ('Crown League 11', 'feed', 'football', '28ba35af-3b06-4e0b-bfea-afe9ac283c4b');
INSERT INTO public.event_refs VALUES ('Crown League 2', 'feed', 'tennis', '589b984d-523c-4411-a16a-2d30fe493d07');
INSERT INTO public.events VALUES ('b4095097-70a9-4a12-9cd3-d4aac47374f3', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '88a962ef-fb61-4f39-84bd-6181a3cbe3ca', '5727a4bb-0c0d-4104-8daf-99bd001e748b', '2026-27', NULL, NULL, '2027-02-14', '2027-02-14 12:00:00+00', true, 'finished', 0, 1, NULL, NULL, '{}', NULL, NULL, 'Crown League 0', 'feed', '{"feed": "Crown League 0"}', 'feed', NULL, '2027-03-10 12:00:01.332+00', '2027-03-10 12:00:01.332+00', DEFAULT);
INSERT INTO public.events VALUES ('bb8ea7e3-bcbc-4fec-9dfa-0ef03baa64bb', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '88a962ef-fb61-4f39-84bd-6181a3cbe3ca', '0e9672cb-2970-4f54-bf5e-268b3b02d9bc', '2026-27', NULL, NULL, '2027-02-17', '2027-02-17 12:00:00+00', true, 'finished', 1, 1, NULL, NULL, '{}', NULL, NULL, 'Crown League 1', 'feed', '{"feed": "Crown League 1"}', 'feed', NULL, '2027-03-10 12:00:01.332+00', '2027-03-10 12:00:01.332+00', DEFAULT);
INSERT INTO public.events VALUES ('529feccc-2ce1-48d5-b6d2-597eaae00b28', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '88a962ef-fb61-4f39-84bd-6181a3cbe3ca', '7113ae7e-da98-46e2-a003-26b85fe6d384', '2026-27', NULL, NULL, '2027-02-20', '2027-02-20 12:00:00+00', true, 'finished', 2, 1, NULL, NULL, '{}', NULL, NULL, 'Crown League 2', 'feed', '{"feed": "Crown League 2"}', 'feed', NULL, '2027-03-10 12:00:01.332+00', '2027-03-10 12:00:01.332+00', DEFAULT);
INSERT INTO public.events VALUES ('478e78a3-7ff9-4a8c-a378-de1cc5a76711', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '5727a4bb-0c0d-4104-8daf-99bd001e748b', '88a962ef-fb61-4f39-84bd-6181a3cbe3ca', '2026-27', NULL, NULL, '2027-02-23', '2027-02-23 12:00:00+00', true, 'finished', 0, 1, NULL, NULL, '{}', NULL, NULL, 'Crown League 3', 'feed', '{"feed": "Crown League 3"}', 'feed', NULL, '2027-03-10 12:00:01.332+00', '2027-03-10 12:00:01.332+00', DEFAULT);
INSERT INTO public.events VALUES ('8809cc55-cfef-4f8e-ab43-29c23f10cfa2', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '5727a4bb-0c0d-4104-8daf-99bd001e748b', '0e9672cb-2970-4f54-bf5e-268b3b02d9bc', '2026-27', NULL, NULL, '2027-02-26', '2027-02-26 12:00:00+00', true, 'finished', 1, 1, NULL, NULL, '{}', NULL, NULL, 'Crown League 4', 'feed', '{"feed": "Crown League 4"}', 'feed', NULL, '2027-03-10 12:00:01.332+00', '2027-03-10 12:00:01.332+00', DEFAULT);
INSERT INTO public.events VALUES ('96584e45-44f8-4813-89b4-4dd4c354b9be', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '5727a4bb-0c0d-4104-8daf-99bd001e748b', '7113ae7e-da98-46e2-a003-26b85fe6d384', '2026-27', NULL, NULL, '2027-03-01', '2027-03-01 12:00:00+00', true, 'finished', 2, 1, NULL, NULL, '{}', NULL, NULL, 'Crown League 5', 'feed', '{"feed": "Crown League 5"}', 'feed', NULL, '2027-03-10 12:00:01.332+00', '2027-03-10 12:00:01.332+00', DEFAULT);
INSERT INTO public.events VALUES ('cde018fc-d1d5-4ea5-b5b8-cf8fdd276b21', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '0e9672cb-2970-4f54-bf5e-268b3b02d9bc', '88a962ef-fb61-4f39-84bd-6181a3cbe3ca', '2026-27', NULL, NULL, '2027-03-04', '2027-03-04 12:00:00+00', true, 'finished', 0, 1, NULL, NULL, '{}', NULL, NULL, 'Crown League 6', 'feed', '{"feed": "Crown League 6"}', 'feed', NULL, '2027-03-10 12:00:01.332+00', '2027-03-10 12:00:01.332+00', DEFAULT);
INSERT INTO public.events VALUES ('e2d1d7e7-fc2c-489e-b610-9b8a81ece355', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '0e9672cb-2970-4f54-bf5e-268b3b02d9bc', '5727a4bb-0c0d-4104-8daf-99bd001e748b', '2026-27', NULL, NULL, '2027-03-07', '2027-03-07 12:00:00+00', true, 'finished', 1, 1, NULL, NULL, '{}', NULL, NULL, 'Crown League 7', 'feed', '{"feed": "Crown League 7"}', 'feed', NULL, '2027-03-10 12:00:01.332+00', '2027-03-10 12:00:01.332+00', DEFAULT);
INSERT INTO public.events VALUES ('56cc307c-a562-4bca-a675-2d587e4d902a', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '7113ae7e-da98-46e2-a003-26b85fe6d384', '5727a4bb-0c0d-4104-8daf-99bd001e748b', '2026-27', NULL, NULL, '2027-03-10', '2027-03-10 12:14:24+00', true, 'scheduled', NULL, NULL, NULL, NULL, '{}', NULL, NULL, 'Crown League 10', 'feed', '{"feed": "Crown League 10"}', 'feed', NULL, '2027-03-10 12:00:01.332+00', '2027-03-10 12:00:01.332+00', DEFAULT);
INSERT INTO public.events VALUES ('28ba35af-3b06-4e0b-bfea-afe9ac283c4b', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '7113ae7e-da98-46e2-a003-26b85fe6d384', '0e9672cb-2970-4f54-bf5e-268b3b02d9bc', '2026-27', NULL, NULL, '2027-03-12', '2027-03-12 12:00:00+00', true, 'scheduled', NULL, NULL, NULL, NULL, '{}', NULL, NULL, 'Crown League 11', 'feed', '{"feed": "Crown League 11"}', 'feed', NULL, '2027-03-10 12:00:01.332+00', '2027-03-10 12:00:01.332+00', DEFAULT);
INSERT INTO public.events VALUES ('589b984d-523c-4411-a16a-2d30fe493d07', 'tennis', 'a52f75d5-c900-4bb7-92fd-82fafa3a58c8', '5592d335-c441-43ce-bc3e-9190f852c0f1', '24961da2-5b52-4ba4-b683-a45e25458763', '2026-27', NULL, NULL, '2027-02-20', '2027-02-20 12:00:00+00', true, 'finished', 2, 1, NULL, NULL, '{}', NULL, '{5592d335-c441-43ce-bc3e-9190f852c0f1,24961da2-5b52-4ba4-b683-a45e25458763}', 'Crown League 2', 'feed', '{"feed": "Crown League 2"}', 'feed', NULL, '2027-03-10 12:00:01.332+00', '2027-03-10 12:00:01.332+00', DEFAULT);
INSERT INTO public.events VALUES ('cbc7f988-6811-4dae-afbe-786111a7cda5', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '0e9672cb-2970-4f54-bf5e-268b3b02d9bc', '7113ae7e-da98-46e2-a003-26b85fe6d384', '2026-27', NULL, NULL, '2027-03-10', '2027-03-10 12:14:24+00', true, 'finished', 2, 1, NULL, NULL, '{}', NULL, NULL, 'Crown League 8', 'feed', '{"feed": "Crown League 8"}', 'feed', NULL, '2027-03-10 12:00:09.525+00', '2027-03-10 12:00:09.525+00', DEFAULT);
INSERT INTO public.events VALUES ('75761fb2-1d9a-44f2-b1b7-604d4771c047', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '7113ae7e-da98-46e2-a003-26b85fe6d384', '88a962ef-fb61-4f39-84bd-6181a3cbe3ca', '2026-27', NULL, NULL, '2027-03-10', '2027-03-10 12:14:24+00', true, 'finished', 2, 0, NULL, NULL, '{}', NULL, NULL, 'Crown League 9', 'feed', '{"feed": "Crown League 9"}', 'feed', NULL, '2027-03-10 12:00:11.168+00', '2027-03-10 12:00:11.168+00', DEFAULT);
INSERT INTO public.favourites VALUES ('502dbfce-c53d-4cb5-82ff-14fa88f899d9', '09b4755c-7193-49cf-93da-b4107ee148d7', '7113ae7e-da98-46e2-a003-26b85fe6d384', NULL, '2027-03-10 12:00:09.093+00');
INSERT INTO public.feed_keys VALUES ('8385ed79-723d-4d0d-8ae5-88ce73f1546e', 'Tests', '\xede86837a4b0c9da541548997b71fcbdd529c2fec605801694c704de466296e9', '2027-03-10 12:00:00.855+00', '2027-03-10 12:00:09.517+00', NULL);
INSERT INTO public.follows VALUES ('53bb717b-18cf-4d2c-9809-724a7875bbb0', '09b4755c-7193-49cf-93da-b4107ee148d7', '28ba35af-3b06-4e0b-bfea-afe9ac283c4b', 'football', 'home', NULL, NULL, 'pending', NULL, DEFAULT, '2027-03-10 12:00:09.006+00', NULL);
INSERT INTO public.follows VALUES ('dca262c7-8950-4527-9ab1-10f392ab9601', '09b4755c-7193-49cf-93da-b4107ee148d7', '56cc307c-a562-4bca-a675-2d587e4d902a', 'football', 'home', NULL, NULL, 'pending', NULL, DEFAULT, '2027-03-10 12:00:09.039+00', NULL);
INSERT INTO public.follows VALUES ('94acf2c5-4516-48ef-86e5-f225212e142c', '09b4755c-7193-49cf-93da-b4107ee148d7', 'cbc7f988-6811-4dae-afbe-786111a7cda5', 'football', 'home', 'home', 'home', 'correct', NULL, DEFAULT, '2027-03-10 12:00:08.9+00', '2027-03-10 12:00:09.525+00');
INSERT INTO public.follows VALUES ('1cca4049-c169-4742-a811-51c1834b55e7', '09b4755c-7193-49cf-93da-b4107ee148d7', '75761fb2-1d9a-44f2-b1b7-604d4771c047', 'football', 'home', 'home', 'home', 'correct', NULL, DEFAULT, '2027-03-10 12:00:08.975+00', '2027-03-10 12:00:11.168+00');
INSERT INTO public.inbox_messages OVERRIDING SYSTEM VALUE VALUES (1, '09b4755c-7193-49cf-93da-b4107ee148d7', 'de58987c-e783-4082-ae99-303e2ce15ee8', NULL, '{"kind":"support-reply","ticketId":"5c74aea7-ee39-4273-b54c-80cbfe1cda64"}', NULL, '2027-03-10 12:00:09.202+00', NULL, NULL);
INSERT INTO public.inbox_messages OVERRIDING SYSTEM VALUE VALUES (2, '09b4755c-7193-49cf-93da-b4107ee148d7', '38bea5d5-b5cf-4c24-a4c4-2f7fab67a773', 6, NULL, 'home', '2027-03-10 12:00:09.525+00', NULL, NULL);
INSERT INTO public.inbox_messages OVERRIDING SYSTEM VALUE VALUES (3, '09b4755c-7193-49cf-93da-b4107ee148d7', '3a336a0c-0192-4d76-a2eb-b07767e1c78f', 7, NULL, NULL, '2027-03-10 12:00:09.525+00', NULL, NULL);
INSERT INTO public.inbox_messages OVERRIDING SYSTEM VALUE VALUES (4, '09b4755c-7193-49cf-93da-b4107ee148d7', '950d3fb8-8a01-4100-9417-b8df45df02dc', 8, NULL, NULL, '2027-03-10 12:00:10.738+00', NULL, NULL);
INSERT INTO public.injuries VALUES ('acb98649-a6e7-4ab3-93e6-daec66c01aa4', '2027-03-10', NULL, '7113ae7e-da98-46e2-a003-26b85fe6d384', 'out', NULL);
INSERT INTO public.kysely_migration VALUES ('001-members', '2027-01-08T12:27:12.081Z');
INSERT INTO public.kysely_migration VALUES ('002-sports-data', '2027-01-08T12:27:12.234Z');
INSERT INTO public.kysely_migration VALUES ('003-analyses', '2027-01-08T12:27:12.325Z');
INSERT INTO public.kysely_migration VALUES ('004-live', '2027-01-08T12:27:12.350Z');
INSERT INTO public.kysely_migration VALUES ('005-follows-and-alerts', '2027-01-08T12:27:12.532Z');
INSERT INTO public.kysely_migration VALUES ('006-record-and-picks', '2027-01-08T12:27:12.619Z');
INSERT INTO public.kysely_migration VALUES ('007-support', '2027-01-08T12:27:12.787Z');
INSERT INTO public.kysely_migration VALUES ('008-search-and-outlooks', '2027-01-08T12:27:12.900Z');
INSERT INTO public.kysely_migration VALUES ('009-change-notices', '2027-01-08T12:27:12.912Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.members VALUES ('09b4755c-7193-49cf-93da-b4107ee148d7', 'apple', '\xf0a134ad2974ea4b6e784326244e49832b17d8a165e5b61ba349ec8d4b79b89a', 'dev:XmKqaa3DThUyEI3AJgy1W3L/mRTHL+Y1qp+rM7AIzNk8', '\xfb6ff27009e1cc04b390dd2ad9c165c63d6b4a754bfd9b7c4adf0ddb4fc4efd0', 'dev:hlYihQKXtCRxmQLcQF5GX3yJUTy2baMCsmUPbS+O55cvMe3HRHm2HQWGPpD4', '2ae61c4b-bd03-4438-b1cb-46a6e636e68c', 'UTC', 'en', '2027-W10', '2027-03-15 00:00:00+00', '2027-03-10 12:00:06.409+00');
INSERT INTO public.participants VALUES ('88a962ef-fb61-4f39-84bd-6181a3cbe3ca', 'football', 'team', 'Alderwick', NULL, NULL, NULL);
INSERT INTO public.participants VALUES ('5727a4bb-0c0d-4104-8daf-99bd001e748b', 'football', 'team', 'Marrow Vale', NULL, NULL, NULL);
INSERT INTO public.participants VALUES ('0e9672cb-2970-4f54-bf5e-268b3b02d9bc', 'football', 'team', 'Port Selwyn', NULL, NULL, NULL);
INSERT INTO public.participants VALUES ('7113ae7e-da98-46e2-a003-26b85fe6d384', 'football', 'team', 'Oxlode', NULL, NULL, NULL);
INSERT INTO public.participants VALUES ('5592d335-c441-43ce-bc3e-9190f852c0f1', 'tennis', 'player', 'Ines Barro', NULL, NULL, NULL);
INSERT INTO public.participants VALUES ('24961da2-5b52-4ba4-b683-a45e25458763', 'tennis', 'player', 'Tove Lind', NULL, NULL, NULL);
INSERT INTO public.participants VALUES ('acb98649-a6e7-4ab3-93e6-daec66c01aa4', 'football', 'player', 'Emil Sorrel', '7113ae7e-da98-46e2-a003-26b85fe6d384', NULL, '2027-03-10');
INSERT INTO public.participants VALUES ('ecc8e6bf-5aed-4ee7-81df-ce2db984130f', 'basketball', 'player', 'Dara Quill', NULL, NULL, NULL);
INSERT INTO public.pending_receipts VALUES ('25bc2248-ea04-4efa-8add-f568aacd003e', '09b4755c-7193-49cf-93da-b4107ee148d7', 'apple', '\x17620de8616615e105c4d055252a91ff4de5fec0c0661e130d8618b05d2bdde8', 'dev:q2fnlQ7g68lKEt3Kqc9rkOM1/IMWde1KHpcA607Mmg2aQiOQcDTU3Eb0XLU=', '2027-03-10 12:00:08.582+00', '2027-03-10 12:05:08.582+00');
INSERT INTO public.player_ratings VALUES ('ecc8e6bf-5aed-4ee7-81df-ce2db984130f', 2026, 900, 1.5, -0.5);
INSERT INTO public.point_deductions VALUES ('cbc26778-0dd6-4702-a02d-26ff3568a949', '2026-27', '7113ae7e-da98-46e2-a003-26b85fe6d384', 1);
INSERT INTO public.pool_changes OVERRIDING SYSTEM VALUE VALUES (7, 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-03-10');
INSERT INTO public.pool_checkpoints VALUES ('a52f75d5-c900-4bb7-92fd-82fafa3a58c8', '2027-02-15', -1576624325, '\xff0f6f220773706f72744964220674656e6e69732208706f736974696f6e3022066d6f64656c733b2203656c6f6f220573696465733b3a002209647261774d6f64656c307b0222026d6c6f2207726174696e67736f2205736b696c6c3b3a002206636c757463683b3a00220873757266616365736f2204686172643b3a002204636c61793b3a00220567726173733b3a0022066361727065743b3a007b042207636172656572733b3a00220a726563656e74506c61793b3a00220a736572766552617465733b3a007b062207737461636b65726f2207776569676874735c08b801000000000000e83f9a9999999999d93fcdccccccccccecbf666666666666e63fa4703d0ad7a3c03f9a9999999999993ffa7e6abc749378bf00000000000000009a9999999999b9bf000000000000d03f333333333333c33f9a9999999999a93f9a9999999999b93fb81e85eb51b8be3f9a9999999999b93f7b14ae47e17a84bf7b14ae47e17aa43fec51b81e85ebd13f000000000000d0bf333333333333c33f0000000000000000b81e85eb51b8bebf333333333333e33f22086578616d706c65736f2204726f77735c08c0010000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000002205776964746849302208636170616369747949c0b8022205616464656449007b04220b6669747465644d6f6e7468220022086d656d6f7269657341002400007b047b023a047b03');
INSERT INTO public.pool_checkpoints VALUES ('cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-02-15', -56550592, '\xff0f6f220773706f727449642208666f6f7462616c6c2208706f736974696f6e6f220464617465220a323032372d30322d3134220a726f756e644f7264657249007b0222066d6f64656c733b2207706f6973736f6e3b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220b7465616d4e756d626572733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363614900222435373237613462622d306330642d343130342d386461662d39396264303031653734386249023a042207726573756c747341016f2204686f6d65490022046177617949022209686f6d65476f616c734900220961776179476f616c73490222076e65757472616c4622036461794e00000000c05fd4407b062400017b02222435373237613462622d306330642d343130342d386461662d3939626430303165373438625e043a04220b6469786f6e5f636f6c65733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220b7465616d4e756d626572733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363614900222435373237613462622d306330642d343130342d386461662d39396264303031653734386249023a042207726573756c747341016f2204686f6d65490022046177617949022209686f6d65476f616c734900220961776179476f616c73490222076e65757472616c4622036461794e00000000c05fd4407b062400017b02222435373237613462622d306330642d343130342d386461662d3939626430303165373438625e093a042203656c6f6f220573696465733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f2206726174696e674e606cf6946c2e97402206706c61796564490222076c6173744461794e00000000c05fd4407b03222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f2206726174696e674ea093096b93b197402206706c61796564490222076c6173744461794e00000000c05fd4407b033a042209647261774d6f64656c6f2207776569676874735c0818f76a8c585528f63f6db161b80e6fd0bf2643174355075fbf22086578616d706c65736f2204726f77735c08201866a647d51ad63f000000000000f03f1866a647d51ad63f000000000000f0bf2205776964746849082208636170616369747949c03e2205616464656449027b04220b6669747465644d6f6e74682207323032372d303222086d656d6f7269657341016f22046d6f76655c0818009778ac358e70bf409ec0f0666176bf2643174355075fbf22066368616e67655c0818269e26bb56dfc9bfb20968c57c8fd1bf5a30ca1c8558b8bf22096375727661747572654e781842742173643f7b032400017b047b0222026d6c6f2207726174696e67736f2204736c6f776f22057465616d733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220661747461636b4e6c91651469c3a7bf2207646566656e63654ea98cd282ec78a1bf220e61747461636b56617269616e63654ed57b3773ade0a23f220f646566656e636556617269616e63654e800e44118cf0a23f220a636f76617269616e63654efd9f9d7c3fb59d3f22036461794e00000000c05fd4407b06222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f220661747461636b4ea98cd282ec78a13f2207646566656e63654e6c91651469c3a73f220e61747461636b56617269616e63654e800e44118cf0a23f220f646566656e636556617269616e63654ed57b3773ade0a23f220a636f76617269616e63654efd9f9d7c3fb59d3f22036461794e00000000c05fd4407b063a04220773636f72696e673b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4eb141f934ef4dd03f220876617269616e63654eac8ed7f512fd833f22036461794e00000000c05fd4407b033a022204686f6d653b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4ed9f15c84351ad13f220876617269616e63654e723757d5fc6a743f22036461794e00000000c05fd4407b033a02220a736861726564486f6d653b22006f22046d65616e4eb9acf346122f42bf220876617269616e63654e6f0a6516c25f503f22036461794e00000000c05fd4407b033a0222066c65616775653b3a007b052204666173746f22057465616d733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220661747461636b4e5cf98812fbdc99bf2207646566656e63654efd385fbc6f5c93bf220e61747461636b56617269616e63654e993ec53627a0a33f220f646566656e636556617269616e63654e80f5ba5480aaa33f220a636f76617269616e63654e0b4f8c0357249f3f22036461794e00000000c05fd4407b06222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f220661747461636b4efd385fbc6f5c933f2207646566656e63654e5cf98812fbdc993f220e61747461636b56617269616e63654e80f5ba5480aaa33f220f646566656e636556617269616e63654e993ec53627a0a33f220a636f76617269616e63654e0b4f8c0357249f3f22036461794e00000000c05fd4407b063a04220773636f72696e673b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4e39952e9e12c6d03f220876617269616e63654ea00b9285e738843f22036461794e00000000c05fd4407b033a022204686f6d653b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4ead297793a22ed13f220876617269616e63654e725054799672743f22036461794e00000000c05fd4407b033a02220a736861726564486f6d653b22006f22046d65616e4e15c1542eac0834bf220876617269616e63654eb37862f6f960503f22036461794e00000000c05fd4407b033a0222066c65616775653b3a007b0522076c6561677565736f22076d656d626572733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f22086c65616775654964222463626332363737382d306464362d343730322d613032642d32366666333536386139343922076c6173744461794e00000000c05fd4407b02222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f22086c65616775654964222463626332363737382d306464362d343730322d613032642d32366666333536386139343922076c6173744461794e00000000c05fd4407b023a04220c6163746976654d6f6e7468733b222463626332363737382d306464362d343730322d613032642d323666663335363861393439410149ee0a2400013a027b02220b636f6e76657273696f6e733b3a0022067371756164733b3a007b052207737461636b65726f2207776569676874735c08383e1477ba6caefc3f03fb3795eb6098bf000000000000000000000000000000002937dd29455ed3bfb4ce6316bf32e3bfed7c811e1caab9bf22086578616d706c65736f2204726f77735c08402050cefde8cad33f000000000000f03f00000000000000000000000000000000000000000000f03f85d435052c8695bfcc6713a3f67bb83f000000000000f0bf2205776964746849102208636170616369747949807d2205616464656449027b04220b6669747465644d6f6e74682207323032372d303222086d656d6f7269657341016f22046d6f76655c0838008fb85512607ebf03fb3795eb6098bf0000000000000000000000000000000000fb0155fb8865bf00c01fd933070d3f0053e3e7848230bf22066368616e67655c0838eca9914e8ae8c7bfcc3572d67c30e3bf0000000000000000000000000000000035a9d17c72d0d0bf8da417822baa763f9cfdfaf400c899bf22096375727661747572654e882b767263c0903f7b032400017b047b023a087b03');
INSERT INTO public.pool_checkpoints VALUES ('cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-02-23', -56550592, '\xff0f6f220773706f727449642208666f6f7462616c6c2208706f736974696f6e6f220464617465220a323032372d30322d3230220a726f756e644f7264657249007b0222066d6f64656c733b2207706f6973736f6e3b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220b7465616d4e756d626572733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363614900222435373237613462622d306330642d343130342d386461662d3939626430303165373438624902222430653936373263622d323937302d346635342d626635652d3236386233623032643962634904222437313133616537652d646139382d343665322d613030332d32366238356665366433383449063a082207726573756c7473610349006f2204686f6d65490022046177617949022209686f6d65476f616c734900220961776179476f616c73490222076e65757472616c46220364617949fec5027b0649026f2204686f6d65490022046177617949042209686f6d65476f616c734902220961776179476f616c73490222076e65757472616c4622036461794e000000008060d4407b0649046f2204686f6d65490022046177617949062209686f6d65476f616c734904220961776179476f616c73490222076e65757472616c4622036461794e000000004061d4407b064003037b02222435373237613462622d306330642d343130342d386461662d3939626430303165373438625e04222430653936373263622d323937302d346635342d626635652d3236386233623032643962635e04222437313133616537652d646139382d343665322d613030332d3236623835666536643338345e043a08220b6469786f6e5f636f6c65733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220b7465616d4e756d626572733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363614900222435373237613462622d306330642d343130342d386461662d3939626430303165373438624902222430653936373263622d323937302d346635342d626635652d3236386233623032643962634904222437313133616537652d646139382d343665322d613030332d32366238356665366433383449063a082207726573756c7473610349006f2204686f6d65490022046177617949022209686f6d65476f616c734900220961776179476f616c73490222076e65757472616c46220364617949fec5027b0649026f2204686f6d65490022046177617949042209686f6d65476f616c734902220961776179476f616c73490222076e65757472616c4622036461794e000000008060d4407b0649046f2204686f6d65490022046177617949062209686f6d65476f616c734904220961776179476f616c73490222076e65757472616c4622036461794e000000004061d4407b064003037b02222435373237613462622d306330642d343130342d386461662d3939626430303165373438625e0b222430653936373263622d323937302d346635342d626635652d3236386233623032643962635e0b222437313133616537652d646139382d343665322d613030332d3236623835666536643338345e0b3a082203656c6f6f220573696465733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f2206726174696e674e1c460f7d075697402206706c61796564490622076c6173744461794e000000004061d4407b03222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f2206726174696e674ea093096b93b197402206706c61796564490222076c61737444617949fec5027b03222430653936373263622d323937302d346635342d626635652d3236386233623032643962636f2206726174696e674eba45e1e5fd7697402206706c61796564490222076c6173744461794e000000008060d4407b03222437313133616537652d646139382d343665322d613030332d3236623835666536643338346f2206726174696e674e64394813b93e97402206706c61796564490222076c6173744461794e000000004061d4407b033a082209647261774d6f64656c6f2207776569676874735c0818f76a8c585528f63f6db161b80e6fd0bf2643174355075fbf22086578616d706c65736f2204726f77735c0880011866a647d51ad63f000000000000f03f1866a647d51ad63f000000000000f0bf9db06e9fa710d03f000000000000f03f9db06e9fa710d03f0000000000000000b7b41bd2e6e1ce3f000000000000f03fb7b41bd2e6e1ce3f000000000000f03f00000000000000000000000000000000000000000000000000000000000000002205776964746849082208636170616369747949c03e2205616464656449067b04220b6669747465644d6f6e74682207323032372d303222086d656d6f72696573610149006f22046d6f76655c0818009778ac358e70bf409ec0f0666176bf2643174355075fbf22066368616e67655c0818269e26bb56dfc9bfb20968c57c8fd1bf5a30ca1c8558b8bf22096375727661747572654e781842742173643f7b034001017b047b0222026d6c6f2207726174696e67736f2204736c6f776f22057465616d733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220661747461636b4e56a493722ae7a0bf2207646566656e63654e25e7f39eaa2494bf220e61747461636b56617269616e63654ed1ae033ccc7fa03f220f646566656e636556617269616e63654e5f83fa9efda4a03f220a636f76617269616e63654ee2b98de3492e993f22036461794e000000004061d4407b06222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f220661747461636b4ea98cd282ec78a13f2207646566656e63654e6c91651469c3a73f220e61747461636b56617269616e63654e800e44118cf0a23f220f646566656e636556617269616e63654ed57b3773ade0a23f220a636f76617269616e63654efd9f9d7c3fb59d3f22036461794e00000000c05fd4407b06222430653936373263622d323937302d346635342d626635652d3236386233623032643962636f220661747461636b4edf30a49c2d09743f2207646566656e63654e5111ca35aae7823f220e61747461636b56617269616e63654e93881a1c8ffea23f220f646566656e636556617269616e63654ec1a44ad779f1a23f220a636f76617269616e63654ea84c985f30d39d3f22036461794e000000008060d4407b06222437313133616537652d646139382d343665322d613030332d3236623835666536643338346f220661747461636b4e8570119dccda96bf2207646566656e63654e30cec70498489abf220e61747461636b56617269616e63654e1236698c6908a33f220f646566656e636556617269616e63654e12bdf9d7f4f8a23f220a636f76617269616e63654eb6e123c207e49d3f22036461794e000000004061d4407b063a08220773636f72696e673b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4e19d57a8e373bd03f220876617269616e63654e6a27841ecb3b833f22036461794e000000004061d4407b033a022204686f6d653b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4e1acffd25cd2dd13f220876617269616e63654e45fd8abf154d743f22036461794e000000004061d4407b033a02220a736861726564486f6d653b22006f22046d65616e4e29e601e4b72334bf220876617269616e63654e30e6f7246cbf503f22036461794e000000004061d4407b033a0222066c65616775653b3a007b052204666173746f22057465616d733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220661747461636b4ec05269cb1aa493bf2207646566656e63654e3467bd8ca89f88bf220e61747461636b56617269616e63654ecab4c369f347a23f220f646566656e636556617269616e63654ef31dfb34fc62a23f220a636f76617269616e63654ed3dc2617dd8c9c3f22036461794e000000004061d4407b06222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f220661747461636b4efd385fbc6f5c933f2207646566656e63654e5cf98812fbdc993f220e61747461636b56617269616e63654e80f5ba5480aaa33f220f646566656e636556617269616e63654e993ec53627a0a33f220a636f76617269616e63654e0b4f8c0357249f3f22036461794e00000000c05fd4407b06222430653936373263622d323937302d346635342d626635652d3236386233623032643962636f220661747461636b4e0252f403e2016d3f2207646566656e63654e453cb1663724783f220e61747461636b56617269616e63654ebe50d1c9d2aea33f220f646566656e636556617269616e63654e99f6668e7da5a33f220a636f76617269616e63654ed297f6c8be2d9f3f22036461794e000000008060d4407b06222437313133616537652d646139382d343665322d613030332d3236623835666536643338346f220661747461636b4e087b0950edd786bf2207646566656e63654e3647f678b80b8abf220e61747461636b56617269616e63654e7f851ae8ffb1a33f220f646566656e636556617269616e63654e1f8b2ec416a8a33f220a636f76617269616e63654e688b48025e339f3f22036461794e000000004061d4407b063a08220773636f72696e673b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4e3c32623375b6d03f220876617269616e63654e1a9e2b20e7db833f22036461794e000000004061d4407b033a022204686f6d653b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4e0da6b90bf136d13f220876617269616e63654e0b42b8199362743f22036461794e000000004061d4407b033a02220a736861726564486f6d653b22006f22046d65616e4ec93236ef154e2abf220876617269616e63654e12e47619f9c2503f22036461794e000000004061d4407b033a0222066c65616775653b3a007b0522076c6561677565736f22076d656d626572733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f22086c65616775654964222463626332363737382d306464362d343730322d613032642d32366666333536386139343922076c6173744461794e000000004061d4407b02222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f22086c65616775654964222463626332363737382d306464362d343730322d613032642d32366666333536386139343922076c61737444617949fec5027b02222430653936373263622d323937302d346635342d626635652d3236386233623032643962636f22086c65616775654964222463626332363737382d306464362d343730322d613032642d32366666333536386139343922076c6173744461794e000000008060d4407b02222437313133616537652d646139382d343665322d613030332d3236623835666536643338346f22086c65616775654964222463626332363737382d306464362d343730322d613032642d32366666333536386139343922076c6173744461794e000000004061d4407b023a08220c6163746976654d6f6e7468733b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396101490049ee0a4001013a027b02220b636f6e76657273696f6e733b3a0022067371756164733b3a007b052207737461636b65726f2207776569676874735c08383e1477ba6caefc3f03fb3795eb6098bf000000000000000000000000000000002937dd29455ed3bfb4ce6316bf32e3bfed7c811e1caab9bf22086578616d706c65736f2204726f77735c0880022050cefde8cad33f000000000000f03f00000000000000000000000000000000000000000000f03f85d435052c8695bfcc6713a3f67bb83f000000000000f0bf80a2e63701d0cd3f000000000000f03f00000000000000000000000000000000000000000000f03f6d663be2300aa5bfa9c828454ac6ab3f000000000000000010f508090612cc3f000000000000f03f00000000000000000000000000000000000000000000f03f99b981812641a8bf56fa9ab6949fa83f000000000000f03f000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000002205776964746849102208636170616369747949807d2205616464656449067b04220b6669747465644d6f6e74682207323032372d303222086d656d6f72696573610149006f22046d6f76655c0838008fb85512607ebf03fb3795eb6098bf0000000000000000000000000000000000fb0155fb8865bf00c01fd933070d3f0053e3e7848230bf22066368616e67655c0838eca9914e8ae8c7bfcc3572d67c30e3bf0000000000000000000000000000000035a9d17c72d0d0bf8da417822baa763f9cfdfaf400c899bf22096375727661747572654e882b767263c0903f7b034001017b047b023a087b03');
INSERT INTO public.pool_checkpoints VALUES ('cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-03-03', -56550592, '\xff0f6f220773706f727449642208666f6f7462616c6c2208706f736974696f6e6f220464617465220a323032372d30332d3031220a726f756e644f7264657249007b0222066d6f64656c733b2207706f6973736f6e3b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220b7465616d4e756d626572733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363614900222435373237613462622d306330642d343130342d386461662d3939626430303165373438624902222430653936373263622d323937302d346635342d626635652d3236386233623032643962634904222437313133616537652d646139382d343665322d613030332d32366238356665366433383449063a082207726573756c7473610649006f2204686f6d65490022046177617949022209686f6d65476f616c734900220961776179476f616c73490222076e65757472616c46220364617949fec5027b0649026f2204686f6d65490022046177617949042209686f6d65476f616c734902220961776179476f616c73490222076e65757472616c4622036461794e000000008060d4407b0649046f2204686f6d65490022046177617949062209686f6d65476f616c734904220961776179476f616c73490222076e65757472616c4622036461794e000000004061d4407b0649066f2204686f6d65490222046177617949002209686f6d65476f616c734900220961776179476f616c73490222076e65757472616c4622036461794e000000000062d4407b0649086f2204686f6d65490222046177617949042209686f6d65476f616c734902220961776179476f616c73490222076e65757472616c4622036461794e00000000c062d4407b06490a6f2204686f6d65490222046177617949062209686f6d65476f616c734904220961776179476f616c73490222076e65757472616c4622036461794e000000008063d4407b064006067b02222435373237613462622d306330642d343130342d386461662d3939626430303165373438625e04222430653936373263622d323937302d346635342d626635652d3236386233623032643962635e04222437313133616537652d646139382d343665322d613030332d3236623835666536643338345e043a08220b6469786f6e5f636f6c65733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220b7465616d4e756d626572733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363614900222435373237613462622d306330642d343130342d386461662d3939626430303165373438624902222430653936373263622d323937302d346635342d626635652d3236386233623032643962634904222437313133616537652d646139382d343665322d613030332d32366238356665366433383449063a082207726573756c7473610649006f2204686f6d65490022046177617949022209686f6d65476f616c734900220961776179476f616c73490222076e65757472616c46220364617949fec5027b0649026f2204686f6d65490022046177617949042209686f6d65476f616c734902220961776179476f616c73490222076e65757472616c4622036461794e000000008060d4407b0649046f2204686f6d65490022046177617949062209686f6d65476f616c734904220961776179476f616c73490222076e65757472616c4622036461794e000000004061d4407b0649066f2204686f6d65490222046177617949002209686f6d65476f616c734900220961776179476f616c73490222076e65757472616c4622036461794e000000000062d4407b0649086f2204686f6d65490222046177617949042209686f6d65476f616c734902220961776179476f616c73490222076e65757472616c4622036461794e00000000c062d4407b06490a6f2204686f6d65490222046177617949062209686f6d65476f616c734904220961776179476f616c73490222076e65757472616c4622036461794e000000008063d4407b064006067b02222435373237613462622d306330642d343130342d386461662d3939626430303165373438625e0e222430653936373263622d323937302d346635342d626635652d3236386233623032643962635e0e222437313133616537652d646139382d343665322d613030332d3236623835666536643338345e0e3a082203656c6f6f220573696465733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f2206726174696e674e1ccb9bc1619597402206706c61796564490822076c6173744461794e000000000062d4407b03222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f2206726174696e674e21bdbe9b138f97402206706c61796564490822076c6173744461794e000000008063d4407b03222430653936373263622d323937302d346635342d626635652d3236386233623032643962636f2206726174696e674e9b567f72f37f97402206706c61796564490422076c6173744461794e00000000c062d4407b03222437313133616537652d646139382d343665322d613030332d3236623835666536643338346f2206726174696e674e9a0041353a1397402206706c61796564490422076c6173744461794e000000008063d4407b033a082209647261774d6f64656c6f2207776569676874735c0818f9d2546dd422f63fa41d2cd5f440cfbfb0528215a966413f22086578616d706c65736f2204726f77735c0880021866a647d51ad63f000000000000f03f1866a647d51ad63f000000000000f0bf9db06e9fa710d03f000000000000f03f9db06e9fa710d03f0000000000000000b7b41bd2e6e1ce3f000000000000f03fb7b41bd2e6e1ce3f000000000000f03f527eb1ac5c89de3f000000000000f03f527eb1ac5c89de3f000000000000f0bf1c2c67888655d53f000000000000f03f1c2c67888655d53f00000000000000002529eb1307b7d93f000000000000f03f2529eb1307b7d93f000000000000f03f000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000002205776964746849082208636170616369747949c03e22056164646564490c7b04220b6669747465644d6f6e74682207323032372d303322086d656d6f72696573610249006f22046d6f76655c081800f85fdeac0356bf605374b989d2893f3f36ece654dd633f22066368616e67655c08183a283fcd2e6ab1bf28c5a1fa79b0e43f70f4e21ec139c03f22096375727661747572654e0e32dec11283813f7b0349026f22046d6f76655c0818009778ac358e70bf409ec0f0666176bf2643174355075fbf22066368616e67655c0818269e26bb56dfc9bfb20968c57c8fd1bf5a30ca1c8558b8bf22096375727661747572654e781842742173643f7b034002027b047b0222026d6c6f2207726174696e67736f2204736c6f776f22057465616d733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220661747461636b4e4763a909f3b261bf2207646566656e63654ee4842b118678973f220e61747461636b56617269616e63654e4ee63a23ae1f9f3f220f646566656e636556617269616e63654ec5eed597453a9f3f220a636f76617269616e63654edce540c19249973f22036461794e000000000062d4407b06222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f220661747461636b4e70262717fb4a7cbf2207646566656e63654e92ab2d4bbc21923f220e61747461636b56617269616e63654e4044fbcc450f9f3f220f646566656e636556617269616e63654eb12a55f4d0619f3f220a636f76617269616e63654ed8722be88f53973f22036461794e000000008063d4407b06222430653936373263622d323937302d346635342d626635652d3236386233623032643962636f220661747461636b4e62b477e601a2873f2207646566656e63654e2751c9aefa43943f220e61747461636b56617269616e63654e6150ebd7a4c5a13f220f646566656e636556617269616e63654edbf4772467a9a13f220a636f76617269616e63654ec2e16f8cea639b3f22036461794e00000000c062d4407b06222437313133616537652d646139382d343665322d613030332d3236623835666536643338346f220661747461636b4e2a7c11d2f0d0a3bf2207646566656e63654efce908c3e550a7bf220e61747461636b56617269616e63654e3e34088c82d5a13f220f646566656e636556617269616e63654e7959bb681bb1a13f220a636f76617269616e63654e71d84c33b37a9b3f22036461794e000000008063d4407b063a08220773636f72696e673b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4ea2f2fa6fd39dce3f220876617269616e63654e2c637ac24335823f22036461794e000000008063d4407b033a022204686f6d653b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4efce94ee38605d13f220876617269616e63654e05c914b27920743f22036461794e000000008063d4407b033a02220a736861726564486f6d653b22006f22046d65616e4ed59a105179ac4abf220876617269616e63654e867f8dab6c4e513f22036461794e000000008063d4407b033a0222066c65616775653b3a007b052204666173746f22057465616d733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f220661747461636b4e5821dbc1e99853bf2207646566656e63654ead3bb97d190c893f220e61747461636b56617269616e63654e7b06d9c75fb6a13f220f646566656e636556617269616e63654e503dc9c51fc4a13f220a636f76617269616e63654e37edac7bc3609b3f22036461794e000000000062d4407b06222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f220661747461636b4ec0e5ce6c131768bf2207646566656e63654e56e62bd34d28853f220e61747461636b56617269616e63654e3f2cc2cfb4cca13f220f646566656e636556617269616e63654ea9a4b1fc7be4a13f220a636f76617269616e63654e9b71f8d2158b9b3f22036461794e000000008063d4407b06222430653936373263622d323937302d346635342d626635652d3236386233623032643962636f220661747461636b4e24849383730f7f3f2207646566656e63654e42a8f7a833f3883f220e61747461636b56617269616e63654e64b49d1ddd21a33f220f646566656e636556617269616e63654ef155848da30ea33f220a636f76617269616e63654eadfc84d69b019e3f22036461794e00000000c062d4407b06222437313133616537652d646139382d343665322d613030332d3236623835666536643338346f220661747461636b4e07b51dac3e1d95bf2207646566656e63654e64e62e306d6098bf220e61747461636b56617269616e63654e97b5dce48527a33f220f646566656e636556617269616e63654e9fe1168be011a33f220a636f76617269616e63654e1d61eeb73f0a9e3f22036461794e000000008063d4407b063a08220773636f72696e673b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4ed8bb66c07c2ed03f220876617269616e63654e343bc7250158833f22036461794e000000008063d4407b033a022204686f6d653b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396f22046d65616e4e5bcd441f2522d13f220876617269616e63654ee246d9fdaa4a743f22036461794e000000008063d4407b033a02220a736861726564486f6d653b22006f22046d65616e4e4478712369413ebf220876617269616e63654e0db2152cb955513f22036461794e000000008063d4407b033a0222066c65616775653b3a007b0522076c6561677565736f22076d656d626572733b222438386139363265662d666236312d346633392d383462642d3631383161336362653363616f22086c65616775654964222463626332363737382d306464362d343730322d613032642d32366666333536386139343922076c6173744461794e000000000062d4407b02222435373237613462622d306330642d343130342d386461662d3939626430303165373438626f22086c65616775654964222463626332363737382d306464362d343730322d613032642d32366666333536386139343922076c6173744461794e000000008063d4407b02222430653936373263622d323937302d346635342d626635652d3236386233623032643962636f22086c65616775654964222463626332363737382d306464362d343730322d613032642d32366666333536386139343922076c6173744461794e00000000c062d4407b02222437313133616537652d646139382d343665322d613030332d3236623835666536643338346f22086c65616775654964222463626332363737382d306464362d343730322d613032642d32366666333536386139343922076c6173744461794e000000008063d4407b023a08220c6163746976654d6f6e7468733b222463626332363737382d306464362d343730322d613032642d3236666633353638613934396101490049ee0a4001013a027b02220b636f6e76657273696f6e733b3a0022067371756164733b3a007b052207737461636b65726f2207776569676874735c0838108e0aa3fba0fc3f6b4ddee4ec6c96bf00000000000000000000000000000000faaad622a1f2d2bf20efd17b8e35e3bf8bbecccfaba2b9bf22086578616d706c65736f2204726f77735c0880042050cefde8cad33f000000000000f03f00000000000000000000000000000000000000000000f03f85d435052c8695bfcc6713a3f67bb83f000000000000f0bf80a2e63701d0cd3f000000000000f03f00000000000000000000000000000000000000000000f03f6d663be2300aa5bfa9c828454ac6ab3f000000000000000010f508090612cc3f000000000000f03f00000000000000000000000000000000000000000000f03f99b981812641a8bf56fa9ab6949fa83f000000000000f03fb05ce453ce09db3f000000000000f03f00000000000000000000000000000000000000000000f03ffd2a2682c50ba2bfd5e5d22e8fd8c63f000000000000f0bff040c9506710d23f000000000000f03f00000000000000000000000000000000000000000000f03f0a93c83caaf0acbf55860147f964b43f0000000000000000e82b69101783d43f000000000000f03f00000000000000000000000000000000000000000000f03f6400571b5feaacbf32e7d4b2eb4bba3f000000000000f03f00000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000002205776964746849102208636170616369747949807d22056164646564490c7b04220b6669747465644d6f6e74682207323032372d303322086d656d6f72696573610249006f22046d6f76655c0838005c0cd92ee26abf80d99a05eb3f5f3f00000000000000000000000000000000c00ba3c101e97a3f006003712b7b36bf0088f9d23ac11d3f22066368616e67655c08386a91361b5b02b5bf282eec97ff6ba83f0000000000000000000000000000000080b32f556b44e53fd747ecbc2dbba1bf468303ea46b1883f22096375727661747572654ed5ffce0d236a733f7b0349026f22046d6f76655c0838008fb85512607ebf03fb3795eb6098bf0000000000000000000000000000000000fb0155fb8865bf00c01fd933070d3f0053e3e7848230bf22066368616e67655c0838eca9914e8ae8c7bfcc3572d67c30e3bf0000000000000000000000000000000035a9d17c72d0d0bf8da417822baa763f9cfdfaf400c899bf22096375727661747572654e882b767263c0903f7b034002027b047b023a087b03');
INSERT INTO public.push_batches OVERRIDING SYSTEM VALUE VALUES (4, '{4}', '{fca83fa4-32fb-40b1-96d4-c482b2068812}', '2027-03-10 12:00:10.943+00', '2027-03-10 12:00:40.98+00');
INSERT INTO public.rate_limits VALUES ('staff-username:eSEkapNZbvVk3pWaSOhQkPJAHKqmPlRlg4W7HL2ASJE', 0, 1799412138275);
INSERT INTO public.rate_limits VALUES ('staff-address:4KyyDifmUD1dYss7Me3Miew_Cqe_zTBfJ3murZsGhvs', 0, 1799412138274);
INSERT INTO public.rate_limits VALUES ('sign-in:5LaHQHS007mswCSxMqSyJ8qIG_pf9tXSSesdpxaCNK8', 4, 1799411298261);
INSERT INTO public.redirects VALUES ('043553f1-5b4e-4824-a67a-8b3c705da019', '7113ae7e-da98-46e2-a003-26b85fe6d384');
INSERT INTO public.scored_forecasts VALUES ('589b984d-523c-4411-a16a-2d30fe493d07', 'tennis', 'a52f75d5-c900-4bb7-92fd-82fafa3a58c8', 'a52f75d5-c900-4bb7-92fd-82fafa3a58c8', '2027-02-20', NULL, DEFAULT, 0.5, 0, 0.5, 'home');
INSERT INTO public.scored_forecasts VALUES ('b4095097-70a9-4a12-9cd3-d4aac47374f3', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-02-14', NULL, DEFAULT, 0.46823937180158814, 0.26340521475777023, 0.2683554134406417, 'away');
INSERT INTO public.scored_forecasts VALUES ('bb8ea7e3-bcbc-4fec-9dfa-0ef03baa64bb', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-02-17', NULL, DEFAULT, 0.4360770428079595, 0.26976560502369434, 0.29415735216834615, 'draw');
INSERT INTO public.scored_forecasts VALUES ('529feccc-2ce1-48d5-b6d2-597eaae00b28', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-02-20', NULL, DEFAULT, 0.4310016927530849, 0.2710841242951844, 0.2979141829517307, 'home');
INSERT INTO public.scored_forecasts VALUES ('478e78a3-7ff9-4a8c-a378-de1cc5a76711', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-02-23', NULL, DEFAULT, 0.5015269277031255, 0.25763008847226254, 0.240842983824612, 'away');
INSERT INTO public.scored_forecasts VALUES ('8809cc55-cfef-4f8e-ab43-29c23f10cfa2', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-02-26', NULL, DEFAULT, 0.45181505357063195, 0.26921023912596187, 0.27897470730340623, 'draw');
INSERT INTO public.scored_forecasts VALUES ('96584e45-44f8-4813-89b4-4dd4c354b9be', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-03-01', NULL, DEFAULT, 0.46491074379172287, 0.26705160595004696, 0.2680376502582302, 'home');
INSERT INTO public.scored_forecasts VALUES ('cde018fc-d1d5-4ea5-b5b8-cf8fdd276b21', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-03-04', NULL, DEFAULT, 0.46066084257991124, 0.269044690633933, 0.2702944667861558, 'away');
INSERT INTO public.scored_forecasts VALUES ('e2d1d7e7-fc2c-489e-b610-9b8a81ece355', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-03-07', NULL, DEFAULT, 0.43870716440016233, 0.2743201351940942, 0.28697270040574346, 'draw');
INSERT INTO public.scored_forecasts VALUES ('cbc7f988-6811-4dae-afbe-786111a7cda5', 'football', 'cbc26778-0dd6-4702-a02d-26ff3568a949', 'cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-03-10', 1, DEFAULT, 0.467454022722034, 0.26841791210927496, 0.264128065168691, 'home');
INSERT INTO public.search_names VALUES ('88a962ef-fb61-4f39-84bd-6181a3cbe3ca', 'team', ' alderwick', 1, 'alderwick');
INSERT INTO public.search_names VALUES ('5727a4bb-0c0d-4104-8daf-99bd001e748b', 'team', ' marrow vale', 1, 'marrow');
INSERT INTO public.search_names VALUES ('5727a4bb-0c0d-4104-8daf-99bd001e748b', 'team', ' marrow vale', 2, 'vale');
INSERT INTO public.search_names VALUES ('cbc26778-0dd6-4702-a02d-26ff3568a949', 'competition', ' crown league', 1, 'crown');
INSERT INTO public.search_names VALUES ('cbc26778-0dd6-4702-a02d-26ff3568a949', 'competition', ' crown league', 2, 'league');
INSERT INTO public.search_names VALUES ('0e9672cb-2970-4f54-bf5e-268b3b02d9bc', 'team', ' port selwyn', 1, 'port');
INSERT INTO public.search_names VALUES ('0e9672cb-2970-4f54-bf5e-268b3b02d9bc', 'team', ' port selwyn', 2, 'selwyn');
INSERT INTO public.search_names VALUES ('7113ae7e-da98-46e2-a003-26b85fe6d384', 'team', ' oxlode', 1, 'oxlode');
INSERT INTO public.search_names VALUES ('5592d335-c441-43ce-bc3e-9190f852c0f1', 'player', ' ines barro', 1, 'ines');
INSERT INTO public.search_names VALUES ('5592d335-c441-43ce-bc3e-9190f852c0f1', 'player', ' ines barro', 2, 'barro');
INSERT INTO public.search_names VALUES ('24961da2-5b52-4ba4-b683-a45e25458763', 'player', ' tove lind', 1, 'tove');
INSERT INTO public.search_names VALUES ('24961da2-5b52-4ba4-b683-a45e25458763', 'player', ' tove lind', 2, 'lind');
INSERT INTO public.search_names VALUES ('a52f75d5-c900-4bb7-92fd-82fafa3a58c8', 'competition', ' larkspur open', 1, 'larkspur');
INSERT INTO public.search_names VALUES ('a52f75d5-c900-4bb7-92fd-82fafa3a58c8', 'competition', ' larkspur open', 2, 'open');
INSERT INTO public.search_names VALUES ('acb98649-a6e7-4ab3-93e6-daec66c01aa4', 'player', ' emil sorrel', 1, 'emil');
INSERT INTO public.search_names VALUES ('acb98649-a6e7-4ab3-93e6-daec66c01aa4', 'player', ' emil sorrel', 2, 'sorrel');
INSERT INTO public.search_names VALUES ('ecc8e6bf-5aed-4ee7-81df-ce2db984130f', 'player', ' dara quill', 1, 'dara');
INSERT INTO public.search_names VALUES ('ecc8e6bf-5aed-4ee7-81df-ce2db984130f', 'player', ' dara quill', 2, 'quill');
INSERT INTO public.season_outlooks VALUES ('cbc26778-0dd6-4702-a02d-26ff3568a949', '2027-02-14', 'bQS3Px77KX4X_SvSyBNhad6swBjCJyT7CC0xusyzcXY', '[{"teamId":"88a962ef-fb61-4f39-84bd-6181a3cbe3ca","expectedPoints":11.2579,"places":[0.805,0.195,0,0]},{"teamId":"5727a4bb-0c0d-4104-8daf-99bd001e748b","expectedPoints":9.2145,"places":[0.195,0.5196,0.2854,0]},{"teamId":"0e9672cb-2970-4f54-bf5e-268b3b02d9bc","expectedPoints":7.1703,"places":[0,0.1935,0.6145,0.192]},{"teamId":"7113ae7e-da98-46e2-a003-26b85fe6d384","expectedPoints":3.5286,"places":[0,0.0919,0.1001,0.808]}]');
INSERT INTO public.selection_legs VALUES ('9d01ae0c-9b3d-4eb1-b7b6-6595a06d2842', 0, 'cbc7f988-6811-4dae-afbe-786111a7cda5', 'home', 0.5, 50, 'pending', false);
INSERT INTO public.selection_legs VALUES ('9d01ae0c-9b3d-4eb1-b7b6-6595a06d2842', 1, '75761fb2-1d9a-44f2-b1b7-604d4771c047', 'home', 0.5, 50, 'pending', false);
INSERT INTO public.selection_legs VALUES ('13e3593e-a1e5-4f26-b795-9e9a88f4dcd3', 0, '75761fb2-1d9a-44f2-b1b7-604d4771c047', 'home', 0.5, 50, 'pending', false);
INSERT INTO public.selection_legs VALUES ('13e3593e-a1e5-4f26-b795-9e9a88f4dcd3', 1, '56cc307c-a562-4bca-a675-2d587e4d902a', 'home', 0.5, 50, 'pending', false);
INSERT INTO public.selections VALUES ('9d01ae0c-9b3d-4eb1-b7b6-6595a06d2842', '2027-03-10 12:00:09.594+00', '{all}', 2, 0.25, '2027-03-10 12:00:09.594+00', false, 'pending');
INSERT INTO public.selections VALUES ('13e3593e-a1e5-4f26-b795-9e9a88f4dcd3', '2027-03-10 12:00:09.603+00', '{all}', 2, 0.25, '2027-03-10 12:00:09.603+00', false, 'pending');
INSERT INTO public.sessions VALUES ('cf3a39e9-59cf-43fe-af48-cf9fd88d82d4', '09b4755c-7193-49cf-93da-b4107ee148d7', '\x40b77d0ccaa4974ad446f9a71cf066e4ce2ecef2435c0844626625a78f8849ab', '2027-03-10 12:00:06.417+00', '2028-03-09 12:00:06.417+00');
INSERT INTO public.sessions VALUES ('5b1a3971-8316-4822-b458-9a29b387bf06', '09b4755c-7193-49cf-93da-b4107ee148d7', '\x864d402139c7d7a43362e76361496e3e1d99e7aa8d0bfda8be4c06314dab3d06', '2027-03-10 12:00:06.637+00', '2028-03-09 12:00:06.637+00');
INSERT INTO public.staff VALUES ('8aa7d239-7658-4688-a5ab-db6a25bbc2dd', 'operator', 'Ivo Marsh', 'operator', 'scrypt:16384:8:5:EBbCUWGtd0Sm0ayjQLy22g==:DgvAFJbjwkBO1zrt5sR0X39eDDE2yDeEeaPlSimOOq4=', '2027-03-10 12:00:05.287+00', NULL);
INSERT INTO public.staff_sessions VALUES ('\x846dac1d7b0ee670d8d5771a1f52840cf6fb8959b948fc857d8dd3a269496f5e', '8aa7d239-7658-4688-a5ab-db6a25bbc2dd', '2027-03-11 00:00:06.306+00');
INSERT INTO public.stale_accuracy_months OVERRIDING SYSTEM VALUE VALUES (15, '2027-03', 'football');
INSERT INTO public.subscriptions VALUES ('6b7f0277-4ecd-4f6a-83c4-054b44c48443', '09b4755c-7193-49cf-93da-b4107ee148d7', 'apple', '\x17620de8616615e105c4d055252a91ff4de5fec0c0661e130d8618b05d2bdde8', 'dev:k/xANvQ4O+xpqcBP4L9M40pZZkYD91TSBiOZsMyNMM7G8wOb0OTAC4wvcFo=', 'brierly.elite.year', 'elite', 'year', 'active', true, '2028-03-10 12:00:06.86+00', 'sandbox', NULL, NULL, 1, '2027-03-10 12:00:08.464+00', '2027-03-11 12:00:08.464+00');
INSERT INTO public.team_stems VALUES ('football:ald', '88a962ef-fb61-4f39-84bd-6181a3cbe3ca');
INSERT INTO public.team_stems VALUES ('football:-ick', '88a962ef-fb61-4f39-84bd-6181a3cbe3ca');
INSERT INTO public.team_stems VALUES ('football:mar', '5727a4bb-0c0d-4104-8daf-99bd001e748b');
INSERT INTO public.team_stems VALUES ('football:val', '5727a4bb-0c0d-4104-8daf-99bd001e748b');
INSERT INTO public.team_stems VALUES ('football:mv', '5727a4bb-0c0d-4104-8daf-99bd001e748b');
INSERT INTO public.team_stems VALUES ('football:-ale', '5727a4bb-0c0d-4104-8daf-99bd001e748b');
INSERT INTO public.team_stems VALUES ('football:por', '0e9672cb-2970-4f54-bf5e-268b3b02d9bc');
INSERT INTO public.team_stems VALUES ('football:sel', '0e9672cb-2970-4f54-bf5e-268b3b02d9bc');
INSERT INTO public.team_stems VALUES ('football:ps', '0e9672cb-2970-4f54-bf5e-268b3b02d9bc');
INSERT INTO public.team_stems VALUES ('football:-wyn', '0e9672cb-2970-4f54-bf5e-268b3b02d9bc');
INSERT INTO public.team_stems VALUES ('football:oxl', '7113ae7e-da98-46e2-a003-26b85fe6d384');
INSERT INTO public.team_stems VALUES ('football:-ode', '7113ae7e-da98-46e2-a003-26b85fe6d384');
INSERT INTO public.team_stems VALUES ('tennis:ine', '5592d335-c441-43ce-bc3e-9190f852c0f1');
INSERT INTO public.team_stems VALUES ('tennis:bar', '5592d335-c441-43ce-bc3e-9190f852c0f1');
INSERT INTO public.team_stems VALUES ('tennis:ib', '5592d335-c441-43ce-bc3e-9190f852c0f1');
INSERT INTO public.team_stems VALUES ('tennis:-rro', '5592d335-c441-43ce-bc3e-9190f852c0f1');
INSERT INTO public.team_stems VALUES ('tennis:tov', '24961da2-5b52-4ba4-b683-a45e25458763');
INSERT INTO public.team_stems VALUES ('tennis:lin', '24961da2-5b52-4ba4-b683-a45e25458763');
INSERT INTO public.team_stems VALUES ('tennis:tl', '24961da2-5b52-4ba4-b683-a45e25458763');
INSERT INTO public.team_stems VALUES ('tennis:-ind', '24961da2-5b52-4ba4-b683-a45e25458763');
INSERT INTO public.ticket_counts VALUES (0, 1, 0);
INSERT INTO public.ticket_replies OVERRIDING SYSTEM VALUE VALUES ('92e78755-ad47-48bd-825d-d8dd2e77ce40', '5c74aea7-ee39-4273-b54c-80cbfe1cda64', 1, '8aa7d239-7658-4688-a5ab-db6a25bbc2dd', 'dev:/S12e0CdAdL5LuMYZk2J+3KXrX8BsTQDWaOUfdxW1Bm9Qr+u0bYF', '2027-03-10 12:00:09.191+00');
INSERT INTO public.tickets OVERRIDING SYSTEM VALUE VALUES ('5c74aea7-ee39-4273-b54c-80cbfe1cda64', 1001, '09b4755c-7193-49cf-93da-b4107ee148d7', 'dev:vaVVKGaQNNffpzx4GsnDDE+R3abXzyfZsbCDO20tCqS5FOog2Ga3yXGcPL4NPdlbuxDcskOrIoQ=', 'dev:FXRNCjGVAXhX2qUBZMMbH4JyZqPZ3df2wZQrxHV4SeTn7EC5R3OFt5hG0vY=', 'answered', '2027-03-10 12:00:09.195+00', '2027-03-10 12:00:09.118+00', '2027-03-11 12:00:09.118+00', '2027-03-10 12:00:09.195+00', DEFAULT, DEFAULT);
INSERT INTO public.timeline_points VALUES ('75761fb2-1d9a-44f2-b1b7-604d4771c047', 0, 0, '{"period":1}', 0, 0, 0.40076249767602534, 0.27864215622696425, 0.32059534609701035, NULL);
INSERT INTO public.timeline_points VALUES ('75761fb2-1d9a-44f2-b1b7-604d4771c047', 1, 0.3333333333333333, '{"minute":30}', 0, 0, 0.3600532530852703, 0.3432903181545195, 0.29665642876021026, NULL);
INSERT INTO public.timeline_points VALUES ('75761fb2-1d9a-44f2-b1b7-604d4771c047', 2, 0.3333333333333333, '{"minute":30}', 1, 0, 0.6946046082624572, 0.2093227312471473, 0.09607266049039549, '{"kind":"score","side":"home"}');
INSERT INTO public.timeline_points VALUES ('75761fb2-1d9a-44f2-b1b7-604d4771c047', 3, 0.6666666666666666, '{"minute":60}', 1, 0, 0.7553685000069797, 0.19584902049613861, 0.048782479496881664, NULL);
INSERT INTO public.timeline_points VALUES ('75761fb2-1d9a-44f2-b1b7-604d4771c047', 4, 0.6666666666666666, '{"minute":60}', 2, 0, 0.9501272196961403, 0.04288990473403928, 0.006982875569820325, '{"kind":"score","side":"home"}');
INSERT INTO public.timeline_points VALUES ('75761fb2-1d9a-44f2-b1b7-604d4771c047', 5, 1, '{"period":2,"minute":90,"inBreak":true}', 2, 0, 1, 0, 0, NULL);
INSERT INTO public.unlocks VALUES ('de658cb2-7a34-4aae-9701-c5b69203c3a8', '09b4755c-7193-49cf-93da-b4107ee148d7', '2027-W10', 'cbc7f988-6811-4dae-afbe-786111a7cda5', '2027-03-10 12:00:08.725+00');
INSERT INTO public.unlocks VALUES ('581b6040-cf81-4bc7-aaa0-215b02d2e123', '09b4755c-7193-49cf-93da-b4107ee148d7', '2027-W10', '75761fb2-1d9a-44f2-b1b7-604d4771c047', '2027-03-10 12:00:08.743+00');
INSERT INTO public.unlocks VALUES ('7ff1f158-93ce-40ce-a96e-ccd49a4527a8', '09b4755c-7193-49cf-93da-b4107ee148d7', '2027-W10', '28ba35af-3b06-4e0b-bfea-afe9ac283c4b', '2027-03-10 12:00:08.783+00');
INSERT INTO public.unlocks VALUES ('75731391-466a-4df4-b674-0bbeb26ebade', '09b4755c-7193-49cf-93da-b4107ee148d7', '2027-W10', '56cc307c-a562-4bca-a675-2d587e4d902a', '2027-03-10 12:00:08.808+00');
INSERT INTO public.upload_parts VALUES ('d0a759e4-5e22-4730-b7a9-89fa4919ed19', 0, '\x4469762c446174652c486f6d655465616d2c417761795465616d2c465448472c465441470a45302c32302f30322f32372c53c3b862792c456765686f6c6d2c312c300a');
INSERT INTO public.uploads VALUES ('d0a759e4-5e22-4730-b7a9-89fa4919ed19', '8aa7d239-7658-4688-a5ab-db6a25bbc2dd', 'E0.csv', 67, 'previewed', 0, '{}', '{"goodRows":1,"badRows":0,"rows":[{"row":2,"check":"ready","match":{"date":"2027-02-20","home":"Søby","away":"Egeholm","score":"1–0"}}],"names":[],"needTimezone":[],"report":{"added":1,"changed":0,"unchanged":0,"skipped":0,"duplicates":0,"conflicts":0,"injuries":{"added":0,"changed":0,"unchanged":0},"playerRatings":{"added":0,"changed":0,"unchanged":0},"newCompetitions":["Premier League"],"newTeams":["Søby","Egeholm"],"notes":[]}}', NULL, '2027-03-10 12:00:10.431+00');
SELECT pg_catalog.setval('graphile_worker.job_queues_id_seq', 16, true);
SELECT pg_catalog.setval('graphile_worker.jobs_id_seq1', 26, true);
SELECT pg_catalog.setval('graphile_worker.tasks_id_seq', 154, true);
SELECT pg_catalog.setval('public.alerts_id_seq', 9, true);
SELECT pg_catalog.setval('public.analysis_revisions_id_seq', 6, true);
SELECT pg_catalog.setval('public.audit_entries_id_seq', 7, true);
SELECT pg_catalog.setval('public.inbox_messages_id_seq', 4, true);
SELECT pg_catalog.setval('public.pool_changes_id_seq', 7, true);
SELECT pg_catalog.setval('public.push_batches_id_seq', 4, true);
SELECT pg_catalog.setval('public.stale_accuracy_months_id_seq', 15, true);
SELECT pg_catalog.setval('public.store_readings', 2, true);
SELECT pg_catalog.setval('public.ticket_replies_position_seq', 1, true);
SELECT pg_catalog.setval('public.tickets_number_seq', 1001, true);
ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_pkey1 PRIMARY KEY (id);
ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_queue_name_key UNIQUE (queue_name);
ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_key_key1 UNIQUE (key);
ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_pkey1 PRIMARY KEY (id);
ALTER TABLE ONLY graphile_worker._private_known_crontabs
    ADD CONSTRAINT known_crontabs_pkey PRIMARY KEY (identifier);
ALTER TABLE ONLY graphile_worker.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_identifier_key UNIQUE (identifier);
ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.accuracy_months
    ADD CONSTRAINT accuracy_months_pkey PRIMARY KEY (month, sport_id, back_tested);
ALTER TABLE ONLY public.alert_rules
    ADD CONSTRAINT alert_rules_member_id_event_id_key UNIQUE (member_id, event_id);
ALTER TABLE ONLY public.alert_rules
    ADD CONSTRAINT alert_rules_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_once_key_key UNIQUE (once_key);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.aliases
    ADD CONSTRAINT aliases_pkey PRIMARY KEY (key, entity_id, source, scope);
ALTER TABLE ONLY public.analysis_revisions
    ADD CONSTRAINT analysis_revisions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.apple_grants
    ADD CONSTRAINT apple_grants_member_id_client_id_key UNIQUE (member_id, client_id);
ALTER TABLE ONLY public.apple_grants
    ADD CONSTRAINT apple_grants_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.apple_notifications
    ADD CONSTRAINT apple_notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.apple_revocations
    ADD CONSTRAINT apple_revocations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.backtests
    ADD CONSTRAINT backtests_pkey PRIMARY KEY (event_id);
ALTER TABLE ONLY public.chores
    ADD CONSTRAINT chores_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.competition_teams
    ADD CONSTRAINT competition_teams_pkey PRIMARY KEY (team_id, competition_id);
ALTER TABLE ONLY public.competitions
    ADD CONSTRAINT competitions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.event_refs
    ADD CONSTRAINT event_refs_pkey PRIMARY KEY (ref, source, sport_id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_competition_id_member_id_key UNIQUE (competition_id, member_id);
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_participant_id_member_id_key UNIQUE (participant_id, member_id);
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.feed_keys
    ADD CONSTRAINT feed_keys_key_hash_key UNIQUE (key_hash);
ALTER TABLE ONLY public.feed_keys
    ADD CONSTRAINT feed_keys_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_event_id_member_id_in_force_key UNIQUE (event_id, member_id, in_force);
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.inbox_messages
    ADD CONSTRAINT inbox_messages_news_id_member_id_key UNIQUE (news_id, member_id);
ALTER TABLE ONLY public.inbox_messages
    ADD CONSTRAINT inbox_messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.injuries
    ADD CONSTRAINT injuries_pkey PRIMARY KEY (player_id, since);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_account_token_key UNIQUE (account_token);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_subject_hash_key UNIQUE (subject_hash);
ALTER TABLE ONLY public.participants
    ADD CONSTRAINT participants_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.pending_receipts
    ADD CONSTRAINT pending_receipts_member_id_transaction_hash_key UNIQUE (member_id, transaction_hash);
ALTER TABLE ONLY public.pending_receipts
    ADD CONSTRAINT pending_receipts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.player_ratings
    ADD CONSTRAINT player_ratings_pkey PRIMARY KEY (player_id, season);
ALTER TABLE ONLY public.point_deductions
    ADD CONSTRAINT point_deductions_pkey PRIMARY KEY (competition_id, season, team_id);
ALTER TABLE ONLY public.pool_changes
    ADD CONSTRAINT pool_changes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.pool_checkpoints
    ADD CONSTRAINT pool_checkpoints_pkey PRIMARY KEY (pool_id, resume_day);
ALTER TABLE ONLY public.push_batches
    ADD CONSTRAINT push_batches_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.redirects
    ADD CONSTRAINT redirects_pkey PRIMARY KEY (old_id);
ALTER TABLE ONLY public.scored_forecasts
    ADD CONSTRAINT scored_forecasts_pkey PRIMARY KEY (event_id);
ALTER TABLE ONLY public.search_names
    ADD CONSTRAINT search_names_pkey PRIMARY KEY (entity_id, words, place);
ALTER TABLE ONLY public.season_outlooks
    ADD CONSTRAINT season_outlooks_pkey PRIMARY KEY (competition_id);
ALTER TABLE ONLY public.selection_legs
    ADD CONSTRAINT selection_legs_pkey PRIMARY KEY (selection_id, "position");
ALTER TABLE ONLY public.selections
    ADD CONSTRAINT selections_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.staff_sessions
    ADD CONSTRAINT staff_sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_username_key UNIQUE (username);
ALTER TABLE ONLY public.stale_accuracy_months
    ADD CONSTRAINT stale_accuracy_months_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_transaction_hash_key UNIQUE (transaction_hash);
ALTER TABLE ONLY public.team_stems
    ADD CONSTRAINT team_stems_pkey PRIMARY KEY (stem, team_id);
ALTER TABLE ONLY public.ticket_replies
    ADD CONSTRAINT ticket_replies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_number_key UNIQUE (number);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.timeline_points
    ADD CONSTRAINT timeline_points_pkey PRIMARY KEY (event_id, "position");
ALTER TABLE ONLY public.unlocks
    ADD CONSTRAINT unlocks_pkey PRIMARY KEY (member_id, iso_week, event_id);
ALTER TABLE ONLY public.upload_parts
    ADD CONSTRAINT upload_parts_pkey PRIMARY KEY (upload_id, start);
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_pkey PRIMARY KEY (id);
CREATE INDEX jobs_main_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id, job_queue_id) WHERE (is_available = true);
CREATE INDEX jobs_no_queue_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id) WHERE ((is_available = true) AND (job_queue_id IS NULL));
CREATE INDEX alert_rules_event ON public.alert_rules USING btree (event_id, member_id) WHERE (event_id IS NOT NULL);
CREATE UNIQUE INDEX alert_rules_global ON public.alert_rules USING btree (member_id) WHERE (event_id IS NULL);
CREATE INDEX alerts_age ON public.alerts USING btree (created_at);
CREATE INDEX alerts_event ON public.alerts USING btree (event_id, created_at);
CREATE INDEX alerts_review ON public.alerts USING btree (review_at) WHERE (review_at IS NOT NULL);
CREATE INDEX aliases_entity ON public.aliases USING btree (entity_id);
CREATE INDEX aliases_scope ON public.aliases USING btree (scope) WHERE (scope <> ''::text);
CREATE INDEX analysis_revisions_event ON public.analysis_revisions USING btree (event_id, id);
CREATE INDEX apple_notifications_age ON public.apple_notifications USING btree (received_at);
CREATE INDEX apple_revocations_due ON public.apple_revocations USING btree (due_at);
CREATE INDEX audit_entries_subject ON public.audit_entries USING btree (subject_id, action, id);
CREATE INDEX competition_teams_competition ON public.competition_teams USING btree (competition_id);
CREATE INDEX competitions_pool ON public.competitions USING btree (pool_id);
CREATE INDEX devices_member ON public.devices USING btree (member_id);
CREATE INDEX devices_session ON public.devices USING btree (session_id);
CREATE INDEX event_refs_event ON public.event_refs USING btree (event_id);
CREATE INDEX events_awaiting_play ON public.events USING btree (home_id, away_id) WHERE (status = ANY (ARRAY['scheduled'::text, 'postponed'::text]));
CREATE INDEX events_away ON public.events USING btree (away_id, date);
CREATE INDEX events_competition ON public.events USING btree (competition_id, date);
CREATE INDEX events_home ON public.events USING btree (home_id, date);
CREATE INDEX events_live ON public.events USING btree (competition_id) WHERE (status = 'live'::text);
CREATE INDEX events_players ON public.events USING gin (player_ids) WHERE (player_ids IS NOT NULL);
CREATE INDEX events_start ON public.events USING btree (starts_at);
CREATE INDEX events_unfinished ON public.events USING btree (starts_at) WHERE (status = ANY (ARRAY['scheduled'::text, 'live'::text]));
CREATE INDEX events_untimed_day ON public.events USING btree (date) WHERE (NOT time_confirmed);
CREATE INDEX favourites_member ON public.favourites USING btree (member_id);
CREATE INDEX follows_member ON public.follows USING btree (member_id, outcome);
CREATE INDEX inbox_messages_age ON public.inbox_messages USING btree (created_at);
CREATE INDEX inbox_messages_held ON public.inbox_messages USING btree (held_until) WHERE (held_until IS NOT NULL);
CREATE INDEX inbox_messages_member ON public.inbox_messages USING btree (member_id, created_at, id);
CREATE INDEX inbox_messages_unread ON public.inbox_messages USING btree (member_id) WHERE (read_at IS NULL);
CREATE INDEX injuries_team ON public.injuries USING btree (team_id, until);
CREATE INDEX members_email ON public.members USING btree (email_hash) WHERE (email_hash IS NOT NULL);
CREATE INDEX participants_team ON public.participants USING btree (team_id) WHERE (team_id IS NOT NULL);
CREATE INDEX pending_receipts_due ON public.pending_receipts USING btree (store, due_at);
CREATE INDEX pool_changes_pool ON public.pool_changes USING btree (pool_id);
CREATE INDEX push_batches_retry ON public.push_batches USING btree (retry_at) WHERE (retry_at IS NOT NULL);
CREATE INDEX redirects_new ON public.redirects USING btree (new_id);
CREATE INDEX scored_forecasts_date ON public.scored_forecasts USING btree (date, event_id);
CREATE INDEX scored_forecasts_record ON public.scored_forecasts USING btree (record_key, date, event_id);
CREATE INDEX scored_forecasts_sport ON public.scored_forecasts USING btree (sport_id, date, event_id);
CREATE INDEX search_names_trigrams ON public.search_names USING gin (words public.gin_trgm_ops) WITH (fastupdate=off) WHERE (place = 1);
CREATE INDEX search_names_word ON public.search_names USING btree (kind, word, octet_length(words));
CREATE INDEX selection_legs_event ON public.selection_legs USING btree (event_id);
CREATE INDEX selections_counted ON public.selections USING btree (withdrawn_at, id) INCLUDE (size, combined_p, outcome) WHERE counted;
CREATE INDEX selections_withdrawn ON public.selections USING btree (withdrawn_at, id);
CREATE INDEX sessions_expiry ON public.sessions USING btree (expires_at);
CREATE INDEX sessions_member ON public.sessions USING btree (member_id);
CREATE INDEX staff_sessions_staff ON public.staff_sessions USING btree (staff_id);
CREATE INDEX stale_accuracy_months_month ON public.stale_accuracy_months USING btree (month, sport_id);
CREATE INDEX subscriptions_due ON public.subscriptions USING btree (store, due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX subscriptions_member ON public.subscriptions USING btree (member_id);
CREATE INDEX subscriptions_replaces ON public.subscriptions USING btree (replaces_hash) WHERE (replaces_hash IS NOT NULL);
CREATE INDEX team_stems_team ON public.team_stems USING btree (team_id);
CREATE INDEX ticket_replies_thread ON public.ticket_replies USING btree (ticket_id, "position");
CREATE INDEX tickets_handled ON public.tickets USING btree (status, status_since, number) WHERE (status <> 'open'::text);
CREATE INDEX tickets_member ON public.tickets USING btree (member_id, number);
CREATE INDEX tickets_queue ON public.tickets USING btree (lane, lane_time, number) WHERE (status = 'open'::text);
CREATE INDEX unlocks_event ON public.unlocks USING btree (event_id, member_id);
CREATE INDEX uploads_staff ON public.uploads USING btree (staff_id, created_at);
CREATE TRIGGER aliases_searchable AFTER INSERT ON public.aliases REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION public.add_search_names();
CREATE TRIGGER analysis_revisions_frozen BEFORE DELETE OR UPDATE OF id, generated_at, before_start, p_home, p_draw, p_away, reliability, fingerprint, anchor, content OR TRUNCATE ON public.analysis_revisions FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_revision_change();
CREATE TRIGGER audit_entries_frozen BEFORE DELETE OR UPDATE OR TRUNCATE ON public.audit_entries FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_audit_change();
CREATE TRIGGER competitions_changed AFTER UPDATE ON public.competitions FOR EACH ROW WHEN ((old.* IS DISTINCT FROM new.*)) EXECUTE FUNCTION public.notice_everything();
CREATE TRIGGER events_added AFTER INSERT ON public.events REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.notice_rows();
CREATE TRIGGER events_entered AFTER UPDATE ON public.events REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.notice_rows();
CREATE TRIGGER events_left AFTER UPDATE ON public.events REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.notice_rows();
CREATE TRIGGER events_removed AFTER DELETE ON public.events REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.notice_rows();
CREATE TRIGGER participants_renamed AFTER UPDATE OF name ON public.participants FOR EACH ROW WHEN ((old.name <> new.name)) EXECUTE FUNCTION public.notice_everything();
CREATE TRIGGER points_added AFTER INSERT ON public.timeline_points REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.notice_rows();
CREATE TRIGGER points_changed AFTER UPDATE ON public.timeline_points REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.notice_rows();
CREATE TRIGGER points_removed AFTER DELETE ON public.timeline_points REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.notice_rows();
CREATE TRIGGER revisions_added AFTER INSERT ON public.analysis_revisions REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.notice_rows();
CREATE TRIGGER revisions_moved AFTER UPDATE ON public.analysis_revisions REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.notice_rows();
CREATE TRIGGER scored_forecasts_added AFTER INSERT ON public.scored_forecasts REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.mark_accuracy_stale();
CREATE TRIGGER scored_forecasts_removed AFTER DELETE ON public.scored_forecasts REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.mark_accuracy_stale();
CREATE TRIGGER tickets_added AFTER INSERT ON public.tickets REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.count_tickets('1');
CREATE TRIGGER tickets_entered AFTER UPDATE ON public.tickets REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.count_tickets('1');
CREATE TRIGGER tickets_left AFTER UPDATE ON public.tickets REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.count_tickets('-1');
CREATE TRIGGER tickets_removed AFTER DELETE ON public.tickets REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.count_tickets('-1');
ALTER TABLE ONLY public.alert_rules
    ADD CONSTRAINT alert_rules_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.alert_rules
    ADD CONSTRAINT alert_rules_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.analysis_revisions
    ADD CONSTRAINT analysis_revisions_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.apple_grants
    ADD CONSTRAINT apple_grants_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_staff_id_fkey FOREIGN KEY (staff_id) REFERENCES public.staff(id);
ALTER TABLE ONLY public.backtests
    ADD CONSTRAINT backtests_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.competition_teams
    ADD CONSTRAINT competition_teams_competition_id_fkey FOREIGN KEY (competition_id) REFERENCES public.competitions(id);
ALTER TABLE ONLY public.competition_teams
    ADD CONSTRAINT competition_teams_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.participants(id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.event_refs
    ADD CONSTRAINT event_refs_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_away_id_fkey FOREIGN KEY (away_id) REFERENCES public.participants(id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_competition_id_fkey FOREIGN KEY (competition_id) REFERENCES public.competitions(id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_home_id_fkey FOREIGN KEY (home_id) REFERENCES public.participants(id);
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_competition_id_fkey FOREIGN KEY (competition_id) REFERENCES public.competitions(id);
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_participant_id_fkey FOREIGN KEY (participant_id) REFERENCES public.participants(id);
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.inbox_messages
    ADD CONSTRAINT inbox_messages_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.injuries
    ADD CONSTRAINT injuries_player_id_fkey FOREIGN KEY (player_id) REFERENCES public.participants(id);
ALTER TABLE ONLY public.injuries
    ADD CONSTRAINT injuries_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.participants(id);
ALTER TABLE ONLY public.participants
    ADD CONSTRAINT participants_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.participants(id);
ALTER TABLE ONLY public.pending_receipts
    ADD CONSTRAINT pending_receipts_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.player_ratings
    ADD CONSTRAINT player_ratings_player_id_fkey FOREIGN KEY (player_id) REFERENCES public.participants(id);
ALTER TABLE ONLY public.point_deductions
    ADD CONSTRAINT point_deductions_competition_id_fkey FOREIGN KEY (competition_id) REFERENCES public.competitions(id);
ALTER TABLE ONLY public.point_deductions
    ADD CONSTRAINT point_deductions_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.participants(id);
ALTER TABLE ONLY public.scored_forecasts
    ADD CONSTRAINT scored_forecasts_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.scored_forecasts
    ADD CONSTRAINT scored_forecasts_revision_id_fkey FOREIGN KEY (revision_id) REFERENCES public.analysis_revisions(id);
ALTER TABLE ONLY public.season_outlooks
    ADD CONSTRAINT season_outlooks_competition_id_fkey FOREIGN KEY (competition_id) REFERENCES public.competitions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.selection_legs
    ADD CONSTRAINT selection_legs_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.selection_legs
    ADD CONSTRAINT selection_legs_selection_id_fkey FOREIGN KEY (selection_id) REFERENCES public.selections(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.staff_sessions
    ADD CONSTRAINT staff_sessions_staff_id_fkey FOREIGN KEY (staff_id) REFERENCES public.staff(id);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.team_stems
    ADD CONSTRAINT team_stems_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.participants(id);
ALTER TABLE ONLY public.ticket_replies
    ADD CONSTRAINT ticket_replies_staff_id_fkey FOREIGN KEY (staff_id) REFERENCES public.staff(id);
ALTER TABLE ONLY public.ticket_replies
    ADD CONSTRAINT ticket_replies_ticket_id_fkey FOREIGN KEY (ticket_id) REFERENCES public.tickets(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.timeline_points
    ADD CONSTRAINT timeline_points_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.unlocks
    ADD CONSTRAINT unlocks_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.unlocks
    ADD CONSTRAINT unlocks_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.upload_parts
    ADD CONSTRAINT upload_parts_upload_id_fkey FOREIGN KEY (upload_id) REFERENCES public.uploads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_staff_id_fkey FOREIGN KEY (staff_id) REFERENCES public.staff(id);
ALTER TABLE graphile_worker._private_job_queues ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_jobs ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_known_crontabs ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_tasks ENABLE ROW LEVEL SECURITY;
