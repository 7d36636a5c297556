import type { Context } from '../../context.ts';
import { presentMedia } from '../media/media.presenter.ts';
import type { CourseModule, Lesson, Progress } from './courses.schemas.ts';
import type { LessonRow, MemberModuleRow } from './modules.repository.ts';
import type { EnrollmentRow } from './progress.repository.ts';

export function presentLesson(context: Context, row: LessonRow): Lesson {
  return { ...row, media: row.media && presentMedia(context, row.media) };
}

export function presentModule(context: Context, row: MemberModuleRow, order: number): CourseModule {
  const lessons = row.lessons.map((lessonRow, index) => {
    const lesson = presentLesson(context, lessonRow);
    return { ...lesson, moduleId: row.id, order: index, mediaUrl: lesson.media?.url ?? lesson.youtubeUrl };
  });
  return { ...row, order, lessons };
}

/** Rounding never shows 100 while a step is left. */
function computePercent(completedStepCount: number, stepCount: number): number {
  if (completedStepCount === 0) {
    return 0;
  }
  const percent = Math.round((100 * completedStepCount) / stepCount);
  return completedStepCount < stepCount ? Math.min(percent, 99) : percent;
}

/** `completedAt` is the certificate's date. A certified course stays completed when it gains a step. */
export function presentProgress(row: EnrollmentRow, completedAt: Date | null): Progress {
  const completedStepIds = row.completedStepIds ?? [];
  const quizScores = (row.quizScores ?? []).map((quizScore) => ({
    ...quizScore,
    isPassed: completedStepIds.includes(quizScore.quizId),
  }));
  const unfinishedStatus = row.lastActivityAt ? 'in_progress' : 'not_started';
  return {
    status: completedAt ? 'completed' : unfinishedStatus,
    percent: computePercent(completedStepIds.length, row.stepCount),
    completedStepCount: completedStepIds.length,
    stepCount: row.stepCount,
    completedLessonIds: completedStepIds.filter((id) => !quizScores.some(({ quizId }) => quizId === id)),
    quizScores,
    lastActivityAt: row.lastActivityAt,
    completedAt,
  };
}
