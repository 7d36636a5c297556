import { z } from 'zod';
import { idSchema, roleSchema, userKindSchema } from '../../lib/schemas.ts';
import { tagSchema } from '../tags/tags.schemas.ts';
import { personSchema } from './person.ts';

export const userSchema = z
  .object({
    ...personSchema.shape,
    email: z.string(),
    phone: z.string().nullable(),
    birthdayDay: z.int().nullable(),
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
    isProfileComplete: z.boolean(),
    invitedAt: z.date().nullable(),
    lastSignedInAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;
