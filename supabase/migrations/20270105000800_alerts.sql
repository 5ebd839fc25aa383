create table public.alerts (
  id uuid primary key default gen_random_uuid(),
  user_id text not null references public.users on update cascade on delete cascade,
  kind text not null check (kind in ('trip', 'flight', 'proposal', 'chat', 'payment')),
  text text not null,
  trip_id uuid references public.trips on delete cascade,
  segment_id uuid references public.segments on delete cascade,
  proposal_id uuid,
  invoice_id uuid,
  thread_id uuid,
  read boolean not null default false,
  created_at timestamptz not null default clock_timestamp()
);
create index on public.alerts (user_id, created_at desc);
create index on public.alerts (trip_id);
create index on public.alerts (segment_id);

alter table public.alerts enable row level security;
create policy "one's own" on public.alerts for select to authenticated
  using (user_id = (select private.caller_id()));
grant select on public.alerts to authenticated, service_role;

create function private.raise_alert(
  user_id text, kind text, message text, trip_id uuid default null, segment_id uuid default null,
  proposal_id uuid default null, invoice_id uuid default null, thread_id uuid default null
) returns void
language sql set search_path = '' as $$
  insert into public.alerts (user_id, kind, text, trip_id, segment_id, proposal_id, invoice_id, thread_id)
  values (user_id, kind, message, trip_id, segment_id, proposal_id, invoice_id, thread_id)
$$;

create function private.read_thread_alerts(user_id text, thread_id uuid) returns void
language sql set search_path = '' as $$
  update public.alerts a set read = true
  where a.user_id = read_thread_alerts.user_id and a.thread_id = read_thread_alerts.thread_id and not a.read
$$;

create function private.alert_client(trip public.trips, message text, segment_id uuid default null) returns void
language sql set search_path = '' as $$
  select private.raise_alert(trip.client_id, 'trip', message, trip.id, segment_id) where trip.shared
$$;

-- Null when the times are as they were.
create function private.describe_time_change(before public.segments, after public.segments) returns text
language plpgsql stable set search_path = '' as $$
declare
  verbs text[] := case after.type
    when 'flight' then array['departs', 'lands']
    when 'hotel' then array['check-in is', 'check-out is']
    else array['starts', 'ends']
  end;
  end_tz text := coalesce(after.end_tz, after.local_tz);
  changes text[] := '{}';
begin
  if (after.start_at, after.local_tz) <> (before.start_at, before.local_tz) then
    changes := changes || (verbs[1] || ' ' || private.wall_time(after.start_at, after.local_tz));
  end if;
  if after.end_at is null and before.end_at is not null then
    changes := changes || 'has no set end'::text;
  elsif after.end_at is not null
    and (after.end_at, end_tz) is distinct from (before.end_at, coalesce(before.end_tz, before.local_tz)) then
    changes := changes || (verbs[2] || ' ' || private.wall_time(after.end_at, end_tz));
  end if;
  return 'Now ' || nullif(array_to_string(changes, ' and '), '') || ', local time.';
end $$;

-- Null when the driver is as before.
create function private.describe_driver_change(before public.drivers, after public.drivers) returns text
language sql immutable set search_path = '' as $$
  select case
    when (after.name, after.phone, after.vehicle) is not distinct from (before.name, before.phone, before.vehicle)
      then null
    when after.name is null then format('%s is no longer your driver.', before.name)
    else format('Your driver is %s.', concat_ws(', ', after.name, after.phone, after.vehicle))
  end
$$;
