import type { Context } from '../../context.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { presentPerson } from '../members/person.ts';
import { selectAudienceMembers } from './audience.repository.ts';
import type { AudienceMember, AudienceMembersQuery } from './content.schemas.ts';

export async function listAudienceMembers(
  context: Context,
  query: AudienceMembersQuery,
): Promise<Page<AudienceMember>> {
  const rows = await selectAudienceMembers(context.database, query);
  const page = buildPage(rows, query.limit, (row) => [row.name, row.id]);
  return mapPage(page, (row) => ({ ...presentPerson(context, row), kind: row.kind }));
}
