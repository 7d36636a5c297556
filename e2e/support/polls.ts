import dayjs from 'dayjs';
import type { RequestBody } from '@/api/types';
import { callApi, createSession } from './api';

export async function createPoll(tagId: string, changes: Partial<RequestBody<'post', '/admin/polls'>> = {}) {
  const body = {
    question: 'Which day suits the summer barbecue?',
    options: ['Thursday evening', 'Friday lunch', 'Saturday afternoon'],
    closesAt: dayjs().add(3, 'day').startOf('hour').toISOString(),
    tagIds: [tagId],
    ...changes,
  };
  return callApi(await createSession('lia'), 'post', '/admin/polls', { body });
}
