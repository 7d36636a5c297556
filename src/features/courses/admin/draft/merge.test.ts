import type { AdminCourse } from '@/api/admin-courses.api';
import { buildAdminCourse } from '../../../../../test/fixtures/admin-courses';
import { buildLesson } from '../../../../../test/fixtures/courses';
import { buildCourseFields } from './draft';
import { mergeDraft } from './merge';

const [A, B, C, D] = [buildLesson('a'), buildLesson('b'), buildLesson('c'), buildLesson('d')];

/** Each argument is the lessons of one module. */
function buildCourse(...lessonLists: (typeof A)[][]): AdminCourse {
  return buildAdminCourse({
    modules: lessonLists.map((lessons, index) => ({
      id: `module-${index}`,
      title: 'Module',
      lessons,
      quiz: null,
    })),
  });
}

function mergeCourses(base: AdminCourse, local: AdminCourse, remote: AdminCourse) {
  return mergeDraft({ id: base.id, course: base, fields: buildCourseFields(local) }, remote);
}

function mergeLessonTitles(base: AdminCourse, local: AdminCourse, remote: AdminCourse) {
  return mergeCourses(base, local, remote)?.fields.modules.map(({ lessons }) =>
    lessons.map(({ title }) => title),
  );
}

describe('mergeDraft', () => {
  it('keeps edits to different details', () => {
    const draft = mergeCourses(
      buildAdminCourse(),
      buildAdminCourse({ title: 'Local' }),
      buildAdminCourse({ passScore: 90 }),
    );

    expect(draft?.fields).toMatchObject({ title: 'Local', passScore: '90' });
  });

  it("continues from the server's version", () => {
    const draft = mergeCourses(buildAdminCourse(), buildAdminCourse(), buildAdminCourse({ version: 2 }));

    expect(draft?.course?.version).toBe(2);
  });

  it('keeps an added lesson and an edit to its neighbour', () => {
    const titles = mergeLessonTitles(
      buildCourse([A]),
      buildCourse([A, D]),
      buildCourse([{ ...A, title: 'Remote' }]),
    );

    expect(titles).toEqual([['Remote', 'Lesson d']]);
  });

  it('keeps a reordering and the deletion of a lesson in another module', () => {
    const titles = mergeLessonTitles(
      buildCourse([A, B], [C]),
      buildCourse([B, A], [C]),
      buildCourse([A, B], []),
    );

    expect(titles).toEqual([['Lesson b', 'Lesson a'], []]);
  });

  it.each([
    [
      'both edited one lesson',
      buildCourse([{ ...A, title: 'Local' }, B]),
      buildCourse([{ ...A, title: 'Remote' }, B]),
    ],
    [
      'the local draft deleted a lesson that was edited',
      buildCourse([B]),
      buildCourse([{ ...A, title: 'Remote' }, B]),
    ],
    [
      'the local draft edited a lesson that was deleted',
      buildCourse([{ ...A, title: 'Local' }, B]),
      buildCourse([B]),
    ],
    ['the local draft added a lesson to a module that was deleted', buildCourse([A, B, C]), buildCourse()],
    ['both changed the lessons of one module', buildCourse([A, B, C]), buildCourse([A, B, D])],
  ])('returns null when %s', (_description, local, remote) => {
    expect(mergeCourses(buildCourse([A, B]), local, remote)).toBeNull();
  });

  it('returns null when one lesson was moved to two different modules', () => {
    expect(
      mergeCourses(buildCourse([], [A], []), buildCourse([A], [], []), buildCourse([], [], [A])),
    ).toBeNull();
  });
});
