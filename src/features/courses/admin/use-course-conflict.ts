import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { AdminCourse } from '@/api/admin-courses.api';
import { hasErrorStatus } from '@/api/api-error';
import { createDraft, hasUnsavedChanges, type CourseDraft } from './draft/draft';
import { resetDraft } from './draft/open-drafts';
import { useLatestCourse } from './queries';

/** `latestCourse` is null when the course was deleted. */
export interface CourseConflict {
  latestCourse: AdminCourse | null;
}

/** Watches the server's version of the course. A draft without edits follows it; any other draft has a conflict. */
export function useCourseConflict(builderId: string, draft: CourseDraft): CourseConflict | null {
  const { data: latestCourse, error } = useLatestCourse(draft.course?.id);
  const isFocused = useIsFocused();
  const newerCourse =
    latestCourse && draft.course && latestCourse.version > draft.course.version ? latestCourse : null;
  const isDirty = newerCourse !== null && hasUnsavedChanges(draft);

  useEffect(() => {
    // An editor above the builder may be showing a lesson that the newer version lacks.
    if (newerCourse && !isDirty && isFocused) {
      resetDraft(builderId, createDraft(newerCourse));
    }
  }, [builderId, newerCourse, isDirty, isFocused]);

  if (hasErrorStatus(error, 404)) {
    return { latestCourse: null };
  }
  return isDirty ? { latestCourse: newerCourse } : null;
}
