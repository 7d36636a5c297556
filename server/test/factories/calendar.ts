import { updateRow } from '../../src/database/sql.ts';
import { requireSuccess } from '../client.ts';
import { dependencies } from '../test-server.ts';
import { createAdmin, createMember, type TestMember } from './members.ts';

interface SharedOptions {
  title?: string;
  description?: string;
  status?: 'draft' | 'published';
  tagIds?: string[];
  isEmployeesOnly?: boolean;
}

/** Publishes an event on 20 March 2027 to everyone, unless `options` says otherwise. */
export async function createEvent(
  options: SharedOptions & { startsAt?: string; endsAt?: string; location?: string } = {},
): Promise<{ id: string }> {
  const { client } = await createAdmin();
  const defaults = { kind: 'event', title: 'Open day', startsAt: '2027-03-20T10:00:00Z' };
  return requireSuccess(client.post('/admin/events', { ...defaults, ...options }));
}

export async function createCommemorativeDate(
  options: SharedOptions & { date: string; isYearly?: boolean },
): Promise<{ id: string }> {
  const { client } = await createAdmin();
  return requireSuccess(
    client.post('/admin/events', { kind: 'commemorative', title: 'Anniversary', ...options }),
  );
}

type BirthdayOptions = Parameters<typeof createMember>[0] & { isHidden?: boolean; isActive?: boolean };

export async function createMemberWithBirthday(
  { day, month }: { day: number; month: number },
  { isHidden = false, isActive = true, ...options }: BirthdayOptions = {},
): Promise<TestMember> {
  const member = await createMember(options);
  await updateRow(dependencies.pool, 'users', member.id, {
    birthday_day: day,
    birthday_month: month,
    is_birthday_hidden: isHidden,
    is_active: isActive,
    is_profile_complete: true,
  });
  return member;
}
