-- Roles belong to the whole server, so another database may have made them, or be making them now.
do $$
declare
  definition text;
begin
  foreach definition in array array['anon', 'authenticated', 'service_role bypassrls'] loop
    begin
      execute format('create role %s nologin noinherit', definition);
    exception when duplicate_object or unique_violation then
      null;
    end;
  end loop;
end $$;

create schema extensions;
create extension pgcrypto with schema extensions;
create extension "uuid-ossp" with schema extensions;

grant usage on schema public, auth, extensions to anon, authenticated, service_role;

-- Hosted Supabase opens whatever is created in public. Doing the same makes a forgotten revoke show here.
alter default privileges in schema public grant all on tables to anon, authenticated, service_role;
alter default privileges in schema public grant all on sequences to anon, authenticated, service_role;
alter default privileges in schema public grant all on functions to anon, authenticated, service_role;

-- Lite's versions read settings that PostgREST no longer sets.
create or replace function auth.jwt() returns jsonb language sql stable
return nullif(current_setting('request.jwt.claims', true), '')::jsonb;
create or replace function auth.uid() returns uuid language sql stable return (auth.jwt() ->> 'sub')::uuid;
create or replace function auth.role() returns text language sql stable return auth.jwt() ->> 'role';
create or replace function auth.email() returns text language sql stable return auth.jwt() ->> 'email';
