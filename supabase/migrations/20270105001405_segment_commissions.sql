create function private.commission_of(segment_id uuid) returns numeric
language plpgsql stable set search_path = '' as $$
begin
  return (select c.amount from public.segment_commissions c where c.segment_id = commission_of.segment_id);
end $$;

-- An input that does not mention the commission keeps the stored one.
create function private.read_segment_commission(input json, segment public.segments) returns numeric
language plpgsql set search_path = '' as $$
declare
  typed text := case when input -> 'commission' is null
    then private.commission_of(segment.id)::text else input ->> 'commission' end;
begin
  if typed is null then
    return null;
  end if;
  return private.read_commission(typed, segment.price, private.read_currency(segment.currency), 'commission');
end $$;

create function private.store_commission(segment public.segments, amount numeric) returns void
language plpgsql set search_path = '' as $$
begin
  if amount is null then
    delete from public.segment_commissions where segment_id = segment.id;
    return;
  end if;
  insert into public.segment_commissions (segment_id, advisor_id, amount) values (segment.id, segment.advisor_id, amount)
  on conflict (segment_id) do update set amount = excluded.amount;
end $$;
