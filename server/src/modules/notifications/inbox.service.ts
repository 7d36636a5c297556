import type { ActorContext, Context } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type InstantPageQuery, type Page } from '../../http/pagination.ts';
import { createExcerpt } from '../../lib/text.ts';
import { addMilliseconds, DAY_MS } from '../../lib/time.ts';
import { LIMITS } from '../../limits.ts';
import { presentPerson } from '../members/person.ts';
import {
  deleteNotificationsBefore,
  findVisibleNotification,
  selectNotifications,
  updateNotificationAsRead,
  updateNotificationsAsRead,
  type NotificationRow,
} from './inbox.repository.ts';
import { buildNotificationUrl } from './notification-kinds.ts';
import type { Notification } from './notifications.schemas.ts';

const RETENTION_MS = 90 * DAY_MS;
const DELETION_BATCH_SIZE = 5_000;

function presentNotification(context: Context, row: NotificationRow): Notification {
  return {
    ...row,
    subject: row.subject && createExcerpt(row.subject, LIMITS.titleLength),
    person: row.person && presentPerson(context, row.person),
    url: buildNotificationUrl(row.kind, row.subjectId),
    isRead: Boolean(row.isRead),
  };
}

export async function listNotifications(
  context: ActorContext,
  query: InstantPageQuery,
): Promise<Page<Notification>> {
  const rows = await selectNotifications(context.database, context.actor.id, query);
  const page = buildPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  return mapPage(page, (row) => presentNotification(context, row));
}

export async function markNotificationRead({ database, actor }: ActorContext, id: string): Promise<void> {
  requireFound(await findVisibleNotification(database, actor.id, id), 'notification', id);
  await updateNotificationAsRead(database, id);
}

export function markAllNotificationsRead({ database, actor, now }: ActorContext): Promise<void> {
  return updateNotificationsAsRead(database, actor.id, now);
}

export async function deleteExpiredNotifications({ database, now }: Context): Promise<void> {
  const before = addMilliseconds(now, -RETENTION_MS);
  let deletedCount = DELETION_BATCH_SIZE;
  while (deletedCount === DELETION_BATCH_SIZE) {
    deletedCount = await deleteNotificationsBefore(database, before, DELETION_BATCH_SIZE);
  }
}
