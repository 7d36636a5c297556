import path from 'node:path';
import { callApi, createMember, createSession, deleteMember } from '../support/api';
import {
  answerQuiz,
  buildTextLesson,
  completeLessons,
  continueLearning,
  createMemberCourse,
  deleteCourse,
  failQuiz,
  getQuiz,
  openCourse,
  openLearnTab,
  pressRow,
  QUIZ_MODULE,
  shareCertificate,
} from '../support/courses';
import { captureFailedWrite } from '../support/failed-write';
import { capturePagingStates } from '../support/paging-states';
import { captureScreen, captureStates, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, openTab, test } from '../support/test';

const SAFETY_COURSE = 'Warehouse safety essentials';
const LONG_TITLE =
  'Handling temperature-controlled pharmaceutical shipments across the northern and coastal distribution network, part two';
const CERTIFICATE_NAMES = {
  short: 'Al Wu',
  accented: 'Şule D’Ávila & Conceição',
  thai: 'สมศักดิ์ ศรีสวัสดิ์วงศ์ไพบูลย์',
  arabic: 'عبد الرحمن بن محمد الهاشمي',
  chinese: '欧阳明月',
  long: 'Maria Alexandra Wilhelmina Conceição de Albuquerque Montgomery-Featherstonehaugh von Hohenzollern-Sigmaringen dos Santos',
};

test('Learn tab and course details', async ({ page }) => {
  await openLearnTab(page, await createSession('sam'));
  await expect(getText(page, 'Your courses')).toBeVisible();
  await captureScreen(page, 'courses/learn');
  await scrollBy(page, 900);
  await captureScreen(page, 'courses/learn-end');

  const titlesByName = { completed: 'Giving useful', overdue: 'Fire safety and', started: SAFETY_COURSE };
  for (const [name, title] of Object.entries(titlesByName)) {
    await pressRow(page, title);
    await expect(getText(page, 'Module 1')).toBeVisible();
    await captureScreen(page, `courses/course-${name}`);
    await getButton(page, 'Back').click();
  }
  await pressRow(page, SAFETY_COURSE);
  await scrollBy(page, 900);
  await captureScreen(page, 'courses/course-outline');
});

test('lessons of each kind', async ({ page }) => {
  const session = await createSession('sam');
  await openLearnTab(page, session);
  await continueLearning(page);
  await expect(getText(page, 'Before you lift')).toBeVisible();
  await captureScreen(page, 'courses/lesson-text');
  await scrollBy(page, 900);
  await captureScreen(page, 'courses/lesson-text-end');

  await getButton(page, 'Course outline').click();
  await pressRow(page, 'Good and bad posture');
  await captureScreen(page, 'courses/lesson-image');
  await getButton(page, 'Zoom in on the picture').click();
  await captureScreen(page, 'courses/lesson-image-viewer');

  await openCourse(page, session, 'Our electric vans');
  await getButton(page, 'Start course').click();
  await captureScreen(page, 'courses/lesson-video');
  await getButton(page, 'Play video').click();
  await captureScreen(page, 'courses/lesson-video-playing');

  await openCourse(page, session, 'Giving useful');
  await pressRow(page, 'Better conversations');
  await captureScreen(page, 'courses/lesson-youtube-completed');
});

test('a lesson whose completion fails', async ({ page }) => {
  await openLearnTab(page, await createSession('sam'));
  await continueLearning(page);
  await captureFailedWrite(page, {
    name: 'courses/lesson',
    apiPath: /\/complete$/,
    button: getButton(page, 'Complete and continue'),
  });
  await expect(getText(page, 'Before you lift')).toBeVisible();
});

test('offline after a relaunch', async ({ page }) => {
  await openCourse(page, await createSession('sam'), SAFETY_COURSE);
  await expect(getText(page, /available offline/)).toBeVisible();
  await page.context().setOffline(true);
  await page.goto('/');
  await openTab(page, 'Learn');
  await captureScreen(page, 'courses/offline-copy-learn');

  await pressRow(page, SAFETY_COURSE);
  await captureScreen(page, 'courses/offline-copy-course');
  await pressRow(page, 'Good and bad posture');
  await getButton(page, 'Complete and continue').click();
  await captureScreen(page, 'courses/offline-copy-lesson');
});

test('quiz', async ({ page }) => {
  const session = await createSession('sam');
  await openCourse(page, session, SAFETY_COURSE);
  await pressRow(page, 'Module 2 quiz');
  await page.getByRole('radio', { name: 'Get a trolley' }).click();
  await captureScreen(page, 'courses/quiz');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'courses/quiz-discard');
  await getButton(page, 'Stay').click();
  for (const question of await page.getByRole('radiogroup').all()) {
    await question.getByRole('radio').first().click();
  }
  await captureFailedWrite(page, {
    name: 'courses/quiz',
    apiPath: /\/submit$/,
    button: getButton(page, 'Submit answers'),
  });

  await openCourse(page, session, 'Protecting customer data');
  await pressRow(page, 'Module 1 quiz');
  await expect(getButton(page, 'Submit answers')).toBeDisabled();
  await captureScreen(page, 'courses/quiz-no-tries');
});

