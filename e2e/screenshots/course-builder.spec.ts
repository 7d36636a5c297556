import { callApi, createSession } from '../support/api';
import {
  addLesson,
  chooseCourseAction,
  createDraftCourse,
  getTextbox,
  openBuilder,
  openCourseList,
  selectSegment,
} from '../support/course-builder';
import { captureScreen, captureStates, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, test } from '../support/test';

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

test('report', async ({ page }) => {
  await openCourseList(page, await createSession('alex'));
  await chooseCourseAction(page, SAFETY_TITLE, 'Course report');
  await expect(getText(page, 'Alex Rivera')).toBeVisible();
  await captureScreen(page, 'course-builder/report');
  await page.getByRole('radio', { name: 'Finished' }).click();
  await captureScreen(page, 'course-builder/report-finished');
  await getText(page, /Score \d+%/)
    .first()
    .click();
  await captureScreen(page, 'course-builder/report-member');

  await openCourseList(page, await createSession('alex'));
  await chooseCourseAction(page, 'Fire safety and evacuation', 'Course report');
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await captureScreen(page, 'course-builder/report-overdue');
  await page.getByRole('button', { name: 'Filter by tag:' }).click();
  await captureScreen(page, 'course-builder/report-tags');
  await page.getByRole('checkbox', { name: 'Region South' }).click();
  await page.getByRole('radio', { name: 'In progress' }).click();
  await captureScreen(page, 'course-builder/report-no-match');
});

test('certificate look-up', async ({ page }) => {
  const { items } = await callApi(await createSession('sam'), 'get', '/courses');
  const [certificate] = items.flatMap((course) => course.certificate ?? []);
  await openCourseList(page, await createSession('alex'));
  await getButton(page, 'Check a certificate').click();
  await captureScreen(page, 'course-builder/lookup');
  for (const [name, code] of Object.entries({
    invalid: '7KQ',
    unknown: '7KQ4M2X0',
    found: certificate?.code,
  })) {
    await getTextbox(page, 'Certificate code').fill(code ?? '');
    await getButton(page, 'Look up').click();
    await captureScreen(page, `course-builder/lookup-${name}`);
  }
});

test('publication and a conflict', async ({ page }) => {
  const { admin, course } = await createDraftCourse();
  const params = { id: course.id };
  await openBuilder(page, admin, course.title);
  await getTextbox(page, 'Description (optional)').fill('How to take in a lorry safely.');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'course-builder/publish');
  await callApi(await createSession('lia'), 'patch', '/admin/courses/{id}', {
    params,
    body: { passScore: 80 },
  });
  await getButton(page, 'Publish course').click();
  await expect(getText(page, 'Combine both')).toBeVisible();
  await captureScreen(page, 'course-builder/conflict');
  await callApi(admin, 'delete', '/admin/courses/{id}', { params });
});

test('long text on a small phone', async ({ page }) => {
  const title =
    'Receiving, inspecting and storing temperature-controlled pharmaceutical goods at night and on holidays';
  const lessons = [{ title, kind: 'image' } as const];
  const questions = [{ prompt: title, choices: [title, 'No', ''], correctIndex: 0 }];
  const { admin, course } = await createDraftCourse({
    title,
    modules: [{ title, lessons, quiz: { questions } }],
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await openCourseList(page, admin);
  await captureScreen(page, 'course-builder/small-list');
  await chooseCourseAction(page, title, 'Edit');
  await getTextbox(page, 'Description (optional)').fill(title);
  await selectSegment(page, 'Content');
  await captureScreen(page, 'course-builder/small-content');
  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'course-builder/small-reorder');
  await getButton(page, 'Publish').click();
  await page.getByRole('dialog').getByText('Fill in or remove answer 3').click();
  await captureScreen(page, 'course-builder/small-question');
  await callApi(admin, 'delete', '/admin/courses/{id}', { params: { id: course.id } });
});

const STATE_SCREENS = [
  { name: 'list', apiPath: '/admin/courses' },
  { name: 'builder', apiPath: '/admin/courses/\\w+', action: 'Edit', emptyBody: null },
  { name: 'report', apiPath: '/admin/courses/\\w+/report', action: 'Course report', emptyBody: null },
];

for (const { name, action, ...capture } of STATE_SCREENS) {
  test(`course ${name} states`, async ({ page }) => {
    const session = await createSession('alex');
    await captureStates(page, {
      ...capture,
      name: `course-builder/${name}`,
      async openScreen() {
        await openCourseList(page, session);
        if (action) {
          await chooseCourseAction(page, SAFETY_TITLE, action);
        }
      },
    });
  });
}
