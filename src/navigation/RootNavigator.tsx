import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { ConfirmationHost } from '@/components/ui/Confirmation';
import { SheetLayer } from '@/components/ui/SheetLayer';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { ProfileSetupScreen } from '@/features/members/screens/ProfileSetupScreen';
import { usePushUnregistration } from '@/features/notifications/use-push-unregistration';
import { CurrentUserContext } from '@/stores/current-user';
import { useSessionStore, useUserStore, type User } from '@/stores/session-store';
import { useColors } from '@/theme/theme';
import { AdminDrawer } from './AdminDrawer';
import { MainTabs } from './MainTabs';
import { createStackNavigator } from './create-stack-navigator';
import { useDeepLinks } from './linking';
import { navigationRef } from './navigation-ref';
import type { RootRoutes } from './route-types';
import { ADMIN_SCREENS, MEMBER_SCREENS } from './stack-screens';

const Stack = createStackNavigator<RootRoutes>();

function renderScreens(screens: Partial<Record<keyof RootRoutes, unknown>>) {
  // Object.entries loses the pairing of name and props, which each feature's ScreenMap has already checked.
  const entries = Object.entries(screens) as [keyof RootRoutes, ComponentType][];
  return entries.map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      options={name === 'ImageViewer' ? { stackAnimation: 'fade' } : undefined}
    />
  ));
}

/** Only the screens that the member may use exist, so a change of session or role closes the others. */
function renderAllowedScreens(user: User | null) {
  if (!user) {
    return <Stack.Screen name="SignIn" component={SignInScreen} />;
  }
  if (!user.isProfileComplete) {
    return <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />;
  }
  return (
    <>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {renderScreens(MEMBER_SCREENS)}
      {user.role !== 'member' && (
        <>
          {/* The swipe from the left edge opens the drawer there. */}
          <Stack.Screen
            name="Admin"
            component={AdminDrawer}
            options={{ stackAnimation: 'fade', gestureEnabled: false }}
          />
          {renderScreens(ADMIN_SCREENS)}
        </>
      )}
    </>
  );
}

export function RootNavigator() {
  const colors = useColors();
  const hasSession = useSessionStore((state) => state.token !== null);
  const user = useUserStore((state) => (hasSession ? state.user : null));
  const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.backgroundTop } };
  useDeepLinks();
  usePushUnregistration(hasSession);

  return (
    <CurrentUserContext value={user}>
      <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
        <SheetLayer>
          <Stack.Navigator>{renderAllowedScreens(user)}</Stack.Navigator>
          <ConfirmationHost />
        </SheetLayer>
      </NavigationContainer>
    </CurrentUserContext>
  );
}
