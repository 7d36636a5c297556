import { useTranslation } from 'react-i18next';
import type { AdminCourseSummary } from '@/api/admin-courses.api';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { confirmAudience } from '@/features/content/audience';
import { showToast } from '@/lib/toast';
import { useDeleteCourse, useSetCourseStatus } from './queries';

export type CourseActions = ReturnType<typeof useCourseActions>;

/** The list's actions on a whole course. The screen holds them, since a card unmounts when its course leaves the list. */
export function useCourseActions() {
  const { t } = useTranslation();
  const statusMutation = useSetCourseStatus();
  const deleteMutation = useDeleteCourse();

  return {
    isPending: (courseId: string) =>
      (statusMutation.isPending && statusMutation.variables?.course.id === courseId) ||
      (deleteMutation.isPending && deleteMutation.variables === courseId),

    async archiveCourse(course: AdminCourseSummary) {
      const isConfirmed = await requestConfirmation({
        title: t('courseAdmin.list.archiveTitle', { title: course.title }),
        message: t('courseAdmin.list.archiveMessage'),
        confirmLabel: t('courseAdmin.list.archive'),
      });
      if (isConfirmed) {
        statusMutation.submitRequest(
          { course, status: 'archived' },
          { onSuccess: () => showToast('success', t('courseAdmin.list.archived')) },
        );
      }
    },

    async republishCourse(course: AdminCourseSummary) {
      if (await confirmAudience(course)) {
        statusMutation.submitRequest(
          { course, status: 'published' },
          { onSuccess: () => showToast('success', t('courseAdmin.builder.published')) },
        );
      }
    },

    async deleteCourse({ id, title }: AdminCourseSummary) {
      const isConfirmed = await requestConfirmation({
        title: t('courseAdmin.list.deleteTitle', { title }),
        message: t('courseAdmin.list.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deleteMutation.submitRequest(id, {
          onSuccess: () => showToast('success', t('courseAdmin.list.deleted')),
        });
      }
    },
  };
}
