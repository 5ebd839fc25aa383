-- pg_cron's interface. local/supabase/cron.js runs the jobs.
create schema cron;

create table cron.job (
  jobid bigint generated always as identity primary key,
  jobname text unique,
  schedule text not null,
  command text not null,
  active boolean not null default true
);

create table cron.job_run_details (
  runid bigint generated always as identity primary key,
  jobid bigint not null,
  command text not null,
  status text not null,
  return_message text,
  start_time timestamptz not null,
  end_time timestamptz not null default clock_timestamp()
);

create function cron.announce() returns trigger language plpgsql as $$
begin
  notify cron_jobs;
  return null;
end $$;

create trigger announce after insert or update or delete on cron.job execute function cron.announce();

create function cron.schedule(job_name text, schedule text, command text) returns bigint language plpgsql as $$
declare
  id bigint;
begin
  if schedule !~* '^(([1-9]|[1-5]\d) seconds?|@[a-z]+|\S+( +\S+){4})$' then
    raise invalid_parameter_value using
      message = 'invalid schedule: ' || schedule,
      hint = 'Use five cron fields, or 1 to 59 seconds.';
  end if;
  insert into cron.job (jobname, schedule, command) values ($1, $2, $3)
  on conflict (jobname) do update set schedule = excluded.schedule, command = excluded.command
  returning jobid into id;
  return id;
end $$;

create function cron.schedule(schedule text, command text) returns bigint language sql
return cron.schedule(null, schedule, command);

create function cron.unschedule(job_id bigint) returns boolean language plpgsql as $$
begin
  delete from cron.job where jobid = job_id;
  if not found then
    raise 'could not find valid entry for job';
  end if;
  return true;
end $$;

create function cron.unschedule(job_name text) returns boolean language sql
return cron.unschedule((select jobid from cron.job where jobname = job_name));

revoke all on all functions in schema cron from public;
