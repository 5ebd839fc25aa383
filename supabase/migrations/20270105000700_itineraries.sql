create table public.trips (
  id uuid primary key,
  client_id text not null references public.users on update cascade,
  advisor_id text not null references public.users on update cascade,
  title text not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  destination_airport text not null references public.airports,
  destination_city text not null,
  destination_tz text not null,
  status text not null default 'draft' check (status in ('draft', 'active', 'completed', 'cancelled')),
  shared boolean not null default false, -- Whether the client can see it. Status cannot tell, once cancelled.
  version int not null default 1,
  edited boolean not null default false, -- See private.check_version.
  revision int not null default 1,
  revised_in bigint not null default txid_current(),
  created_at timestamptz not null default now(),
  unique (id, client_id, advisor_id),
  check (status = 'cancelled' or shared = (status <> 'draft'))
);
create index on public.trips (client_id);
create index on public.trips (advisor_id);
create index on public.trips (end_date) where status = 'active';

-- Rows under a trip repeat its owners, so that their policies need no join. The foreign key keeps them equal.
create table public.segments (
  id uuid primary key,
  trip_id uuid not null,
  client_id text not null,
  advisor_id text not null,
  type text not null check (type in ('flight', 'hotel', 'cruise', 'transfer', 'tour', 'dining')),
  state text not null check (state in ('proposed', 'booked', 'cancelled')),
  start_at timestamptz not null,
  end_at timestamptz check (end_at >= start_at),
  local_tz text not null,
  end_tz text,
  title text not null,
  supplier text,
  contacts jsonb not null default '[]',
  confirmation_no text,
  address text,
  drop_off_address text,
  lat double precision,
  lng double precision,
  notes text,
  price numeric check (price >= 0),
  currency text not null references public.currencies,
  proposal_id uuid,
  shared boolean not null default true, -- False until its proposal is sent.
  on_timeline boolean not null default true, -- False once its proposal has ended unapproved.
  version int not null default 1,
  edited boolean not null default false,
  check (state = 'proposed' or (shared and on_timeline)),
  foreign key (trip_id, client_id, advisor_id) references public.trips (id, client_id, advisor_id)
    on update cascade on delete cascade
);
create index on public.segments (trip_id, start_at, id);

-- A flight row keeps the schedule, while its segment's times may follow estimates.
create table public.flight_rows (
  id uuid primary key default gen_random_uuid(),
  segment_id uuid unique references public.segments on delete cascade,
  trip_id uuid not null,
  client_id text not null,
  advisor_id text not null,
  carrier text not null check (carrier ~ '^[A-Z0-9]{2}$'),
  number text not null check (number ~ '^[1-9][0-9]{0,3}$'),
  date date not null,
  origin text not null references public.airports,
  destination text not null references public.airports check (destination <> origin),
  cabin text not null check (cabin in ('economy', 'premium', 'business', 'first')),
  fare numeric not null check (fare >= 0),
  departs_at timestamptz,
  arrives_at timestamptz check (arrives_at > departs_at),
  check (segment_id is null or (departs_at, arrives_at) is not null),
  foreign key (trip_id, client_id, advisor_id) references public.trips (id, client_id, advisor_id)
    on update cascade on delete cascade
);
create index on public.flight_rows (trip_id);

create table public.drivers (
  segment_id uuid primary key references public.segments on delete cascade,
  trip_id uuid not null,
  client_id text not null,
  advisor_id text not null,
  name text not null,
  phone text not null,
  vehicle text,
  foreign key (trip_id, client_id, advisor_id) references public.trips (id, client_id, advisor_id)
    on update cascade on delete cascade
);
create index on public.drivers (trip_id);

alter table public.trips enable row level security;
alter table public.segments enable row level security;
alter table public.flight_rows enable row level security;
alter table public.drivers enable row level security;

create policy "its advisor, and its client once shared" on public.trips for select to authenticated
  using (advisor_id = (select private.caller_id()) or (shared and client_id = (select private.caller_id())));
-- A trip is shared no later than its first segment.
create policy "its advisor, and its client once shared" on public.segments for select to authenticated
  using (advisor_id = (select private.caller_id()) or (shared and client_id = (select private.caller_id())));
-- As a value rather than `exists`, which the planner may turn into a scan of every segment.
create policy "whoever sees its segment" on public.flight_rows for select to authenticated
  using (advisor_id = (select private.caller_id()) or (client_id = (select private.caller_id())
    and (segment_id is null or (select s.shared from public.segments s where s.id = segment_id))));
create policy "whoever sees its segment" on public.drivers for select to authenticated
  using (advisor_id = (select private.caller_id()) or (client_id = (select private.caller_id())
    and (select s.shared from public.segments s where s.id = segment_id)));

