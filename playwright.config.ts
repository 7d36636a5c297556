import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { API_PORT, API_URL, findChromium, PHONE_VIEWPORT, PREVIEW_URL } from './e2e/support/environment';

export default defineConfig({
  // One core is left for the server and MySQL.
  workers: Math.min(Math.max(availableParallelism() - 1, 2), 4),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The preview's files come from an intercepted route, which Chromium would not let reach a loopback API.
      args: ['--disable-features=LocalNetworkAccessChecks', '--disable-background-networking'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    // A filtered run does not match this project's one test, so only a full run checks the routes.
    { name: 'route-coverage', testDir: 'e2e/route-coverage', dependencies: ['screenshots'] },
  ],
  webServer: {
    command: 'npx tsx dev/main.ts --e2e',
    cwd: 'server',
    env: { PORT: API_PORT, TZ: 'UTC' },
    url: `${API_URL}/health`,
    timeout: 240_000,
  },
});
