import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import { callApi, createSession, createTag } from '../support/api';
import { captureFailedWrite } from '../support/failed-write';
import { createEntrant, createRaffle } from '../support/raffles';
import { captureScreen, captureStates, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

const LONG_TEXT =
  'A weekend for two at the lakeside hotel, with breakfast, a boat tour and dinner on the terrace overlooking the old town';

async function findDemoRaffle(title: string) {
  const { items } = await callApi(await createSession('sam'), 'get', '/raffles');
  const raffle = items.find((item) => item.title === title);
  if (!raffle) {
    throw new Error(`demo data has no raffle with title ${title}`);
  }
  return raffle;
}

async function openDemoRaffle(page: Page, title: string) {
  await launchApp(page, await createSession('sam'), `/raffles/${(await findDemoRaffle(title)).id}`);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

async function openAdminRaffles(page: Page) {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Raffles');
}

test('raffle lists', async ({ page }) => {
  await launchApp(page, await createSession('sam'), '/raffles');
  await expect(getText(page, "You're in")).toBeVisible();
  await captureScreen(page, 'raffles/list-open');

  await page.getByRole('tab', { name: 'Drawn' }).click();
  await expect(getText(page, 'You won!')).toBeVisible();
  await captureScreen(page, 'raffles/list-drawn');

  await scrollBy(page, 1_200);
  await captureScreen(page, 'raffles/list-cancelled');
});

for (const [stateName, title] of Object.entries({
  open: 'Ride to work month',
  entered: 'Safety week prize',
  won: 'Thank you, early shift',
  drawn: 'Movie night for two',
  cancelled: 'Weekend outdoors',
})) {
  test(`raffle that is ${stateName}`, async ({ page }) => {
    await openDemoRaffle(page, title);
    await captureScreen(page, `raffles/raffle-${stateName}`);
  });
}

test('raffle during its draw', async ({ page }) => {
  const { drawAt } = await findDemoRaffle('Ride to work month');
  await page.clock.setSystemTime(drawAt);
  await openDemoRaffle(page, 'Ride to work month');
  await expect(getText(page, 'Drawing the winner…')).toBeVisible();
  await captureScreen(page, 'raffles/raffle-drawing');
});

test('long texts', async ({ page }) => {
  const drawAt = dayjs().add(20, 'day').startOf('hour').toISOString();
  const raffle = await createRaffle((await createTag('Site')).id, {
    title: LONG_TEXT,
    prize: LONG_TEXT,
    drawAt,
  });
  await launchApp(page, await createEntrant(raffle, 'Robin Park'), '/raffles');
  await expect(getText(page, 'Ride to work month')).toBeVisible();
  await scrollBy(page, 1_000);
  await captureScreen(page, 'raffles/list-long-texts');
  await callApi(await createSession('lia'), 'delete', '/admin/raffles/{id}', { params: { id: raffle.id } });
});

test('list states', async ({ page }) => {
  const session = await createSession('sam');
  await captureStates(page, {
    name: 'raffles/list',
    apiPath: '/raffles',
    openScreen: () => launchApp(page, session, '/raffles'),
  });
});

test('raffle states', async ({ page }) => {
  const session = await createSession('sam');
  const appPath = `/raffles/${(await findDemoRaffle('Ride to work month')).id}`;
  await captureStates(page, {
    name: 'raffles/raffle',
    apiPath: appPath,
    emptyBody: null,
    openScreen: () => launchApp(page, session, appPath),
  });
});

test('admin lists', async ({ page }) => {
  await openAdminRaffles(page);
  await expect(getText(page, 'Ride to work month')).toBeVisible();
  await captureScreen(page, 'raffles/admin-open');

  await getButton(page, 'Draw now: Ride to work month').click();
  await captureScreen(page, 'raffles/admin-draw');
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getButton(page, 'Actions for Ride to work month').click();
  await getButton(page, 'Cancel raffle').click();
  await captureScreen(page, 'raffles/admin-cancel');
  await getButton(page, 'Keep it').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('tab', { name: 'Drawn' }).click();
  await expect(getText(page, 'Sam Ito')).toBeVisible();
  await captureScreen(page, 'raffles/admin-drawn');

  await getButton(page, /^Sam Ito/).click();
  await captureScreen(page, 'raffles/admin-winner');
});

test('editor', async ({ page }) => {
  await openAdminRaffles(page);
  await getButton(page, 'Edit: Ride to work month').click();
  await expect(page.getByRole('textbox', { name: 'Prize' })).toHaveValue('City bike');
  await captureScreen(page, 'raffles/editor-edit');
  await scrollBy(page, 600);
  await captureFailedWrite(page, {
    name: 'raffles/editor',
    apiPath: /^\/admin\/raffles\/\w+$/,
    button: getButton(page, 'Save changes'),
  });
});

test('new raffle', async ({ page }) => {
  await openAdminRaffles(page);
  await getButton(page, 'New raffle').click();
  await captureScreen(page, 'raffles/editor-new');

  await getButton(page, 'Publish').click();
  await captureScreen(page, 'raffles/editor-errors');
});

test('admin list states', async ({ page }) => {
  await captureStates(page, {
    name: 'raffles/admin-list',
    apiPath: '/admin/raffles',
    openScreen: () => openAdminRaffles(page),
  });
});
