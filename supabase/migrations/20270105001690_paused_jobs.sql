-- A job that lacks a setting would otherwise be started, and fail, at every tick for as long as it has work.
create table private.paused_jobs (
  job text primary key,
  until timestamptz not null
);

create function public.pause_job(job text) returns json
language sql security definer set search_path = '' as $$
  insert into private.paused_jobs values (job, now() + interval '15 minutes')
  on conflict on constraint paused_jobs_pkey do update set until = excluded.until
  returning to_json(until)
$$;

-- Whether it was started.
create function private.start_unless_paused(job text) returns boolean
language plpgsql set search_path = '' as $$
begin
  if exists (select from private.paused_jobs p where p.job = start_unless_paused.job and p.until > now()) then
    return false;
  end if;
  perform private.call_server(job);
  return true;
end $$;

grant execute on function public.pause_job to service_role;
