import { describe, expect, it } from 'vitest';
import {
  attemptQuiz,
  buildLessons,
  buildModule,
  buildModuleInputs,
  completeLessons,
  createCourse,
  createQuizCourse,
  deleteLessons,
  editCourse,
  getCourse,
  type TestCourse,
} from '../../../test/factories/courses.ts';
import { createMember, getPointBalance } from '../../../test/factories/members.ts';
import { runDueJobs } from '../../../test/test-server.ts';
import { presentProgress } from './courses.presenter.ts';

function addLesson(course: TestCourse): Promise<TestCourse> {
  return editCourse(course, {
    modules: [...buildModuleInputs(course), { title: 'Update', lessons: buildLessons(1) }],
  });
}

describe('POST /lessons/:id/complete', () => {
  it('completes a lesson in any order and awards 5 points', async () => {
    const member = await createMember();
    const { lessonIds } = await createCourse();

    const response = await member.client.post(`/lessons/${lessonIds[1]}/complete`);

    expect(response.body).toMatchObject({
      progress: { status: 'in_progress', percent: 50, completedLessonIds: [lessonIds[1]] },
      certificate: null,
      pointsDelta: 5,
      pointBalance: 5,
    });
  });

  it('issues the certificate for the final lesson and awards 50 points instead of 5', async () => {
    const member = await createMember();
    const { lessonIds } = await createCourse();
    await completeLessons(member, lessonIds.slice(0, 1));

    const response = await member.client.post(`/lessons/${lessonIds[1]}/complete`);

    expect(response.body).toMatchObject({
      progress: { status: 'completed', percent: 100 },
      certificate: { code: expect.stringMatching(/^\w{8}$/) },
      isCertificateNew: true,
      pointsDelta: 50,
      pointBalance: 55,
    });
  });

  it('refuses a repeated completion', async () => {
    const member = await createMember();
    const { lessonIds } = await createCourse();
    await completeLessons(member, lessonIds.slice(0, 1));

    const response = await member.client.post(`/lessons/${lessonIds[0]}/complete`);

    expect([response.status, response.body.code]).toEqual([409, 'lesson_already_completed']);
  });

  it('completes the course once when the last lesson is sent 5 times at once', async () => {
    const member = await createMember();
    const { lessonIds } = await createCourse({ modules: [buildModule(1)] });

    await Promise.all(
      Array.from({ length: 5 }, () => member.client.post(`/lessons/${lessonIds[0]}/complete`)),
    );

    const { body } = await member.client.get('/me/performance');
    expect([body.certificates.length, await getPointBalance(member)]).toEqual([1, 50]);
  });

  it('completes the course when its two lessons are sent at once', async () => {
    const member = await createMember();
    const { lessonIds } = await createCourse();

    await Promise.all(lessonIds.map((id) => member.client.post(`/lessons/${id}/complete`)));

    expect(await getPointBalance(member)).toBe(55);
  });

  it('does not accept the id of a quiz', async () => {
    const member = await createMember();
    const { quiz } = await createQuizCourse();

    const response = await member.client.post(`/lessons/${quiz.id}/complete`);

    expect(response.status).toBe(404);
  });
});

describe('progress after an edit', () => {
  it('is 50% after 2 of 3 completed lessons out of 4 are deleted', async () => {
    const member = await createMember();
    const course = await createCourse({ modules: [buildModule(4)] });
    await completeLessons(member, course.lessonIds.slice(0, 3));

    await deleteLessons(course, course.lessonIds.slice(0, 2));

    expect((await getCourse(member, course)).progress.percent).toBe(50);
  });

  it('keeps the completion of a lesson that moves out of a deleted module', async () => {
    const member = await createMember();
    const course = await createCourse();
    await completeLessons(member, course.lessonIds.slice(0, 1));
    const lessons = buildModuleInputs(course).flatMap((module) => module.lessons);

    await editCourse(course, { modules: [{ title: 'New module', lessons }] });

    expect((await getCourse(member, course)).progress.completedLessonIds).toEqual([course.lessonIds[0]]);
  });

  it("completes the course when the member's only unfinished lesson is deleted", async () => {
    const member = await createMember();
    const course = await createCourse();
    await completeLessons(member, course.lessonIds.slice(0, 1));

    await deleteLessons(course, course.lessonIds.slice(1));
    await runDueJobs();

    const { progress } = await getCourse(member, course);
    expect([progress.status, await getPointBalance(member)]).toEqual(['completed', 55]);
  });

  it('completes the course when one lesson is deleted while the other is completed', async () => {
    const member = await createMember();
    const course = await createCourse();

    await Promise.all([
      deleteLessons(course, course.lessonIds.slice(1)),
      completeLessons(member, course.lessonIds.slice(0, 1)),
    ]);
    await runDueJobs();

    expect((await getCourse(member, course)).progress.status).toBe('completed');
  });

  it('completes nobody once the course has become an empty draft', async () => {
    const member = await createMember();
    const course = await createCourse();
    await completeLessons(member, course.lessonIds.slice(0, 1));

    await deleteLessons(course, course.lessonIds.slice(1));
    await editCourse(course, { status: 'draft', modules: [] });
    await runDueJobs();

    expect(await getPointBalance(member)).toBe(5);
  });

  it('counts a best score that reaches a lowered pass score', async () => {
    const member = await createMember();
    const { course, quiz } = await createQuizCourse();
    await completeLessons(member, course.lessonIds);
    await attemptQuiz(member, quiz, [6, 6]);

    await editCourse(course, { passScore: 60 });
    await runDueJobs();

    expect((await getCourse(member, course)).progress.status).toBe('completed');
  });

  it('keeps a pass when the pass score is raised', async () => {
    const member = await createMember();
    const { course, quiz } = await createQuizCourse();
    await attemptQuiz(member, quiz, [7]);

    await editCourse(course, { passScore: 90 });

    expect((await getCourse(member, course)).progress.quizScores).toMatchObject([
      { score: 70, isPassed: true },
    ]);
  });

  it('stays completed when a lesson is added', async () => {
    const member = await createMember();
    const course = await createCourse();
    await completeLessons(member, course.lessonIds);

    await addLesson(course);

    expect((await getCourse(member, course)).progress).toMatchObject({ status: 'completed', percent: 67 });
  });

  it('awards 5 points and keeps the certificate for a lesson added to a completed course', async () => {
    const member = await createMember();
    const course = await createCourse();
    await completeLessons(member, course.lessonIds);
    const { certificate } = await getCourse(member, course);
    const { lessonIds } = await addLesson(course);

    const response = await member.client.post(`/lessons/${lessonIds[2]}/complete`);

    expect(response.body).toMatchObject({
      progress: { percent: 100 },
      certificate,
      isCertificateNew: false,
      pointsDelta: 5,
    });
  });
});

describe('presentProgress', () => {
  it('shows 99% for 299 of 300 steps', () => {
    const completedStepIds = Array.from({ length: 299 }, (_, index) => String(index));

    const progress = presentProgress(
      { completedStepIds, stepCount: 300, quizScores: null, lastActivityAt: null },
      null,
    );

    expect(progress.percent).toBe(99);
  });
});
