import { useState } from 'react';
import { showErrorToast } from '@/api/use-api-mutation';
import { useCompanySettings } from './queries';

export type TermsAcceptanceState = ReturnType<typeof useTermsAcceptance>;

export function useTermsAcceptance() {
  const query = useCompanySettings();
  const [isAccepted, setIsAccepted] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isAcceptanceMissing = Boolean(query.data?.termsUrl) && !isAccepted;

  /** Returns false, and shows the error, when the company's terms are not accepted or failed to load. */
  function checkAcceptance(): boolean {
    if (!query.data) {
      void query.refetch().then(({ error }) => error && showErrorToast(error));
      return false;
    }
    setHasSubmitted(true);
    return !isAcceptanceMissing;
  }

  return {
    query,
    isAccepted,
    isErrorShown: hasSubmitted && isAcceptanceMissing,
    toggleAcceptance: () => setIsAccepted(!isAccepted),
    checkAcceptance,
  };
}
