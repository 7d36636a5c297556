import type { AuditEvent } from '../../src/modules/audit/audit.schemas.ts';
import type { ReportedComment, ReportReason } from '../../src/modules/moderation/moderation.schemas.ts';
import { requireSuccess } from '../client.ts';
import { createAdmin, createSuperadmin, type TestMember } from './members.ts';

export async function reportComment(
  member: TestMember,
  comment: { id: string },
  reason: ReportReason = 'spam',
): Promise<void> {
  await requireSuccess(member.client.post(`/comments/${comment.id}/report`, { reason }));
}

export async function blockCommentAuthor(member: TestMember, comment: { id: string }): Promise<void> {
  await requireSuccess(member.client.post(`/comments/${comment.id}/block-author`));
}

export async function getModerationQueue(): Promise<ReportedComment[]> {
  const { client } = await createAdmin();
  const page = await requireSuccess(client.get('/admin/reported-comments'));
  return page.items;
}

/** Returns the first page of the audit log, newest first. */
export async function getAuditEvents(query: Record<string, string> = {}): Promise<AuditEvent[]> {
  const { client } = await createSuperadmin();
  const page = await requireSuccess(client.get(`/admin/audit-events?${new URLSearchParams(query)}`));
  return page.items;
}
