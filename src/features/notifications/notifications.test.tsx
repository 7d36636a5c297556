import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { NotificationSettings } from '@/api/notifications.api';
import type { NotificationPermission } from '@/services/push-notifications';
import { clearSession, setCurrentUser, useSessionStore } from '@/stores/session-store';
import { getRequests, mockApi, mockApiError, mockNetworkError } from '../../../test/api-mock';
import { createFakeServices } from '../../../test/fakes/services';
import { buildUser } from '../../../test/fixtures/members';
import { navigateTo, relaunchApp, renderApp, setOffline } from '../../../test/render-app';

const SETTINGS: NotificationSettings = {
  topics: [{ topic: 'post', isEnabled: true }],
  quietHours: { isEnabled: false, startTime: '22:00', endTime: '07:00' },
};

function renderWithPermission(permission: NotificationPermission) {
  const services = createFakeServices();
  services.pushNotifications.getPermission.mockResolvedValue(permission);
  return renderApp({ services });
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('the push token', () => {
  async function renderWithToken() {
    const services = createFakeServices();
    services.pushNotifications.getToken.mockResolvedValue({ platform: 'ios', token: 'first' });
    return (await renderApp({ services })).pushNotifications;
  }

  function waitForRegistrations(expectedTokens: string[]) {
    const getTokens = () => getRequests('put', '/me/push-token').map(({ body }) => body.token);
    return waitFor(() => expect(getTokens()).toEqual(expectedTokens));
  }

  beforeEach(() => mockApi('put', '/me/push-token', undefined));

  it('is registered again when the phone replaces it', async () => {
    const pushNotifications = await renderWithToken();
    await waitForRegistrations(['first']);
    pushNotifications.getToken.mockResolvedValue({ platform: 'ios', token: 'second' });

    await act(async () => pushNotifications.emitToken('second'));

    await waitForRegistrations(['first', 'second']);
  });

  it('is registered when the connection returns after a failure', async () => {
    mockNetworkError('put', '/me/push-token');
    onlineManager.setOnline(false);
    await renderWithToken();
    await waitFor(() => expect(getRequests('put', '/me/push-token')).not.toEqual([]));
    await setOffline();
    const failureCount = getRequests('put', '/me/push-token').length;
    mockApi('put', '/me/push-token', undefined);

    await act(async () => onlineManager.setOnline(true));

    await waitFor(() => expect(getRequests('put', '/me/push-token')).toHaveLength(failureCount + 1));
  });

  it('is revoked when the connection returns after an offline sign-out', async () => {
    const pushNotifications = await renderWithToken();
    await setOffline();
    await act(async () => clearSession());
    pushNotifications.reset.mockClear();

    await act(async () => onlineManager.setOnline(true));

    expect(pushNotifications.reset).toHaveBeenCalledTimes(1);
  });

  it('is registered for the next member after an offline sign-out', async () => {
    await renderWithToken();
    await waitForRegistrations(['first']);
    await setOffline();
    await act(async () => clearSession());

    await act(async () => {
      onlineManager.setOnline(true);
      setCurrentUser(buildUser({ id: 'noor' }));
      useSessionStore.setState({ token: 'second-session' });
    });

    await waitForRegistrations(['first', 'first']);
  });
});

describe('a push', () => {
  it.each([
    ['sam', true],
    ['noor', false],
  ])('for %s is shown to sam in the foreground: %s', async (userId, isShown) => {
    const { pushNotifications } = await renderApp();

    expect(await act(async () => pushNotifications.emitPush({ userId }))).toBe(isShown);
  });

  it('is marked as read by a tap', async () => {
    const { pushNotifications } = await renderApp();

    await act(async () =>
      pushNotifications.emitTap({ url: 'crewglow://feed', userId: 'sam', notificationId: 'N1' }),
    );

    await waitFor(() =>
      expect(getRequests('post', '/notifications/{id}/read')).toMatchObject([
        { url: '/notifications/N1/read' },
      ]),
    );
  });
});

describe('the permission', () => {
  it('is not requested when the member declines the explanation', async () => {
    const { pushNotifications } = await renderWithPermission('undetermined');

    await pressButton('Not now');

    expect(pushNotifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested when the member accepts the explanation', async () => {
    const { pushNotifications } = await renderWithPermission('undetermined');

    await pressButton('Turn on');

    expect(pushNotifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not explained again at the next launch', async () => {
    const services = await renderWithPermission('undetermined');
    await pressButton('Not now');

    await relaunchApp(services);
    await navigateTo('NotificationSettings');

    await screen.findByText('Turn on notifications');
    expect(screen.queryByText('Stay in the loop')).toBeNull();
  });

  it('is read again when the app returns from the settings', async () => {
    const { pushNotifications } = await renderWithPermission('denied');
    await navigateTo('NotificationSettings');
    await pressButton('Open settings');
    pushNotifications.getPermission.mockResolvedValue('granted');

    await act(async () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });

    await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  });
});

describe('a push switch', () => {
  it('returns to its value when the save fails', async () => {
    mockApi('get', '/me/notification-settings', SETTINGS);
    mockApiError('patch', '/me/notification-settings', 500, 'internal_error');
    await renderApp();
    await navigateTo('NotificationSettings');

    await userEvent.press(await screen.findByRole('switch', { name: 'New posts' }));

    await screen.findByText('Something went wrong. Try again.');
    await waitFor(() => expect(screen.getByRole('switch', { name: 'New posts' })).toBeChecked());
  });
});
