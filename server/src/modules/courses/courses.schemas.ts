import { z } from 'zod';
import { definePageQuery } from '../../http/pagination.ts';
import { idSchema } from '../../lib/schemas.ts';
import { audienceFields, contentStatusSchema } from '../content/content.schemas.ts';
import { mediaSchema } from '../media/media.schemas.ts';
import { pointsChangeFields } from '../points/ledger.schemas.ts';
import { certificateSchema } from './certificates.schemas.ts';

// With `.nullable()` at its first use, the OpenAPI generator would make the named schema itself nullable.
const nullableCertificateSchema = z.union([certificateSchema, z.null()]);

export const lessonKindSchema = z.enum(['text', 'image', 'video']).meta({ id: 'LessonKind' });

const lessonSummarySchema = z
  .object({ id: idSchema, title: z.string(), kind: lessonKindSchema })
  .meta({ id: 'LessonSummary' });
export type LessonSummary = z.output<typeof lessonSummarySchema>;

export const lessonSchema = z
  .object({
    ...lessonSummarySchema.shape,
    content: z.string().meta({ description: 'Markdown: the text, or the notes below an image or a video.' }),
    media: mediaSchema.nullable(),
    youtubeUrl: z.string().nullable(),
  })
  .meta({ id: 'Lesson' });
export type Lesson = z.output<typeof lessonSchema>;

const quizSummarySchema = z.object({ id: idSchema, questionCount: z.int() }).meta({ id: 'QuizSummary' });

const moduleSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    lessons: z.array(lessonSummarySchema),
    quiz: z.union([quizSummarySchema, z.null()]),
  })
  .meta({ id: 'CourseModuleSummary' });
export type ModuleSummary = z.output<typeof moduleSummarySchema>;

const orderSchema = z.int().meta({ description: 'The index in the list that holds it.' });

const courseLessonSchema = z
  .object({
    ...lessonSchema.shape,
    moduleId: idSchema,
    order: orderSchema,
    mediaUrl: z.string().nullable().meta({ description: 'The `url` of `media`, or `youtubeUrl`.' }),
  })
  .meta({ id: 'CourseLesson' });

const moduleSchema = z
  .object({
    ...moduleSummarySchema.shape,
    courseId: idSchema,
    order: orderSchema,
    lessons: z.array(courseLessonSchema),
  })
  .meta({ id: 'CourseModule' });
export type CourseModule = z.output<typeof moduleSchema>;

export const quizScoreSchema = z
  .object({
    quizId: idSchema,
    score: z.int().meta({ description: 'The best score.' }),
    attempts: z.int(),
    isPassed: z.boolean(),
  })
  .meta({ id: 'QuizScore' });
export type QuizScore = z.output<typeof quizScoreSchema>;

const progressSchema = z
  .object({
    status: z.enum(['not_started', 'in_progress', 'completed']),
    percent: z.int(),
    completedStepCount: z.int(),
    stepCount: z.int(),
    completedLessonIds: z.array(idSchema),
    quizScores: z.array(quizScoreSchema),
    lastActivityAt: z.date().nullable(),
    completedAt: z.date().nullable(),
  })
  .meta({ id: 'CourseProgress' });
export type Progress = z.output<typeof progressSchema>;

export const courseSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    description: z.string(),
    status: contentStatusSchema,
    cover: mediaSchema.nullable(),
    coverUrl: z.string().nullable(),
    passScore: z.int(),
    ...audienceFields,
    publishedAt: z.date().nullable(),
    dueAt: z.date().nullable().meta({ description: "This member's due date." }),
    modules: z.array(moduleSummarySchema),
    progress: progressSchema,
    certificate: nullableCertificateSchema,
  })
  .meta({ id: 'CourseSummary' });
export type CourseSummary = z.output<typeof courseSummarySchema>;

export const courseSchema = z
  .object({ ...courseSummarySchema.shape, modules: z.array(moduleSchema) })
  .meta({ id: 'Course' });
export type Course = z.output<typeof courseSchema>;

export const coursesQuerySchema = definePageQuery(z.tuple([z.int(), idSchema]));
export type CoursesQuery = z.output<typeof coursesQuerySchema>;

export const courseIdsSchema = z.object({ courseIds: z.array(idSchema) });

export const stepResultSchema = z
  .object({
    progress: progressSchema,
    certificate: nullableCertificateSchema,
    isCertificateNew: z.boolean().meta({ description: 'true when this request completed the course.' }),
    ...pointsChangeFields,
  })
  .meta({ id: 'StepResult' });
export type StepResult = z.output<typeof stepResultSchema>;
