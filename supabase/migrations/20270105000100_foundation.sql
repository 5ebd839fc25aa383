-- Nothing made from here on can be reached through the API until it is granted by name.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on tables from anon, authenticated, service_role;
alter default privileges in schema public revoke all on sequences from anon, authenticated, service_role;
alter default privileges in schema public revoke all on functions from anon, authenticated, service_role;
grant usage on schema public to anon, authenticated, service_role;

-- The API does not serve this schema. Policies and read functions call a few helpers in it as the user.
create schema private;
grant usage on schema private to authenticated;

do $$
begin
  if to_regnamespace('cron') is null then
    create extension pg_cron with schema pg_catalog;
  end if;
end $$;

-- The API answers SQLSTATE PTnnn with HTTP status nnn. The app shows the message beside the field.
create function private.refuse(status int, message text, field text default null) returns void
language plpgsql set search_path = '' as $$
begin
  if field is null then
    raise exception using errcode = 'PT' || status, message = message;
  end if;
  raise exception using errcode = 'PT' || status, message = message, hint = field;
end $$;

-- The figures of src/utils/limits.js and src/utils/time.js. To move one, replace this function.
create function private.limit_for(name text) returns int
language sql immutable set search_path = '' as $$
  select case name
    when 'segmentsPerTrip' then 2000
    when 'title' then 200
    when 'note' then 10000
    when 'address' then 500
    when 'contactsPerSegment' then 10
    when 'tripDays' then 731
    when 'linesPerInvoice' then 200
    when 'message' then 10000
    when 'imageBytes' then 10000000
    when 'question' then 1000
    when 'questionsPerHour' then 60
    when 'firstYear' then 2022
    when 'lastYear' then 2031
  end
$$;

create function private.with_commas(amount int) returns text
language sql immutable set search_path = '' as $$
  select to_char(amount, 'FM999,999,999')
$$;
