import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { requestUpload, uploadImage, uploadPdf } from '../../../test/factories/media.ts';
import { createAdmin, createMember } from '../../../test/factories/members.ts';
import { clock } from '../../../test/test-server.ts';
import { DAY_MS, HOUR_MS } from '../../lib/time.ts';

describe('PATCH /me', () => {
  it('saves the contact details', async () => {
    const { client } = await createMember();
    const profile = {
      name: 'Şule D’Ávila',
      phone: '+55 11 5555 0100',
      birthdayDay: 14,
      birthdayMonth: 3,
      isBirthdayHidden: true,
      locale: 'pt-BR',
    };

    await client.patch('/me', profile);

    expect((await client.get('/me')).body).toMatchObject(profile);
  });

  it('keeps the fields that the request omits', async () => {
    const { client } = await createMember();
    await requireSuccess(client.patch('/me', { phone: '555 0100', birthdayDay: 14, birthdayMonth: 3 }));

    const response = await client.patch('/me', { name: 'Sam Ito' });

    expect(response.body).toMatchObject({ phone: '555 0100', birthdayDay: 14, birthdayMonth: 3 });
  });

  it('clears the phone number with a blank one', async () => {
    const { client } = await createMember();
    await requireSuccess(client.patch('/me', { phone: '555 0100' }));

    expect((await client.patch('/me', { phone: ' ' })).body.phone).toBeNull();
  });

  it.each([
    { body: { name: 'Sam Ito' }, isComplete: true },
    { body: { timeZone: 'Asia/Tokyo', locale: 'ja-JP' }, isComplete: false },
  ])('sets isProfileComplete to $isComplete for $body', async ({ body, isComplete }) => {
    const { client } = await createMember();

    expect((await client.patch('/me', body)).body.isProfileComplete).toBe(isComplete);
  });

  it.each([
    ['name', ' '],
    ['name', 'a'.repeat(121)],
    ['phone', 'call me'],
    ['phone', '1'.repeat(33)],
    ['timeZone', 'Mars/Olympus'],
    ['locale', 'not a locale'],
  ])('refuses the %s %j', async (fieldName, value) => {
    const { client } = await createMember();

    const response = await client.patch('/me', { [fieldName]: value });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [fieldName]]);
  });

  it.each([{ role: 'admin' }, { tagIds: [] }, { pointBalance: 100 }, { email: 'new@example.com' }])(
    'refuses %j, which is not part of the profile',
    async (body) => {
      const { client } = await createMember();

      expect((await client.patch('/me', body)).status).toBe(400);
    },
  );
});

describe('the birthday', () => {
  it.each([
    { birthdayDay: 29, birthdayMonth: 2, expectedStatus: 200 },
    { birthdayDay: 30, birthdayMonth: 2, expectedStatus: 400 },
    { birthdayDay: 31, birthdayMonth: 4, expectedStatus: 400 },
    { birthdayDay: 31, birthdayMonth: 12, expectedStatus: 200 },
    { birthdayDay: 14, birthdayMonth: null, expectedStatus: 400 },
    { birthdayDay: null, birthdayMonth: 3, expectedStatus: 400 },
    { birthdayDay: null, birthdayMonth: null, expectedStatus: 200 },
  ])('answers $expectedStatus to $birthdayDay/$birthdayMonth', async ({ expectedStatus, ...birthday }) => {
    const { client } = await createMember();

    expect((await client.patch('/me', birthday)).status).toBe(expectedStatus);
  });

  it('checks a new month against the stored day', async () => {
    const { client } = await createMember();
    await requireSuccess(client.patch('/me', { birthdayDay: 31, birthdayMonth: 3 }));

    expect((await client.patch('/me', { birthdayMonth: 4 })).body.code).toBe('invalid_birthday');
  });
});

describe('the photo', () => {
  it('becomes readable to every member', async () => {
    const [owner, colleague] = [await createMember(), await createMember()];
    const { fileId } = await uploadImage(owner);

    await requireSuccess(owner.client.patch('/me', { photoFileId: fileId }));

    expect((await colleague.client.get(`/files/${fileId}/link`)).status).toBe(200);
  });

  it('is removed with null', async () => {
    const member = await createMember();
    await requireSuccess(member.client.patch('/me', { photoFileId: (await uploadImage(member)).fileId }));

    expect((await member.client.patch('/me', { photoFileId: null })).body.photoUrl).toBeNull();
  });

  it.each(['member', 'admin'] as const)("cannot be another person's upload for role %s", async (role) => {
    const { fileId } = await uploadImage(await createMember());
    const { client } = await createMember({ role });

    expect((await client.patch('/me', { photoFileId: fileId })).body.code).toBe('file_unavailable');
  });

  it('cannot be an unfinished upload', async () => {
    const member = await createMember();
    const { fileId } = await requestUpload(member, { bytes: Buffer.alloc(10), mimeType: 'image/jpeg' });

    expect((await member.client.patch('/me', { photoFileId: fileId })).body.code).toBe('file_unavailable');
  });

  it('cannot be a document', async () => {
    const admin = await createAdmin();
    const { fileId } = await uploadPdf(admin);

    expect((await admin.client.patch('/me', { photoFileId: fileId })).body.code).toBe('wrong_file_kind');
  });
});

describe('the time zone', () => {
  it.each([
    { elapsedMs: DAY_MS - 1, expectedTimeZone: 'Asia/Tokyo' },
    { elapsedMs: DAY_MS, expectedTimeZone: 'America/Sao_Paulo' },
  ])(
    'is $expectedTimeZone when it changes again after $elapsedMs ms',
    async ({ elapsedMs, expectedTimeZone }) => {
      const { client } = await createMember();
      await requireSuccess(client.patch('/me', { timeZone: 'Asia/Tokyo' }));
      clock.advanceTime(elapsedMs);

      const response = await client.patch('/me', { timeZone: 'America/Sao_Paulo' });

      expect(response.body.timeZone).toBe(expectedTimeZone);
    },
  );

  it('does not count a report of the stored zone as a change', async () => {
    const { client } = await createMember();
    await requireSuccess(client.patch('/me', { timeZone: 'Asia/Tokyo' }));
    clock.advanceTime(DAY_MS);
    await requireSuccess(client.patch('/me', { timeZone: 'Asia/Tokyo' }));
    clock.advanceTime(HOUR_MS);

    expect((await client.patch('/me', { timeZone: 'Europe/Lisbon' })).body.timeZone).toBe('Europe/Lisbon');
  });
});
