create table notifications (
  id uuid primary key default time_ordered_uuid(),
  sequence bigint generated always as identity,
  "userId" uuid not null,
  "orderId" uuid not null references orders on delete cascade,
  status text not null,
  title text not null,
  body text not null,
  read boolean not null default false,
  pushed boolean not null default false, -- by the local sender, which has nowhere else to send
  "createdAt" timestamptz not null
);
create index on notifications ("userId", sequence);
create index on notifications ("orderId");

-- A device outlives its session's expiry, so that pushes go on until the user signs out.
create table devices (
  id uuid primary key default gen_random_uuid(),
  "pushToken" text not null unique,
  "userId" uuid not null references users,
  "sessionId" uuid not null
);
create index on devices ("userId");

-- Pushes wait here for a moment, until a worker makes one job of many.
create table push_outbox (
  "notificationId" uuid not null,
  "deviceId" uuid not null
);

-- Pushes that the service has taken, but not yet said the fate of.
create table push_tickets (
  id text primary key,
  "deviceId" uuid not null references devices on delete cascade,
  "sentAt" timestamptz not null
);
create index on push_tickets ("deviceId");

create table reminders (
  "orderId" uuid not null references orders on delete cascade,
  "waitingSince" timestamptz not null,
  primary key ("orderId", "waitingSince")
);
