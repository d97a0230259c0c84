-- Columns are named as the API's fields, so rows need no mapping.

-- Writes a time inside JSON as the API does.
create function iso(instant timestamptz) returns text language sql stable
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- A stereographic projection about 52.5° N, 10.5° E. It keeps circles round, so an index on it
-- gives the nearest first; in plain degrees, a kilometre east would count for 1.8 north.
create function on_map(lat float8, lng float8) returns point language sql immutable
return point(
  cosd(lat) * sind(lng - 10.5),
  cosd(52.5) * sind(lat) - sind(52.5) * cosd(lat) * cosd(lng - 10.5)
) / point(1.000001 + sind(52.5) * sind(lat) + cosd(52.5) * cosd(lat) * cosd(lng - 10.5), 0);

create table postcodes (
  country text not null,
  code text not null,
  place text not null,
  state text,
  lat float8 not null,
  lng float8 not null,
  primary key (country, code)
);
create index on postcodes using gist (on_map(lat, lng));

create table workshops (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  phone text not null,
  skills text[] not null,
  address text not null,
  "postalCode" text not null,
  city text not null,
  country text not null check (country in ('dk', 'de')),
  lat float8 not null,
  lng float8 not null,
  "pickupRadiusKm" float8 not null check ("pickupRadiusKm" >= 0),
  "returnFeeOre" integer not null default 25000,
  "openingHours" text not null, -- OpenStreetMap's notation
  "closedDates" text[] not null default '{}',
  "pickupsPerWindow" integer check ("pickupsPerWindow" > 0), -- null: no cap
  "pickupsPaused" boolean not null default false,
  "searchPaused" boolean not null default false,
  "vatNumber" text,
  "vatPercent" float8 not null,
  insurance jsonb,
  "paymentAccountId" text,
  "paymentAccountReady" boolean not null default false,
  active boolean not null default true
);
create index on workshops using gist (on_map(lat, lng));
