import { useTranslation } from 'react-i18next';
import type { CourseProgress } from '@/api/courses.api';
import { ProgressBar } from '@/components/ui/ProgressBar';

export function CourseProgressBar({ progress: { percent, status } }: { progress: CourseProgress }) {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('courses.progress')}
      percent={percent}
      tone={status === 'completed' ? 'success' : 'accent'}
    />
  );
}
