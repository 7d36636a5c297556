import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, requireSuccess } from '../../../test/client.ts';
import { findAccount, previewCsv, uploadCsv } from '../../../test/factories/imports.ts';
import {
  createMember,
  createSuperadmin,
  createTag,
  type TestMember,
} from '../../../test/factories/members.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { selectRows } from '../../database/sql.ts';
import { DAY_MS } from '../../lib/time.ts';

let superadmin: TestMember;

beforeEach(async () => {
  superadmin = await createSuperadmin({ email: 'alex@example.com' });
});

describe('import preview', () => {
  it('sorts rows into created, changed, unchanged and invalid', async () => {
    await createMember({ email: 'ben@example.com', name: 'Ben' });
    await createMember({ email: 'cy@example.com', name: 'Cy' });

    const { preview } = await previewCsv(
      superadmin,
      'Email,Name\nana@example.com,Ana\nben@example.com,Benjamin\ncy@example.com,Cy\nnobody,Di',
    );

    expect(preview.rowCounts).toEqual({ create: 1, update: 1, unchanged: 1, invalid: 1 });
  });

  it('does not show the hidden birthday that a row replaces', async () => {
    const member = await createMember({ email: 'ben@example.com' });
    await requireSuccess(
      member.client.patch('/me', { birthdayDay: 14, birthdayMonth: 3, isBirthdayHidden: true }),
    );

    const { rows } = await previewCsv(superadmin, 'Email,Birthday\nben@example.com,20 May');

    expect(rows[0]?.changes.birthday).toEqual({ from: null, to: { day: 20, month: 5 } });
  });

  it('refuses only the row of an overlong cell of emoji', async () => {
    const { rows } = await previewCsv(
      superadmin,
      `Email,Name,Region\nana@example.com,Ana,a${'🙂'.repeat(10_000)}`,
    );

    expect(rows).toMatchObject([{ problems: [{ code: 'long_tag' }] }]);
  });

  it('creates no account', async () => {
    await previewCsv(superadmin, 'Email,Name\nana@example.com,Ana');
    await runDueJobs();

    expect(await findAccount('ana@example.com')).toBeUndefined();
  });

  it('lists each new tag once, ignoring case', async () => {
    await createTag('South');

    const { preview } = await previewCsv(
      superadmin,
      'Email,Name,Region\na@example.com,A,SOUTH | Coast\nb@example.com,B,coast; south',
    );

    expect(preview.newTags).toEqual([{ dimension: 'region', name: 'Coast' }]);
  });

  it('refuses a new member without a name', async () => {
    const { rows } = await previewCsv(superadmin, 'Email\nana@example.com');

    expect(rows).toMatchObject([{ lineNumber: 2, problems: [{ code: 'missing_name' }] }]);
  });

  it('refuses a row with 51 tags', async () => {
    const tagNames = Array.from({ length: 51 }, (_, index) => `P${index}`);

    const { rows } = await previewCsv(
      superadmin,
      `Email,Name,Project\na@example.com,A,${tagNames.join('|')}`,
    );

    expect(rows[0]?.problems).toEqual([{ code: 'too_many_tags' }]);
  });

  it('lists active members who are not in the file, not counting those with a bad row', async () => {
    await createMember({ email: 'ben@example.com' });
    await createMember({ email: 'cy@example.com' });
    const { id } = await previewCsv(superadmin, 'Email,Kind\nalex@example.com,\nben@example.com,intern');

    const response = await superadmin.client.get(`/admin/imports/${id}/missing-members`);

    expect(response.body.items).toMatchObject([{ email: 'cy@example.com' }]);
  });

  it('counts a member who was invited after the upload as missing', async () => {
    const { id } = await previewCsv(superadmin, 'Email\nalex@example.com');
    await createMember({ email: 'cy@example.com' });

    const response = await superadmin.client.get(`/admin/imports/${id}`);

    expect(response.body.preview.missingMemberCount).toBe(1);
  });

  it('stores neither birth years nor unknown columns', async () => {
    await previewCsv(
      superadmin,
      'Email,Name,Birthday,Salary\na@example.com,A,14/03/1987,64250\nb@example.com,B,in 1987,',
    );

    const rows = await selectRows(dependencies.pool, 'SELECT parsed_row, plan FROM member_import_rows');

    expect(JSON.stringify(rows)).not.toMatch(/1987|64250/);
  });

  it('deletes an unconfirmed import after a day', async () => {
    await previewCsv(superadmin, 'Email,Name\nana@example.com,Ana');

    clock.advanceTime(DAY_MS);
    await runDueJobs();

    expect(await selectRows(dependencies.pool, 'SELECT 1 FROM member_import_rows')).toEqual([]);
  });

  it('discards an import', async () => {
    const { id } = await previewCsv(superadmin, 'Email,Name\nana@example.com,Ana');

    await superadmin.client.delete(`/admin/imports/${id}`);

    expect((await superadmin.client.get('/admin/imports')).body.items).toEqual([]);
  });
});

