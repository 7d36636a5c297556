import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createSession } from './api';
import { chooseFiles, getButton, launchApp, openAdminSection } from './test';

export async function openImports(page: Page): Promise<void> {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Members');
  await getButton(page, 'Import').click();
}

export function chooseCsvFile(page: Page, content: string | Buffer, name = 'Staff list.csv'): Promise<void> {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  return chooseFiles(page, getButton(page, 'Choose a CSV file'), file);
}

/** The preview's stand-in for the share sheet is a download. Returns its text. */
export async function downloadCsv(page: Page, buttonName = 'Export to CSV'): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return readFile(await download.path(), 'utf8');
}
