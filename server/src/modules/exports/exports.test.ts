import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, requireSuccess } from '../../../test/client.ts';
import { attemptQuiz, createCourse, createQuizCourse } from '../../../test/factories/courses.ts';
import { exportCsv, importCsv, previewCsv } from '../../../test/factories/imports.ts';
import {
  createAdmin,
  createMember,
  createSuperadmin,
  createTag,
  type TestMember,
} from '../../../test/factories/members.ts';
import { createPost, editPost } from '../../../test/factories/posts.ts';
import { confirmMustRead, createMustRead } from '../../../test/factories/reach.ts';
import { createPendingRedemption } from '../../../test/factories/rewards.ts';
import { clock, dependencies } from '../../../test/test-server.ts';
import { selectRows } from '../../database/sql.ts';
import { createId } from '../../lib/ids.ts';
import { MINUTE_MS } from '../../lib/time.ts';

const ALL_MEMBERS = { kind: 'members', filters: {} };

let superadmin: TestMember;

beforeEach(async () => {
  superadmin = await createSuperadmin({ name: 'Alex', email: 'alex@example.com' });
});

async function exportRecords(source: object): Promise<Record<string, string>[]> {
  return parse(await exportCsv(superadmin, source), { bom: true, columns: true });
}

async function createLink({ client }: TestMember, source: object = ALL_MEMBERS): Promise<string> {
  return (await requireSuccess(client.post('/admin/exports', { source }))).url;
}

describe('member export', () => {
  it('is written with a BOM, CRLF and the requested delimiter', async () => {
    const text = await exportCsv(superadmin, ALL_MEMBERS, ';');

    expect(text).toBe(
      '\uFEFFEmail;Name;Kind;Phone;Birthday;Sector;Region;Job role;Project;Access;Status;Points;Last sign-in\r\n' +
        'alex@example.com;Alex;employee;;;;;;;Super admin;Not invited;0;\r\n',
    );
  });

  it.each(['=SUM(A1)', '+1', '-1', '@x'])('keeps the name %s as text', async (name) => {
    await createMember({ name, kind: 'partner' });

    const records = await exportRecords({ kind: 'members', filters: { kind: 'partner' } });

    expect(records).toMatchObject([{ Name: `'${name}` }]);
  });

  it.each([
    { name: '=SUM(A1)', phone: '+55 11 5555 0100', birthdayDay: 29, birthdayMonth: 2 },
    { name: '\'=Şule "S",  D’Ávila;\n李', phone: '0115550100', birthdayDay: 3, birthdayMonth: 4 },
  ])('imports again with no change for %j', async (profile) => {
    const tags = [await createTag('A|B'), await createTag('-C; D'), await createTag('Driver', 'role')];
    const member = await createMember({ tagIds: tags.map((tag) => tag.id) });
    await requireSuccess(member.client.patch('/me', profile));

    const { preview } = await previewCsv(superadmin, await exportCsv(superadmin, ALL_MEMBERS));

    expect(preview.rowCounts).toEqual({ create: 0, update: 0, unchanged: 2, invalid: 0 });
  });

  it('leaves out a hidden birthday', async () => {
    const member = await createMember({ kind: 'partner' });
    await requireSuccess(
      member.client.patch('/me', { birthdayDay: 14, birthdayMonth: 3, isBirthdayHidden: true }),
    );

    const records = await exportRecords({ kind: 'members', filters: { kind: 'partner' } });

    expect(records).toMatchObject([{ Birthday: '' }]);
  });

  it('holds every member of a list longer than one batch once', async () => {
    const lines = Array.from({ length: 1_000 }, (_, index) => `m${index}@example.com,Who?`);
    await importCsv(superadmin, ['Email,Name', ...lines].join('\n'));

    const records = await exportRecords(ALL_MEMBERS);

    expect([records.length, new Set(records.map((record) => record.Email)).size]).toEqual([1_001, 1_001]);
  });

  it('is recorded in the audit log', async () => {
    await createLink(superadmin);

    const events = await selectRows(dependencies.pool, 'SELECT actor_id, details FROM audit_events');

    expect(events).toEqual([{ actor_id: superadmin.id, details: { action: 'members_exported' } }]);
  });
});

