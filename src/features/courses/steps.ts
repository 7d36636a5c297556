import { t } from 'i18next';
import type { CourseModuleSummary, CourseProgress, LessonKind } from '@/api/courses.api';
import type { IconName } from '@/components/ui/Icon';

/** A lesson or a quiz. */
export type Step = { id: string; title: string; moduleId: string } & (
  { kind: LessonKind } | { kind: 'quiz'; questionCount: number }
);

export const STEP_ICONS: Record<Step['kind'], IconName> = {
  text: 'document-text',
  image: 'image',
  video: 'play',
  quiz: 'help',
};

interface TrackedCourse {
  modules: CourseModuleSummary[];
  progress: CourseProgress;
}

export function listSteps(modules: CourseModuleSummary[]): Step[] {
  return modules.flatMap(({ id: moduleId, lessons, quiz }, index): Step[] => {
    const lessonSteps = lessons.map(({ id, title, kind }) => ({ id, title, kind, moduleId }));
    const title = t('courses.outline.quiz', { number: index + 1 });
    return quiz ? [...lessonSteps, { ...quiz, kind: 'quiz', title, moduleId }] : lessonSteps;
  });
}

export function isStepCompleted(progress: CourseProgress, stepId: string): boolean {
  return (
    progress.completedLessonIds.includes(stepId) ||
    progress.quizScores.some(({ quizId, isPassed }) => quizId === stepId && isPassed)
  );
}

/** Returns the first unfinished step after `currentStepId`, or else the first one that was skipped before it. */
export function findNextStep({ modules, progress }: TrackedCourse, currentStepId?: string): Step | undefined {
  const steps = listSteps(modules);
  const startIndex = steps.findIndex((step) => step.id === currentStepId) + 1;
  return [...steps.slice(startIndex), ...steps.slice(0, startIndex)].find(
    (step) => step.id !== currentStepId && !isStepCompleted(progress, step.id),
  );
}

/** Returns the unfinished course that was worked on last, or else the first one that has not been started. */
export function findCurrentCourse<Course extends TrackedCourse>(courses: Course[]): Course | undefined {
  const getLastActivity = (course: Course) => Date.parse(course.progress.lastActivityAt ?? '') || 0;
  return courses
    .filter((course) => course.progress.status !== 'completed')
    .sort((first, second) => getLastActivity(second) - getLastActivity(first))[0];
}
