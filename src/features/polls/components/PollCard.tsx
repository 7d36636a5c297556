import type { Schemas } from '@/api/types';

export function PollCard(_props: { poll: Schemas['Poll'] }) {
  return null;
}
