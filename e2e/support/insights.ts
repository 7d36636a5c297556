import type { Page } from '@playwright/test';
import type { Session } from './api';
import { getButton, launchApp, openAdminSection } from './test';

export async function openSearch(page: Page, session: Session): Promise<void> {
  await launchApp(page, session);
  await getButton(page, 'Search').click();
}

export function typeSearch(page: Page, text: string): Promise<void> {
  return page.getByRole('searchbox').fill(text);
}

export async function openOverview(page: Page, session: Session): Promise<void> {
  await launchApp(page, session);
  await openAdminSection(page, 'Overview');
}
