import { appendFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test, type Page } from '@playwright/test';

// Playwright empties its output directory at the start of each run.
function getRecordPath(): string {
  return path.join(test.info().project.outputDir, 'captured-routes.txt');
}

export async function recordFocusedRoute(page: Page): Promise<void> {
  const routeName = await page.evaluate(() => window.routeInspector.getFocusedRouteName());
  await appendFile(getRecordPath(), `${routeName}\n`);
}

export async function readCapturedRoutes(): Promise<string[]> {
  return (await readFile(getRecordPath(), 'utf8')).split('\n');
}
