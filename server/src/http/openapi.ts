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

export function buildOpenApiDocument(endpoints: Endpoint[]): object {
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

  return new OpenApiGeneratorV31([...registry.definitions, limitsSchema]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Crewglow API', version: '1' },
  });
}
