import { resetAccountStores } from '@/stores/account-store';
import { getRequests, mockApi, mockNetworkError } from '../../../test/api-mock';
import { queuePostViews, sendPostViews } from './post-views';

function getSentBatches() {
  return getRequests('post', '/post-views').map((request) => request.body);
}

beforeEach(() => {
  resetAccountStores();
  mockApi('post', '/post-views', undefined);
});

it('sends each view once, in one request', async () => {
  queuePostViews(['b'], 'opened');
  queuePostViews(['a', 'b'], 'seen');

  await sendPostViews();
  await sendPostViews();

  expect(getSentBatches()).toEqual([{ seenPostIds: ['a'], openedPostIds: ['b'] }]);
});

it('keeps the views of a failed request for the next one', async () => {
  mockNetworkError('post', '/post-views');
  queuePostViews(['a'], 'seen');
  await sendPostViews();
  queuePostViews(['b'], 'seen');

  await sendPostViews();

  expect(getSentBatches()[1]).toEqual({ seenPostIds: ['a', 'b'], openedPostIds: [] });
});

it('still reports a post that is opened while its batch is being sent', async () => {
  queuePostViews(['a'], 'seen');
  const firstRequest = sendPostViews();
  queuePostViews(['a'], 'opened');
  await firstRequest;

  await sendPostViews();

  expect(getSentBatches()[1]).toEqual({ seenPostIds: [], openedPostIds: ['a'] });
});

it('reports nothing of the previous account', async () => {
  queuePostViews(['a'], 'seen');
  resetAccountStores();

  await sendPostViews();

  expect(getSentBatches()).toEqual([]);
});
