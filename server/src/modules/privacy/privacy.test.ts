import { describe, expect, it } from 'vitest';
import { createClient, requireSuccess } from '../../../test/client.ts';
import { postCode, requestCode, signIn } from '../../../test/factories/auth.ts';
import { uploadImage } from '../../../test/factories/media.ts';
import { createAdmin, createMember, createSuperadmin, createTag } from '../../../test/factories/members.ts';
import { createComment, createPost, editPost } from '../../../test/factories/posts.ts';
import { createPendingRedemption } from '../../../test/factories/rewards.ts';
import { clock } from '../../../test/test-server.ts';
import { DAY_MS } from '../../lib/time.ts';

describe('company settings', () => {
  it('are empty at first', async () => {
    const response = await (await createMember()).client.get('/company-settings');

    expect(response.body).toEqual({
      companyName: 'Example Ltd',
      termsUrl: null,
      privacyPolicyUrl: null,
      contactEmail: null,
    });
  });

  it('keep the fields that an edit omits', async () => {
    const { client } = await createSuperadmin();
    await requireSuccess(client.patch('/admin/company-settings', { termsUrl: 'https://example.com/terms' }));

    await requireSuccess(client.patch('/admin/company-settings', { contactEmail: 'privacy@example.com' }));

    expect((await (await createMember()).client.get('/company-settings')).body).toMatchObject({
      termsUrl: 'https://example.com/terms',
      contactEmail: 'privacy@example.com',
    });
  });

  it('refuse a link that is not http or https', async () => {
    const { client } = await createSuperadmin();

    const response = await client.patch('/admin/company-settings', { termsUrl: 'javascript:alert(1)' });

    expect(response.body.fieldErrors).toHaveProperty('termsUrl');
  });
});

describe('accepting the terms', () => {
  it('is not implied by saving a profile', async () => {
    const response = await (await createMember()).client.patch('/me', { name: 'Sam Ito' });

    expect(response.body.termsAcceptedAt).toBeNull();
  });

  it('keeps the time of the first acceptance', async () => {
    const { client } = await createMember();
    await requireSuccess(client.patch('/me', { isTermsAccepted: true }));
    clock.advanceTime(DAY_MS);

    const response = await client.patch('/me', { isTermsAccepted: true });

    expect(response.body.termsAcceptedAt).toBe('2027-03-10T12:00:00.000Z');
  });
});

describe('a hidden birthday', () => {
  async function createMemberWithHiddenBirthday() {
    const member = await createMember({ name: 'Ana' });
    await requireSuccess(
      member.client.patch('/me', { birthdayDay: 14, birthdayMonth: 3, isBirthdayHidden: true }),
    );
    return member;
  }

  it('is absent from every response to an admin', async () => {
    const { id } = await createMemberWithHiddenBirthday();
    const { client } = await createSuperadmin();

    const users = [
      (await client.get('/admin/users?search=Ana')).body.items[0],
      (await client.get(`/admin/users/${id}`)).body,
      (await client.patch(`/admin/users/${id}`, { tagIds: [] })).body,
      (await client.post(`/admin/users/${id}/resend-invitation`)).body,
    ];

    expect(users).toMatchObject(Array(4).fill({ birthdayDay: null, birthdayMonth: null }));
  });

  it('reaches its owner at sign-in', async () => {
    const { email } = await createMemberWithHiddenBirthday();

    const response = await postCode(email, await requestCode(email));

    expect(response.body.user).toMatchObject({ birthdayDay: 14, birthdayMonth: 3 });
  });
});

describe('POST /auth/sign-out-everywhere', () => {
  it("ends all of the member's sessions and nobody else's", async () => {
    const [member, otherMember] = [await createMember(), await createAdmin()];
    const secondClient = createClient((await signIn(member.email)).token);

    await requireSuccess(member.client.post('/auth/sign-out-everywhere'));

    const responses = await Promise.all(
      [member.client, secondClient, otherMember.client].map((client) => client.get('/me')),
    );
    expect(responses.map((response) => response.status)).toEqual([401, 401, 200]);
  });
});

describe('POST /me/data-export', () => {
  it('holds the account, the ledger and the redemptions', async () => {
    const { member } = await createPendingRedemption();

    const response = await member.client.post('/me/data-export');

    expect(response.body).toMatchObject({
      account: { name: 'Sam Ito', email: member.email },
      records: {
        pointEntries: [{ amount: 100 }, { amount: -80 }],
        redemptions: [{ itemName: 'Team mug', status: 'pending' }],
      },
    });
  });

  it("holds the member's comments and nobody else's", async () => {
    const member = await createMember();
    const post = await createPost({ title: 'New centre' });
    await createComment(member, post, 'Mine');
    await createComment(await createMember(), post, 'Theirs');

    const response = await member.client.post('/me/data-export');

    expect(response.body.records.comments).toMatchObject([{ postTitle: 'New centre', text: 'Mine' }]);
  });

  it('omits the title of a post that the member can no longer see', async () => {
    const member = await createMember();
    const post = await createPost({ title: 'New centre' });
    await createComment(member, post, 'Mine');
    await editPost(post, { tagIds: [(await createTag('North')).id] });

    const response = await member.client.post('/me/data-export');

    expect(response.body.records.comments).toMatchObject([{ postTitle: null, text: 'Mine' }]);
  });

  it('holds the profile photo', async () => {
    const member = await createMember();
    await requireSuccess(member.client.patch('/me', { photoFileId: (await uploadImage(member)).fileId }));

    const response = await member.client.post('/me/data-export');

    expect(response.body.photo).toMatch(/^data:image\/webp;base64,UklGR/);
  });
});
