import { randomInt } from 'node:crypto';
import { bookOrder } from '@bike-repair/core/contract/booking';
import type { Order } from '@bike-repair/core/contract/orders';
import { limits } from '@bike-repair/core/limits';
import { orderProblems } from '@bike-repair/core/messages/order-problems';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import { findOwnBike } from '#features/bikes/index.ts';
import { fieldRequired, loadOrder, recordStep, viewOrder } from '#features/orders/index.ts';
import { attachPhotos } from '#features/photos/index.ts';
import { findSavedAddress, withDistance } from '#features/places/index.ts';
import {
  findWorkshop,
  offersPickup,
  openingAt,
  picksUpAt,
  type WorkshopRow,
} from '#features/workshops/index.ts';
import { only, query, sql } from '#platform/database/query.ts';
import { route, type CallerContext, type Context } from '#platform/http/route.ts';
import { bookingProblems, bookingWarnings } from './messages.ts';
import { claimWindow } from './pickup-windows.ts';

type Booking = Context<typeof bookOrder>;

/** Locks the customer, so that bookings made at once cannot pass the limit together. */
async function contactWithinLimit({ db, caller }: CallerContext) {
  const [contact] = await query<Order['contact']>(
    db,
    sql`select name, phone, email from users where id = ${caller.id} and role = 'customer' for no key update`,
  );
  // They joined a workshop while this request waited.
  if (!contact) refuse(problems.forbidden);
  const { count } = only(
    await query<{ count: number }>(
      db,
      sql`select count(*) from orders where "customerId" = ${caller.id} and "waitingFor" <> 'nothing'`,
    ),
  );
  if (count >= limits.activeOrdersPerCustomer) refuse(bookingProblems.tooManyOrders);
  return contact;
}

async function copyAddress(context: Booking, workshop: WorkshopRow, id: string, field: string) {
  const address = await findSavedAddress(context, context.caller.id, id, field);
  return withDistance(context, workshop, address);
}

async function pickupOf(context: Booking, workshop: WorkshopRow) {
  if (context.body.handover !== 'pickup') return {};
  if (!offersPickup(workshop)) refuse(bookingProblems.noPickup, 'handover');
  const pickupAddressId = context.body.pickupAddressId ?? refuse(fieldRequired, 'pickupAddressId');
  const pickupAddress = await copyAddress(context, workshop, pickupAddressId, 'pickupAddressId');
  if (!picksUpAt(workshop, pickupAddress.distanceKm)) {
    refuse(bookingProblems.outsideRadius(workshop.pickupRadiusKm), 'pickupAddressId');
  }
  return { pickupAddressId, pickupAddress };
}

async function returnOf(context: Booking, workshop: WorkshopRow) {
  const { body } = context;
  if (body.returnMethod !== 'delivery') return {};
  if (!workshop.insurance) refuse(orderProblems.noDelivery, 'returnMethod');
  const returnAddressId =
    body.returnAddressId ?? body.pickupAddressId ?? refuse(fieldRequired, 'returnAddressId');
  const returnAddress = await copyAddress(context, workshop, returnAddressId, 'returnAddressId');
  return { returnAddressId, returnAddress };
}

function closedWarning(workshop: WorkshopRow, now: Date) {
  const { openNow, opensAt } = openingAt(now)(workshop);
  return openNow ? undefined : bookingWarnings.closed(opensAt);
}

export const bookOrderRoute = route(bookOrder, async (context) => {
  const { db, clock, caller, body } = context;
  const contact = await contactWithinLimit(context);
  const workshop = await findWorkshop(context, body.workshopId, 'workshopId');
  if (!workshop.bookable) refuse(orderProblems.notBookable, 'workshopId');
  const { label, type, brand, photoUrl, photoId } = await findOwnBike(
    context,
    body.bikeId,
    'bikeId',
  );

  const transport = {
    ...(await pickupOf(context, workshop)),
    ...(await returnOf(context, workshop)),
  };
  const { window, warning } = await claimWindow(context, workshop);

  const now = clock.now();
  const { id: orderId } = only(
    await db('orders')
      .insert({
        customerId: caller.id,
        contact,
        workshopId: workshop.id,
        returnFeeOre: workshop.returnFeeOre,
        bikeId: body.bikeId,
        bike: { label, type, brand, photoUrl },
        fault: body.fault,
        handover: body.handover,
        returnMethod: body.returnMethod,
        ...transport,
        pickupWindowStart: window?.start ?? null,
        pickupWindowEnd: window?.end ?? null,
        collectionCode: String(randomInt(1000, 10_000)),
        waitingSince: now,
        createdAt: now,
        updatedAt: now,
      })
      .returning<{ id: string }[]>('id'),
  );
  const photoIds = photoId ? [photoId] : [];
  await attachPhotos(context, { orderId, photoIds, audience: 'everyone', field: 'bikeId' });

  const order = await recordStep(context, await loadOrder(context, orderId), { step: 'book' });
  const warnings = [warning, closedWarning(workshop, now)].flatMap((each) =>
    each ? { code: each.code, message: each.text[context.language] } : [],
  );
  return { ...viewOrder(order, caller), warnings };
});
