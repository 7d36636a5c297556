import path from 'node:path';
import type { Page, Route } from '@playwright/test';
import { API_URL } from './environment';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Longer than the app's animations.
const SETTLE_DURATION_MS = 400;

/** Saves the current screen in both themes as screenshots/<theme>/<name>.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(() =>
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
    );
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, colorScheme, `${name}.png`) });
  }
}

/** Scrolls the content in the middle of the screen. */
export async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

/** Intercepts the API's requests whose path, without its query, matches `pathPattern`. */
export function interceptApi(
  page: Page,
  pathPattern: string | RegExp,
  handleRoute: (route: Route) => unknown,
) {
  return page.route(
    ({ origin, pathname }) =>
      origin === API_URL &&
      new RegExp(typeof pathPattern === 'string' ? `^${pathPattern}$` : pathPattern).test(pathname),
    handleRoute,
  );
}

export function fulfillJson(route: Route, json: object, status = 200): Promise<void> {
  return route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } });
}

interface StateCapture {
  name: string;
  /** The request that the screen depends on. */
  apiPath: string | RegExp;
  /** Launches the app and goes to the screen. */
  openScreen: () => Promise<void>;
  /** The response that leaves the screen empty. Null for a detail screen, which has a gone state instead. */
  emptyBody?: object | null;
}

/** Captures a screen's loading, error, offline, and empty or gone states. */
export async function captureStates(
  page: Page,
  { name, apiPath, openScreen, emptyBody = { items: [], nextCursor: null } }: StateCapture,
): Promise<void> {
  const responders: Record<string, (route: Route) => unknown> = {
    loading: () => undefined,
    error: (route) => fulfillJson(route, { code: 'internal_error', message: '' }, 500),
    ...(emptyBody
      ? { empty: (route) => fulfillJson(route, emptyBody) }
      : { gone: (route) => fulfillJson(route, { code: 'not_found', message: '' }, 404) }),
  };
  for (const [stateName, respond] of Object.entries(responders)) {
    await interceptApi(page, apiPath, respond);
    await openScreen();
    await captureScreen(page, `${name}-${stateName}`);
    if (stateName === 'error') {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().setOffline(true);
      await page.getByRole('button', { name: 'Try again' }).first().click();
      await captureScreen(page, `${name}-offline`);
      await page.context().setOffline(false);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  }
}
