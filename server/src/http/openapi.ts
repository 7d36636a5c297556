import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Endpoint } from './endpoint.ts';
import { errorBodySchema } from './errors.ts';

const limitsSchema = z
  .object(Object.fromEntries(Object.entries(LIMITS).map(([name, value]) => [name, z.literal(value)])))
  .meta({ id: 'Limits', description: 'The input limits that this API enforces.' });

function describeJson(schema: z.ZodType) {
  return { 'application/json': { schema } };
}

const nullableReferenceSchema = z.object({
  allOf: z.tuple([
    z.object({ $ref: z.string() }),
    z.looseObject({ type: z.tuple([z.string(), z.literal('null')]) }),
  ]),
});

/** The generator writes a nullable named schema as an `allOf`, which in OpenAPI 3.1 does not admit null. */
function correctNullableReference(_key: string, value: unknown): unknown {
  const match = nullableReferenceSchema.safeParse(value);
  if (!match.success) {
    return value;
  }
  const [reference, { type, ...annotations }] = match.data.allOf;
  return { ...annotations, anyOf: [reference, { type: 'null' }] };
}

export function buildOpenApiDocument(endpoints: Endpoint[]): unknown {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });

  for (const {
    method,
    path,
    operationId,
    summary,
    role,
    params,
    query,
    body,
    response,
    status,
  } of endpoints) {
    registry.registerPath({
      method,
      path: path.replace(/:(\w+)/g, '{$1}'),
      operationId,
      summary,
      description: `Required role: ${role}.`,
      security: role === 'public' ? [] : [{ session: [] }],
      request: { params, query, body: body && { required: true, content: describeJson(body) } },
      responses: {
        [status ?? (response ? 200 : 204)]: {
          description: 'Success',
          content: response && describeJson(response),
        },
        default: { description: 'Error', content: describeJson(errorBodySchema) },
      },
    });
  }

  const document = new OpenApiGeneratorV31([...registry.definitions, limitsSchema]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Crewglow API', version: '1' },
  });
  return JSON.parse(JSON.stringify(document), correctNullableReference);
}
