import type { ViewerContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { findUser, type UserRow } from './members.repository.ts';
import type { User } from './members.schemas.ts';
import { presentPerson } from './person.ts';

export function presentUser(context: ViewerContext, row: UserRow): User {
  const tags = (row.tags ?? []).toSorted((first, second) => first.name.localeCompare(second.name));
  const isBirthdayShown = !row.isBirthdayHidden || context.actor?.id === row.id;
  return {
    ...row,
    ...presentPerson(context, row),
    birthdayDay: isBirthdayShown ? row.birthdayDay : null,
    birthdayMonth: isBirthdayShown ? row.birthdayMonth : null,
    tags,
    tagIds: tags.map((tag) => tag.id),
    active: Boolean(row.isActive),
    isBirthdayHidden: Boolean(row.isBirthdayHidden),
    isProfileComplete: Boolean(row.isProfileComplete),
  };
}

export async function getUser(context: ViewerContext, id: string): Promise<User> {
  return presentUser(context, requireFound(await findUser(context.database, id), 'user', id));
}
