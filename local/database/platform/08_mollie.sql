-- The Mollie simulator's customers, mandates and payments.
create table local.mollie (
  id text primary key,
  position bigint generated always as identity,
  record json not null
);
