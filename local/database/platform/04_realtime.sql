create publication supabase_realtime;

-- Hosted Realtime reads the write-ahead log. Here a trigger on each published table fills a queue.
create schema realtime;

create table realtime.changes (
  id bigint generated always as identity primary key,
  relation text not null,
  type text not null,
  record json not null,
  commit_timestamp timestamptz not null default clock_timestamp()
);

create function realtime.capture() returns trigger language plpgsql security definer set search_path = '' as $$
begin
  insert into realtime.changes (relation, type, record)
  values (tg_table_schema || '.' || tg_table_name, tg_op, to_json(new));
  notify realtime_changes;
  return null;
end $$;

create function realtime.follow_publication() returns void language plpgsql set search_path = '' as $$
declare
  relation text;
begin
  for relation in select tgrelid::regclass::text from pg_trigger where tgname = 'realtime_capture' loop
    execute format('drop trigger realtime_capture on %s', relation);
  end loop;
  for relation in
    select format('%I.%I', schemaname, tablename) from pg_publication_tables where pubname = 'supabase_realtime'
  loop
    execute format(
      'create trigger realtime_capture after insert or update on %s for each row execute function realtime.capture()',
      relation
    );
  end loop;
end $$;

revoke all on all functions in schema realtime from public;
