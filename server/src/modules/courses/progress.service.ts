import { z } from 'zod';
import type { ActorContext, Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ConflictError, requireFound } from '../../http/errors.ts';
import { defineJobType } from '../../jobs/job.ts';
import { idSchema } from '../../lib/schemas.ts';
import { lockUsers } from '../members/members.repository.ts';
import type { PointsChange } from '../points/ledger.schemas.ts';
import { awardActorPoints, awardPoints } from '../points/ledger.service.ts';
import { findCourseCertificate } from './certificates.repository.ts';
import { issueCertificate, presentCertificate } from './certificates.service.ts';
import { presentProgress } from './courses.presenter.ts';
import type { StepResult } from './courses.schemas.ts';
import {
  findStepCourseId,
  getEnrollment,
  isCertificateDue,
  lockCourseForProgress,
  saveCourseActivity,
  saveStepCompletion,
  selectUserIdsDueCertificate,
  type EnrollmentKey,
} from './progress.repository.ts';
import { findVisibleLesson } from './steps.repository.ts';

export const completeFinishedMembersJobType = defineJobType(
  'complete_finished_members',
  z.object({ courseId: idSchema }),
);

/** Takes the locks of a write to the actor's progress. The step is read after it, since an edit may precede it. */
export async function lockStepProgress({ database, actor }: ActorContext, stepId: string): Promise<void> {
  await lockUsers(database, [actor.id]);
  const courseId = await findStepCourseId(database, stepId);
  if (courseId) {
    await lockCourseForProgress(database, courseId);
  }
}

/** Issues the certificate and the course award if no step is left. Otherwise it returns undefined. */
export async function completeCourseIfFinished(
  context: Context,
  key: EnrollmentKey,
  courseTitle: string,
): Promise<PointsChange | undefined> {
  if (!(await isCertificateDue(context.database, key))) {
    return undefined;
  }
  await issueCertificate(context, { ...key, courseTitle });
  return awardPoints(context, {
    userId: key.userId,
    reason: 'course',
    refId: key.courseId,
    description: courseTitle,
  });
}

export async function getCourseState(
  context: Context,
  key: EnrollmentKey,
): Promise<Pick<StepResult, 'progress' | 'certificate'>> {
  const enrollment = await getEnrollment(context.database, key);
  const certificate = await findCourseCertificate(context.database, key.userId, key.courseId);
  return {
    progress: presentProgress(enrollment, certificate?.issuedAt ?? null),
    certificate: certificate ? presentCertificate(context, certificate) : null,
  };
}

export async function completeLesson(context: ActorContext, lessonId: string): Promise<StepResult> {
  const { database, actor, now } = context;
  await lockStepProgress(context, lessonId);
  const lesson = requireFound(await findVisibleLesson(database, actor.id, lessonId), 'lesson', lessonId);
  if (lesson.isCompleted) {
    throw new ConflictError({
      code: 'lesson_already_completed',
      userMessage: 'You have already completed this lesson',
      logMessage: `user ${actor.id} has already completed lesson ${lessonId}`,
    });
  }

  const key = { userId: actor.id, courseId: lesson.courseId };
  await saveCourseActivity(database, key, now);
  await saveStepCompletion(database, key, lessonId, now);
  // The lesson that completes the course earns the course award instead of the lesson award.
  const courseAward = await completeCourseIfFinished(context, key, lesson.courseTitle);
  const pointsChange =
    courseAward ??
    (await awardActorPoints(context, {
      reason: 'lesson',
      refId: lessonId,
      description: lesson.title,
    }));
  return {
    ...(await getCourseState(context, key)),
    ...pointsChange,
    isCertificateNew: courseAward !== undefined,
  };
}

/** Completes the members whom an edit has left with nothing to do, each in a transaction of their own. */
export async function completeFinishedMembers(context: Context, courseId: string): Promise<void> {
  for (const userId of await selectUserIdsDueCertificate(context.database, courseId)) {
    await runTransaction(context, async (transactionContext) => {
      await lockUsers(transactionContext.database, [userId]);
      const course = await lockCourseForProgress(transactionContext.database, courseId);
      // A draft may lack steps that it gets back before its next publication.
      if (course?.status === 'published') {
        await completeCourseIfFinished(transactionContext, { userId, courseId }, course.title);
      }
    });
  }
}
