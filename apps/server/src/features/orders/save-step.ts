import type { StatusEvent } from '@bike-repair/core/contract/orders';
import { sql, write } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';
import type { StoredOrder } from './load-order.ts';
import { orderChanged } from './order-changed.ts';

const insertion = (order: StoredOrder) =>
  sql`insert into orders (id, number, "customerId", contact, "workshopId", "returnFeeOre", "bikeId",
      bike, fault, handover, "pickupAddressId", "pickupAddress", "pickupWindowStart",
      "pickupWindowEnd", "returnMethod", "returnAddressId", "returnAddress", "collectionCode",
      status, "waitingFor", "waitingSince", "createdAt", "updatedAt") overriding system value
    values (${order.id}, ${order.number}, ${order.customerId}, ${order.contact}, ${order.workshopId},
      ${order.returnFeeOre}, ${order.bikeId}, ${order.bike}, ${order.fault}, ${order.handover},
      ${order.pickupAddressId}, ${order.pickupAddress}, ${order.pickupWindowStart},
      ${order.pickupWindowEnd}, ${order.returnMethod}, ${order.returnAddressId},
      ${order.returnAddress}, ${order.collectionCode}, ${order.status}, ${order.waitingFor},
      ${order.waitingSince}, ${order.createdAt}, ${order.updatedAt})`;

const update = (order: StoredOrder) =>
  sql`update orders set status = ${order.status}, "waitingFor" = ${order.waitingFor},
      "waitingSince" = ${order.waitingSince}, handover = ${order.handover},
      "returnMethod" = ${order.returnMethod}, "returnAddressId" = ${order.returnAddressId},
      "returnAddress" = ${order.returnAddress}, "agreedReturnKm" = ${order.agreedReturnKm},
      "returnFee" = ${order.returnFee}, "driverId" = ${order.driverId},
      "repairStartedAt" = ${order.repairStartedAt}, "cancelReason" = ${order.cancelReason},
      "closeReason" = ${order.closeReason}, "updatedAt" = ${order.updatedAt}
    where id = ${order.id}`;

/** Writes the order with its newest event, and tells the open screens. */
export const saveStep = (
  { db }: Services,
  order: StoredOrder,
  event: StatusEvent,
  photoId: string | null,
): Promise<void> =>
  write(
    db,
    sql`with saved as (${event.sequence === 1 ? insertion(order) : update(order)}),
      recorded as (
        insert into status_events
          (id, "orderId", sequence, step, status, note, "photoId", "actorId", details, "occurredAt", at)
        values (${event.id}, ${order.id}, ${event.sequence}, ${event.step}, ${event.status}, ${event.note},
          ${photoId}, ${event.actorId}, ${event.details}, ${event.occurredAt}, ${event.at})
      )
      select ${orderChanged(order)}`,
  );
