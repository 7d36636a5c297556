import type { ActorContext, Context } from '../../context.ts';
import { ConflictError, requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type InstantPageQuery, type Page } from '../../http/pagination.ts';
import { addMilliseconds, DAY_MS } from '../../lib/time.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { presentAdminAudience } from '../content/content.presenter.ts';
import { lockContentRowForShare } from '../content/content.repository.ts';
import { lockContent } from '../content/content.service.ts';
import { lockUsers } from '../members/members.repository.ts';
import { presentPerson } from '../members/person.ts';
import { queueNotification } from '../notifications/notification-events.ts';
import type { Post } from '../posts/posts.schemas.ts';
import { getPost, getVisiblePosts } from '../posts/posts.service.ts';
import {
  countUnconfirmedMembers,
  insertConfirmation,
  markMustReadNotificationRead,
  selectConfirmations,
} from './confirmations.repository.ts';
import { findMustReadState, selectUnconfirmedPosts, updateHighlights } from './highlights.repository.ts';
import type { Confirmation, ConfirmationsQuery } from './reach.schemas.ts';
import { upsertPostViews } from './views.repository.ts';

const REMINDER_INTERVAL_MS = DAY_MS;

function createNotMustReadError(postId: string): ConflictError {
  return new ConflictError({
    code: 'not_must_read',
    userMessage: 'This post does not need a confirmation',
    logMessage: `post ${postId} has isMustRead false`,
  });
}

export async function requireMustRead({ database }: Context, postId: string) {
  const state = requireFound(await findMustReadState(database, postId), 'post', postId);
  if (!state.isMustRead) {
    throw createNotMustReadError(postId);
  }
  return { ...state, audience: presentAdminAudience(state) };
}

export async function listUnconfirmedPosts(
  context: ActorContext,
  query: InstantPageQuery,
): Promise<Page<Post>> {
  const rows = await selectUnconfirmedPosts(context.database, context.actor.id, query);
  const page = buildPage(rows, query.limit, (row) => [row.publishedAt, row.id]);
  const ids = page.items.map((row) => row.id);
  const posts = await getVisiblePosts(context, ids);
  return { ...page, items: posts.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id)) };
}

export async function confirmPost(context: ActorContext, postId: string, revision?: number): Promise<Post> {
  const { database, actor, now } = context;
  await lockUsers(database, [actor.id]);
  // An edit that asks again waits for this lock, so no confirmation of the old text outlives it.
  await lockContentRowForShare(database, postId);
  const post = await getPost(context, postId);
  if (!post.mustRead) {
    throw createNotMustReadError(postId);
  }
  if (revision !== undefined && revision !== post.mustRead.revision) {
    throw new ConflictError({
      code: 'must_read_changed',
      userMessage: 'This post has changed. Please read it again',
      logMessage: `post ${postId} has revision ${post.mustRead.revision}, expected ${revision}`,
    });
  }

  await insertConfirmation(database, postId, actor.id, now);
  await upsertPostViews(database, actor.id, { seenPostIds: [], openedPostIds: [postId] }, now);
  await markMustReadNotificationRead(database, postId, actor.id);
  return { ...post, mustRead: { ...post.mustRead, isConfirmed: true } };
}

export async function listConfirmations(
  context: Context,
  postId: string,
  query: ConfirmationsQuery,
): Promise<Page<Confirmation>> {
  const post = await requireMustRead(context, postId);
  const rows = await selectConfirmations(context.database, post, query);
  const page = buildPage(rows, query.limit, (row) => [row.name, row.id]);
  return mapPage(page, (row) => ({ ...presentPerson(context, row), confirmedAt: row.confirmedAt }));
}

/** Returns null while a reminder may be sent. */
export function getNextReminderAt(remindedAt: Date | null, now: Date): Date | null {
  const nextReminderAt = remindedAt && addMilliseconds(remindedAt, REMINDER_INTERVAL_MS);
  return nextReminderAt && nextReminderAt > now ? nextReminderAt : null;
}

export async function sendReminder(context: ActorContext, postId: string): Promise<void> {
  const { status } = await lockContent(context, 'post', postId);
  const post = await requireMustRead(context, postId);
  if (status !== 'published') {
    throw new ConflictError({
      code: 'post_not_published',
      userMessage: 'This post is not published',
      logMessage: `post ${postId} has status ${status}, expected published`,
    });
  }
  const nextReminderAt = getNextReminderAt(post.remindedAt, context.now);
  if (nextReminderAt) {
    throw new ConflictError({
      code: 'already_reminded',
      userMessage: 'A reminder was sent in the last 24 hours',
      logMessage: `post ${postId} has nextReminderAt ${nextReminderAt.toISOString()}`,
    });
  }

  await updateHighlights(context.database, postId, { remindedAt: context.now });
  await queueNotification(context, { kind: 'must_read', contentId: postId, isReminder: true });
  const memberCount = await countUnconfirmedMembers(context.database, post);
  await recordAuditEvent(context, { action: 'must_read_reminded', title: post.title, memberCount });
}
