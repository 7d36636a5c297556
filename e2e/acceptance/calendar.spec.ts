import type { Page } from '@playwright/test';
import { callApi, createMember, createSession, createTag } from '../support/api';
import { getDayCell, getUtcDate, selectDate } from '../support/calendar';
import {
  chooseAudience,
  expect,
  getButton,
  getText,
  launchApp,
  openAdminSection,
  openTab,
  pickDateTime,
  test,
} from '../support/test';

const EVENT_DATE = getUtcDate(3);
const NEXT_YEAR = new Date().getUTCFullYear() + 1;

async function createAudience(role: 'member' | 'admin' = 'member') {
  const tag = await createTag('Calendar');
  return { tag, session: await createMember({ role, tagIds: [tag.id] }) };
}

async function createEvent(title: string, tagId: string, startsAt = `${EVENT_DATE}T10:00:00Z`) {
  return callApi(await createSession('lia'), 'post', '/admin/events', {
    body: { kind: 'event', title, startsAt, tagIds: [tagId] },
  });
}

/** Launches the app as a new member and switches on the reminder of a new event. */
async function setReminder(page: Page) {
  const { tag, session } = await createAudience();
  const event = await createEvent('Yard tour', tag.id);
  await launchApp(page, session);
  await openTab(page, 'Calendar');
  await selectDate(page, EVENT_DATE);
  await page.getByRole('button', { name: 'Yard tour' }).click();
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await expect(page.getByRole('switch', { name: 'Remind me' })).toBeChecked();
  return event;
}

function expectReminderTimes(page: Page, expectedTimes: string[]) {
  return expect
    .poll(async () => {
      const text = await page.evaluate(() => localStorage.getItem('crewglow-preview.reminders'));
      const reminders: { triggerAt: string }[] = JSON.parse(text ?? '[]');
      return reminders.map(({ triggerAt }) => triggerAt);
    })
    .toEqual(expectedTimes);
}

test('acceptance check 11: a birthday on 14/03 is listed on 14 March', async ({ page }) => {
  const colleague = await createMember({ name: 'Marta Quill' });
  await callApi(colleague, 'patch', '/me', { body: { birthdayDay: 14, birthdayMonth: 3 } });
  await launchApp(page, await createMember());
  await openTab(page, 'Calendar');

  await selectDate(page, `${NEXT_YEAR}-03-14`);

  await expect(page.getByRole('heading', { name: `14 March ${NEXT_YEAR}` })).toBeVisible();
  await expect(getText(page, 'Marta Quill')).toBeVisible();
});

test('a swipe to the left shows the next month', async ({ page }) => {
  await launchApp(page, await createMember());
  await openTab(page, 'Calendar');
  await selectDate(page, `${NEXT_YEAR}-01-10`);

  await page.mouse.move(320, 260);
  await page.mouse.down();
  await page.mouse.move(80, 260, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: `February ${NEXT_YEAR}`, exact: true })).toBeVisible();
});

test('"Remind me" schedules a reminder one hour before', async ({ page }) => {
  await setReminder(page);

  await expectReminderTimes(page, [`${EVENT_DATE}T09:00:00.000Z`]);
});

test('a reminder can be switched off', async ({ page }) => {
  await setReminder(page);

  await page.getByRole('switch', { name: 'Remind me' }).click();

  await expectReminderTimes(page, []);
});

test('a reminder follows its moved event at the next launch', async ({ page }) => {
  const { id } = await setReminder(page);
  await callApi(await createSession('lia'), 'patch', '/admin/events/{id}', {
    params: { id },
    body: { startsAt: `${EVENT_DATE}T16:30:00Z` },
  });

  await page.reload();

  await expectReminderTimes(page, [`${EVENT_DATE}T15:30:00.000Z`]);
});

test('an event that an admin publishes appears in their calendar', async ({ page }) => {
  const { tag, session } = await createAudience('admin');
  await launchApp(page, session);
  await openTab(page, 'Calendar');
  await selectDate(page, EVENT_DATE);
  await openAdminSection(page, 'Events');
  await getButton(page, 'New event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Dock inspection');
  await pickDateTime(page, 'Starts', `${EVENT_DATE}T10:00`);
  await pickDateTime(page, 'Ends (optional)', `${EVENT_DATE}T11:30`);
  await page.getByRole('textbox', { name: 'Place' }).fill('Dock 2');
  await chooseAudience(page, tag.name);

  await getButton(page, 'Publish').click();

  await getButton(page, 'Admin menu').click();
  await getButton(page, 'Back to the app').click();
  await expect(page.getByRole('button', { name: 'Dock inspection 10:00–11:30 · Dock 2' })).toBeVisible();
});

test('moving the start in the editor keeps the duration', async ({ page }) => {
  const { tag, session } = await createAudience('admin');
  const { id } = await createEvent('Ramp check', tag.id);
  await callApi(session, 'patch', '/admin/events/{id}', {
    params: { id },
    body: { endsAt: `${EVENT_DATE}T12:00:00Z` },
  });
  await launchApp(page, session, `/events/${id}`);
  await getButton(page, 'Edit').click();
  await pickDateTime(page, 'Starts', `${EVENT_DATE}T15:00`);

  await getButton(page, 'Save changes').click();

  await expect(getText(page, '15:00–17:00')).toBeVisible();
});

test('deleting an event in the editor removes it', async ({ page }) => {
  const { tag, session } = await createAudience('admin');
  const { id } = await createEvent('Gate repair', tag.id);
  await launchApp(page, session, `/events/${id}`);
  await getButton(page, 'Edit').click();

  await getButton(page, 'Delete event').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No longer available')).toBeVisible();
});

for (const [timezoneId, expectedEventDay] of [
  ['America/Sao_Paulo', '30 April'],
  ['Asia/Tokyo', '1 May'],
] as const) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a commemorative date on 1 May is listed on 1 May', async ({ page }) => {
      const { tag, session } = await createAudience('admin');
      await page.clock.setFixedTime(`${NEXT_YEAR}-05-15T12:00:00Z`);
      await callApi(session, 'post', '/admin/events', {
        body: { kind: 'commemorative', title: 'Labour day', date: `${NEXT_YEAR}-05-01`, tagIds: [tag.id] },
      });
      await launchApp(page, session);
      await openTab(page, 'Calendar');

      await getDayCell(page, '1 May').click();

      await expect(getText(page, 'Labour day')).toBeVisible();
    });

    test(`an event at 01:00 UTC on 1 May is listed on ${expectedEventDay}`, async ({ page }) => {
      const { tag, session } = await createAudience();
      await page.clock.setFixedTime(`${expectedEventDay} ${NEXT_YEAR} 12:00 UTC`);
      await createEvent('Night launch', tag.id, `${NEXT_YEAR}-05-01T01:00:00Z`);
      await launchApp(page, session);

      await openTab(page, 'Calendar');

      await expect(page.getByRole('heading', { name: expectedEventDay })).toBeVisible();
      await expect(getText(page, 'Night launch')).toBeVisible();
    });
  });
}
