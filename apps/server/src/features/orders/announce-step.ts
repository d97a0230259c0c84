import type { StatusEvent } from '@bike-repair/core/contract/orders';
import { inEveryLanguage, type Language } from '@bike-repair/core/language';
import { describeEvent } from '@bike-repair/core/messages/events';
import { stepTitles } from '@bike-repair/core/messages/steps';
import { waitTexts } from '@bike-repair/core/messages/waits';
import type { Step } from '@bike-repair/core/rules/order';
import { misfitQuotes } from '@bike-repair/core/rules/quotes';
import { notify } from '#features/notifications/index.ts';
import type { Acting, StoredOrder } from './load-order.ts';
import { replaceQuoteHint } from './messages.ts';

const emailed: readonly Step[] = ['send-quote', 'deliver'];
const alwaysForStaff: readonly Step[] = ['pay', 'fail-attempt'];
const forDriver: readonly Step[] = [
  'schedule-pickup',
  'schedule-return',
  'switch-to-dropoff',
  'cancel',
  'choose-return',
];

/** The driver of a leg that this step made, moved or called off. */
function driverToTell(order: StoredOrder, event: StatusEvent): string[] {
  const leg = order.legs.at(-1);
  if (!leg || leg.driverId === event.actorId || !forDriver.includes(event.step)) return [];
  return event.step === 'choose-return' && leg.kind === 'pickup' ? [] : [leg.driverId];
}

/** Tells the customer of a step, and the workshop's people of what now waits for them. */
export async function announceStep(
  acting: Acting,
  order: StoredOrder,
  event: StatusEvent,
  { tellCustomer }: { tellCustomer: boolean },
): Promise<void> {
  const about = { orderId: order.id, status: order.status, title: stepTitles[event.step] };
  const bodyWith = (subject: string, outlook: (language: Language) => string | false) =>
    inEveryLanguage((language) =>
      [subject, describeEvent(event, language), event.note, outlook(language)]
        .filter(Boolean)
        .join(' · '),
    );

  if (tellCustomer) {
    await notify(acting, {
      ...about,
      userIds: [order.customerId],
      body: bodyWith(order.bike.label, (language) => waitTexts[order.waitingFor][language]),
      alsoByEmail: emailed.includes(event.step),
    });
  }

  const needsNewQuote = misfitQuotes(order).length > 0;
  const tellStaff = event.actorId === order.customerId || alwaysForStaff.includes(event.step);
  const drivers = driverToTell(order, event);
  if (tellStaff || drivers.length > 0) {
    await notify(acting, {
      ...about,
      userIds: drivers,
      ...(tellStaff && { staffOf: order.workshopId }),
      body: bodyWith(
        `#${order.number} ${order.bike.label}`,
        (language) => needsNewQuote && replaceQuoteHint[language],
      ),
    });
  }
}
