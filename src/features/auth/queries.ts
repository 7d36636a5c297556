import { useTranslation } from 'react-i18next';
import { endSession, requestSignInCode, verifySignInCode } from '@/api/auth.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { addUnsavedDraftWarning } from '@/features/courses/admin/draft/sign-out-warning';
import { useStartSession } from '@/features/shell/session';
import { clearSession } from '@/stores/session-store';

export function useRequestCode() {
  return useApiMutation({ mutationFn: requestSignInCode, isErrorShownInline: () => true });
}

export function useVerifyCode() {
  const startSession = useStartSession();
  return useApiMutation({
    mutationFn: verifySignInCode,
    isErrorShownInline: () => true,
    onSuccess: (session) => startSession(session),
  });
}

export function useSignOut() {
  const { t } = useTranslation();
  return async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOutTitle'),
      message: addUnsavedDraftWarning(t('auth.signOutMessage')),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Signing out must work offline. The server's session then expires unused, since its token is erased here.
      endSession().catch(() => undefined);
      clearSession();
    }
  };
}
