import { z } from 'zod';
import { instantPageQuerySchema } from '../../http/pagination.ts';
import { defineNullableText, defineText, idSchema, titleSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { PUBLISH_BLOCKER_CODES } from '../../shared/publish-rules.ts';
import {
  audienceFields,
  contentStatusSchema,
  createAudienceFields,
  notificationFields,
  updateAudienceFields,
} from '../content/content.schemas.ts';
import { mediaSchema } from '../media/media.schemas.ts';
import { lessonKindSchema, lessonSchema } from './courses.schemas.ts';
import { questionSchema } from './quizzes.schemas.ts';

const DEFAULT_PASS_SCORE = 70;

const adminQuestionSchema = z
  .object({ ...questionSchema.shape, correctIndex: z.int().nullable() })
  .meta({ id: 'AdminQuizQuestion' });
export type AdminQuestion = z.output<typeof adminQuestionSchema>;

const adminModuleSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    lessons: z.array(lessonSchema),
    quiz: z.object({ id: idSchema, questions: z.array(adminQuestionSchema) }).nullable(),
  })
  .meta({ id: 'AdminCourseModule' });

const publishBlockerSchema = z
  .object({
    code: z.enum(PUBLISH_BLOCKER_CODES),
    path: z.string().meta({ description: 'The field in the request, such as `modules.0.lessons.2.title`.' }),
  })
  .meta({ id: 'PublishBlocker' });

export const adminCourseSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    description: z.string(),
    status: contentStatusSchema,
    cover: mediaSchema.nullable(),
    passScore: z.int(),
    dueDayCount: z.int().nullable(),
    ...audienceFields,
    moduleCount: z.int(),
    lessonCount: z.int(),
    quizCount: z.int(),
    certificateCount: z.int(),
    version: z.int(),
    editorName: z.string().meta({ description: 'Who saved this version.' }),
    publishedAt: z.date().nullable(),
    createdAt: z.date(),
    updatedAt: z.date(),
  })
  .meta({ id: 'AdminCourseSummary' });
export type AdminCourseSummary = z.output<typeof adminCourseSummarySchema>;

export const adminCourseSchema = z
  .object({
    ...adminCourseSummarySchema.shape,
    modules: z.array(adminModuleSchema),
    publishBlockers: z.array(publishBlockerSchema),
  })
  .meta({ id: 'AdminCourse' });
export type AdminCourse = z.output<typeof adminCourseSchema>;

export const adminCoursesQuerySchema = instantPageQuerySchema.extend({
  status: contentStatusSchema.optional(),
});
export type AdminCoursesQuery = z.output<typeof adminCoursesQuerySchema>;

// A draft may be incomplete, so the texts below may be empty. `findPublishBlockers` checks them at publication.
const draftTitleSchema = defineText(LIMITS.titleLength, 0);

const lessonInputSchema = z
  .strictObject({
    id: idSchema.optional(),
    title: draftTitleSchema,
    kind: lessonKindSchema,
    content: defineText(LIMITS.lessonTextLength, 0).optional().meta({
      description: 'Markdown. In an image or video lesson with no other source: a file id or a YouTube link.',
    }),
    fileId: idSchema.nullish().meta({ description: 'The upload of an image or video lesson.' }),
    youtubeUrl: defineNullableText(LIMITS.urlLength).optional(),
  })
  .refine(({ kind, fileId }) => kind !== 'text' || !fileId, {
    path: ['fileId'],
    error: 'must not be set for kind text',
  })
  .refine(({ kind, fileId, youtubeUrl }) => !youtubeUrl || (kind === 'video' && !fileId), {
    path: ['youtubeUrl'],
    error: 'may be set only for kind video, and not together with fileId',
  });
export type LessonInput = z.output<typeof lessonInputSchema>;

const questionInputSchema = z
  .strictObject({
    id: idSchema.optional(),
    prompt: defineText(LIMITS.questionPromptLength, 0),
    choices: z.array(draftTitleSchema).max(LIMITS.choiceCount),
    correctIndex: z.int().min(0).nullable(),
  })
  .refine(({ choices, correctIndex }) => correctIndex === null || correctIndex < choices.length, {
    path: ['correctIndex'],
    error: 'expected the index of an element of choices',
  });

const moduleInputSchema = z.strictObject({
  id: idSchema.optional(),
  title: draftTitleSchema,
  lessons: z.array(lessonInputSchema).max(LIMITS.lessonCount),
  quiz: z.strictObject({ questions: z.array(questionInputSchema).max(LIMITS.questionCount) }).nullish(),
});
export type ModuleInput = z.output<typeof moduleInputSchema>;

const modulesInputSchema = z.array(moduleInputSchema).max(LIMITS.moduleCount).meta({
  description: 'Every module, in order. A module, lesson or question that keeps its `id` keeps its progress.',
});

const detailFields = {
  title: titleSchema,
  description: defineText(LIMITS.descriptionLength, 0),
  status: contentStatusSchema,
  passScore: z.int().min(0).max(100),
  coverFileId: idSchema.nullable(),
  dueDayCount: z.int().min(1).max(LIMITS.dueDayCount).nullable(),
};

export const createCourseSchema = z.strictObject({
  title: detailFields.title,
  description: detailFields.description.default(''),
  status: detailFields.status.default('draft'),
  passScore: detailFields.passScore.default(DEFAULT_PASS_SCORE),
  coverFileId: detailFields.coverFileId.default(null),
  dueDayCount: detailFields.dueDayCount.default(null),
  modules: modulesInputSchema.default([]),
  ...createAudienceFields,
  ...notificationFields,
});
export type CreateCourseInput = z.output<typeof createCourseSchema>;

export const updateCourseSchema = z.strictObject({
  ...z.object(detailFields).partial().shape,
  ...updateAudienceFields,
  ...notificationFields,
  expectedVersion: z
    .int()
    .optional()
    .meta({ description: 'If the course has another version, the response is 409 and nothing is saved.' }),
});

export const replaceCourseSchema = updateCourseSchema.extend({ modules: modulesInputSchema });
export type UpdateCourseInput = Partial<z.output<typeof replaceCourseSchema>>;
