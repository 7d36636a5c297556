import { useTranslation } from 'react-i18next';
import { isConnectionError } from '@/api/api-error';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { countDaysFromToday, formatDate, formatTime } from '@/lib/format';
import { useIsOffline } from '@/lib/network';

export interface StaleDataBannerProps {
  /** The error of the last refresh. */
  error: Error | null;
  savedAt: number;
}

/** Says that the content below is a saved copy, when the phone is offline or the last refresh failed. */
export function StaleDataBanner({ error, savedAt }: StaleDataBannerProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline() || isConnectionError(error);
  if (!isOffline && !error) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      message={t(isOffline ? 'states.offlineBanner' : 'states.refreshFailed')}
      trailing={
        <Text variant="caption" tone="warning">
          {countDaysFromToday(savedAt) === 0
            ? t('states.savedAt', { time: formatTime(savedAt) })
            : t('states.savedOn', { date: formatDate(savedAt) })}
        </Text>
      }
    />
  );
}
