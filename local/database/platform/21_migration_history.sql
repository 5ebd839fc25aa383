-- Where the Supabase CLI records the migrations that it has pushed.
create schema supabase_migrations;

create view supabase_migrations.schema_migrations as
select substring(name from '\d+') as version from local.migrations where name like 'supabase/%';
