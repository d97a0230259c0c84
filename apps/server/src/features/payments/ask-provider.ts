import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import type { Services } from '#platform/services.ts';

/** For a call that someone waits for and can simply try again: a failure answers 503. */
export const askProvider = <Answer>({ log }: Services, ask: () => Promise<Answer>) =>
  ask().catch((error: unknown) => {
    log.error({ err: error }, 'The payment provider did not answer');
    return refuse(problems.unavailable);
  });
