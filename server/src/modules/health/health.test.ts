import { createServer } from 'node:http';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createClient, requireSuccess } from '../../../test/client.ts';
import { createSuperadmin } from '../../../test/factories/members.ts';
import { clock, dependencies, logLines } from '../../../test/test-server.ts';
import { createApp } from '../../app.ts';
import { createId } from '../../lib/ids.ts';
import { MINUTE_MS } from '../../lib/time.ts';
import { createMetricsApp } from './metrics.ts';

function createMeasuredServer() {
  const apiServer = createServer(createApp(dependencies));
  const metricsApp = createMetricsApp(dependencies, apiServer);
  return {
    client: supertest(apiServer),
    scrapeMetrics: async () => (await supertest(metricsApp).get('/metrics')).text,
  };
}

describe('GET /ready', () => {
  it('answers 200 while the database is reachable', async () => {
    expect(await requireSuccess(createClient().get('/ready'))).toEqual({ status: 'ok' });
  });
});

describe('metrics', () => {
  it('are not served on the port of the API', async () => {
    expect((await createClient().get('/metrics')).status).toBe(404);
  });

  it('count requests by route pattern and status', async () => {
    const { client, scrapeMetrics } = createMeasuredServer();

    await client.get(`/posts/${createId()}`);
    await client.get(`/posts/${createId()}`);

    expect(await scrapeMetrics()).toContain(
      'crewglow_http_request_duration_seconds_count{method="GET",route="/posts/:id",status="401"} 2\n',
    );
  });

  it('keep an unknown path out of the labels', async () => {
    const { client, scrapeMetrics } = createMeasuredServer();

    await client.get('/unknown');

    expect(await scrapeMetrics()).toContain('{method="GET",route="unmatched",status="404"} 1\n');
  });

  it('report how long the oldest due job has waited', async () => {
    const { client } = await createSuperadmin();
    await requireSuccess(client.post('/admin/users', { email: 'sam@example.com', name: 'Sam' }));

    clock.advanceTime(MINUTE_MS);

    expect(await createMeasuredServer().scrapeMetrics()).toContain('crewglow_job_delay_seconds 60\n');
  });
});

describe('the request id', () => {
  it('is the same in the response and in the log', async () => {
    const response = await createClient().get('/health');

    expect(logLines.join()).toContain(`"requestId":"${response.get('X-Request-Id')}"`);
  });

  it("is the proxy's when the request has one", async () => {
    const response = await createClient().get('/health').set('X-Request-Id', 'proxy-42');

    expect(response.get('X-Request-Id')).toBe('proxy-42');
  });

  it('replaces a malformed one', async () => {
    const response = await createClient().get('/health').set('X-Request-Id', '<b>42</b>');

    expect(response.get('X-Request-Id')).toMatch(/^[0-9a-f-]{36}$/);
  });
});
