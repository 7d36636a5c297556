import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import {
  attemptQuiz,
  buildLessons,
  buildModule,
  buildModuleInputs,
  completeLessons,
  createCourse,
  createQuizCourse,
  editCourse,
  getCourse,
} from '../../../test/factories/courses.ts';
import { uploadImage, uploadVideo } from '../../../test/factories/media.ts';
import { createAdmin, createMember, createTag, getPointBalance } from '../../../test/factories/members.ts';
import { isYoutubeVideoUrl } from '../../shared/publish-rules.ts';

const YOUTUBE_URL = 'https://youtu.be/R1vskiVDwl4';

const INCOMPLETE_MODULES = [
  {
    title: '',
    lessons: [
      { title: '', kind: 'text' as const },
      { title: 'Map', kind: 'image' as const },
      { title: 'Tour', kind: 'video' as const },
      { title: 'Talk', kind: 'video' as const, youtubeUrl: 'https://example.com/video' },
    ],
    quiz: { questions: [{ prompt: '', choices: [''], correctIndex: null }] },
  },
  { title: 'Review', lessons: [], quiz: { questions: [] } },
];

async function postCourse(fields: object) {
  const { client } = await createAdmin();
  return client.post('/admin/courses', { title: 'Safety', ...fields });
}

function postLesson(lesson: object) {
  return postCourse({
    status: 'published',
    modules: [{ title: 'Basics', lessons: [{ title: 'Lesson', ...lesson }] }],
  });
}

describe('POST /admin/courses', () => {
  it('creates a draft with pass score 70 from a title alone', async () => {
    const response = await postCourse({});

    expect([response.status, response.body]).toMatchObject([
      201,
      { status: 'draft', passScore: 70, version: 1 },
    ]);
  });

  it('saves an incomplete draft and lists what blocks its publication', async () => {
    const { publishBlockers } = await createCourse({ status: 'draft', modules: INCOMPLETE_MODULES });

    expect(publishBlockers).toEqual([
      { code: 'module_title_missing', path: 'modules.0.title' },
      { code: 'lesson_title_missing', path: 'modules.0.lessons.0.title' },
      { code: 'lesson_text_missing', path: 'modules.0.lessons.0.content' },
      { code: 'lesson_image_missing', path: 'modules.0.lessons.1.fileId' },
      { code: 'lesson_video_missing', path: 'modules.0.lessons.2.fileId' },
      { code: 'youtube_url_invalid', path: 'modules.0.lessons.3.youtubeUrl' },
      { code: 'prompt_missing', path: 'modules.0.quiz.questions.0.prompt' },
      { code: 'too_few_choices', path: 'modules.0.quiz.questions.0.choices' },
      { code: 'choice_text_missing', path: 'modules.0.quiz.questions.0.choices.0' },
      { code: 'correct_choice_missing', path: 'modules.0.quiz.questions.0.correctIndex' },
      { code: 'no_question', path: 'modules.1.quiz.questions' },
    ]);
  });

  it('refuses to publish a course without a lesson', async () => {
    const response = await postCourse({ status: 'published', modules: [buildModule(0, 3)] });

    expect(response.body).toMatchObject({
      code: 'course_incomplete',
      fieldErrors: { modules: 'expected at least 1 lesson' },
    });
  });

  it.each([
    ['modules', { modules: Array.from({ length: 51 }, () => buildModule(1)) }],
    ['modules.0.lessons', { modules: [buildModule(51)] }],
    ['modules.0.quiz.questions', { modules: [buildModule(1, 101)] }],
    [
      'modules.0.lessons.0.content',
      {
        modules: [
          { title: 'Basics', lessons: [{ title: 'Long', kind: 'text', content: 'x'.repeat(50_001) }] },
        ],
      },
    ],
    [
      'modules.0.quiz.questions.0.correctIndex',
      {
        modules: [
          {
            ...buildModule(1),
            quiz: { questions: [{ prompt: 'Why?', choices: ['A', 'B'], correctIndex: 2 }] },
          },
        ],
      },
    ],
    ['passScore', { passScore: 101 }],
    ['dueDayCount', { dueDayCount: 0 }],
  ])('names %s when it is past its limit', async (path, fields) => {
    const response = await postCourse(fields);

    expect(Object.keys(response.body.fieldErrors)).toEqual([path]);
  });

  it('stores lessons of 50,000 emoji unchanged and in order', async () => {
    const lessons = buildLessons(8).map((lesson) => ({ ...lesson, content: '🦺'.repeat(50_000) }));
    const course = await createCourse({ modules: [{ title: 'Basics', lessons }] });

    const { modules } = await getCourse(await createMember(), course);

    expect(modules[0].lessons).toMatchObject(lessons);
  });

  it('attaches an uploaded video', async () => {
    const { fileId } = await uploadVideo(await createAdmin());

    const response = await postLesson({ kind: 'video', fileId });

    expect(response.body.modules[0].lessons[0].media).toMatchObject({ fileId, kind: 'video' });
  });

  it('refuses an image as the file of a video lesson', async () => {
    const { fileId } = await uploadImage(await createAdmin());

    const response = await postLesson({ kind: 'video', fileId });

    expect(response.body.code).toBe('wrong_file_kind');
  });

  it('takes a lone file id in the content of an image lesson as its source', async () => {
    const { fileId } = await uploadImage(await createAdmin());

    const response = await postLesson({ kind: 'image', content: fileId });

    expect(response.body.modules[0].lessons[0]).toMatchObject({ content: '', media: { fileId } });
  });

  it('takes a lone YouTube link in the content of a video lesson as its source', async () => {
    const response = await postLesson({ kind: 'video', content: YOUTUBE_URL });

    expect(response.body.modules[0].lessons[0]).toMatchObject({ content: '', youtubeUrl: YOUTUBE_URL });
  });
});

