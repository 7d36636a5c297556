import { InvalidInputError } from '../../http/errors.ts';
import type { AdminQuestion, PublishBlocker } from './admin-courses.schemas.ts';
import type { StoredLesson, StoredModule } from './modules.repository.ts';
import { isYoutubeVideoUrl } from './youtube.ts';

const MIN_CHOICE_COUNT = 2;
const MAX_REPORTED_BLOCKER_COUNT = 20;

const BLOCKER_MESSAGES: Record<PublishBlocker['code'], string> = {
  no_lesson: 'expected at least 1 lesson',
  module_title_missing: 'must not be empty',
  lesson_title_missing: 'must not be empty',
  lesson_text_missing: 'must not be empty for kind text',
  lesson_image_missing: 'must be set for kind image',
  lesson_video_missing: 'fileId or youtubeUrl must be set for kind video',
  youtube_url_invalid: 'expected the URL of a YouTube video',
  no_question: 'expected at least 1 question',
  prompt_missing: 'must not be empty',
  too_few_choices: `expected at least ${MIN_CHOICE_COUNT} choices`,
  choice_text_missing: 'must not be empty',
  correct_choice_missing: 'must be set',
};

function reportBlocker(isBlocking: boolean, code: PublishBlocker['code'], path: string): PublishBlocker[] {
  return isBlocking ? [{ code, path }] : [];
}

function findLessonBlockers(lesson: StoredLesson, path: string): PublishBlocker[] {
  const { title, kind, content, fileId, youtubeUrl } = lesson;
  return [
    ...reportBlocker(!title, 'lesson_title_missing', `${path}.title`),
    ...reportBlocker(kind === 'text' && !content, 'lesson_text_missing', `${path}.content`),
    ...reportBlocker(kind === 'image' && !fileId, 'lesson_image_missing', `${path}.fileId`),
    ...reportBlocker(kind === 'video' && !fileId && !youtubeUrl, 'lesson_video_missing', `${path}.fileId`),
    ...reportBlocker(
      youtubeUrl !== null && !isYoutubeVideoUrl(youtubeUrl),
      'youtube_url_invalid',
      `${path}.youtubeUrl`,
    ),
  ];
}

function findQuestionBlockers(
  { prompt, choices, correctIndex }: AdminQuestion,
  path: string,
): PublishBlocker[] {
  return [
    ...reportBlocker(!prompt, 'prompt_missing', `${path}.prompt`),
    ...reportBlocker(choices.length < MIN_CHOICE_COUNT, 'too_few_choices', `${path}.choices`),
    ...choices.flatMap((choice, index) =>
      reportBlocker(!choice, 'choice_text_missing', `${path}.choices.${index}`),
    ),
    ...reportBlocker(correctIndex === null, 'correct_choice_missing', `${path}.correctIndex`),
  ];
}

function findModuleBlockers({ title, lessons, quiz }: StoredModule, path: string): PublishBlocker[] {
  return [
    ...reportBlocker(!title, 'module_title_missing', `${path}.title`),
    ...lessons.flatMap((lesson, index) => findLessonBlockers(lesson, `${path}.lessons.${index}`)),
    ...reportBlocker(quiz?.questions.length === 0, 'no_question', `${path}.quiz.questions`),
    ...(quiz?.questions ?? []).flatMap((question, index) =>
      findQuestionBlockers(question, `${path}.quiz.questions.${index}`),
    ),
  ];
}

export function findPublishBlockers(modules: StoredModule[]): PublishBlocker[] {
  const hasLesson = modules.some((module) => module.lessons.length > 0);
  return [
    ...reportBlocker(!hasLesson, 'no_lesson', 'modules'),
    ...modules.flatMap((module, index) => findModuleBlockers(module, `modules.${index}`)),
  ];
}

export function assertPublishable(modules: StoredModule[]): void {
  const blockers = findPublishBlockers(modules).slice(0, MAX_REPORTED_BLOCKER_COUNT);
  if (blockers.length > 0) {
    const fieldErrors = Object.fromEntries(blockers.map(({ code, path }) => [path, BLOCKER_MESSAGES[code]]));
    throw new InvalidInputError(fieldErrors, 'course_incomplete');
  }
}
