import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** Whether a screen's player should exist. It ends when the screen loses focus. */
export function usePlayback(shouldAutoplay = false) {
  const [isStarted, setIsStarted] = useState(shouldAutoplay);
  useFocusEffect(useCallback(() => () => setIsStarted(false), []));
  return { isStarted, start: () => setIsStarted(true) };
}
