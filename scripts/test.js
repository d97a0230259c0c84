import { availableParallelism } from 'node:os';
import { forExport } from './build/expo.js';
import { setUpCheckout } from './setup/checkout.js';
import { announce, fail, run } from './setup/run.js';

const words = (command) => command.split(' ');
const script = (name) => ['npm', 'run', '--silent', name];
// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ' --no-bytecode' : '';

const exportPhones = words(`expo export -p ios -p android --output-dir dist/phones${bytecode}`);

// A row is taken in order by one core. The longest come first, so that the cores finish together.
const rows = [
  [
    ['Web build', script('build:web')],
    ['Package', script('test:package')],
    ['Phone bundles', exportPhones, forExport],
  ],
  [['Server tests', script('test:server')]],
  [['App tests', script('test:app')]],
  [['Lint', script('lint')]],
  [['App types', words('tsc -p apps/mobile')]],
  [['Server types', words('tsc -p .')]],
  [['Format', words('prettier --check .')]],
  [['Import rules', words('depcruise packages/core/src apps/server/src apps/mobile/src')]],
  [['Unused code', words('knip --no-progress')]],
];

const failed = [];
const secondsSince = (start) => `${Math.round((Date.now() - start) / 1000)} s`;

async function check(name, command, options) {
  const start = Date.now();
  announce(name);
  const { code, output } = await run(command, options);
  const counts = /^Tests: +(.*)/m.exec(output)?.[1];
  if (code !== 0) {
    failed.push(name);
    console.log(output);
  }
  const details = [secondsSince(start), counts].filter(Boolean).join('; ');
  console.log(`${code === 0 ? 'passed' : 'FAILED'}  ${name} (${details})`);
}

async function takeRows() {
  while (rows.length > 0) for (const each of rows.shift()) await check(...each);
}

const start = Date.now();
await setUpCheckout();
await Promise.all(Array.from({ length: Math.min(availableParallelism(), 4) }, takeRows));

// These get the machine to themselves, since a starved browser misses its deadlines.
await check('Browser tests', script('test:browser'), { stdio: 'inherit' });

if (failed.length > 0) fail(`\nFailed: ${failed.join(', ')}`);
console.log(`\nEverything passed in ${secondsSince(start)}.`);
