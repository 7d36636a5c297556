import type { ActorContext, Context } from '../../context.ts';
import { runBeforeCommit } from '../../database/transaction.ts';
import { requireFound } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { createId } from '../../lib/ids.ts';
import { recordContentEvent, type ContentAction } from '../audit/content-events.service.ts';
import { queueNotification } from '../notifications/notification-events.ts';
import { updateSearchEntry } from '../search/search-entries.service.ts';
import { assertTagsExist } from '../tags/tags.service.ts';
import { deleteAudienceEntries, rebuildAudienceEntries } from './audience-entries.repository.ts';
import {
  deleteContentRow,
  insertDraftContent,
  lockContentRow,
  replaceContentFiles,
  replaceContentTags,
  updateContentRow,
} from './content.repository.ts';
import type { ContentKind, ContentStatus } from './content.schemas.ts';
import { publishScheduledJobType, resolveScheduledAt } from './schedule.ts';
import { findVisibleContent } from './visibility.repository.ts';

const ACTION_BY_STATUS: Record<ContentStatus, ContentAction> = {
  draft: 'content_drafted',
  published: 'content_published',
  archived: 'content_archived',
};

/** The fields that all targeted content shares. A field that is undefined keeps its value. */
export interface ContentInput {
  title?: string | null;
  status?: ContentStatus;
  tagIds?: string[];
  isEmployeesOnly?: boolean;
  /** Every file that the item uses, in display order. The caller checks them with `requireAttachableFiles`. */
  fileIds?: string[];
  shouldNotify?: boolean;
  /** For a post or a poll. The item stays a draft until then, even when `status` is published. */
  scheduledAt?: Date | null;
  /** Chooses the kind of a post's first notification. */
  isMustRead?: boolean;
  /** A post's text. It is not stored here: it names a post without a title in the audit log. */
  body?: string;
}

/** The access check of a member's request: hidden and missing content give the same 404. */
export async function requireVisibleContent(
  { database, actor }: ActorContext,
  kind: ContentKind,
  id: string,
) {
  return requireFound(await findVisibleContent(database, actor.id, kind, id), kind, id);
}

/** Serialises changes to one item. Call it before reading the state that a change depends on. */
export async function lockContent({ database }: Context, kind: ContentKind, id: string) {
  return requireFound(await lockContentRow(database, kind, id), kind, id);
}

/** Returns the change of status or schedule that the write made, if any. */
async function writeContent(
  context: Context,
  kind: ContentKind,
  id: string,
  input: ContentInput,
): Promise<ContentAction | undefined> {
  const { database, now } = context;
  const { title, tagIds, isEmployeesOnly, fileIds } = input;
  const item = await lockContent(context, kind, id);
  const scheduledAt = resolveScheduledAt(item, input, now);
  const status = scheduledAt ? 'draft' : input.status;
  const shouldNotify = input.shouldNotify ?? (item.scheduledAt === null || Boolean(item.shouldNotify));
  // An item that returns from the archive keeps its date and notifies nobody again.
  const isFirstPublication = status === 'published' && item.publishedAt === null;

  if (tagIds) {
    await assertTagsExist(context, tagIds);
    await replaceContentTags(database, id, tagIds);
  }
  if (fileIds) {
    await replaceContentFiles(database, id, fileIds);
  }
  await updateContentRow(database, id, {
    title,
    status,
    isEmployeesOnly,
    isTargeted: tagIds && tagIds.length > 0,
    publishedAt: isFirstPublication ? now : undefined,
    scheduledAt,
    shouldNotify,
    updatedAt: now,
  });
  // The caller may write the item's own table after this function returns.
  runBeforeCommit(context, () => updateSearchEntry(context, id));
  runBeforeCommit(context, () => rebuildAudienceEntries(database, kind, [id]));

  if (input.scheduledAt && (kind === 'post' || kind === 'poll')) {
    await enqueueJob(context, publishScheduledJobType, { kind, contentId: id }, input.scheduledAt);
  }
  if (isFirstPublication && shouldNotify && kind !== 'event' && kind !== 'file_item') {
    await queueNotification(context, { kind: input.isMustRead ? 'must_read' : kind, contentId: id });
  }

  if (scheduledAt && scheduledAt.getTime() !== item.scheduledAt?.getTime()) {
    return 'content_scheduled';
  }
  return status && status !== item.status ? ACTION_BY_STATUS[status] : undefined;
}

export async function updateContent(
  context: Context,
  kind: ContentKind,
  id: string,
  input: ContentInput,
): Promise<void> {
  const action = await writeContent(context, kind, id, input);
  await recordContentEvent(context, action ?? 'content_edited', { kind, id, body: input.body });
}

/** Creates the shared part of an item and returns its id. The caller then inserts the row of its own table. */
export async function createContent(
  context: ActorContext,
  kind: ContentKind,
  input: ContentInput,
): Promise<string> {
  const id = createId();
  await insertDraftContent(context.database, id, kind, context.actor.id, context.now);
  const action = await writeContent(context, kind, id, input);
  await recordContentEvent(context, action ?? 'content_drafted', { kind, id, body: input.body });
  return id;
}

export async function deleteContent(context: Context, kind: ContentKind, id: string): Promise<void> {
  await lockContent(context, kind, id);
  await recordContentEvent(context, 'content_deleted', { kind, id });
  await deleteAudienceEntries(context.database, kind, [id]);
  await deleteContentRow(context.database, id);
}
