import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { attemptQuiz, completeLessons, createQuizCourse } from '../../../test/factories/courses.ts';
import { createAdmin, createMember, createTag } from '../../../test/factories/members.ts';
import { clock } from '../../../test/test-server.ts';

/** Creates a course for the tag Logistics with one member in each state, and one member outside its audience. */
async function createReportedCourse() {
  const [logistics, south] = [await createTag('Logistics', 'sector'), await createTag('South')];
  const { course, quiz } = await createQuizCourse(10, { tagIds: [logistics.id], dueDayCount: 7 });
  await createMember({ name: 'Outside', tagIds: [south.id] });
  await createMember({ name: 'Overdue', tagIds: [logistics.id] });
  const completedMember = await createMember({ name: 'Completed?', tagIds: [logistics.id, south.id] });
  await completeLessons(completedMember, course.lessonIds);
  await attemptQuiz(completedMember, quiz, [5, 9]);

  clock.setTime('2027-03-20T12:00:00Z');
  await createMember({ name: 'New hire', tagIds: [logistics.id] });
  await attemptQuiz(await createMember({ name: 'Learning', tagIds: [logistics.id] }), quiz, [4]);
  const { client } = await createAdmin();
  return { client, reportPath: `/admin/courses/${course.id}/report`, southTagId: south.id };
}

describe('GET /admin/courses/:id/report', () => {
  it('counts the audience by state', async () => {
    const { client, reportPath } = await createReportedCourse();

    const response = await client.get(reportPath);

    expect(response.body).toMatchObject({
      memberCount: 4,
      notStartedCount: 1,
      inProgressCount: 1,
      overdueCount: 1,
      completedCount: 1,
    });
  });

  it('counts only the audience members who hold the tag', async () => {
    const { client, reportPath, southTagId } = await createReportedCourse();

    const response = await client.get(`${reportPath}?tagId=${southTagId}`);

    expect(response.body).toMatchObject({ memberCount: 1, completedCount: 1 });
  });
});

describe('GET /admin/courses/:id/report/members', () => {
  it('lists the audience by name with states and best scores', async () => {
    const { client, reportPath } = await createReportedCourse();

    const response = await client.get(`${reportPath}/members`);

    expect(response.body.items).toMatchObject([
      { name: 'Completed?', state: 'completed', percent: 100, averageQuizScore: 90 },
      { name: 'Learning', state: 'in_progress', percent: 0, averageQuizScore: 40 },
      { name: 'New hire', state: 'not_started', averageQuizScore: null, dueAt: '2027-03-27T12:00:00.000Z' },
      { name: 'Overdue', state: 'overdue', dueAt: '2027-03-17T12:00:00.000Z' },
    ]);
  });

  it('filters by state', async () => {
    const { client, reportPath } = await createReportedCourse();

    const response = await client.get(`${reportPath}/members?state=overdue`);

    expect(response.body.items).toMatchObject([{ name: 'Overdue' }]);
  });

  it('continues after a name that contains a question mark', async () => {
    const { client, reportPath } = await createReportedCourse();
    const { nextCursor } = await requireSuccess(client.get(`${reportPath}/members?limit=1`));

    const response = await client.get(`${reportPath}/members?limit=1&cursor=${nextCursor}`);

    expect(response.body.items).toMatchObject([{ name: 'Learning' }]);
  });
});
