import { InvalidInputError } from '../../http/errors.ts';
import { createId } from '../../lib/ids.ts';
import { idSchema } from '../../lib/schemas.ts';
import { isYoutubeVideoUrl } from '../../shared/publish-rules.ts';
import type { LessonInput, ModuleInput } from './admin-courses.schemas.ts';
import type { StoredLesson, StoredModule } from './modules.repository.ts';

/** Returns a function that accepts each id of `records` once, and creates an id when none is given. */
function createIdResolver(recordName: string, records: { id: string }[]) {
  const unclaimedIds = new Set(records.map((record) => record.id));
  return (id: string | undefined, path: string): string => {
    if (id !== undefined && !unclaimedIds.delete(id)) {
      throw new InvalidInputError({
        [`${path}.id`]: `${id} is repeated or is not a ${recordName} of this course`,
      });
    }
    return id ?? createId();
  };
}

/** An image or video lesson may name its source in `content`. */
function normalizeLesson(id: string, input: LessonInput): StoredLesson {
  const { title, kind, content = '', fileId = null, youtubeUrl = null } = input;
  const lesson = { id, title, kind, content, fileId, youtubeUrl };
  if (kind === 'text' || fileId || youtubeUrl) {
    return lesson;
  }
  if (kind === 'video' && isYoutubeVideoUrl(content)) {
    return { ...lesson, content: '', youtubeUrl: content };
  }
  return idSchema.safeParse(content).success ? { ...lesson, content: '', fileId: content } : lesson;
}

/** Gives everything in `inputs` an id: the one that it has in `currentModules`, or a new one. */
export function assignModuleIds(inputs: ModuleInput[], currentModules: StoredModule[]): StoredModule[] {
  const resolveModuleId = createIdResolver('module', currentModules);
  const resolveLessonId = createIdResolver(
    'lesson',
    currentModules.flatMap((module) => module.lessons),
  );
  const resolveQuestionId = createIdResolver(
    'question',
    currentModules.flatMap((module) => module.quiz?.questions ?? []),
  );

  return inputs.map(({ id, title, lessons, quiz }, moduleIndex) => {
    const path = `modules.${moduleIndex}`;
    return {
      id: resolveModuleId(id, path),
      title,
      lessons: lessons.map((lesson, index) =>
        normalizeLesson(resolveLessonId(lesson.id, `${path}.lessons.${index}`), lesson),
      ),
      quiz: quiz
        ? {
            // A module has at most one quiz, so the module identifies it.
            id: currentModules.find((module) => module.id === id)?.quiz?.id ?? createId(),
            questions: quiz.questions.map((question, index) => ({
              ...question,
              id: resolveQuestionId(question.id, `${path}.quiz.questions.${index}`),
            })),
          }
        : null,
    };
  });
}
