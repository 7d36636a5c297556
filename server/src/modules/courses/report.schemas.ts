import { z } from 'zod';
import { namePageQuerySchema } from '../../http/pagination.ts';
import { idSchema, userKindSchema } from '../../lib/schemas.ts';
import { personSchema } from '../members/person.ts';
import { quizScoreSchema } from './courses.schemas.ts';

const reportStateSchema = z.enum(['not_started', 'in_progress', 'overdue', 'completed']).meta({
  id: 'CourseReportState',
  description: 'A member past their due date without a certificate is `overdue`, started or not.',
});
export type ReportState = z.output<typeof reportStateSchema>;

export const reportQuerySchema = z.object({
  tagId: idSchema.optional().meta({ description: 'Limits the audience to members who hold this tag.' }),
});
export type ReportQuery = z.output<typeof reportQuerySchema>;

export const reportSchema = z
  .object({
    courseId: idSchema,
    title: z.string(),
    passScore: z.int(),
    dueDayCount: z.int().nullable(),
    quizzes: z.array(z.object({ id: idSchema, moduleTitle: z.string() })),
    memberCount: z.int(),
    notStartedCount: z.int(),
    inProgressCount: z.int(),
    overdueCount: z.int(),
    completedCount: z.int(),
  })
  .meta({ id: 'CourseReport' });
export type Report = z.output<typeof reportSchema>;

export const reportMembersQuerySchema = namePageQuerySchema.extend({
  ...reportQuerySchema.shape,
  state: reportStateSchema.optional(),
});
export type ReportMembersQuery = z.output<typeof reportMembersQuerySchema>;

export const reportMemberSchema = z
  .object({
    ...personSchema.shape,
    kind: userKindSchema,
    state: reportStateSchema,
    percent: z.int(),
    quizScores: z.array(quizScoreSchema),
    averageQuizScore: z.int().nullable().meta({ description: 'The mean of the best scores.' }),
    dueAt: z.date().nullable(),
    lastActivityAt: z.date().nullable(),
    completedAt: z.date().nullable(),
    certificateCode: z.string().nullable(),
  })
  .meta({ id: 'CourseReportMember' });
export type ReportMember = z.output<typeof reportMemberSchema>;
