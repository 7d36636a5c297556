import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Post } from '@/api/posts.api';
import { getRequests, mockApi, mockApiError, mockNetworkError } from '../../../test/api-mock';
import { buildPost } from '../../../test/fixtures/posts';
import { relaunchApp, renderApp } from '../../../test/render-app';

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

/** Launches the app once, so that `POST` is saved on the phone, and returns what a relaunch needs. */
async function cacheFeed() {
  mockFeed([POST]);
  const services = await renderApp();
  await screen.findByText(POST.body);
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

describe('the cached page', () => {
  it('is shown at launch while no request has been answered', async () => {
    const services = await cacheFeed();
    mockApi('get', '/feed', deferResponse({ items: [], nextCursor: null }).getResponse);

    await relaunchApp(services);

    expect(await screen.findByText(POST.body)).toBeOnTheScreen();
  });

  it('has the Offline banner when the server cannot be reached', async () => {
    const services = await cacheFeed();
    mockNetworkError('get', '/feed');

    await relaunchApp(services);

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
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
