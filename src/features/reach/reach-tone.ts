import type { Tone } from '@/theme/colors';

const LOW_REACH_PERCENT = 60;

export function getReachTone(percent: number): Tone {
  return percent < LOW_REACH_PERCENT ? 'warning' : 'accent';
}
