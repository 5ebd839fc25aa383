-- pg_net's interface. local/supabase/net.js sends each request once its transaction has committed.
create schema net;

create table net.http_request_queue (
  id bigint generated always as identity primary key,
  method text not null,
  url text not null,
  params jsonb,
  headers jsonb,
  body text,
  timeout_milliseconds int not null
);

create table net._http_response (
  id bigint primary key,
  status_code int,
  content_type text,
  headers jsonb,
  content text,
  timed_out boolean,
  error_msg text,
  created timestamptz not null default now()
);

create function net.enqueue(method text, url text, params jsonb, headers jsonb, body text, timeout int)
returns bigint language sql as $$
  notify net_requests;
  insert into net.http_request_queue (method, url, params, headers, body, timeout_milliseconds)
  values ($1, $2, $3, $4, $5, $6)
  returning id;
$$;

create function net.http_get(
  url text, params jsonb default '{}', headers jsonb default '{}', timeout_milliseconds int default 5000
) returns bigint language sql
return net.enqueue('GET', url, params, headers, null, timeout_milliseconds);

create function net.http_post(
  url text, body jsonb default '{}', params jsonb default '{}', headers jsonb default '{}',
  timeout_milliseconds int default 5000
) returns bigint language sql
return net.enqueue(
  'POST', url, params, '{"Content-Type": "application/json"}' || headers, body::text, timeout_milliseconds
);

revoke all on all functions in schema net from public;