-- Devices watch `revision` alone, so triggers raise it, whoever writes: once a transaction.
create function private.raise_revision() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.revision := old.revision + 1;
  new.revised_in := txid_current();
  return new;
end $$;

create trigger raise_revision before update on public.trips
  for each row when (old.revised_in <> txid_current()) execute function private.raise_revision();

create function private.revise_trips() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.trips set revised_in = txid_current()
  where id = any (array(select distinct trip_id from changed)) and revised_in <> txid_current();
  return null;
end $$;

-- For a table with a trip_id whose rows show in get_itinerary.
create procedure private.revise_trips_with(child regclass)
language plpgsql set search_path = '' as $$
declare
  event text;
begin
  foreach event in array array['insert', 'update', 'delete'] loop
    execute format(
      'create trigger revise_trips_on_%1$s after %1$s on %2$s referencing %3$s table as changed
       for each statement execute function private.revise_trips()',
      event, child, case event when 'delete' then 'old' else 'new' end);
  end loop;
end $$;

call private.revise_trips_with('public.segments');
call private.revise_trips_with('public.flight_rows');
call private.revise_trips_with('public.drivers');

alter publication supabase_realtime add table public.trips;

-- A trip as the app receives it.
create view private.trip_summaries with (security_invoker = true) as
select id, client_id, advisor_id, title, start_date, end_date, destination_airport, destination_city,
  destination_tz, status, version, revision
from public.trips;

-- Reads return one value, which the API's 1,000-row cap does not cut short.
create function public.list_trips() returns json
language sql stable set search_path = '' as $$
  select coalesce(json_agg(trip order by trip.start_date, trip.id), '[]') from private.trip_summaries trip
$$;

-- Flat arrays of `json` take a third of the time of nested `jsonb`.
create function public.get_itinerary(trip_id uuid) returns json
language plpgsql stable set search_path = '' as $$
declare
  trip json := (select to_json(t) from private.trip_summaries t where t.id = get_itinerary.trip_id);
begin
  if trip is null then
    perform private.refuse(404, 'This trip could not be found.');
  end if;
  return json_build_object(
    'trip', trip,
    'segments', (
      select coalesce(json_agg(segment), '[]')
      from (
        select s.id, s.trip_id, s.type, s.state, s.start_at, s.end_at, s.local_tz, s.end_tz, s.title, s.supplier,
          s.contacts, s.confirmation_no, s.address, s.drop_off_address, s.lat, s.lng, s.notes, s.price::text,
          s.currency, s.proposal_id, s.version
        from public.segments s
        where s.trip_id = get_itinerary.trip_id and s.on_timeline
        order by s.start_at, s.id
      ) segment),
    'open_proposals', (
      select coalesce(json_agg(proposal), '[]')
      from (
        select p.id, p.title, p.state, p.currency, p.total::text, p.expires_at
        from public.proposals p
        where p.trip_id = get_itinerary.trip_id and p.closed_at is null
        order by p.created_at, p.id
      ) proposal),
    'advisor_only', (
      select coalesce(json_agg(extra), '[]')
      from (
        select c.segment_id, c.amount::text as commission
        from public.segments s
        join public.segment_commissions c on c.segment_id = s.id
        where s.trip_id = get_itinerary.trip_id and trip ->> 'advisor_id' = (select private.caller_id())
        order by c.segment_id
      ) extra),
    'flight_rows', (
      select coalesce(json_agg(flight), '[]')
      from (
        select f.id, f.segment_id, f.carrier, f.number, f.date, f.cabin, f.fare::text, f.departs_at, f.arrives_at,
          f.origin, o.city as origin_city, o.name as origin_name,
          f.destination, d.city as destination_city, d.name as destination_name
        from public.flight_rows f
        join public.airports o on o.iata = f.origin
        join public.airports d on d.iata = f.destination
        where f.trip_id = get_itinerary.trip_id and f.segment_id is not null
        order by f.segment_id
      ) flight),
    'flight_statuses', private.flight_statuses_json(get_itinerary.trip_id),
    'drivers', (
      select coalesce(json_agg(driver), '[]')
      from (
        select d.segment_id, d.name, d.phone, d.vehicle
        from public.drivers d
        where d.trip_id = get_itinerary.trip_id
        order by d.segment_id
      ) driver));
end $$;

grant select on public.trips, public.segments, public.flight_rows, public.drivers to authenticated, service_role;
grant select on private.trip_summaries to authenticated;
grant execute on function public.list_trips, public.get_itinerary, private.refuse to authenticated;
