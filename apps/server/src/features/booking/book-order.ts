import { bookOrder } from '@bike-repair/core/contract/booking';
import type { Order } from '@bike-repair/core/contract/orders';
import { limits } from '@bike-repair/core/limits';
import { orderProblems } from '@bike-repair/core/messages/order-problems';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import { findOwnBike } from '#features/bikes/index.ts';
import {
  fieldRequired,
  newOrder,
  newOrderKeys,
  recordStep,
  viewOrder,
} from '#features/orders/index.ts';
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
import { only, query, sql } from '#platform/database/query.ts';
import { route, type CallerContext, type Context } from '#platform/http/route.ts';
import { bookingProblems, bookingWarnings } from './messages.ts';
import { claimWindow } from './pickup-windows.ts';

type Booking = Context<typeof bookOrder>;
type SavedAddress = Awaited<ReturnType<typeof savedAddress>>;

/** Locks the customer, so that bookings made at once cannot pass the limit together. */
async function startOrder({ db, caller }: CallerContext) {
  const [[contact], counted] = await Promise.all([
    query<Order['contact']>(
      db,
      sql`select name, phone, email from users where id = ${caller.id} and role = 'customer' for no key update`,
    ),
    query<{ id: string; number: number; active: number }>(
      db,
      sql`select ${newOrderKeys}, count(*) as active
        from orders where "customerId" = ${caller.id} and "waitingFor" <> 'nothing'`,
    ),
  ]);
  // They joined a workshop while this request waited.
  if (!contact) refuse(problems.forbidden);
  const { active, ...keys } = only(counted);
  if (active >= limits.activeOrdersPerCustomer) refuse(bookingProblems.tooManyOrders);
  return { ...keys, customerId: caller.id, contact };
}

async function bookableWorkshop(context: Booking) {
  const { workshopId, handover, returnMethod } = context.body;
  const workshop = await findWorkshop(context, workshopId, 'workshopId');
  if (!workshop.bookable) refuse(orderProblems.notBookable, 'workshopId');
  if (handover === 'pickup' && !offersPickup(workshop))
    refuse(bookingProblems.noPickup, 'handover');
  if (returnMethod === 'delivery' && !workshop.insurance) {
    refuse(orderProblems.noDelivery, 'returnMethod');
  }
  return workshop;
}

async function savedAddress(context: Booking, id: string | null | undefined, field: string) {
  if (!id) refuse(fieldRequired, field);
  return { id, details: await findSavedAddress(context, context.caller.id, id, field) };
}

/** The saved addresses of the legs that are asked for. The return defaults to the pickup's. */
function addressesOf(context: Booking) {
  const { handover, pickupAddressId, returnMethod } = context.body;
  const returnAddressId = context.body.returnAddressId ?? pickupAddressId;
  const pickup =
    handover === 'pickup' ? savedAddress(context, pickupAddressId, 'pickupAddressId') : null;
  if (returnMethod !== 'delivery') return [pickup, null] as const;
  const isSame = pickup && returnAddressId === pickupAddressId;
  return [
    pickup,
    isSame ? pickup : savedAddress(context, returnAddressId, 'returnAddressId'),
  ] as const;
}

async function pickupOf(context: Booking, workshop: WorkshopRow, saved: SavedAddress | null) {
  if (!saved) return { pickupAddressId: null, pickupAddress: null };
  const pickupAddress = await withDistance(context, workshop, saved.details);
  if (!picksUpAt(workshop, pickupAddress.distanceKm)) {
    refuse(bookingProblems.outsideRadius(workshop.pickupRadiusKm), 'pickupAddressId');
  }
  return { pickupAddressId: saved.id, pickupAddress };
}

const returnOf = async (context: Booking, workshop: WorkshopRow, saved: SavedAddress | null) => ({
  returnAddressId: saved?.id ?? null,
  returnAddress: saved && (await withDistance(context, workshop, saved.details)),
});

function closedWarning(workshop: WorkshopRow, now: Date) {
  const { openNow, opensAt } = openingAt(now)(workshop);
  return openNow ? undefined : bookingWarnings.closed(opensAt);
}

export const bookOrderRoute = route(bookOrder, async (context) => {
  const { clock, caller, body } = context;
  const [start, workshop, { label, type, brand, photoUrl, photoId }, from, to] = await inOrder([
    startOrder(context),
    bookableWorkshop(context),
    findOwnBike(context, body.bikeId, 'bikeId'),
    ...addressesOf(context),
  ]);
  const pickup = await pickupOf(context, workshop, from);
  const { window, warning } = await claimWindow(context, workshop);
  const booked = {
    ...start,
    bikeId: body.bikeId,
    bike: { label, type, brand, photoUrl },
    fault: body.fault,
    handover: body.handover,
    ...pickup,
    pickupWindowStart: window?.start ?? null,
    pickupWindowEnd: window?.end ?? null,
    returnMethod: body.returnMethod,
    ...(await returnOf(context, workshop, to)),
  };
  const now = clock.now();
  const order = await recordStep(context, newOrder(booked, workshop, now.toISOString()), {
    step: 'book',
  });
  const photoIds = photoId ? [photoId] : [];
  await attachPhotos(context, {
    orderId: order.id,
    photoIds,
    audience: 'everyone',
    field: 'bikeId',
  });

  const warnings = [warning, closedWarning(workshop, now)].flatMap((each) =>
    each ? { code: each.code, message: each.text[context.language] } : [],
  );
  return { ...viewOrder(order, caller), warnings };
});
