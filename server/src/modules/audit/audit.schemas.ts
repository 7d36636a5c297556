import { z } from 'zod';
import { instantPageQuerySchema } from '../../http/pagination.ts';
import { idSchema, instantSchema } from '../../lib/schemas.ts';
import { personSchema } from '../members/person.ts';
import { auditCategorySchema, auditDetailsSchema } from './audit-actions.ts';

export const auditEventSchema = z
  .object({
    id: idSchema,
    category: auditCategorySchema,
    actor: personSchema.nullable().meta({ description: 'Null for a job or a server command.' }),
    member: personSchema.nullable().meta({ description: 'The member whom the change concerns.' }),
    details: auditDetailsSchema,
    createdAt: z.date(),
  })
  .meta({ id: 'AuditEvent' });
export type AuditEvent = z.output<typeof auditEventSchema>;

export const auditEventsQuerySchema = instantPageQuerySchema.extend({
  category: auditCategorySchema.optional(),
  userId: idSchema.optional().meta({ description: 'Matches the actor or the member.' }),
  startAt: instantSchema.optional().meta({ description: 'Inclusive.' }),
  endAt: instantSchema.optional().meta({ description: 'Exclusive.' }),
});
export type AuditEventsQuery = z.output<typeof auditEventsQuerySchema>;
