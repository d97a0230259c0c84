create table quotes (
  id uuid primary key,
  "orderId" uuid not null references orders on delete cascade,
  number integer not null,
  "groupId" uuid not null,
  "alternativeTo" uuid,
  replaces uuid,
  items jsonb not null,
  "deliveryIncludedOre" integer not null check ("deliveryIncludedOre" >= 0),
  "totalOre" integer not null check ("totalOre" between 1 and 10000000),
  state text not null check (state in ('sent', 'accepted', 'declined', 'withdrawn')),
  photos text[] not null,
  "sentAt" timestamptz not null,
  "answeredAt" timestamptz,
  unique ("orderId", number)
);
create unique index one_accepted_alternative on quotes ("groupId") where state = 'accepted';
create unique index delivery_charged_once on quotes ("orderId")
  where state = 'accepted' and "deliveryIncludedOre" > 0;

create unique index on workshops ("paymentAccountId");

create table payments (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "orderId" uuid not null references orders on delete cascade,
  "quoteId" uuid references quotes,
  kind text not null check (kind in ('quote', 'return_fee')),
  "amountOre" integer not null check ("amountOre" between 1 and 10000000),
  currency text not null default 'DKK' check (currency = 'DKK'),
  account text, -- the workshop's account at the provider when the payment was made
  "providerRef" text unique,
  "declineAlternatives" boolean not null default false,
  "needsAction" boolean not null default false,
  state text not null default 'pending' check (state in ('pending', 'succeeded', 'failed', 'refunded')),
  applied boolean not null default false,
  "failureCode" text,
  "refundedOre" integer not null default 0 check ("refundedOre" between 0 and "amountOre"),
  "disputeRef" text, -- the last dispute that the managers were told of
  "owedBack" boolean not null default false, -- all that is left of it must be refunded
  "recheckAt" timestamptz, -- when to ask whether a failed payment went through after all
  "createdAt" timestamptz not null,
  check ((kind = 'quote') = ("quoteId" is not null)),
  check (not applied or state in ('succeeded', 'refunded')),
  check ((state = 'refunded') = ("refundedOre" = "amountOre"))
);
create index on payments ("orderId");
create unique index one_pending_payment on payments ("orderId") where state = 'pending';
create unique index quote_paid_once on payments ("quoteId") where applied;
create index on payments ("recheckAt") where "recheckAt" is not null;

create table refunds (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "orderId" uuid not null references orders on delete cascade,
  "paymentId" uuid not null references payments on delete cascade,
  "amountOre" integer not null check ("amountOre" > 0),
  reason text,
  automatic boolean not null,
  "providerRef" text unique,
  state text not null default 'pending' check (state in ('pending', 'succeeded', 'failed')),
  "createdAt" timestamptz not null
);
create index on refunds ("paymentId");
create index on refunds ("orderId");
create index on refunds (sequence) where state = 'pending';

-- The local provider's own books. Like a real provider's, they refer to none of our tables.
create table local_charges (
  id text primary key,
  "idempotencyKey" text not null unique,
  amount integer not null,
  currency text not null,
  status text not null,
  "failureCode" text,
  metadata jsonb not null
);

create table local_refunds (
  id text primary key,
  "idempotencyKey" text not null unique,
  "chargeId" text not null references local_charges,
  amount integer not null,
  status text not null
);
create index on local_refunds ("chargeId");
