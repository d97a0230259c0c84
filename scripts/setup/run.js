// Everything in this folder runs on Node 20 and before any dependency is installed.
import { spawn } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

const running = new Set();
let stopping = false;

export function stopAll() {
  stopping = true;
  for (const child of running) child.kill('SIGTERM');
  if (running.size === 0) process.exit(1);
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopAll);

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Resolves to the exit code, and to the output unless `stdio` sends that elsewhere. */
export function run([program, ...args], { env, ...options } = {}) {
  const child = spawn(program, args, { cwd: root, env: { ...process.env, ...env }, ...options });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  child.on('error', (error) => (output += `Could not run ${program} (${error.code}).`));
  return new Promise((resolve) => {
    const end = (code) => {
      running.delete(child);
      if (!stopping) resolve({ code: code ?? 1, output });
      else if (running.size === 0) process.exit(code ?? 1);
    };
    // What a stopped program leaves behind may keep its output open.
    child.on('close', end).on('exit', (code) => stopping && end(code));
  });
}

/** Runs a program on our terminal, and ends when it does. */
export async function handOver(command, options) {
  const { code } = await run(command, { stdio: 'inherit', ...options });
  process.exitCode = code;
  if (running.size > 0) stopAll();
}

/** Progress goes to standard error, which leaves standard output to the command itself. */
export const announce = (title) => console.error(`${title} ...`);

/** A step that nothing can go on without. Its output is shown only if it fails. */
export async function step(title, command, options) {
  announce(title);
  const { code, output } = await run(command, options);
  if (code !== 0) fail(`${output.trim()}\n${title} failed.`);
}

export function isProgram(path) {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export const pathFolders = () => (process.env.PATH ?? '').split(delimiter);

export const onPath = (name) =>
  pathFolders()
    .map((folder) => join(folder, name))
    .find(isProgram);

export function putFirstOnPath(folder) {
  process.env.PATH = [folder, ...pathFolders()].join(delimiter);
}
