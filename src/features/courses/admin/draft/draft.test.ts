import { initializeI18n } from '@/i18n/i18n';
import { buildAdminCourse } from '../../../../../test/fixtures/admin-courses';
import { buildMedia } from '../../../../../test/fixtures/media';
import {
  buildCourseInput,
  createDraft,
  createLesson,
  createModule,
  createQuestion,
  hasUnsavedChanges,
  type CourseDraft,
  type CourseFields,
  type DraftModule,
} from './draft';
import { moveLesson, removeChoice } from './list-edits';
import { findCourseProblems } from './problems';

beforeAll(initializeI18n);

function buildDraft(changes: Partial<CourseFields> = {}): CourseDraft {
  const draft = createDraft(buildAdminCourse());
  return { ...draft, fields: { ...draft.fields, ...changes } };
}

function buildDraftWithModule(changes: Partial<DraftModule>): CourseDraft {
  return buildDraft({
    modules: [...buildDraft().fields.modules, { ...createModule(), title: 'New', ...changes }],
  });
}

function listMessages({ fields }: CourseDraft, isForPublication = true): string[] {
  return findCourseProblems(fields, isForPublication).map(({ message }) => message);
}

function listLessonIds(modules: DraftModule[]): string[][] {
  return modules.map(({ lessons }) => lessons.map(({ id }) => id));
}

describe('buildCourseInput', () => {
  it('keeps the id of a saved lesson that moved to another module', () => {
    const draft = buildDraft({ modules: moveLesson(buildDraft().fields.modules, 'b', 1) });

    expect(buildCourseInput(draft).modules[1]?.lessons.map(({ id }) => id)).toEqual(['b', 'c']);
  });

  it('sends no id for a new lesson', () => {
    const draft = buildDraftWithModule({ lessons: [createLesson('text')] });

    expect(buildCourseInput(draft).modules[2]?.lessons.map(({ id }) => id)).toEqual([undefined]);
  });

  it('sends no module id for a copy', () => {
    const { modules } = buildCourseInput({ ...buildDraft(), course: null });

    expect(modules.map(({ id }) => id)).toEqual([undefined, undefined]);
  });

  it('sends no quiz for a module without questions', () => {
    expect(buildCourseInput(buildDraft()).modules[1]?.quiz).toBeNull();
  });

  it('clears the due date when its field is blank', () => {
    expect(buildCourseInput(buildDraft({ dueDayCount: ' ' })).dueDayCount).toBeNull();
  });
});

describe('hasUnsavedChanges', () => {
  it('is true after an edit', () => {
    expect(hasUnsavedChanges(buildDraft({ title: 'Other' }))).toBe(true);
  });

  it("ignores a renewed signature in the cover's link", () => {
    const course = buildAdminCourse({ cover: buildMedia() });

    const draft = {
      ...buildDraft({ cover: buildMedia({ url: '/media/picture?signature=second' }) }),
      course,
    };

    expect(hasUnsavedChanges(draft)).toBe(false);
  });
});

describe('moveLesson', () => {
  it.each([
    ['b', -1, [['b', 'a'], ['c']]],
    ['b', 1, [['a'], ['b', 'c']]],
    ['c', -1, [['a', 'b', 'c'], []]],
    ['a', -1, [['a', 'b'], ['c']]],
    ['c', 1, [['a', 'b'], ['c']]],
  ] as const)('moves lesson %s by %i', (lessonId, offset, expectedIds) => {
    expect(listLessonIds(moveLesson(buildDraft().fields.modules, lessonId, offset))).toEqual(expectedIds);
  });

  it('does not move a lesson into a module that has 50', () => {
    const { modules } = buildDraftWithModule({
      lessons: Array.from({ length: 50 }, () => createLesson('text')),
    }).fields;

    expect(listLessonIds(moveLesson(modules, 'c', 1))[1]).toEqual(['c']);
  });
});

describe('removeChoice', () => {
  it.each([
    [0, 0],
    [1, null],
    [2, 1],
  ])('with choice 1 correct, removing choice %i leaves correctIndex %p', (choiceIndex, expectedIndex) => {
    const question = { ...createQuestion(), choices: ['A', 'B', 'C'], correctIndex: 1 };

    expect(removeChoice(question, choiceIndex).correctIndex).toBe(expectedIndex);
  });
});

describe('findCourseProblems', () => {
  it('finds none in a complete course', () => {
    expect(listMessages(buildDraft())).toEqual([]);
  });

  it('requires a lesson for publication', () => {
    expect(listMessages(buildDraft({ modules: [] }))).toEqual(['Add at least one lesson']);
  });

  it.each([
    ['text', 'Write the lesson text'],
    ['image', 'Add the picture'],
    ['video', 'Upload a video or paste a YouTube link'],
  ] as const)('requires the content of a %s lesson', (kind, expectedMessage) => {
    const draft = buildDraftWithModule({ lessons: [{ ...createLesson(kind), title: 'New' }] });

    expect(listMessages(draft)).toEqual([expectedMessage]);
  });

  it.each(['https://example.com/video', 'https://youtu.be/abcdefghijk watch this'])(
    'refuses the video link %s',
    (youtubeUrl) => {
      const lesson = { ...createLesson('video'), title: 'New', youtubeUrl };

      expect(listMessages(buildDraftWithModule({ lessons: [lesson] }))).toEqual([
        "This isn't a link to a YouTube video",
      ]);
    },
  );

  it('lists everything that a blank question lacks', () => {
    expect(listMessages(buildDraftWithModule({ questions: [createQuestion()] }))).toEqual([
      'Write the question',
      'Fill in or remove answer 1',
      'Fill in or remove answer 2',
      'Mark the correct answer',
    ]);
  });

  it('lets an incomplete course be saved as a draft', () => {
    expect(listMessages(buildDraftWithModule({ title: '', questions: [createQuestion()] }), false)).toEqual(
      [],
    );
  });

  it.each([
    [{ title: ' ' }, 'Give the course a title'],
    [{ title: '😀'.repeat(121) }, 'Use at most 120 characters'],
    [{ passScore: '' }, 'Enter a whole number from 0 to 100'],
    [{ passScore: '101' }, 'Enter a whole number from 0 to 100'],
    [{ dueDayCount: '0' }, 'Enter a whole number from 1 to 365'],
  ])('refuses even a draft with %j', (changes, expectedMessage) => {
    expect(listMessages(buildDraft(changes), false)).toEqual([expectedMessage]);
  });

  it('accepts a title of 120 emoji', () => {
    expect(listMessages(buildDraft({ title: '😀'.repeat(120) }))).toEqual([]);
  });
});
