create table public.users (
  id text primary key, -- The Firebase uid.
  role text not null check (role in ('client', 'advisor')),
  name text not null,
  email text not null unique check (email = lower(email)),
  phone text,
  advisor_id text references public.users on update cascade,
  hide_commissions boolean not null default false,
  previous_id text, -- The id before the last change of address, by which a repeat of that change is known.
  created_at timestamptz not null default now(),
  check ((role = 'client') = (advisor_id is not null))
);
create index on public.users (advisor_id);

create table private.firebase_project (
  only_row boolean primary key default true check (only_row),
  project_id text not null
);

create function public.set_firebase_project(project_id text) returns json
language sql security definer set search_path = '' as $$
  insert into private.firebase_project (project_id)
  values (private.read_required_text(set_firebase_project.project_id, 'projectId', 'the project id'))
  on conflict (only_row) do update set project_id = excluded.project_id
  returning to_json(project_id)
$$;

-- Null unless the token is our project's and has a User row. Every Firebase project signs with the same
-- keys, so a valid signature alone proves nothing.
create function private.caller_id() returns text
language plpgsql stable security definer set search_path = '' as $$
declare
  claims jsonb := auth.jwt();
begin
  return (
    select u.id
    from public.users u, private.firebase_project p
    where u.id = claims ->> 'sub'
      and p.only_row
      and claims ->> 'aud' = p.project_id
      and claims ->> 'iss' = 'https://securetoken.google.com/' || p.project_id
  );
end $$;

create function private.require_advisor() returns text
language plpgsql set search_path = '' as $$
declare
  advisor_id text := (select id from public.users where id = (select private.caller_id()) and role = 'advisor');
begin
  if advisor_id is null then
    perform private.refuse(403, 'Only an advisor can do this.');
  end if;
  return advisor_id;
end $$;

alter table public.users enable row level security;
create policy "oneself and one's clients" on public.users for select to authenticated
  using (id = (select private.caller_id()) or advisor_id = (select private.caller_id()));

create function private.person_json(person public.users) returns json
language sql stable set search_path = '' as $$
  select json_build_object('id', person.id, 'name', person.name, 'email', person.email, 'phone', person.phone)
$$;

create function public.my_account() returns json
language sql stable security definer set search_path = '' as $$
  select json_build_object(
    'user', json_build_object(
      'id', u.id, 'role', u.role, 'name', u.name, 'email', u.email, 'phone', u.phone,
      'advisor_id', u.advisor_id, 'hide_commissions', u.hide_commissions),
    'advisor', (select private.person_json(a) from public.users a where a.id = u.advisor_id))
  from public.users u
  where u.id = (select private.caller_id())
$$;

create function public.update_my_account(phone text, hide_commissions boolean) returns json
language plpgsql security definer set search_path = '' as $$
begin
  update public.users u
  set phone = private.read_phone(update_my_account.phone, 'phone'),
    hide_commissions = u.role = 'advisor' and coalesce(update_my_account.hide_commissions, u.hide_commissions)
  where u.id = (select private.caller_id());
  if not found then
    perform private.refuse(403, 'There is no account for this sign-in.');
  end if;
  return public.my_account();
end $$;

create function public.list_clients() returns json
language sql stable set search_path = '' as $$
  select coalesce(json_agg(client order by lower(client.name), client.id), '[]')
  from (select id, name, email, phone from public.users where advisor_id = (select private.caller_id())) client
$$;

grant select on public.users to authenticated, service_role;
grant execute on function private.caller_id, public.update_my_account, public.list_clients to authenticated;
-- A Firebase account that the server did not make has no role claim, so it asks as anon and is told null.
grant execute on function public.my_account to anon, authenticated;
grant execute on function public.set_firebase_project to service_role;
