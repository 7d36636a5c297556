import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { StorageError, type Storage } from '../src/adapters/storage.ts';
import { createErrorHandler } from '../src/http/error-handler.ts';
import { createId } from '../src/lib/ids.ts';
import { createLogger } from '../src/logger.ts';

// More than two parts of a multipart upload.
const LARGE_SIZE_BYTES = 11_000_000;
const HEADERS = { 'Content-Type': 'application/pdf', 'Content-Disposition': 'inline; filename="Manual.pdf"' };

function* generateFailingContent(): Generator<Buffer> {
  yield Buffer.alloc(LARGE_SIZE_BYTES);
  throw new Error('source failed');
}

/** The behaviour that every implementation of `Storage` must have. */
export function describeStorageContract(name: string, storage: Storage): void {
  function createKey(): string {
    const key = `contract/${createId()}.original`;
    onTestFinished(() => storage.deleteObject(key));
    return key;
  }

  async function createObject(bytes = Buffer.from('0123456789')): Promise<string> {
    const key = createKey();
    await storage.writeObject(key, Readable.from(bytes));
    return key;
  }

  async function downloadObject(key: string, headers: Record<string, string> = {}) {
    const server = express()
      .get('/', (_request, response) => storage.sendObject(key, response, HEADERS))
      .use(createErrorHandler(createLogger('silent')))
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => void server.close());
    // A TCP listener's address is never a string.
    const response = await fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, { headers });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      text: await response.text(),
    };
  }

  describe(name, () => {
    it('reads back a large object', async () => {
      const bytes = randomBytes(LARGE_SIZE_BYTES);

      const key = await createObject(bytes);

      expect((await storage.readObject(key)).equals(bytes)).toBe(true);
    });

    it('replaces an object that is written again', async () => {
      const key = await createObject();

      await storage.writeObject(key, Readable.from(Buffer.from('new')));

      expect(String(await storage.readObject(key))).toBe('new');
    });

    it('leaves no object after a failed write', async () => {
      const key = createKey();

      await expect(storage.writeObject(key, Readable.from(generateFailingContent()))).rejects.toThrow(
        StorageError,
      );

      await expect(storage.readObject(key)).rejects.toThrow();
    });

    it('deletes an object', async () => {
      const key = await createObject();

      await storage.deleteObject(key);

      await expect(storage.readObject(key)).rejects.toThrow();
    });

    it('accepts the deletion of a missing object', async () => {
      await expect(storage.deleteObject(createKey())).resolves.toBeUndefined();
    });

    it('sends an object with its headers', async () => {
      expect(await downloadObject(await createObject())).toMatchObject({
        status: 200,
        text: '0123456789',
        headers: {
          'accept-ranges': 'bytes',
          'content-length': '10',
          'content-type': 'application/pdf',
          'content-disposition': 'inline; filename="Manual.pdf"',
        },
      });
    });

    it.each([
      ['bytes=2-4', '234', 'bytes 2-4/10'],
      ['bytes=7-', '789', 'bytes 7-9/10'],
      ['bytes=-2', '89', 'bytes 8-9/10'],
    ])('sends the range %s', async (range, text, contentRange) => {
      expect(await downloadObject(await createObject(), { Range: range })).toMatchObject({
        status: 206,
        text,
        headers: { 'content-range': contentRange },
      });
    });

    it('answers 416 to a range outside the object', async () => {
      expect((await downloadObject(await createObject(), { Range: 'bytes=20-' })).status).toBe(416);
    });

    it('answers 404 for a missing object', async () => {
      expect((await downloadObject(createKey())).status).toBe(404);
    });
  });
}
