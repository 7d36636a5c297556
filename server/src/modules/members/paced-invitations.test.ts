import { describe, expect, it } from 'vitest';
import { createMember, createMembers } from '../../../test/factories/members.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { createContext } from '../../context.ts';
import { updateUserRow } from './members.repository.ts';
import { queuePacedInvitations } from './paced-invitations.service.ts';

function inviteMembers(members: { id: string }[]) {
  return queuePacedInvitations(
    createContext(dependencies),
    members.map((member) => member.id),
  );
}

describe('queuePacedInvitations', () => {
  it('sends one invitation every two seconds', async () => {
    await inviteMembers(await createMembers(4));

    clock.advanceTime(2_000);
    await runDueJobs();

    expect(dependencies.mailer.mails).toHaveLength(2);
  });

  it('queues a second batch behind the first', async () => {
    await inviteMembers(await createMembers(3));

    const { lastSendAt } = await inviteMembers(await createMembers(1));

    expect(lastSendAt).toEqual(new Date('2027-03-10T12:00:06Z'));
  });

  it('skips a member whose invitation is already queued', async () => {
    const members = await createMembers(2);
    await inviteMembers(members);

    const { invitedUserIds } = await inviteMembers(members);

    expect(invitedUserIds).toEqual([]);
  });

  it.each([{ isActive: false }, { lastSignedInAt: new Date('2027-03-01') }])(
    'skips a member with %o',
    async (changes) => {
      const member = await createMember();
      await updateUserRow(dependencies.pool, member.id, changes);

      const { invitedUserIds } = await inviteMembers([member]);

      expect(invitedUserIds).toEqual([]);
    },
  );
});
