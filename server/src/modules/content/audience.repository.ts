import { buildCursorCondition, selectRequiredRow, selectRows, type Database } from '../../database/sql.ts';
import type { Audience, AudienceMember, AudienceMembersQuery, AudienceSize } from './content.schemas.ts';
import { buildAudienceSetCondition } from './visibility.repository.ts';

export function countAudience(database: Database, audience: Audience): Promise<AudienceSize> {
  return selectRequiredRow<AudienceSize>(
    database,
    `SELECT COUNT(*) AS memberCount, COALESCE(SUM(kind = 'partner'), 0) AS partnerCount
     FROM users WHERE ${buildAudienceSetCondition('users.id', audience)}`,
  );
}

export function selectAudienceMembers(database: Database, query: AudienceMembersQuery) {
  return selectRows<Omit<AudienceMember, 'photoUrl'>>(
    database,
    `SELECT id, name, kind, photo_file_id AS photoFileId FROM users
     WHERE ${buildAudienceSetCondition('users.id', query)}
       AND ${buildCursorCondition(['name', 'id'], 'ASC', query.cursor)}
     ORDER BY name, id LIMIT ${query.limit + 1}`,
  );
}
