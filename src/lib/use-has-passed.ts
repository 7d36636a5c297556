import { useCallback, useSyncExternalStore } from 'react';

// A longer delay overflows, and the timer then fires at once.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
// A timer may fire slightly early.
const TIMER_MARGIN_MS = 500;

/** Returns whether `instant` has passed by the phone's clock, and renders again when it does. */
export function useHasPassed(instant: string): boolean {
  const instantMs = Date.parse(instant);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const delayMs = Math.min(instantMs - Date.now() + TIMER_MARGIN_MS, MAX_TIMER_DELAY_MS);
      const timeoutId = setTimeout(onChange, Math.max(delayMs, 0));
      return () => clearTimeout(timeoutId);
    },
    [instantMs],
  );
  return useSyncExternalStore(subscribe, () => instantMs <= Date.now());
}
