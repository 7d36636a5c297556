import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { startCluster } from './cluster.ts';
import { createRetryingClient } from './retrying-client.ts';

const OVERSIZED_BYTES = Buffer.alloc(300_000_000, 'a,b\n');
const MAX_DURATION_MS = 10_000;
const MAX_GROWTH_MEGABYTES = 100;

function getResidentMegabytes(pid: number | undefined): number {
  return Number(execFileSync('ps', ['-o', 'rss=', '-p', String(pid)])) / 1_024;
}

/** Returns the status as soon as it arrives, even if the server has not read the whole body. */
async function sendBody(method: string, url: string, body: Buffer): Promise<number> {
  const request = createRequest(url, { method, headers: { 'Content-Type': 'application/json' } });
  const [response] = await once(request.end(body), 'response');
  request.on('error', () => request.destroy()).destroy();
  return response.statusCode;
}

it('refuses oversized bodies, uploads, images and imports quickly and in little memory', async () => {
  const cluster = await startCluster();
  const [{ url, pid }] = cluster.instances;
  const admin = await cluster.createUser('superadmin');
  const { callApi } = createRetryingClient(cluster);
  const requestUploadUrl = async (mimeType: string, sizeBytes: number): Promise<string> =>
    (await callApi(admin, 'POST', '/files/upload-url', { fileName: 'file', mimeType, sizeBytes })).uploadUrl;
  const requestImportUrl = async (): Promise<string> =>
    (await callApi(admin, 'POST', '/admin/imports', { fileName: 'staff.csv', sizeBytes: 1 })).uploadUrl;
  // A small file that decodes to 300 MB.
  const image = await sharp({ create: { width: 10_000, height: 10_000, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  const millionRows = Buffer.from(`email,name\n${'a@example.com,A\n'.repeat(1_000_000)}`);
  const cases = [
    ['JSON body', 'POST', '/auth/code', OVERSIZED_BYTES],
    ['upload beyond its declared size', 'PUT', await requestUploadUrl('video/mp4', 1_000), OVERSIZED_BYTES],
    ['image of 100 megapixels', 'PUT', await requestUploadUrl('image/png', image.length), image],
    ['import beyond the size limit', 'PUT', await requestImportUrl(), OVERSIZED_BYTES],
    ['import beyond the row limit', 'PUT', await requestImportUrl(), millionRows],
  ] as const;

  for (const [name, method, path, body] of cases) {
    const initialMegabytes = getResidentMegabytes(pid);
    const startTime = performance.now();

    const status = await sendBody(method, url + path, body);

    const durationMs = Math.round(performance.now() - startTime);
    const growthMegabytes = Math.round(getResidentMegabytes(pid) - initialMegabytes);
    console.log(`${name}: status ${status} after ${durationMs} ms, ${growthMegabytes} MB more memory`);
    expect.soft([400, 413], name).toContain(status);
    expect.soft(durationMs, name).toBeLessThan(MAX_DURATION_MS);
    expect.soft(growthMegabytes, name).toBeLessThan(MAX_GROWTH_MEGABYTES);
  }
});
