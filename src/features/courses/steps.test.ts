import dayjs from 'dayjs';
import { initializeI18n } from '@/i18n/i18n';
import { buildCourse, buildProgress } from '../../../test/fixtures/courses';
import { getDueStatus } from './due-date';
import { findCurrentCourse, findNextStep } from './steps';

beforeAll(initializeI18n);

describe('findNextStep', () => {
  it('skips completed lessons', () => {
    const course = buildCourse({ progress: buildProgress({ completedLessonIds: ['second'] }) });

    expect(findNextStep(course, 'first')?.title).toBe('Module 1 quiz');
  });

  it('returns to a skipped lesson after the last step', () => {
    expect(findNextStep(buildCourse(), 'quiz')?.id).toBe('first');
  });

  it.each([
    [false, 'quiz'],
    [true, undefined],
  ])('for an attempted quiz with isPassed %s returns %s', (isPassed, expectedId) => {
    const progress = buildProgress({
      completedLessonIds: ['first', 'second'],
      quizScores: [{ quizId: 'quiz', score: 60, attempts: 1, isPassed }],
    });

    expect(findNextStep(buildCourse({ progress }))?.id).toBe(expectedId);
  });
});

describe('findCurrentCourse', () => {
  it('returns the unfinished course with the latest activity', () => {
    const courses = [
      buildCourse({ id: 'new' }),
      buildCourse({
        id: 'older',
        progress: buildProgress({ status: 'in_progress', lastActivityAt: '2027-03-01' }),
      }),
      buildCourse({
        id: 'newer',
        progress: buildProgress({ status: 'in_progress', lastActivityAt: '2027-03-02' }),
      }),
      buildCourse({
        id: 'done',
        progress: buildProgress({ status: 'completed', lastActivityAt: '2027-03-03' }),
      }),
    ];

    expect(findCurrentCourse(courses)?.id).toBe('newer');
  });

  it('returns the first course when none has been started', () => {
    expect(findCurrentCourse([buildCourse({ id: 'due' }), buildCourse({ id: 'other' })])?.id).toBe('due');
  });
});

describe('getDueStatus', () => {
  beforeEach(() => jest.useFakeTimers({ now: dayjs('2027-03-10T12:00').toDate() }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['2027-03-10T11:59', 'Overdue'],
    ['2027-03-10T23:00', 'Due today'],
    ['2027-03-11T01:00', 'Due tomorrow'],
    ['2027-03-15T09:00', 'Due in 5 days'],
    ['2027-04-20T09:00', 'Due 20 April'],
  ])('describes %s as "%s"', (dueAt, expectedLabel) => {
    expect(getDueStatus({ dueAt, progress: buildProgress() })?.label).toBe(expectedLabel);
  });

  it('has no status for a completed course', () => {
    expect(
      getDueStatus({ dueAt: '2027-03-01', progress: buildProgress({ status: 'completed' }) }),
    ).toBeUndefined();
  });
});
