import { useTranslation } from 'react-i18next';
import type { ReportState } from '@/api/admin-courses.api';
import { Chip } from '@/components/ui/Chip';
import type { Tone } from '@/theme/colors';

export const REPORT_STATE_TONES: Record<ReportState, Tone> = {
  not_started: 'secondary',
  in_progress: 'accent',
  overdue: 'danger',
  completed: 'success',
};

export function ReportStateChip({ state }: { state: ReportState }) {
  const { t } = useTranslation();
  return <Chip tone={REPORT_STATE_TONES[state]} label={t(`courseAdmin.report.states.${state}`)} />;
}
