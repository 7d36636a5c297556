import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ScrollView } from 'react-native';
import { httpClient } from '@/api/client';
import type { Post } from '@/api/posts.api';
import { getRequests, mockApi, mockApiError, mockNetworkError } from '../../../test/api-mock';
import { buildMedia } from '../../../test/fixtures/media';
import { buildPost } from '../../../test/fixtures/posts';
import { buildSummary } from '../../../test/fixtures/summary';
import { relaunchApp, renderApp } from '../../../test/render-app';
import { videoPlayers } from '../../../test/video-mock';

const mockOnCardRender = jest.fn();

// Wraps the real card in a Profiler.
jest.mock('@/features/posts/components/PostCard', () => {
  const { createElement, Profiler } = jest.requireActual('react');
  const { PostCard } = jest.requireActual('@/features/posts/components/PostCard');
  return {
    PostCard: (props: { post: Post }) =>
      createElement(
        Profiler,
        { id: props.post.id, onRender: mockOnCardRender },
        createElement(PostCard, props),
      ),
  };
});

const POST = buildPost({ likeCount: 7 });
const LIKED = { isLiked: true, likeCount: 8, pointsDelta: 1, pointBalance: 1 };
const UNLIKED = { isLiked: false, likeCount: 7, pointsDelta: -1, pointBalance: 0 };

function mockFeed(items: Post[]) {
  mockApi('get', '/feed', { items, nextCursor: null });
}