describe('other exports', () => {
  it("writes a course report with each member's state and scores", async () => {
    const { id: tagId } = await createTag('South');
    const member = await createMember({ name: 'Sam', tagIds: [tagId] });
    const { course, quiz } = await createQuizCourse();
    await attemptQuiz(member, quiz, [6]);

    const records = await exportRecords({ kind: 'course_report', courseId: course.id, filters: { tagId } });

    expect(records).toMatchObject([
      { Name: 'Sam', Region: 'South', Status: 'In progress', 'Average quiz score (%)': '60' },
    ]);
  });

  it('lists who has not confirmed a must-read, then who has', async () => {
    const tagIds = [(await createTag('South')).id];
    const post = await createMustRead({ tagIds });
    await confirmMustRead(await createMember({ name: 'Ana', tagIds }), post);
    await createMember({ name: 'Ben', tagIds });

    const records = await exportRecords({ kind: 'confirmations', postId: post.id, filters: {} });

    expect(records).toMatchObject([
      { Name: 'Ben', Confirmed: 'No', 'Confirmed at': '' },
      { Name: 'Ana', Confirmed: 'Yes', 'Confirmed at': '2027-03-10 12:00' },
    ]);
  });

  it('writes redemptions', async () => {
    await createPendingRedemption();

    const records = await exportRecords({ kind: 'redemptions', filters: { status: 'pending' } });

    expect(records).toMatchObject([{ Item: 'Team mug', Points: '80', Status: 'pending', Name: 'Sam Ito' }]);
  });

  it('keeps the redemptions of a deleted account', async () => {
    const { member } = await createPendingRedemption();
    await requireSuccess(member.client.delete('/me'));

    const records = await exportRecords({ kind: 'redemptions', filters: {} });

    expect(records).toMatchObject([{ Item: 'Team mug', Name: 'Former member', Email: '' }]);
  });

  it('offers a template that imports without a problem', async () => {
    const { preview } = await previewCsv(
      superadmin,
      await exportCsv(superadmin, { kind: 'import_template' }),
    );

    expect(preview).toMatchObject({ rowCounts: { create: 2, invalid: 0 }, ignoredHeaders: [] });
  });

  it('refuses the confirmations of a post that is not a must-read', async () => {
    const source = { kind: 'confirmations', postId: (await createPost()).id, filters: {} };

    const response = await superadmin.client.post('/admin/exports', { source });

    expect([response.status, response.body.code]).toEqual([409, 'not_must_read']);
  });

  it('answers 404 for a course that does not exist', async () => {
    const source = { kind: 'course_report', courseId: createId(), filters: {} };

    const response = await superadmin.client.post('/admin/exports', { source });

    expect(response.status).toBe(404);
  });
});

describe('export link', () => {
  it('expires within 15 minutes', async () => {
    const url = await createLink(superadmin);

    clock.advanceTime(15 * MINUTE_MS);

    expect((await createClient().get(url)).body.code).toBe('link_expired');
  });

  it('answers 409 once its post is no longer a must-read', async () => {
    const post = await createMustRead();
    const url = await createLink(superadmin, { kind: 'confirmations', postId: post.id, filters: {} });

    await editPost(post, { isMustRead: false });

    expect((await createClient().get(url)).status).toBe(409);
  });

  it('answers 404 once its course is deleted', async () => {
    const course = await createCourse();
    const url = await createLink(superadmin, { kind: 'course_report', courseId: course.id, filters: {} });

    await requireSuccess(superadmin.client.delete(`/admin/courses/${course.id}`));

    expect((await createClient().get(url)).status).toBe(404);
  });

  it('stops working when its admin is demoted', async () => {
    const admin = await createAdmin();
    const url = await createLink(admin);

    await requireSuccess(superadmin.client.patch(`/admin/users/${admin.id}`, { role: 'member' }));

    expect((await createClient().get(url)).status).toBe(404);
  });
});
