import { sql, type Sql } from './query.ts';

export interface Paging {
  cursor?: number | undefined;
  limit: number;
}

/** Ends a `where` clause. Fetches one row too many, to learn whether another page follows. */
export const newestFirst = (position: Sql, { cursor, limit }: Paging): Sql =>
  sql`${position} < ${cursor ?? Number.MAX_SAFE_INTEGER} order by ${position} desc limit ${limit + 1}`;

export function toPage<Row>(rows: Row[], { limit }: Paging, positionOf: (row: Row) => number) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), next: last ? String(positionOf(last)) : null };
}

/** For rows whose position is a `sequence` column that the API does not show. */
export function toPageBySequence<Row extends { sequence: number }>(rows: Row[], paging: Paging) {
  const { items, next } = toPage(rows, paging, (row) => row.sequence);
  return { items: items.map(({ sequence: _, ...item }) => item), next };
}
