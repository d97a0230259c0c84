import { createHash } from 'node:crypto';
import type { Endpoint } from '@bike-repair/core/contract/endpoint';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import type { FastifyRequest } from 'fastify';
import { query, sql, write } from '../database/query.ts';
import type { Services } from '../services.ts';

export interface Attempt {
  userId: string;
  key: string;
  fingerprint: Buffer;
}

export interface StoredAnswer {
  status: number;
  body: string | null;
}

/** Thrown to leave the handler when its key has been answered before. */
export class Replay extends Error {
  readonly answer: StoredAnswer;

  constructor(answer: StoredAnswer) {
    super('Answered before');
    this.answer = answer;
  }
}

export function attemptOf(request: FastifyRequest, endpoint: Endpoint, body: unknown) {
  if (!request.caller || endpoint.method === 'GET') return undefined;
  const key = request.headers['idempotency-key'];
  if (key === undefined && !endpoint.requiresIdempotencyKey) return undefined;
  if (typeof key !== 'string' || key === '' || key.length > 200) refuse(problems.keyRequired);

  const withoutSecrets = (field: string, value: unknown) =>
    endpoint.secretFields?.includes(field) ? undefined : value;
  const content = body instanceof Uint8Array ? body : JSON.stringify(body ?? {}, withoutSecrets);
  const fingerprint = createHash('sha256')
    .update(request.method + request.url)
    .update(content);
  return { userId: request.caller.id, key, fingerprint: fingerprint.digest() } satisfies Attempt;
}

const insertion = ({ clock }: Services, attempt: Attempt, answer: StoredAnswer) =>
  sql`insert into idempotency_keys ("userId", key, fingerprint, status, body, "createdAt")
    values (${attempt.userId}, ${attempt.key}, ${attempt.fingerprint}, ${answer.status}, ${answer.body},
      ${clock.now()})`;

/** A transaction's last statement. If the key has an answer already, it undoes all before it. */
export const keepAnswer = (services: Services, attempt: Attempt, answer: StoredAnswer) =>
  write(services.db, insertion(services, attempt, answer));

/** Keeps nothing if the key has an answer already. */
export const keepRefusal = (services: Services, attempt: Attempt, answer: StoredAnswer) =>
  write(services.db, sql`${insertion(services, attempt, answer)} on conflict do nothing`);

export const replaceAnswer = ({ db }: Services, attempt: Attempt, answer: StoredAnswer) =>
  write(
    db,
    sql`update idempotency_keys set status = ${answer.status}, body = ${answer.body}
      where "userId" = ${attempt.userId} and key = ${attempt.key}`,
  );

export async function replayIfAnswered({ db }: Services, attempt: Attempt) {
  const [earlier] = await query<StoredAnswer & { fingerprint: Buffer }>(
    db,
    sql`select fingerprint, status, body from idempotency_keys
      where "userId" = ${attempt.userId} and key = ${attempt.key}`,
  );
  if (!earlier) return;
  if (!earlier.fingerprint.equals(attempt.fingerprint)) refuse(problems.keyReused);
  throw new Replay(earlier);
}
