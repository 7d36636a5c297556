import type { Actor } from '../../context.ts';
import { buildValueList, escapeValue, selectRows, type Database } from '../../database/sql.ts';
import type { PersonRow } from '../members/person.ts';
import type { BirthdaysQuery } from './calendar.schemas.ts';

/** The days `firstDay` to `lastDay` of a month in any year. */
export interface DayRange {
  monthNumber: number;
  firstDay: number;
  lastDay: number;
}

export interface BirthdayRow extends PersonRow {
  day: number;
  /** 0 for the actor and the people who share a tag with them, 1 for everyone else. */
  sortGroup: number;
}

const DAY_OF_MONTH = 'listed_birthday % 100';

/** `listed_birthday` is MMDD, or 0 for a birthday that is missing, hidden or a deactivated member's. */
function buildRangeCondition({ monthNumber, firstDay, lastDay }: DayRange): string {
  return `listed_birthday BETWEEN ${100 * monthNumber + firstDay} AND ${100 * monthNumber + lastDay}`;
}

function buildTagHolderSource(actor: Actor, range: DayRange): string {
  return `user_tags WHERE tag_id IN (${buildValueList(actor.tagIds)}) AND ${buildRangeCondition(range)}`;
}

/** Returns the source of `id` and `listed_birthday` for the birthdays in `range` that `actor` may see. */
function buildVisibleSource(actor: Actor, range: DayRange): string {
  const userSource = `users WHERE ${buildRangeCondition(range)}`;
  return actor.kind === 'employee'
    ? userSource
    : `(SELECT id, listed_birthday FROM ${userSource} AND id = ${escapeValue(actor.id)}
        UNION SELECT user_id, listed_birthday FROM ${buildTagHolderSource(actor, range)}) AS teammates`;
}

/** Selects the days that have a birthday. Each row also has the count of the whole range, up to `maxCount`. */
export function selectBirthdayDays(database: Database, actor: Actor, range: DayRange, maxCount: number) {
  const source = buildVisibleSource(actor, range);
  return selectRows<{ day: number; cappedCount: number }>(
    database,
    `SELECT ${DAY_OF_MONTH} AS day, (SELECT COUNT(*) FROM (SELECT 1 FROM ${source} LIMIT ${maxCount}) AS capped) AS cappedCount
     FROM (SELECT DISTINCT listed_birthday FROM ${source}) AS days ORDER BY day`,
  );
}

export function countBirthdaysByDay(database: Database, actor: Actor, range: DayRange) {
  return selectRows<{ day: number; count: number }>(
    database,
    `SELECT ${DAY_OF_MONTH} AS day, COUNT(*) AS count FROM ${buildVisibleSource(actor, range)}
     GROUP BY listed_birthday ORDER BY listed_birthday`,
  );
}

/** Selects up to `limit + 1` birthdays: teammates by name, then everyone else by name. */
export function selectBirthdays(
  database: Database,
  actor: Actor,
  range: DayRange,
  { cursor, limit }: Pick<BirthdaysQuery, 'cursor' | 'limit'>,
): Promise<BirthdayRow[]> {
  const isTeammate = `id = ${escapeValue(actor.id)}
    OR id IN (SELECT /*+ SUBQUERY(MATERIALIZATION) */ user_id FROM ${buildTagHolderSource(actor, range)})`;
  const source = buildVisibleSource(actor, range);
  return selectRows<BirthdayRow>(
    database,
    `SELECT id, name, photo_file_id AS photoFileId, ${DAY_OF_MONTH} AS day, IF(${isTeammate}, 0, 1) AS sortGroup
     FROM ${actor.kind === 'employee' ? source : `${source} JOIN users USING (id, listed_birthday)`}
     HAVING ${cursor ? `(sortGroup, name, id) > (${escapeValue(cursor)})` : 'TRUE'}
     ORDER BY sortGroup, name, id LIMIT ${limit + 1}`,
  );
}
