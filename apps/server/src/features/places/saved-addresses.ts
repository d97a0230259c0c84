import {
  addAddress,
  address,
  addressDetails,
  listAddresses,
  type Address,
  type AddressDetails,
} from '@bike-repair/core/contract/places';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import { newestFirst, toPageBySequence } from '#platform/database/paging.ts';
import { columnsOf, only, query, sql } from '#platform/database/query.ts';
import { route } from '#platform/http/route.ts';
import type { Services } from '#platform/services.ts';
import { placeAddress } from './place-address.ts';

export async function findSavedAddress(
  { db }: Services,
  ownerId: string,
  id: string,
  field?: string,
) {
  const [found] = await query<AddressDetails>(
    db,
    sql`select ${columnsOf(addressDetails)} from addresses where id = ${id} and "ownerId" = ${ownerId}`,
  );
  return found ?? refuse(problems.notFound, field);
}

export const savedAddressRoutes = [
  route(listAddresses, async ({ db, caller, query: paging }) => {
    const rows = await query<Address & { sequence: number }>(
      db,
      sql`select ${columnsOf(address)}, sequence from addresses
        where "ownerId" = ${caller.id} and ${newestFirst(sql`sequence`, paging)}`,
    );
    return toPageBySequence(rows, paging);
  }),

  route(addAddress, async (context) => {
    const placed = await placeAddress(context, context.body);
    return only(
      await context
        .db('addresses')
        .insert({ ...placed, ownerId: context.caller.id })
        .returning<Address[]>(Object.keys(address.entries)),
    );
  }),
];
