import { callApi, createSession } from '../support/api';
import { chooseCourseAction, getTextbox, openCourseList } from '../support/course-builder';
import { capturePagingStates } from '../support/paging-states';
import { captureScreen, captureStates } from '../support/screenshots';
import { expect, getButton, getText, test } from '../support/test';

const SAFETY_TITLE = 'Warehouse safety essentials';

test('report', async ({ page }) => {
  await openCourseList(page, await createSession('alex'));
  await chooseCourseAction(page, SAFETY_TITLE, 'Course report');
  await expect(getText(page, 'Alex Rivera')).toBeVisible();
  await captureScreen(page, 'course-report/report');
  await page.getByRole('radio', { name: 'Finished' }).click();
  await captureScreen(page, 'course-report/report-finished');
  await getText(page, /Score \d+%/)
    .first()
    .click();
  await captureScreen(page, 'course-report/report-member');

  await openCourseList(page, await createSession('alex'));
  await chooseCourseAction(page, 'Fire safety and evacuation', 'Course report');
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await captureScreen(page, 'course-report/report-overdue');
  await page.getByRole('button', { name: 'Filter by tag:' }).click();
  await captureScreen(page, 'course-report/report-tags');
  await page.getByRole('checkbox', { name: 'Region South' }).click();
  await page.getByRole('radio', { name: 'In progress' }).click();
  await captureScreen(page, 'course-report/report-no-match');
});

test('next page and end of the report', async ({ page }) => {
  await capturePagingStates(page, {
    name: 'course-report/report',
    apiPath: '/admin/courses/\\w+/report/members',
    async openScreen() {
      await openCourseList(page, await createSession('alex'));
      await chooseCourseAction(page, SAFETY_TITLE, 'Course report');
    },
  });
});

test('certificate look-up', async ({ page }) => {
  const { items } = await callApi(await createSession('sam'), 'get', '/courses');
  const [certificate] = items.flatMap((course) => course.certificate ?? []);
  await openCourseList(page, await createSession('alex'));
  await getButton(page, 'Check a certificate').click();
  await captureScreen(page, 'course-report/lookup');
  for (const [name, code] of Object.entries({
    invalid: '7KQ',
    unknown: '7KQ4M2X0',
    found: certificate?.code,
  })) {
    await getTextbox(page, 'Certificate code').fill(code ?? '');
    await getButton(page, 'Look up').click();
    await captureScreen(page, `course-report/lookup-${name}`);
  }
});

test('report states', async ({ page }) => {
  const session = await createSession('alex');
  await captureStates(page, {
    name: 'course-report/report',
    apiPath: '/admin/courses/\\w+/report',
    emptyBody: null,
    async openScreen() {
      await openCourseList(page, session);
      await chooseCourseAction(page, SAFETY_TITLE, 'Course report');
    },
  });
});
