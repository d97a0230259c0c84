// Packs the project, installs the tarball outside the checkout, and uses its demo.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const folder = mkdtempSync(join(tmpdir(), 'bike-repair-package-'));
const program = join(folder, 'node_modules/.bin/bike-repair');
const npm = (...args) => execFileSync('npm', [...args, '--loglevel=error'], { stdio: 'inherit' });

function install() {
  npm('pack', '--pack-destination', folder);
  const [tarball] = readdirSync(folder);
  npm(
    'install',
    '--prefix',
    folder,
    '--no-audit',
    '--no-fund',
    '--prefer-offline',
    join(folder, tarball),
  );
  for (const tool of ['expo', 'react-native', 'typescript', 'esbuild', 'jest']) {
    assert(!existsSync(join(folder, 'node_modules', tool)), `The package pulls in ${tool}`);
  }
}

async function useDemo(output) {
  const lines = on(createInterface(output), 'line', { close: ['close'] });
  async function printed(pattern) {
    const { value, done } = await lines.next();
    assert(!done, `The demo ended before it printed ${pattern}`);
    return pattern.exec(value[0])?.[1] ?? printed(pattern);
  }
  const url = await printed(/running at (\S+)/);
  let token;
  async function ask(path, body) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const options = body && { method: 'POST', body: JSON.stringify(body) };
    const answer = await fetch(url + path, { headers, ...options });
    assert(answer.ok, `${path} answered ${answer.status}`);
    return answer;
  }
  const json = async (path, body) => (await ask(path, body)).json();

  const [, script] = /<script src="([^"]+)"/.exec(await (await ask('/')).text());
  const { headers } = await ask(script);
  assert.match(headers.get('cache-control'), /immutable/);
  assert.match(headers.get('content-encoding'), /^(br|gzip)$/);

  const email = 'customer@example.com';
  await ask('/api/auth/code', { email });
  const code = await printed(/customer@example\.com.*code (\d{6})/);
  ({ token } = await json('/api/auth/token', { email, code }));
  const [order] = (await json('/api/orders?status=delivered')).items;
  const [document] = (await json(`/api/orders/${order.id}`)).documents;
  assert.match(await (await ask(`/api/documents/${document.id}`)).text(), /^%PDF/);
}

try {
  install();
  assert.match(String(execFileSync(program, ['--version'])), /^\d+\.\d+\.\d+\n$/);
  const demo = spawn(program, ['demo', '--port', '0'], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(demo, 'exit');
  await useDemo(demo.stdout).finally(() => demo.kill() && ended);
  assert.equal(demo.exitCode, 0);
  console.log('The installed package serves the web app, a sign-in and a PDF.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
