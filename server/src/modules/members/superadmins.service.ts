import type { Context } from '../../context.ts';
import { ConflictError, ForbiddenError } from '../../http/errors.ts';
import { selectActiveSuperadminIds } from './admin-members.repository.ts';
import { lockUsers } from './members.repository.ts';

/** Returns the active super admins as they are under the lock, since a concurrent request may have changed them. */
export async function lockUsersAndSuperadmins({ database }: Context, userIds: string[]): Promise<string[]> {
  await lockUsers(database, [...userIds, ...(await selectActiveSuperadminIds(database))]);
  return selectActiveSuperadminIds(database);
}

export function assertSuperadmin(superadminIds: string[], actorId: string, operationName: string): void {
  if (!superadminIds.includes(actorId)) {
    throw new ForbiddenError(`${operationName} requires role superadmin`);
  }
}

export function isLastSuperadmin(superadminIds: string[], userId: string): boolean {
  return superadminIds.length === 1 && superadminIds[0] === userId;
}

export function assertNotLastSuperadmin(superadminIds: string[], userId: string): void {
  if (isLastSuperadmin(superadminIds, userId)) {
    throw new ConflictError({
      code: 'last_superadmin',
      userMessage: 'Make someone else a super admin first',
      logMessage: `user ${userId} is the last active superadmin`,
    });
  }
}
