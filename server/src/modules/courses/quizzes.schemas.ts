import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { stepResultSchema } from './courses.schemas.ts';

export const questionSchema = z
  .object({ id: idSchema, prompt: z.string(), choices: z.array(z.string()) })
  .meta({ id: 'QuizQuestion' });

export const quizSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    moduleId: idSchema,
    moduleTitle: z.string(),
    passScore: z.int(),
    questions: z.array(questionSchema),
    questionsHash: z.string().meta({ description: 'Changes when a prompt or a choice changes.' }),
    remainingAttemptCount: z.int(),
    bestScore: z.int().nullable(),
  })
  .meta({ id: 'Quiz' });
export type Quiz = z.output<typeof quizSchema>;

export const submitQuizSchema = z.strictObject({
  answers: z
    .array(z.strictObject({ questionId: idSchema, choiceIndex: z.int().min(0) }))
    .max(LIMITS.questionCount),
  expectedQuestionsHash: z.string().max(64).optional().meta({
    description: 'If the questions have changed since, the response is 409 and no attempt is used.',
  }),
});
export type SubmitQuizInput = z.output<typeof submitQuizSchema>;

export const quizResultSchema = z
  .object({
    score: z.int(),
    isPassed: z.boolean().meta({ description: 'Whether this attempt reached the pass score.' }),
    remainingAttemptCount: z.int(),
    ...stepResultSchema.shape,
  })
  .meta({ id: 'QuizResult' });
export type QuizResult = z.output<typeof quizResultSchema>;
