import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { InvalidInputError } from '../../http/errors.ts';
import { parseHeader, scoreHeader, type Header } from './columns.ts';
import { parseRow, type ParsedRow } from './parse-row.ts';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LINE_COUNT = 50;
const CHUNK_SIZE_BYTES = 32_768;
const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};
const LINE_BREAK_PATTERN = /\r\n|\n|\r/g;

interface HeaderLocation {
  cells: string[];
  delimiter: string;
  lineNumber: number;
  /** The index in the text at which the header's line starts. */
  offset: number;
}

export interface CsvTable {
  header: Header;
  /** Counts the rows without validating them. */
  exceedsRowCount(maxRowCount: number): Promise<boolean>;
  /** Parses the file from its start on each call, so that its rows are never all in memory. */
  readRows(): AsyncGenerator<ParsedRow>;
}

function* decodeChunks(bytes: Buffer): Generator<string, void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
      const end = start + CHUNK_SIZE_BYTES;
      yield decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    }
  } catch {
    throw new InvalidInputError(
      { file: 'expected UTF-8 text; save the file as "CSV UTF-8"' },
      'import_not_utf8',
    );
  }
}

function splitLine(line: string, delimiter: string): string[] {
  // A line with an unbalanced quotation mark yields no record.
  const [cells = []] = parseSync(line, { ...CSV_OPTIONS, delimiter, skip_records_with_error: true });
  return cells;
}

/** The header is the first of the top lines that names the most known columns, under any delimiter. */
function locateHeader(text: string): HeaderLocation {
  const lines = text.split(/(?<=\n|\r(?!\n))/, HEADER_SEARCH_LINE_COUNT);
  let location: HeaderLocation | undefined;
  let bestScore = 0;
  let offset = 0;
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = splitLine(line, delimiter);
      const score = scoreHeader(cells);
      if (score > bestScore) {
        bestScore = score;
        location = { cells, delimiter, lineNumber: index + 1, offset };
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

/** Yields the text from `offset`, which lies in the first chunk. Other requests are served between chunks. */
async function* readText(bytes: Buffer, offset: number): AsyncGenerator<string> {
  let start = offset;
  for (const text of decodeChunks(bytes)) {
    yield text.slice(start);
    start = 0;
    await yieldToEventLoop();
  }
}

function countLineBreaks(texts: Iterable<string>): number {
  let lineBreakCount = 0;
  for (const text of texts) {
    lineBreakCount += text.match(LINE_BREAK_PATTERN)?.length ?? 0;
  }
  return lineBreakCount;
}

/** Yields each non-empty record below the header with the line on which it starts. */
async function* readRecords(
  bytes: Buffer,
  { delimiter, offset, lineNumber: headerLineNumber }: HeaderLocation,
) {
  const parser = parse({ ...CSV_OPTIONS, delimiter, skip_records_with_error: true });
  // A stream error would discard the buffered records, whose lines are not counted yet, so it is queued behind them.
  parser.on('skip', (error: CsvError) => parser.push(error));
  const text = Readable.from(readText(bytes, offset)).on('error', (error) => parser.destroy(error));
  const records: AsyncIterable<string[] | CsvError> = text.pipe(parser);

  let lineNumber = headerLineNumber;
  for await (const record of records) {
    if (record instanceof CsvError) {
      throw new InvalidInputError(
        { [`lines.${lineNumber}`]: `unbalanced quotation mark (${record.code})` },
        'import_unclosed_quote',
      );
    }
    if (lineNumber > headerLineNumber && record.some((cell) => cell.trim())) {
      yield { cells: record, lineNumber };
    }
    // The parser's own line count takes a CRLF inside quotes for two lines.
    lineNumber += 1 + countLineBreaks(record);
  }
}

export function createEmptyFileError(): InvalidInputError {
  return new InvalidInputError({ file: 'expected a header and at least one row' }, 'import_empty');
}

/** Finds the header of a CSV file. Text that cannot be read is thrown; a bad row gets `problems` instead. */
export function openTable(bytes: Buffer): CsvTable {
  const [firstChunk = ''] = decodeChunks(bytes);
  if (!firstChunk.trim()) {
    throw createEmptyFileError();
  }
  const location = locateHeader(firstChunk);
  const header = parseHeader(location.cells);

  async function exceedsRowCount(maxRowCount: number): Promise<boolean> {
    // Every row follows a line break, so most files need no parsing here.
    if (countLineBreaks(decodeChunks(bytes)) <= maxRowCount) {
      return false;
    }
    const records = readRecords(bytes, location);
    let rowCount = 0;
    while (rowCount <= maxRowCount && !(await records.next()).done) {
      rowCount += 1;
    }
    await records.return();
    return rowCount > maxRowCount;
  }

  async function* readRows(): AsyncGenerator<ParsedRow> {
    for await (const { cells, lineNumber } of readRecords(bytes, location)) {
      yield parseRow(cells, lineNumber, header, location.delimiter);
    }
  }
  return { header, exceedsRowCount, readRows };
}
