import type { ActorContext } from '../../context.ts';
import { ConflictError } from '../../http/errors.ts';
import { buildPage, mapPage, type NamePageQuery, type Page } from '../../http/pagination.ts';
import { lockUsers } from '../members/members.repository.ts';
import { presentPerson, type Person } from '../members/person.ts';
import type { Comment } from '../posts/comments.schemas.ts';
import { getVisibleComment } from '../posts/comments.service.ts';
import { deleteBlock, insertBlock, selectBlockedPeople } from './blocks.repository.ts';
import type { ReportReason } from './moderation.schemas.ts';
import { insertReport } from './reports.repository.ts';

async function getOtherMembersComment(context: ActorContext, id: string): Promise<Comment> {
  const comment = await getVisibleComment(context, id);
  if (comment.userId === context.actor.id) {
    throw new ConflictError({
      code: 'own_comment',
      userMessage: 'This is your own comment',
      logMessage: `user ${comment.userId} is the author of comment ${id}`,
    });
  }
  return comment;
}

export async function reportComment(
  context: ActorContext,
  commentId: string,
  reason: ReportReason,
): Promise<void> {
  const { database, actor, now } = context;
  await lockUsers(database, [actor.id]);
  await getOtherMembersComment(context, commentId);
  await insertReport(database, { commentId, reporterId: actor.id, reason, createdAt: now });
}

/** A block starts from a comment, so it reveals no name that the actor could not already see. */
export async function blockCommentAuthor(context: ActorContext, commentId: string): Promise<Person> {
  const { database, actor, now } = context;
  const { author } = await getOtherMembersComment(context, commentId);
  // The foreign keys of user_blocks would lock the two users in column order, not in id order.
  await lockUsers(database, [actor.id, author.id]);
  await insertBlock(database, { blockerId: actor.id, blockedId: author.id, createdAt: now });
  return author;
}

export async function listBlockedPeople(context: ActorContext, query: NamePageQuery): Promise<Page<Person>> {
  const rows = await selectBlockedPeople(context.database, context.actor.id, query);
  const page = buildPage(rows, query.limit, (row) => [row.name, row.id]);
  return mapPage(page, (row) => presentPerson(context, row));
}

export function unblockPerson({ database, actor }: ActorContext, userId: string): Promise<void> {
  return deleteBlock(database, actor.id, userId);
}
