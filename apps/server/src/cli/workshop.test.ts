import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { searchWorkshops } from '@bike-repair/core/contract/workshops';
import { useServer } from '#test/use-server.js';

const server = useServer();

function workshop(...args) {
  const env = { ...process.env, DATABASE_URL: server.services.config.databaseUrl };
  const command = ['apps/server/src/cli/main.ts', 'workshop', ...args];
  return promisify(execFile)(process.execPath, command, { env }).catch((failure) => failure);
}

test('the operator adds, lists and disables a workshop while the server runs', async () => {
  const found = async () =>
    (await server.stranger.call(searchWorkshops, { query: { country: 'dk', postalCode: '8000' } }))
      .items;
  const added = await workshop(
    ...['add', '--name', 'Ny Cykler', '--address', 'Testvej 1', '--postal-code', '8000'],
    ...['--country', 'dk', '--phone', '00000000', '--opening-hours', 'Mo-Fr 09:00-17:00'],
    ...['--pickup-radius-km', '5', '--manager-email', 'ny@example.com', '--vat-number', '12345678'],
  );
  const [{ id }] = await found();
  expect(added.stdout).toContain(`No pickups until the manager enters insurance: 1.\nId: ${id}`);

  await workshop('disable', 'ny cykler');
  expect(await found()).toEqual([]);
  expect((await workshop('list')).stdout).toContain(
    `${id}\tNy Cykler\tTestvej 1, 8000 Aarhus C\tdk\tdisabled\tny@example.com`,
  );
}, 30_000);

test('an import with a fault names it and fails', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'workshops-'));
  const file = join(folder, 'workshops.csv');
  await writeFile(
    file,
    'name,address,postal_code,country,phone,skills,opening_hours,pickup_radius_km,manager_email\n' +
      'Fejl Cykler,Testvej 2,0000,dk,00000000,gears,24/7,5,fejl@example.com\n',
  );
  const { code, stderr } = await workshop('import', file);
  await rm(folder, { recursive: true });
  expect(code).toBe(1);
  expect(stderr).toBe('Row 2, column postal_code: Postal code not found\nNothing was changed.\n');
}, 30_000);
