import { query, sql } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';
import type { GeoNamesCode } from './read-geonames.ts';

/**
 * Adds and moves codes, and removes none. GeoNames does not say which of a code's places is the
 * main one, so a code keeps the name that it has if the file lists that name too.
 */
export async function importPostcodes({ db }: Services, codes: readonly GeoNamesCode[]) {
  await query(
    db,
    sql`insert into postcodes (country, code, place, lat, lng)
      select country, code, case when place = any(places) then place else places[1] end,
        given.lat, given.lng
      from json_to_recordset(${JSON.stringify(codes)})
        as given (country text, code text, places text[], lat float8, lng float8)
      left join postcodes using (country, code)
      on conflict (country, code)
        do update set place = excluded.place, lat = excluded.lat, lng = excluded.lng`,
  );
}
