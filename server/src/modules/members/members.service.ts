import type { Context } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { findUser, type UserRow } from './members.repository.ts';
import type { User } from './members.schemas.ts';
import { presentPerson } from './person.ts';

export function presentUser(context: Context, row: UserRow): User {
  const tags = (row.tags ?? []).toSorted((first, second) => first.name.localeCompare(second.name));
  return {
    ...row,
    ...presentPerson(context, row),
    tags,
    tagIds: tags.map((tag) => tag.id),
    active: Boolean(row.isActive),
    isBirthdayHidden: Boolean(row.isBirthdayHidden),
    isProfileComplete: Boolean(row.isProfileComplete),
  };
}

export async function getUser(context: Context, id: string): Promise<User> {
  return presentUser(context, requireFound(await findUser(context.database, id), 'user', id));
}
