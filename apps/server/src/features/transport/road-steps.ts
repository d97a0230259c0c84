import type { Proof } from '@bike-repair/core/contract/order-actions';
import type { Order } from '@bike-repair/core/contract/orders';
import { issueTransportRecord } from '#features/documents/index.ts';
import { changeOrder } from '#features/orders/index.ts';
import type { CallerContext } from '#platform/http/route.ts';
import { advanceLeg } from './legs.ts';

const legStateAfter = {
  dispatch: 'under_way',
  'pick-up': 'done',
  deliver: 'done',
  'fail-attempt': 'failed',
} as const;

/** Takes one of the order's steps that a driver confirms, and moves the leg on with it. */
export function takeRoadStep(
  context: CallerContext,
  orderId: string,
  action: keyof typeof legStateAfter,
  { reason, ...proof }: Proof & { reason?: string | null },
): Promise<Order> {
  return changeOrder(context, orderId, { action }, (order) => ({
    ...proof,
    note: reason,
    async write() {
      const leg = await advanceLeg(context, order, legStateAfter[action], proof);
      // A pickup's record waits until the bicycle is received, so that it shows both ends.
      if (action === 'deliver' || action === 'fail-attempt') {
        await issueTransportRecord(context, order, leg, { ...proof, step: action, note: reason });
      }
    },
  }));
}
