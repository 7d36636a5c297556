import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getDefaultDeadline } from '@/features/content/components/DeadlineField';
import type { PostFormValues } from '@/features/posts/use-post-form';
import { formatDateTime } from '@/lib/format';
import { FutureTimeRow } from './FutureTimeRow';
import { ScheduleRow } from './ScheduleRow';

export interface PostOptionFieldsProps {
  control: Control<PostFormValues>;
  isSchedulable: boolean;
}

/** The post editor's must-read, pin and schedule rows. */
export function PostOptionFields({ control, isSchedulable }: PostOptionFieldsProps) {
  const { t } = useTranslation();
  const { field: mustReadField } = useController({ control, name: 'isMustRead' });
  const { field: urgentField } = useController({ control, name: 'isUrgent' });

  return (
    <RowGroup>
      <SwitchRow
        icon="alert-circle"
        tone="warning"
        title={t('reach.mustRead.title')}
        subtitle={t('reach.editor.mustReadHint')}
        value={mustReadField.value}
        onChange={mustReadField.onChange}
      />
      {mustReadField.value && (
        <SwitchRow
          icon="flash"
          tone="danger"
          title={t('reach.editor.urgent')}
          subtitle={t('reach.editor.urgentHint')}
          value={urgentField.value}
          onChange={urgentField.onChange}
        />
      )}
      <FutureTimeRow
        control={control}
        name="pinnedUntil"
        icon="pin"
        title={t('reach.editor.pin')}
        formatSubtitle={(time) =>
          time ? t('reach.pin.pinnedUntil', { date: formatDateTime(time) }) : t('reach.editor.notPinned')
        }
        clearLabel={t('reach.pin.unpin')}
        getSuggestedTime={getDefaultDeadline}
        validate={(time, { scheduledAt }) =>
          scheduledAt && time <= scheduledAt ? t('reach.editor.pinEndsTooEarly') : undefined
        }
      />
      {isSchedulable && <ScheduleRow control={control} name="scheduledAt" dependentName="pinnedUntil" />}
    </RowGroup>
  );
}
