import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { deleteContent } from '../content/content.service.ts';
import {
  adminCourseSchema,
  adminCoursesQuerySchema,
  adminCourseSummarySchema,
  createCourseSchema,
  replaceCourseSchema,
  updateCourseSchema,
} from './admin-courses.schemas.ts';
import { createCourse, getAdminCourse, listAdminCourses, updateCourse } from './admin-courses.service.ts';
import { certificateCodeParamsSchema, certificateSchema } from './certificates.schemas.ts';
import { getCertificateByCode } from './certificates.service.ts';
import {
  reportMemberSchema,
  reportMembersQuerySchema,
  reportQuerySchema,
  reportSchema,
} from './report.schemas.ts';
import { getCourseReport, listReportMembers } from './report.service.ts';

export const adminCourseEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/courses',
    operationId: 'listAdminCourses',
    summary: 'List all courses, newest first',
    role: 'admin',
    query: adminCoursesQuerySchema,
    response: definePage(adminCourseSummarySchema),
    handle: (context, { query }) => listAdminCourses(context, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/courses',
    operationId: 'createCourse',
    summary: 'Create a course. Only a draft may be incomplete',
    role: 'admin',
    body: createCourseSchema,
    response: adminCourseSchema,
    status: 201,
    handle: (context, { body }) => createCourse(context, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/courses/:id',
    operationId: 'getAdminCourse',
    summary: 'Get a course in any status, with its correct answers and what blocks its publication',
    role: 'admin',
    params: idParamsSchema,
    response: adminCourseSchema,
    handle: (context, { params }) => getAdminCourse(context, params.id),
  }),
  defineEndpoint({
    method: 'put',
    path: '/admin/courses/:id',
    operationId: 'replaceCourse',
    summary: "Replace a course's modules, and change the details that the request names",
    role: 'admin',
    params: idParamsSchema,
    body: replaceCourseSchema,
    response: adminCourseSchema,
    handle: (context, { params, body }) => updateCourse(context, params.id, body),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/admin/courses/:id',
    operationId: 'updateCourse',
    summary: "Edit a course's details, or publish or archive it",
    role: 'admin',
    params: idParamsSchema,
    body: updateCourseSchema,
    response: adminCourseSchema,
    handle: (context, { params, body }) => updateCourse(context, params.id, body),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/admin/courses/:id',
    operationId: 'deleteCourse',
    summary: 'Delete a course with its progress. Members keep their certificates and points',
    role: 'admin',
    params: idParamsSchema,
    handle: (context, { params }) => deleteContent(context, 'course', params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/courses/:id/report',
    operationId: 'getCourseReport',
    summary: "Count the members of a course's audience by state",
    role: 'admin',
    params: idParamsSchema,
    query: reportQuerySchema,
    response: reportSchema,
    handle: (context, { params, query }) => getCourseReport(context, params.id, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/courses/:id/report/members',
    operationId: 'listCourseReportMembers',
    summary: "List the members of a course's audience by name, with their progress and best scores",
    role: 'admin',
    params: idParamsSchema,
    query: reportMembersQuerySchema,
    response: definePage(reportMemberSchema),
    handle: (context, { params, query }) => listReportMembers(context, params.id, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/certificates/:code',
    operationId: 'getCertificateByCode',
    summary: 'Look a certificate up by its code',
    role: 'admin',
    params: certificateCodeParamsSchema,
    response: certificateSchema,
    handle: (context, { params }) => getCertificateByCode(context, params.code),
  }),
];
