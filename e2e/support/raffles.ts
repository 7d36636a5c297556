import dayjs from 'dayjs';
import type { RequestBody } from '@/api/types';
import { callApi, createMember, createSession } from './api';

export async function createRaffle(
  tagId: string,
  changes: Partial<RequestBody<'post', '/admin/raffles'>> = {},
) {
  const body = {
    title: 'Spring prize draw',
    prize: 'Picnic basket',
    drawAt: dayjs().add(3, 'day').startOf('hour').toISOString(),
    tagIds: [tagId],
    ...changes,
  };
  return callApi(await createSession('lia'), 'post', '/admin/raffles', { body });
}

/** Creates a member of the raffle's audience who has entered it. */
export async function createEntrant({ id, tagIds }: { id: string; tagIds: string[] }, name: string) {
  const entrant = await createMember({ name, tagIds });
  await callApi(entrant, 'post', '/raffles/{id}/enter', { params: { id } });
  return entrant;
}
