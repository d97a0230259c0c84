import type { StatusEvent } from '@bike-repair/core/contract/orders';
import { inEveryLanguage, type Localized } from '@bike-repair/core/language';
import { describeEvent } from '@bike-repair/core/messages/events';
import { outlookOf } from '@bike-repair/core/messages/outlooks';
import { stepTitles } from '@bike-repair/core/messages/steps';
import { activeLeg, type Step } from '@bike-repair/core/rules/order';
import { misfitQuotes } from '@bike-repair/core/rules/quotes';
import { notify, type Notice } from '#features/notifications/index.ts';
import type { Acting, StoredOrder } from './load-order.ts';
import { driverTitles, newOrderTitle, replaceQuoteHint } from './messages.ts';

const emailed: readonly Step[] = ['send-quote', 'deliver'];
const alwaysForStaff: readonly Step[] = ['pay', 'fail-attempt'];

interface Announcement {
  order: StoredOrder;
  event: StatusEvent;
  /** The driver whom the order had before this step. */
  formerDriverId: string | null;
  tellCustomer: boolean;
}

/** What changed for each driver: a leg that they got, lost, or must drive elsewhere. */
function newsForDrivers({ order, event, formerDriverId }: Announcement): [string, Localized][] {
  const leg = activeLeg(order);
  const news: [string, Localized][] = [];
  if (leg && event.details.window) news.push([leg.driverId, driverTitles[leg.kind]]);
  if (leg?.kind === 'return' && event.step === 'choose-return') {
    news.push([leg.driverId, driverTitles.newAddress]);
  }
  const endsOrder = event.step === 'cancel' || event.step === 'close';
  const theirLeg = order.legs.findLast(({ driverId }) => driverId === formerDriverId);
  if (theirLeg?.state === 'cancelled' && (endsOrder || order.driverId !== formerDriverId)) {
    news.push([theirLeg.driverId, driverTitles.calledOff]);
  }
  return news.filter(([driverId]) => driverId !== event.actorId);
}

const customerBody = ({ order, event }: Announcement) =>
  inEveryLanguage((language) => {
    // The outlook names an agreed time itself.
    const detail = !event.details.window && describeEvent(event, language);
    const heading = [order.bike.label, order.workshop.name, detail].filter(Boolean).join(' · ');
    const outlook = !order.closeReason && outlookOf(order, language);
    return [heading, event.note, outlook].filter(Boolean).join('\n');
  });

/** Tells the customer of a step, and the workshop's people of what now waits for them. */
export async function announceStep(acting: Acting, announcement: Announcement): Promise<void> {
  const { order, event, tellCustomer } = announcement;
  const about = { orderId: order.id, status: order.status };
  const job = `#${order.number} ${order.bike.label}`;
  const bodyOf = (hint?: Localized) =>
    inEveryLanguage((language) => {
      const heading = [job, describeEvent(event, language)].filter(Boolean).join(' · ');
      return [heading, event.note, hint?.[language]].filter(Boolean).join('\n');
    });

  const notices: Notice[] = [];
  if (tellCustomer) {
    notices.push({
      ...about,
      userIds: [order.customerId],
      title: stepTitles[event.step],
      body: customerBody(announcement),
      alsoByEmail: emailed.includes(event.step),
    });
  }
  if (event.actorId === order.customerId || alwaysForStaff.includes(event.step)) {
    notices.push({
      ...about,
      staffOf: order.workshopId,
      title: event.step === 'book' ? newOrderTitle : stepTitles[event.step],
      body: bodyOf(misfitQuotes(order).length > 0 ? replaceQuoteHint : undefined),
    });
  }
  for (const [driverId, title] of newsForDrivers(announcement)) {
    notices.push({ ...about, userIds: [driverId], title, body: bodyOf() });
  }
  await notify(acting, ...notices);
}
