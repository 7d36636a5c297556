// Each function compares a record before and after an edit, and writes one entry per change.
import type { User } from '../members/members.schemas.ts';
import type { StoreItem } from '../rewards/store-items.schemas.ts';
import type { AuditDetails } from './audit-actions.ts';
import { recordAuditEvent, type AuditContext } from './audit.service.ts';

function getExclusiveTagNames(user: User, otherUser: User): string[] {
  return user.tags.filter((tag) => !otherUser.tagIds.includes(tag.id)).map((tag) => tag.name);
}

export async function recordUserChanges(context: AuditContext, previous: User, user: User): Promise<void> {
  const recordChange = (details: AuditDetails) =>
    recordAuditEvent(context, { ...details, memberId: user.id });

  if (user.role !== previous.role) {
    await recordChange({ action: 'role_changed', previousRole: previous.role, role: user.role });
  }
  if (user.active !== previous.active) {
    await recordChange({ action: user.active ? 'member_reactivated' : 'member_deactivated' });
  }
  if (user.kind !== previous.kind) {
    await recordChange({ action: 'member_kind_changed', kind: user.kind });
  }
  if (user.name !== previous.name) {
    await recordChange({ action: 'member_renamed' });
  }
  if (user.email !== previous.email) {
    await recordChange({ action: 'email_corrected' });
  }
  if (user.endDate !== previous.endDate) {
    await recordChange({ action: 'end_date_changed', endDate: user.endDate });
  }

  const addedTagNames = getExclusiveTagNames(user, previous);
  const removedTagNames = getExclusiveTagNames(previous, user);
  if (addedTagNames.length > 0 || removedTagNames.length > 0) {
    await recordChange({ action: 'member_tags_changed', addedTagNames, removedTagNames });
  }
}

function hasOtherStoreItemChanges(previous: StoreItem, item: StoreItem): boolean {
  const fieldNames = ['name', 'description', 'active', 'isEmployeesOnly'] as const;
  return (
    fieldNames.some((fieldName) => item[fieldName] !== previous[fieldName]) ||
    item.image?.fileId !== previous.image?.fileId
  );
}

export async function recordStoreItemChanges(
  context: AuditContext,
  previous: StoreItem,
  item: StoreItem,
): Promise<void> {
  const { name: title, stock, cost } = item;
  if (stock !== previous.stock) {
    await recordAuditEvent(context, { action: 'stock_changed', title, previousStock: previous.stock, stock });
  }
  if (cost !== previous.cost) {
    await recordAuditEvent(context, { action: 'cost_changed', title, previousCost: previous.cost, cost });
  }
  if (hasOtherStoreItemChanges(previous, item)) {
    await recordAuditEvent(context, { action: 'store_item_updated', title });
  }
}
