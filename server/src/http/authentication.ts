import type { Request } from 'express';
import type { Actor, Context } from '../context.ts';
import type { Role } from '../lib/schemas.ts';
import { findSessionActor } from '../modules/auth/sessions.service.ts';
import { ForbiddenError, HttpError } from './errors.ts';

const ROLE_RANKS: Record<Role, number> = { member: 0, admin: 1, superadmin: 2 };

export async function authenticateRequest(context: Context, request: Request): Promise<Actor> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const actor = token && (await findSessionActor(context, token));
  if (!actor) {
    throw new HttpError(401, 'unauthenticated', 'the Authorization header holds no valid session token');
  }
  return actor;
}

export function hasRole(actor: Pick<Actor, 'role'>, minimumRole: Role): boolean {
  return ROLE_RANKS[actor.role] >= ROLE_RANKS[minimumRole];
}

export function requireRole(actor: Pick<Actor, 'role'>, minimumRole: Role): void {
  if (!hasRole(actor, minimumRole)) {
    throw new ForbiddenError(`role is ${actor.role}, expected at least ${minimumRole}`);
  }
}
