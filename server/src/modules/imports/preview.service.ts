import type { ActorContext, Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ConflictError, HttpError, InvalidInputError } from '../../http/errors.ts';
import { createId } from '../../lib/ids.ts';
import { addMilliseconds, DAY_MS } from '../../lib/time.ts';
import { LIMITS } from '../../limits.ts';
import { signPath } from '../media/media-links.ts';
import { countMissingMembers, selectAllTags, selectUsersByEmail } from './accounts.repository.ts';
import { insertImport, lockImportStatus, updateImportRow } from './imports.repository.ts';
import type { CreateImportInput, DateOrder, MemberImport, TagName } from './imports.schemas.ts';
import { getImport, lockUnconfirmedImport } from './imports.service.ts';
import type { ParsedRow } from './parse-row.ts';
import { planRow } from './plan-row.ts';
import { selectParsedRows, upsertStagedRows } from './staged-rows.repository.ts';
import { surveyFile, type FileDescription } from './survey-file.ts';
import { getTagKey } from './tag-cells.ts';

// A small batch is garbage before V8 moves it to the old generation, which keeps resident memory low.
const BATCH_SIZE = 100;
const STAGING_DURATION_MS = DAY_MS;
// More than this means that a tag column holds something else, such as employee numbers.
const MAX_NEW_TAG_COUNT = 1_000;
const SPREADSHEET_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.fileBytes) {
    throw new HttpError(413, 'import_too_large', `sizeBytes ${sizeBytes} exceeds ${LIMITS.fileBytes}`);
  }
}

export async function createImport(context: ActorContext, { fileName, sizeBytes }: CreateImportInput) {
  const { database, actor, now } = context;
  if (SPREADSHEET_NAME_PATTERN.test(fileName)) {
    throw new InvalidInputError(
      { fileName: `${fileName} is a spreadsheet; save it as "CSV UTF-8"` },
      'import_spreadsheet',
    );
  }
  assertFileSize(sizeBytes);

  const id = createId();
  const expiresAt = addMilliseconds(now, STAGING_DURATION_MS);
  await insertImport(database, { id, fileName, actorId: actor.id, expiresAt, createdAt: now });
  return { id, uploadUrl: signPath(context, `/import-uploads/${id}`) };
}

/** Compares every row with the current accounts, and stores each row's plan and the totals. */
async function planImport(
  { database }: Context,
  id: string,
  file: FileDescription,
  batches: AsyncIterable<ParsedRow[]>,
): Promise<void> {
  const tagsByKey = new Map((await selectAllTags(database)).map((tag) => [getTagKey(tag), tag]));
  const newTagsByKey = new Map<string, TagName>();
  const rowCounts = { create: 0, update: 0, unchanged: 0, invalid: 0 };
  let deactivatedRowCount = 0;

  for await (const rows of batches) {
    const usersByEmail = await selectUsersByEmail(
      database,
      rows.flatMap((row) => row.email ?? []),
    );
    const stagedRows = rows.map((row) => ({
      row,
      plan: planRow(row, usersByEmail.get(row.email ?? ''), { dateOrder: file.dateOrder, tagsByKey }),
    }));
    for (const { plan } of stagedRows) {
      rowCounts[plan.outcome] += 1;
      deactivatedRowCount += plan.outcome === 'unchanged' && plan.isDeactivated ? 1 : 0;
      for (const tag of plan.changes.addedTags) {
        const key = getTagKey(tag);
        if (!tagsByKey.has(key) && !newTagsByKey.has(key)) {
          newTagsByKey.set(key, tag);
        }
      }
    }
    if (newTagsByKey.size > MAX_NEW_TAG_COUNT) {
      throw new InvalidInputError(
        { file: `more than ${MAX_NEW_TAG_COUNT} new tags` },
        'import_too_many_tags',
      );
    }
    await upsertStagedRows(database, id, stagedRows);
  }

  const missingMemberCount = await countMissingMembers(database, id);
  const newTags = [...newTagsByKey.values()];
  await updateImportRow(database, id, {
    status: 'preview',
    preview: { ...file, rowCounts, deactivatedRowCount, missingMemberCount, newTags },
  });
}

async function readBytes(content: AsyncIterable<Buffer> | Iterable<Buffer>): Promise<Buffer> {
  // Only the written pages become resident, where Buffer.concat would hold the file twice.
  const buffer = Buffer.alloc(LIMITS.fileBytes);
  let sizeBytes = 0;
  for await (const chunk of content) {
    assertFileSize(sizeBytes + chunk.length);
    sizeBytes += chunk.copy(buffer, sizeBytes);
  }
  return buffer.subarray(0, sizeBytes);
}

async function* splitIntoBatches(rows: AsyncIterable<ParsedRow>): AsyncGenerator<ParsedRow[]> {
  const batch: ParsedRow[] = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_SIZE) {
      yield batch.splice(0);
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/** Reads the uploaded file into a preview. No account or tag changes. */
export async function receiveImportFile(
  context: Context,
  id: string,
  content: AsyncIterable<Buffer> | Iterable<Buffer>,
): Promise<MemberImport> {
  const { file, rows } = await surveyFile(await readBytes(content));
  return runTransaction(context, async (scope) => {
    const status = await lockImportStatus(scope.database, id);
    if (status !== 'uploading') {
      throw new ConflictError({
        code: 'upload_link_used',
        userMessage: 'Choose the file again',
        logMessage: `import ${id} has status ${status}, expected uploading`,
      });
    }
    await planImport(scope, id, file, splitIntoBatches(rows));
    return getImport(scope, id);
  });
}

async function* readStagedBatches({ database }: Context, id: string): AsyncGenerator<ParsedRow[]> {
  let afterLineNumber = 0;
  while (true) {
    const rows = await selectParsedRows(database, id, { afterLineNumber, limit: BATCH_SIZE });
    const lastRow = rows.at(-1);
    if (!lastRow) {
      return;
    }
    yield rows;
    afterLineNumber = lastRow.lineNumber;
  }
}

export async function setDateOrder(
  context: Context,
  id: string,
  dateOrder: DateOrder,
): Promise<MemberImport> {
  const { preview } = await lockUnconfirmedImport(context, id);
  await planImport(context, id, { ...preview, dateOrder }, readStagedBatches(context, id));
  return getImport(context, id);
}
