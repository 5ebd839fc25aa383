-- Only a booked flight is given a status, so no row here belongs to a draft.
create table public.flight_statuses (
  flight_row_id uuid primary key references public.flight_rows on delete cascade,
  trip_id uuid not null,
  client_id text not null,
  advisor_id text not null,
  status text not null
    check (status in ('scheduled', 'delayed', 'boarding', 'departed', 'landed', 'diverted', 'cancelled')),
  gate text,
  terminal text,
  arrival_terminal text,
  est_dep timestamptz,
  est_arr timestamptz,
  by_advisor boolean not null,
  updated_at timestamptz not null,
  foreign key (trip_id, client_id, advisor_id) references public.trips (id, client_id, advisor_id)
    on update cascade on delete cascade
);
create index on public.flight_statuses (trip_id);

alter table public.flight_statuses enable row level security;
create policy "the trip's owners" on public.flight_statuses for select to authenticated
  using ((select private.caller_id()) = any (array[client_id, advisor_id]));
call private.revise_trips_with('public.flight_statuses');

-- What lies behind a status. Like the status, it is written under its trip's lock.
create table private.flight_notes (
  flight_row_id uuid primary key references public.flight_rows on delete cascade,
  feed jsonb not null default '{}', -- The last value that the feed gave for each field.
  feed_date date, -- Set where the feed files this leg under the day that an earlier leg left.
  alerted_dep timestamptz,
  alerted_arr timestamptz
);

create function private.flight_statuses_json(trip_id uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(json_agg(live), '[]')
    from (
      select s.flight_row_id, s.status, s.gate, s.terminal, s.arrival_terminal, s.est_dep, s.est_arr, s.by_advisor,
        s.updated_at
      from public.flight_statuses s
      where s.trip_id = flight_statuses_json.trip_id
      order by s.flight_row_id
    ) live);
end $$;

-- What a status is about. If any of it changes, the status no longer applies.
create function private.schedule_of(flight public.flight_rows) returns text
language sql stable set search_path = '' as $$
  select concat_ws(' ', flight.carrier, flight.number, flight.origin, flight.destination,
    extract(epoch from flight.departs_at), extract(epoch from flight.arrives_at))
$$;

create function private.drop_flight_status() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if private.schedule_of(new) <> private.schedule_of(old) then
    delete from private.flight_notes where flight_row_id = new.id;
    delete from public.flight_statuses where flight_row_id = new.id;
    update public.segments set start_at = new.departs_at, end_at = new.arrives_at
    where id = new.segment_id and (start_at, end_at) <> (new.departs_at, new.arrives_at);
  end if;
  return null;
end $$;

create trigger drop_flight_status after update of carrier, number, origin, destination, departs_at, arrives_at
  on public.flight_rows for each row execute function private.drop_flight_status();

-- The figure of src/utils/flightStatus.js.
create function private.flight_delay() returns interval
language sql immutable set search_path = '' as $$
  select interval '15 minutes'
$$;

-- Before boarding, an estimate decides between scheduled and delayed.
create function private.judge_delay(live public.flight_statuses, flight public.flight_rows) returns text
language sql immutable set search_path = '' as $$
  select case
    when live.status not in ('scheduled', 'delayed') or live.est_dep is null then live.status
    when live.est_dep - flight.departs_at >= private.flight_delay() then 'delayed'
    else 'scheduled'
  end
$$;

create function private.far_apart(a timestamptz, b timestamptz) returns boolean
language sql immutable set search_path = '' as $$
  select greatest(a, b) - least(a, b) >= private.flight_delay()
$$;

-- The times worth an alert, measured from those last alerted. Null when there are none.
create function private.take_time_news(flight public.flight_rows, segment public.segments, status text, is_new boolean)
returns text
language plpgsql set search_path = '' as $$
declare
  told public.segments := segment;
  at_origin boolean := status in ('scheduled', 'delayed', 'boarding');
