import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import {
  createAdmin,
  createMember,
  createSuperadmin,
  type TestMember,
} from '../../../test/factories/members.ts';
import { clock, runDueJobs } from '../../../test/test-server.ts';

function saveEndDate(admin: TestMember, member: TestMember, endDate: string | null) {
  return admin.client.patch(`/admin/users/${member.id}`, { endDate });
}

async function createPartner(endDate: string) {
  const superadmin = await createSuperadmin();
  const partner = await createMember({ kind: 'partner' });
  await requireSuccess(saveEndDate(superadmin, partner, endDate));
  return { superadmin, partner };
}

async function runJobsAt(instant: string): Promise<void> {
  clock.setTime(instant);
  await runDueJobs();
}

describe('an end date', () => {
  it.each([
    { instant: '2027-03-12T23:59:00Z', expectedStatus: 200 },
    { instant: '2027-03-13T00:00:00Z', expectedStatus: 401 },
  ])('of 12 March gives status $expectedStatus at $instant', async ({ instant, expectedStatus }) => {
    const { partner } = await createPartner('2027-03-12');

    await runJobsAt(instant);

    expect((await partner.client.get('/me')).status).toBe(expectedStatus);
  });

  it.each(['2027-04-01', null])('has no effect once changed to %s', async (endDate) => {
    const { superadmin, partner } = await createPartner('2027-03-12');
    await requireSuccess(saveEndDate(superadmin, partner, endDate));

    await runJobsAt('2027-03-13T00:00:00Z');

    expect((await partner.client.get('/me')).status).toBe(200);
  });

  it('is cleared by a reactivation after it', async () => {
    const { superadmin, partner } = await createPartner('2027-03-12');
    await runJobsAt('2027-03-13T00:00:00Z');

    const response = await superadmin.client.patch(`/admin/users/${partner.id}`, { active: true });

    expect(response.body).toMatchObject({ active: true, endDate: null });
  });

  it('never deactivates the last super admin', async () => {
    const superadmin = await createSuperadmin();
    await requireSuccess(saveEndDate(superadmin, superadmin, '2027-03-12'));

    await runJobsAt('2027-03-13T00:00:00Z');

    expect((await superadmin.client.get('/me')).status).toBe(200);
  });

  it('is saved with an invitation', async () => {
    const invitation = { email: 'tess@example.com', name: 'Tess', kind: 'partner', endDate: '2027-03-10' };

    const response = await (await createSuperadmin()).client.post('/admin/users', invitation);

    expect(response.body.endDate).toBe('2027-03-10');
  });

  it.each(['2027-03-09', '2027-04-31'])('is refused when it is %s', async (endDate) => {
    const response = await saveEndDate(await createSuperadmin(), await createMember(), endDate);

    expect(response.body.fieldErrors).toHaveProperty('endDate');
  });

  it('cannot be set by an admin', async () => {
    const response = await saveEndDate(await createAdmin(), await createMember(), '2027-04-01');

    expect(response.status).toBe(403);
  });
});
