import { hash } from 'node:crypto';
import type { Request } from 'express';
import type { ActorContext } from '../context.ts';
import { InvalidInputError } from './errors.ts';
import {
  getIdempotencyRecord,
  insertIdempotencyKey,
  saveIdempotentResponse,
} from './idempotency.repository.ts';

const KEY_PATTERN = /^[\x21-\x7e]{1,128}$/;

/**
 * Runs `operation` unless the actor has already completed a request with the same `Idempotency-Key`, and returns the
 * first response body. It runs inside the write's transaction, so a failed write stores no key.
 */
export async function runOnce(
  { database, actor, now }: ActorContext,
  request: Request,
  operation: () => Promise<unknown>,
): Promise<unknown> {
  const key = request.get('Idempotency-Key');
  if (key === undefined) {
    return operation();
  }
  if (!KEY_PATTERN.test(key)) {
    throw new InvalidInputError({ 'Idempotency-Key': 'expected 1 to 128 printable ASCII characters' });
  }

  const identity = { userId: actor.id, key };
  const requestHash = hash('sha256', JSON.stringify([request.method, request.path, request.body]));
  if (await insertIdempotencyKey(database, identity, requestHash, now)) {
    const responseBody = await operation();
    await saveIdempotentResponse(database, identity, responseBody);
    return responseBody;
  }

  const record = await getIdempotencyRecord(database, identity);
  if (record.requestHash !== requestHash) {
    throw new InvalidInputError(
      { 'Idempotency-Key': `${key} was used for a different request` },
      'idempotency_key_reused',
    );
  }
  return record.responseBody;
}
