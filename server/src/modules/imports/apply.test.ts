import { beforeEach, describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { applyImport, findAccount, importCsv, previewCsv } from '../../../test/factories/imports.ts';
import {
  createAdmin,
  createMember,
  createSuperadmin,
  createTag,
  type TestMember,
} from '../../../test/factories/members.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { selectRows } from '../../database/sql.ts';
import { DAY_MS, MINUTE_MS } from '../../lib/time.ts';

const FILE =
  '\uFEFFEmail;Name;Kind;Phone;Birthday;Region\r\nana@example.com;"Silva; Ana";Partner;+55 11 5555 0100;14/03/1990;South\r\n';

let superadmin: TestMember;

beforeEach(async () => {
  superadmin = await createSuperadmin();
});

async function getTagNames(email: string): Promise<string[] | undefined> {
  return (await findAccount(email))?.tags?.map((tag) => tag.name).toSorted();
}

describe('applying an import', () => {
  it('creates a member with a hidden birthday and a new tag', async () => {
    await importCsv(superadmin, FILE);

    expect(await findAccount('ana@example.com')).toMatchObject({
      name: 'Silva; Ana',
      kind: 'partner',
      role: 'member',
      phone: '+55 11 5555 0100',
      birthdayDay: 14,
      birthdayMonth: 3,
      isBirthdayHidden: 1,
      tags: [{ name: 'South', dimension: 'region' }],
    });
  });

  it('changes nothing the second time', async () => {
    await importCsv(superadmin, FILE);

    const { preview } = await previewCsv(superadmin, FILE);

    expect(preview.rowCounts).toEqual({ create: 0, update: 0, unchanged: 1, invalid: 0 });
  });

  it('creates one account when two previews of a file are both confirmed', async () => {
    const secondImport = await previewCsv(superadmin, FILE);
    await importCsv(superadmin, FILE);

    const result = await applyImport(superadmin, secondImport.id);

    expect(result).toMatchObject({ status: 'completed', createdCount: 0 });
  });

  it('applies more rows than one batch holds', async () => {
    const lines = Array.from({ length: 501 }, (_, index) => `m${index}@example.com,M ${index}`);

    const result = await importCsv(superadmin, ['Email,Name', ...lines].join('\n'));

    expect(result).toMatchObject({ status: 'completed', createdCount: 501, completedStepCount: 501 });
  });

  it.each([
    ['a missing column', 'Email,Region\nana@example.com,North'],
    ['an empty cell', 'Email,Name,Kind,Phone,Birthday,Region\nana@example.com,,,,,North'],
  ])('keeps the values of %s', async (_description, text) => {
    await importCsv(superadmin, FILE);

    await importCsv(superadmin, text);

    expect(await findAccount('ana@example.com')).toMatchObject({
      name: 'Silva; Ana',
      kind: 'partner',
      phone: '+55 11 5555 0100',
      birthdayDay: 14,
    });
  });

  it.each([
    ['North', ['North', 'Sales']],
    ['', ['Sales']],
  ])('replaces only the tags of the dimension whose cell is %j', async (cell, expectedNames) => {
    const tags = [await createTag('South'), await createTag('Sales', 'sector')];
    const { email } = await createMember({ tagIds: tags.map((tag) => tag.id) });

    await importCsv(superadmin, `Email,Region\n${email},${cell}`);

    expect(await getTagNames(email)).toEqual(expectedNames);
  });

  it('hides a birthday that it changes', async () => {
    const { email } = await createMember();

    await importCsv(superadmin, `Email,Birthday\n${email},14 Mar`);

    expect(await findAccount(email)).toMatchObject({ birthdayDay: 14, isBirthdayHidden: 1 });
  });

  it('never changes a role', async () => {
    const { email } = await createAdmin();

    await importCsv(superadmin, `Email,Role,Access\n${email},superadmin,Super admin`);

    expect((await findAccount(email))?.role).toBe('admin');
  });

  it('leaves a deactivated account alone', async () => {
    const { id, email } = await createMember({ name: 'Ben' });
    await requireSuccess(superadmin.client.patch(`/admin/users/${id}`, { active: false }));

    await importCsv(superadmin, `Email,Name,Status\n${email},Benjamin,Active`);

    expect(await findAccount(email)).toMatchObject({ name: 'Ben', isActive: 0 });
  });

  it('deactivates only the ticked members and ends their sessions', async () => {
    const [ticked, unticked] = [await createMember(), await createMember()];

    await applyImport(superadmin, (await previewCsv(superadmin, FILE)).id, [ticked.id]);

    const responses = [await ticked.client.get('/me'), await unticked.client.get('/me')];
    expect(responses.map((response) => response.status)).toEqual([401, 200]);
  });

  it('refuses to deactivate a super admin', async () => {
    const { id } = await previewCsv(superadmin, FILE);

    const response = await superadmin.client.post(`/admin/imports/${id}/confirm`, {
      deactivateUserIds: [superadmin.id],
    });

    expect(response.body.code).toBe('import_deactivation_refused');
  });

  it('refuses a second confirmation', async () => {
    const { id } = await importCsv(superadmin, FILE);

    const response = await superadmin.client.post(`/admin/imports/${id}/confirm`);

    expect(response.status).toBe(409);
  });

  it('records who imported in the audit log', async () => {
    await importCsv(superadmin, FILE);

    const events = await selectRows(
      dependencies.pool,
      "SELECT actor_id, details FROM audit_events WHERE category = 'accounts'",
    );

    expect(events).toEqual([
      {
        actor_id: superadmin.id,
        details: { action: 'members_imported', createdCount: 1, changedCount: 0, deactivatedCount: 0 },
      },
    ]);
  });

  it('keeps only the invalid rows after it completes', async () => {
    const { id } = await importCsv(
      superadmin,
      `Email,Name\nana@example.com,Ana\n${superadmin.email},\nnobody,Ben`,
    );

    const response = await superadmin.client.get(`/admin/imports/${id}/rows`);

    expect(response.body.items).toMatchObject([{ lineNumber: 4 }]);
  });

  it('deletes the invalid rows after a day', async () => {
    await importCsv(superadmin, 'Email,Name\nnobody,Ben');

    clock.advanceTime(DAY_MS);
    await runDueJobs();

    expect(await selectRows(dependencies.pool, 'SELECT 1 FROM member_import_rows')).toEqual([]);
  });
});

describe('inviting imported members', () => {
  it('sends no mail before the admin asks', async () => {
    await importCsv(superadmin, FILE);

    expect(dependencies.mailer.mails).toEqual([]);
  });

  it('mails each created member once, however often it is asked', async () => {
    const { id } = await importCsv(superadmin, `Email,Name\nana@example.com,Ana\n${superadmin.email},Alex`);

    for (let requestCount = 0; requestCount < 2; requestCount += 1) {
      await requireSuccess(superadmin.client.post(`/admin/imports/${id}/invite`));
      clock.advanceTime(MINUTE_MS);
      await runDueJobs();
    }

    expect(dependencies.mailer.mails.map((mail) => mail.to)).toEqual(['ana@example.com']);
  });
});
