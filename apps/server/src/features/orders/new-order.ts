import { randomInt } from 'node:crypto';
import { workshopCard, type WorkshopCard } from '@bike-repair/core/contract/workshops';
import * as v from 'valibot';
import { sql } from '#platform/database/query.ts';
import type { StoredOrder } from './load-order.ts';

/** What only the database can give a new order. */
export const newOrderKeys = sql`select time_ordered_uuid() as id, nextval('orders_number_seq') as number`;

type Booked = Pick<
  StoredOrder,
  | 'id'
  | 'number'
  | 'customerId'
  | 'contact'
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

/** An order with nothing on its timeline. Its first step writes it. */
export const newOrder = (
  booked: Booked,
  workshop: WorkshopCard & { returnFeeOre: number },
  now: string,
): StoredOrder => ({
  ...booked,
  workshopId: workshop.id,
  workshop: v.parse(workshopCard, workshop),
  returnFeeOre: workshop.returnFeeOre,
  collectionCode: String(randomInt(1000, 10_000)),
  status: 'requested',
  waitingFor: 'acceptance',
  waitingSince: now,
  createdAt: now,
  updatedAt: now,
  agreedReturnKm: 0,
  returnFee: null,
  driverId: null,
  repairStartedAt: null,
  cancelReason: null,
  closeReason: null,
  events: [],
  legs: [],
  quotes: [],
  payments: [],
  documents: [],
});
