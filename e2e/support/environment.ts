import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = process.env.E2E_API_PORT ?? '3090';
export const API_URL = `http://127.0.0.1:${API_PORT}`;

/** Nothing listens here: each test's browser context answers these requests from the exported preview. */
export const PREVIEW_URL = 'http://localhost:8090';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `none of ${CHROMIUM_NAMES.join(', ')} is on PATH: set CHROMIUM_PATH to the browser's executable`,
    );
  }
  return executablePath;
}
