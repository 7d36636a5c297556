import { requestApi } from './client';
import type { Schemas } from './types';

export type Audience = Pick<Schemas['Post'], 'tagIds' | 'isEmployeesOnly'>;
export type AudienceSize = Schemas['AudienceSize'];

function buildAudienceQuery({ tagIds, isEmployeesOnly }: Audience) {
  return { tagIds: tagIds.join(','), isEmployeesOnly: `${isEmployeesOnly}` as const };
}

export function getAudienceSize(audience: Audience) {
  return requestApi('get', '/admin/audience/size', { query: buildAudienceQuery(audience) });
}

export function listAudienceMembers(audience: Audience, cursor: string) {
  return requestApi('get', '/admin/audience/members', { query: { ...buildAudienceQuery(audience), cursor } });
}
