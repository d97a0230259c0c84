-- One row, written by the first server that opens the database.
create table installation (demo boolean not null);
create unique index one_installation on installation ((true));
