create table prices (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "workshopId" uuid not null references workshops,
  names jsonb not null, -- by language; null where the manager left one out
  "amountOre" integer not null check ("amountOre" between 1 and 10000000)
);
create index on prices ("workshopId", sequence);

-- By address, because the person may have no account yet.
create table invitations (
  id uuid primary key default gen_random_uuid(),
  "workshopId" uuid not null references workshops,
  email text not null,
  role text not null check (role in ('driver', 'staff', 'manager')),
  "expiresAt" timestamptz not null,
  unique ("workshopId", email)
);
create index on invitations (email);
