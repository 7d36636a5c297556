import { z } from 'zod';
import { roleSchema, userKindSchema } from '../../lib/schemas.ts';
import { awardReasonSchema } from '../points/ledger.schemas.ts';

function defineAction<Action extends string, Fields extends z.ZodRawShape>(action: Action, fields: Fields) {
  return z.object({ action: z.literal(action), ...fields });
}

const contentFields = {
  contentKind: z.enum(['post', 'poll', 'raffle', 'course', 'event', 'file_item']),
  title: z.string().nullable(),
};
const memberCountFields = { memberCount: z.int() };

/**
 * Every action of the audit log, with the values that its entry keeps. No value may be personal data, such as a name,
 * an address or a member's text: an entry refers to people by id, so deleting an account leaves nothing of them here.
 */
export const auditDetailsSchema = z
  .discriminatedUnion('action', [
    defineAction('role_changed', { previousRole: roleSchema, role: roleSchema }),
    defineAction('superadmin_appointed', {}),

    defineAction('member_invited', { role: roleSchema }),
    defineAction('invitation_resent', {}),
    defineAction('member_deactivated', {}),
    defineAction('member_reactivated', {}),
    defineAction('member_renamed', {}),
    defineAction('member_kind_changed', { kind: userKindSchema }),
    defineAction('email_corrected', {}),
    defineAction('end_date_changed', { endDate: z.iso.date().nullable() }),
    defineAction('account_deleted', {}),
    defineAction('members_imported', {
      createdCount: z.int(),
      changedCount: z.int(),
      deactivatedCount: z.int(),
    }),
    defineAction('members_invited', memberCountFields),
    defineAction('members_deactivated', memberCountFields),

    defineAction('tag_created', { tagName: z.string() }),
    defineAction('tag_updated', { previousTagName: z.string(), tagName: z.string() }),
    defineAction('tag_deleted', { tagName: z.string() }),
    defineAction('member_tags_changed', {
      addedTagNames: z.array(z.string()),
      removedTagNames: z.array(z.string()),
    }),
    defineAction('members_tag_added', { tagName: z.string(), ...memberCountFields }),
    defineAction('members_tag_removed', { tagName: z.string(), ...memberCountFields }),

    defineAction('point_rule_changed', {
      reason: awardReasonSchema,
      previousAmount: z.int(),
      previousDailyCap: z.int().nullable(),
      amount: z.int(),
      dailyCap: z.int().nullable(),
    }),
    defineAction('balance_adjusted', { amount: z.int() }),

    defineAction('store_item_created', { title: z.string(), cost: z.int(), stock: z.int() }),
    defineAction('store_item_updated', { title: z.string() }),
    defineAction('store_item_deleted', { title: z.string() }),
    defineAction('stock_changed', { title: z.string(), previousStock: z.int(), stock: z.int() }),
    defineAction('cost_changed', { title: z.string(), previousCost: z.int(), cost: z.int() }),
    defineAction('redemption_rejected', { title: z.string(), refundAmount: z.int() }),

    defineAction('content_drafted', contentFields),
    defineAction('content_scheduled', contentFields),
    defineAction('content_published', contentFields),
    defineAction('content_edited', contentFields),
    defineAction('content_archived', contentFields),
    defineAction('content_deleted', contentFields),
    defineAction('poll_closed', { title: z.string() }),
    defineAction('directory_renamed', { previousTitle: z.string(), title: z.string() }),
    defineAction('must_read_reminded', { title: z.string().nullable(), ...memberCountFields }),

    defineAction('raffle_drawn', { title: z.string().nullable(), entryCount: z.int() }),
    defineAction('raffle_cancelled', { title: z.string() }),

    defineAction('comment_removed', { title: z.string().nullable() }),
    defineAction('reports_dismissed', { title: z.string().nullable() }),

    defineAction('members_exported', {}),
    defineAction('course_report_exported', { title: z.string() }),
    defineAction('confirmations_exported', { title: z.string().nullable() }),
    defineAction('redemptions_exported', {}),
    defineAction('own_data_exported', {}),

    defineAction('company_settings_changed', {}),
  ])
  .meta({ id: 'AuditDetails' });
export type AuditDetails = z.output<typeof auditDetailsSchema>;

export const auditCategorySchema = z
  .enum([
    'roles',
    'accounts',
    'tags',
    'points',
    'store',
    'content',
    'raffles',
    'moderation',
    'exports',
    'settings',
  ])
  .meta({ id: 'AuditCategory' });
export type AuditCategory = z.output<typeof auditCategorySchema>;

export const CATEGORY_BY_ACTION: Record<AuditDetails['action'], AuditCategory> = {
  role_changed: 'roles',
  superadmin_appointed: 'roles',
  member_invited: 'accounts',
  invitation_resent: 'accounts',
  member_deactivated: 'accounts',
  member_reactivated: 'accounts',
  member_renamed: 'accounts',
  member_kind_changed: 'accounts',
  email_corrected: 'accounts',
  end_date_changed: 'accounts',
  account_deleted: 'accounts',
  members_imported: 'accounts',
  members_invited: 'accounts',
  members_deactivated: 'accounts',
  tag_created: 'tags',
  tag_updated: 'tags',
  tag_deleted: 'tags',
  member_tags_changed: 'tags',
  members_tag_added: 'tags',
  members_tag_removed: 'tags',
  point_rule_changed: 'points',
  balance_adjusted: 'points',
  store_item_created: 'store',
  store_item_updated: 'store',
  store_item_deleted: 'store',
  stock_changed: 'store',
  cost_changed: 'store',
  redemption_rejected: 'store',
  content_drafted: 'content',
  content_scheduled: 'content',
  content_published: 'content',
  content_edited: 'content',
  content_archived: 'content',
  content_deleted: 'content',
  poll_closed: 'content',
  directory_renamed: 'content',
  must_read_reminded: 'content',
  raffle_drawn: 'raffles',
  raffle_cancelled: 'raffles',
  comment_removed: 'moderation',
  reports_dismissed: 'moderation',
  members_exported: 'exports',
  course_report_exported: 'exports',
  confirmations_exported: 'exports',
  redemptions_exported: 'exports',
  own_data_exported: 'exports',
  company_settings_changed: 'settings',
};
