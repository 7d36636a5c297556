import path from 'node:path';
import { test, type Page, type Route } from '@playwright/test';
import { checkAccessibility } from './accessibility';
import { API_URL, PHONE_VIEWPORT } from './environment';
import { deferLongTimeouts, saveScrollPositions, setFontScale, waitUntilSettled } from './page-state';
import { recordFocusedRoute } from './route-coverage';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 2;
// Leaves time for the response to the test's last action.
const INITIAL_QUIET_DURATION_MS = 300;
// Added to the test's timeout for each capture.
const CAPTURE_TIMEOUT_MS = 45_000;

/**
 * Saves the current state as screenshots/<variant>/<name>.png in five variants and checks it with axe. It starts from,
 * and returns to, the light theme on the standard phone. The order of the variants needs the fewest layout changes.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
  const runDeferredTimeouts = await deferLongTimeouts(page);
  await waitUntilSettled(page, INITIAL_QUIET_DURATION_MS);
  const restoreScrollPositions = await saveScrollPositions(page);

  async function settleLayout() {
    await waitUntilSettled(page);
    await restoreScrollPositions();
  }

  async function setTheme(colorScheme: 'light' | 'dark') {
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page, 0);
  }

  async function saveVariant(variant: string) {
    const filePath = path.join(OUTPUT_DIRECTORY, variant, `${name}.png`);
    await page.screenshot({ path: filePath, animations: 'disabled', timeout: CAPTURE_TIMEOUT_MS });
  }

  await saveVariant('light');
  await setTheme('dark');
  await saveVariant('dark');
  await checkAccessibility(page, `dark/${name}`, 'contrast');

  await setFontScale(page, LARGE_FONT_SCALE);
  await settleLayout();
  await saveVariant('large-text');

  await setFontScale(page, 1);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await settleLayout();
  await saveVariant('small-dark');
  await setTheme('light');
  await saveVariant('small-light');

  await page.setViewportSize(PHONE_VIEWPORT);
  await settleLayout();
  await checkAccessibility(page, `light/${name}`, 'all');
  await recordFocusedRoute(page);
  await runDeferredTimeouts();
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
