import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { certificateSchema } from './certificates.schemas.ts';
import { getOwnCertificate } from './certificates.service.ts';
import { selectVisibleCourseIds } from './courses.repository.ts';
import {
  courseIdsSchema,
  courseSchema,
  coursesQuerySchema,
  courseSummarySchema,
  stepResultSchema,
} from './courses.schemas.ts';
import { getCourse, listCourses } from './courses.service.ts';
import { performanceSchema } from './performance.schemas.ts';
import { getPerformance } from './performance.service.ts';
import { completeLesson } from './progress.service.ts';
import { quizResultSchema, quizSchema, submitQuizSchema } from './quizzes.schemas.ts';
import { getQuiz, submitQuiz } from './quizzes.service.ts';

export const courseEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/courses',
    operationId: 'listCourses',
    summary: 'List your courses: by due date, then started, new and completed ones',
    role: 'member',
    query: coursesQuerySchema,
    response: definePage(courseSummarySchema),
    handle: (context, { query }) => listCourses(context, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/courses/:id',
    operationId: 'getCourse',
    summary: 'Get a course with the content of its lessons and your progress',
    role: 'member',
    params: idParamsSchema,
    response: courseSchema,
    handle: (context, { params }) => getCourse(context, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/me/course-ids',
    operationId: 'getCourseIds',
    summary: 'Get the ids of all courses that you may see, to prune offline copies',
    role: 'member',
    response: courseIdsSchema,
    handle: async ({ database, actor }) => ({ courseIds: await selectVisibleCourseIds(database, actor) }),
  }),
  defineEndpoint({
    method: 'post',
    path: '/lessons/:id/complete',
    operationId: 'completeLesson',
    summary: 'Complete a lesson, and the course if no other step is left',
    role: 'member',
    params: idParamsSchema,
    response: stepResultSchema,
    handle: (context, { params }) => completeLesson(context, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/quizzes/:id',
    operationId: 'getQuiz',
    summary: "Get a quiz's questions and today's remaining attempts",
    role: 'member',
    params: idParamsSchema,
    response: quizSchema,
    handle: (context, { params }) => getQuiz(context, params.id),
  }),
  defineEndpoint({
    method: 'post',
    path: '/quizzes/:id/submit',
    operationId: 'submitQuiz',
    summary: 'Submit one answer per question',
    role: 'member',
    params: idParamsSchema,
    body: submitQuizSchema,
    response: quizResultSchema,
    handle: (context, { params, body }) => submitQuiz(context, params.id, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/certificates/:id',
    operationId: 'getCertificate',
    summary: 'Get one of your certificates, whatever has happened to its course',
    role: 'member',
    params: idParamsSchema,
    response: certificateSchema,
    handle: (context, { params }) => getOwnCertificate(context, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/me/performance',
    operationId: 'getPerformance',
    summary: 'Get your training totals, points by month and certificates',
    role: 'member',
    response: performanceSchema,
    handle: (context) => getPerformance(context),
  }),
];
