import { randomUUID } from 'expo-crypto';
import type { AdminCourse, CourseInput } from '@/api/admin-courses.api';
import type { Audience } from '@/api/audience.api';
import type { LessonKind } from '@/api/courses.api';
import type { Media } from '@/api/media.api';
import { getAudience } from '@/features/content/audience';

const DEFAULT_PASS_SCORE = 70;

// The `id` of a module, lesson or question is the server's, or a local one until its first save.

export interface DraftLesson {
  id: string;
  title: string;
  kind: LessonKind;
  content: string;
  media: Media | null;
  youtubeUrl: string;
}

export type DraftQuestion = NonNullable<AdminCourse['modules'][number]['quiz']>['questions'][number];

export interface DraftModule {
  id: string;
  title: string;
  lessons: DraftLesson[];
  /** The module has a quiz when this is not empty. */
  questions: DraftQuestion[];
}

/** What the builder edits. Numbers are held as typed. */
export interface CourseFields {
  title: string;
  description: string;
  cover: Media | null;
  audience: Audience;
  passScore: string;
  dueDayCount: string;
  modules: DraftModule[];
}

export interface CourseDraft {
  /** The course's id, or a local one until its first save. */
  id: string;
  /** The server's version that the edits started from. */
  course: AdminCourse | null;
  fields: CourseFields;
}

export function buildCourseFields(course: AdminCourse | null): CourseFields {
  return {
    title: course?.title ?? '',
    description: course?.description ?? '',
    cover: course?.cover ?? null,
    audience: getAudience(course),
    passScore: String(course?.passScore ?? DEFAULT_PASS_SCORE),
    dueDayCount: String(course?.dueDayCount ?? ''),
    modules: (course?.modules ?? []).map(({ id, title, lessons, quiz }) => ({
      id,
      title,
      lessons: lessons.map((lesson) => ({ ...lesson, youtubeUrl: lesson.youtubeUrl ?? '' })),
      questions: quiz?.questions ?? [],
    })),
  };
}

export function createDraft(course: AdminCourse | null): CourseDraft {
  return { id: course?.id ?? randomUUID(), course, fields: buildCourseFields(course) };
}

export function createModule(): DraftModule {
  return { id: randomUUID(), title: '', lessons: [], questions: [] };
}

export function createLesson(kind: LessonKind): DraftLesson {
  return { id: randomUUID(), title: '', kind, content: '', media: null, youtubeUrl: '' };
}

export function createQuestion(): DraftQuestion {
  return { id: randomUUID(), prompt: '', choices: ['', ''], correctIndex: null };
}

export function isBlankLesson({ title, content, media, youtubeUrl }: DraftLesson): boolean {
  return !media && `${title}${content}${youtubeUrl}`.trim() === '';
}

export function isBlankQuestion({ prompt, choices }: DraftQuestion): boolean {
  return [prompt, ...choices].join('').trim() === '';
}

function serializeContent(value: unknown): string {
  // The signed `url` of a file differs between responses.
  return JSON.stringify(value, (key, member) => (key === 'url' ? undefined : member));
}

export function isSameContent<Value>(first: Value, second: Value): boolean {
  return first === second || serializeContent(first) === serializeContent(second);
}

export function hasUnsavedChanges({ course, fields }: CourseDraft): boolean {
  return !isSameContent(fields, buildCourseFields(course));
}

export function listItemIds({ modules }: CourseFields): string[] {
  return modules.flatMap((module) => [module, ...module.lessons, ...module.questions]).map(({ id }) => id);
}

export function buildLessonInput({ title, kind, content, media, youtubeUrl }: DraftLesson) {
  return { title, kind, content, fileId: media?.fileId ?? null, youtubeUrl: youtubeUrl.trim() || null };
}

export function buildQuizInput<Question>(questions: Question[]): { questions: Question[] } | null {
  return questions.length > 0 ? { questions } : null;
}

/** Sends only the ids that `draft.course` has: they keep their progress, and the server refuses any other. */
export function buildCourseInput({ course, fields }: CourseDraft): CourseInput {
  const savedIds = new Set(listItemIds(buildCourseFields(course)));
  const findSavedId = (id: string) => (savedIds.has(id) ? id : undefined);
  return {
    title: fields.title,
    description: fields.description,
    coverFileId: fields.cover?.fileId ?? null,
    ...fields.audience,
    passScore: Number(fields.passScore),
    dueDayCount: fields.dueDayCount.trim() ? Number(fields.dueDayCount) : null,
    modules: fields.modules.map(({ id, title, lessons, questions }) => ({
      id: findSavedId(id),
      title,
      lessons: lessons.map((lesson) => ({ ...buildLessonInput(lesson), id: findSavedId(lesson.id) })),
      quiz: buildQuizInput(questions.map((question) => ({ ...question, id: findSavedId(question.id) }))),
    })),
  };
}
