import type { Page } from '@playwright/test';
import { callApi, createMember, createSession, createTag } from '../support/api';
import { getUtcDate, selectDate } from '../support/calendar';
import { captureFailedWrite } from '../support/failed-write';
import { captureScreen, captureStates, fulfillJson, interceptApi, scrollBy } from '../support/screenshots';
import {
  expect,
  getButton,
  getText,
  launchApp,
  openAdminSection,
  openTab,
  pickDateTime,
  test,
} from '../support/test';

async function openCalendar(page: Page) {
  await launchApp(page, await createSession('sam'));
  await openTab(page, 'Calendar');
}

async function openAdminEvents(page: Page) {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Events');
}

test('calendar and event details', async ({ page }) => {
  await openCalendar(page);
  await expect(getText(page, 'Tomas Kerr')).toBeVisible();
  await captureScreen(page, 'calendar/month');

  await getText(page, 'Company anniversary').click();
  await expect(getText(page, 'Every year')).toBeVisible();
  await captureScreen(page, 'calendar/commemorative-date');

  await getButton(page, 'Back').click();
  await selectDate(page, getUtcDate(4));
  await getText(page, 'Family open day').click();
  await captureScreen(page, 'calendar/event');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await captureScreen(page, 'calendar/event-reminder');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'calendar/month-reminder');

  await getButton(page, 'Today').click();
  await selectDate(page, getUtcDate(5));
  await captureScreen(page, 'calendar/month-empty-day');
});

test('days are 44 points wide on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCalendar(page);

  const dayBox = await page.getByRole('radio', { checked: true }).boundingBox();

  expect(dayBox?.width).toBeGreaterThanOrEqual(44);
});

test('a day with many birthdays', async ({ page }) => {
  const session = await createSession('alex');
  const { items: people } = await callApi(session, 'get', '/admin/audience/members', {
    query: { limit: 30 },
  });
  const date = getUtcDate(0);
  const birthdays = people.map(({ id, ...person }) => ({ ...person, userId: id, date }));
  await interceptApi(page, '/calendar', (route) =>
    fulfillJson(route, {
      events: [],
      birthdayDates: [date],
      birthdays: birthdays.slice(0, 20),
      birthdayCounts: [{ date, count: 30 }],
    }),
  );
  await interceptApi(page, '/calendar/birthdays', (route) =>
    fulfillJson(route, { items: birthdays, nextCursor: null, totalCount: 30 }),
  );
  await openCalendar(page);
  await getButton(page, 'See all 30 birthdays').click();
  await captureScreen(page, 'calendar/birthdays');
});

test('a day whose birthdays the month omits', async ({ page }) => {
  await interceptApi(page, '/calendar', (route) =>
    fulfillJson(route, { events: [], birthdayDates: [getUtcDate(0)], birthdays: [], birthdayCounts: [] }),
  );
  await interceptApi(page, '/calendar/birthdays', (route) =>
    fulfillJson(route, { code: 'internal_error', message: '' }, 500),
  );
  await openCalendar(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'calendar/day-birthdays-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Tomas Kerr')).toBeVisible();
});

test('a multi-day event with a long title', async ({ page }) => {
  const tag = await createTag('Site');
  const admin = await createSession('lia');
  const { id } = await callApi(admin, 'post', '/admin/events', {
    body: {
      kind: 'event',
      title:
        'Regional logistics and customer care summit on safer loading, greener routes and the opening of the new coastal centre',
      location: 'Conference wing of the Harbour Road distribution centre, second floor, rooms 4 to 6',
      startsAt: `${getUtcDate(70)}T09:00:00Z`,
      endsAt: `${getUtcDate(72)}T17:00:00Z`,
      tagIds: [tag.id],
    },
  });
  await launchApp(page, await createMember({ tagIds: [tag.id] }));
  await openTab(page, 'Calendar');
  await selectDate(page, getUtcDate(71));
  await captureScreen(page, 'calendar/month-long-title');
  await page.getByRole('button', { name: 'Regional logistics' }).click();
  await expect(getText(page, 'Place')).toBeAttached();
  await captureScreen(page, 'calendar/event-long-title');
  // A published event would keep its tag in use for seven days after its deletion.
  await callApi(admin, 'patch', '/admin/events/{id}', { params: { id }, body: { status: 'draft' } });
  await callApi(admin, 'delete', '/admin/events/{id}', { params: { id } });
  await callApi(admin, 'delete', '/admin/tags/{id}', { params: { id: tag.id } });
});

test('calendar states', async ({ page }) => {
  await captureStates(page, {
    name: 'calendar/month',
    apiPath: '/calendar',
    emptyBody: { events: [], birthdayDates: [], birthdays: [], birthdayCounts: [] },
    openScreen: () => openCalendar(page),
  });
});

test('event states', async ({ page }) => {
  await captureStates(page, {
    name: 'calendar/event',
    apiPath: /^\/events\//,
    emptyBody: null,
    async openScreen() {
      await openCalendar(page);
      await getText(page, 'Team dinner').click();
    },
  });
});

test('admin event list and editor', async ({ page }) => {
  await openAdminEvents(page);
  await expect(getText(page, 'Family open day')).toBeVisible();
  await captureScreen(page, 'calendar/admin-list');
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureScreen(page, 'calendar/admin-list-past');
  await page.getByRole('tab', { name: 'Upcoming' }).click();

  await getButton(page, 'New event').click();
  await captureScreen(page, 'calendar/editor-new');
  await pickDateTime(page, 'Ends (optional)', `${getUtcDate(0)}T08:00`);
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'calendar/editor-errors');
  await page.getByRole('radio', { name: 'Commemorative date' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('World safety day');
  await captureScreen(page, 'calendar/editor-commemorative-date');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await getText(page, 'Family open day').click();
  await scrollBy(page, 600);
  await getButton(page, 'Delete event').click();
  await captureScreen(page, 'calendar/editor-delete');
  await getButton(page, 'Cancel').click();
  await page.getByRole('textbox', { name: 'Title' }).scrollIntoViewIfNeeded();
  await pickDateTime(page, 'Starts', `${getUtcDate(5)}T11:00`);
  await captureScreen(page, 'calendar/editor-moved');
  await page.getByRole('textbox', { name: 'Title' }).fill('Open day');
  await captureFailedWrite(page, {
    name: 'calendar/editor',
    apiPath: /^\/admin\/events\//,
    button: getButton(page, 'Save changes'),
  });
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Open day');
});

test('admin event list states', async ({ page }) => {
  await captureStates(page, {
    name: 'calendar/admin-list',
    apiPath: '/admin/events',
    openScreen: () => openAdminEvents(page),
  });
});

test('event editor states', async ({ page }) => {
  await captureStates(page, {
    name: 'calendar/editor',
    apiPath: /^\/admin\/events\//,
    emptyBody: null,
    async openScreen() {
      await openAdminEvents(page);
      await getText(page, 'Family open day').click();
    },
  });
});
