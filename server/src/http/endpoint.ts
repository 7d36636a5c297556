import type { Request, Response } from 'express';
import { z } from 'zod';
import { createContext, type ActorContext, type Context, type Dependencies } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import type { Role } from '../lib/schemas.ts';
import { authenticateRequest, requireRole } from './authentication.ts';
import { runOnce } from './idempotency.ts';
import { parseInput, readJsonBody } from './input.ts';

export interface EndpointDescription<
  Params = z.ZodObject,
  Query = z.ZodObject,
  Body = z.ZodType,
  Result = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, such as `/posts/:id`. */
  path: string;
  operationId: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** The response is parsed with this schema, which drops every field that it does not name. */
  response?: Result;
  /** Defaults to 200 with a `response` schema and to 204 without one. */
  status?: number;
}

export interface Endpoint extends EndpointDescription {
  role: Role | 'public';
  serveRequest(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

interface Input<Params, Query, Body> {
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
}

type Output<Result> = [Result] extends [never] ? void : z.input<Result>;

/** Compiles the schema at its first use, so that an endpoint which nobody calls costs no memory. */
function createResultSerializer(schema: z.ZodType | undefined): (result: unknown) => unknown {
  let compiledSchema: z.ZodType | undefined;
  return (result) => {
    compiledSchema ??= schema && z.compile(schema);
    return compiledSchema ? compiledSchema.parse(result) : null;
  };
}

function sendResult(
  { status, response: schema }: EndpointDescription,
  response: Response,
  body: unknown,
): void {
  if (schema) {
    response.status(status ?? 200).json(body);
  } else if (!response.headersSent) {
    response.status(status ?? 204).end();
  }
}

/**
 * Defines an endpoint for signed-in users with at least `role`. Unless the method is GET or `isTransactional` is
 * false, `handle` runs in one transaction, which also records the request's `Idempotency-Key`.
 */
export function defineEndpoint<
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
  Result extends z.ZodType = never,
>(
  definition: EndpointDescription<Params, Query, Body, Result> & {
    role: Role;
    isTransactional?: false;
    handle: (context: ActorContext, input: Input<Params, Query, Body>) => Promise<Output<NoInfer<Result>>>;
  },
): Endpoint {
  const { handle, isTransactional = definition.method !== 'get', ...description } = definition;
  const serializeResult = createResultSerializer(description.response);

  async function serveRequest(
    dependencies: Dependencies,
    request: Request,
    response: Response,
  ): Promise<void> {
    const anonymousContext = createContext(dependencies);
    const actor = await authenticateRequest(anonymousContext, request);
    requireRole(actor, description.role);
    if (description.body) {
      await readJsonBody(request, response);
    }
    const input = parseInput(description, request);

    const context = { ...anonymousContext, actor };
    const runHandler = async (scope: ActorContext) => serializeResult(await handle(scope, input));
    const body = isTransactional
      ? await runTransaction(context, (scope) => runOnce(scope, request, () => runHandler(scope)))
      : await runHandler(context);
    sendResult(description, response, body);
  }

  return { ...description, serveRequest };
}

/** Defines an endpoint that needs no session. `handle` opens its own transactions and may stream the response itself. */
export function definePublicEndpoint<
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
  Result extends z.ZodType = never,
>(
  definition: EndpointDescription<Params, Query, Body, Result> & {
    handle: (
      context: Context,
      input: Input<Params, Query, Body> & { request: Request; response: Response },
    ) => Promise<Output<NoInfer<Result>>>;
  },
): Endpoint {
  const { handle, ...description } = definition;
  const serializeResult = createResultSerializer(description.response);

  async function serveRequest(
    dependencies: Dependencies,
    request: Request,
    response: Response,
  ): Promise<void> {
    if (description.body) {
      await readJsonBody(request, response);
    }
    const input = parseInput(description, request);
    const result = await handle(createContext(dependencies), { ...input, request, response });
    sendResult(description, response, serializeResult(result));
  }

  return { ...description, role: 'public', serveRequest };
}
