import { requestApi } from './client';
import type { RequestBody, RequestQuery, Schemas } from './types';

export type AdminCourse = Schemas['AdminCourse'];
export type AdminCourseSummary = Schemas['AdminCourseSummary'];
export type CourseStatus = AdminCourse['status'];
export type CourseInput = Required<Pick<RequestBody<'post', '/admin/courses'>, 'modules'>> &
  RequestBody<'post', '/admin/courses'>;
export type CourseReport = Schemas['CourseReport'];
export type ReportMember = Schemas['CourseReportMember'];
export type ReportState = Schemas['CourseReportState'];
export type ReportFilter = Pick<RequestQuery<'get', '/admin/courses/{id}/report/members'>, 'tagId' | 'state'>;

export function listAdminCourses(status: CourseStatus | undefined, cursor: string) {
  return requestApi('get', '/admin/courses', { query: { status, cursor } });
}

export function getAdminCourse(id: string) {
  return requestApi('get', '/admin/courses/{id}', { params: { id } });
}

export function createCourse(body: CourseInput, idempotencyKey: string) {
  return requestApi('post', '/admin/courses', { body, idempotencyKey });
}

export function replaceCourse(
  id: string,
  body: RequestBody<'put', '/admin/courses/{id}'>,
  idempotencyKey: string,
) {
  return requestApi('put', '/admin/courses/{id}', { params: { id }, body, idempotencyKey });
}

export function updateCourse(
  id: string,
  body: RequestBody<'patch', '/admin/courses/{id}'>,
  idempotencyKey: string,
) {
  return requestApi('patch', '/admin/courses/{id}', { params: { id }, body, idempotencyKey });
}

export function deleteCourse(id: string) {
  return requestApi('delete', '/admin/courses/{id}', { params: { id } });
}

export function getCourseReport(id: string, tagId: string | undefined) {
  return requestApi('get', '/admin/courses/{id}/report', { params: { id }, query: { tagId } });
}

export function listReportMembers(id: string, filter: ReportFilter, cursor: string) {
  return requestApi('get', '/admin/courses/{id}/report/members', {
    params: { id },
    query: { ...filter, cursor },
  });
}

export function getCertificateByCode(code: string) {
  return requestApi('get', '/admin/certificates/{code}', { params: { code } });
}
