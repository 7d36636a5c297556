import { useEffect, useState } from 'react';

const SECOND_MS = 1_000;

/** Counts down from the first render. It compares clock times, because timers pause while the mail app is open. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const remainingSeconds = Math.max(0, durationSeconds - Math.round((currentTime - startTime) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const intervalId = setInterval(() => setCurrentTime(Date.now()), SECOND_MS);
      return () => clearInterval(intervalId);
    }
  }, [isRunning]);

  function restartCountdown() {
    setStartTime(Date.now());
    setCurrentTime(Date.now());
  }

  return { remainingSeconds, restartCountdown };
}
