import { LIMITS } from '../../limits.ts';
import type { ContentKind } from '../content/content.schemas.ts';
import type { AuditDetails } from './audit-actions.ts';
import { getContentTexts } from './audit.repository.ts';
import { recordAuditEvent, type AuditContext } from './audit.service.ts';

export type ContentAction = Extract<AuditDetails, { contentKind: ContentKind }>['action'];

/** Returns the item's title, or the start of a post's text. `newBody` is text that is not stored yet. */
export async function getContentLabel(
  { database }: AuditContext,
  contentId: string,
  newBody?: string,
): Promise<string | null> {
  const { title, body } = await getContentTexts(database, contentId);
  const text = title ?? newBody ?? body;
  return text ? [...text].slice(0, LIMITS.titleLength).join('') : null;
}

/** Of a job's changes only a scheduled publication is recorded: link cards and purges are nobody's decision. */
export async function recordContentEvent(
  context: AuditContext,
  action: ContentAction,
  item: { kind: ContentKind; id: string; body?: string },
): Promise<void> {
  if (context.actor || action === 'content_published') {
    const title = await getContentLabel(context, item.id, item.body);
    await recordAuditEvent(context, { action, contentKind: item.kind, title });
  }
}