/** Returns a responder for `mockApi` that answers only once `respond` is called. */
function deferResponse<Body>(body: Body) {
  let resolveResponse: (body: Body) => void;
  const response = new Promise<Body>((resolve) => (resolveResponse = resolve));
  return { getResponse: () => response, respond: () => act(async () => resolveResponse(body)) };
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

async function pressButton(name: string) {
  await userEvent.press(await findButton(name));
}

/** Launches the app once, so that `post` is saved on the phone, and returns what a relaunch needs. */
async function cacheFeed(post = POST) {
  mockFeed([post]);
  const services = await renderApp();
  await screen.findByText(post.body);
  return services;
}

describe('likes', () => {
  beforeEach(() => mockFeed([POST]));

  it('shows a like before the response', async () => {
    mockApi('post', '/posts/{id}/like', deferResponse(LIKED).getResponse);
    await renderApp();

    await pressButton('Like, 7 likes');

    expect(await findButton('Unlike, 8 likes')).toBeOnTheScreen();
  });

  it('rolls a failed like back', async () => {
    mockApiError('post', '/posts/{id}/like', 500, 'internal_error');
    await renderApp();

    await pressButton('Like, 7 likes');

    await screen.findByText('Something went wrong. Try again.');
    expect(await findButton('Like, 7 likes')).toBeOnTheScreen();
  });

  it('sends an unlike only after the like has been answered', async () => {
    const like = deferResponse(LIKED);
    mockApi('post', '/posts/{id}/like', like.getResponse);
    mockApi('delete', '/posts/{id}/like', UNLIKED);
    await renderApp();

    await pressButton('Like, 7 likes');
    await pressButton('Unlike, 8 likes');

    await findButton('Like, 7 likes');
    expect(getRequests('delete', '/posts/{id}/like')).toHaveLength(0);
    await like.respond();
    await waitFor(() => expect(getRequests('delete', '/posts/{id}/like')).toHaveLength(1));
  });

  it('reloads the post after a 409', async () => {
    mockApiError('post', '/posts/{id}/like', 409, 'already_liked');
    mockApi('get', '/posts/{id}', { ...POST, isLiked: true, likeCount: 12 });
    await renderApp();

    await pressButton('Like, 7 likes');

    expect(await findButton('Unlike, 12 likes')).toBeOnTheScreen();
  });

  it('drops a post that turns out to be gone', async () => {
    mockApiError('post', '/posts/{id}/like', 404, 'not_found');
    mockApiError('get', '/posts/{id}', 404, 'not_found');
    await renderApp();

    await pressButton('Like, 7 likes');

    expect(await screen.findByText('Nothing for you yet')).toBeOnTheScreen();
  });

  it('renders only the liked card again', async () => {
    mockFeed([buildPost({ id: 'above' }), POST, buildPost({ id: 'below' })]);
    mockApi('post', '/posts/{id}/like', LIKED);
    await renderApp();
    await waitFor(() => expect(screen.getAllByText(POST.body)).toHaveLength(3));
    mockOnCardRender.mockClear();

    await pressButton('Like, 7 likes');

    await screen.findByText('+1 point');
    expect(new Set(mockOnCardRender.mock.calls.map(([id]) => id))).toEqual(new Set(['post']));
  });

  it('keeps a like when an older feed response arrives after it', async () => {
    const services = await cacheFeed();
    const feed = deferResponse({ items: [{ ...POST, body: 'Refreshed' }], nextCursor: null });
    mockApi('get', '/feed', feed.getResponse);
    mockApi('post', '/posts/{id}/like', LIKED);
    await relaunchApp(services);
    await pressButton('Like, 7 likes');
    await screen.findByText('+1 point');

    await feed.respond();

    await screen.findByText('Refreshed');
    expect(await findButton('Unlike, 8 likes')).toBeOnTheScreen();
  });
});

it('opens the only unconfirmed must-read post from its shortcut, without the list', async () => {
  const post = buildPost({
    title: 'Fire exits',
    mustRead: { isUrgent: false, isConfirmed: false, revision: 1 },
  });
  mockFeed([post]);
  mockApi('get', '/posts/{id}', post);
  mockApi('get', '/me/summary', buildSummary({ mustReadCount: 1 }));
  await renderApp();

  await pressButton('1 post must-read');

  expect(await findButton("I've read this")).toBeOnTheScreen();
});

describe('a feed of 1,000 videos', () => {
  // The height that the FlashList mock measures for every row.
  const ROW_HEIGHT = 120;

  beforeEach(async () => {
    const media = [buildMedia({ kind: 'video' })];
    mockFeed(
      Array.from({ length: 1_000 }, (_, index) =>
        buildPost({ id: `post-${index}`, type: 'video', body: `Video ${index}`, media }),
      ),
    );
    await renderApp();
    await screen.findByText('Video 0');
  });

  async function scrollToRow(index: number) {
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: {
        contentOffset: { x: 0, y: index * ROW_HEIGHT },
        contentSize: { width: 390, height: 1_000 * ROW_HEIGHT },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await screen.findByText(`Video ${index}`);
  }

  it('mounts the same number of rows at every scroll offset', async () => {
    const rowCounts = [];

    for (const index of [100, 500, 980]) {
      await scrollToRow(index);
      rowCounts.push(screen.getAllByText(/^Video \d+$/).length);
    }

    expect(rowCounts).toEqual([12, 12, 12]);
  });

  it('creates no video player while it scrolls', async () => {
    await scrollToRow(980);

    expect(videoPlayers).toEqual([]);
  });
});

describe('the cached page', () => {
  let interceptorId: number;
  afterEach(() => httpClient.interceptors.request.eject(interceptorId));

  function suspendRequests() {
    interceptorId = httpClient.interceptors.request.use(() => new Promise(() => undefined));
  }

  it('is shown at launch while no request has been answered', async () => {
    const services = await cacheFeed();
    suspendRequests();

    await relaunchApp(services);

    expect(await screen.findByText(POST.body)).toBeOnTheScreen();
  });

  it("keeps a picture's source when the refreshed page has a new link for it", async () => {
    const services = await cacheFeed({ ...POST, type: 'photo', media: [buildMedia()] });
    const media = [buildMedia({ url: '/media/picture?signature=second' })];
    const feed = deferResponse({
      items: [buildPost({ type: 'photo', body: 'Refreshed', media })],
      nextCursor: null,
    });
    mockApi('get', '/feed', feed.getResponse);
    await relaunchApp(services);
    await screen.findByText(POST.body);

    await feed.respond();

    await screen.findByText('Refreshed');
    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
      uri: 'https://api.example.com/media/picture?signature=first&variant=display',
      cacheKey: 'picture.display',
    });
  });

  it('has the Offline banner when the server cannot be reached', async () => {
    const services = await cacheFeed();
    mockNetworkError('get', '/feed');

    await relaunchApp(services);

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  it('has the shortcuts when the server cannot be reached', async () => {
    mockApi('get', '/me/summary', buildSummary({ openRaffleCount: 2 }));
    const services = await cacheFeed();
    await findButton('2 open raffles');
    mockNetworkError('get', '/me/summary');

    await relaunchApp(services);

    expect(await findButton('2 open raffles')).toBeOnTheScreen();
  });

  it('has only the pins that have not expired when the server cannot be reached', async () => {
    const pinnedPosts = [
      { id: 'current', title: 'Current pin', pinnedUntil: '2100-01-01T12:00:00.000Z' },
      { id: 'expired', title: 'Expired pin', pinnedUntil: '2020-01-01T12:00:00.000Z' },
    ];
    mockApi('get', '/me/summary', buildSummary({ pinnedPosts }));
    const services = await cacheFeed();
    await screen.findByText('Expired pin');
    mockNetworkError('get', '/me/summary');

    await relaunchApp(services);

    await screen.findByText('Current pin');
    expect(screen.queryByText('Expired pin')).toBeNull();
  });

  it('loses a post that the server no longer lists', async () => {
    const services = await cacheFeed();
    mockFeed([]);
    await relaunchApp(services);
    await screen.findByText('Nothing for you yet');
    mockNetworkError('get', '/feed');

    await relaunchApp(services);

    await screen.findByText('Offline');
    expect(screen.queryByText(POST.body)).toBeNull();
  });
});
