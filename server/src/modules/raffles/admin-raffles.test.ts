import { beforeEach, describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { uploadImage, uploadPdf } from '../../../test/factories/media.ts';
import {
  createAdmin,
  createMember,
  createTag,
  getPointBalance,
  type TestMember,
} from '../../../test/factories/members.ts';
import { createRaffle, enterRaffle, RAFFLE_INPUT } from '../../../test/factories/raffles.ts';

let admin: TestMember;

beforeEach(async () => {
  admin = await createAdmin();
});

describe('POST /admin/raffles', () => {
  it('opens the raffle', async () => {
    const response = await admin.client.post('/admin/raffles', RAFFLE_INPUT);

    expect(response).toMatchObject({
      status: 201,
      body: { ...RAFFLE_INPUT, status: 'open', winnerId: null },
    });
  });

  it.each([undefined, null, ' '])('uses the default rules for rules %j', async (rules) => {
    const response = await admin.client.post('/admin/raffles', { ...RAFFLE_INPUT, rules });

    expect(response.body.rules).toMatch(/Entry is free.*Apple and Google are not sponsors/s);
  });

  it('refuses a draw time in the past', async () => {
    const response = await admin.client.post('/admin/raffles', {
      ...RAFFLE_INPUT,
      drawAt: '2027-03-10T11:59:00Z',
    });

    expect([response.status, response.body.code]).toEqual([400, 'time_in_past']);
  });

  it('refuses a document as the picture', async () => {
    const { fileId } = await uploadPdf(admin);

    const response = await admin.client.post('/admin/raffles', { ...RAFFLE_INPUT, imageFileId: fileId });

    expect([response.status, response.body.code]).toEqual([400, 'wrong_file_kind']);
  });
});

describe('GET /admin/raffles', () => {
  it("lists raffles outside the admin's tags, with their entry counts", async () => {
    const north = await createTag('North');
    await enterRaffle(await createRaffle({ tagIds: [north.id] }), [
      await createMember({ tagIds: [north.id] }),
    ]);

    const response = await admin.client.get('/admin/raffles');

    expect(response.body.items).toMatchObject([{ tagIds: [north.id], entryCount: 1 }]);
  });
});

describe('PATCH /admin/raffles/:id', () => {
  it('keeps the audience, picture and rules when only the prize changes', async () => {
    const { fileId } = await uploadImage(admin);
    const tagIds = [(await createTag('North')).id];
    const raffle = await createRaffle({ imageFileId: fileId, tagIds, rules: 'Cyclists only' });

    const response = await admin.client.patch(`/admin/raffles/${raffle.id}`, { prize: 'Helmet' });

    expect(response.body).toMatchObject({
      prize: 'Helmet',
      tagIds,
      image: { fileId },
      rules: 'Cyclists only',
    });
  });

  it('removes the picture', async () => {
    const raffle = await createRaffle({ imageFileId: (await uploadImage(admin)).fileId });

    const response = await admin.client.patch(`/admin/raffles/${raffle.id}`, { imageFileId: null });

    expect(response.body.image).toBeNull();
  });

  it('restores the default rules for a blank text', async () => {
    const raffle = await createRaffle({ rules: 'Cyclists only' });

    const response = await admin.client.patch(`/admin/raffles/${raffle.id}`, { rules: '' });

    expect(response.body.rules).toMatch(/^Entry is free/);
  });

  it('refuses a raffle that has been drawn', async () => {
    const raffle = await createRaffle();
    await enterRaffle(raffle, [admin]);
    await requireSuccess(admin.client.post(`/admin/raffles/${raffle.id}/draw`));

    const response = await admin.client.patch(`/admin/raffles/${raffle.id}`, { prize: 'Helmet' });

    expect([response.status, response.body.code]).toEqual([409, 'raffle_drawn']);
  });
});

describe('POST /admin/raffles/:id/cancel', () => {
  it('ends the raffle without a winner', async () => {
    const raffle = await createRaffle();
    await enterRaffle(raffle, [admin]);

    const response = await admin.client.post(`/admin/raffles/${raffle.id}/cancel`);

    expect(response.body).toMatchObject({ status: 'cancelled', cancellationReason: 'admin', winnerId: null });
  });

  it('leaves the entrants their points', async () => {
    const raffle = await createRaffle();
    const member = await createMember();
    await enterRaffle(raffle, [member]);

    await requireSuccess(admin.client.post(`/admin/raffles/${raffle.id}/cancel`));

    expect(await getPointBalance(member)).toBe(2);
  });
});

describe('DELETE /admin/raffles/:id', () => {
  it('removes a raffle that has entries', async () => {
    const raffle = await createRaffle();
    await enterRaffle(raffle, [admin]);

    await requireSuccess(admin.client.delete(`/admin/raffles/${raffle.id}`));

    expect((await admin.client.get(`/raffles/${raffle.id}`)).status).toBe(404);
  });
});
