import { existsSync } from 'node:fs';
import path from 'node:path';
import { test as baseTest, expect, type BrowserContext, type Locator, type Page } from '@playwright/test';
import type { Session } from './api';
import { API_URL, PREVIEW_URL } from './environment';
import { installTimeoutDeferral } from './page-state';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');

/** Serves the exported preview from disk, so that it launches offline like an installed app. */
async function servePreview(context: BrowserContext): Promise<void> {
  await context.route(`${PREVIEW_URL}/**`, (route) => {
    const filePath = path.join(
      PREVIEW_DIRECTORY,
      decodeURIComponent(new URL(route.request().url()).pathname),
    );
    const isFile = path.extname(filePath) !== '' && existsSync(filePath);
    return route.fulfill({ path: isFile ? filePath : path.join(PREVIEW_DIRECTORY, 'index.html') });
  });
  await context.route(`${PREVIEW_URL}/blank`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
}

export const test = baseTest.extend({
  async page({ context, page }, runTest) {
    await servePreview(context);
    await installTimeoutDeferral(context);
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };

/** Launches a fresh installation of the app, signed in unless `session` is null. */
export async function launchApp(page: Page, session: Session | null, appPath = '/'): Promise<void> {
  const storedValues = {
    'crewglow-preview.apiUrl': API_URL,
    'crewglow.preferences': JSON.stringify({ version: 1, state: { theme: 'system' } }),
    ...(session && {
      'crewglow.sessionToken': session.token,
      'crewglow.user': JSON.stringify({ version: 1, state: { user: session.user } }),
    }),
  };
  await page.goto('/blank');
  await page.evaluate((values) => {
    localStorage.clear();
    Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
  }, storedValues);
  await page.goto(appPath);
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Finds text on the focused screen. Unlike `getByRole`, `getByText` also matches the screens below it in the stack. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function openTab(
  page: Page,
  name: 'Feed' | 'Learn' | 'Calendar' | 'Files' | 'Store',
): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Works from a tab and from another admin section. */
export async function openAdminSection(page: Page, name: string): Promise<void> {
  await getButton(page, 'Admin menu').click();
  await page.getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Toggles a tag in the open sheet, and searches for it first when its dimension has more tags than are shown. */
export async function chooseTag(page: Page, tagName: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  const chip = sheet.getByRole('checkbox', { name: tagName, exact: true });
  await expect(sheet.getByRole('heading', { name: 'Region', exact: true })).toBeVisible();
  if (!(await chip.isVisible())) {
    await sheet.getByRole('searchbox').fill(tagName);
  }
  await chip.click();
}

export async function chooseAudience(page: Page, tagName: string): Promise<void> {
  await getButton(page, 'Edit who sees this').click();
  await chooseTag(page, tagName);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** `value` is in the format of the browser's input: YYYY-MM-DD, HH:mm or YYYY-MM-DDTHH:mm. */
export async function pickDateTime(page: Page, fieldLabel: string, value: string): Promise<void> {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByLabel('Picked value').fill(value);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Presses `button` and answers the file picker that it opens. */
export async function chooseFiles(
  page: Page,
  button: Locator,
  files: Parameters<Locator['setInputFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}
