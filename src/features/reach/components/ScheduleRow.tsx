import dayjs from 'dayjs';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/lib/format';
import { FutureTimeRow, type FutureTimeRowProps } from './FutureTimeRow';

const SUGGESTED_HOUR = 9;

/** Chooses when a post or a poll is published. An editor shows it until the item is first published. */
export function ScheduleRow<Values extends FieldValues>(
  props: Pick<FutureTimeRowProps<Values>, 'control' | 'name' | 'validate' | 'dependentName'>,
) {
  const { t } = useTranslation();
  return (
    <FutureTimeRow
      icon="time"
      title={t('reach.schedule.title')}
      formatSubtitle={(time) => (time ? formatDateTime(time) : t('reach.schedule.now'))}
      clearLabel={t('reach.schedule.clear')}
      getSuggestedTime={() => dayjs().add(1, 'day').hour(SUGGESTED_HOUR).startOf('hour').toDate()}
      {...props}
    />
  );
}
