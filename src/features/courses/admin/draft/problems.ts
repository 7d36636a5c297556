import { t } from 'i18next';
import { LIMITS } from '@/api/limits';
import { joinCaption } from '@/lib/format';
import { countCharacters } from '@/lib/text';
import {
  findCourseBlockers,
  findLessonBlockers,
  findModuleBlockers,
  findQuestionBlockers,
  type PublishBlocker,
} from '@shared/publish-rules';
import {
  buildLessonInput,
  buildQuizInput,
  type CourseFields,
  type DraftLesson,
  type DraftModule,
  type DraftQuestion,
} from './draft';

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

function describeBlocker({ code, path, choiceIndex = 0 }: PublishBlocker): FieldProblem {
  const message = t(`courseAdmin.problems.${code}`, { number: choiceIndex + 1 });
  return { field: path, severity: 'missing', message };
}

function reportInvalid(isInvalid: boolean, field: string, getMessage: () => string): FieldProblem[] {
  return isInvalid ? [{ field, severity: 'invalid', message: getMessage() }] : [];
}

function checkLength(text: string, field: string, limit: number): FieldProblem[] {
  // A text has no more code points than UTF-16 units, so a text within the limit is not counted on every keystroke.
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

export function findModuleProblems({ title, questions }: DraftModule): FieldProblem[] {
  return [
    ...findModuleBlockers({ title, quiz: buildQuizInput(questions) }).map(describeBlocker),
    ...checkLength(title, 'title', LIMITS.titleLength),
  ];
}

export function findLessonProblems(lesson: DraftLesson): FieldProblem[] {
  return [
    ...findLessonBlockers(buildLessonInput(lesson)).map(describeBlocker),
    ...checkLength(lesson.title, 'title', LIMITS.titleLength),
    ...checkLength(lesson.content, 'content', LIMITS.lessonTextLength),
    ...checkLength(lesson.youtubeUrl, 'youtubeUrl', LIMITS.urlLength),
  ];
}

export function findQuestionProblems(question: DraftQuestion): FieldProblem[] {
  return [
    ...findQuestionBlockers(question).map(describeBlocker),
    ...checkLength(question.prompt, 'prompt', LIMITS.questionPromptLength),
    ...question.choices.flatMap((choice, index) =>
      checkLength(choice, `choices.${index}`, LIMITS.titleLength),
    ),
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

/** Runs the server's publish rules on the phone, so that unsaved and offline drafts get their checklist. */
export function findCourseProblems(fields: CourseFields, isForPublication: boolean): CourseProblem[] {
  return [
    ...locateProblems(findDetailProblems(fields), t('courseAdmin.builder.tabs.details'), { kind: 'details' }),
    ...locateProblems(
      findCourseBlockers(fields.modules).map(describeBlocker),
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
