import type { Appointment, Proof } from '@bike-repair/core/contract/order-actions';
import type { Leg } from '@bike-repair/core/contract/orders';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import { activeLeg } from '@bike-repair/core/rules/order';
import type { Effects, StoredOrder } from '#features/orders/index.ts';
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
  const team = await db('users').where({ id: driverId, workshopId: order.workshopId }).forShare();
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

/** Moves the newest leg on. After a failed attempt, that is the leg that failed. */
export function advanceLeg(
  services: Services,
  order: StoredOrder,
  state: 'under_way' | 'done' | 'failed',
  { photoId, occurredAt }: Proof,
): Effects {
  const time = state === 'under_way' ? 'setOutAt' : 'endedAt';
  const id = order.legs.at(-1)?.id;
  const changes = { state, [time]: notInTheFuture(services, occurredAt), van: null };
  return { photoId, occurredAt, write: () => services.db('legs').where({ id }).update(changes) };
}

/** When something happened by a phone's clock, which may run fast. */
export function notInTheFuture({ clock }: Services, occurredAt: Proof['occurredAt']): string {
  const now = clock.now().toISOString();
  return occurredAt && occurredAt < now ? occurredAt : now;
}
