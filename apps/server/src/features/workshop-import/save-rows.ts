import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { standardVatPercent } from '@bike-repair/core/countries';
import { query, sql } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';
import { looseKey } from '#platform/spreadsheet/index.ts';
import type { MatchedRow } from './match-rows.ts';

/** What a row leaves out is kept as the manager has it. */
function workshopOf({ values, postcode, pin, before }: MatchedRow) {
  const { name, address, country = 'dk', phone, skills, insurer, cover } = values;
  const stayed = before && looseKey(before.address) === looseKey(address ?? '');
  const position = pin ?? (stayed ? before : postcode);
  return {
    id: randomUUID(),
    vatPercent: standardVatPercent[country],
    ...before,
    name,
    address,
    country,
    phone,
    skills: skills?.length ? skills : (before?.skills ?? []),
    postalCode: postcode?.code,
    city: postcode?.place,
    lat: position?.lat,
    lng: position?.lng,
    openingHours: values.opening_hours,
    pickupRadiusKm: values.pickup_radius_km,
    ...(values.vat_number && { vatNumber: values.vat_number }),
    ...(insurer && { insurance: { insurer, policyNumber: values.policy_number, cover } }),
  };
}

const columns = sql`id, name, address, country, phone, skills, "postalCode", city, lat, lng,
  "openingHours", "pickupRadiusKm", "vatNumber", "vatPercent", insurance`;

/** Two statements, however many rows there are. They must be free of faults. */
export async function saveRows({ db, clock }: Services, rows: MatchedRow[]) {
  const planned = rows.map((row) => ({ ...row, workshop: workshopOf(row) }));
  const changed = planned.filter(
    ({ workshop, before, hasManager }) => !hasManager || !isDeepStrictEqual(workshop, before),
  );
  await query(
    db,
    sql`insert into workshops (${columns})
      select ${columns} from json_populate_recordset(null::workshops,
        ${JSON.stringify(changed.map(({ workshop }) => workshop))})
      on conflict (id) do update set (${columns}) = (select ${columns} from (select excluded.*) given)`,
  );

  const newManagers = changed
    .filter(({ hasManager }) => !hasManager)
    .map(({ values, workshop: { id, country } }) => ({
      email: values.manager_email,
      workshopId: id,
      country,
      language: country === 'dk' ? 'da' : 'de',
    }));
  const appointed = await query<{ id: string }>(
    db,
    sql`insert into users (email, "workshopId", country, language, role, "isManager", "createdAt")
      select email, "workshopId", country, language, 'staff', true, ${clock.now()}
      from json_populate_recordset(null::users, ${JSON.stringify(newManagers)})
      on conflict (email) do update
        set "workshopId" = excluded."workshopId", role = 'staff', "isManager" = true, "isDriver" = false
      returning id`,
  );

  const added = rows.filter(({ before }) => !before).length;
  return {
    added,
    appointed,
    updated: changed.length - added,
    unchanged: rows.length - changed.length,
    workshops: planned.map(({ workshop }) => workshop),
  };
}
