import { z } from 'zod';
import { DEFAULT_LANGUAGE, languageSchema } from '../../i18n/i18n.ts';
import { emailSchema, userSchema } from '../members/members.schemas.ts';

export const requestCodeSchema = z.strictObject({
  email: emailSchema,
  language: languageSchema.default(DEFAULT_LANGUAGE),
});
export type RequestCodeInput = z.output<typeof requestCodeSchema>;

export const verifyCodeSchema = z.strictObject({
  email: emailSchema,
  code: z
    .string()
    .transform((code) => code.replace(/[\s-]/g, ''))
    .refine((code) => /^\d{6}$/.test(code), 'expected 6 digits')
    .meta({ description: 'Six digits. Spaces and hyphens are ignored.' }),
});
export type VerifyCodeInput = z.output<typeof verifyCodeSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });
export type Session = z.output<typeof sessionSchema>;
