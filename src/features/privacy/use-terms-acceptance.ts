import { useState } from 'react';
import { useCompanySettings } from './queries';

export type TermsAcceptanceState = ReturnType<typeof useTermsAcceptance>;

export function useTermsAcceptance() {
  const query = useCompanySettings();
  const [isAccepted, setIsAccepted] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isAcceptanceMissing = Boolean(query.data?.termsUrl) && !isAccepted;

  /** Returns false, and shows the error, when the terms are not accepted. Terms that failed to load are requested again. */
  function checkAcceptance(): boolean {
    if (!query.data) {
      void query.refetch();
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
