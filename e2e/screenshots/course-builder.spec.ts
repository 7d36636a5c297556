import { callApi, createSession } from '../support/api';
import {
  addLesson,
  chooseCourseAction,
  createDraftCourse,
  getTextbox,
  openBuilder,
  openCourseList,
  saveDraftCourse,
  selectSegment,
} from '../support/course-builder';
import { buildTextLesson, deleteCourse } from '../support/courses';
import { captureFailedWrite } from '../support/failed-write';
import { VIDEO_PATH } from '../support/posts';
import { captureScreen, captureStates, fulfillJson, interceptApi, scrollBy } from '../support/screenshots';
import { chooseFiles, expect, getButton, getText, test } from '../support/test';

const SAFETY_TITLE = 'Warehouse safety essentials';

test('admin course list', async ({ page }) => {
  await openCourseList(page, await createSession('alex'));
  await expect(page.getByRole('button', { name: 'Actions for' }).first()).toBeVisible();
  await captureScreen(page, 'course-builder/list');
  await selectSegment(page, 'Live');
  await page.getByRole('button', { name: 'Actions for' }).first().click();
  await captureScreen(page, 'course-builder/list-actions');
});

test('new course', async ({ page }) => {
  await openCourseList(page, await createSession('alex'));
  await getButton(page, 'New course').click();
  await captureScreen(page, 'course-builder/new-details');
  await getTextbox(page, 'Title').fill('Cold chain basics');
  await selectSegment(page, 'Content');
  await captureScreen(page, 'course-builder/new-content');
  await getButton(page, 'Add module').click();
  await captureScreen(page, 'course-builder/new-module');
  await addLesson(page, 'Video', 'Inside the cold room');
  await captureScreen(page, 'course-builder/new-video-lesson');
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Cold chain basics')).toBeVisible();
  await captureScreen(page, 'course-builder/list-unsaved');

  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('• Cold chain basics');
  await captureScreen(page, 'course-builder/sign-out-warning');
});

test('editors of a published course', async ({ page }) => {
  await openBuilder(page, await createSession('alex'), SAFETY_TITLE);
  await captureScreen(page, 'course-builder/details');
  await scrollBy(page, 900);
  await captureScreen(page, 'course-builder/details-end');
  await selectSegment(page, 'Content');
  await captureScreen(page, 'course-builder/content');
  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'course-builder/content-reorder');
  await getButton(page, 'Done').click();

  await getText(page, 'Reading').first().click();
  await captureScreen(page, 'course-builder/lesson-text');
  await selectSegment(page, 'Preview');
  await captureScreen(page, 'course-builder/lesson-markdown-preview');
  await getButton(page, 'Done').click();
  await getText(page, 'Good and bad posture').click();
  await captureScreen(page, 'course-builder/lesson-picture');
  await getButton(page, 'Done').click();
  await getText(page, 'Module 2 quiz').click();
  await captureScreen(page, 'course-builder/quiz');
  await getText(page, /^Answer: /)
    .first()
    .click();
  await captureScreen(page, 'course-builder/question');
});

test('preview as a member', async ({ page }) => {
  await openBuilder(page, await createSession('alex'), SAFETY_TITLE);
  await getButton(page, 'Preview as a member').click();
  await captureScreen(page, 'course-builder/preview');
  await getButton(page, 'Start course').click();
  await captureScreen(page, 'course-builder/preview-lesson');
  await getButton(page, 'Back').click();
  await getText(page, 'Module 1 quiz').click();
  await expect(getText(page, 'Question 1')).toBeVisible();
  for (const question of await page.getByRole('radiogroup').all()) {
    await question.getByRole('radio').first().click();
  }
  await captureScreen(page, 'course-builder/preview-quiz');
});

test('publication blockers', async ({ page }) => {
  await openBuilder(page, await createSession('alex'), 'Handling difficult calls');
  await selectSegment(page, 'Content');
  await captureScreen(page, 'course-builder/content-incomplete');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'course-builder/blockers');
  await page.getByRole('dialog').getByText('Mark the correct answer').click();
  await captureScreen(page, 'course-builder/question-incomplete');
});

test('a save that fails', async ({ page }) => {
  await openBuilder(page, await createSession('alex'), SAFETY_TITLE);
  await getTextbox(page, 'Title').fill('Warehouse safety');
  await captureFailedWrite(page, {
    name: 'course-builder/details',
    apiPath: '/admin/courses/\\w+',
    button: getButton(page, 'Save changes'),
  });
  await expect(getTextbox(page, 'Title')).toHaveValue('Warehouse safety');
});

test('a session that ends with unsaved changes', async ({ page }) => {
  await openBuilder(page, await createSession('alex'), SAFETY_TITLE);
  await getTextbox(page, 'Title').fill('Warehouse safety');
  await interceptApi(page, '/admin/courses/\\w+', (route) =>
    route.request().method() === 'PUT'
      ? fulfillJson(route, { code: 'unauthenticated', message: '' }, 401)
      : route.fallback(),
  );
  await getButton(page, 'Save changes').click();
  await expect(getText(page, /^You were signed out/)).toBeVisible();
  await captureScreen(page, 'course-builder/session-ended');
});

