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
import { route } from '#platform/http/route.ts';
import { callOffLeg, scheduleLeg } from './legs.ts';
import { takeRoadStep } from './road-steps.ts';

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

  actionRoute(receive, ({ body }) => body),

  ...[pickUp, dispatch, deliver, failAttempt].map((endpoint) =>
    route(endpoint, (context) =>
      takeRoadStep(context, context.params.id, endpoint.action, context.body),
    ),
  ),
];
