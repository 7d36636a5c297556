import type { ActorContext, Context } from '../../context.ts';
import { InvalidInputError, requireFound } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { rebuildAudienceEntries } from '../content/audience-entries.repository.ts';
import { createContent, lockContent, updateContent } from '../content/content.service.ts';
import type { FileKind } from '../media/media.schemas.ts';
import { requireAttachableFiles } from '../media/media.service.ts';
import {
  findDirectoryName,
  insertFileItem,
  lockDirectoryItems,
  updateDirectoryName,
  updateFileItemRow,
} from './files.repository.ts';
import type {
  CreateFileItemInput,
  FileItem,
  FileItemKind,
  RenameFileDirectoryInput,
  UpdateFileItemInput,
} from './files.schemas.ts';
import { getFileItem } from './files.service.ts';

const FILE_RULES: Record<FileItemKind, { maxCount: number; expectedKind?: FileKind }> = {
  document: { maxCount: 1 },
  gallery: { maxCount: LIMITS.galleryImageCount, expectedKind: 'image' },
};

/** Checks that `fileIds` fit an item of `kind`, and returns the fields that summarise them. */
async function summarizeFiles(context: ActorContext, kind: FileItemKind, fileIds: string[]) {
  const { maxCount, expectedKind } = FILE_RULES[kind];
  const files = await requireAttachableFiles(context, { fieldName: 'fileIds', fileIds, expectedKind });
  const [firstFile] = files;
  if (!firstFile || files.length > maxCount) {
    throw new InvalidInputError({
      fileIds: `count ${files.length} is outside the range 1 to ${maxCount} for kind ${kind}`,
    });
  }
  return {
    fileName: firstFile.fileName,
    mimeType: firstFile.mimeType,
    fileCount: files.length,
    sizeBytes: files.reduce((total, file) => total + file.sizeBytes, 0),
  };
}

/** Returns the existing directory's spelling of `name`, or `name` for a new directory. */
async function resolveDirectoryName({ database }: Context, name: string): Promise<string> {
  return (await findDirectoryName(database, name)) ?? name;
}

export async function createFileItem(context: ActorContext, input: CreateFileItemInput): Promise<FileItem> {
  const fileSummary = await summarizeFiles(context, input.kind, input.fileIds);
  const id = await createContent(context, 'file_item', { ...input, status: 'published' });
  await insertFileItem(context.database, id, {
    ...fileSummary,
    kind: input.kind,
    directoryName: await resolveDirectoryName(context, input.directoryName),
    uploadedAt: context.now,
  });
  return getFileItem(context, 'admin', id);
}

export async function updateFileItem(
  context: ActorContext,
  id: string,
  input: UpdateFileItemInput,
): Promise<FileItem> {
  await lockContent(context, 'file_item', id);
  const { kind, media } = await getFileItem(context, 'admin', id);
  const fileSummary = input.fileIds && (await summarizeFiles(context, kind, input.fileIds));
  const hasNewFile = input.fileIds?.some((fileId) => !media.some((file) => file.fileId === fileId));

  await updateContent(context, 'file_item', id, input);
  await updateFileItemRow(context.database, id, {
    ...fileSummary,
    directoryName: input.directoryName && (await resolveDirectoryName(context, input.directoryName)),
    uploadedAt: hasNewFile ? context.now : undefined,
  });
  return getFileItem(context, 'admin', id);
}

export async function renameFileDirectory(
  context: Context,
  { name, newName }: RenameFileDirectoryInput,
): Promise<void> {
  const { database } = context;
  requireFound(await findDirectoryName(database, name), 'directory', name);
  // The items of both directories are renamed, so that a merged directory has one spelling.
  const ids = await lockDirectoryItems(database, [name, newName]);
  await updateDirectoryName(database, ids, newName);
  await rebuildAudienceEntries(database, 'file_item', ids);
  await recordAuditEvent(context, { action: 'directory_renamed', previousTitle: name, title: newName });
}
