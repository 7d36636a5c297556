import { t } from 'i18next';
import { LIMITS } from '@/api/limits';
import type { Schemas } from '@/api/types';
import { joinCaption } from '@/lib/format';
import { countCharacters } from '@/lib/text';
import { findYoutubeVideoId } from '@/lib/youtube';
import type { CourseFields, DraftLesson, DraftModule, DraftQuestion } from './draft';

export const MIN_CHOICE_COUNT = 2;

/** A draft cannot have a quiz without questions, so `no_question` never applies. */
type BlockerCode = Exclude<Schemas['PublishBlocker']['code'], 'no_question'>;

export interface FieldProblem {
  field: string;
  message: string;
  /** `missing` blocks only publication. The server refuses an `invalid` value in a draft too. */
  severity: 'missing' | 'invalid';
}

export type ProblemTarget =
  | { kind: 'details' | 'content' }
  | { kind: 'lesson'; moduleId: string; lessonId: string }
  | { kind: 'question'; moduleId: string; questionId: string };

export interface CourseProblem extends FieldProblem {
  location: string;
  target: ProblemTarget;
}

function reportMissing(
  isMissing: boolean,
  field: string,
  code: BlockerCode,
  number?: number,
): FieldProblem[] {
  return isMissing
    ? [{ field, severity: 'missing', message: t(`courseAdmin.problems.${code}`, { number }) }]
    : [];
}

function reportInvalid(isInvalid: boolean, field: string, getMessage: () => string): FieldProblem[] {
  return isInvalid ? [{ field, severity: 'invalid', message: getMessage() }] : [];
}

function checkLength(text: string, field: string, limit: number): FieldProblem[] {
  // A text has no more code points than UTF-16 units, which spares counting a long lesson on every keystroke.
  const isTooLong = text.length > limit && countCharacters(text) > limit;
  return reportInvalid(isTooLong, field, () => t('forms.tooLong', { limit }));
}

function checkInteger(text: string, field: string, min: number, max: number): FieldProblem[] {
  const isInRange = /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;
  return reportInvalid(!isInRange, field, () => t('forms.integerRange', { min, max }));
}

export function findDetailProblems({ title, description, passScore, dueDayCount }: CourseFields) {
  return [
    ...reportInvalid(!title.trim(), 'title', () => t('courseAdmin.problems.course_title_missing')),
    ...checkLength(title, 'title', LIMITS.titleLength),
    ...checkLength(description, 'description', LIMITS.descriptionLength),
    ...checkInteger(passScore, 'passScore', 0, 100),
    ...(dueDayCount.trim() ? checkInteger(dueDayCount, 'dueDayCount', 1, LIMITS.dueDayCount) : []),
  ];
}

export function findModuleProblems({ title }: DraftModule): FieldProblem[] {
  return [
    ...reportMissing(!title.trim(), 'title', 'module_title_missing'),
    ...checkLength(title, 'title', LIMITS.titleLength),
  ];
}

export function findLessonProblems({ title, kind, content, media, youtubeUrl }: DraftLesson): FieldProblem[] {
  const hasYoutubeUrl = youtubeUrl.trim() !== '';
  return [
    ...reportMissing(!title.trim(), 'title', 'lesson_title_missing'),
    ...checkLength(title, 'title', LIMITS.titleLength),
    ...reportMissing(kind === 'text' && !content.trim(), 'content', 'lesson_text_missing'),
    ...checkLength(content, 'content', LIMITS.lessonTextLength),
    ...reportMissing(kind === 'image' && !media, 'media', 'lesson_image_missing'),
    ...reportMissing(kind === 'video' && !media && !hasYoutubeUrl, 'media', 'lesson_video_missing'),
    ...reportMissing(hasYoutubeUrl && !findYoutubeVideoId(youtubeUrl), 'youtubeUrl', 'youtube_url_invalid'),
    ...checkLength(youtubeUrl, 'youtubeUrl', LIMITS.urlLength),
  ];
}

export function findQuestionProblems({ prompt, choices, correctIndex }: DraftQuestion): FieldProblem[] {
  return [
    ...reportMissing(!prompt.trim(), 'prompt', 'prompt_missing'),
    ...checkLength(prompt, 'prompt', LIMITS.questionPromptLength),
    ...reportMissing(choices.length < MIN_CHOICE_COUNT, 'choices', 'too_few_choices'),
    ...choices.flatMap((choice, index) => [
      ...reportMissing(!choice.trim(), `choices.${index}`, 'choice_text_missing', index + 1),
      ...checkLength(choice, `choices.${index}`, LIMITS.titleLength),
    ]),
    ...reportMissing(correctIndex === null, 'choices', 'correct_choice_missing'),
  ];
}

function locateProblems(problems: FieldProblem[], location: string, target: ProblemTarget): CourseProblem[] {
  return problems.map((problem) => ({ ...problem, location, target }));
}

function findContentProblems(module: DraftModule, moduleIndex: number): CourseProblem[] {
  const moduleName = t('courses.outline.module', { number: moduleIndex + 1 });
  return [
    ...locateProblems(findModuleProblems(module), moduleName, { kind: 'content' }),
    ...module.lessons.flatMap((lesson, index) =>
      locateProblems(
        findLessonProblems(lesson),
        joinCaption([
          moduleName,
          lesson.title.trim() || t('courseAdmin.problems.lessonLocation', { number: index + 1 }),
        ]),
        { kind: 'lesson', moduleId: module.id, lessonId: lesson.id },
      ),
    ),
    ...module.questions.flatMap((question, index) =>
      locateProblems(
        findQuestionProblems(question),
        joinCaption([moduleName, t('courses.quiz.question', { number: index + 1 })]),
        { kind: 'question', moduleId: module.id, questionId: question.id },
      ),
    ),
  ];
}

/** The server applies the same rules. They are checked here too, so that unsaved and offline work gets its list. */
export function findCourseProblems(fields: CourseFields, isForPublication: boolean): CourseProblem[] {
  const hasLesson = fields.modules.some(({ lessons }) => lessons.length > 0);
  return [
    ...locateProblems(findDetailProblems(fields), t('courseAdmin.builder.tabs.details'), { kind: 'details' }),
    ...locateProblems(
      reportMissing(!hasLesson, 'modules', 'no_lesson'),
      t('courseAdmin.builder.tabs.content'),
      { kind: 'content' },
    ),
    ...fields.modules.flatMap(findContentProblems),
  ].filter(({ severity }) => isForPublication || severity === 'invalid');
}

/** Returns the message to show beside `field`. Set `isMissingShown` to false for a form that is still being filled in. */
export function findFieldError(problems: FieldProblem[], field: string, isMissingShown: boolean) {
  return problems.find(
    (problem) => problem.field === field && (isMissingShown || problem.severity === 'invalid'),
  )?.message;
}
