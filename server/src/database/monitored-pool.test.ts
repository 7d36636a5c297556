import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createMember } from '../../test/factories/members.ts';
import { startTcpProxy } from '../../test/tcp-proxy.ts';
import { dependencies } from '../../test/test-server.ts';
import { createApp } from '../app.ts';
import { createMonitoredPool } from './monitored-pool.ts';
import { selectRow } from './sql.ts';

const RECOVERY_OPTIONS = { timeout: 20_000 };

/** Starts a server that reaches MySQL through a proxy, and opens its first connection. */
async function startServerBehindProxy() {
  const proxy = await startTcpProxy(dependencies.config.DATABASE_URL);
  const pool = createMonitoredPool(
    { DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: 2, DATABASE_TIMEOUT_MS: 600 },
    dependencies.logger,
  );
  onTestFinished(async () => {
    proxy.setState('open');
    await pool.end();
  });
  const { token } = await createMember();
  const client = supertest.agent(createApp({ ...dependencies, pool })).auth(token, { type: 'bearer' });
  await vi.waitUntil(async () => (await client.get('/me')).ok, RECOVERY_OPTIONS);
  return { proxy, pool, client };
}

describe.each(['closed', 'hanging'] as const)('while the connection to MySQL is %s', (state) => {
  it('answers 503 to reads, writes, sign-ins and the readiness check', async () => {
    const { proxy, client } = await startServerBehindProxy();
    proxy.setState(state);

    const responses = await Promise.all([
      client.get('/me'),
      client.patch('/me').send({ name: 'Sam' }),
      client.post('/auth/code').send({ email: 'sam@example.com' }),
      client.get('/ready'),
    ]);

    expect(responses.map(({ status, body, headers }) => [status, body.code, headers['retry-after']])).toEqual(
      Array(4).fill([503, 'unavailable', '5']),
    );
  });

  it('passes the health check', async () => {
    const { proxy, client } = await startServerBehindProxy();
    proxy.setState(state);

    expect((await client.get('/health')).status).toBe(200);
  });

  it('recovers by itself with the same session', async () => {
    const { proxy, client } = await startServerBehindProxy();
    proxy.setState(state);
    await client.get('/me');

    proxy.setState('open');

    await expect.poll(async () => (await client.get('/me')).status, RECOVERY_OPTIONS).toBe(200);
  });
});

describe('a monitored pool', () => {
  it('answers 503 while every connection is in use', async () => {
    const { pool, client } = await startServerBehindProxy();
    const connections = [await pool.getConnection(), await pool.getConnection()];

    const response = await client.get('/me');
    connections.forEach((connection) => connection.release());

    expect(response.status).toBe(503);
  });

  it('loses no connection to a request that timed out', async () => {
    const { pool, client } = await startServerBehindProxy();
    const connections = [await pool.getConnection(), await pool.getConnection()];
    await Promise.all([client.get('/me'), client.get('/me')]);

    connections.forEach((connection) => connection.release());

    expect((await client.get('/me')).status).toBe(200);
  });

  it('lets a statement run for longer than the timeout', async () => {
    const { pool } = await startServerBehindProxy();

    expect(await selectRow(pool, 'SELECT SLEEP(1) AS wasInterrupted')).toEqual({ wasInterrupted: 0 });
  });
});
