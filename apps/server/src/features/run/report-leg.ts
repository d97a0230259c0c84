import type { Leg } from '@bike-repair/core/contract/orders';
import { reportLeg, type DriverReport } from '@bike-repair/core/contract/run';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import { judgeReport, type ReportOutcome } from '@bike-repair/core/rules/driver-reports';
import { raiseRefusedHandover } from '#features/incidents/index.ts';
import { notify } from '#features/notifications/index.ts';
import { lockOrder, refreshScreens, type StoredOrder } from '#features/orders/index.ts';
import { attachPhotos } from '#features/photos/index.ts';
import { advanceLeg, notInTheFuture, takeRoadStep } from '#features/transport/index.ts';
import { only } from '#platform/database/query.ts';
import { route, type CallerContext } from '#platform/http/route.ts';
import { driverSetOut, nobodyHome } from './messages.ts';

async function lockOrderOfLeg(context: CallerContext, legId: string) {
  const { db, caller } = context;
  const [orderId] = await db('legs').where({ id: legId }).pluck<string[]>('orderId');
  const order = await lockOrder(context, orderId ?? refuse(problems.notFound));
  const leg = order.legs.find(
    ({ id, driverId }) => id === legId && (caller.role !== 'driver' || driverId === caller.id),
  );
  return { order, leg: leg ?? refuse(problems.notFound) };
}

/** No step of the order: the bicycle has not moved yet. */
async function setOutForPickup(context: CallerContext, order: StoredOrder, report: DriverReport) {
  await advanceLeg(context, order, 'under_way', report).write?.();
  await refreshScreens(context, order);
  // Hours later, from a queue, the news would only mislead.
  if (context.clock.now().getTime() - Date.parse(report.occurredAt) > 10 * 60_000) return;
  await notify(context, {
    ...driverSetOut(order.bike.label),
    orderId: order.id,
    status: order.status,
    userIds: [order.customerId],
  });
}

async function apply(context: CallerContext, order: StoredOrder, leg: Leg, report: DriverReport) {
  const { kind, occurredAt, photoId, note } = report;
  const step = (action: Parameters<typeof takeRoadStep>[2], reason = note) =>
    takeRoadStep(context, order.id, action, { occurredAt, photoId, reason });

  if (kind === 'set_out') {
    return leg.kind === 'pickup' ? setOutForPickup(context, order, report) : step('dispatch');
  }
  // A driver who stands at the door has set out, whether they said so or not.
  if (order.status === 'ready') await takeRoadStep(context, order.id, 'dispatch', { occurredAt });
  if (kind === 'handed_over') return step(leg.kind === 'pickup' ? 'pick-up' : 'deliver');
  return step('fail-attempt', note ?? nobodyHome[context.caller.language]);
}

export const reportLegRoute = route(reportLeg, async (context) => {
  const { db, caller, body } = context;
  const { order, leg: named } = await lockOrderOfLeg(context, context.params.id);
  const { outcome, leg } = judgeReport(order, named, body.kind);

  // Holds for longer than an idempotency key is kept.
  const identity = { legId: named.id, reporterId: caller.id, kind: body.kind };
  const [earlier] = await db('driver_reports').where(identity).pluck<ReportOutcome[]>('outcome');
  if (earlier) return { outcome: earlier };

  const report = { ...body, occurredAt: notInTheFuture(context, body.occurredAt) };
  const photoIds = report.photoId ? [report.photoId] : [];
  await attachPhotos(context, {
    orderId: order.id,
    photoIds,
    audience: 'everyone',
    field: 'photoId',
  });
  const { id } = only(
    await db('driver_reports')
      .insert({ ...report, ...identity, outcome, at: context.clock.now() })
      .returning<{ id: string }[]>('id'),
  );

  if (outcome === 'recorded') await apply(context, order, leg, report);
  if (outcome === 'refused') await raiseRefusedHandover(context, order, leg, { ...report, id });
  return { outcome };
});
