import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { scheduleFrom } from './schedule.ts';

const terms = ['Mo-Su 09:00-17:00', '24/7', 'Mo-Su 00:00-02:30,22:00-24:00'].map(
  (openingHours) => ({ openingHours, country: 'dk', closedDates: [] }),
);

/** A process cannot be moved to another zone under Jest, so this starts one there. */
async function schedulesIn(TZ) {
  const script = `import { scheduleFrom } from '${new URL('schedule.ts', import.meta.url)}';
    const terms = ${JSON.stringify(terms)};
    console.log(JSON.stringify(terms.map((each) => scheduleFrom('2027-03-24', each))));`;
  const { stdout } = await promisify(execFile)(process.execPath, ['-e', script], { env: { TZ } });
  return JSON.parse(stdout);
}

// Auckland and Beirut change their own clocks in these two weeks, Beirut at midnight.
test.each(['America/Los_Angeles', 'Pacific/Auckland', 'Asia/Beirut', 'Europe/Copenhagen'])(
  'a server in %s finds the same hours around the change to summer time',
  async (zone) => {
    const schedules = await schedulesIn(zone);
    expect(schedules[0].open).toContainEqual({
      start: '2027-03-30T07:00:00.000Z',
      end: '2027-03-30T15:00:00.000Z',
    });
    expect(schedules).toEqual(terms.map((each) => scheduleFrom('2027-03-24', each)));
  },
);
