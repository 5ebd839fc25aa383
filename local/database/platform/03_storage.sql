-- A Firebase id is not a uuid.
alter table storage.buckets alter owner type text;
alter table storage.objects alter owner type text;

grant usage on schema storage to anon, authenticated, service_role;
grant all on storage.buckets, storage.objects to anon, authenticated, service_role;

create table local.files (
  bucket text,
  key text,
  content bytea not null,
  metadata json not null,
  primary key (bucket, key)
);
