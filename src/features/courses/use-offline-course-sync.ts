import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasErrorStatus } from '@/api/api-error';
import type { Course } from '@/api/courses.api';
import { useServices } from '@/services/services';
import { deleteOfflineCourse, saveOfflineCourse } from './offline-courses';
import { courseKeys, findDetailCourseId, useOfflineCoursePruning } from './queries';

/** Mirrors every loaded course, with its progress, to the phone's files, and removes those that become hidden. */
export function useOfflineCourseSync(): void {
  const queryClient = useQueryClient();
  const { fileStore } = useServices();
  useOfflineCoursePruning();

  useEffect(() => {
    async function reloadCopiesAfter(fileOperation: Promise<void>) {
      // With a full disk the course still works online, and its screen does not claim to be available offline.
      await fileOperation.catch(() => undefined);
      await queryClient.invalidateQueries({ queryKey: courseKeys.offlineCopies });
    }

    return queryClient.getQueryCache().subscribe((event) => {
      const courseId = findDetailCourseId(event.query.queryKey);
      if (!courseId || event.type !== 'updated') {
        return;
      }
      const course = queryClient.getQueryData<Course>(courseKeys.detail(courseId));
      if (event.action.type === 'success' && course) {
        void reloadCopiesAfter(saveOfflineCourse(fileStore, course));
      } else if (event.action.type === 'error' && hasErrorStatus(event.action.error, 404)) {
        void reloadCopiesAfter(deleteOfflineCourse(fileStore, courseId));
      }
    });
  }, [queryClient, fileStore]);
}
