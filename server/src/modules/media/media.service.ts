import { create as formatContentDisposition } from 'content-disposition';
import type { Response } from 'express';
import type { Actor, ActorContext, Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { hasRole } from '../../http/authentication.ts';
import { InvalidInputError, NotFoundError } from '../../http/errors.ts';
import { addMilliseconds, DAY_MS } from '../../lib/time.ts';
import { IMAGE_MIME_TYPE } from './image-processing.ts';
import { getLinkExpiry, signMediaUrl } from './media-links.ts';
import {
  deleteFileRow,
  findFile,
  isFileReadableByMember,
  lockReadyFiles,
  markUnusedFileDeleting,
  selectUnusedFileIds,
  type FileRow,
} from './media.repository.ts';
import { mediaVariantSchema, type FileKind, type MediaVariant } from './media.schemas.ts';

// Unsaved work on a phone, such as a course draft, refers to its uploads for days.
const UNUSED_FILE_RETENTION_MS = 14 * DAY_MS;
const CLEAN_UP_BATCH_SIZE = 500;

/** Less than an `ActorContext`, so that a job can store a file for a user who has no request in progress. */
export type UploaderContext = Context & { actor: Pick<Actor, 'id' | 'role'> };

export function getObjectKey(fileId: string, variant: MediaVariant): string {
  // The last characters of a ULID are random, so they spread the files over directories.
  return `${fileId.slice(-2)}/${fileId}.${variant}`;
}

async function requireReadyFile({ database }: Context, fileId: string): Promise<FileRow> {
  const file = await findFile(database, fileId);
  if (file?.status !== 'ready') {
    throw new NotFoundError('file', fileId);
  }
  return file;
}

/**
 * Checks that the actor may attach `fileIds`, and returns the files in that order. A file must be ready, of
 * `expectedKind` if one is given, and the actor's own upload unless the actor is an admin.
 */
export async function requireAttachableFiles(
  { database, actor }: UploaderContext,
  { fieldName, fileIds, expectedKind }: { fieldName: string; fileIds: string[]; expectedKind?: FileKind },
): Promise<FileRow[]> {
  const files = await lockReadyFiles(database, fileIds);
  return fileIds.map((fileId) => {
    const file = files.find((candidate) => candidate.fileId === fileId);
    if (!file || (file.uploaderId !== actor.id && !hasRole(actor, 'admin'))) {
      throw new InvalidInputError(
        { [fieldName]: `file ${fileId} does not exist or is not ready` },
        'file_unavailable',
      );
    }
    if (expectedKind && file.kind !== expectedKind) {
      throw new InvalidInputError(
        { [fieldName]: `file ${fileId} has kind ${file.kind}, expected ${expectedKind}` },
        'wrong_file_kind',
      );
    }
    return file;
  });
}

export async function getMediaLink(context: ActorContext, fileId: string) {
  const { database, actor, now } = context;
  if (!hasRole(actor, 'admin') && !(await isFileReadableByMember(database, actor.id, fileId))) {
    throw new NotFoundError('file', fileId);
  }
  await requireReadyFile(context, fileId);
  return { url: signMediaUrl(context, fileId), expiresAt: getLinkExpiry(now) };
}

/** Sends a variant of the file: by default the display size of an image and the original of anything else. */
export async function sendMedia(
  context: Context,
  fileId: string,
  requestedVariant: MediaVariant | undefined,
  response: Response,
): Promise<void> {
  const file = await requireReadyFile(context, fileId);
  const variant = requestedVariant ?? (file.kind === 'image' ? 'display' : 'original');
  if (variant !== 'original' && file.blurhash === null) {
    throw new NotFoundError(`${variant} of file`, fileId);
  }

  // A browser would run the scripts of an inline HTML or SVG document.
  const isInline = file.kind !== 'document' || file.mimeType === 'application/pdf';
  await context.storage.sendObject(getObjectKey(fileId, variant), response, {
    'Content-Type': variant === 'original' ? file.mimeType : IMAGE_MIME_TYPE,
    'Content-Disposition': formatContentDisposition(file.fileName, {
      type: isInline ? 'inline' : 'attachment',
    }),
  });
}

/** Deletes the file and its stored objects, unless content, a store item or a profile uses it. */
export async function deleteFileIfUnused(context: Context, fileId: string): Promise<void> {
  // The row goes last, so a failure in between leaves it for the next run.
  if (await runTransaction(context, ({ database }) => markUnusedFileDeleting(database, fileId))) {
    await Promise.all(
      mediaVariantSchema.options.map((variant) =>
        context.storage.deleteObject(getObjectKey(fileId, variant)),
      ),
    );
    await deleteFileRow(context.database, fileId);
  }
}

export async function deleteUnusedFiles(context: Context): Promise<void> {
  const createdBefore = addMilliseconds(context.now, -UNUSED_FILE_RETENTION_MS);
  for (const fileId of await selectUnusedFileIds(context.database, createdBefore, CLEAN_UP_BATCH_SIZE)) {
    await deleteFileIfUnused(context, fileId);
  }
}
