-- ISO 4217 as the currency-codes package lists it, less metals, funds and units of account.
create table public.currencies (
  code text primary key,
  places int not null
);

insert into public.currencies (code, places)
select regexp_split_to_table(codes, '\s+'), places
from (values
  (0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'),
  (2, 'AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
    CDF CHF CNY COP CRC CUC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ
    GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA
    MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR
    RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD
    TWD TZS UAH USD UYU UZS VED VES WST XCD YER ZAR ZMW ZWG'),
  (3, 'BHD IQD JOD KWD LYD OMR TND')
) listed (places, codes);

alter table public.currencies enable row level security;
create policy "anyone with an account" on public.currencies for select to authenticated
  using ((select private.caller_id()) is not null);
grant select on public.currencies to authenticated, service_role;

create function private.read_currency(input text) returns public.currencies
language plpgsql set search_path = '' as $$
declare
  currency public.currencies;
begin
  perform private.required(nullif(input, ''), 'currency', 'a currency');
  select * into currency from public.currencies where code = input;
  if not found then
    perform private.refuse(400, format('“%s” is not a currency.', left(input, 40)), 'currency');
  end if;
  return currency;
end $$;

-- The result carries the currency's own number of places, so it prints as "8400.00" or "620000".
create function private.read_amount(input text, currency public.currencies, field text) returns numeric
language plpgsql set search_path = '' as $$
begin
  if input !~ '^-?[0-9]+(\.[0-9]+)?$' or length(input) > 40 then
    perform private.refuse(400, format('“%s” is not an amount.', left(input, 40)), field);
  elsif input::numeric < 0 then
    perform private.refuse(400, 'The amount cannot be negative.', field);
  elsif input::numeric >= 1e12 then
    -- With three places that is 15 digits, the most that a JSON number holds exactly.
    perform private.refuse(400, 'The amount is too large.', field);
  elsif min_scale(input::numeric) > currency.places then
    perform private.refuse(
      400, format('%s has %s decimal places.', currency.code, replace(currency.places::text, '0', 'no')), field);
  end if;
  return round(input::numeric, currency.places);
end $$;
