import { requestApi } from './client';
import type { RequestBody, Schemas } from './types';

export type Course = Schemas['Course'];
export type CourseSummary = Schemas['CourseSummary'];
export type CourseModuleSummary = Schemas['CourseModuleSummary'];
export type CourseProgress = Schemas['CourseProgress'];
export type Lesson = Schemas['Lesson'];
export type LessonKind = Schemas['LessonKind'];
export type Quiz = Schemas['Quiz'];
export type QuizQuestion = Schemas['QuizQuestion'];
export type QuizSubmission = RequestBody<'post', '/quizzes/{id}/submit'>;
export type QuizResult = Schemas['QuizResult'];
export type StepResult = Schemas['StepResult'];
export type Certificate = Schemas['Certificate'];
export type Performance = Schemas['Performance'];

export function listCourses(cursor: string) {
  return requestApi('get', '/courses', { query: { cursor } });
}

export function getCourse(id: string) {
  return requestApi('get', '/courses/{id}', { params: { id } });
}

export function getCourseIds() {
  return requestApi('get', '/me/course-ids');
}

export function completeLesson(id: string, idempotencyKey: string) {
  return requestApi('post', '/lessons/{id}/complete', { params: { id }, idempotencyKey });
}

export function getQuiz(id: string) {
  return requestApi('get', '/quizzes/{id}', { params: { id } });
}

export function submitQuiz(id: string, body: QuizSubmission, idempotencyKey: string) {
  return requestApi('post', '/quizzes/{id}/submit', { params: { id }, body, idempotencyKey });
}

export function getCertificate(id: string) {
  return requestApi('get', '/certificates/{id}', { params: { id } });
}

export function getPerformance() {
  return requestApi('get', '/me/performance');
}
