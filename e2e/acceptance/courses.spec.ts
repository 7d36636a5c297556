import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { callApi, createSession, type Session } from '../support/api';
import {
  answerQuiz,
  buildTextLesson,
  completeLessons,
  continueLearning,
  createMemberCourse,
  failQuiz,
  getQuiz,
  openCourse,
  openLearnTab,
  pressRow,
  QUIZ_MODULE,
  shareCertificate,
} from '../support/courses';
import { interceptApi } from '../support/screenshots';
import { expect, getButton, getText, openTab, test } from '../support/test';

const TWO_LESSON_MODULES = [
  { title: 'Basics', lessons: [buildTextLesson('Rules'), buildTextLesson('Routes')] },
];
const OFFLINE_NOTE = 'Text and pictures are available offline';

async function getPointBalance(member: Session): Promise<number> {
  return (await callApi(member, 'get', '/me')).pointBalance;
}

async function openQuiz(page: Page, member: Session): Promise<void> {
  await openCourse(page, member, 'Forklift basics');
  await pressRow(page, 'Module 1 quiz');
}

/** Returns everything that the preview has persisted: its key-value store and its files. */
function readStoredText(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const files = await (await caches.open('crewglow-preview')).matchAll();
    return [JSON.stringify(localStorage), ...(await Promise.all(files.map((file) => file.text())))].join(
      '\n',
    );
  });
}

async function relaunchOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await page.goto('/');
  await openTab(page, 'Learn');
}

test('acceptance check 5: 7 of 10 correct answers score 70 and pass', async ({ page }) => {
  const { member } = await createMemberCourse({ passScore: 70, modules: [QUIZ_MODULE] });
  await openQuiz(page, member);

  await answerQuiz(page, 7);
  await getButton(page, 'Submit answers').click();

  await expect(getText(page, '70%')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Passed', exact: true })).toBeVisible();
});

test('acceptance check 6: three failed attempts disable the submit button until tomorrow', async ({
  page,
}) => {
  const { member, course } = await createMemberCourse({ modules: [QUIZ_MODULE] });
  await failQuiz(member, getQuiz(course), 3);

  await openQuiz(page, member);

  await expect(getButton(page, 'Submit answers')).toBeDisabled();
  await expect(getText(page, /Try again tomorrow/)).toBeVisible();
});

test('acceptance check 7: the final lesson issues a certificate and earns 50 points', async ({ page }) => {
  const { member, course } = await createMemberCourse({ modules: TWO_LESSON_MODULES });
  await completeLessons(member, course, 1);
  const initialBalance = await getPointBalance(member);
  await openLearnTab(page, member);

  await continueLearning(page);
  await getButton(page, 'Complete course').click();
  await expect(getText(page, '+50 points')).toBeVisible();
  await getButton(page, 'View certificate').click();

  await expect(getText(page, /^[2-9A-HJKMNP-Z]{8}$/)).toBeVisible();
  expect((await getPointBalance(member)) - initialBalance).toBe(50);
});

test('one button completes a lesson and opens the next, and the list shows the progress', async ({
  page,
}) => {
  const { member } = await createMemberCourse({ modules: TWO_LESSON_MODULES });
  await openCourse(page, member, 'Forklift basics');
  await getButton(page, 'Start course').click();

  await getButton(page, 'Complete and continue').click();
  await expect(page.getByRole('heading', { name: 'Routes' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(getText(page, '1 of 2 steps · Next: Routes')).toBeVisible();
});

test('a quiz whose response is lost keeps its answers and uses one attempt', async ({ page }) => {
  const { member } = await createMemberCourse({ modules: [QUIZ_MODULE] });
  await openQuiz(page, member);
  await answerQuiz(page, 6);
  await interceptApi(page, /submit$/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Submit answers').click();
  await expect(getText(page, /Couldn't reach the server/)).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Submit answers').click();

  await expect(getText(page, '60%')).toBeVisible();
  await expect(getText(page, '2 tries left today')).toBeVisible();
});

test('an opened course shows its text and image after an offline relaunch', async ({ page }) => {
  await openCourse(page, await createSession('sam'), 'Warehouse safety essentials');
  await expect(getText(page, OFFLINE_NOTE)).toBeVisible();

  await relaunchOffline(page);
  await pressRow(page, 'Warehouse safety essentials');
  await pressRow(page, 'Good and bad posture');

  await expect(getText(page, 'the legs do')).toBeVisible();
  const image = getButton(page, 'Good and bad posture').locator('img').last();
  await expect(image).toHaveJSProperty('naturalWidth', 1_200);
});

test('completing a lesson offline is refused', async ({ page }) => {
  const { member } = await createMemberCourse({ modules: TWO_LESSON_MODULES });
  await openCourse(page, member, 'Forklift basics');
  await getButton(page, 'Start course').click();
  await page.context().setOffline(true);

  await getButton(page, 'Complete and continue').click();

  await expect(getText(page, "You're offline")).toBeVisible();
});

test('the offline copy is removed once access is lost', async ({ page }) => {
  const { admin, member } = await createMemberCourse({ modules: TWO_LESSON_MODULES });
  await openCourse(page, member, 'Forklift basics');
  await expect.poll(() => readStoredText(page)).toContain('Read **Routes**');

  await callApi(admin, 'patch', '/admin/users/{id}', {
    params: { id: member.user.id },
    body: { tagIds: [] },
  });
  await page.goto('/');

  await expect.poll(() => readStoredText(page)).not.toContain('Read **Routes**');
});

test('nothing stored on the phone holds correctIndex after a quiz', async ({ page }) => {
  const { member } = await createMemberCourse({ modules: [QUIZ_MODULE] });
  await openQuiz(page, member);

  await answerQuiz(page, 10);
  await getButton(page, 'Submit answers').click();
  await expect.poll(() => readStoredText(page)).toContain('"isPassed":true');

  expect(await readStoredText(page)).not.toContain('correctIndex');
});

test('a certificate is shared as a PNG that is 1,800 pixels wide', async ({ page }) => {
  const { member, course } = await createMemberCourse({ modules: TWO_LESSON_MODULES });
  await completeLessons(member, course);
  await openCourse(page, member, 'Forklift basics');
  await getButton(page, 'View certificate').click();

  const bytes = await readFile(await (await shareCertificate(page)).path());

  // The width is the first field of the IHDR chunk.
  expect([bytes.toString('latin1', 1, 4), bytes.readUInt32BE(16)]).toEqual(['PNG', 1_800]);
});
