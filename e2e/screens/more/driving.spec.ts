import { reportNames } from '@bike-repair/core/messages/legs';
import { messages, queueMessages } from '../../../apps/mobile/src/features/driver-run/messages.ts';
import { checkScreen } from '../../support/check-screen.js';
import { aDay } from '../../support/driving.js';
import { expect, press, shown, tap, test } from '../../support/fixtures.js';

const onTheRun = (who, prepare) =>
  checkScreen(async (server) => ({ person: (await aDay(server))[who], path: '/run', prepare }));

async function setOutOffline(page, t) {
  await expect(shown(page, t(messages.nextStop))).toBeVisible();
  await page.context().setOffline(true);
  await press(page, t(messages.setOut));
  await expect(shown(page, t(queueMessages.waiting(1)))).toBeVisible();
}

test(
  'Run with nobody home',
  onTheRun('driver', (page, t) => press(page, t(reportNames.pickup.nobody_home))),
);

test(
  'Run loading the van',
  onTheRun('driver', (page, t) => tap(page, t(messages.load(2)))),
);

test('Run without coverage', onTheRun('driver', setOutOffline));

test(
  'Run with unsent reports',
  onTheRun('driver', async (page, t) => {
    await setOutOffline(page, t);
    await press(page, t(queueMessages.waiting(1)));
  }),
);

test(
  'Run moving a stop',
  onTheRun('staff', (page, t) => tap(page, `${t(messages.move)}: Skovvejen 17`)),
);
