import { hash } from 'node:crypto';
import { HttpError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { inferDateOrder, listReadings, type ParsedDate } from './birthdays.ts';
import type { Preview } from './imports.schemas.ts';
import { createEmptyFileError, openTable, type CsvTable } from './parse-file.ts';
import type { ParsedRow } from './parse-row.ts';

export type FileDescription = Pick<Preview, 'columns' | 'ignoredHeaders' | 'ambiguousDate' | 'dateOrder'>;

function hashValues({ lineNumber, problems, ...values }: ParsedRow): string {
  return hash('sha256', JSON.stringify(values), 'base64');
}

/** Reads the whole table for what no single row shows: the row count, the distinct dates and repeated addresses. */
async function surveyRows(table: CsvTable) {
  const firstRowsByEmail = new Map<string, { lineNumber: number; valueHash: string }>();
  const otherLinesByDuplicateLine = new Map<number, number>();
  const datesByKey = new Map<string, ParsedDate>();
  let rowCount = 0;

  for await (const row of table.readRows()) {
    const { lineNumber, email, birthday } = row;
    rowCount += 1;
    if (birthday) {
      datesByKey.set(JSON.stringify(birthday), birthday);
    }

    // An exact repetition is refused and its original kept. Rows that disagree are all refused.
    const firstRow = email ? firstRowsByEmail.get(email) : undefined;
    if (firstRow) {
      otherLinesByDuplicateLine.set(lineNumber, firstRow.lineNumber);
      if (hashValues(row) !== firstRow.valueHash) {
        otherLinesByDuplicateLine.set(firstRow.lineNumber, lineNumber);
      }
    } else if (email) {
      firstRowsByEmail.set(email, { lineNumber, valueHash: hashValues(row) });
    }
  }
  if (rowCount === 0) {
    throw createEmptyFileError();
  }
  return { dates: [...datesByKey.values()], otherLinesByDuplicateLine };
}

async function* markDuplicates(table: CsvTable, otherLinesByDuplicateLine: Map<number, number>) {
  for await (const row of table.readRows()) {
    const otherLineNumber = otherLinesByDuplicateLine.get(row.lineNumber);
    if (otherLineNumber) {
      row.problems.push({ code: 'duplicate_email', otherLineNumber });
    }
    yield row;
  }
}

/** Checks a whole file without the database, and throws if it is refused. Iterating `rows` reads it a second time. */
export async function surveyFile(
  bytes: Buffer,
): Promise<{ file: FileDescription; rows: AsyncIterable<ParsedRow> }> {
  const table = openTable(bytes);
  if (await table.exceedsRowCount(LIMITS.importRowCount)) {
    throw new HttpError(413, 'import_too_many_rows', `file has more than ${LIMITS.importRowCount} rows`);
  }
  const { dates, otherLinesByDuplicateLine } = await surveyRows(table);
  const ambiguousDate = dates.find((date) => listReadings(date, null).length > 1);
  return {
    file: {
      columns: [...table.header.indexesByColumn.keys()],
      ignoredHeaders: table.header.ignoredHeaders,
      ambiguousDate: ambiguousDate ? { first: ambiguousDate.first, second: ambiguousDate.second } : null,
      dateOrder: inferDateOrder(dates),
    },
    // A transaction that is retried after a deadlock iterates again.
    rows: { [Symbol.asyncIterator]: () => markDuplicates(table, otherLinesByDuplicateLine) },
  };
}
