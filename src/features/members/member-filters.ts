import type { MembersQuery } from '@/api/members.api';
import type { User } from '@/stores/session-store';

export const ROLES: User['role'][] = ['member', 'admin', 'superadmin'];
export const KINDS: User['kind'][] = ['employee', 'partner'];

export const STATUSES = ['neverSignedIn', 'deactivated'] as const;
export type MemberStatus = (typeof STATUSES)[number];

export interface MemberFilters extends Pick<MembersQuery, 'role' | 'kind' | 'tagId'> {
  searchText: string;
  status?: MemberStatus;
}

export const NO_FILTERS: MemberFilters = { searchText: '' };

const QUERIES_BY_STATUS: Record<MemberStatus, MembersQuery> = {
  neverSignedIn: { active: 'true', hasSignedIn: 'false' },
  deactivated: { active: 'false' },
};

export function buildMembersQuery({ searchText, status, ...filters }: MemberFilters): MembersQuery {
  return { ...filters, ...(status && QUERIES_BY_STATUS[status]), search: searchText.trim() || undefined };
}
