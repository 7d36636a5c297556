import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import {
  attemptQuiz,
  buildModule,
  completeLessons,
  createCourse,
  createQuizCourse,
  getCourse,
  submitQuiz,
} from '../../../test/factories/courses.ts';
import { uploadImage } from '../../../test/factories/media.ts';
import { createAdmin, createMember, createTag } from '../../../test/factories/members.ts';
import { clock } from '../../../test/test-server.ts';

function getTitles(page: { items: { title: string }[] }): string[] {
  return page.items.map((course) => course.title);
}

describe('GET /courses', () => {
  it('orders by due date, then started, new and completed courses', async () => {
    const member = await createMember();
    await createCourse({ title: 'Due soon', dueDayCount: 5 });
    await createCourse({ title: 'Due later', dueDayCount: 20 });
    const startedCourse = await createCourse({ title: 'Started' });
    await createCourse({ title: 'New' });
    const completedCourse = await createCourse({ title: 'Completed', dueDayCount: 1 });
    await completeLessons(member, [...startedCourse.lessonIds.slice(0, 1), ...completedCourse.lessonIds]);

    const response = await member.client.get('/courses');

    expect(getTitles(response.body)).toEqual(['Due soon', 'Due later', 'Started', 'New', 'Completed']);
  });

  it('continues from the cursor', async () => {
    const member = await createMember();
    await createCourse({ title: 'Older' });
    await createCourse({ title: 'Newer' });
    await createCourse({ title: 'Due', dueDayCount: 5 });
    const firstPage = await requireSuccess(member.client.get('/courses?limit=2'));

    const response = await member.client.get(`/courses?limit=2&cursor=${firstPage.nextCursor}`);

    expect([getTitles(response.body), response.body.nextCursor]).toEqual([['Older'], null]);
  });

  it('gives each course its own outline, without lesson content', async () => {
    const member = await createMember();
    await createCourse();
    const { course, quiz } = await createQuizCourse(3);

    const response = await member.client.get('/courses');

    expect(response.body.items[0].modules).toEqual([
      {
        id: course.modules[0]?.id,
        title: 'Basics',
        lessons: [{ id: course.lessonIds[0], title: 'Lesson 1', kind: 'text' }],
        quiz: { id: quiz.id, questionCount: 3 },
      },
    ]);
  });
});

describe('GET /courses/:id', () => {
  it('starts with no progress and no certificate', async () => {
    const course = await getCourse(await createMember(), await createCourse());

    expect(course).toMatchObject({
      progress: { status: 'not_started', percent: 0 },
      certificate: null,
      dueAt: null,
    });
  });

  it('gives modules and lessons their parent and order', async () => {
    const course = await createCourse({ modules: [buildModule(1), buildModule(2)] });

    const { modules } = await getCourse(await createMember(), course);

    const moduleId = course.modules[1]?.id;
    expect(modules[1]).toMatchObject({
      courseId: course.id,
      order: 1,
      lessons: [
        { moduleId, order: 0 },
        { moduleId, order: 1 },
      ],
    });
  });

  it("gives the links of the cover and of a lesson's file", async () => {
    const { fileId, url } = await uploadImage(await createAdmin());
    const modules = [{ title: 'Basics', lessons: [{ title: 'Plan', kind: 'image' as const, fileId }] }];

    const course = await getCourse(
      await createMember(),
      await createCourse({ coverFileId: fileId, modules }),
    );

    expect(course).toMatchObject({ coverUrl: url, modules: [{ lessons: [{ mediaUrl: url }] }] });
  });

  it('omits a module without steps', async () => {
    const course = await createCourse({ modules: [{ title: 'Empty', lessons: [] }, buildModule(1)] });

    const { modules } = await getCourse(await createMember(), course);

    expect(modules).toMatchObject([{ title: 'Basics' }]);
  });

  it("shows only the member's own tags", async () => {
    const [north, south] = [await createTag('North'), await createTag('South')];
    const course = await createCourse({ tagIds: [north.id, south.id] });

    const { tagIds } = await getCourse(await createMember({ tagIds: [south.id] }), course);

    expect(tagIds).toEqual([south.id]);
  });

  it("shows no other member's progress", async () => {
    const { course, quiz } = await createQuizCourse();
    const otherMember = await createMember();
    await completeLessons(otherMember, course.lessonIds);
    await attemptQuiz(otherMember, quiz, [10]);

    const { progress } = await getCourse(await createMember(), course);

    expect(progress).toMatchObject({ status: 'not_started', completedLessonIds: [], quizScores: [] });
  });

  it('counts the due date from publication for an existing member', async () => {
    const member = await createMember();
    clock.setTime('2027-03-15T12:00:00Z');

    const { dueAt } = await getCourse(member, await createCourse({ dueDayCount: 7 }));

    expect(dueAt).toBe('2027-03-22T12:00:00.000Z');
  });

  it('counts the due date from joining for a new hire', async () => {
    const course = await createCourse({ dueDayCount: 7 });
    clock.setTime('2027-06-01T09:00:00Z');

    const { dueAt } = await getCourse(await createMember(), course);

    expect(dueAt).toBe('2027-06-08T09:00:00.000Z');
  });
});

