import { queryOptions, skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import {
  createCourse,
  deleteCourse,
  getAdminCourse,
  getCertificateByCode,
  getCourseReport,
  listAdminCourses,
  listReportMembers,
  replaceCourse,
  updateCourse,
  type AdminCourseSummary,
  type CourseInput,
  type CourseStatus,
  type ReportFilter,
} from '@/api/admin-courses.api';
import { hasErrorCode, hasErrorStatus } from '@/api/api-error';
import { showErrorToast, useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { tagKeys } from '@/features/tags/queries';
import { useServices } from '@/services/services';
import { courseKeys } from '../queries';
import {
  buildCourseInput,
  createDraft,
  hasUnsavedChanges,
  isSameContent,
  type CourseDraft,
} from './draft/draft';
import { findOpenDraft, setDraft } from './draft/open-drafts';
import { deleteStoredDraft, readStoredDraft } from './draft/stored-drafts';

const adminCourseKeys = {
  all: ['admin-courses'] as const,
  list: (status?: CourseStatus) => ['admin-courses', 'list', status] as const,
  detail: (id?: string) => ['admin-courses', 'detail', id] as const,
  report: (id: string, tagId?: string) => ['admin-courses', 'report', id, tagId] as const,
  reportMembers: (id: string, filter: ReportFilter) => ['admin-courses', 'members', id, filter] as const,
  certificate: (code?: string) => ['admin-courses', 'certificate', code] as const,
  // Outside `all`: reloading it would replace what the admin has typed.
  initialDraft: (builderId: string) => ['course-draft', builderId] as const,
};

function invalidateCourses(queryClient: QueryClient): void {
  for (const queryKey of [adminCourseKeys.all, courseKeys.all, tagKeys.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function buildCourseQuery(id: string | undefined) {
  return queryOptions({
    queryKey: adminCourseKeys.detail(id),
    queryFn: id ? () => getAdminCourse(id) : skipToken,
  });
}

export function useAdminCourses(status: CourseStatus | undefined) {
  return usePagedQuery({
    queryKey: adminCourseKeys.list(status),
    getPage: (cursor) => listAdminCourses(status, cursor),
  });
}

export function useLatestCourse(id: string | undefined) {
  return useQuery(buildCourseQuery(id));
}

export type DraftSource = { courseId: string } | { draftId: string } | undefined;

/** The unsaved draft on this phone, which needs no connection, or else a draft of the server's version. */
export function useInitialDraft(builderId: string, source: DraftSource) {
  const queryClient = useQueryClient();
  const { fileStore } = useServices();

  async function loadDraft(): Promise<CourseDraft> {
    if (!source) {
      return createDraft(null);
    }
    if ('draftId' in source) {
      return (
        (await readStoredDraft(fileStore, source.draftId)) ?? { ...createDraft(null), id: source.draftId }
      );
    }
    return (
      (await readStoredDraft(fileStore, source.courseId)) ??
      createDraft(await queryClient.fetchQuery({ ...buildCourseQuery(source.courseId), staleTime: 0 }))
    );
  }

  return useQuery({
    queryKey: adminCourseKeys.initialDraft(builderId),
    queryFn: loadDraft,
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
}

export interface SaveRequest extends Pick<CourseInput, 'status' | 'shouldNotify' | 'title'> {
  draft: CourseDraft;
}

/** True when a save failed because another admin saved or deleted the course first. */
export function isConflictError(error: unknown): boolean {
  return hasErrorCode(error, 'course_version_conflict') || hasErrorStatus(error, 404);
}

/** Resolves to false when the server's version, or its absence, is still unknown. */
function reloadCourse(queryClient: QueryClient, id: string): Promise<boolean> {
  return queryClient.fetchQuery({ ...buildCourseQuery(id), staleTime: 0 }).then(
    () => true,
    (error: unknown) => hasErrorStatus(error, 404),
  );
}

export function useSaveCourse(builderId: string) {
  const queryClient = useQueryClient();
  const { fileStore } = useServices();
  return useApiMutation({
    mutationFn({ draft, ...overrides }: SaveRequest, idempotencyKey) {
      const input = { ...buildCourseInput(draft), ...overrides };
      return draft.course
        ? replaceCourse(draft.course.id, { ...input, expectedVersion: draft.course.version }, idempotencyKey)
        : createCourse(input, idempotencyKey);
    },
    onSuccess(course, { draft }) {
      queryClient.setQueryData(adminCourseKeys.detail(course.id), course);
      // Edits made while the request was in progress, as by autocorrect when the keyboard closes, are kept.
      const fields = findOpenDraft(builderId)?.fields ?? draft.fields;
      const isEdited = !isSameContent(fields, draft.fields);
      // In an existing course they are reviewed like another admin's. A new one must not be created twice.
      if (!isEdited || !draft.course) {
        setDraft(builderId, isEdited ? { id: course.id, course, fields } : createDraft(course));
        void deleteStoredDraft(fileStore, draft.id);
      }
      invalidateCourses(queryClient);
    },
    isErrorShownInline: isConflictError,
    async onError(error, { draft }) {
      if (isConflictError(error)) {
        // The builder's conflict sheet needs both the server's version and local edits. Otherwise a toast explains.
        const isReloaded = await reloadCourse(queryClient, draft.id);
        if (!isReloaded || !hasUnsavedChanges(draft)) {
          showErrorToast(error);
        }
      }
    },
  });
}

export function useSetCourseStatus() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({ course, status }: { course: AdminCourseSummary; status: CourseStatus }, idempotencyKey) =>
      updateCourse(course.id, { status, expectedVersion: course.version }, idempotencyKey),
    onSettled: () => invalidateCourses(queryClient),
  });
}

export function useDeleteCourse() {
  const queryClient = useQueryClient();
  const { fileStore } = useServices();
  return useApiMutation({
    mutationFn: deleteCourse,
    onSuccess: (_result, id) => void deleteStoredDraft(fileStore, id),
    onSettled: () => invalidateCourses(queryClient),
  });
}

export function useCourseReport(id: string, tagId: string | undefined) {
  return useQuery({ queryKey: adminCourseKeys.report(id, tagId), queryFn: () => getCourseReport(id, tagId) });
}

export function useReportMembers(id: string, filter: ReportFilter) {
  return usePagedQuery({
    queryKey: adminCourseKeys.reportMembers(id, filter),
    getPage: (cursor) => listReportMembers(id, filter, cursor),
  });
}

export function useCertificateLookup(code: string | undefined) {
  return useQuery({
    queryKey: adminCourseKeys.certificate(code),
    queryFn: code ? () => getCertificateByCode(code) : skipToken,
  });
}
