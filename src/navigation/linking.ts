import { StackActions } from '@react-navigation/native';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { queueDeepLink, useLinkStore } from '@/stores/link-store';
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

function isCurrentScreen({ name, params }: LinkTarget): boolean {
  const currentRoute = navigationRef.getCurrentRoute();
  return currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params);
}

function showTarget(target: LinkTarget, queryClient: QueryClient): void {
  if (target.name === 'Tabs') {
    navigationRef.dispatch(StackActions.popTo(target.name, target.params));
  } else if (isCurrentScreen(target)) {
    void queryClient.refetchQueries({ type: 'active', stale: true });
  } else {
    // `navigate` would give an open screen another item, and keep what the member had typed into it.
    navigationRef.dispatch(StackActions.push(target.name, target.params));
  }
}

function openPendingLink(queryClient: QueryClient): void {
  const { pendingUrl } = useLinkStore.getState();
  // The tabs exist only once the member has signed in and completed their profile.
  if (pendingUrl && navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs')) {
    useLinkStore.setState({ pendingUrl: null });
    const target = getLinkTarget(pendingUrl);
    if (target) {
      showTarget(target, queryClient);
    }
  }
}

function handleSystemLink(url: string | null): void {
  if (url) {
    // Otherwise a restart after a crash would open the same link again.
    clearInitialURL();
    queueDeepLink(url);
  }
}

/** Opens the links that the system, a notification or the inbox hands to the app, after sign-in if needed. */
export function useDeepLinks(): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    const handleChange = () => openPendingLink(queryClient);
    const linkSubscription = addEventListener('url', ({ url }) => handleSystemLink(url));
    const unsubscribeFromStore = useLinkStore.subscribe(handleChange);
    const unsubscribeFromNavigation = navigationRef.addListener('state', handleChange);
    handleSystemLink(getLinkingURL());
    handleChange();
    return () => {
      linkSubscription.remove();
      unsubscribeFromStore();
      unsubscribeFromNavigation();
    };
  }, [queryClient]);
}