describe('course visibility', () => {
  const HIDDEN_CASES = [
    ['a draft', () => Promise.resolve({ status: 'draft' as const })],
    ['an archived course', () => Promise.resolve({ status: 'archived' as const })],
    ['an employees-only course', () => Promise.resolve({ isEmployeesOnly: true })],
    ['a course with another tag', async () => ({ tagIds: [(await createTag('North')).id] })],
  ] as const;

  it.each(HIDDEN_CASES)('answers 404 on every direct route of %s', async (_, createOptions) => {
    const { course, quiz } = await createQuizCourse(1, await createOptions());
    const partner = await createMember({ kind: 'partner' });

    const responses = await Promise.all([
      partner.client.get(`/courses/${course.id}`),
      partner.client.post(`/lessons/${course.lessonIds[0]}/complete`),
      partner.client.get(`/quizzes/${quiz.id}`),
      submitQuiz(partner, quiz, 1),
    ]);

    expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404]);
  });

  it.each(HIDDEN_CASES)('leaves %s out of lists and counts', async (_, createOptions) => {
    await createCourse(await createOptions());
    const { client } = await createMember({ kind: 'partner' });

    const { items } = await requireSuccess(client.get('/courses'));
    const { courseIds } = await requireSuccess(client.get('/me/course-ids'));
    const { courseCount } = await requireSuccess(client.get('/me/performance'));

    expect([items, courseIds, courseCount]).toEqual([[], [], 0]);
  });

  it("links a lesson's file for the audience only", async () => {
    const north = await createTag('North');
    const { fileId } = await uploadImage(await createAdmin());
    await createCourse({
      tagIds: [north.id],
      modules: [{ title: 'Basics', lessons: [{ title: 'Map', kind: 'image', fileId }] }],
    });
    const members = [await createMember({ tagIds: [north.id] }), await createMember()];

    const responses = await Promise.all(members.map(({ client }) => client.get(`/files/${fileId}/link`)));

    expect(responses.map((response) => response.status)).toEqual([200, 404]);
  });

  it('sends correctIndex in no member response', async () => {
    const { course, quiz } = await createQuizCourse();
    const member = await createMember();

    const bodies = [
      await requireSuccess(member.client.post(`/lessons/${course.lessonIds[0]}/complete`)),
      await requireSuccess(submitQuiz(member, quiz, 3)),
      await requireSuccess(submitQuiz(member, quiz, 10)),
      await requireSuccess(member.client.get('/courses')),
      await requireSuccess(member.client.get(`/courses/${course.id}`)),
      await requireSuccess(member.client.get(`/quizzes/${quiz.id}`)),
      await requireSuccess(member.client.get('/me/performance')),
    ];

    expect(JSON.stringify(bodies)).not.toContain('correctIndex');
  });
});
