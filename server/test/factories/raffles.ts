import type { z } from 'zod';
import type { createRaffleSchema } from '../../src/modules/raffles/raffles.schemas.ts';
import { requireSuccess } from '../client.ts';
import { createAdmin, type TestMember } from './members.ts';

export const RAFFLE_INPUT = { title: 'Ride to work', prize: 'City bike', drawAt: '2027-03-12T12:00:00.000Z' };

/** Publishes `RAFFLE_INPUT` to everyone, unless `options` says otherwise. */
export async function createRaffle(
  options: Partial<z.input<typeof createRaffleSchema>> = {},
  admin?: TestMember,
): Promise<{ id: string }> {
  const { client } = admin ?? (await createAdmin());
  return requireSuccess(client.post('/admin/raffles', { ...RAFFLE_INPUT, ...options }));
}

export async function enterRaffle(raffle: { id: string }, members: TestMember[]): Promise<void> {
  for (const member of members) {
    await requireSuccess(member.client.post(`/raffles/${raffle.id}/enter`));
  }
}