describe('PUT /admin/courses/:id', () => {
  it('keeps every id and the details that it does not send', async () => {
    const { fileId } = await uploadImage(await createAdmin());
    const tagIds = [(await createTag('North')).id];
    const { course } = await createQuizCourse(2, {
      tagIds,
      coverFileId: fileId,
      passScore: 80,
      dueDayCount: 7,
    });

    const editedCourse = await editCourse(course, { title: 'Renamed' });

    expect(editedCourse).toEqual({ ...course, title: 'Renamed', version: 2 });
  });

  it('reorders modules and lessons', async () => {
    const course = await createCourse({ modules: [buildModule(2), buildModule(2)] });
    const modules = buildModuleInputs(course).map((module) => ({
      ...module,
      lessons: module.lessons.toReversed(),
    }));

    const { lessonIds } = await editCourse(course, { modules: modules.toReversed() });

    expect(lessonIds).toEqual(course.lessonIds.toReversed());
  });

  it("refuses another course's ids", async () => {
    const [course, otherCourse] = [await createCourse(), await createCourse()];
    const lessons = buildModuleInputs(otherCourse).flatMap((module) => module.lessons);
    const { client } = await createAdmin();

    const response = await client.put(`/admin/courses/${course.id}`, {
      modules: [{ title: 'Basics', lessons }],
    });

    expect(Object.keys(response.body.fieldErrors)).toEqual(['modules.0.lessons.0.id']);
  });

  it('refuses a repeated id', async () => {
    const course = await createCourse();
    const { client } = await createAdmin();

    const response = await client.put(`/admin/courses/${course.id}`, {
      modules: [...buildModuleInputs(course), ...buildModuleInputs(course)],
    });

    expect(Object.keys(response.body.fieldErrors)).toEqual(['modules.1.id']);
  });

  it('refuses an edit that makes a published course incomplete', async () => {
    const course = await createCourse();

    const response = await (await createAdmin()).client.put(`/admin/courses/${course.id}`, { modules: [] });

    expect(response.body.code).toBe('course_incomplete');
  });

  it('saves only one of two edits of the same version', async () => {
    const course = await createCourse();
    const admins = [await createAdmin(), await createAdmin()];

    const responses = await Promise.all(
      admins.map(({ client }) =>
        client.put(`/admin/courses/${course.id}`, { modules: [buildModule(1)], expectedVersion: 1 }),
      ),
    );

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409]);
  });

  it('names the admin who saved first', async () => {
    const course = await createCourse();
    const firstAdmin = await createAdmin({ name: 'Lia Moreno' });
    await requireSuccess(firstAdmin.client.patch(`/admin/courses/${course.id}`, { title: 'First' }));

    const response = await (
      await createAdmin()
    ).client.put(`/admin/courses/${course.id}`, { modules: [], expectedVersion: 1 });

    expect(response.body).toEqual({
      code: 'course_version_conflict',
      message: 'Lia Moreno saved this course after you opened it',
    });
  });
});

describe('PATCH /admin/courses/:id', () => {
  it('refuses to publish an incomplete draft', async () => {
    const course = await createCourse({ status: 'draft', modules: INCOMPLETE_MODULES });

    const response = await (
      await createAdmin()
    ).client.patch(`/admin/courses/${course.id}`, { status: 'published' });

    expect(response.body.code).toBe('course_incomplete');
  });

  it("keeps the members' access to the cover", async () => {
    const admin = await createAdmin();
    const { fileId } = await uploadImage(admin);
    const course = await createCourse({ coverFileId: fileId });

    await requireSuccess(admin.client.patch(`/admin/courses/${course.id}`, { title: 'Renamed' }));

    expect((await (await createMember()).client.get(`/files/${fileId}/link`)).status).toBe(200);
  });
});

describe('GET /admin/courses', () => {
  it('filters by status and counts the parts of each course', async () => {
    await createCourse();
    await createCourse({ status: 'draft', modules: [buildModule(2, 4), buildModule(1)] });

    const response = await (await createAdmin()).client.get('/admin/courses?status=draft');

    expect(response.body.items).toMatchObject([{ moduleCount: 2, lessonCount: 3, quizCount: 1 }]);
  });
});

describe('DELETE /admin/courses/:id', () => {
  it('leaves members their points', async () => {
    const member = await createMember();
    const { course, quiz } = await createQuizCourse();
    await completeLessons(member, course.lessonIds);
    await attemptQuiz(member, quiz, [10]);

    const response = await (await createAdmin()).client.delete(`/admin/courses/${course.id}`);

    expect([response.status, await getPointBalance(member)]).toEqual([204, 55]);
  });
});

describe('isYoutubeVideoUrl', () => {
  it.each([
    ['https://www.youtube.com/watch?v=R1vskiVDwl4&t=30s', true],
    ['https://m.youtube.com/watch?app=desktop&v=R1vskiVDwl4', true],
    ['https://youtu.be/R1vskiVDwl4?si=abc', true],
    ['https://youtube.com/shorts/R1vskiVDwl4', true],
    ['https://www.youtube.com/playlist?list=R1vskiVDwl4', false],
    ['https://youtube.com.example.com/watch?v=R1vskiVDwl4', false],
    ['https://youtu.be/R1vsk', false],
  ])('returns for %s %s', (url, expectedResult) => {
    expect(isYoutubeVideoUrl(url)).toBe(expectedResult);
  });
});
