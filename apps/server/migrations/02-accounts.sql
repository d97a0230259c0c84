create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique, -- null once the account is deleted
  role text not null default 'customer' check (role in ('customer', 'staff')),
  "workshopId" uuid references workshops,
  "formerWorkshopIds" uuid[] not null default '{}', -- whose documents may bear their name
  "isDriver" boolean not null default false,
  "isManager" boolean not null default false,
  language text not null check (language in ('da', 'en', 'de')),
  name text,
  phone text,
  country text not null default 'dk' check (country in ('dk', 'de')),
  "createdAt" timestamptz not null,
  check ((role = 'staff') = ("workshopId" is not null)),
  check (role = 'staff' or not ("isDriver" or "isManager"))
);
create index on users ("workshopId") where "workshopId" is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references users,
  "expiresAt" timestamptz not null
);
create index on sessions ("userId");

-- In the next three tables, addresses, devices and codes are keyed hashes.
create table known_devices (
  "userId" uuid not null references users,
  device bytea not null,
  primary key ("userId", device)
);

create table sign_in_codes (
  id bigint generated always as identity primary key,
  allowance bytea not null, -- an e-mail address, or an address on a device known to it
  network bytea not null,
  code bytea, -- null if it could not be sent
  used boolean not null default false,
  "createdAt" timestamptz not null
);
create index on sign_in_codes (allowance, id);
create index on sign_in_codes (network, "createdAt");

create table wrong_tries (
  "codeId" bigint not null references sign_in_codes on delete cascade,
  at timestamptz not null
);
create index on wrong_tries ("codeId");

create table idempotency_keys (
  "userId" uuid not null,
  key text not null,
  fingerprint bytea not null,
  status smallint not null,
  body text,
  "createdAt" timestamptz not null,
  primary key ("userId", key)
) with (toast_tuple_target = 8160); -- compressing each answer would cost more than a week of them

create table photos (
  id uuid primary key default gen_random_uuid(),
  "ownerId" uuid not null references users,
  "createdAt" timestamptz not null
);
create index on photos ("ownerId");

create table bikes (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "ownerId" uuid not null references users,
  label text not null,
  type text not null,
  brand text,
  "photoId" uuid references photos on delete set null
);
create index on bikes ("ownerId", sequence);

create table addresses (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "ownerId" uuid not null references users,
  line text not null,
  "postalCode" text not null,
  city text not null,
  country text not null,
  lat float8 not null,
  lng float8 not null,
  "placedBy" text not null,
  "accessNotes" text
);
create index on addresses ("ownerId", sequence);
