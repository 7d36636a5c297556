import { z } from 'zod';
import { certificateSchema } from './certificates.schemas.ts';

export const performanceSchema = z
  .object({
    completedCourseCount: z.int(),
    courseCount: z
      .int()
      .meta({ description: 'Completed courses plus the visible ones that are unfinished.' }),
    averageQuizScore: z.int().nullable().meta({ description: 'The mean of the best scores.' }),
    quizCount: z.int(),
    pointsByMonth: z
      .array(z.object({ month: z.string().meta({ description: 'YYYY-MM' }), points: z.int() }))
      .meta({ description: 'The last six months, oldest first. Redemptions and refunds do not count.' }),
    certificates: z.array(certificateSchema).meta({ description: 'Newest first.' }),
  })
  .meta({ id: 'Performance' });
export type Performance = z.output<typeof performanceSchema>;
