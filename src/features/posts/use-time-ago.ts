import { useEffect, useReducer } from 'react';
import { formatTimeAgo } from '@/lib/format';

const UPDATE_INTERVAL_MS = 60_000;

/** Keeps "5 min ago" true on a card that has no other reason to render again. */
export function useTimeAgo(instant: string | null): string {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(requestRender, UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return formatTimeAgo(instant ?? new Date());
}