describe('order of day and month', () => {
  const ambiguousFile = 'Email,Name,Birthday\nana@example.com,Ana,03/04/1990';

  it('must be chosen before an ambiguous file is confirmed', async () => {
    const { id } = await previewCsv(superadmin, ambiguousFile);

    const response = await superadmin.client.post(`/admin/imports/${id}/confirm`);

    expect(response.body.code).toBe('import_date_order_required');
  });

  it('is applied to the rows once chosen', async () => {
    const { id } = await previewCsv(superadmin, ambiguousFile);

    await superadmin.client.patch(`/admin/imports/${id}`, { dateOrder: 'month_first' });

    const { body } = await superadmin.client.get(`/admin/imports/${id}/rows`);
    expect(body.items[0].changes.birthday.to).toEqual({ day: 4, month: 3 });
  });

  it('follows from a date that is valid in one order only', async () => {
    const { preview } = await previewCsv(superadmin, `${ambiguousFile}\nben@example.com,Ben,12/25/1990`);

    expect(preview.dateOrder).toBe('month_first');
  });

  it('stays open when the dates disagree', async () => {
    const { preview } = await previewCsv(
      superadmin,
      `${ambiguousFile}\nb@example.com,B,12/25\nc@example.com,C,25/12`,
    );

    expect(preview.dateOrder).toBeNull();
  });

  it.each([
    ['29/02', 'create'],
    ['30/02', 'invalid'],
    ['31/04', 'invalid'],
  ])('gives the birthday %s the outcome %s', async (birthday, outcome) => {
    const { rows } = await previewCsv(superadmin, `Email,Name,Birthday\nana@example.com,Ana,${birthday}`);

    expect(rows[0]?.outcome).toBe(outcome);
  });
});

describe('import upload', () => {
  it.each([
    [{ fileName: 'Staff.XLSX', sizeBytes: 10 }, 'import_spreadsheet'],
    [{ fileName: 'staff.csv', sizeBytes: 20_971_521 }, 'import_too_large'],
  ])('refuses %o before it is sent', async (body, code) => {
    const response = await superadmin.client.post('/admin/imports', body);

    expect(response.body.code).toBe(code);
  });

  it('answers 400 with the cause for a file that is not UTF-8', async () => {
    const response = await uploadCsv(superadmin, Buffer.from('Email,Name\na@example.com,José', 'latin1'));

    expect([response.status, response.body.code]).toEqual([400, 'import_not_utf8']);
  });

  it('accepts one file per link', async () => {
    const { uploadUrl } = await requireSuccess(
      superadmin.client.post('/admin/imports', { fileName: 'a.csv', sizeBytes: 19 }),
    );
    const sendFile = () => createClient().put(uploadUrl).type('text/csv').send('Email\na@example.com');
    await sendFile();

    const response = await sendFile();

    expect(response.status).toBe(409);
  });
});
