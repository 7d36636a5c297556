import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { captureRef } from 'react-native-view-shot';
import { mockApi, mockApiError } from '../../../test/api-mock';
import {
  buildCertificate,
  buildCourse,
  buildLesson,
  buildModule,
  buildProgress,
  buildQuiz,
} from '../../../test/fixtures/courses';
import { navigateTo, relaunchApp, renderApp } from '../../../test/render-app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openLesson(content = 'Text') {
  const lessons = [buildLesson('first', { content })];
  mockApi('get', '/courses/{id}', buildCourse({ modules: [buildModule({ lessons })] }));
  const services = await renderApp();
  await navigateTo('Lesson', { courseId: 'safety', lessonId: 'first' });
  return services;
}

async function openCertificate() {
  mockApi('get', '/certificates/{id}', buildCertificate());
  const services = await renderApp();
  await navigateTo('Certificate', { certificateId: 'certificate' });
  return services;
}

beforeEach(() => jest.mocked(openBrowserAsync).mockClear());

describe('lesson', () => {
  it('opens a link in the in-app browser', async () => {
    await openLesson('Read [the guide](https://example.com/guide).');

    await userEvent.press(await screen.findByRole('link', { name: 'the guide' }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/guide');
  });

  it("refuses a link with another app's scheme", async () => {
    await openLesson('Read [the guide](otherapp://guide).');

    await userEvent.press(await screen.findByRole('link', { name: 'the guide' }));

    expect(await screen.findByText("Couldn't open this link")).toBeOnTheScreen();
  });

  it('shows a Markdown image from another site as a link', async () => {
    await openLesson('![Floor plan](https://example.com/plan.png)');

    expect(await screen.findByRole('link', { name: 'Floor plan' })).toBeOnTheScreen();
  });

  it('shows the lesson as completed after another phone completed it', async () => {
    await openLesson();
    await screen.findByText('Text');
    mockApiError('post', '/lessons/{id}/complete', 409, 'lesson_already_completed');
    mockApi(
      'get',
      '/courses/{id}',
      buildCourse({ progress: buildProgress({ completedLessonIds: ['first'] }) }),
    );

    await pressButton('Complete course');

    expect(await screen.findByRole('button', { name: 'Next step' })).toBeOnTheScreen();
  });

  it('does not report a lesson as removed while only an offline copy of its course is loaded', async () => {
    const services = await openLesson();
    await waitFor(() => expect(services.fileStore.files.size).toBe(1));
    mockApiError('get', '/courses/{id}', 500, 'internal_error');
    await relaunchApp(services);

    await navigateTo('Lesson', { courseId: 'safety', lessonId: 'added-later' });

    expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  });

  it('deletes the offline copy when the course request returns 404', async () => {
    const services = await openLesson();
    await waitFor(() => expect(services.fileStore.files.size).toBe(1));
    mockApiError('get', '/me/course-ids', 500, 'internal_error');
    mockApiError('get', '/courses/{id}', 404, 'not_found');
    await relaunchApp(services);

    await navigateTo('Course', { courseId: 'safety' });

    await waitFor(() => expect(services.fileStore.files.size).toBe(0));
  });
});

describe('quiz', () => {
  it('clears an answer whose choices an admin has reordered', async () => {
    mockApi('get', '/courses/{id}', buildCourse());
    mockApi('get', '/quizzes/{id}', buildQuiz());
    await renderApp();
    await navigateTo('Quiz', { courseId: 'safety', quizId: 'quiz' });
    await userEvent.press(await screen.findByRole('radio', { name: 'Yes' }));
    const questions = [{ id: 'helmet', prompt: 'Do you wear a helmet?', choices: ['No', 'Yes'] }];
    mockApi('get', '/quizzes/{id}', buildQuiz({ questions, questionsHash: 'second' }));
    mockApiError('post', '/quizzes/{id}/submit', 409, 'quiz_changed');

    await pressButton('Submit answers');

    expect(await screen.findByRole('button', { name: 'Answer 1 more to submit' })).toBeDisabled();
  });
});

describe('certificate', () => {
  it('passes the captured PNG to the share sheet', async () => {
    jest.mocked(captureRef).mockResolvedValue('file:///cache/capture.png');
    const { sharing } = await openCertificate();

    await pressButton('Share as image');

    expect(sharing.shareFile).toHaveBeenCalledWith('file:///cache/capture.png', {
      mimeType: 'image/png',
      title: 'Certificate',
    });
  });

  it('shows an error when the capture fails', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('out of memory'));
    await openCertificate();

    await pressButton('Share as image');

    expect(await screen.findByText("Couldn't share the certificate. Try again.")).toBeOnTheScreen();
  });
});
