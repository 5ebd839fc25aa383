-- The messages that the Firebase Cloud Messaging simulator has accepted.
create table local.fcm_messages (
  id bigint generated always as identity primary key,
  token text not null,
  message json not null,
  received_at timestamptz not null
);
create index on local.fcm_messages (token);
