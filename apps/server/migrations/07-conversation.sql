create table messages (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "orderId" uuid not null references orders on delete cascade,
  "authorId" uuid not null references users,
  "from" text not null check ("from" in ('customer', 'workshop')),
  internal boolean not null check ("from" = 'workshop' or not internal),
  text text not null,
  photos text[] not null,
  "sentAt" timestamptz not null
);
create index on messages ("orderId", sequence);

create table message_bookmarks (
  "orderId" uuid not null references orders on delete cascade,
  "userId" uuid not null references users,
  "readUpTo" bigint not null,
  primary key ("orderId", "userId")
);
