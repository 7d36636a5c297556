import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode } from '@/api/api-error';
import type { ErrorStateProps } from '@/components/states/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

/** One row, because a full error state would be off screen below the month grid on a small phone. */
export function AgendaError({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <RowGroup>
      <ListRow
        icon={isOffline ? 'cloud-offline' : 'alert-circle'}
        tone={isOffline ? 'warning' : 'danger'}
        title={t(isOffline ? 'states.offlineTitle' : 'states.errorTitle')}
        subtitle={isOffline ? t('states.offlineMessage') : getErrorMessage(error)}
        action={<IconButton icon="refresh" tone="accent" label={t('common.tryAgain')} onPress={onRetry} />}
      />
    </RowGroup>
  );
}
