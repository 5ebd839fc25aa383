-- What the stack keeps for itself. It lives beside the product's rows so that the two never part.
create table local.state (key text primary key, value json not null);

create table local.auth_accounts (id text primary key, record json not null);

create table local.auth_links (
  code text primary key,
  position bigint generated always as identity,
  record json not null,
  used boolean not null
);
