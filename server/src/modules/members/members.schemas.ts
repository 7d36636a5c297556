import { z } from 'zod';
import { languageSchema } from '../../i18n/i18n.ts';
import {
  defineNullableText,
  idSchema,
  roleSchema,
  timeZoneSchema,
  titleSchema,
  userKindSchema,
} from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { tagSchema } from '../tags/tags.schemas.ts';
import { personSchema } from './person.ts';

// zod's own patterns either refuse accented letters or accept the commas and brackets that separate recipients.
const EMAIL_PATTERN = /^[^\s\p{C}@"(),:;<>[\\\]]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;
const PHONE_PATTERN = /^[\d ()+./-]+$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(LIMITS.emailLength, { abort: true })
  .refine((email) => EMAIL_PATTERN.test(email), 'expected an e-mail address');

export const phoneSchema = defineNullableText(LIMITS.phoneLength).refine(
  (phone) => phone === null || (PHONE_PATTERN.test(phone) && /\d/.test(phone)),
  'expected digits, optionally with spaces and the characters ( ) + . / -',
);

const localeSchema = z
  .string()
  .max(35)
  .regex(/^[a-z]{2,3}(-[a-zA-Z0-9]{1,8})*$/, 'expected a BCP 47 language tag');

export const userSchema = z
  .object({
    ...personSchema.shape,
    email: z.string(),
    phone: z.string().nullable(),
    birthdayDay: z
      .int()
      .nullable()
      .meta({ description: 'A hidden birthday is null for everyone but its owner.' }),
    birthdayMonth: z.int().nullable(),
    isBirthdayHidden: z.boolean(),
    role: roleSchema,
    kind: userKindSchema,
    tagIds: z.array(idSchema),
    tags: z.array(tagSchema),
    pointBalance: z.int(),
    active: z.boolean(),
    timeZone: z.string().nullable(),
    locale: z.string().nullable(),
    language: languageSchema,
    isProfileComplete: z.boolean(),
    invitedAt: z.date().nullable(),
    lastSignedInAt: z.date().nullable(),
    endDate: z.iso
      .date()
      .nullable()
      .meta({ description: "The last day of access, in the company's time zone." }),
    termsAcceptedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;

export const updateProfileSchema = z
  .strictObject({
    name: titleSchema.meta({ description: 'Saving a name completes the profile.' }),
    phone: phoneSchema,
    birthdayDay: z.int().min(1).max(31).nullable(),
    birthdayMonth: z.int().min(1).max(12).nullable(),
    isBirthdayHidden: z.boolean(),
    photoFileId: idSchema.nullable(),
    timeZone: timeZoneSchema.meta({ description: 'Ignored within 24 hours of the previous change.' }),
    locale: localeSchema,
    language: languageSchema,
    isTermsAccepted: z.literal(true),
  })
  .partial();
export type UpdateProfileInput = z.output<typeof updateProfileSchema>;
