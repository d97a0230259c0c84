import {
  cancel,
  deliver,
  dispatch,
  failAttempt,
  pickUp,
  receive,
  schedulePickup,
  scheduleReturn,
  switchToDropoff,
} from '@bike-repair/core/contract/order-actions';
import { refuse } from '@bike-repair/core/problem';
import { actionRoute, fieldRequired } from '#features/orders/index.ts';
import { advanceLeg, callOffLeg, scheduleLeg } from './legs.ts';

export const legActionRoutes = [
  actionRoute(schedulePickup, (context, order) =>
    scheduleLeg(context, order, 'pickup', context.body),
  ),

  actionRoute(scheduleReturn, (context, order) =>
    scheduleLeg(context, order, 'return', context.body),
  ),

  actionRoute(switchToDropoff, (context, order) => ({
    ...callOffLeg(context, order),
    changes: { handover: 'self_dropoff', driverId: null },
  })),

  actionRoute(cancel, (context, order) => {
    const { reason } = context.body;
    if (context.caller.role !== 'customer' && !reason) refuse(fieldRequired, 'reason');
    return { ...callOffLeg(context, order), note: reason, changes: { cancelReason: reason } };
  }),

  actionRoute(failAttempt, (context, order) => {
    const { reason, ...proof } = context.body;
    return { ...advanceLeg(context, order, 'failed'), ...proof, note: reason };
  }),

  actionRoute(pickUp, (context, order) => ({
    ...advanceLeg(context, order, 'done'),
    ...context.body,
  })),

  actionRoute(receive, ({ body }) => body),

  actionRoute(dispatch, (context, order) => ({
    ...advanceLeg(context, order, 'under_way'),
    ...context.body,
  })),

  actionRoute(deliver, (context, order) => ({
    ...advanceLeg(context, order, 'done'),
    ...context.body,
  })),
];
