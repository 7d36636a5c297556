import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openBrowserAsync } from 'expo-web-browser';
import type { Post } from '@/api/posts.api';
import { getRequests, mockApi, mockApiError, mockApiTimeout } from '../../../test/api-mock';
import { buildMedia } from '../../../test/fixtures/media';
import { buildUser } from '../../../test/fixtures/members';
import { buildComment, buildPost } from '../../../test/fixtures/posts';
import { navigateTo, renderApp } from '../../../test/render-app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), VideoExportPreset: {} }));

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openPost(post: Post) {
  mockApi('get', '/posts/{id}', post);
  await renderApp();
  await navigateTo('Post', { postId: post.id });
}

async function openEditor(post?: Post) {
  mockApi('post', '/admin/posts', buildPost());
  mockApi('patch', '/admin/posts/{id}', buildPost());
  mockApi('get', '/admin/posts/{id}', post ?? buildPost());
  const services = await renderApp({ user: buildUser({ role: 'admin' }) });
  await navigateTo('PostEditor', post && { postId: post.id });
  return services;
}

async function addLink(address: string) {
  await pressButton('Add link');
  const input = await screen.findByLabelText('Web address');
  await userEvent.type(input, address, { submitEditing: true });
  await screen.findByRole('button', { name: 'Remove link' });
}

describe('post screen', () => {
  beforeEach(() => mockApi('get', '/posts/{id}/comments', { items: [], nextCursor: null }));

  it('opens a link card in the in-app browser', async () => {
    await openPost(buildPost({ type: 'link', linkUrl: 'https://example.com/a', linkTitle: 'Article' }));

    await userEvent.press(await screen.findByRole('link', { name: 'Open Article' }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/a');
  });

  it('shows a comment that was added since the last visit', async () => {
    await openPost(buildPost());
    await screen.findByText('No comments yet');
    await pressButton('Back');
    mockApi('get', '/posts/{id}/comments', {
      items: [buildComment({ text: 'Added later' })],
      nextCursor: null,
    });

    await navigateTo('Post', { postId: 'post' });

    expect(await screen.findByText('Added later')).toBeOnTheScreen();
  });

  it('loads the comments again after they failed to load', async () => {
    mockApiError('get', '/posts/{id}/comments', 500, 'internal_error');
    await openPost(buildPost());
    await screen.findByText("Couldn't load the comments");
    mockApi('get', '/posts/{id}/comments', { items: [buildComment()], nextCursor: null });

    await pressButton('Try again');

    expect(await screen.findByText('Well done')).toBeOnTheScreen();
  });

  it('keeps a comment whose request timed out', async () => {
    mockApiTimeout('post', '/posts/{id}/comments');
    await openPost(buildPost());
    await userEvent.paste(await screen.findByLabelText('Write a comment'), 'Well done');

    await pressButton('Send comment');

    await screen.findByText('The server took too long to answer. Try again.');
    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Well done');
  });

  it('does not send a comment of 501 characters', async () => {
    await openPost(buildPost());

    await userEvent.paste(await screen.findByLabelText('Write a comment'), '🎉'.repeat(501));

    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });

  it('lists a comment once when the response to a retry repeats one that is already loaded', async () => {
    const comment = buildComment();
    mockApi('get', '/posts/{id}/comments', { items: [comment], nextCursor: null });
    mockApi('post', '/posts/{id}/comments', { ...comment, commentCount: 1, pointsDelta: 2, pointBalance: 2 });
    await openPost(buildPost());
    await userEvent.paste(await screen.findByLabelText('Write a comment'), comment.text);

    await pressButton('Send comment');

    await screen.findByRole('button', { name: '1 comment' });
    expect(screen.getAllByText(comment.text)).toHaveLength(1);
  });
});

describe('post editor', () => {
  it('refuses a video over 200 MB before sending it', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
      canceled: false,
      assets: [{ type: 'video', uri: 'file:///tour.mp4', fileName: 'tour.mp4', width: 1_280, height: 720 }],
    });
    const services = await openEditor();
    services.fileTransfer.getFileSize.mockResolvedValue(209_715_201);

    await pressButton('Add video');

    await screen.findByText('tour.mp4 is over 200 MB');
    expect(getRequests('post', '/files/upload-url')).toEqual([]);
  });

  it('saves the fetched card with the title that the admin edited', async () => {
    mockApi('post', '/admin/link-cards', { title: 'Their title', image: buildMedia({ fileId: 'cover' }) });
    await openEditor();
    await addLink('example.com');
    await userEvent.paste(screen.getByDisplayValue('Their title'), 'Our title');

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(getRequests('post', '/admin/posts')[0]?.body).toMatchObject({
      type: 'link',
      linkUrl: 'https://example.com/',
      linkTitle: 'Our title',
      fileIds: ['cover'],
    });
  });

  it('adds the link when its card cannot be fetched', async () => {
    mockApiTimeout('post', '/admin/link-cards');
    await openEditor();

    await addLink('example.com');

    expect(screen.getByText(/Couldn't read that page/)).toBeOnTheScreen();
  });

  it('asks for a message when the post has nothing else', async () => {
    await openEditor();

    await pressButton('Save draft');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it('sends a change to the partner switch alone', async () => {
    await openEditor(buildPost({ tagIds: ['north'] }));
    await pressButton('Edit who sees this');
    await userEvent.press(await screen.findByRole('switch', { name: 'Leave out partners' }));
    await pressButton('Done');

    await pressButton('Save changes');

    await screen.findByText('Saved');
    expect(getRequests('patch', '/admin/posts/{id}')[0]?.body).toMatchObject({
      tagIds: ['north'],
      isEmployeesOnly: true,
    });
  });

  it('does not send the fields that the admin left untouched', async () => {
    await openEditor(buildPost({ tagIds: ['north'] }));
    await userEvent.paste(await screen.findByLabelText('Message'), 'Edited');

    await pressButton('Save changes');

    await waitFor(() => expect(getRequests('patch', '/admin/posts/{id}')).toHaveLength(1));
    expect(getRequests('patch', '/admin/posts/{id}')[0]?.body).toEqual({
      body: 'Edited',
      scheduledAt: null,
      shouldNotify: true,
    });
  });
});
