import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { getSummary } from '@/api/summary.api';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { TOKEN_KEY } from '@/features/shell/session';
import { clearSession, setCurrentUser } from '@/stores/session-store';
import { getRequests, mockApi, mockApiError } from '../../test/api-mock';
import { buildUser } from '../../test/fixtures/members';
import { buildSummary } from '../../test/fixtures/summary';
import { navigateTo, renderApp } from '../../test/render-app';
import { navigationRef } from './navigation-ref';

function getRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

function getTopStackItemProps() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props;
}

async function openTagEditor() {
  await renderApp({ user: buildUser({ role: 'admin' }) });
  await navigateTo('TagEditor');
}

describe('tabs', () => {
  it('does not load a tab before its first visit', async () => {
    await renderApp();

    expect(getRequests('get', '/store-items')).toEqual([]);
  });

  it('opens the pressed tab', async () => {
    await renderApp();

    await userEvent.press(screen.getByRole('tab', { name: 'Store' }));

    expect(getRouteName()).toBe('Store');
  });

  it('offers no admin menu to a member', async () => {
    await renderApp();

    expect(screen.queryByRole('button', { name: 'Admin menu' })).toBeNull();
  });
});

describe('stack', () => {
  it('pops the route that the native back gesture dismissed', async () => {
    await openTagEditor();

    await act(async () => getTopStackItemProps()?.onDismissed({ nativeEvent: { dismissCount: 1 } }));

    expect(getRouteName()).toBe('Feed');
  });

  it('blocks the native back gesture while a form has unsaved changes', async () => {
    await openTagEditor();

    await userEvent.paste(screen.getByLabelText('Name'), 'North');

    expect(getTopStackItemProps()?.preventNativeDismiss).toBe(true);
  });

  it('closes admin screens when the role is taken away', async () => {
    await openTagEditor();

    await act(async () => setCurrentUser(buildUser({ role: 'member' })));

    expect(getRouteName()).toBe('Feed');
  });
});

describe('sheets', () => {
  async function openAudiencePicker() {
    await renderApp({ user: buildUser({ role: 'admin' }) });
    await navigateTo('PostEditor');
    await userEvent.press(screen.getByRole('button', { name: 'Edit who sees this' }));
    await screen.findByText('Leave out partners');
  }

  it('hides an open sheet while another screen covers its own', async () => {
    await openAudiencePicker();

    await navigateTo('Inbox');

    expect(screen.queryByText('Leave out partners', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the sheet again when its screen returns', async () => {
    await openAudiencePicker();
    await navigateTo('Inbox');

    await act(async () => navigationRef.goBack());

    expect(screen.getByText('Leave out partners')).toBeOnTheScreen();
  });

  it('cancels a confirmation when the session ends', async () => {
    await renderApp();
    const handleAnswer = jest.fn();
    const request = { title: 'Delete this?', message: 'It cannot be restored.', confirmLabel: 'Delete' };
    await act(async () => void requestConfirmation(request).then(handleAnswer));

    await act(async () => clearSession());

    expect(handleAnswer).toHaveBeenCalledWith(false);
  });
});

describe('session', () => {
  it('returns to sign-in after a 401', async () => {
    mockApiError('get', '/me/summary', 401, 'unauthenticated');

    await renderApp();

    await waitFor(() => expect(getRouteName()).toBe('SignIn'));
  });

  it("erases the account's token, caches, files and reminders when it ends", async () => {
    const services = await renderApp();
    await services.fileStore.writeText(['downloads', 'manual.pdf'], 'content');

    await act(async () => clearSession());

    expect({
      token: await services.secureStorage.getItem(TOKEN_KEY),
      hasStoredUser: (await AsyncStorage.getItem('crewglow.user'))?.includes('Sam Ito'),
      fileCount: services.fileStore.files.size,
      cancelledReminders: jest.mocked(services.reminders.cancelAll).mock.calls.length > 0,
    }).toEqual({ token: null, hasStoredUser: false, fileCount: 0, cancelledReminders: true });
  });

  it('discards a response that arrives after its session has ended', async () => {
    mockApi('get', '/me/summary', buildSummary());
    await renderApp();
    const lateRequest = getSummary().catch((error: unknown) => error);

    await act(async () => clearSession());

    expect(await lateRequest).toMatchObject({ code: 'unauthenticated' });
  });
});
