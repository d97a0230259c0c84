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
  "endedAt" timestamptz,
  -- The van's newest position, kept only on the leg that it is driving to.
  van jsonb check (van is null or state = 'under_way')
);
create index on legs ("orderId");
create index on legs ("driverId", "end");
create index on legs ("driverId", "endedAt");
create index on legs ("driverId") where state in ('scheduled', 'under_way');
create unique index one_active_leg on legs ("orderId") where state in ('scheduled', 'under_way');

-- All that drivers have said about their legs, also what came too late to change the order.
create table driver_reports (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "legId" uuid not null references legs on delete cascade,
  "reporterId" uuid not null references users,
  kind text not null check (kind in ('set_out', 'handed_over', 'nobody_home')),
  outcome text not null check (outcome in ('recorded', 'already_done', 'refused')),
  "photoId" uuid references photos on delete set null,
  note text,
  "occurredAt" timestamptz not null,
  at timestamptz not null,
  unique ("legId", "reporterId", kind)
);

-- One for each leg whose reports were refused. It is on the board until it is settled.
create table refused_handovers (
  id uuid primary key default gen_random_uuid(),
  "legId" uuid not null unique references legs on delete cascade,
  "orderId" uuid not null references orders on delete cascade,
  "reportId" uuid not null references driver_reports on delete cascade,
  settlement text check (settlement in ('back_with_owner', 'order_goes_on')),
  "settledBy" uuid references users,
  "settledAt" timestamptz
);
create index on refused_handovers ("orderId") where settlement is null;

create table damage_reports (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "orderId" uuid not null references orders on delete cascade,
  "legId" uuid not null references legs on delete cascade,
  description text not null,
  photos uuid[] not null,
  answer text,
  "createdAt" timestamptz not null
);
create index on damage_reports ("orderId");
create index on damage_reports (sequence) where answer is null;
