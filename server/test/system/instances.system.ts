import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { selectRows } from '../../src/database/sql.ts';
import { startCluster, type Instance } from './cluster.ts';
import { createPdf, describePdf, startPartialUpload } from './uploads.ts';

const WAIT_OPTIONS = { timeout: 30_000 };

function createAgent({ url }: Instance, { token }: { token: string }) {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}

async function startAdminAgents() {
  const cluster = await startCluster();
  const admin = await cluster.createUser('superadmin');
  const [firstInstance, secondInstance] = cluster.instances;
  return {
    cluster,
    admin,
    first: createAgent(firstInstance, admin),
    second: createAgent(secondInstance, admin),
  };
}

describe('two instances that migrated one database together', () => {
  it('accept the code and the session that the other one issued', async () => {
    const { cluster, admin, first, second } = await startAdminAgents();
    await first.post('/auth/code').send({ email: admin.email }).expect(202);
    const code = await vi.waitUntil(() => cluster.mails[0]?.text?.match(/\d{6}/)?.[0], WAIT_OPTIONS);

    const { body: session } = await second
      .post('/auth/verify')
      .send({ email: admin.email, code })
      .expect(200);

    expect((await createAgent(cluster.instances[0], session).get('/me')).status).toBe(200);
  });

  it('share a rate limit', async () => {
    const { first, second } = await startAdminAgents();
    const statuses: number[] = [];

    for (const agent of [first, second, first, second, first, second]) {
      statuses.push((await agent.post('/auth/code').send({ email: 'sam@example.com' })).status);
    }

    expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
  });

  it('apply a write once when both receive its idempotency key', async () => {
    const { admin, first, second } = await startAdminAgents();

    await Promise.all(
      [first, second, first, second].map((agent) =>
        agent
          .post(`/admin/users/${admin.id}/point-adjustments`)
          .set('Idempotency-Key', 'key-1')
          .send({ amount: 10, note: 'Bonus' })
          .expect(201),
      ),
    );

    expect((await first.get('/me')).body.pointBalance).toBe(10);
  });

  it('run each job on one of them', async () => {
    const { cluster, first } = await startAdminAgents();

    await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        first
          .post('/admin/users')
          .send({ email: `member-${index}@example.com`, name: 'Sam' })
          .expect(201),
      ),
    );
    const selectInvitationJobs = () =>
      selectRows(cluster.pool, "SELECT id FROM jobs WHERE kind = 'send_invitation'");
    await vi.waitUntil(async () => (await selectInvitationJobs()).length === 0, WAIT_OPTIONS);

    expect(cluster.mails).toHaveLength(30);
  });

  it("honour each other's signed links and serve each other's files", async () => {
    const { first, second } = await startAdminAgents();
    const { body: upload } = await first.post('/files/upload-url').send(describePdf('manual')).expect(200);
    const { body: media } = await second.put(upload.uploadUrl).send(createPdf('manual')).expect(200);

    const response = await first.get(media.url).redirects(1).responseType('blob');

    expect(createPdf('manual').equals(response.body)).toBe(true);
  });

  it('accept an upload again after the instance that was receiving it was killed', async () => {
    const { cluster, first, second } = await startAdminAgents();
    const { body: upload } = await first.post('/files/upload-url').send(describePdf('manual')).expect(200);
    await startPartialUpload(cluster.instances[0].url + upload.uploadUrl, createPdf('manual'));

    await cluster.instances[0].kill();

    expect((await second.put(upload.uploadUrl).send(createPdf('manual'))).status).toBe(200);
  });
});
