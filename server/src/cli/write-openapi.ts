import { writeFile } from 'node:fs/promises';
import { endpoints } from '../endpoints.ts';
import { buildOpenApiDocument } from '../http/openapi.ts';

const document = buildOpenApiDocument(endpoints);
await writeFile(new URL('../../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
