import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { clearSession, type User } from '@/stores/session-store';
import {
  getRequests,
  mockApi,
  mockApiError,
  mockApiTimeout,
  mockNetworkError,
} from '../../../../test/api-mock';
import { buildAdminCourse } from '../../../../test/fixtures/admin-courses';
import { buildUser } from '../../../../test/fixtures/members';
import { navigateTo, relaunchApp, renderApp } from '../../../../test/render-app';
import { useRetainedDrafts } from './draft/retained-drafts';

const DRAFT_PATH = 'course-drafts/safety/draft.json';
const ADMIN = buildUser({ role: 'admin' });

async function editDescription(text: string) {
  mockApi('get', '/admin/courses/{id}', buildAdminCourse());
  mockApi('get', '/admin/audience/size', { memberCount: 3, partnerCount: 0 });
  const services = await renderApp({ user: ADMIN });
  await navigateTo('CourseBuilder', { courseId: 'safety' });
  await screen.findByText('3 people, no partners');
  await userEvent.paste(screen.getByLabelText('Description (optional)'), text);
  return services;
}

async function storeDescription(text: string) {
  const services = await editDescription(text);
  await waitFor(() => expect(services.fileStore.files.has(DRAFT_PATH)).toBe(true));
  return services;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function expireSessionOnSave() {
  mockApiError('put', '/admin/courses/{id}', 401, 'unauthenticated');
  await pressButton('Save draft');
  await screen.findByText(/^You were signed out with unsaved changes to 1 course\./);
}

async function signIn(user: User) {
  mockApi('post', '/auth/code', undefined);
  mockApi('post', '/auth/verify', { token: 'new-token', user });
  await userEvent.paste(screen.getByLabelText('E-mail address'), user.email);
  await pressButton('Send code');
  // userEvent would go on to blur the input, which a successful sign-in has unmounted.
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482913');
  await screen.findByRole('tab', { name: 'Learn' });
}

describe('unsaved changes after a 401', () => {
  it('leaves no file on the phone', async () => {
    const { fileStore } = await storeDescription('Confidential');

    await expireSessionOnSave();

    expect(fileStore.files.size).toBe(0);
  });

  it('restores an open draft when its author signs in again', async () => {
    await editDescription('Worth keeping');
    await expireSessionOnSave();

    await signIn(ADMIN);
    await navigateTo('CourseBuilder', { courseId: 'safety' });

    expect(await screen.findByDisplayValue('Worth keeping')).toBeOnTheScreen();
  });

  it('restores a draft whose builder was closed', async () => {
    const { fileStore } = await storeDescription('Worth keeping');
    await pressButton('Back');
    mockApiError('get', '/admin/courses/{id}', 401, 'unauthenticated');
    await navigateTo('CourseBuilder', { courseId: 'other' });
    await screen.findByText(/^You were signed out/);

    await signIn(ADMIN);

    expect(fileStore.files.get(DRAFT_PATH)).toContain('Worth keeping');
  });

  it.each([
    ['another admin', { ...ADMIN, id: 'another-admin' }],
    ['an author who is no longer an admin', buildUser({ role: 'member' })],
  ])('discards them when %s signs in', async (_description, user) => {
    const { fileStore } = await storeDescription('Confidential');
    await expireSessionOnSave();

    await signIn(user);

    expect([fileStore.files.has(DRAFT_PATH), useRetainedDrafts.getState().drafts]).toEqual([false, []]);
  });
});

describe('course builder', () => {
  it('opens unsaved changes after a relaunch without the server', async () => {
    const services = await storeDescription('Typed on the bus');
    mockNetworkError('get', '/admin/courses/{id}');

    await relaunchApp(services);
    await navigateTo('CourseBuilder', { courseId: 'safety' });

    expect(await screen.findByDisplayValue('Typed on the bus')).toBeOnTheScreen();
  });

  it("keeps the draft's content out of AsyncStorage", async () => {
    await storeDescription('Typed on the bus');

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(storedEntries)).not.toContain('Typed on the bus');
  });

  it('deletes the stored draft once the course is saved', async () => {
    const { fileStore } = await storeDescription('Done');
    mockApi('put', '/admin/courses/{id}', buildAdminCourse({ description: 'Done', version: 2 }));

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(fileStore.files.has(DRAFT_PATH)).toBe(false);
  });

  it('stores no draft after the session has ended', async () => {
    const { fileStore } = await editDescription('Confidential');

    await act(async () => clearSession());

    expect(fileStore.files.size).toBe(0);
  });

  it('shows an error when the phone cannot store the draft', async () => {
    const { fileStore } = await storeDescription('First');
    fileStore.writeText = () => Promise.reject(new Error('no space left on device'));

    await userEvent.paste(screen.getByLabelText('Title'), 'Second');

    expect(await screen.findByText(/Couldn't keep your changes on this phone/)).toBeOnTheScreen();
  });

  it('updates a new course that was edited while it was being created', async () => {
    mockApi('get', '/admin/audience/size', { memberCount: 3, partnerCount: 0 });
    await renderApp({ user: ADMIN });
    await navigateTo('CourseBuilder');
    await userEvent.paste(await screen.findByLabelText('Title'), 'Safty');
    mockApi('get', '/admin/courses/{id}', buildAdminCourse({ title: 'Safty' }));
    mockApi('post', '/admin/courses', async () => {
      fireEvent.changeText(screen.getByLabelText('Title'), 'Safety');
      return buildAdminCourse({ title: 'Safty' });
    });
    await pressButton('Save draft');
    await screen.findByText('Draft saved');

    await pressButton('Save draft');

    expect(getRequests('put', '/admin/courses/{id}')[0]?.body).toMatchObject({ title: 'Safety' });
  });

  it('repeats a save that timed out with the same idempotency key', async () => {
    await editDescription('Done');
    mockApiTimeout('put', '/admin/courses/{id}');
    await pressButton('Save draft');
    await screen.findByText('The server took too long to answer. Try again.');

    await pressButton('Save draft');

    const [firstRequest, secondRequest] = getRequests('put', '/admin/courses/{id}');
    expect(secondRequest?.idempotencyKey).toBe(firstRequest?.idempotencyKey ?? 'missing');
  });

  it('reports a conflict even when the newer version cannot be loaded', async () => {
    await editDescription('Written second');
    mockApiError('put', '/admin/courses/{id}', 409, 'course_version_conflict');
    mockApiTimeout('get', '/admin/courses/{id}');

    await pressButton('Save draft');

    expect(await screen.findByText('Someone saved this course after you opened it')).toBeOnTheScreen();
  });

  it('saves the draft of a deleted course as a new course', async () => {
    await editDescription('Worth keeping');
    mockApiError('put', '/admin/courses/{id}', 404, 'not_found');
    mockApiError('get', '/admin/courses/{id}', 404, 'not_found');
    mockApi('post', '/admin/courses', buildAdminCourse({ id: 'copy' }));
    await pressButton('Save draft');

    await userEvent.press(await screen.findByText('Save mine as a copy'));

    expect(getRequests('post', '/admin/courses')[0]?.body).toMatchObject({ description: 'Worth keeping' });
  });
});
