import type { Leg } from '../contract/orders.ts';
import { isActiveLeg, type Status } from './order.ts';

/** What a driver can say about a stop. `handed_over` is "collected" or "delivered". */
export const reportKinds = ['set_out', 'handed_over', 'nobody_home'] as const;
export type ReportKind = (typeof reportKinds)[number];

export const reportOutcomes = ['recorded', 'already_done', 'refused'] as const;
export type ReportOutcome = (typeof reportOutcomes)[number];

interface Verdict {
  outcome: ReportOutcome;
  /** The leg that the report counts for: the one it names, or the one that took its place. */
  leg: Leg;
}

/** Judges a report that may be hours old against what has happened to the order since. */
export function judgeReport(
  order: { status: Status; legs: readonly Leg[] },
  named: Leg,
  kind: ReportKind,
): Verdict {
  const newest = order.legs.filter((leg) => leg.kind === named.kind).at(-1) ?? named;
  const verdict = (outcome: ReportOutcome, leg = named) => ({ outcome, leg });

  if (named.state === 'failed' && kind !== 'handed_over') return verdict('already_done');
  if (newest.state === 'done') {
    return verdict('already_done', kind === 'handed_over' ? newest : named);
  }
  if (newest.driverId !== named.driverId) return verdict('refused');
  if (!isActiveLeg(newest)) {
    // Someone may open the door after all, just as "nobody home" has gone out.
    const cameLate =
      kind === 'handed_over' && newest.state === 'failed' && order.status === 'pickup_scheduled';
    return cameLate ? verdict('recorded', newest) : verdict('refused');
  }

  if (kind === 'set_out' && newest.state === 'under_way') return verdict('already_done');
  // A new time stands, unless the bicycle itself has moved.
  const hasNewTime = newest !== named && newest.state === 'scheduled';
  const movesBicycle = kind === 'handed_over' || (kind === 'set_out' && named.kind === 'return');
  return hasNewTime && !movesBicycle ? verdict('already_done') : verdict('recorded', newest);
}
