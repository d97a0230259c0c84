import { once } from 'node:events';
import { createServer } from 'node:net';
import { InvalidArgumentError, Option } from 'commander';
import { OperatorError } from '#platform/operator-error.ts';

export interface Address {
  host: string;
  port: number;
}

function parsePort(typed: string): number {
  if (/^\d+$/.test(typed) && Number(typed) <= 65535) return Number(typed);
  throw new InvalidArgumentError('A port is a number from 0 to 65535.');
}

export const portOption = () =>
  new Option('--port <n>', 'the port to listen on').default(3000).argParser(parsePort);

export const hostOption = () =>
  new Option('--host <h>', 'the address to listen on').default('127.0.0.1');

/** Asked before anything is started, so that the answer comes at once. */
export async function assertFree({ host, port }: Address, setting = '--port'): Promise<void> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what uses it, or choose another with ${setting}.`
        : `Cannot listen on ${host}, port ${port} (${code ?? 'unknown cause'}). Check the host and ${setting}.`,
    );
  }
  await once(probe.close(), 'close');
}
