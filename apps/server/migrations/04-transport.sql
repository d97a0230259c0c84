-- One attempt to carry a bicycle. A failed attempt is followed by a new leg.
create table legs (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "orderId" uuid not null references orders on delete cascade,
  kind text not null check (kind in ('pickup', 'return')),
  state text not null default 'scheduled',
  "driverId" uuid not null references users,
  start timestamptz not null,
  "end" timestamptz not null check ("end" > start),
  "setOutAt" timestamptz,
  "endedAt" timestamptz
);
create index on legs ("orderId");
create index on legs ("driverId", start);
create unique index one_active_leg on legs ("orderId") where state in ('scheduled', 'under_way');
