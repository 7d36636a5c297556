import { useState } from 'react';
import { getMediaUrl } from '@/api/media.api';

/**
 * Holds a file's signed link. After a load error the link is requested again once, since it may only have expired;
 * a second error sets `hasFailed`. The component that uses it must be keyed by `fileId`.
 */
export function useMediaLink(fileId: string, initialUrl: string) {
  const [link, setLink] = useState({ url: initialUrl, attemptCount: 0, canRenew: true });
  const [hasFailed, setHasFailed] = useState(false);
  const [previousInitialUrl, setPreviousInitialUrl] = useState(initialUrl);

  if (initialUrl !== previousInitialUrl) {
    setPreviousInitialUrl(initialUrl);
    // A working link is kept: the newer one names the same bytes, and loading it would flicker or restart playback.
    if (hasFailed) {
      setLink({ url: initialUrl, attemptCount: link.attemptCount + 1, canRenew: true });
      setHasFailed(false);
    }
  }

  async function renewLink() {
    setHasFailed(false);
    try {
      const url = await getMediaUrl(fileId);
      setLink(({ attemptCount }) => ({ url, attemptCount: attemptCount + 1, canRenew: false }));
    } catch {
      setHasFailed(true);
    }
  }

  return {
    url: link.url,
    /** Changes with each renewal, also when the server returns the same URL. */
    attemptCount: link.attemptCount,
    hasFailed,
    retry: () => void renewLink(),
    handleError: () => (link.canRenew ? void renewLink() : setHasFailed(true)),
    /** Call it once a video has played, since its renewed link can expire in turn. */
    allowRenewal: () => setLink((current) => (current.canRenew ? current : { ...current, canRenew: true })),
  };
}
