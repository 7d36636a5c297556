import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { TOKEN_KEY } from '@/features/shell/session';
import { navigationRef } from '@/navigation/navigation-ref';
import { resetAccountStores } from '@/stores/account-store';
import { setCurrentUser, type User } from '@/stores/session-store';
import './api-mock';
import { createFakeServices, type FakeServices } from './fakes/services';
import { buildUser } from './fixtures/members';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  onlineManager.setOnline(true);
  resetAccountStores();
  await AsyncStorage.clear();
});

async function launchApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Launches the whole app, signed in as `user`, or signed out when it is null. */
export async function renderApp({
  user = buildUser(),
  services = createFakeServices(),
}: { user?: User | null; services?: FakeServices } = {}): Promise<FakeServices> {
  if (user) {
    await services.secureStorage.setItem(TOKEN_KEY, 'session-token');
    setCurrentUser(user);
  }
  await launchApp(services);
  return services;
}

/** Closes the app and launches it with only what it has persisted. */
export async function relaunchApp(services: FakeServices): Promise<void> {
  screen.unmount();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetAccountStores();
  await AsyncStorage.multiSet(storedEntries.map(([key, value]) => [key, value ?? '']));
  await launchApp(services);
}

export async function navigateTo<Name extends keyof ReactNavigation.RootParamList>(
  name: Name,
  params?: ReactNavigation.RootParamList[Name],
): Promise<void> {
  await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
}

/** Only the connection state changes: mock the requests that should fail with `mockNetworkError`. */
export async function setOffline(): Promise<void> {
  await act(async () => onlineManager.setOnline(false));
}
