import type { AwardReason } from '../../src/modules/points/ledger.schemas.ts';
import type { PointEntry } from '../../src/modules/points/points.schemas.ts';
import { requireSuccess } from '../client.ts';
import { createSuperadmin, type TestMember } from './members.ts';

export async function setPointRule(reason: AwardReason, amount: number, dailyCap: number | null) {
  const { client } = await createSuperadmin();
  await requireSuccess(client.put(`/admin/point-rules/${reason}`, { amount, dailyCap }));
}

/** Returns the first page of the member's history, newest first. */
export async function getPointEntries(member: TestMember): Promise<PointEntry[]> {
  const page = await requireSuccess(member.client.get('/me/point-entries'));
  return page.items;
}
