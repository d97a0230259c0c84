import { randomInt } from 'node:crypto';
import { only, query, sql } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';
import { orderColumns, type StoredOrder } from './load-order.ts';

type NewOrder = Pick<
  StoredOrder,
  | 'customerId'
  | 'contact'
  | 'workshopId'
  | 'returnFeeOre'
  | 'bikeId'
  | 'bike'
  | 'fault'
  | 'handover'
  | 'pickupAddressId'
  | 'pickupAddress'
  | 'pickupWindowStart'
  | 'pickupWindowEnd'
  | 'returnMethod'
  | 'returnAddressId'
  | 'returnAddress'
>;

/** An order with nothing on its timeline yet. Its first step must follow in the same transaction. */
export async function insertOrder({ db, clock }: Services, order: NewOrder): Promise<StoredOrder> {
  const now = clock.now();
  const rows = await query<StoredOrder>(
    db,
    sql`insert into orders as o ("customerId", contact, "workshopId", "returnFeeOre", "bikeId", bike,
        fault, handover, "pickupAddressId", "pickupAddress", "pickupWindowStart", "pickupWindowEnd",
        "returnMethod", "returnAddressId", "returnAddress",
        "collectionCode", "waitingSince", "createdAt", "updatedAt")
      values (${order.customerId}, ${order.contact}, ${order.workshopId}, ${order.returnFeeOre},
        ${order.bikeId}, ${order.bike}, ${order.fault}, ${order.handover}, ${order.pickupAddressId},
        ${order.pickupAddress}, ${order.pickupWindowStart}, ${order.pickupWindowEnd},
        ${order.returnMethod}, ${order.returnAddressId}, ${order.returnAddress},
        ${randomInt(1000, 10_000)}, ${now}, ${now}, ${now})
      returning ${orderColumns}`,
  );
  return { ...only(rows), events: [], legs: [], quotes: [], payments: [], documents: [] };
}
