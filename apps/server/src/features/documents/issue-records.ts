import type { Leg, StatusEvent } from '@bike-repair/core/contract/orders';
import { photoIdIn } from '@bike-repair/core/contract/photos';
import { addressText, workshopAddress } from '@bike-repair/core/format';
import type { StoredOrder } from '#features/orders/index.ts';
import { notInTheFuture } from '#platform/clock.ts';
import type { Services } from '#platform/services.ts';
import { handoverSteps, type Handover } from './content.ts';
import { issue, termsOf } from './issue.ts';

type Acting = Services & { caller?: { id: string } };

async function namesOf({ db }: Services, userIds: (string | null | undefined)[]) {
  const users = await db('users')
    .whereIn(
      'id',
      userIds.filter((id) => typeof id === 'string'),
    )
    .select<{ id: string; name: string | null }[]>('id', 'name');
  return (userId?: string | null) => users.find(({ id }) => id === userId)?.name ?? null;
}

/** The caller attaches the photos to the order. */
export async function issueReport(
  acting: Acting,
  order: StoredOrder,
  { text, photoIds = [] }: { text: string; photoIds?: readonly string[] },
) {
  const authorId = acting.caller?.id;
  const nameOf = await namesOf(acting, [authorId]);
  return issue(acting, order, {
    terms: await termsOf(acting, order),
    subjectId: null,
    body: { kind: 'report', author: nameOf(authorId), text, photoIds: [...photoIds] },
  });
}

/** The step that ends a leg. It is being taken, so it is not on the order's timeline yet. */
interface LastStep {
  step: Handover['step'];
  note?: string | null;
  photoId?: string | null;
  occurredAt?: string | null;
}

const isHandover = (event: StatusEvent): event is StatusEvent & Pick<Handover, 'step'> =>
  handoverSteps.some((step) => step === event.step);

function handoversOfNewestLeg({ events }: StoredOrder) {
  const scheduled = events.findLastIndex(({ step }) => step.startsWith('schedule-'));
  return events.slice(scheduled + 1).filter(isHandover);
}

/**
 * Call it once for the order's newest leg, in the step that ends it: `receive`, `deliver`,
 * `fail-attempt` or `close`. The leg's earlier handovers are read from the timeline.
 */
export async function issueTransportRecord(
  acting: Acting,
  order: StoredOrder,
  leg: Leg,
  { step, note = null, photoId = null, occurredAt }: LastStep,
) {
  const earlier = handoversOfNewestLeg(order);
  const nameOf = await namesOf(acting, [acting.caller?.id, ...earlier.map((each) => each.actorId)]);
  const handovers: Handover[] = [
    ...earlier.map((event) => ({
      step: event.step,
      confirmedBy: nameOf(event.actorId),
      occurredAt: event.occurredAt,
      reportedAt: event.at,
      note: event.note,
      photoId: event.photoUrl && photoIdIn(event.photoUrl),
    })),
    {
      step,
      confirmedBy: nameOf(acting.caller?.id),
      occurredAt: notInTheFuture(acting, occurredAt),
      reportedAt: acting.clock.now().toISOString(),
      note,
      photoId,
    },
  ];

  const { workshop } = order;
  const isPickup = leg.kind === 'pickup';
  const address = isPickup ? order.pickupAddress : order.returnAddress;
  const atCustomer = address ? addressText(address) : '';
  const atWorkshop = `${workshop.name}, ${workshopAddress(workshop)}`;
  return issue(acting, order, {
    terms: await termsOf(acting, order),
    subjectId: leg.id,
    body: {
      kind: 'transport_record',
      legKind: leg.kind,
      driver: leg.driverName,
      from: isPickup ? atCustomer : atWorkshop,
      to: isPickup ? atWorkshop : atCustomer,
      window: { start: leg.start, end: leg.end },
      handovers,
      insurance: workshop.insurance,
    },
  });
}