test('an uploaded video lesson', async ({ page }) => {
  const { admin, course } = await createDraftCourse();
  await openBuilder(page, admin, course.title);
  await selectSegment(page, 'Content');
  await addLesson(page, 'Video', 'A full shift');
  await interceptApi(page, /^\/uploads\//, () => undefined);
  await chooseFiles(page, getButton(page, 'Upload a video'), VIDEO_PATH);
  await captureScreen(page, 'course-builder/lesson-video-uploading');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'course-builder/lesson-video-leaving');
  await getButton(page, 'Keep editing').click();
  await page.getByRole('button', { name: /^Cancel.*green-fleet/ }).click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await chooseFiles(page, getButton(page, 'Upload a video'), VIDEO_PATH);
  await expect(getButton(page, 'Remove green-fleet.mp4')).toBeVisible();
  await captureScreen(page, 'course-builder/lesson-video');
  await getButton(page, 'Done').click();
  const { modules } = await saveDraftCourse(page, admin, course.id);

  expect(modules[0]?.lessons[2]).toMatchObject({ title: 'A full shift', media: { kind: 'video' } });
  await deleteCourse(admin, course);
});

test('reordered and deleted modules', async ({ page }) => {
  const modules = ['Arrival', 'Loading', 'Departure'].map((title) => ({
    title,
    lessons: [buildTextLesson(`${title} rules`)],
  }));
  const { admin, course } = await createDraftCourse({ modules });
  await openBuilder(page, admin, course.title);
  await selectSegment(page, 'Content');

  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move Module 3 up').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Delete module 1').click();
  await captureScreen(page, 'course-builder/module-delete');
  await getButton(page, 'Delete').click();
  const savedCourse = await saveDraftCourse(page, admin, course.id);

  expect(savedCourse.modules.map(({ title }) => title)).toEqual(['Departure', 'Loading']);
  await deleteCourse(admin, course);
});

test('reordered and deleted questions', async ({ page }) => {
  const questions = ['Who signals?', 'Who drives?', 'Who locks up?'].map((prompt) => ({
    prompt,
    choices: ['The lead', 'The driver'],
    correctIndex: 0,
  }));
  const { admin, course } = await createDraftCourse({
    modules: [{ title: 'Arrival', lessons: [], quiz: { questions } }],
  });
  await openBuilder(page, admin, course.title);
  await selectSegment(page, 'Content');
  await getText(page, 'Module 1 quiz').click();

  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move Question 2 down').click();
  await captureScreen(page, 'course-builder/quiz-reorder');
  await getButton(page, 'Done').click();
  await getText(page, 'Who signals?').click();
  await getButton(page, 'Delete question').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, '2 questions')).toBeVisible();
  await getButton(page, 'Back').click();
  const { modules } = await saveDraftCourse(page, admin, course.id);

  expect(modules[0]?.quiz?.questions.map(({ prompt }) => prompt)).toEqual(['Who locks up?', 'Who drives?']);
  await deleteCourse(admin, course);
});

test('publication and a conflict', async ({ page }) => {
  const { admin, tag, course } = await createDraftCourse({ tagIds: [] });
  const params = { id: course.id };
  await openBuilder(page, admin, course.title);
  await getTextbox(page, 'Description (optional)').fill('How to take in a lorry safely.');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'course-builder/publish');
  await callApi(await createSession('lia'), 'patch', '/admin/courses/{id}', {
    params,
    body: { passScore: 80 },
  });
  await getButton(page, 'Publish to all').click();
  await expect(getText(page, 'Combine both')).toBeVisible();
  await captureScreen(page, 'course-builder/conflict');
  await deleteCourse(admin, { ...course, tagIds: [tag.id] });
});

test('long names', async ({ page }) => {
  const title =
    'Receiving, inspecting and storing temperature-controlled pharmaceutical goods at night and on holidays';
  const lessons = [{ title, kind: 'image' } as const];
  const questions = [{ prompt: title, choices: [title, 'No', ''], correctIndex: 0 }];
  const { admin, course } = await createDraftCourse({
    title,
    modules: [{ title, lessons, quiz: { questions } }],
  });
  await openCourseList(page, admin);
  await captureScreen(page, 'course-builder/long-names-list');
  await chooseCourseAction(page, title, 'Edit');
  await getTextbox(page, 'Description (optional)').fill(title);
  await selectSegment(page, 'Content');
  await captureScreen(page, 'course-builder/long-names-content');
  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'course-builder/long-names-reorder');
  await getButton(page, 'Publish').click();
  await page.getByRole('dialog').getByText('Fill in or remove answer 3').click();
  await captureScreen(page, 'course-builder/long-names-question');
  await deleteCourse(admin, course);
});

test('course list states', async ({ page }) => {
  const session = await createSession('alex');
  await captureStates(page, {
    name: 'course-builder/list',
    apiPath: '/admin/courses',
    openScreen: () => openCourseList(page, session),
  });
});

test('builder states', async ({ page }) => {
  const session = await createSession('alex');
  await captureStates(page, {
    name: 'course-builder/builder',
    apiPath: '/admin/courses/\\w+',
    emptyBody: null,
    async openScreen() {
      await openCourseList(page, session);
      await chooseCourseAction(page, SAFETY_TITLE, 'Edit');
    },
  });
});
