import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import {
  attemptQuiz,
  completeLessons,
  createCourse,
  createQuizCourse,
  editCourse,
  getCourse,
} from '../../../test/factories/courses.ts';
import { createAdmin, createMember, createTag } from '../../../test/factories/members.ts';
import { clock, dependencies } from '../../../test/test-server.ts';
import { createContext } from '../../context.ts';
import { updateRow } from '../../database/sql.ts';
import { addPointEntry } from '../points/ledger.service.ts';
import { createCertificateCode } from './certificates.service.ts';

async function createCertifiedMember() {
  const member = await createMember({ name: 'Şule D’Ávila & Conceição' });
  const course = await createCourse({ title: 'Fire safety' });
  await completeLessons(member, course.lessonIds);
  const { certificate } = await getCourse(member, course);
  return { member, course, certificate };
}

describe('createCertificateCode', () => {
  it('returns 8 characters without 0, O, 1, I or L', () => {
    const codes = Array.from({ length: 500 }, createCertificateCode);

    expect(codes.filter((code) => !/^[2-9A-HJKMNP-Z]{8}$/.test(code))).toEqual([]);
  });
});

describe('GET /certificates/:id', () => {
  it('keeps the name and the title of the day of issue', async () => {
    const { member, course, certificate } = await createCertifiedMember();
    await editCourse(course, { title: 'Renamed' });
    await updateRow(dependencies.pool, 'users', member.id, { name: 'Renamed' });

    const response = await member.client.get(`/certificates/${certificate.id}`);

    expect(response.body).toMatchObject({
      recipientName: 'Şule D’Ávila & Conceição',
      courseTitle: 'Fire safety',
      companyName: 'Example Ltd',
      issuedAt: '2027-03-10T12:00:00.000Z',
    });
  });

  it('outlives its course', async () => {
    const { member, course, certificate } = await createCertifiedMember();
    await requireSuccess((await createAdmin()).client.delete(`/admin/courses/${course.id}`));

    const response = await member.client.get(`/certificates/${certificate.id}`);

    expect(response.body).toEqual({ ...certificate, courseId: null });
  });

  it('stays with a member who has left the audience', async () => {
    const { member, course, certificate } = await createCertifiedMember();
    await editCourse(course, { tagIds: [(await createTag('North')).id] });

    const response = await member.client.get(`/certificates/${certificate.id}`);

    expect(response.body).toEqual(certificate);
  });

  it("answers 404 for another member's certificate", async () => {
    const { certificate } = await createCertifiedMember();

    const response = await (await createMember()).client.get(`/certificates/${certificate.id}`);

    expect(response.status).toBe(404);
  });
});

describe('GET /admin/certificates/:code', () => {
  it('finds a code typed in lower case with a space', async () => {
    const { certificate } = await createCertifiedMember();
    const typedCode = `${certificate.code.slice(0, 4)} ${certificate.code.slice(4)}`.toLowerCase();

    const response = await (
      await createAdmin()
    ).client.get(`/admin/certificates/${encodeURIComponent(typedCode)}`);

    expect(response.body).toEqual(certificate);
  });

  it.each(['00000000', 'short', 'ÇÇÇÇÇÇÇÇ'])('answers 404 for the code %s', async (code) => {
    const response = await (
      await createAdmin()
    ).client.get(`/admin/certificates/${encodeURIComponent(code)}`);

    expect(response.status).toBe(404);
  });
});

describe('GET /me/performance', () => {
  it('has no average before the first quiz', async () => {
    const response = await (await createMember()).client.get('/me/performance');

    expect(response.body).toMatchObject({ completedCourseCount: 0, quizCount: 0, averageQuizScore: null });
  });

  it('averages the best score of each quiz', async () => {
    const member = await createMember();
    await attemptQuiz(member, (await createQuizCourse()).quiz, [2, 9, 4]);
    await attemptQuiz(member, (await createQuizCourse()).quiz, [6]);

    const response = await member.client.get('/me/performance');

    expect(response.body).toMatchObject({ quizCount: 2, averageQuizScore: 75 });
  });

  it('counts a completed course that has been archived', async () => {
    const { member, course, certificate } = await createCertifiedMember();
    await editCourse(course, { status: 'archived' });
    await createCourse();

    const response = await member.client.get('/me/performance');

    expect(response.body).toMatchObject({
      completedCourseCount: 1,
      courseCount: 2,
      certificates: [certificate],
    });
  });

  it('sums the points of the last six months without redemptions', async () => {
    const { member } = await createCertifiedMember();
    const redemption = {
      userId: member.id,
      reason: 'redemption',
      refId: null,
      amount: -20,
      description: null,
    } as const;
    await addPointEntry(createContext(dependencies), redemption);
    clock.setTime('2027-05-31T12:00:00Z');

    const response = await member.client.get('/me/performance');

    expect(response.body.pointsByMonth).toEqual([
      { month: '2026-12', points: 0 },
      { month: '2027-01', points: 0 },
      { month: '2027-02', points: 0 },
      { month: '2027-03', points: 55 },
      { month: '2027-04', points: 0 },
      { month: '2027-05', points: 0 },
    ]);
  });
});
