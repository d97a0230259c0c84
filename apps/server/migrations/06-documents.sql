create table documents (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "orderId" uuid not null references orders on delete cascade,
  "workshopId" uuid not null references workshops,
  kind text not null,
  "subjectId" uuid,
  number integer,
  "totalOre" integer,
  content jsonb not null, -- all that the PDF shows, frozen when it is issued
  "createdAt" timestamptz not null,
  unique (kind, "subjectId")
);
create index on documents ("orderId");
create index on documents ("workshopId", "createdAt");
