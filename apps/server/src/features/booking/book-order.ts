import { bookOrder } from '@bike-repair/core/contract/booking';
import type { Order } from '@bike-repair/core/contract/orders';
import { limits } from '@bike-repair/core/limits';
import { orderProblems } from '@bike-repair/core/messages/order-problems';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import { findOwnBike } from '#features/bikes/index.ts';
import { fieldRequired, insertOrder, recordStep, viewOrder } from '#features/orders/index.ts';
import { attachPhotos } from '#features/photos/index.ts';
import { findSavedAddress, withDistance } from '#features/places/index.ts';
import {
  findWorkshop,
  offersPickup,
  openingAt,
  picksUpAt,
  type WorkshopRow,
} from '#features/workshops/index.ts';
import { inOrder } from '#platform/in-order.ts';
import { query, sql } from '#platform/database/query.ts';
import { route, type CallerContext, type Context } from '#platform/http/route.ts';
import { bookingProblems, bookingWarnings } from './messages.ts';
import { claimWindow } from './pickup-windows.ts';

type Booking = Context<typeof bookOrder>;
type Pickup = Pick<Order, 'pickupAddressId' | 'pickupAddress'>;

/** Locks the customer, so that bookings made at once cannot pass the limit together. */
async function contactWithinLimit({ db, caller }: CallerContext) {
  const [[contact], active] = await Promise.all([
    query<Order['contact']>(
      db,
      sql`select name, phone, email from users where id = ${caller.id} and role = 'customer' for no key update`,
    ),
    query(
      db,
      sql`select from orders where "customerId" = ${caller.id} and "waitingFor" <> 'nothing'`,
    ),
  ]);
  // They joined a workshop while this request waited.
  if (!contact) refuse(problems.forbidden);
  if (active.length >= limits.activeOrdersPerCustomer) refuse(bookingProblems.tooManyOrders);
  return contact;
}

async function bookableWorkshop(context: Booking) {
  const workshop = await findWorkshop(context, context.body.workshopId, 'workshopId');
  return workshop.bookable ? workshop : refuse(orderProblems.notBookable, 'workshopId');
}

async function copyAddress(context: Booking, workshop: WorkshopRow, id: string, field: string) {
  const address = await findSavedAddress(context, context.caller.id, id, field);
  return withDistance(context, workshop, address);
}

async function pickupOf(context: Booking, workshop: WorkshopRow) {
  if (context.body.handover !== 'pickup') return { pickupAddressId: null, pickupAddress: null };
  if (!offersPickup(workshop)) refuse(bookingProblems.noPickup, 'handover');
  const pickupAddressId = context.body.pickupAddressId ?? refuse(fieldRequired, 'pickupAddressId');
  const pickupAddress = await copyAddress(context, workshop, pickupAddressId, 'pickupAddressId');
  if (!picksUpAt(workshop, pickupAddress.distanceKm)) {
    refuse(bookingProblems.outsideRadius(workshop.pickupRadiusKm), 'pickupAddressId');
  }
  return { pickupAddressId, pickupAddress };
}

async function returnOf(context: Booking, workshop: WorkshopRow, pickup: Pickup) {
  const { body } = context;
  if (body.returnMethod !== 'delivery') return { returnAddressId: null, returnAddress: null };
  if (!workshop.insurance) refuse(orderProblems.noDelivery, 'returnMethod');
  const returnAddressId =
    body.returnAddressId ?? body.pickupAddressId ?? refuse(fieldRequired, 'returnAddressId');
  const known = returnAddressId === pickup.pickupAddressId ? pickup.pickupAddress : null;
  const returnAddress =
    known ?? (await copyAddress(context, workshop, returnAddressId, 'returnAddressId'));
  return { returnAddressId, returnAddress };
}

function closedWarning(workshop: WorkshopRow, now: Date) {
  const { openNow, opensAt } = openingAt(now)(workshop);
  return openNow ? undefined : bookingWarnings.closed(opensAt);
}

export const bookOrderRoute = route(bookOrder, async (context) => {
  const { clock, caller, body } = context;
  const [contact, workshop, { label, type, brand, photoUrl, photoId }] = await inOrder([
    contactWithinLimit(context),
    bookableWorkshop(context),
    findOwnBike(context, body.bikeId, 'bikeId'),
  ]);
  const [pickup, { window, warning }] = await inOrder([
    pickupOf(context, workshop),
    claimWindow(context, workshop),
  ]);
  const inserted = await insertOrder(context, {
    customerId: caller.id,
    contact,
    workshopId: workshop.id,
    returnFeeOre: workshop.returnFeeOre,
    bikeId: body.bikeId,
    bike: { label, type, brand, photoUrl },
    fault: body.fault,
    handover: body.handover,
    ...pickup,
    pickupWindowStart: window?.start ?? null,
    pickupWindowEnd: window?.end ?? null,
    returnMethod: body.returnMethod,
    ...(await returnOf(context, workshop, pickup)),
  });
  const photoIds = photoId ? [photoId] : [];
  await attachPhotos(context, {
    orderId: inserted.id,
    photoIds,
    audience: 'everyone',
    field: 'bikeId',
  });

  const order = await recordStep(context, inserted, { step: 'book' });
  const warnings = [warning, closedWarning(workshop, clock.now())].flatMap((each) =>
    each ? { code: each.code, message: each.text[context.language] } : [],
  );
  return { ...viewOrder(order, caller), warnings };
});
