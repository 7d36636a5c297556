import type { Actor } from '../../context.ts';
import { buildValueList, escapeValue, selectRows, type Database } from '../../database/sql.ts';
import type { PersonRow } from '../members/person.ts';
import { getDayOfMonth, type CalendarMonth } from './calendar-month.ts';
import type { BirthdaysQuery } from './calendar.schemas.ts';

export interface BirthdayRow extends PersonRow {
  day: number;
  /** 0 for the actor and the people who share a tag with them, 1 for everyone else. */
  sortGroup: number;
}

function buildTeammateCondition(actor: Actor): string {
  // Reading the teammates' ids once is three times as fast as one index lookup for each of a month's birthdays.
  return `(users.id = ${escapeValue(actor.id)} OR users.id IN (
    SELECT /*+ SUBQUERY(MATERIALIZATION) */ user_id FROM user_tags WHERE tag_id IN (${buildValueList(actor.tagIds)})))`;
}

/** Returns the condition under which `actor` may see the birthday of a `users` row in `month`. */
function buildListedCondition(actor: Actor, month: CalendarMonth): string {
  return `birthday_month = ${month.monthNumber} AND is_active = TRUE AND is_birthday_hidden = FALSE
    AND ${actor.kind === 'partner' ? buildTeammateCondition(actor) : 'TRUE'}`;
}

function buildBirthdayColumns(actor: Actor): string {
  return `users.id, users.name, users.photo_file_id AS photoFileId, users.birthday_day AS day,
    IF(${buildTeammateCondition(actor)}, 0, 1) AS sortGroup`;
}

/** Counts the birthdays of each day. In a common year, 29 February counts for the 28th. */
export function countBirthdaysByDay(database: Database, actor: Actor, month: CalendarMonth) {
  return selectRows<{ day: number; count: number }>(
    database,
    `SELECT LEAST(birthday_day, ${month.dayCount}) AS day, SUM(count) AS count
     FROM (SELECT birthday_day, COUNT(*) AS count FROM users WHERE ${buildListedCondition(actor, month)}
           GROUP BY birthday_day) AS days
     GROUP BY day ORDER BY day`,
  );
}

/** Selects the first `limit` birthdays of each day. In a common year, 28 and 29 February are sorted as one day. */
export function selectFirstBirthdaysByDay(
  database: Database,
  actor: Actor,
  month: CalendarMonth,
  limit: number,
): Promise<BirthdayRow[]> {
  return selectRows<BirthdayRow>(
    database,
    `SELECT birthdays.*
     FROM (SELECT DISTINCT birthday_day FROM users WHERE birthday_month = ${month.monthNumber}) AS days,
       LATERAL (SELECT ${buildBirthdayColumns(actor)} FROM users
                WHERE ${buildListedCondition(actor, month)} AND users.birthday_day = days.birthday_day
                ORDER BY sortGroup, name, id LIMIT ${limit}) AS birthdays
     ORDER BY LEAST(day, ${month.dayCount}), sortGroup, name, id`,
  );
}

export function selectBirthdaysOnDate(
  database: Database,
  actor: Actor,
  month: CalendarMonth,
  { date, cursor, limit }: BirthdaysQuery,
): Promise<BirthdayRow[]> {
  const day = getDayOfMonth(date);
  return selectRows<BirthdayRow>(
    database,
    `SELECT ${buildBirthdayColumns(actor)} FROM users
     WHERE ${buildListedCondition(actor, month)} AND birthday_day ${day === month.dayCount ? '>=' : '='} ${day}
     HAVING ${cursor ? `(sortGroup, name, id) > (${escapeValue(cursor)})` : 'TRUE'}
     ORDER BY sortGroup, name, id LIMIT ${limit + 1}`,
  );
}
