import { StackActions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { openLink, useLinkStore } from '@/stores/link-store';
import { navigationRef } from './navigation-ref';
import type { RootRoutes } from './route-types';

type LinkTarget = { [Name in keyof RootRoutes]: { name: Name; params?: RootRoutes[Name] } }[keyof RootRoutes];

const ITEM_TARGETS = new Map<string, (id: string) => LinkTarget>([
  ['posts', (postId) => ({ name: 'Post', params: { postId } })],
  ['polls', (pollId) => ({ name: 'Poll', params: { pollId } })],
  ['raffles', (raffleId) => ({ name: 'Raffle', params: { raffleId } })],
  ['courses', (courseId) => ({ name: 'Course', params: { courseId } })],
  ['events', (eventId) => ({ name: 'Event', params: { eventId } })],
]);

const SCREEN_TARGETS = new Map<string, LinkTarget>([
  ['feed', { name: 'Tabs', params: { screen: 'Feed' } }],
  ['learn', { name: 'Tabs', params: { screen: 'Learn' } }],
  ['calendar', { name: 'Tabs', params: { screen: 'Calendar' } }],
  ['files', { name: 'Tabs', params: { screen: 'Files' } }],
  ['store', { name: 'Tabs', params: { screen: 'Store' } }],
  ['raffles', { name: 'Raffles' }],
  ['redemptions', { name: 'Redemptions' }],
  ['notifications', { name: 'Inbox' }],
  ['profile', { name: 'Profile' }],
]);

/** Returns the screen that the end of the link's path names, or undefined for an unknown link. */
export function getLinkTarget(url: string): LinkTarget | undefined {
  const segments = url.replace(/[?#].*/, '').split('/');
  const [lastSegment = '', parentSegment = ''] = segments.filter(Boolean).reverse();
  return ITEM_TARGETS.get(parentSegment)?.(lastSegment) ?? SCREEN_TARGETS.get(lastSegment);
}

function showTarget({ name, params }: LinkTarget): void {
  const currentRoute = navigationRef.getCurrentRoute();
  if (name === 'Tabs') {
    navigationRef.dispatch(StackActions.popTo(name, params));
  } else if (currentRoute?.name !== name || JSON.stringify(currentRoute.params) !== JSON.stringify(params)) {
    // `navigate` would give an open screen another item, and keep what the member had typed into it.
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

function openPendingLink(): void {
  const { pendingUrl } = useLinkStore.getState();
  // The tabs exist only once the member has signed in and completed their profile.
  if (pendingUrl && navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs')) {
    useLinkStore.setState({ pendingUrl: null });
    const target = getLinkTarget(pendingUrl);
    if (target) {
      showTarget(target);
    }
  }
}

function handleSystemLink(url: string | null): void {
  if (url) {
    // Otherwise a restart after a crash would open the same link again.
    clearInitialURL();
    openLink(url);
  }
}

/** Opens the links that the system, a notification or the inbox hands to the app, after sign-in if needed. */
export function useDeepLinks(): void {
  useEffect(() => {
    const linkSubscription = addEventListener('url', ({ url }) => handleSystemLink(url));
    const unsubscribeFromStore = useLinkStore.subscribe(openPendingLink);
    const unsubscribeFromNavigation = navigationRef.addListener('state', openPendingLink);
    handleSystemLink(getLinkingURL());
    openPendingLink();
    return () => {
      linkSubscription.remove();
      unsubscribeFromStore();
      unsubscribeFromNavigation();
    };
  }, []);
}
