import { useTranslation } from 'react-i18next';
import type { CourseStatus } from '@/api/admin-courses.api';
import { Chip } from '@/components/ui/Chip';
import type { Tone } from '@/theme/colors';

const TONES: Record<CourseStatus, Tone> = { draft: 'warning', published: 'success', archived: 'secondary' };

export function CourseStatusChip({ status }: { status: CourseStatus }) {
  const { t } = useTranslation();
  return <Chip tone={TONES[status]} label={t(`content.statuses.${status}`)} />;
}
