import { t } from 'i18next';
import { ApiError, getErrorMessage, hasErrorCode } from '@/api/api-error';
import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/lib/network';

function describeError(error: Error): string {
  if (!(error instanceof ApiError) || !error.retryAfterSeconds) {
    return getErrorMessage(error);
  }
  const minuteCount = Math.ceil(error.retryAfterSeconds / 60);
  return minuteCount > 60
    ? t('auth.retryInHours', { count: Math.ceil(minuteCount / 60) })
    : t('auth.retryInMinutes', { count: minuteCount });
}

/** Says why signing in does not work now: no connection, or the failure of the latest request. */
export function SignInNotice({ error }: { error: Error | null }) {
  if (useIsOffline() || hasErrorCode(error, 'offline') || hasErrorCode(error, 'network')) {
    return <Notice icon="cloud-offline" tone="warning" message={t('auth.connectionNeeded')} />;
  }
  return error && <Notice icon="alert-circle" tone="danger" message={describeError(error)} />;
}
