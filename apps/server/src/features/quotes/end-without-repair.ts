import { close, noRepair } from '@bike-repair/core/contract/order-actions';
import { issueReport } from '#features/documents/index.ts';
import { actionRoute } from '#features/orders/index.ts';
import { callOffLeg, recordLostLeg } from '#features/transport/index.ts';

export const endWithoutRepairRoutes = [
  actionRoute(noRepair, (context, order) => ({
    note: context.body.reason,
    write: () => issueReport(context, order, { text: context.body.reason }),
  })),

  actionRoute(close, (context, order) => ({
    note: context.body.reason,
    changes: { closeReason: context.body.reason },
    async write() {
      await recordLostLeg(context, order, context.body.reason);
      await callOffLeg(context, order).write?.();
      await context
        .db('quotes')
        .where({ orderId: order.id, state: 'sent' })
        .update({ state: 'withdrawn' });
    },
  })),
];
