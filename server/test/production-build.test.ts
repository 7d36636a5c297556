import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import supertest from 'supertest';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { requireSuccess } from './client.ts';
import { createJpeg } from './factories/media.ts';
import type { ReceivedMail } from './mocks/smtp.ts';
import { createProductionEnvironment, runScript, startProductionServer } from './production-server.ts';

const BUILD_TIMEOUT_MS = 300_000;

async function deployServer() {
  const { environment, mails } = await createProductionEnvironment();
  await runScript('migrate', environment);
  await runScript('create-superadmin', environment, ['--email', 'Alex@Example.com', '--name', 'Alex Rivera']);
  return { environment, mails, ...(await startProductionServer(environment)) };
}

function waitForMail(mails: ReceivedMail[], email: string, subjectText: string): Promise<ReceivedMail> {
  return vi.waitUntil(
    () =>
      mails.find(({ recipients, subject }) => recipients.includes(email) && subject?.includes(subjectText)),
    { timeout: 20_000 },
  );
}

async function signInByMail({ url, mails }: { url: string; mails: ReceivedMail[] }, email: string) {
  await requireSuccess(supertest(url).post('/auth/code').send({ email }));
  const code = (await waitForMail(mails, email, 'sign-in code')).text?.match(/\d{6}/)?.[0];
  const { token } = await requireSuccess(supertest(url).post('/auth/verify').send({ email, code }));
  return supertest.agent(url).auth(token, { type: 'bearer' });
}

beforeAll(() => runScript('build', {}), BUILD_TIMEOUT_MS);

describe('the production build', () => {
  it('lets an admin publish a photo that South likes for a point and North cannot reach', async () => {
    const server = await deployServer();
    const admin = await signInByMail(server, 'alex@example.com');

    async function inviteToRegion(email: string, regionName: string) {
      const tag = await requireSuccess(
        admin.post('/admin/tags').send({ name: regionName, dimension: 'region' }),
      );
      await requireSuccess(admin.post('/admin/users').send({ email, name: 'Test Member', tagIds: [tag.id] }));
      await waitForMail(server.mails, email, 'Join');
      return { tagId: tag.id, member: await signInByMail(server, email) };
    }
    const south = await inviteToRegion('sam@example.com', 'Region South');
    const north = await inviteToRegion('noor@example.com', 'Region North');

    const bytes = await createJpeg().toBuffer();
    const { fileId, uploadUrl } = await requireSuccess(
      admin
        .post('/files/upload-url')
        .send({ fileName: 'a.jpg', mimeType: 'image/jpeg', sizeBytes: bytes.length }),
    );
    await requireSuccess(supertest(server.url).put(uploadUrl).type('image/jpeg').send(bytes));
    const post = await requireSuccess(
      admin.post('/admin/posts').send({
        type: 'photo',
        body: 'Hello',
        status: 'published',
        fileIds: [fileId],
        tagIds: [south.tagId],
      }),
    );

    const southFeed = await requireSuccess(south.member.get('/feed'));
    expect(southFeed.items).toMatchObject([{ id: post.id }]);
    expect((await supertest(server.url).get(southFeed.items[0].media[0].url)).type).toMatch(/^image\//);
    expect((await south.member.post(`/posts/${post.id}/like`)).body).toMatchObject({
      likeCount: 1,
      pointBalance: 1,
    });
    expect((await north.member.get('/feed')).body.items).toEqual([]);
    expect((await north.member.get(`/posts/${post.id}`)).status).toBe(404);
    expect((await north.member.get(`/files/${fileId}/link`)).status).toBe(404);
  });

  it('answers the request in progress and exits with 0 on SIGTERM', async () => {
    const { url, serverProcess, exitCode } = await deployServer();
    const request = createRequest(`${url}/auth/code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Connection: 'close', Expect: '100-continue' },
    });
    await once(request, 'continue');

    serverProcess.kill('SIGTERM');
    await once(serverProcess.stdout, 'data');
    const [response] = await once(request.end(JSON.stringify({ email: 'alex@example.com' })), 'response');

    expect([response.statusCode, await exitCode]).toEqual([202, 0]);
  });

  it('refuses to start while migrations are pending', async () => {
    const { environment } = await createProductionEnvironment();

    await expect(runScript('start', environment)).rejects.toThrow('run "npm run migrate"');
  });

  it('refuses to start without a required variable', async () => {
    const { environment } = await createProductionEnvironment();

    await expect(runScript('start', { ...environment, SIGNING_SECRET: '' })).rejects.toThrow(
      'SIGNING_SECRET: required but not set',
    );
  });
});

describe('create-superadmin', () => {
  it('gives the role to an existing account and keeps its name', async () => {
    const server = await deployServer();
    const admin = await signInByMail(server, 'alex@example.com');
    const { id } = await requireSuccess(
      admin.post('/admin/users').send({ email: 'sam@example.com', name: 'Sam' }),
    );
    await requireSuccess(admin.patch(`/admin/users/${id}`).send({ active: false }));

    await runScript('create-superadmin', server.environment, [
      '--email',
      'sam@example.com',
      '--name',
      'Other',
    ]);

    const user = await requireSuccess(admin.get(`/admin/users/${id}`));
    expect(user).toMatchObject({ name: 'Sam', role: 'superadmin', active: true });
  });

  it('names a malformed option', async () => {
    await expect(runScript('create-superadmin', {}, ['--email', 'alex', '--name', 'Alex'])).rejects.toThrow(
      '--email: expected an e-mail address',
    );
  });
});
