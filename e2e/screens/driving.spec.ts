import { reportDamage } from '@bike-repair/core/contract/incidents';
import { cancel } from '@bike-repair/core/contract/order-actions';
import { sharePosition } from '@bike-repair/core/contract/tracking';
import { aPhoto } from '../../apps/server/test/photos.js';
import { checkScreen } from '../support/check-screen.js';
import { aDay, aStop, north, report } from '../support/driving.js';
import { anOrder, aWorkshop, expect, press, shown, test } from '../support/fixtures.js';

test(
  'Run without stops',
  checkScreen(async (server) => ({ person: (await aWorkshop(server)).driver, path: '/run' })),
);

test(
  'Run',
  checkScreen(async (server) => ({ person: (await aDay(server)).driver, path: '/run' })),
);

test(
  'Run confirming a pickup',
  checkScreen(async (server) => ({
    person: (await aDay(server)).driver,
    path: '/run',
    async prepare(page, t) {
      await press(page, t({ en: 'Collected', da: 'Hentet', de: 'Abgeholt' }));
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  })),
);

test(
  'Run of all drivers',
  checkScreen(async (server) => ({ person: (await aDay(server)).staff, path: '/run' })),
);

test(
  'Order with the van on its way',
  checkScreen(async (server) => {
    const workshop = await aWorkshop(server);
    const { order, leg, customer, driver } = await aStop(server, workshop, { km: 3 });
    await report(server, driver, leg, 'set_out');
    await driver.call(sharePosition, { body: { legId: leg.id, ...north(1), ageSeconds: 130 } });
    const estimate = {
      en: 'Estimated arrival',
      da: 'Forventet ankomst',
      de: 'Ankunft gegen',
    };
    return {
      person: customer,
      path: `/orders/${order.id}`,
      prepare: (page, t) => expect(shown(page, t(estimate))).toBeVisible(),
    };
  }),
);

test(
  'Report transport damage',
  checkScreen(async (server) => {
    const { order, customer } = await anOrder(server, 'delivered');
    const button = {
      en: 'Report transport damage',
      da: 'Anmeld transportskade',
      de: 'Transportschaden melden',
    };
    return {
      person: customer,
      path: `/orders/${order.id}`,
      prepare: (page, t) => press(page, t(button)),
    };
  }),
);

async function anInboxWithAlerts(server, alert) {
  const { order, customer, workshop, driver, staff } = await anOrder(server, 'delivered');
  const photos = [(await aPhoto(customer)).id];
  await customer.on(order, reportDamage, {
    description: 'The top tube has a new scratch.',
    photos,
  });
  const cancelled = await aStop(server, workshop);
  await cancelled.customer.on(cancelled.order, cancel);
  await report(server, driver, cancelled.leg, 'handed_over', {
    photoId: (await aPhoto(driver)).id,
  });
  return { person: staff, path: '/inbox', prepare: (page, t) => shown(page, t(alert)).click() };
}

test(
  'Refused handover',
  checkScreen((server) =>
    anInboxWithAlerts(server, { en: 'change of plan', da: 'ændret plan', de: 'Planänderung' }),
  ),
);

test(
  'Damage report for staff',
  checkScreen((server) =>
    anInboxWithAlerts(server, {
      en: 'Transport damage',
      da: 'Transportskade',
      de: 'Transportschaden',
    }),
  ),
);
