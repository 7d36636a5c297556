import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { hasRole } from '../../http/authentication.ts';
import { ConflictError, ForbiddenError, InvalidInputError, requireFound } from '../../http/errors.ts';
import { createId } from '../../lib/ids.ts';
import { assertSizeAllowed, detectMimeType, getFileKind } from './file-types.ts';
import { IMAGE_MIME_TYPE, processImage, type ProcessedImage } from './image-processing.ts';
import { signUploadUrl } from './media-links.ts';
import { presentMedia } from './media.presenter.ts';
import { findFile, insertPendingFile, lockFile, markFileReady, type FileRow } from './media.repository.ts';
import { mediaVariantSchema, type CreateUploadInput, type Media } from './media.schemas.ts';
import { getObjectKey, requireAttachableFiles, type UploaderContext } from './media.service.ts';

// A write to storage holds a database connection, so a slow store must not be able to take them all.
const limitStorageWrites = pLimit(4);

export async function createUpload(context: UploaderContext, input: CreateUploadInput) {
  const { database, actor, now } = context;
  const kind = getFileKind(input.mimeType);
  if (kind !== 'image' && !hasRole(actor, 'admin')) {
    throw new ForbiddenError(
      `role ${actor.role} may upload only images, received mimeType ${input.mimeType}`,
    );
  }
  assertSizeAllowed(input.mimeType, input.sizeBytes);
  if (input.posterFileId) {
    await requireAttachableFiles(context, {
      fieldName: 'posterFileId',
      fileIds: [input.posterFileId],
      expectedKind: 'image',
    });
  }

  const fileId = createId();
  await insertPendingFile(database, { ...input, id: fileId, uploaderId: actor.id, kind, createdAt: now });
  return { fileId, uploadUrl: signUploadUrl(context, fileId) };
}

/** Passes `content` through, and fails as soon as its size cannot equal `expectedSizeBytes`. */
async function* verifySize(content: Readable, expectedSizeBytes: number): AsyncGenerator<Buffer> {
  let sizeBytes = 0;
  // Destroying a request stream would close the connection before the error response is sent.
  const chunks: AsyncIterable<Buffer> = content.iterator({ destroyOnReturn: false });
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > expectedSizeBytes) {
      break;
    }
    yield chunk;
  }
  if (sizeBytes !== expectedSizeBytes) {
    throw new InvalidInputError(
      { body: `size differs from the declared sizeBytes ${expectedSizeBytes}` },
      'size_mismatch',
    );
  }
}

async function storeImage({ storage }: Context, file: FileRow, image: ProcessedImage): Promise<FileRow> {
  const { variants, ...dimensions } = image;
  for (const variant of mediaVariantSchema.options) {
    await storage.writeObject(getObjectKey(file.fileId, variant), Readable.from(variants[variant]));
  }
  return { ...file, ...dimensions, mimeType: IMAGE_MIME_TYPE, sizeBytes: variants.original.length };
}

/** Copies the poster's variants to the video, so that one file id and one access check cover both. */
async function copyPoster(
  { database, storage }: Context,
  video: FileRow,
  posterFileId: string,
): Promise<FileRow> {
  const { width, height, blurhash } = requireFound(
    await findFile(database, posterFileId),
    'file',
    posterFileId,
  );
  for (const variant of ['thumbnail', 'display'] as const) {
    const bytes = await storage.readObject(getObjectKey(posterFileId, variant));
    await storage.writeObject(getObjectKey(video.fileId, variant), Readable.from(bytes));
  }
  return { ...video, width, height, blurhash };
}

async function identifyFile(declaredFile: FileRow, filePath: string): Promise<FileRow> {
  const mimeType = await detectMimeType(filePath, declaredFile.mimeType);
  const file = { ...declaredFile, mimeType, kind: getFileKind(mimeType) };
  // The role and the size were checked against the declared kind.
  if (declaredFile.kind !== 'document' && file.kind !== declaredFile.kind) {
    throw new InvalidInputError(
      { body: `content has type ${mimeType}, expected ${declaredFile.kind}` },
      'wrong_file_kind',
    );
  }
  return file;
}

async function storeOriginal(context: Context, file: FileRow, filePath: string): Promise<FileRow> {
  await context.storage.writeObject(getObjectKey(file.fileId, 'original'), createReadStream(filePath));
  return file.kind === 'video' && file.posterFileId ? copyPoster(context, file, file.posterFileId) : file;
}

function requirePendingFile(fileId: string, row: FileRow | undefined): FileRow {
  const file = requireFound(row, 'file', fileId);
  if (file.status !== 'pending') {
    throw new ConflictError({
      code: 'already_uploaded',
      userMessage: 'This file has already been uploaded',
      logMessage: `file ${fileId} has status ${file.status}, expected pending`,
    });
  }
  return file;
}

/** The row lock keeps a concurrent upload from overwriting the objects. Unlike a status, it ends with the process. */
async function storeFile(context: Context, file: FileRow, filePath: string): Promise<FileRow> {
  const image = file.kind === 'image' ? await processImage(filePath) : undefined;
  return limitStorageWrites(() =>
    runTransaction(context, async (scope) => {
      requirePendingFile(file.fileId, await lockFile(scope.database, file.fileId));
      const storedFile = image
        ? await storeImage(scope, file, image)
        : await storeOriginal(scope, file, filePath);
      await markFileReady(scope.database, storedFile);
      return storedFile;
    }),
  );
}

/** Stores the bytes of a pending upload and makes the file ready. After a failure the upload can be sent again. */
export async function receiveUpload(context: Context, fileId: string, content: Readable): Promise<Media> {
  const declaredFile = requirePendingFile(fileId, await findFile(context.database, fileId));
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'crewglow-upload-'));
  try {
    const filePath = path.join(temporaryDirectory, fileId);
    await pipeline(verifySize(content, declaredFile.sizeBytes), createWriteStream(filePath));
    const file = await identifyFile(declaredFile, filePath);
    return presentMedia(context, await storeFile(context, file, filePath));
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

/** Stores bytes that the server itself holds as an upload of the actor. Call it outside a transaction. */
export async function uploadBytes(
  context: UploaderContext,
  input: Omit<CreateUploadInput, 'sizeBytes'>,
  bytes: Buffer,
): Promise<Media> {
  const { fileId } = await createUpload(context, { ...input, sizeBytes: bytes.length });
  return receiveUpload(context, fileId, Readable.from(bytes));
}
