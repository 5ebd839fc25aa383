do $$
begin
  if to_regnamespace('net') is null then
    create extension pg_net with schema extensions;
  end if;
end $$;

-- Tells the database where the server function is, and the secret that its job routes ask for.
create function public.set_server(url text, job_secret text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  server text := json_build_object(
    'url', rtrim(private.required(nullif(url, ''), 'url', 'the address'), '/'),
    'secret', private.required(nullif(job_secret, ''), 'jobSecret', 'the job secret'));
begin
  perform vault.update_secret(id, server) from vault.secrets where name = 'itinerary_server';
  if not found then
    perform vault.create_secret(server, 'itinerary_server');
  end if;
  return to_json(url);
end $$;

-- Starts a job that needs a provider. The request leaves when the transaction commits, and may be lost,
-- so every job also has a schedule.
create function private.call_server(job text) returns void
language sql security definer set search_path = '' as $$
  select net.http_post(
    url := (server ->> 'url') || '/jobs/' || job,
    headers := jsonb_build_object('Content-Type', 'application/json', 'Authorization', 'Bearer ' || (server ->> 'secret')),
    timeout_milliseconds := 150000)
  from (select decrypted_secret::json as server from vault.decrypted_secrets where name = 'itinerary_server') setting
$$;

grant execute on function public.set_server to service_role;
