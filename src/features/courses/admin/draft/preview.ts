import dayjs from 'dayjs';
import { t } from 'i18next';
import type { Course } from '@/api/courses.api';
import { listSteps } from '../../steps';
import type { CourseDraft, DraftQuestion } from './draft';

export function getQuizPreviewId(moduleId: string): string {
  return `${moduleId}.quiz`;
}

/** Returns the draft as the server would give it to a member who has just received it. */
export function buildPreviewCourse({ id, fields }: CourseDraft): Course {
  const dueDayCount = Number(fields.dueDayCount);
  const dueAt = dayjs().add(dueDayCount, 'day');
  const modules = fields.modules
    .filter(({ lessons, questions }) => lessons.length + questions.length > 0)
    .map((module, moduleIndex) => ({
      id: module.id,
      courseId: id,
      order: moduleIndex,
      title: module.title.trim() || t('courseAdmin.untitledModule'),
      lessons: module.lessons.map((lesson, lessonIndex) => ({
        ...lesson,
        moduleId: module.id,
        order: lessonIndex,
        mediaUrl: lesson.media?.url ?? (lesson.youtubeUrl || null),
        title: lesson.title.trim() || t('courseAdmin.untitledLesson'),
      })),
      quiz:
        module.questions.length > 0
          ? { id: getQuizPreviewId(module.id), questionCount: module.questions.length }
          : null,
    }));

  return {
    id,
    title: fields.title.trim() || t('courseAdmin.untitledCourse'),
    description: fields.description.trim(),
    status: 'published',
    cover: fields.cover,
    coverUrl: fields.cover?.url ?? null,
    passScore: Number(fields.passScore) || 0,
    ...fields.audience,
    publishedAt: null,
    dueAt: dueDayCount > 0 && dueAt.isValid() ? dueAt.toISOString() : null,
    modules,
    certificate: null,
    progress: {
      status: 'not_started',
      percent: 0,
      completedStepCount: 0,
      stepCount: listSteps(modules).length,
      completedLessonIds: [],
      quizScores: [],
      lastActivityAt: null,
      completedAt: null,
    },
  };
}

export function calculateScore(
  questions: DraftQuestion[],
  choiceIndexesById: Record<string, number>,
): number {
  const correctCount = questions.filter(
    ({ id, correctIndex }) => choiceIndexesById[id] === correctIndex,
  ).length;
  return Math.round((correctCount * 100) / questions.length);
}
