import type { Endpoint } from '@bike-repair/core/contract/endpoint';
import { Refusal } from '@bike-repair/core/problem';
import { isOutage } from '../database/outage.ts';
import { inTransaction } from '../services.ts';
import {
  keepAnswer,
  keepRefusal,
  replaceAnswer,
  Replay,
  replayIfAnswered,
  type Attempt,
  type StoredAnswer,
} from './idempotency.ts';
import { refusalBody } from './problems.ts';
import type { RequestContext, Route, Work } from './route.ts';

export function successStatusOf({ response, download, creates }: Endpoint): number {
  if (!response && !download) return 204;
  return creates ? 201 : 200;
}

/** Runs a route's handler, and keeps its answer for repeats of the same idempotency key. */
export async function runRoute(
  { endpoint, handle }: Route,
  context: RequestContext,
  attempt: Attempt | undefined,
): Promise<StoredAnswer> {
  const status = successStatusOf(endpoint);
  const answerWith = (result: unknown) => ({
    status,
    body: status === 204 ? null : JSON.stringify(result),
  });
  let committed: { result: unknown; answer: StoredAnswer } | undefined;

  async function commit(work: Work) {
    try {
      committed = await inTransaction(context, async (inside) => {
        const result = await work(inside);
        const answer = answerWith(result);
        if (attempt) await keepAnswer(inside, attempt, answer);
        return { result, answer };
      });
      return committed.result;
    } catch (error) {
      if (!attempt || isOutage(error)) throw error;
      // A refusal is an answer too: a late repeat must not succeed once the order has moved on.
      if (error instanceof Refusal && error.problem.status < 429) {
        const body = JSON.stringify(refusalBody(error, context.language));
        await keepRefusal(context, attempt, { status: error.problem.status, body });
      }
      // A repeat does its work anew, and always fails: at the latest when it keeps its answer.
      await replayIfAnswered(context, attempt);
      throw error;
    }
  }

  try {
    const result = await handle(context, commit);
    if (committed && committed.result === result) return committed.answer;
    const answer = answerWith(result);
    if (committed && attempt) await replaceAnswer(context, attempt, answer);
    return answer;
  } catch (error) {
    if (error instanceof Replay) return error.answer;
    throw error;
  }
}
