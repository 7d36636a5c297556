import type { PushMessage, PushResult } from '../src/adapters/push-channel.ts';
import type { PushSender } from '../src/adapters/push-sender.ts';

export interface RecordingPushSender extends PushSender {
  pushes: (PushMessage & { token: string })[];
  /** The results of the next pushes to a token. Once they are used up, a push counts as sent. */
  resultsByToken: Map<string, PushResult[]>;
}

/** Keeps each push in memory instead of sending it. */
export function createRecordingPushSender(): RecordingPushSender {
  const pushes: RecordingPushSender['pushes'] = [];
  const resultsByToken = new Map<string, PushResult[]>();
  return {
    pushes,
    resultsByToken,
    sendPush({ token }, message) {
      pushes.push({ token, ...message });
      return Promise.resolve(resultsByToken.get(token)?.shift() ?? { status: 'sent' });
    },
  };
}
