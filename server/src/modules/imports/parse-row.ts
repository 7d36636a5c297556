import type { z } from 'zod';
import { titleSchema, userKindSchema, type UserKind } from '../../lib/schemas.ts';
import { createExcerpt } from '../../lib/text.ts';
import { emailSchema, phoneSchema } from '../members/members.schemas.ts';
import { parseDate, type ParsedDate } from './birthdays.ts';
import type { Header } from './columns.ts';
import { TAG_DIMENSIONS, type Column, type Problem, type TagDimension } from './imports.schemas.ts';

const MAX_VALUE_EXCERPT_LENGTH = 60;
// Room for the most tags that a member can hold, each with the longest name.
const MAX_CELL_LENGTH = 12_500;
// The replacement character of an earlier wrong decoding, or a control character other than white space.
const GARBLED_TEXT_PATTERN = /\uFFFD|(?!\s)\p{Cc}/u;
// Printable ASCII words with single spaces between them and no leading apostrophe.
const NORMALIZED_ASCII_PATTERN = /^(?!')[!-~]+(?: [!-~]+)*$/;
const KINDS_BY_TRANSLATED_NAME = new Map<string, UserKind>([
  ['colaborador', 'employee'],
  ['empleado', 'employee'],
  ['parceiro', 'partner'],
  ['externo', 'partner'],
]);

/** A field is undefined when its cell is empty, absent or refused. */
export interface ParsedRow {
  lineNumber: number;
  email?: string;
  name?: string;
  kind?: UserKind;
  phone?: string;
  birthday?: ParsedDate;
  /** An empty cell is the empty string, which removes the dimension's tags. An absent cell has no entry. */
  tagCells: Partial<Record<TagDimension, string>>;
  problems: Problem[];
}

/** Removes invisible characters, repeated spaces and the apostrophe that keeps a spreadsheet from running a formula. */
export function normalizeCell(cell: string): string {
  if (NORMALIZED_ASCII_PATTERN.test(cell)) {
    return cell;
  }
  return cell
    .normalize()
    .replace(/[\u200B\u202A-\u202E\u200E\u200F\u2060\uFEFF\p{Surrogate}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^'(?=[=+\-@＝＋－＠])/, '');
}

export function createProblem(code: Problem['code'], value: string): Problem {
  return { code, value: createExcerpt(value, MAX_VALUE_EXCERPT_LENGTH) };
}

/** Finds a row whose cells do not line up with the header. */
function findLayoutProblem(cells: string[], header: Header, delimiter: string): Problem | undefined {
  // A quotation mark that a later row closes makes that row part of the cell.
  if (cells.some((cell) => cell.includes('\n') && cell.includes('@') && cell.includes(delimiter))) {
    return { code: 'unclosed_quote' };
  }
  return cells.slice(header.cellCount).some((cell) => cell.trim()) ? { code: 'extra_cells' } : undefined;
}

export function parseRow(cells: string[], lineNumber: number, header: Header, delimiter: string): ParsedRow {
  const problems: Problem[] = [];

  function readCell(column: Column): string | undefined {
    const cell = cells[header.indexesByColumn.get(column) ?? -1];
    if (cell && GARBLED_TEXT_PATTERN.test(cell)) {
      problems.push(createProblem('garbled_text', cell.slice(0, MAX_CELL_LENGTH)));
    }
    return cell && normalizeCell(cell.slice(0, MAX_CELL_LENGTH));
  }

  function parseValue<Value>(schema: z.ZodType<Value>, text: string | undefined, code: Problem['code']) {
    if (!text) {
      return undefined;
    }
    const result = schema.safeParse(text);
    if (!result.success) {
      problems.push(createProblem(code, text));
    }
    return result.data ?? undefined;
  }

  function readEmail(): string | undefined {
    const text = readCell('email');
    if (!text) {
      problems.push({ code: 'missing_email' });
    }
    return parseValue(emailSchema, text, 'invalid_email');
  }

  function readName(): string | undefined {
    const text = readCell('name') ?? [readCell('firstName'), readCell('lastName')].filter(Boolean).join(' ');
    return parseValue(titleSchema, text, 'long_name');
  }

  function readKind(): UserKind | undefined {
    const text = readCell('kind')?.toLowerCase() ?? '';
    return KINDS_BY_TRANSLATED_NAME.get(text) ?? parseValue(userKindSchema, text, 'invalid_kind');
  }

  function readPhone(): string | undefined {
    const text = readCell('phone')
      ?.replace(/^'/, '')
      .replace(/\p{Pd}/gu, '-');
    return parseValue(phoneSchema, text, 'invalid_phone');
  }

  function readBirthday(): ParsedDate | undefined {
    const text = readCell('birthday');
    const date = text ? parseDate(text) : undefined;
    if (text && !date && /^\d+([.,]0+)?$/.test(text)) {
      // A spreadsheet's serial number, whose day 0 depends on the program that saved it.
      problems.push({ code: 'numeric_birthday' });
    } else if (text && !date) {
      // The excerpt is stored, so it must not hold the year.
      problems.push(createProblem('invalid_birthday', text.replace(/\d{4,}|(?<=\d\D+\w+\D+)\d{2}$/g, '…')));
    }
    return date;
  }

  // The address is kept even for a refused row, so that its member is not listed as missing from the file.
  const email = readEmail();
  const layoutProblem = findLayoutProblem(cells, header, delimiter);
  if (layoutProblem) {
    return { lineNumber, email, tagCells: {}, problems: [layoutProblem] };
  }
  return {
    lineNumber,
    email,
    name: readName(),
    kind: readKind(),
    phone: readPhone(),
    birthday: readBirthday(),
    tagCells: Object.fromEntries(TAG_DIMENSIONS.map((dimension) => [dimension, readCell(dimension)])),
    problems,
  };
}
