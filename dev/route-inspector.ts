import { shell } from '@/i18n/en/shell';
import { getAdminSections } from '@/navigation/admin-sections';
import { navigationRef } from '@/navigation/navigation-ref';
import { ADMIN_SCREENS, MEMBER_SCREENS } from '@/navigation/stack-screens';

declare global {
  interface Window {
    routeInspector: { routeNames: string[]; getFocusedRouteName(): string | undefined };
  }
}

/** Lets the screenshot tests check that every route has a picture. */
export function installRouteInspector(): void {
  window.routeInspector = {
    routeNames: [
      'SignIn',
      'ProfileSetup',
      ...Object.keys({ ...shell.tabs, ...MEMBER_SCREENS, ...ADMIN_SCREENS }),
      ...getAdminSections('superadmin').map(({ name }) => name),
    ],
    getFocusedRouteName: () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined),
  };
}
