-- PENDING
create function private.flight_statuses_json(trip_id uuid) returns json
language sql stable set search_path = '' as $$
  select '[]'::json
$$;

grant execute on function private.flight_statuses_json to authenticated;
