import { jobName } from '@bike-repair/core/format';
import { inEveryLanguage, type Localized } from '@bike-repair/core/language';
import { notify } from '#features/notifications/index.ts';
import { refreshScreens, type StoredOrder } from '#features/orders/index.ts';
import type { Services } from '#platform/services.ts';

/** Either ours, in every language, or a person's own words. */
type Words = Localized | string;

interface News {
  title: Localized;
  customer?: Words;
  team?: Words;
  /** A driver who hears the same as the staff. */
  driverId?: string;
}

/** Spreads news about an order that is no step on its timeline. */
export async function tell(services: Services, order: StoredOrder, news: News): Promise<void> {
  const about = { orderId: order.id, status: order.status, title: news.title };
  const bodyOf = (subject: string, words: Words) =>
    inEveryLanguage(
      (language) => `${subject} · ${typeof words === 'string' ? words : words[language]}`,
    );

  if (news.customer) {
    const body = bodyOf(order.bike.label, news.customer);
    await notify(services, { ...about, body, userIds: [order.customerId] });
  }
  if (news.team) {
    const body = bodyOf(jobName(order), news.team);
    const userIds = news.driverId ? [news.driverId] : [];
    await notify(services, { ...about, body, userIds, staffOf: order.workshopId });
  }
  await refreshScreens(services, order);
}
