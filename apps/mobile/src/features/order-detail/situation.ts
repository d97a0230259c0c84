import type { Order } from '@bike-repair/core/contract/orders';
import { workshopAddress, type Formats } from '@bike-repair/core/format';
import { inEveryLanguage, type Localized } from '@bike-repair/core/language';
import { activeLeg, pendingPayment, type Status } from '@bike-repair/core/rules/order';
import { outlooks, places } from './situation-messages';

const placeAt: Record<Status, Localized> = {
  requested: places.withYou,
  accepted: places.withYou,
  pickup_scheduled: places.withYou,
  picked_up: places.toWorkshop,
  at_workshop: places.atWorkshop,
  quote_sent: places.atWorkshop,
  in_repair: places.atWorkshop,
  awaiting_return_choice: places.atWorkshop,
  ready: places.ready,
  ready_for_collection: places.ready,
  out_for_delivery: places.toYou,
  delivered: places.delivered,
  collected: places.collected,
  cancelled: places.cancelled,
  rejected: places.rejected,
};

export function whereItIs(order: Order): Localized {
  if (order.closeReason) return places.closed;
  const onStand = order.waitingFor === 'repair' && order.repairStartedAt;
  return onStand ? places.onStand : placeAt[order.status];
}

export function whatIsNext(order: Order, formats: Formats): Localized {
  const { waitingFor, workshop, status } = order;
  const reason = order.closeReason ?? order.cancelReason;
  if (reason) return inEveryLanguage(() => reason);
  if (status === 'cancelled') return outlooks.nothingCharged;
  if (pendingPayment(order)) return outlooks.confirming;

  const leg = activeLeg(order);
  const window = leg ? formats.window(leg) : '';
  switch (waitingFor) {
    case 'dropoff':
    case 'collection':
      return outlooks[waitingFor](workshopAddress(workshop));
    case 'pickup':
      return outlooks.pickup(window);
    case 'dispatch':
    case 'delivery':
      return outlooks.delivery(window);
    case 'return_choice':
      return outlooks.return_choice(formats.money(order.returnFeeOre));
    default:
      return outlooks[waitingFor];
  }
}
