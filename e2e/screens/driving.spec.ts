import { reportDamage } from '@bike-repair/core/contract/incidents';
import { cancel } from '@bike-repair/core/contract/order-actions';
import { sharePosition } from '@bike-repair/core/contract/tracking';
import { reportNames } from '@bike-repair/core/messages/legs';
import {
  messages as run,
  queueMessages,
} from '../../apps/mobile/src/features/driver-run/messages.ts';
import { aPhoto } from '../../apps/server/test/photos.js';
import { checkScreen } from '../support/check-screen.js';
import { aStop, north, report } from '../support/driving.js';
import { anOrder, aWorkshop, expect, press, shown, tap, test } from '../support/fixtures.js';

async function aDay(server) {
  const workshop = await aWorkshop(server);
  const done = await aStop(server, workshop, { line: 'Åboulevarden 52', km: 0.5 });
  await report(server, workshop.driver, done.leg, 'handed_over');
  const accessNotes = 'Gate code 1234, the bicycle stands in the yard.';
  await aStop(server, workshop, { line: 'Nørregade 12B, 3. th.', km: 1, accessNotes });
  const bike = { label: 'Family cargo bike', type: 'cargo' };
  await aStop(server, workshop, { line: 'Trøjborgvej 8', km: 2, kind: 'return', bike });
  await aStop(server, workshop, { line: 'Skovvejen 17', km: 3, kind: 'return' });
  return workshop;
}

test(
  'Run without stops',
  checkScreen(async (server) => ({ person: (await aWorkshop(server)).driver, path: '/run' })),
);

const onTheRun = (who, prepare) =>
  checkScreen(async (server) => ({ person: (await aDay(server))[who], path: '/run', prepare }));

test('Run', onTheRun('driver'));

test(
  'Run confirming a pickup',
  onTheRun('driver', async (page, t) => {
    await press(page, t(reportNames.pickup.handed_over));
    await expect(page.getByRole('dialog')).toBeVisible();
  }),
);

test('Run of all drivers', onTheRun('staff'));

test(
  'Run with nobody home',
  onTheRun('driver', (page, t) => press(page, t(reportNames.pickup.nobody_home))),
);

test(
  'Run loading the van',
  onTheRun('driver', (page, t) => tap(page, t(run.load(2)))),
);

test(
  'Run without coverage',
  onTheRun('driver', async (page, t) => {
    await expect(shown(page, t(run.nextStop))).toBeVisible();
    await page.context().setOffline(true);
    await press(page, t(run.setOut));
    await expect(shown(page, t(queueMessages.waiting(1)))).toBeVisible();
  }),
);

test(
  'Run moving a stop',
  onTheRun('staff', (page, t) => tap(page, `${t(run.move)}: Skovvejen 17`)),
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
