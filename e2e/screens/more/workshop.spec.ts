import { invite } from '@bike-repair/core/contract/team';
import { messages as figures } from '../../../apps/mobile/src/features/figures/messages.ts';
import { messages as prices } from '../../../apps/mobile/src/features/price-list/messages.ts';
import { messages as team } from '../../../apps/mobile/src/features/team/messages.ts';
import { messages as hours } from '../../../apps/mobile/src/features/workshop-settings/hours/messages.ts';
import { checkScreen } from '../../support/check-screen.js';
import {
  aCustomer,
  anOrder,
  aUser,
  aWorkshop,
  expect,
  sheetOf,
  tap,
  test,
} from '../../support/fixtures.js';

const asManager = (path, prepare) =>
  checkScreen(async (server) => ({ person: (await aWorkshop(server)).manager, path, prepare }));
const tapping = (name, role) => (page, t) => tap(page, t(name), role);

for (const editor of ['contact', 'address', 'skills', 'pickups', 'insurance', 'vatNumber'])
  test(`Workshop ${editor}`, asManager(`/workshop/details?edit=${editor}`));

test('Workshop hours as text', asManager('/workshop/hours', tapping(hours.asText)));

test('Workshop without prices', asManager('/workshop/prices'));

test('Workshop new price', asManager('/workshop/prices', tapping(prices.add)));

test('Workshop inviting', asManager('/workshop/team', tapping(team.invite)));

test(
  'Workshop member',
  asManager('/workshop/team', (page) => tap(page, 'Test Driver')),
);

test(
  'Workshop figures for chosen days',
  asManager('/workshop/figures', tapping(figures.days, 'radio')),
);

test('Settings for a manager', asManager('/settings'));

test(
  'Updates for staff',
  checkScreen(async (server, language) => {
    const workshop = await aWorkshop(server);
    const person = await aUser(server, { role: 'staff', workshopId: workshop.id, language });
    await anOrder(server, 'in_repair', { workshop });
    return { person, path: '/notifications' };
  }),
);

test(
  'Workshop joining',
  checkScreen(async (server) => {
    const [{ manager }, person] = [await aWorkshop(server), await aCustomer(server)];
    await manager.call(invite, { body: { email: person.email, role: 'driver' } });
    async function prepare(page, t) {
      await tap(page, t(team.accept));
      await expect(sheetOf(page)).toBeVisible();
    }
    return { person, path: '/orders', prepare };
  }),
);
