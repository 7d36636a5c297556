import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';

export const certificateSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    courseId: idSchema.nullable().meta({ description: 'null once the course has been deleted.' }),
    code: z.string(),
    courseTitle: z.string(),
    recipientName: z.string(),
    companyName: z.string(),
    issuedAt: z.date(),
  })
  .meta({ id: 'Certificate' });
export type Certificate = z.output<typeof certificateSchema>;

export const certificateCodeParamsSchema = z.object({
  code: z
    .string()
    .transform((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .pipe(z.string().regex(/^[0-9A-Z]{8}$/))
    .meta({ description: 'Letter case, spaces and hyphens are ignored.' }),
});
