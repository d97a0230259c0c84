import { getPickupReach, getWorkshop, searchWorkshops } from '@bike-repair/core/contract/workshops';
import { aWorkshop } from '#test/people.js';
import { useServer } from '#test/use-server.js';
import { openingHoursFault } from './index.ts';

const server = useServer();
const search = (query) => server.stranger.call(searchWorkshops, { query });
const names = ({ items }) => items.map((workshop) => workshop.name);

describe('search', () => {
  test('is nearest first in kilometres, not in degrees, and pages on', async () => {
    await aWorkshop(server, { name: '11 km north', lat: 57.1, lng: 9 });
    await aWorkshop(server, { name: '9 km east', lat: 57, lng: 9.15 });

    const first = await search({ lat: 57, lng: 9, limit: 1 });
    expect(first.items).toMatchObject([
      { name: '9 km east', distanceKm: 9.08, offersPickup: true },
    ]);
    const second = await search({ lat: 57, lng: 9, limit: 1, cursor: first.next });
    expect(second.items).toMatchObject([{ name: '11 km north', offersPickup: false }]);
  });

  test('by postal code finds those that have every skill asked for', async () => {
    await aWorkshop(server, { name: 'Both', skills: ['e_bike', 'cargo'] });
    await aWorkshop(server, { name: 'One', skills: ['cargo'] });
    const found = await search({
      country: 'DK',
      postalCode: 'DK-8000',
      skill: ['cargo', 'e_bike'],
    });
    expect(names(found)).toEqual(['Both']);
    expect(found.next).toBeNull();

    const typed = await search({ lat: 56.15, lng: 10.21, skill: ['Cargo bike', 'e-bike'] });
    expect(names(typed)).toEqual(['Both']);
  });

  test('leaves out the paused, the disabled and those without a VAT number', async () => {
    const skills = ['suspension'];
    await aWorkshop(server, { skills, searchPaused: true });
    await aWorkshop(server, { skills, active: false });
    await aWorkshop(server, { skills, vatNumber: null });
    await aWorkshop(server, { skills, name: 'Uninsured', insurance: null });
    const { items } = await search({ lat: 56.15, lng: 10.21, skill: skills });
    expect(items).toMatchObject([{ name: 'Uninsured', offersPickup: false }]);
  });

  test.each([
    [{}, 'country'],
    [{ lat: 56 }, 'lng'],
    [{ lat: 91, lng: 10 }, 'lat'],
    [{ country: 'dk', postalCode: '0001' }, 'postalCode'],
    [{ lat: 56, lng: 10, skill: 'welding' }, 'skill.0'],
  ])('%j is refused at %s', async (query, field) => {
    const { fields } = await server.stranger.refused(searchWorkshops, { query });
    expect(Object.keys(fields)).toEqual([field]);
  });
});

describe('opening hours', () => {
  async function shownAt(time, details) {
    const workshop = await aWorkshop(server, details);
    server.clock.set(time);
    return server.stranger.on(workshop, getWorkshop);
  }
  const splitDay = { openingHours: 'Mo-Fr 09:00-12:00,12:30-17:00' };

  test.each([
    ['2027-03-24T10:00Z', splitDay, { openNow: true, closesAt: '2027-03-24T11:00:00.000Z' }],
    ['2027-03-24T11:10Z', splitDay, { openNow: false, opensAt: '2027-03-24T11:30:00.000Z' }],
    ['2027-03-24T18:00Z', splitDay, { opensAt: '2027-03-30T07:00:00.000Z' }],
    ['2027-03-24T18:00Z', { ...splitDay, country: 'de' }, { opensAt: '2027-03-25T08:00:00.000Z' }],
    [
      '2027-03-24T18:00Z',
      { openingHours: 'Mo-Fr 09:00-17:00; PH 10:00-12:00' },
      { opensAt: '2027-03-25T09:00:00.000Z' },
    ],
    [
      '2027-03-24T18:00Z',
      { openingHours: 'PH off; Mo-Sa 08:00-18:00; ' },
      { opensAt: '2027-03-27T07:00:00.000Z' },
    ],
    [
      '2027-01-06T10:00Z',
      { openingHours: 'Apr-Oct 10:00-16:00' },
      { opensAt: '2027-04-01T08:00:00.000Z' },
    ],
    ['2027-03-26T23:30Z', { openingHours: '24/7' }, { openNow: true, closesAt: null }],
  ])('at %s, %j gives %j', async (time, details, expected) => {
    expect(await shownAt(time, details)).toMatchObject(expected);
  });

  test.each([
    ['Epiphany', '2027-01-06', '80331', false],
    ['Epiphany', '2027-01-06', '20095', true],
    ['Women’s Day', '2027-03-08', '10115', false],
    ['Augsburg’s own holiday', '2028-08-08', '80331', true],
    ['Assumption Day', '2028-08-15', '66111', false],
  ])('on %s, %s, a workshop in DE-%s is open: %s', async (_, date, postalCode, openNow) => {
    const details = { ...splitDay, country: 'de', postalCode, skills: ['mtb'] };
    const shown = await shownAt(`${date}T09:00Z`, details);
    const { items } = await search({ lat: shown.lat, lng: shown.lng, skill: 'mtb' });
    expect([shown, items.find(({ id }) => id === shown.id)]).toMatchObject([
      { openNow },
      { openNow },
    ]);
  });

  test('the week shows holidays and closed dates as closed', async () => {
    const { week } = await shownAt('2027-03-24T10:00Z', {
      ...splitDay,
      closedDates: ['2027-03-30'],
    });
    expect(week.map((day) => day.spans.length)).toEqual([2, 0, 0, 0, 0, 0, 0]);
  });

  test('"by appointment" is passed on, and never counts as open', async () => {
    const shown = await shownAt('2027-03-24T10:00Z', { openingHours: '"efter aftale"' });
    expect(shown).toMatchObject({ openNow: false, opensAt: null });
    expect(shown.week[0]).toEqual({ date: '2027-03-24', spans: [], note: 'efter aftale' });
  });

  test.each(['Man-Fre 9-17', 'Mo-Fr 9.00–17.30; Sa 10:00-13:00;'])('%j can be used', (text) => {
    expect(openingHoursFault(text, 'dk')).toBeUndefined();
  });

  test.each([
    ['Mo-Fr 09:00-17:00; Sa 25:00-26:00', 'Sa 25:00”'],
    ['Mo-Fr 09:00-17:00; SH off', '“SH” cannot be used'],
    ['Mo-Fr 10:00+', '“+” cannot be used'],
    ['Mo-Fr 09:00-17:00; easter +270 days off', 'Write them like this'],
    ['', 'cannot be read'],
  ])('%j is refused, saying where', (text, fault) => {
    expect(openingHoursFault(text, 'dk').en).toContain(fault);
  });
});

test('an address is checked against the radius before it is booked', async () => {
  const { id } = await aWorkshop(server);
  const reach = (query) => server.stranger.call(getPickupReach, { params: { id }, query });
  expect(await reach({ lat: 56.2, lng: 10.21 })).toEqual({ distanceKm: 5.56, offersPickup: true });
  expect(await reach({ country: 'dk', postalCode: '5000' })).toMatchObject({ offersPickup: false });
});
