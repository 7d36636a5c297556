import type { Test } from 'supertest';
import type { z } from 'zod';
import type { createPollSchema } from '../../src/modules/polls/polls.schemas.ts';
import { requireSuccess } from '../client.ts';
import { createAdmin, type TestMember } from './members.ts';

export interface TestPoll {
  id: string;
  options: { id: string }[];
}

export const POLL_INPUT = {
  question: 'Where should we meet?',
  options: ['Park', 'Office', 'Beach'],
  closesAt: '2027-03-12T12:00:00.000Z',
};

/** Publishes `POLL_INPUT` to everyone, unless `options` says otherwise. */
export async function createPoll(
  options: Partial<z.input<typeof createPollSchema>> = {},
  admin?: TestMember,
): Promise<TestPoll> {
  const { client } = admin ?? (await createAdmin());
  return requireSuccess(client.post('/admin/polls', { ...POLL_INPUT, ...options }));
}

export function sendVote(member: TestMember, poll: TestPoll, optionIndex = 0): Test {
  return member.client.post(`/polls/${poll.id}/vote`, { optionId: poll.options[optionIndex]?.id });
}
