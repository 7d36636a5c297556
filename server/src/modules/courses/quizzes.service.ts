import { hash } from 'node:crypto';
import type { ActorContext } from '../../context.ts';
import { ConflictError, InvalidInputError, requireFound } from '../../http/errors.ts';
import { getLocalDate } from '../../lib/time.ts';
import { getAccount } from '../points/ledger.service.ts';
import type { AdminQuestion } from './admin-courses.schemas.ts';
import { saveCourseActivity, saveStepCompletion } from './progress.repository.ts';
import { completeCourseIfFinished, getCourseState, lockStepProgress } from './progress.service.ts';
import type { Quiz, QuizResult, SubmitQuizInput } from './quizzes.schemas.ts';
import { findVisibleQuiz, insertQuizAttempt, type QuizStepRow } from './steps.repository.ts';

const DAILY_ATTEMPT_LIMIT = 3;

function presentQuiz(id: string, row: QuizStepRow): Quiz {
  const questions = row.questions.map(({ id, prompt, choices }) => ({ id, prompt, choices }));
  return {
    ...row,
    id,
    questions,
    // A hash that covered `correctIndex` would let a member find the answers by trying them.
    questionsHash: hash('sha256', JSON.stringify(questions), 'base64url'),
    remainingAttemptCount: Math.max(DAILY_ATTEMPT_LIMIT - row.todayAttemptCount, 0),
  };
}

export async function getQuiz({ database, actor, now }: ActorContext, id: string): Promise<Quiz> {
  const row = await findVisibleQuiz(database, actor.id, id, getLocalDate(now, actor.timeZone));
  return presentQuiz(id, requireFound(row, 'quiz', id));
}

function assertAttemptAllowed(userId: string, quiz: Quiz, expectedQuestionsHash: string | undefined): void {
  if (quiz.remainingAttemptCount === 0) {
    throw new ConflictError({
      code: 'attempt_limit_reached',
      userMessage: 'No tries left today. Try again tomorrow',
      logMessage: `user ${userId} has used ${DAILY_ATTEMPT_LIMIT} attempts at quiz ${quiz.id} today`,
    });
  }
  if (expectedQuestionsHash !== undefined && expectedQuestionsHash !== quiz.questionsHash) {
    throw new ConflictError({
      code: 'quiz_changed',
      userMessage: 'This quiz has changed. Check your answers and submit again',
      logMessage: `quiz ${quiz.id} has questionsHash ${quiz.questionsHash}, expected ${expectedQuestionsHash}`,
    });
  }
}

/** Requires exactly one valid answer per question. */
function computeScore(questions: AdminQuestion[], answers: SubmitQuizInput['answers']): number {
  if (answers.length !== questions.length) {
    throw new InvalidInputError({ answers: `count is ${answers.length}, expected ${questions.length}` });
  }
  let correctCount = 0;
  for (const { id, choices, correctIndex } of questions) {
    const answer = answers.find(({ questionId }) => questionId === id);
    if (!answer || answer.choiceIndex >= choices.length) {
      throw new InvalidInputError({
        answers: `expected a choiceIndex from 0 to ${choices.length - 1} for question ${id}`,
      });
    }
    correctCount += answer.choiceIndex === correctIndex ? 1 : 0;
  }
  return Math.round((100 * correctCount) / questions.length);
}

export async function submitQuiz(
  context: ActorContext,
  quizId: string,
  input: SubmitQuizInput,
): Promise<QuizResult> {
  const { database, actor, now } = context;
  await lockStepProgress(context, quizId);
  const { localDate, pointBalance } = await getAccount(context, actor.id);
  const row = requireFound(await findVisibleQuiz(database, actor.id, quizId, localDate), 'quiz', quizId);
  const quiz = presentQuiz(quizId, row);
  assertAttemptAllowed(actor.id, quiz, input.expectedQuestionsHash);

  const score = computeScore(row.questions, input.answers);
  const isPassed = score >= quiz.passScore;
  const key = { userId: actor.id, courseId: quiz.courseId };
  await saveCourseActivity(database, key, now);
  await insertQuizAttempt(database, { userId: actor.id, quizId, score, localDate, createdAt: now });
  if (isPassed) {
    await saveStepCompletion(database, key, quizId, now);
  }

  const courseAward = await completeCourseIfFinished(context, key, row.courseTitle);
  return {
    score,
    isPassed,
    remainingAttemptCount: quiz.remainingAttemptCount - 1,
    ...(await getCourseState(context, key)),
    ...(courseAward ?? { pointsDelta: 0, pointBalance }),
    isCertificateNew: courseAward !== undefined,
  };
}
