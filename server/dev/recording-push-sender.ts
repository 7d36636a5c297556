import type { PushSender } from '../src/adapters/push-sender.ts';

export function createRecordingPushSender(): PushSender {
  return {};
}
