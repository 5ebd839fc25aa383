-- What every flight row has. Its times are read apart, since only a segment's row needs them.
create function private.read_flight_row(input json, currency public.currencies) returns public.flight_rows
language plpgsql set search_path = '' as $$
declare
  flight public.flight_rows;
begin
  flight.carrier := coalesce(input ->> 'carrier', '');
  if flight.carrier !~ '^[A-Z0-9]{2}$' then
    perform private.refuse(400, 'An airline code is two capital letters or digits, such as BA.', 'flight.carrier');
  end if;
  flight.number := ltrim(input ->> 'number', '0');
  if coalesce(input ->> 'number', '') !~ '^[0-9]{1,4}$' or flight.number = '' then
    perform private.refuse(400, 'A flight number is 1 to 4 digits, from 1 to 9999.', 'flight.number');
  end if;

  flight.date := private.read_date(input ->> 'date', 'flight.date', 'the date of the flight');
  flight.origin := (private.read_airport(input ->> 'origin', 'flight.origin', 'the origin airport')).iata;
  flight.destination :=
    (private.read_airport(input ->> 'destination', 'flight.destination', 'the destination airport')).iata;
  if flight.origin = flight.destination then
    perform private.refuse(400, 'The origin and destination must differ.', 'flight.destination');
  end if;

  flight.cabin :=
    private.read_choice(input ->> 'cabin', 'flight.cabin', 'a cabin', '{economy,premium,business,first}');
  flight.fare :=
    private.required(private.read_amount(input ->> 'fare', currency, 'flight.fare'), 'flight.fare', 'the fare');
  return flight;
end $$;

create function private.read_flight_times(input json, untimed public.flight_rows) returns public.flight_rows
language plpgsql set search_path = '' as $$
declare
  flight public.flight_rows := untimed;
  origin_tz text := (select tz from public.airports where iata = flight.origin);
  destination_tz text := (select tz from public.airports where iata = flight.destination);
begin
  flight.departs_at := private.required(
    private.read_instant(input ->> 'departs_at', origin_tz, 'flight.departsAt'),
    'flight.departsAt', 'the departure time');
  flight.arrives_at := private.required(
    private.read_instant(input ->> 'arrives_at', destination_tz, 'flight.arrivesAt'),
    'flight.arrivesAt', 'the arrival time');
  if flight.arrives_at <= flight.departs_at then
    perform private.refuse(400, 'The flight must arrive after it departs.', 'flight.arrivesAt');
  elsif flight.date <> private.local_time(flight.departs_at, origin_tz)::date then
    perform private.refuse(
      400, format('The date must be the day of departure at %s, which is %s.',
        flight.origin, private.wall_time(flight.departs_at, origin_tz)),
      'flight.date');
  end if;
  return flight;
end $$;

-- Whether two rows hold the same input, whoever they belong to.
create function private.same_flight(a public.flight_rows, b public.flight_rows) returns boolean
language sql immutable set search_path = '' as $$
  select (a.carrier, a.number, a.date, a.origin, a.destination, a.cabin, a.fare::text, a.departs_at, a.arrives_at)
    is not distinct from
    (b.carrier, b.number, b.date, b.origin, b.destination, b.cabin, b.fare::text, b.departs_at, b.arrives_at)
$$;

create function private.store_flight_row(segment public.segments, flight public.flight_rows) returns void
language plpgsql set search_path = '' as $$
begin
  if flight.carrier is null then
    delete from public.flight_rows where segment_id = segment.id;
    return;
  end if;
  insert into public.flight_rows (
    segment_id, trip_id, client_id, advisor_id,
    carrier, number, date, origin, destination, cabin, fare, departs_at, arrives_at)
  values (
    segment.id, segment.trip_id, segment.client_id, segment.advisor_id,
    flight.carrier, flight.number, flight.date, flight.origin, flight.destination, flight.cabin, flight.fare,
    flight.departs_at, flight.arrives_at)
  on conflict (segment_id) do update
  set carrier = flight.carrier, number = flight.number, date = flight.date, origin = flight.origin,
    destination = flight.destination, cabin = flight.cabin, fare = flight.fare,
    departs_at = flight.departs_at, arrives_at = flight.arrives_at;
end $$;

-- Null when there is none. A commission is part of the price, so it cannot exceed it.
create function private.read_commission(input text, price numeric, currency public.currencies, field text)
returns numeric
language plpgsql set search_path = '' as $$
declare
  commission numeric := private.read_amount(input, currency, field);
begin
  if commission > coalesce(price, 0) then
    perform private.refuse(400, 'The commission is part of the price, so it cannot be more.', field);
  end if;
  return commission;
end $$;

-- "€18,440.00" or "CHF 1,250.00", as formatAmount in src/utils/money.js writes it.
create function private.format_amount(amount numeric, currency text) returns text
language sql stable set search_path = '' as $$
  select coalesce(
      '{"EUR": "€", "GBP": "£", "USD": "$", "JPY": "¥", "INR": "₹", "KRW": "₩", "THB": "฿", "ILS": "₪"}'::json ->> code,
      code || U&'\00A0')
    || to_char(amount, 'FM999,999,999,999,990' || rtrim('.' || repeat('0', places), '.'))
  from public.currencies where code = currency
$$;
