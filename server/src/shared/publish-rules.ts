// The app bundles this file for the builder's checklist, so it must have no imports.

export const MIN_CHOICE_COUNT = 2;

export const PUBLISH_BLOCKER_CODES = [
  'no_lesson',
  'module_title_missing',
  'lesson_title_missing',
  'lesson_text_missing',
  'lesson_image_missing',
  'lesson_video_missing',
  'youtube_url_invalid',
  'no_question',
  'prompt_missing',
  'too_few_choices',
  'choice_text_missing',
  'correct_choice_missing',
] as const;

const YOUTUBE_VIDEO_URL_PATTERN =
  /^https?:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:watch\?(?:[^#\s]*&)?v=|(?:embed|shorts|live)\/))[\w-]{11}(?:[?&#/]\S*)?$/i;

export interface PublishBlocker {
  code: (typeof PUBLISH_BLOCKER_CODES)[number];
  /** The field, relative to the value that was checked. */
  path: string;
  /** Set for `choice_text_missing`. */
  choiceIndex?: number;
}

interface Lesson {
  title: string;
  kind: 'text' | 'image' | 'video';
  content: string;
  fileId: string | null;
  youtubeUrl: string | null;
}

interface Question {
  prompt: string;
  choices: string[];
  correctIndex: number | null;
}

interface Module {
  title: string;
  lessons: Lesson[];
  quiz: { questions: Question[] } | null;
}

export function isYoutubeVideoUrl(url: string): boolean {
  return YOUTUBE_VIDEO_URL_PATTERN.test(url);
}

function isBlank(text: string): boolean {
  return text.trim() === '';
}

function reportBlocker(isBlocking: boolean, code: PublishBlocker['code'], path: string): PublishBlocker[] {
  return isBlocking ? [{ code, path }] : [];
}

function prefixPaths(blockers: PublishBlocker[], prefix: string): PublishBlocker[] {
  return blockers.map((blocker) => ({ ...blocker, path: `${prefix}.${blocker.path}` }));
}

export function findLessonBlockers({ title, kind, content, fileId, youtubeUrl }: Lesson): PublishBlocker[] {
  return [
    ...reportBlocker(isBlank(title), 'lesson_title_missing', 'title'),
    ...reportBlocker(kind === 'text' && isBlank(content), 'lesson_text_missing', 'content'),
    ...reportBlocker(kind === 'image' && !fileId, 'lesson_image_missing', 'fileId'),
    ...reportBlocker(kind === 'video' && !fileId && !youtubeUrl, 'lesson_video_missing', 'fileId'),
    ...reportBlocker(
      youtubeUrl !== null && !isYoutubeVideoUrl(youtubeUrl),
      'youtube_url_invalid',
      'youtubeUrl',
    ),
  ];
}

export function findQuestionBlockers({ prompt, choices, correctIndex }: Question): PublishBlocker[] {
  return [
    ...reportBlocker(isBlank(prompt), 'prompt_missing', 'prompt'),
    ...reportBlocker(choices.length < MIN_CHOICE_COUNT, 'too_few_choices', 'choices'),
    ...choices.flatMap((choice, choiceIndex): PublishBlocker[] =>
      isBlank(choice) ? [{ code: 'choice_text_missing', path: `choices.${choiceIndex}`, choiceIndex }] : [],
    ),
    ...reportBlocker(correctIndex === null, 'correct_choice_missing', 'correctIndex'),
  ];
}

/** Checks the module itself, without its lessons and questions. */
export function findModuleBlockers({ title, quiz }: Omit<Module, 'lessons'>): PublishBlocker[] {
  return [
    ...reportBlocker(isBlank(title), 'module_title_missing', 'title'),
    ...reportBlocker(quiz?.questions.length === 0, 'no_question', 'quiz.questions'),
  ];
}

/** Checks the course itself, without the contents of its modules. */
export function findCourseBlockers(modules: { lessons: unknown[] }[]): PublishBlocker[] {
  const hasLesson = modules.some(({ lessons }) => lessons.length > 0);
  return reportBlocker(!hasLesson, 'no_lesson', 'modules');
}

/** Checks a whole course. Each `path` names a field of the request, such as `modules.0.lessons.2.title`. */
export function findPublishBlockers(modules: Module[]): PublishBlocker[] {
  return [
    ...findCourseBlockers(modules),
    ...modules.flatMap((module, moduleIndex) => {
      const lessonBlockers = module.lessons.flatMap((lesson, index) =>
        prefixPaths(findLessonBlockers(lesson), `lessons.${index}`),
      );
      const questionBlockers = (module.quiz?.questions ?? []).flatMap((question, index) =>
        prefixPaths(findQuestionBlockers(question), `quiz.questions.${index}`),
      );
      return prefixPaths(
        [...findModuleBlockers(module), ...lessonBlockers, ...questionBlockers],
        `modules.${moduleIndex}`,
      );
    }),
  ];
}
