import { countCodePoints } from '../../lib/text.ts';
import { LIMITS } from '../../limits.ts';
import type { UserRow } from '../members/members.repository.ts';
import type { Tag } from '../tags/tags.schemas.ts';
import { listReadings } from './birthdays.ts';
import {
  TAG_DIMENSIONS,
  type Changes,
  type DateOrder,
  type ImportRow,
  type Problem,
  type TagDimension,
  type TagName,
} from './imports.schemas.ts';
import { createProblem, normalizeCell, type ParsedRow } from './parse-row.ts';
import { formatTagCell, getTagKey } from './tag-cells.ts';

/** What the preview shows for a row, and so what the job does with it. */
export interface RowPlan extends Pick<
  ImportRow,
  'outcome' | 'name' | 'isDeactivated' | 'changes' | 'problems'
> {
  userId: string | null;
}

export interface PlanOptions {
  dateOrder: DateOrder | null;
  /** The company's tags, by `getTagKey`. */
  tagsByKey: Map<string, Tag>;
}

const NO_CHANGES: Changes = { addedTags: [], removedTags: [] };

/** Splits at `|` and `;`, except where that would split the name of an existing tag. */
function splitTagCell(cell: string, dimension: TagDimension, { tagsByKey }: PlanOptions): TagName[] {
  const findTag = (name: string) => tagsByKey.get(getTagKey({ dimension, name }));
  return (findTag(cell) ? [cell] : cell.split('|'))
    .flatMap((part) => (findTag(part) ? [part] : part.split(';')))
    .map((name) => ({ dimension, name: findTag(name)?.name ?? name.trim() }))
    .filter((tag) => tag.name);
}

function planTags(row: ParsedRow, currentTags: Tag[], options: PlanOptions) {
  const tagsByKey = new Map<string, TagName>();
  for (const dimension of TAG_DIMENSIONS) {
    const cell = row.tagCells[dimension];
    // The second condition keeps an exported cell intact even if a tag's name contains a separator.
    const isKept = cell === undefined || cell === normalizeCell(formatTagCell(currentTags, dimension));
    const tags = isKept
      ? currentTags.filter((tag) => tag.dimension === dimension)
      : splitTagCell(cell, dimension, options);
    tags.forEach((tag) => tagsByKey.set(getTagKey(tag), tag));
  }

  const currentKeys = new Set(currentTags.map(getTagKey));
  const addedTags = [...tagsByKey].filter(([key]) => !currentKeys.has(key)).map(([, tag]) => tag);
  const problems = addedTags
    .filter((tag) => countCodePoints(tag.name) > LIMITS.titleLength)
    .map((tag) => createProblem('long_tag', tag.name));
  if (tagsByKey.size > LIMITS.tagCount) {
    problems.push({ code: 'too_many_tags' });
  }
  return { addedTags, removedTags: currentTags.filter((tag) => !tagsByKey.has(getTagKey(tag))), problems };
}

function planBirthday({ birthday: date }: ParsedRow, user: UserRow | undefined, { dateOrder }: PlanOptions) {
  if (!date) {
    return { problems: [] };
  }
  const [to, otherReading] = listReadings(date, dateOrder);
  if (!to) {
    return { problems: [createProblem('impossible_birthday', `${date.first}/${date.second}`)] };
  }
  const from =
    user?.birthdayDay && user.birthdayMonth ? { day: user.birthdayDay, month: user.birthdayMonth } : null;
  // An ambiguous date is planned once the admin has chosen the order, which confirmation requires.
  const isKept = otherReading !== undefined || (from?.day === to.day && from.month === to.month);
  return { birthday: isKept ? undefined : { from: user?.isBirthdayHidden ? null : from, to }, problems: [] };
}

function planText<Text extends string>(from: Text | null = null, to: Text | undefined) {
  return to === undefined || (from !== null && normalizeCell(from) === to) ? undefined : { from, to };
}

function hasChanges({ addedTags, removedTags, ...fieldChanges }: Changes): boolean {
  return addedTags.length > 0 || removedTags.length > 0 || Object.values(fieldChanges).some(Boolean);
}

export function planRow(row: ParsedRow, user: UserRow | undefined, options: PlanOptions): RowPlan {
  const { problems: birthdayProblems, birthday } = planBirthday(row, user, options);
  const { problems: tagProblems, ...tagChanges } = planTags(row, user?.tags ?? [], options);
  const problems: Problem[] = [...row.problems, ...birthdayProblems, ...tagProblems];
  if (!user && !row.name && problems.length === 0) {
    problems.push({ code: 'missing_name' });
  }

  const isDeactivated = user !== undefined && !user.isActive;
  const plan = { userId: user?.id ?? null, name: row.name ?? user?.name ?? null, isDeactivated, problems };
  if (problems.length > 0) {
    return { outcome: 'invalid', changes: NO_CHANGES, ...plan };
  }
  const changes = {
    name: planText(user?.name, row.name),
    kind: planText(user?.kind, row.kind),
    phone: planText(user?.phone, row.phone),
    birthday,
    ...tagChanges,
  };
  if (isDeactivated || !hasChanges(changes)) {
    return { outcome: 'unchanged', changes: NO_CHANGES, ...plan };
  }
  return { outcome: user ? 'update' : 'create', changes, ...plan };
}
