import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { countCodePoints } from './text.ts';

export const idSchema = z.string().regex(/^[0-9A-HJKMNP-TV-Z]{26}$/, 'expected a 26-character id');
export const idParamsSchema = z.object({ id: idSchema });

export const roleSchema = z.enum(['member', 'admin', 'superadmin']).meta({ id: 'Role' });
export type Role = z.output<typeof roleSchema>;

export const userKindSchema = z.enum(['employee', 'partner']).meta({ id: 'UserKind' });
export type UserKind = z.output<typeof userKindSchema>;

/** Trimmed text whose length in Unicode code points lies in the given range. */
export function defineText(maxLength: number, minLength = 1) {
  return z
    .string()
    .trim()
    .superRefine((text, refinement) => {
      const length = countCodePoints(text);
      if (length < minLength || length > maxLength) {
        refinement.addIssue(`length ${length} is outside the range ${minLength} to ${maxLength}`);
      }
    })
    .meta({ minLength, maxLength });
}

/** Text that may be absent. A blank string becomes null. */
export function defineNullableText(maxLength: number) {
  return defineText(maxLength, 0)
    .nullable()
    .transform((text) => text || null);
}

/** A list of ids without repetitions, in the order of first occurrence. */
export function defineIdList(maxCount: number) {
  return z
    .array(idSchema)
    .max(maxCount)
    .transform((ids) => [...new Set(ids)]);
}

export const titleSchema = defineText(LIMITS.titleLength);
export const tagIdsSchema = defineIdList(LIMITS.tagCount);
/** The body of a request for the current state of records that the app keeps a copy of. */
export const lookupSchema = z.strictObject({ ids: defineIdList(LIMITS.lookupIdCount) });
export const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http or https URL' })
  .max(LIMITS.urlLength);

/** For ISO 8601 text, which starts with its year. */
export const yearRangeCheck = z.refine<string>(
  (text) => text >= '1970' && text < '2200',
  'expected a year from 1970 to 2199',
);

/** An instant in a request. A response uses `z.date()`. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .check(yearRangeCheck)
  .transform((text) => new Date(text));

/** A boolean in a query string. */
export const booleanQuerySchema = z.enum(['true', 'false']).transform((text) => text === 'true');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'expected an IANA time zone name');
