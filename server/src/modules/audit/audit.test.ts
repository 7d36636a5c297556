import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createSuperadmin, type TestMember } from '../../../test/factories/members.ts';
import { getAuditEvents } from '../../../test/factories/moderation.ts';
import { clock, dependencies } from '../../../test/test-server.ts';
import { createContext } from '../../context.ts';
import { selectRows } from '../../database/sql.ts';
import { runTransaction } from '../../database/transaction.ts';
import { recordAuditEvent } from './audit.service.ts';

let superadmin: TestMember;
let member: TestMember;

beforeEach(async () => {
  superadmin = await createSuperadmin({ name: 'Alex' });
  member = await createMember({ name: 'Sam' });
});

describe('an audit entry', () => {
  it('names who changed whom, and when', async () => {
    await superadmin.client.patch(`/admin/users/${member.id}`, { role: 'admin' });

    expect(await getAuditEvents()).toMatchObject([
      { actor: { name: 'Alex' }, member: { name: 'Sam' }, createdAt: '2027-03-10T12:00:00.000Z' },
    ]);
  });

  it('stores no name, address or note', async () => {
    const changes = { name: 'Private Name', email: 'private@example.com' };
    await superadmin.client.post('/admin/users', {
      name: 'Private Guest',
      email: 'private.guest@example.com',
    });
    await superadmin.client.patch(`/admin/users/${member.id}`, changes);
    await superadmin.client.post(`/admin/users/${member.id}/point-adjustments`, {
      amount: 5,
      note: 'Private',
    });

    const rows = await selectRows(dependencies.pool, 'SELECT * FROM audit_events');

    expect(rows).toHaveLength(4);
    expect(JSON.stringify(rows)).not.toMatch(/private/i);
  });

  it('is rolled back with its transaction', async () => {
    const transaction = runTransaction(createContext(dependencies), async (scope) => {
      await recordAuditEvent(scope, { action: 'members_exported' });
      throw new Error('the change failed');
    });

    await expect(transaction).rejects.toThrow('the change failed');
    expect(await getAuditEvents()).toEqual([]);
  });

  it('is not written for an edit that changes nothing', async () => {
    await superadmin.client.patch(`/admin/users/${member.id}`, { name: 'Sam', role: 'member', tagIds: [] });

    expect(await getAuditEvents()).toEqual([]);
  });
});

describe('GET /admin/audit-events', () => {
  beforeEach(async () => {
    clock.setTime('2027-03-11T12:00:00Z');
    await superadmin.client.patch(`/admin/users/${member.id}`, { role: 'admin' });
    clock.setTime('2027-03-12T12:00:00Z');
    await member.client.post('/admin/tags', { name: 'South', dimension: 'region' });
    clock.setTime('2027-03-13T12:00:00Z');
    await superadmin.client.put('/admin/point-rules/like', { amount: 3, dailyCap: null });
  });

  async function getActions(query: Record<string, string>): Promise<string[]> {
    return (await getAuditEvents(query)).map((event) => event.details.action);
  }

  it('lists the newest entry first', async () => {
    expect(await getActions({})).toEqual(['point_rule_changed', 'tag_created', 'role_changed']);
  });

  it('filters by category', async () => {
    expect(await getActions({ category: 'tags' })).toEqual(['tag_created']);
  });

  it('filters by a person, as actor or as member', async () => {
    expect(await getActions({ userId: member.id })).toEqual(['tag_created', 'role_changed']);
  });

  it('filters by a period that includes its start and excludes its end', async () => {
    const period = { startAt: '2027-03-12T12:00:00Z', endAt: '2027-03-13T12:00:00Z' };

    expect(await getActions(period)).toEqual(['tag_created']);
  });

  it('continues a filtered list from its cursor', async () => {
    const { body } = await superadmin.client.get(`/admin/audit-events?limit=1&userId=${member.id}`);

    expect(await getActions({ userId: member.id, cursor: body.nextCursor })).toEqual(['role_changed']);
  });
});
