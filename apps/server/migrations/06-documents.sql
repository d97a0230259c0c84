create table documents (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  "orderId" uuid not null references orders on delete cascade,
  "workshopId" uuid not null references workshops,
  kind text not null,
  "subjectId" uuid,
  number integer,
  -- Both are positive, also on a credit note.
  "totalOre" integer,
  "vatOre" integer,
  content jsonb not null, -- all that the PDF shows, frozen when it is issued
  "createdAt" timestamptz not null,
  unique (kind, "subjectId"),
  unique ("workshopId", kind, number)
);
create index on documents ("orderId");
create index on documents ("workshopId", "createdAt");

-- Receipts and credit notes each have a series. A sequence would skip numbers on a rollback.
create table document_series (
  "workshopId" uuid not null references workshops,
  kind text not null,
  "lastNumber" integer not null,
  primary key ("workshopId", kind)
);

-- Photos and PDFs, unless S3 holds them. Both are compressed already.
create table files (
  key text primary key,
  bytes bytea not null
);
alter table files alter bytes set storage external;

-- To erase a photo or a document, delete its row. Its files follow by a job that commits with the
-- deletion, so that neither a cascade nor an outage at S3 leaves one behind.
create function erase_files() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job(tg_argv[0], json_build_object('ids', json_agg(id)))
  from deleted having count(*) > 0;
  return null;
end $$;
create trigger erase_files after delete on photos referencing old table as deleted
  for each statement execute function erase_files('erase-photo-files');
create trigger erase_files after delete on documents referencing old table as deleted
  for each statement execute function erase_files('erase-document-files');
