import { z } from 'zod';
import type { Context } from '../../context.ts';
import { idSchema } from '../../lib/schemas.ts';
import { signMediaUrl } from '../media/media-links.ts';

/** All that one member may know of another. */
export const personSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    photoFileId: idSchema.nullable(),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: 'Person' });
export type Person = z.output<typeof personSchema>;

export type PersonRow = Omit<Person, 'photoUrl'>;

/** Returns the SQL expression that selects a `PersonRow` from the `users` table aliased as `alias`. */
export function buildPersonColumn(alias: string): string {
  return `JSON_OBJECT('id', ${alias}.id, 'name', ${alias}.name, 'photoFileId', ${alias}.photo_file_id)`;
}

export function presentPerson(context: Context, { id, name, photoFileId }: PersonRow): Person {
  return { id, name, photoFileId, photoUrl: photoFileId && signMediaUrl(context, photoFileId) };
}
