import { z } from 'zod';
import { httpUrlSchema } from '../../lib/schemas.ts';
import { emailSchema, userSchema } from '../members/members.schemas.ts';

export const companySettingsSchema = z
  .object({
    companyName: z.string(),
    termsUrl: z.string().nullable(),
    privacyPolicyUrl: z.string().nullable(),
    contactEmail: z.string().nullable(),
  })
  .meta({ id: 'CompanySettings' });
export type CompanySettings = z.output<typeof companySettingsSchema>;

export const updateCompanySettingsSchema = z
  .strictObject({
    termsUrl: httpUrlSchema.nullable(),
    privacyPolicyUrl: httpUrlSchema.nullable(),
    contactEmail: emailSchema.nullable(),
  })
  .partial();
export type UpdateCompanySettingsInput = z.output<typeof updateCompanySettingsSchema>;

export const dataExportSchema = z
  .object({
    companyName: z.string(),
    exportedAt: z.date(),
    account: userSchema.omit({ photoUrl: true }),
    photo: z.string().nullable().meta({ description: 'The profile photo as a data URL.' }),
    records: z
      .record(z.string(), z.array(z.record(z.string(), z.unknown())))
      .meta({ description: 'One list for each kind of record, such as comments or redemptions.' }),
  })
  .meta({ id: 'DataExport' });
export type DataExport = z.output<typeof dataExportSchema>;
