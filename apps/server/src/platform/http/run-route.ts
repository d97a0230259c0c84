import type { Endpoint } from '@bike-repair/core/contract/endpoint';
import type { Language } from '@bike-repair/core/language';
import { Refusal } from '@bike-repair/core/problem';
import { inTransaction } from '../services.ts';
import { claim, remember, Replay, type Attempt, type StoredAnswer } from './idempotency.ts';
import { refusalBody } from './problems.ts';
import type { CallerContext, Route } from './route.ts';

type RequestContext = CallerContext & { language: Language };
type Work = (context: RequestContext) => unknown;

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
        if (attempt) await claim(inside, attempt);
        const result = await work(inside);
        const answer = answerWith(result);
        if (attempt) await remember(inside, attempt, answer);
        return { result, answer };
      });
      return committed.result;
    } catch (error) {
      // A refusal is an answer too: a late repeat must not succeed once the order has moved on.
      if (attempt && error instanceof Refusal && error.problem.status < 429) {
        const body = JSON.stringify(refusalBody(error, context.language));
        await claim(context, attempt, { status: error.problem.status, body });
      }
      throw error;
    }
  }

  try {
    const result = await handle(context as never, commit as never);
    if (committed && committed.result === result) return committed.answer;
    const answer = answerWith(result);
    if (committed && attempt) await remember(context, attempt, answer);
    return answer;
  } catch (error) {
    if (error instanceof Replay) return error.answer;
    throw error;
  }
}
