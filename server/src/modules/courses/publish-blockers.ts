import { InvalidInputError } from '../../http/errors.ts';
import { findPublishBlockers, MIN_CHOICE_COUNT, type PublishBlocker } from '../../shared/publish-rules.ts';
import type { StoredModule } from './modules.repository.ts';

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

export function assertPublishable(modules: StoredModule[]): void {
  const blockers = findPublishBlockers(modules).slice(0, MAX_REPORTED_BLOCKER_COUNT);
  if (blockers.length > 0) {
    const fieldErrors = Object.fromEntries(blockers.map(({ code, path }) => [path, BLOCKER_MESSAGES[code]]));
    throw new InvalidInputError(fieldErrors, 'course_incomplete');
  }
}
