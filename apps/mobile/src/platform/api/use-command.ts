import type { Answer, Endpoint, Input, UrlParts } from '@bike-repair/core/contract/endpoint';
import { getOrder, order, type Order } from '@bike-repair/core/contract/orders';
import { useRef, useState } from 'react';
import { call } from './client';
import { isFinalAnswer } from './errors';
import { keyFor, newKey } from './idempotency-keys';
import { prime, refreshOpenScreens } from './use-api';

const showOrder = (changed: Order) => prime(getOrder, { params: { id: changed.id } }, changed);

/** Sends a change once, however often it is repeated, and brings the open screens up to date. */
export async function sendCommand<E extends Endpoint>(endpoint: E, input: Input<E>) {
  if (endpoint.access === 'public') return call(endpoint, input);
  const attempt = endpoint.upload ? undefined : await keyFor(endpoint, input as UrlParts);
  try {
    const answer = await call(endpoint, input, attempt?.key ?? newKey());
    await attempt?.answered();
    if (endpoint.response === order) await showOrder(answer as unknown as Order);
    return answer;
  } catch (error) {
    if (isFinalAnswer(error)) await attempt?.answered();
    throw error;
  } finally {
    void refreshOpenScreens();
  }
}

export interface Task<Args extends unknown[]> {
  /** Never throws: a failure is left in `error`. A tap while it is busy is ignored. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  error: unknown;
}

/** Tracks any work that a tap starts. */
export function useTask<Args extends unknown[]>(work: (...args: Args) => unknown): Task<Args> {
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await work(...args);
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error });
    }
    running.current = false;
  }
  return { run, busy: state.busy, error: state.error };
}

export const useCommand = <E extends Endpoint>(
  endpoint: E,
  onDone?: (answer: Answer<E>) => unknown,
) =>
  useTask(async (input: Input<E>) => {
    const answer = await sendCommand(endpoint, input);
    await onDone?.(answer);
  });
