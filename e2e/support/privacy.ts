import type { Page } from '@playwright/test';
import type { Session } from './api';
import { openProfile } from './members';

export async function openPrivacy(page: Page, session: Session): Promise<void> {
  await openProfile(page, session);
  await page.getByRole('button', { name: 'Privacy and account' }).click();
}
