import path from 'node:path';
import type { Page } from '@playwright/test';
import { callApi, createMember, createSession, createTag, type Session } from '../support/api';
import {
  addLesson,
  chooseCourseAction,
  createDraftCourse,
  getTextbox,
  openBuilder,
  openCourseList,
  selectSegment,
} from '../support/course-builder';
import {
  chooseAudience,
  chooseFiles,
  chooseTag,
  expect,
  getButton,
  getText,
  launchApp,
  openAdminSection,
  openTab,
  test,
} from '../support/test';

const PICTURE_PATH = path.join(__dirname, '../../assets/icon.png');

function getCourse(admin: Session, id: string) {
  return callApi(admin, 'get', '/admin/courses/{id}', { params: { id } });
}

async function uploadPicture(page: Page, buttonName: string): Promise<void> {
  await chooseFiles(page, getButton(page, buttonName), PICTURE_PATH);
  await expect(getButton(page, 'Remove icon.png')).toBeVisible();
}

async function saveDescriptionAsLia(id: string, description: string): Promise<void> {
  await callApi(await createSession('lia'), 'patch', '/admin/courses/{id}', {
    params: { id },
    body: { description },
  });
}

test('an admin builds and publishes a course, and a member finds it', async ({ page }) => {
  const tag = await createTag('Yard');
  const member = await createMember({ tagIds: [tag.id] });
  await openCourseList(page, await createMember({ role: 'admin' }));

  await getButton(page, 'New course').click();
  await uploadPicture(page, 'Add a cover');
  await getTextbox(page, 'Title').fill('Forklift basics');
  await chooseAudience(page, tag.name);
  await getTextbox(page, 'Pass mark (%)').fill('80');
  await getTextbox(page, 'Days to finish (optional)').fill('3');
  await selectSegment(page, 'Content');
  await getButton(page, 'Add module').click();
  await getTextbox(page, 'Title of module 1').fill('Before you drive');

  await addLesson(page, 'Reading', 'Daily checks');
  await getTextbox(page, 'Lesson text').fill('Test the **horn** first.');
  await getButton(page, 'Done').click();
  await addLesson(page, 'Picture', 'The controls');
  await uploadPicture(page, 'Add a picture');
  await getButton(page, 'Done').click();
  await addLesson(page, 'Video', 'A full shift');
  await getTextbox(page, 'YouTube link').fill('https://youtu.be/abcdefghijk');
  await getButton(page, 'Done').click();
  await getButton(page, 'Add a quiz to module 1').click();
  await getTextbox(page, 'Question').fill('What do you test first?');
  await getTextbox(page, 'Answer 1').fill('The radio');
  await getTextbox(page, 'Answer 2').fill('The horn');
  await page.getByRole('radio', { name: 'Answer 2 is correct' }).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish course').click();
  await expect(getText(page, 'Course published')).toBeVisible();
  await expect(getText(page, /Unsaved on this phone/)).toHaveCount(0);

  await launchApp(page, member);
  await openTab(page, 'Learn');
  await getText(page, 'Forklift basics').last().click();
  for (const text of ['3 lessons', 'Pass mark 80%', 'Due in 3 days', 'The controls', 'A full shift']) {
    await expect(getText(page, text)).toBeVisible();
  }
  await getButton(page, 'Start course').click();
  await expect(getText(page, 'Test the horn first.')).toBeVisible();
});

test('a new course survives the app being closed in the middle of a lesson', async ({ page }) => {
  await openCourseList(page, await createSession('lia'));
  await getButton(page, 'New course').click();
  await getTextbox(page, 'Title').fill('Half done');
  await selectSegment(page, 'Content');
  await getButton(page, 'Add module').click();
  await addLesson(page, 'Reading', 'First steps');
  await getTextbox(page, 'Lesson text').fill('Typed on the bus');
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const responses = await (await caches.open('crewglow-preview')).matchAll();
        return (await Promise.all(responses.map((response) => response.text()))).join();
      }),
    )
    .toContain('Typed on the bus');

  await page.goto('/');

  await openAdminSection(page, 'Courses');
  await getText(page, 'Half done').click();
  await selectSegment(page, 'Content');
  await getText(page, 'First steps').click();
  await expect(getTextbox(page, 'Lesson text')).toHaveValue('Typed on the bus');
});

test('a blocker leads to the field that fixes it', async ({ page }) => {
  const { admin, course } = await createDraftCourse({
    modules: [{ title: 'Arrival', lessons: [{ title: 'Chock the wheels', kind: 'text' }] }],
  });
  await openBuilder(page, admin, course.title);

  await getButton(page, 'Publish').click();
  await page.getByRole('dialog').getByText('Write the lesson text').click();
  await getTextbox(page, 'Lesson text').fill('Both sides.');
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish').click();

  await expect(getText(page, 'Ready to publish')).toBeVisible();
});

test('a lesson that is added and left blank does not stay', async ({ page }) => {
  const { admin, course } = await createDraftCourse();
  await openBuilder(page, admin, course.title);
  await selectSegment(page, 'Content');

  await addLesson(page, 'Reading', '');
  await getButton(page, 'Back').click();

  await expect(getText(page, /Saved by Lia/)).toBeVisible();
});

