import type { Context } from '../../src/context.ts';
import { createId } from '../../src/lib/ids.ts';
import { addMilliseconds, DAY_MS } from '../../src/lib/time.ts';
import { insertUser, replaceUserTags, updateUserRow } from '../../src/modules/members/members.repository.ts';
import { tagSchema } from '../../src/modules/tags/tags.schemas.ts';
import { createTag } from '../../src/modules/tags/tags.service.ts';
import { DEMO_PEOPLE, DEMO_TAGS, type DemoTagName, type DemoUsername } from './people.ts';

export interface DemoUser {
  username: DemoUsername;
  id: string;
  role: 'member' | 'admin' | 'superadmin';
  kind: 'employee' | 'partner';
  tagIds: string[];
  isSignedIn: boolean;
}

export async function seedTags(context: Context): Promise<Map<DemoTagName, string>> {
  const tagIdsByName = new Map<DemoTagName, string>();
  const pastContext = { ...context, now: addMilliseconds(context.now, -240 * DAY_MS) };
  for (const dimension of tagSchema.shape.dimension.options) {
    for (const name of DEMO_TAGS[dimension]) {
      tagIdsByName.set(name, (await createTag(pastContext, { name, dimension })).id);
    }
  }
  return tagIdsByName;
}

export async function seedUsers(
  { database, now }: Context,
  getTagIds: (names: DemoTagName[]) => string[],
): Promise<DemoUser[]> {
  const users: DemoUser[] = [];
  for (const [
    index,
    [username, { name, tagNames, role = 'member', kind = 'employee', state }],
  ] of DEMO_PEOPLE.entries()) {
    const id = createId();
    const createdAt = addMilliseconds(now, -(state === 'invited' ? 3 : 240) * DAY_MS);
    // Tomas, at index 7, has his birthday today. The others follow every nine days.
    const birthday = addMilliseconds(now, (index - 7) * 9 * DAY_MS);
    await insertUser(database, { id, email: `${username}@example.com`, name, role, kind, createdAt });
    await replaceUserTags(database, id, getTagIds(tagNames));
    await updateUserRow(database, id, { invitedAt: createdAt, isActive: state !== 'deactivated' });
    if (state !== 'invited') {
      await updateUserRow(database, id, {
        phone: `+1 202 555 01${String(index).padStart(2, '0')}`,
        birthdayDay: birthday.getDate(),
        birthdayMonth: birthday.getMonth() + 1,
        isProfileComplete: true,
        lastSignedInAt: addMilliseconds(now, -(index % 9) * DAY_MS),
      });
    }
    users.push({ username, id, role, kind, tagIds: getTagIds(tagNames), isSignedIn: !state });
  }
  return users;
}
