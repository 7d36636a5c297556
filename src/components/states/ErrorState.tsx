import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode, hasErrorStatus } from '@/api/api-error';
import { StateView } from './StateView';

export interface ErrorStateProps {
  error: Error;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retryAction = { label: t('common.tryAgain'), onPress: onRetry };

  if (hasErrorStatus(error, 404)) {
    const backAction = navigation.canGoBack()
      ? { label: t('states.goBack'), onPress: navigation.goBack }
      : undefined;
    return (
      <StateView
        icon="eye-off"
        title={t('states.goneTitle')}
        message={t('states.goneMessage')}
        action={backAction}
      />
    );
  }
  if (hasErrorCode(error, 'offline')) {
    return (
      <StateView
        icon="cloud-offline"
        tone="warning"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={retryAction}
      />
    );
  }
  return (
    <StateView
      icon="alert-circle"
      tone="danger"
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}
