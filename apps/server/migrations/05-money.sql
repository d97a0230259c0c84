create table quotes (
  id uuid primary key,
  "orderId" uuid not null references orders on delete cascade,
  number integer not null,
  "groupId" uuid not null,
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

create table payments (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "orderId" uuid not null references orders on delete cascade,
  "quoteId" uuid references quotes,
  kind text not null check (kind in ('quote', 'return_fee')),
  "amountOre" integer not null check ("amountOre" between 1 and 10000000),
  currency text not null default 'DKK' check (currency = 'DKK'),
  "providerRef" text unique,
  state text not null default 'pending' check (state in ('pending', 'succeeded', 'failed', 'refunded')),
  applied boolean not null default false,
  "failureCode" text,
  "refundedOre" integer not null default 0 check ("refundedOre" between 0 and "amountOre"),
  "createdAt" timestamptz not null,
  check ((kind = 'quote') = ("quoteId" is not null))
);
create index on payments ("orderId");
create unique index one_pending_payment on payments ("orderId") where state = 'pending';
create unique index quote_paid_once on payments ("quoteId") where applied;
