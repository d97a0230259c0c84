import { checkScreen } from '../support/check-screen.js';
import { aStop, press } from '../support/driving.js';
import { aWorkshop, expect, test } from '../support/fixtures.js';
import { report } from '../../apps/server/test/driving.js';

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
