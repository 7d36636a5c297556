import type { Actor, Context } from '../../context.ts';
import { presentMedia } from '../media/media.presenter.ts';
import type { Media } from '../media/media.schemas.ts';
import type { ContentFileRows, ContentRow, ScheduleRow } from './content.repository.ts';
import type { Audience, Schedule } from './content.schemas.ts';

type AudienceRow = Pick<ContentRow, 'tagIds' | 'isEmployeesOnly'>;

export function presentAdminAudience(row: AudienceRow): Audience {
  return { tagIds: row.tagIds ?? [], isEmployeesOnly: Boolean(row.isEmployeesOnly) };
}

/** A member learns only those of an item's tags that they hold themselves. */
export function presentMemberAudience(actor: Actor, row: AudienceRow): Audience {
  const { tagIds, isEmployeesOnly } = presentAdminAudience(row);
  return { tagIds: tagIds.filter((tagId) => actor.tagIds.includes(tagId)), isEmployeesOnly };
}

export function presentSchedule({ scheduledAt, shouldNotify }: ScheduleRow): Schedule | null {
  return scheduledAt && { publishAt: scheduledAt, shouldNotify: Boolean(shouldNotify) };
}

export function presentContentFiles(context: Context, rows: ContentFileRows): Media[] {
  return (rows ?? [])
    .toSorted((first, second) => first.sortIndex - second.sortIndex)
    .map((row) => presentMedia(context, row));
}
