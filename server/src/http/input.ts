import { promisify } from 'node:util';
import express, { type Request } from 'express';
import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { InvalidInputError, NotFoundError } from './errors.ts';

const MAX_FIELD_ERROR_COUNT = 20;

/** MySQL's JSON columns refuse an unpaired surrogate, which remains when a client cuts a text inside an emoji. */
function replaceUnpairedSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\uFFFD') : value;
}

/** Sets `request.body`. Endpoints call it after authentication, so a refused request's body is never parsed. */
export const readJsonBody = promisify(
  express.json({ limit: LIMITS.jsonBodyBytes, reviver: replaceUnpairedSurrogates }),
);

function createValidationError(error: z.ZodError, rootName: string): InvalidInputError {
  const entries = error.issues
    .slice(0, MAX_FIELD_ERROR_COUNT)
    .map((issue): [string, string] => [issue.path.join('.') || rootName, issue.message]);
  return new InvalidInputError(Object.fromEntries(entries));
}

function parsePart<Schema extends z.ZodType>(
  schema: Schema | undefined,
  value: unknown,
  createError: (error: z.ZodError) => Error,
): z.output<Schema> {
  if (!schema) {
    // Without a schema the type parameter is `never`, so a handler cannot read this value.
    return undefined as never;
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    throw createError(result.error);
  }
  return result.data;
}

export function parseInput<Params extends z.ZodType, Query extends z.ZodType, Body extends z.ZodType>(
  schemas: { params?: Params; query?: Query; body?: Body },
  request: Request,
) {
  return {
    params: parsePart(schemas.params, request.params, () => new NotFoundError('path', request.path)),
    query: parsePart(schemas.query, request.query, (error) => createValidationError(error, 'query')),
    body: parsePart(schemas.body, request.body ?? {}, (error) => createValidationError(error, 'body')),
  };
}
