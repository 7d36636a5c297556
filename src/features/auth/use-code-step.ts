import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode } from '@/api/api-error';
import { isOffline } from '@/lib/network';
import { showToast } from '@/lib/toast';
import { useRequestCode, useVerifyCode } from './queries';
import { CODE_LENGTH, parseCodeInput } from './sign-in-code';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SECONDS = 30;

export function useCodeStep(email: string) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [requestError, setRequestError] = useState<Error | null>(null);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();

  function replaceCode(newCode: string) {
    setCode(newCode);
    setCodeError(undefined);
    setRequestError(null);
  }

  function handleVerificationError(error: Error) {
    if (hasErrorCode(error, 'invalid_code')) {
      setCode('');
      setCodeError(getErrorMessage(error));
    } else {
      setRequestError(error);
    }
  }

  function submitCode(submittedCode: string) {
    if (submittedCode.length < CODE_LENGTH) {
      setCodeError(t('auth.incompleteCode'));
    } else if (!isOffline()) {
      setRequestError(null);
      verifyCode.submitRequest({ email, code: submittedCode }, { onError: handleVerificationError });
    }
  }

  return {
    code,
    codeError,
    requestError,
    remainingSeconds,
    isVerifying: verifyCode.isPending,
    isResending: requestCode.isPending,
    submitCode,

    /** The sixth digit submits the code. */
    changeCode(text: string) {
      const newCode = parseCodeInput(text, code);
      replaceCode(newCode);
      if (newCode.length === CODE_LENGTH && newCode !== code) {
        submitCode(newCode);
      }
    },

    resendCode() {
      requestCode.submitRequest(email, {
        onError: setRequestError,
        onSuccess() {
          replaceCode('');
          restartCountdown();
          showToast('success', t('auth.resent'));
        },
      });
    },
  };
}
