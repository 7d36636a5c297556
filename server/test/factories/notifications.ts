import { createContext } from '../../src/context.ts';
import { runTransaction } from '../../src/database/transaction.ts';
import { requireFound } from '../../src/http/errors.ts';
import { findSessionActor } from '../../src/modules/auth/sessions.service.ts';
import type { ContentKind } from '../../src/modules/content/content.schemas.ts';
import {
  createContent,
  updateContent,
  type ContentInput,
} from '../../src/modules/content/content.service.ts';
import {
  queueNotification,
  type NotificationEvent,
} from '../../src/modules/notifications/notification-events.ts';
import type { Notification } from '../../src/modules/notifications/notifications.schemas.ts';
import { requireSuccess } from '../client.ts';
import { dependencies, runDueJobs } from '../test-server.ts';
import { createAdmin, createMember, type TestMember } from './members.ts';

export async function registerPushToken(member: TestMember, token: string): Promise<void> {
  await requireSuccess(member.client.put('/me/push-token', { platform: 'ios', token }));
}

export async function createMemberWithPushToken(
  token = 'token-1',
  options?: Parameters<typeof createMember>[0],
): Promise<TestMember> {
  const member = await createMember(options);
  await registerPushToken(member, token);
  return member;
}

/** Runs the due jobs and returns the first page of the member's inbox. */
export async function getInbox(member: TestMember): Promise<Notification[]> {
  await runDueJobs();
  const page = await requireSuccess(member.client.get('/notifications'));
  return page.items;
}

/** Runs the due jobs and returns every push of the test so far. */
export async function getPushes() {
  await runDueJobs();
  return dependencies.pushSender.pushes;
}

export function queueEvent(event: NotificationEvent): Promise<void> {
  return queueNotification(createContext(dependencies), event);
}

/** Publishes only the part that all content shares, which is all that notifications read. */
export async function publishContent(kind: ContentKind, input: ContentInput): Promise<string> {
  const context = createContext(dependencies);
  const admin = await createAdmin();
  const actor = requireFound(await findSessionActor(context, admin.token), 'session of user', admin.id);
  return runTransaction({ ...context, actor }, (scope) =>
    createContent(scope, kind, { status: 'published', ...input }),
  );
}

export function changeContent(kind: ContentKind, id: string, input: ContentInput): Promise<void> {
  return runTransaction(createContext(dependencies), (scope) => updateContent(scope, kind, id, input));
}
