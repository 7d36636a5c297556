import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { HttpError, InvalidInputError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { parseHeader, scoreHeader, type Header } from './columns.ts';
import { parseRow, type ParsedRow } from './parse-row.ts';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LINE_COUNT = 50;
const HEADER_SEARCH_LENGTH = 100_000;
const CHUNK_SIZE_BYTES = 65_536;
const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};
const LINE_BREAK_PATTERN = /\r\n|\n|\r/g;

interface HeaderLocation {
  delimiter: string;
  lineNumber: number;
  /** The index in the text at which the header's line starts. */
  offset: number;
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidInputError(
      { file: 'expected UTF-8 text; save the file as "CSV UTF-8"' },
      'import_not_utf8',
    );
  }
}

function scoreLine(line: string, delimiter: string): number {
  // A line with an unbalanced quotation mark yields no record.
  const [cells = []] = parseSync(line, { ...CSV_OPTIONS, delimiter, skip_records_with_error: true });
  return scoreHeader(cells);
}

/** The header is the first of the top lines that names the most known columns, under any delimiter. */
function locateHeader(text: string): HeaderLocation {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split(/(?<=\n|\r(?!\n))/, HEADER_SEARCH_LINE_COUNT);
  let location: HeaderLocation | undefined;
  let bestScore = 0;
  let offset = 0;
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const score = scoreLine(line, delimiter);
      if (score > bestScore) {
        bestScore = score;
        location = { delimiter, lineNumber: index + 1, offset };
      }
    }
    offset += line.length;
  }
  if (!location) {
    throw new InvalidInputError(
      {
        file: `no column named "Email" in the first ${HEADER_SEARCH_LINE_COUNT} lines; expected UTF-8 text separated by commas, semicolons or tabs`,
      },
      'import_no_email_column',
    );
  }
  return location;
}

/** Other requests are served between chunks. */
async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    await yieldToEventLoop();
  }
}

/** Calls `handleRecord` with each record and the line on which it starts. */
async function readRecords(
  bytes: Buffer,
  location: HeaderLocation,
  handleRecord: (cells: string[], lineNumber: number) => void,
): Promise<void> {
  // The parser's own line count takes a CRLF inside quotes for two lines.
  let { lineNumber } = location;
  const parser = parse({
    ...CSV_OPTIONS,
    delimiter: location.delimiter,
    on_record(cells) {
      handleRecord(cells, lineNumber);
      lineNumber += 1 + (cells.join(' ').match(LINE_BREAK_PATTERN)?.length ?? 0);
      return null;
    },
  });
  try {
    await pipeline(splitIntoChunks(bytes), parser.resume());
  } catch (error) {
    if (error instanceof CsvError) {
      throw new InvalidInputError(
        { [`lines.${lineNumber}`]: `unbalanced quotation mark (${error.code})` },
        'import_unclosed_quote',
      );
    }
    throw error;
  }
}

/** An exact repetition is refused and its original kept. Rows that disagree are all refused. */
function markDuplicateEmails(rows: ParsedRow[]): void {
  const firstRowsByEmail = new Map<string, ParsedRow>();
  const getValues = ({ lineNumber, problems, ...values }: ParsedRow) => values;
  for (const row of rows) {
    const firstRow = row.email ? firstRowsByEmail.get(row.email) : undefined;
    if (firstRow) {
      row.problems.push({ code: 'duplicate_email', otherLineNumber: firstRow.lineNumber });
      if (firstRow.problems.length === 0 && !isDeepStrictEqual(getValues(row), getValues(firstRow))) {
        firstRow.problems.push({ code: 'duplicate_email', otherLineNumber: row.lineNumber });
      }
    } else if (row.email) {
      firstRowsByEmail.set(row.email, row);
    }
  }
}

/** Reads a CSV file without the database. Throws for a file that cannot be read; a bad row gets `problems` instead. */
export async function parseFile(bytes: Buffer): Promise<{ header: Header; rows: ParsedRow[] }> {
  const text = decodeText(bytes);
  if (!text.trim()) {
    throw new InvalidInputError({ file: 'the file is empty' }, 'import_empty');
  }
  const location = locateHeader(text);
  const tableBytes = bytes.subarray(bytes.length - Buffer.byteLength(text.slice(location.offset)));

  let header: Header | undefined;
  const rows: ParsedRow[] = [];
  await readRecords(tableBytes, location, (cells, lineNumber) => {
    if (!header) {
      header = parseHeader(cells);
    } else if (cells.some((cell) => cell.trim())) {
      rows.push(parseRow(cells, lineNumber, header, location.delimiter));
    }
    if (rows.length > LIMITS.importRowCount) {
      throw new HttpError(413, 'import_too_many_rows', `file has more than ${LIMITS.importRowCount} rows`);
    }
  });
  if (!header || rows.length === 0) {
    throw new InvalidInputError(
      { file: `no row follows the header on line ${location.lineNumber}` },
      'import_empty',
    );
  }
  markDuplicateEmails(rows);
  return { header, rows };
}
