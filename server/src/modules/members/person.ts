import { z } from 'zod';
import type { ViewerContext } from '../../context.ts';
import { translateStoredText } from '../../i18n/stored-texts.ts';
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

/** Translates the name that a deleted account is given. */
export function presentName(context: ViewerContext, name: string): string {
  return translateStoredText(context, 'formerMember', name);
}

export function presentPerson(context: ViewerContext, { id, name, photoFileId }: PersonRow): Person {
  return {
    id,
    name: presentName(context, name),
    photoFileId,
    photoUrl: photoFileId && signMediaUrl(context, photoFileId),
  };
}
