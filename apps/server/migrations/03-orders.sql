-- Version 7, which starts with the time: new rows then fill one end of an index, not all its pages.
create function time_ordered_uuid() returns uuid language sql
return (lpad(to_hex((extract(epoch from clock_timestamp()) * 1000)::bigint), 12, '0')
  || '7' || substr(gen_random_uuid()::text, 16))::uuid;

-- An order keeps its own copies of bicycle, contact and addresses. The ids beside them are no
-- foreign keys, because the saved originals can be deleted.
create table orders (
  id uuid primary key default time_ordered_uuid(),
  number bigint generated always as identity (start with 1001) unique,
  "customerId" uuid not null references users,
  "workshopId" uuid not null references workshops,
  "bikeId" uuid not null,
  bike jsonb not null,
  contact jsonb not null,
  fault text not null,
  handover text not null check (handover in ('pickup', 'self_dropoff')),
  "pickupAddressId" uuid,
  "pickupAddress" jsonb,
  "pickupWindowStart" timestamptz,
  "pickupWindowEnd" timestamptz,
  "returnMethod" text not null check ("returnMethod" in ('delivery', 'self_collect')),
  "returnAddressId" uuid,
  "returnAddress" jsonb,
  "agreedReturnKm" float8 not null default 0,
  "returnFeeOre" integer not null,
  "returnFee" text check ("returnFee" in ('due', 'paid')),
  status text not null,
  "waitingFor" text not null,
  -- Indexes name this and not "waitingFor", so that a step which keeps the order open rewrites none.
  "isOpen" boolean not null generated always as ("waitingFor" <> 'nothing') stored,
  "waitingSince" timestamptz not null,
  "driverId" uuid references users,
  "repairStartedAt" timestamptz,
  "cancelReason" text,
  "closeReason" text,
  "collectionCode" text not null,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null
) with (fillfactor = 85); -- room for each step's new version of the row
create index on orders ("customerId", number);
create index on orders ("customerId") where "isOpen";
create index on orders ("bikeId", number);
create index on orders ("workshopId", number);
create index on orders ("workshopId", number) where "isOpen";
create index on orders ("workshopId", "pickupWindowEnd") where "pickupWindowEnd" is not null;

create table status_events (
  id uuid not null,
  "orderId" uuid not null references orders on delete cascade,
  sequence integer not null,
  step text not null,
  status text not null,
  note text,
  "photoId" uuid,
  "actorId" uuid,
  details jsonb not null,
  "occurredAt" timestamptz not null,
  at timestamptz not null,
  primary key ("orderId", sequence)
);

-- Who may see a photo besides its owner: those who see the order, down to this audience.
create table order_photos (
  "photoId" uuid not null references photos on delete cascade,
  "orderId" uuid not null references orders on delete cascade,
  audience text not null check (audience in ('everyone', 'customer_and_staff', 'staff')),
  primary key ("photoId", "orderId", audience)
);
create index on order_photos ("orderId");
