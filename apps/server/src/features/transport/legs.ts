import type { Appointment, Proof } from '@bike-repair/core/contract/order-actions';
import type { Leg } from '@bike-repair/core/contract/orders';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import { activeLeg, isActiveLeg } from '@bike-repair/core/rules/order';
import type { Effects, StoredOrder } from '#features/orders/index.ts';
import { notInTheFuture } from '#platform/clock.ts';
import { only } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';
import { transportProblems } from './messages.ts';

/** Calls off the leg that is yet to be driven, if there is one. */
export function callOffLeg({ db }: Services, order: StoredOrder): Effects {
  const leg = activeLeg(order);
  return leg
    ? { write: () => db('legs').where({ id: leg.id }).update({ state: 'cancelled', van: null }) }
    : {};
}

/** Gives the order a leg, in place of the one that it had. */
export async function scheduleLeg(
  services: Services,
  order: StoredOrder,
  kind: Leg['kind'],
  { driverId, start, end }: Appointment,
): Promise<Effects> {
  const { db, clock } = services;
  if (new Date(end) <= clock.now()) refuse(transportProblems.timePassed, 'end');
  // Shares the lock with removal from the team, so that nobody is assigned while they leave.
  const team = await db('users')
    .where({ id: driverId, workshopId: order.workshopId })
    .forShare()
    .pluck<string[]>('id');
  if (team.length === 0) refuse(problems.notFound, 'driverId');

  return {
    changes: { driverId },
    details: { window: { start, end } },
    async write() {
      await callOffLeg(services, order).write?.();
      await db('legs').insert({ orderId: order.id, kind, driverId, start, end });
    },
  };
}

/** Moves the newest leg on, and gives it as it now stands. */
export async function advanceLeg(
  services: Services,
  order: StoredOrder,
  state: 'under_way' | 'done' | 'failed',
  { occurredAt }: Proof,
): Promise<Leg> {
  const newest = only(order.legs.slice(-1));
  const time = state === 'under_way' ? 'setOutAt' : 'endedAt';
  const changes = { state, [time]: notInTheFuture(services, occurredAt), van: null };
  const { kind, driverId, start, end } = newest;

  // A second try at the same door is a leg of its own, since the first one has its record.
  const legs = services.db('legs');
  const write = isActiveLeg(newest)
    ? legs.where({ id: newest.id }).update(changes)
    : legs.insert({ orderId: order.id, kind, driverId, start, end, ...changes });
  return { ...newest, state, ...only(await write.returning<{ id: string }[]>('id')) };
}
