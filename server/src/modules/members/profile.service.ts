import type { ActorContext } from '../../context.ts';
import { InvalidInputError, requireFound } from '../../http/errors.ts';
import { DAY_MS } from '../../lib/time.ts';
import { requireAttachableFiles } from '../media/media.service.ts';
import { isValidBirthday } from './birthday.ts';
import { findUser, lockUsers, updateUserRow, type UserRow } from './members.repository.ts';
import type { UpdateProfileInput, User } from './members.schemas.ts';
import { getUser } from './members.service.ts';

// Daily caps count by the member's local date, so each change of zone could start a new day.
const MIN_TIME_ZONE_CHANGE_INTERVAL_MS = DAY_MS;

function assertBirthdayValid(day: number | null, month: number | null): void {
  if (day === null && month === null) {
    return;
  }
  if (day === null || month === null) {
    throw new InvalidInputError(
      { [day === null ? 'birthdayDay' : 'birthdayMonth']: 'expected birthdayDay and birthdayMonth together' },
      'invalid_birthday',
    );
  }
  if (!isValidBirthday({ day, month })) {
    throw new InvalidInputError({ birthdayDay: `month ${month} has no day ${day}` }, 'invalid_birthday');
  }
}

/** Every member may read a profile photo, so not even an admin may choose another person's upload. */
async function assertOwnImage(context: ActorContext, fileId: string): Promise<void> {
  const [file] = await requireAttachableFiles(context, {
    fieldName: 'photoFileId',
    fileIds: [fileId],
    expectedKind: 'image',
  });
  if (file?.uploaderId !== context.actor.id) {
    throw new InvalidInputError({ photoFileId: `file ${fileId} has another uploader` }, 'file_unavailable');
  }
}

function getTimeZoneChanges(user: UserRow, timeZone: string | undefined, now: Date) {
  const isChangeAllowed =
    !user.timeZoneChangedAt ||
    now.getTime() - user.timeZoneChangedAt.getTime() >= MIN_TIME_ZONE_CHANGE_INTERVAL_MS;
  return timeZone && timeZone !== user.timeZone && isChangeAllowed
    ? { timeZone, timeZoneChangedAt: now }
    : {};
}

export async function updateProfile(
  context: ActorContext,
  { timeZone, isTermsAccepted, ...changes }: UpdateProfileInput,
): Promise<User> {
  const { database, actor, now } = context;
  await lockUsers(database, [actor.id]);
  const user = requireFound(await findUser(database, actor.id), 'user', actor.id);

  const { birthdayDay = user.birthdayDay, birthdayMonth = user.birthdayMonth } = changes;
  assertBirthdayValid(birthdayDay, birthdayMonth);
  if (changes.photoFileId) {
    await assertOwnImage(context, changes.photoFileId);
  }

  await updateUserRow(database, actor.id, {
    ...changes,
    ...getTimeZoneChanges(user, timeZone, now),
    isProfileComplete: changes.name === undefined ? undefined : true,
    termsAcceptedAt: user.termsAcceptedAt ?? (isTermsAccepted ? now : null),
  });
  return getUser(context, actor.id);
}
