import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import {
  attemptQuiz,
  buildAnswers,
  buildModuleInputs,
  completeLessons,
  createQuizCourse,
  editCourse,
  submitQuiz,
  type TestCourse,
} from '../../../test/factories/courses.ts';
import { createMember } from '../../../test/factories/members.ts';
import { clock, dependencies } from '../../../test/test-server.ts';
import { updateRow } from '../../database/sql.ts';

function editQuestions(course: TestCourse, changes: { choices?: string[]; correctIndex?: number }) {
  const modules = buildModuleInputs(course).map((module) => ({
    ...module,
    quiz: module.quiz && {
      questions: module.quiz.questions.map((question) => ({ ...question, ...changes })),
    },
  }));
  return editCourse(course, { modules });
}

describe('GET /quizzes/:id', () => {
  it('returns the questions and three attempts', async () => {
    const { quiz } = await createQuizCourse(1);
    const member = await createMember();

    const { body } = await member.client.get(`/quizzes/${quiz.id}`);

    expect([body.questions, body.remainingAttemptCount]).toEqual([
      [{ id: quiz.questions[0]?.id, prompt: 'Question 1', choices: ['Correct', 'Incorrect'] }],
      3,
    ]);
  });

  it('returns a response that does not depend on the correct answers', async () => {
    const { course, quiz } = await createQuizCourse();
    const member = await createMember();
    const bodyBeforeEdit = await requireSuccess(member.client.get(`/quizzes/${quiz.id}`));
    await editQuestions(course, { correctIndex: 1 });

    const response = await member.client.get(`/quizzes/${quiz.id}`);

    expect(response.body).toEqual(bodyBeforeEdit);
  });

  it("restores the attempts at the member's midnight", async () => {
    const { quiz } = await createQuizCourse();
    const member = await createMember();
    await updateRow(dependencies.pool, 'users', member.id, { time_zone: 'Asia/Tokyo' });
    await attemptQuiz(member, quiz, [0, 0, 0]);
    clock.setTime('2027-03-10T15:00:00Z');

    const response = await member.client.get(`/quizzes/${quiz.id}`);

    expect(response.body.remainingAttemptCount).toBe(3);
  });
});

describe('POST /quizzes/:id/submit', () => {
  it.each([
    { correctCount: 7, questionCount: 10, score: 70, isPassed: true },
    { correctCount: 6, questionCount: 10, score: 60, isPassed: false },
    { correctCount: 2, questionCount: 3, score: 67, isPassed: false },
    { correctCount: 23, questionCount: 40, score: 58, isPassed: false },
  ])(
    'scores $correctCount of $questionCount as $score',
    async ({ correctCount, questionCount, score, isPassed }) => {
      const { quiz } = await createQuizCourse(questionCount);

      const response = await submitQuiz(await createMember(), quiz, correctCount);

      expect(response.body).toMatchObject({ score, isPassed, remainingAttemptCount: 2, pointsDelta: 0 });
    },
  );

  it('refuses the fourth attempt of the day', async () => {
    const { quiz } = await createQuizCourse();
    const member = await createMember();
    await attemptQuiz(member, quiz, [0, 0, 0]);

    const response = await submitQuiz(member, quiz, 10);

    expect([response.status, response.body.code]).toEqual([409, 'attempt_limit_reached']);
  });

  it('accepts three of five attempts sent at once', async () => {
    const { quiz } = await createQuizCourse();
    const member = await createMember();

    const responses = await Promise.all(Array.from({ length: 5 }, () => submitQuiz(member, quiz, 0)));

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 200, 200, 409, 409]);
  });

  it('counts a retried request as one attempt', async () => {
    const { quiz } = await createQuizCourse();
    const member = await createMember();
    await requireSuccess(submitQuiz(member, quiz, 0).set('Idempotency-Key', 'attempt-1'));

    const response = await submitQuiz(member, quiz, 0).set('Idempotency-Key', 'attempt-1');

    expect(response.body.remainingAttemptCount).toBe(2);
  });

  it('keeps the best score and the pass after a later fail', async () => {
    const { quiz } = await createQuizCourse();
    const member = await createMember();
    await attemptQuiz(member, quiz, [8]);

    const response = await submitQuiz(member, quiz, 2);

    expect(response.body.progress.quizScores).toEqual([
      { quizId: quiz.id, score: 80, attempts: 2, isPassed: true },
    ]);
  });

  it('completes the course only with the passing attempt', async () => {
    const { course, quiz } = await createQuizCourse();
    const member = await createMember();

    const results = [
      await requireSuccess(member.client.post(`/lessons/${course.lessonIds[0]}/complete`)),
      await requireSuccess(submitQuiz(member, quiz, 6)),
      await requireSuccess(submitQuiz(member, quiz, 7)),
    ];

    expect(results.map((result) => [result.progress.status, result.pointsDelta])).toEqual([
      ['in_progress', 5],
      ['in_progress', 0],
      ['completed', 50],
    ]);
  });

  it('awards nothing for a second pass', async () => {
    const { course, quiz } = await createQuizCourse();
    const member = await createMember();
    await completeLessons(member, course.lessonIds);
    await attemptQuiz(member, quiz, [7]);

    const response = await submitQuiz(member, quiz, 10);

    expect(response.body).toMatchObject({ isCertificateNew: false, pointsDelta: 0, pointBalance: 55 });
  });

  type Answers = ReturnType<typeof buildAnswers>;

  it.each([
    ['a missing answer', (answers: Answers) => answers.slice(1)],
    ['a repeated question', (answers: Answers) => [answers[0], answers[0]]],
    ['an extra answer', (answers: Answers) => [...answers, answers[0]]],
    [
      'a choice that does not exist',
      (answers: Answers) => answers.map((answer) => ({ ...answer, choiceIndex: 2 })),
    ],
  ])('refuses %s without using an attempt', async (_, changeAnswers) => {
    const { quiz } = await createQuizCourse(2);
    const { client } = await createMember();

    const response = await client.post(`/quizzes/${quiz.id}/submit`, {
      answers: changeAnswers(buildAnswers(quiz, 2)),
    });

    const { remainingAttemptCount } = await requireSuccess(client.get(`/quizzes/${quiz.id}`));
    expect([response.status, remainingAttemptCount]).toEqual([400, 3]);
  });

  it('refuses answers to choices that have been reordered since', async () => {
    const { course, quiz } = await createQuizCourse();
    const { client } = await createMember();
    const { questionsHash } = await requireSuccess(client.get(`/quizzes/${quiz.id}`));
    await editQuestions(course, { choices: ['Incorrect', 'Correct'], correctIndex: 1 });

    const response = await client.post(`/quizzes/${quiz.id}/submit`, {
      answers: buildAnswers(quiz, 10),
      expectedQuestionsHash: questionsHash,
    });

    expect([response.status, response.body.code]).toEqual([409, 'quiz_changed']);
  });
});
