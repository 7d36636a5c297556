import { TAG_DIMENSIONS, type TagDimension } from '../imports/imports.schemas.ts';
import { formatTagCell } from '../imports/tag-cells.ts';
import type { UserRow } from '../members/members.repository.ts';

export type Cell = string | number | Date | null;

const HEADERS_BY_DIMENSION: Record<TagDimension, string> = {
  sector: 'Sector',
  region: 'Region',
  role: 'Job role',
  project: 'Project',
};
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const NUMBER_OR_DATE_PATTERN = /^[\d ()./-]+(E\d+)?$/;

export const TAG_HEADERS = TAG_DIMENSIONS.map((dimension) => HEADERS_BY_DIMENSION[dimension]);

export function formatTagCells({ tags }: UserRow): string[] {
  return TAG_DIMENSIONS.map((dimension) => formatTagCell(tags ?? [], dimension));
}

/** Keeps a spreadsheet from turning a phone number or a code into a number, which drops zeros and digits. */
export function protectDigits(text: string | null): string | null {
  return text && NUMBER_OR_DATE_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns, for example, "14 Mar". A month's name cannot be mistaken for the day. A hidden birthday is null. */
export function formatBirthday({ birthdayDay, birthdayMonth, isBirthdayHidden }: UserRow): string | null {
  return birthdayDay && birthdayMonth && !isBirthdayHidden
    ? `${birthdayDay} ${MONTH_NAMES[birthdayMonth - 1]}`
    : null;
}
