/** Every stored time comes from here, never from SQL's `now()`, so that tests can move it. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** When something happened by a phone's clock, which may run fast. */
export function notInTheFuture({ clock }: { clock: Clock }, occurredAt?: string | null): string {
  const now = clock.now().toISOString();
  return occurredAt && occurredAt < now ? occurredAt : now;
}