begin
  select
    case when at_origin then coalesce(alerted_dep, flight.departs_at) else segment.start_at end,
    coalesce(alerted_arr, flight.arrives_at)
  into told.start_at, told.end_at
  from private.flight_notes where flight_row_id = flight.id;

  if status in ('landed', 'cancelled') or not (
    private.far_apart(told.start_at, segment.start_at) or private.far_apart(told.end_at, segment.end_at)
    or (is_new and status in ('scheduled', 'delayed'))
  ) then
    return null;
  end if;
  update private.flight_notes set alerted_dep = segment.start_at, alerted_arr = segment.end_at
  where flight_row_id = flight.id;
  return private.describe_time_change(told, segment);
end $$;

create function private.describe_move(noun text, before text, after text) returns text
language sql immutable set search_path = '' as $$
  select noun || ' changed from ' || before || ' to ' || nullif(after, before) || '.'
$$;

-- All that one reading or one save changed makes one alert.
create function private.alert_flight(
  flight public.flight_rows, segment public.segments, before public.flight_statuses, after public.flight_statuses
) returns void
language plpgsql set search_path = '' as $$
declare
  is_new boolean := after.status <> coalesce(before.status, 'scheduled');
  news text := concat_ws(' ',
    case when is_new then case after.status when 'scheduled' then 'No longer ' || case before.status
      when 'delayed' then 'delayed' else 'shown as ' || before.status end else initcap(after.status) end || '.' end,
    private.take_time_news(flight, segment, after.status, is_new),
    case when after.status <> 'cancelled' then nullif(concat_ws(' ',
      private.describe_move('Terminal', before.terminal, after.terminal),
      case when before.gate is null then 'Gate ' || after.gate || '.' end,
      private.describe_move('Gate', before.gate, after.gate),
      private.describe_move('Arrival terminal', before.arrival_terminal, after.arrival_terminal)), '') end);
  message text;
begin
  if news = '' then
    return;
  end if;
  select format('%s %s to %s: %s', flight.carrier, flight.number, city, news) into message
  from public.airports where iata = flight.destination;
  perform private.raise_alert(flight.client_id, 'flight', message, trip_id => flight.trip_id, segment_id => segment.id);
  if is_new and after.status in ('cancelled', 'diverted') and not after.by_advisor then
    perform private.raise_alert(
      flight.advisor_id, 'flight', (select name from public.users where id = flight.client_id) || ', ' || message,
      trip_id => flight.trip_id, segment_id => segment.id);
  end if;
end $$;

-- Stores a status, moves the segment to its estimates and alerts. The segment's version stays, so no edit goes stale.
create function private.store_flight_status(
  flight public.flight_rows, before public.flight_statuses, live public.flight_statuses
) returns void
language plpgsql set search_path = '' as $$
declare
  leaves timestamptz := coalesce(live.est_dep, flight.departs_at);
  -- Without an arrival estimate that can still hold, the flight takes as long as scheduled.
  lands timestamptz := case when live.est_arr > leaves then live.est_arr
    else leaves + make_interval(secs => extract(epoch from flight.arrives_at - flight.departs_at)) end;
  segment public.segments;
begin
  live.status := private.judge_delay(live, flight);
  insert into private.flight_notes (flight_row_id) values (flight.id) on conflict do nothing;
  insert into public.flight_statuses
  values (flight.id, flight.trip_id, flight.client_id, flight.advisor_id, live.status, live.gate, live.terminal,
    live.arrival_terminal, live.est_dep, live.est_arr, live.by_advisor, now())
  on conflict (flight_row_id) do update
  set status = live.status, gate = live.gate, terminal = live.terminal, arrival_terminal = live.arrival_terminal,
    est_dep = live.est_dep, est_arr = live.est_arr, by_advisor = live.by_advisor, updated_at = now();

  update public.segments set start_at = leaves, end_at = lands
  where id = flight.segment_id and (start_at, end_at) <> (leaves, lands);
  if found then
    perform private.settle_status(flight.trip_id);
  end if;
  select * into segment from public.segments where id = flight.segment_id;
  perform private.alert_flight(flight, segment, before, live);
end $$;

grant select on public.flight_statuses to authenticated, service_role;
grant execute on function private.flight_statuses_json to authenticated;