test('typing replaces the sample that a formatting button inserts', async ({ page }) => {
  const { admin, course } = await createDraftCourse();
  await openBuilder(page, admin, course.title);
  await selectSegment(page, 'Content');
  await addLesson(page, 'Reading', 'Signals');
  await getTextbox(page, 'Lesson text').pressSequentially('Always ');

  await getButton(page, 'Bold').click();
  await page.keyboard.type('wait');

  await expect(getTextbox(page, 'Lesson text')).toHaveValue('Always **wait**');
});

test('"Add another" keeps the question and starts the next one', async ({ page }) => {
  const { admin, course } = await createDraftCourse();
  await openBuilder(page, admin, course.title);
  await selectSegment(page, 'Content');
  await getText(page, 'Module 1 quiz').click();
  await getButton(page, 'Add question').click();
  await getTextbox(page, 'Question').fill('Who gives the signal?');

  await getButton(page, 'Add another').click();
  await expect(getText(page, 'Question 3')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getText(page, '2 questions')).toBeVisible();
});

test('reordered lessons keep their ids', async ({ page }) => {
  const { admin, course } = await createDraftCourse();
  const [firstLesson, secondLesson] = course.modules.flatMap(({ lessons }) => lessons);
  await openBuilder(page, admin, course.title);
  await selectSegment(page, 'Content');

  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move Lower the ramp up').click();
  await getButton(page, 'Save draft').click();

  await expect(getText(page, 'Draft saved')).toBeVisible();
  expect((await getCourse(admin, course.id)).modules[0]?.lessons).toEqual([secondLesson, firstLesson]);
});

test('a deleted lesson leaves the saved course', async ({ page }) => {
  const { admin, course } = await createDraftCourse();
  await openBuilder(page, admin, course.title);
  await selectSegment(page, 'Content');

  await getText(page, 'Lower the ramp').click();
  await getButton(page, 'Delete lesson').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Save draft').click();

  await expect(getText(page, 'Draft saved')).toBeVisible();
  expect((await getCourse(admin, course.id)).modules[0]?.lessons).toMatchObject([
    { title: 'Chock the wheels' },
  ]);
});

test('the second admin to save is told and overwrites nothing', async ({ page }) => {
  const { admin, course } = await createDraftCourse();
  await openBuilder(page, admin, course.title);
  await getTextbox(page, 'Description (optional)').fill('Written second');
  await saveDescriptionAsLia(course.id, 'Written first');

  await getButton(page, 'Save draft').click();

  await expect(getText(page, 'Lia Moreno saved first')).toBeVisible();
  expect((await getCourse(admin, course.id)).description).toBe('Written first');
});

test("edits to different parts are combined with the other admin's", async ({ page }) => {
  const { admin, course } = await createDraftCourse();
  await openBuilder(page, admin, course.title);
  await getTextbox(page, 'Pass mark (%)').fill('90');
  await saveDescriptionAsLia(course.id, 'Written first');
  await getButton(page, 'Save draft').click();

  await getText(page, 'Combine both').click();
  await getButton(page, 'Save draft').click();

  await expect(getText(page, 'Draft saved')).toBeVisible();
  expect(await getCourse(admin, course.id)).toMatchObject({ description: 'Written first', passScore: 90 });
});

test('an admin archives a course', async ({ page }) => {
  const { admin, course } = await createDraftCourse({ status: 'published' });
  await openCourseList(page, admin);

  await chooseCourseAction(page, course.title, 'Archive');
  await getButton(page.getByRole('dialog', { name: `Archive “${course.title}”?` }), 'Archive').click();

  await expect(getText(page, 'Course archived')).toBeVisible();
  expect((await getCourse(admin, course.id)).status).toBe('archived');
});

test('an admin deletes a course', async ({ page }) => {
  const { admin, course } = await createDraftCourse();
  await openCourseList(page, admin);

  await chooseCourseAction(page, course.title, 'Delete');
  await getButton(page.getByRole('dialog', { name: `Delete “${course.title}”?` }), 'Delete').click();

  await expect(getText(page, 'Course deleted')).toBeVisible();
  await expect(getCourse(admin, course.id)).rejects.toThrow('returned 404');
});

test('the report narrows its members to a tag', async ({ page }) => {
  const { admin, tag, course } = await createDraftCourse({ status: 'published' });
  const nightTag = await createTag('Night');
  await createMember({ name: 'Dara Day', tagIds: [tag.id] });
  await createMember({ name: 'Nico Night', tagIds: [tag.id, nightTag.id] });
  await openCourseList(page, admin);
  await chooseCourseAction(page, course.title, 'Course report');
  await expect(getText(page, 'Dara Day')).toBeVisible();

  await page.getByRole('button', { name: 'Filter by tag:' }).click();
  await chooseTag(page, nightTag.name);

  await expect(page.getByRole('radio', { name: 'Not started 1' })).toBeVisible();
  await expect(getText(page, 'Nico Night')).toBeVisible();
  await expect(getText(page, 'Dara Day')).toHaveCount(0);
});

test('an admin finds a certificate by its code in lower case', async ({ page }) => {
  const { items } = await callApi(await createSession('sam'), 'get', '/courses');
  const [certificate] = items.flatMap((course) => course.certificate ?? []);
  await openCourseList(page, await createSession('lia'));

  await getButton(page, 'Check a certificate').click();
  await getTextbox(page, 'Certificate code').fill(` ${certificate?.code.toLowerCase()} `);
  await getButton(page, 'Look up').click();

  await expect(getText(page, 'Sam Ito')).toBeVisible();
});
