import {
  buildCursorCondition,
  buildValueList,
  escapeValue,
  selectRequiredRow,
  selectRows,
  type Database,
} from '../../database/sql.ts';
import type { Audience, AudienceMember, AudienceMembersQuery, AudienceSize } from './content.schemas.ts';
import { buildAudienceCondition } from './visibility.repository.ts';

function buildUnsavedAudienceCondition({ tagIds, isEmployeesOnly }: Audience): string {
  return buildAudienceCondition({
    isEmployeesOnly: escapeValue(isEmployeesOnly),
    isTargeted: escapeValue(tagIds.length > 0),
    tagIds: buildValueList(tagIds),
  });
}

export function countAudience(database: Database, audience: Audience): Promise<AudienceSize> {
  return selectRequiredRow<AudienceSize>(
    database,
    `SELECT COUNT(*) AS memberCount, COALESCE(SUM(viewer.kind = 'partner'), 0) AS partnerCount
     FROM users AS viewer WHERE ${buildUnsavedAudienceCondition(audience)}`,
  );
}

export function selectAudienceMembers(database: Database, query: AudienceMembersQuery) {
  return selectRows<Omit<AudienceMember, 'photoUrl'>>(
    database,
    `SELECT viewer.id, viewer.name, viewer.kind, viewer.photo_file_id AS photoFileId
     FROM users AS viewer
     WHERE ${buildUnsavedAudienceCondition(query)}
       AND ${buildCursorCondition(['viewer.name', 'viewer.id'], 'ASC', query.cursor)}
     ORDER BY viewer.name, viewer.id LIMIT ${query.limit + 1}`,
  );
}