test('quiz results and celebration', async ({ page }) => {
  const { admin, member, course } = await createMemberCourse({ modules: [QUIZ_MODULE] });
  await completeLessons(member, course);
  await failQuiz(member, getQuiz(course), 1);
  await openCourse(page, member, course.title);
  await getButton(page, 'Continue').click();

  await answerQuiz(page, 5);
  await getButton(page, 'Submit answers').click();
  await expect(getText(page, 'Not passed')).toBeVisible();
  await captureScreen(page, 'courses/result-failed');

  await getButton(page, 'Try again').click();
  await answerQuiz(page, 9);
  await getButton(page, 'Submit answers').click();
  await expect(getText(page, 'Passed')).toBeVisible();
  await captureScreen(page, 'courses/result-passed');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'courses/result-celebration');
  await deleteCourse(admin, course);
});

test('performance and certificate', async ({ page }) => {
  await openLearnTab(page, await createSession('sam'));
  await getButton(page, 'My performance').click();
  await expect(getText(page, 'Points earned')).toBeVisible();
  await captureScreen(page, 'courses/performance');
  await scrollBy(page, 600);
  await captureScreen(page, 'courses/performance-history');
  await pressRow(page, 'Giving useful');
  await captureScreen(page, 'courses/certificate');

  await openLearnTab(page, await createMember());
  await getButton(page, 'My performance').click();
  await expect(getText(page, 'No points yet')).toBeVisible();
  await captureScreen(page, 'courses/performance-empty');
});

test('next page and end of the point history', async ({ page }) => {
  await capturePagingStates(page, {
    name: 'courses/performance',
    apiPath: '/me/point-entries',
    async openScreen() {
      await openLearnTab(page, await createSession('sam'));
      await getButton(page, 'My performance').click();
    },
  });
});

for (const [name, memberName] of Object.entries(CERTIFICATE_NAMES)) {
  test(`shared certificate: ${name} name`, async ({ page }) => {
    const title = name === 'long' ? LONG_TITLE : 'Yard safety essentials';
    const modules = [{ title: 'Basics', lessons: [buildTextLesson('Rules')] }];
    const { admin, member, course } = await createMemberCourse({ title, modules }, memberName);
    await completeLessons(member, course);
    await openCourse(page, member, title);
    await getButton(page, 'View certificate').click();

    const download = await shareCertificate(page);
    await download.saveAs(path.join(__dirname, `../../screenshots/certificates/${name}.png`));
    await deleteCourse(admin, course);
    await deleteMember(member);
  });
}

test('long names, and a lesson added after completion', async ({ page }) => {
  const modules = [{ ...QUIZ_MODULE, title: LONG_TITLE, lessons: [buildTextLesson(LONG_TITLE)] }];
  const { admin, member, course } = await createMemberCourse(
    { title: LONG_TITLE, dueDayCount: 2, modules },
    CERTIFICATE_NAMES.long,
  );
  await completeLessons(member, course);
  await openLearnTab(page, member);
  await captureScreen(page, 'courses/long-names-learn');

  await continueLearning(page);
  await answerQuiz(page, 10);
  await getButton(page, 'Submit answers').click();
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'courses/long-names-celebration');
  await getButton(page, 'View certificate').click();
  await captureScreen(page, 'courses/long-names-certificate');

  await callApi(admin, 'put', '/admin/courses/{id}', { params: { id: course.id }, body: { modules } });
  await openCourse(page, member, LONG_TITLE);
  await expect(getText(page, 'Module 1')).toBeVisible();
  await captureScreen(page, 'courses/long-names-course-new-steps');
  await deleteCourse(admin, course);
  await deleteMember(member);
});

const STATE_CASES = [
  { name: 'learn', apiPath: '/courses', titles: [] },
  { name: 'course', apiPath: '/courses/\\w+', titles: [SAFETY_COURSE], emptyBody: null },
  { name: 'lesson', apiPath: '/courses/\\w+', titles: ['.*Continue learning'], emptyBody: null },
  { name: 'quiz', apiPath: '/quizzes/\\w+', titles: [SAFETY_COURSE, 'Module 2 quiz'], emptyBody: null },
  { name: 'performance', apiPath: '/me/performance', titles: ['My performance'], emptyBody: null },
];

for (const { name, titles, ...capture } of STATE_CASES) {
  test(`${name} states`, async ({ page }) => {
    const session = await createSession('sam');
    await captureStates(page, {
      ...capture,
      name: `courses/${name}`,
      async openScreen() {
        await openLearnTab(page, session);
        for (const title of titles) {
          await pressRow(page, title);
        }
      },
    });
  });
}
