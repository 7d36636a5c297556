import type { AddressInfo } from 'node:net';
import { server } from '../test-server.ts';

// Link posts are fetched, so every URL points at the test's own server. A TCP listener's address is never a string.
export const SERVER_ORIGIN = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

/** The part of JSON Schema that the OpenAPI file uses for requests. */
export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  oneOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  allOf?: JsonSchema[];
  enum?: unknown[];
  format?: string;
  pattern?: string;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  minItems?: number;
  maxItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

const WRONG_TYPE_VALUES: unknown[] = [null, true, 'text', 1.5, [], {}, { toString: 1 }];
const NUMBER_VALUES = [-1, 0, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308];
const TEXT_VALUES = [
  '',
  ' ',
  '\0',
  '\ud800',
  `'"\\%_?`,
  '+*"(@~<',
  '__proto__',
  'é\r\n🙂',
  'x'.repeat(3_000),
];
// The schemas leave these optional, but a text post or lesson needs them.
const CONDITIONALLY_REQUIRED_NAMES = ['body', 'content'];
const MISSING_ID = '7ZZZZZZZZZZZZZZZZZZZZZZZZZ';
const CURSOR_CONTENTS = [
  [],
  [null, null],
  ['\ud800', MISSING_ID],
  [1e308, MISSING_ID],
  [-1, -1, MISSING_ID],
  {},
];

const VALID_TEXTS_BY_FORMAT: Record<string, string> = {
  'date-time': '2027-03-20T10:00:00Z',
  date: '2027-03-20',
  uri: SERVER_ORIGIN,
};

const INVALID_TEXTS_BY_FORMAT: Record<string, string[]> = {
  'date-time': [
    '2027-02-30T10:00:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '1970-01-01T00:00:00+23:59',
  ],
  date: ['2027-02-30', '0000-01-01', '9999-12-31'],
  uri: ['javascript:alert(1)', 'https://', 'https://[', `${SERVER_ORIGIN}/${'é'.repeat(1_900)}`],
};

const INVALID_TEXTS_BY_NAME: Record<string, string[]> = {
  month: ['0000-01', '9999-12'],
  cursor: CURSOR_CONTENTS.map((content) => Buffer.from(JSON.stringify(content)).toString('base64url')),
};

/** Derives values from schemas. `validValuesByName` holds what a schema cannot tell, such as the id of a record. */
export function createValueGenerator(
  namedSchemas: Record<string, JsonSchema>,
  validValuesByName: Record<string, unknown>,
) {
  function resolveAlternatives(schema: JsonSchema): JsonSchema[] {
    const referencedSchema = namedSchemas[schema.$ref?.split('/').at(-1) ?? ''];
    const children = referencedSchema
      ? [referencedSchema]
      : (schema.oneOf ?? schema.anyOf ?? schema.allOf?.slice(0, 1));
    return children?.flatMap(resolveAlternatives) ?? [{ ...schema, type: [schema.type].flat()[0] }];
  }

  function buildValidItems(
    { items = {}, minItems = 1 }: JsonSchema,
    name: string,
    count = minItems,
  ): unknown[] {
    return Array.from({ length: count }, (_item, index) => buildValidValue(items, name, index));
  }

  function buildValidObject({ properties = {}, required = [] }: JsonSchema): object {
    const names = [...required, ...CONDITIONALLY_REQUIRED_NAMES.filter((name) => name in properties)];
    return Object.fromEntries(names.map((name) => [name, buildValidValue(properties[name] ?? {}, name)]));
  }

  function buildValidValue(reference: JsonSchema, name: string, index = 0): unknown {
    const [schema = {}] = resolveAlternatives(reference);
    switch (schema.type) {
      case 'object':
        return buildValidObject(schema);
      case 'array':
        return buildValidItems(schema, name);
      case 'boolean':
        return true;
      case 'integer':
      case 'number':
        return validValuesByName[name] ?? schema.minimum ?? 1;
      default:
        return (
          schema.enum?.[0] ??
          VALID_TEXTS_BY_FORMAT[schema.format ?? ''] ??
          validValuesByName[name] ??
          `Text ${index}`
        );
    }
  }

  function listTextMutations({ format = '', maxLength, pattern }: JsonSchema, name: string): unknown[] {
    return [
      ...TEXT_VALUES,
      ...(INVALID_TEXTS_BY_FORMAT[format] ?? []),
      ...(INVALID_TEXTS_BY_NAME[name] ?? []),
      // The longest accepted text must also fit its column, at four bytes a character or when its case changes.
      ...(maxLength ? ['🙂'.repeat(maxLength), 'İ'.repeat(maxLength), 'x'.repeat(maxLength + 1)] : []),
      ...(pattern ? [MISSING_ID] : []),
    ];
  }

  function listMutationsOfType(schema: JsonSchema, name: string): unknown[] {
    switch (schema.type) {
      case 'object': {
        const validObject = buildValidObject(schema);
        const mutations = Object.entries(schema.properties ?? {}).flatMap(([propertyName, property]) =>
          listMutations(property, propertyName).map((value) => ({ ...validObject, [propertyName]: value })),
        );
        return [{ ...validObject, unknownField: 1 }, ...mutations];
      }
      case 'array': {
        const [firstItem, ...otherItems] = buildValidItems(schema, name);
        const mutations = listMutations(schema.items ?? {}, name).map((value) => [value, ...otherItems]);
        return [
          [firstItem, firstItem],
          buildValidItems(schema, name, (schema.maxItems ?? 0) + 1),
          ...mutations,
        ];
      }
      case 'integer':
      case 'number': {
        const { minimum = 0, maximum = 0 } = schema;
        return [...NUMBER_VALUES, minimum - 1, maximum, maximum + 1];
      }
      case 'string':
        return schema.enum ?? listTextMutations(schema, name);
      default:
        return [];
    }
  }

  /** Returns values that differ from a valid one at one location, by a wrong type or a value at or past a limit. */
  function listMutations(schema: JsonSchema, name: string): unknown[] {
    const mutations = resolveAlternatives(schema).flatMap((alternative) =>
      listMutationsOfType(alternative, name),
    );
    return [undefined, ...WRONG_TYPE_VALUES, ...mutations];
  }

  return { buildValidValue, listMutations };
}
