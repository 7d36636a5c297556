import { act, waitFor } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { useLinkStore } from '@/stores/link-store';
import { setCurrentUser, useSessionStore } from '@/stores/session-store';
import { createFakeServices } from '../../test/fakes/services';
import { buildUser } from '../../test/fixtures/members';
import { renderApp } from '../../test/render-app';
import { getLinkTarget } from './linking';
import { navigationRef } from './navigation-ref';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove() {} })),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(getLinkingURL).mockReturnValue(null);
  useLinkStore.setState({ pendingUrl: null });
});

function getStack() {
  return navigationRef.getRootState()?.routes.map(({ name, params }) => [name, params]);
}

function emitLink(url: string) {
  return act(async () => jest.mocked(addEventListener).mock.lastCall?.[1]({ url }));
}

function signIn(user = buildUser()) {
  return act(async () => {
    setCurrentUser(user);
    useSessionStore.setState({ token: 'session-token' });
  });
}

const POST_STACK = [
  ['Tabs', undefined],
  ['Post', { postId: 'P1' }],
];

describe('getLinkTarget', () => {
  it.each([
    ['crewglow://polls/P1', { name: 'Poll', params: { pollId: 'P1' } }],
    ['crewglow://raffles/R1/', { name: 'Raffle', params: { raffleId: 'R1' } }],
    ['crewglow:///courses/C1?source=mail', { name: 'Course', params: { courseId: 'C1' } }],
    ['crewglow://events/E1', { name: 'Event', params: { eventId: 'E1' } }],
    ['crewglow://redemptions', { name: 'Redemptions' }],
    ['crewglow://notifications', { name: 'Inbox' }],
    ['crewglow://', undefined],
    ['crewglow://posts', undefined],
    ['crewglow://constructor/1', undefined],
  ])('resolves %s', (url, expectedTarget) => {
    expect(getLinkTarget(url)).toEqual(expectedTarget);
  });
});

describe('a link', () => {
  it('opens its screen above the tabs from a cold start', async () => {
    jest.mocked(getLinkingURL).mockReturnValue('crewglow://posts/P1');

    await renderApp();

    await waitFor(() => expect(getStack()).toEqual(POST_STACK));
  });

  it('waits for the sign-in and the profile form', async () => {
    jest.mocked(getLinkingURL).mockReturnValue('crewglow://posts/P1');
    await renderApp({ user: null });
    await signIn(buildUser({ isProfileComplete: false }));

    await signIn();

    await waitFor(() => expect(getStack()).toEqual(POST_STACK));
  });

  it('does not open the current screen a second time', async () => {
    await renderApp();
    await emitLink('crewglow://posts/P1');

    await emitLink('crewglow://posts/P1');

    expect(getStack()).toEqual(POST_STACK);
  });

  it('returns to a tab from another screen', async () => {
    await renderApp();
    await emitLink('crewglow://posts/P1');

    await emitLink('crewglow://calendar');

    expect([getStack()?.length, navigationRef.getCurrentRoute()?.name]).toEqual([1, 'Calendar']);
  });
});

describe('a tap on a push', () => {
  function createServicesWithTap() {
    const services = createFakeServices();
    services.pushNotifications.emitTap({ url: 'crewglow://posts/P1', userId: 'sam' });
    return services;
  }

  it('opens its screen from a cold start', async () => {
    await renderApp({ services: createServicesWithTap() });

    await waitFor(() => expect(getStack()).toEqual(POST_STACK));
  });

  it('opens its screen after its recipient signs in', async () => {
    await renderApp({ user: null, services: createServicesWithTap() });

    await signIn();

    await waitFor(() => expect(getStack()).toEqual(POST_STACK));
  });

  it('opens nothing after another member signs in', async () => {
    await renderApp({ user: null, services: createServicesWithTap() });

    await signIn(buildUser({ id: 'noor' }));

    expect(getStack()).toEqual([['Tabs', undefined]]);
  });
});
