import { t } from 'i18next';
import { joinCaption } from '@/lib/format';
import type { DraftModule } from './draft/draft';

export function formatStepCounts({ lessonCount, quizCount }: { lessonCount: number; quizCount: number }) {
  return joinCaption([
    t('courses.lessonCount', { count: lessonCount }),
    quizCount > 0 && t('courses.quizCount', { count: quizCount }),
  ]);
}

export function formatModuleContents(modules: DraftModule[]): string {
  return formatStepCounts({
    lessonCount: modules.flatMap(({ lessons }) => lessons).length,
    quizCount: modules.filter(({ questions }) => questions.length > 0).length,
  });
}
