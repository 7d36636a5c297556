import { readFileSync } from 'node:fs';
import { createValueGenerator, type JsonSchema } from './values.ts';

interface OperationObject {
  parameters?: { name: string; in: 'path' | 'query'; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: { 'application/json'?: { schema: JsonSchema } } };
}

const openApiDocument: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);
export type Operation = (typeof operations)[number];

export interface ExistingValues {
  /** The value of a path parameter, by the segment before it. */
  idsByCollection: Record<string, string>;
  validValuesByName: Record<string, unknown>;
}

/** An object becomes several parameters with brackets in their names, and an array a repeated parameter. */
function encodeParameter(name: string, value: unknown): [string, string][] {
  if (Array.isArray(value)) {
    return value.flatMap((item) => encodeParameter(name, item));
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([key, item]) => encodeParameter(`${name}[${key}]`, item));
  }
  return value === undefined ? [] : [[name, typeof value === 'string' ? value : JSON.stringify(value)]];
}

/** Returns every request that differs from a valid one in one parameter or at one location of the body. */
export function listMutatedRequests(
  operation: Operation,
  { idsByCollection, validValuesByName }: ExistingValues,
) {
  const { buildValidValue, listMutations } = createValueGenerator(
    openApiDocument.components.schemas,
    validValuesByName,
  );
  const parameters = operation.parameters ?? [];
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const validBody = bodySchema && buildValidValue(bodySchema, 'body');

  function buildUrl(changes: Record<string, unknown>): string {
    let path = operation.path;
    const query = new URLSearchParams();
    for (const { name, in: location, required, schema } of parameters) {
      const collection = location === 'path' && operation.path.split(`/{${name}}`)[0]?.split('/').at(-1);
      const validValue = (collection && idsByCollection[collection]) || buildValidValue(schema, name);
      const entries = encodeParameter(
        name,
        name in changes ? changes[name] : required ? validValue : undefined,
      );
      if (location === 'path') {
        path = path.replace(
          `{${name}}`,
          new URLSearchParams(entries).toString().slice(name.length + 1) || '%',
        );
      } else {
        entries.forEach(([key, value]) => query.append(key, value));
      }
    }
    return `${path}?${query.toString()}`;
  }

  const mutatedUrls = parameters.flatMap(({ name, schema }) =>
    listMutations(schema, name).map((value) => buildUrl({ [name]: value })),
  );
  return [
    { url: buildUrl({}), body: validBody },
    ...mutatedUrls.map((url) => ({ url, body: validBody })),
    ...(bodySchema ? listMutations(bodySchema, 'body') : []).map((body) => ({ url: buildUrl({}), body })),
  ];
}
