import { createWriteStream, mkdirSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { StorageError, type Storage } from './storage.ts';

async function writeFileAtomically(filePath: string, content: Readable): Promise<void> {
  const partialPath = `${filePath}.partial`;
  // Nothing may be awaited before the pipeline starts: an error of `content` would have no listener.
  mkdirSync(path.dirname(filePath), { recursive: true });
  try {
    await pipeline(content, createWriteStream(partialPath, { flush: true }));
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

export function createDiskStorage(storageDirectory: string): Storage {
  const root = path.resolve(storageDirectory);

  return {
    writeObject: (key, content) =>
      writeFileAtomically(path.join(root, key), content).catch((error: unknown) => {
        content.destroy();
        throw new StorageError('write', key, error);
      }),

    readObject: (key) => readFile(path.join(root, key)),

    sendObject(key, response, headers) {
      return new Promise((resolve, reject) => {
        response.sendFile(key, { root, headers, cacheControl: false }, (error) => {
          // A video player closes the connection whenever it seeks, which is no failure.
          if (error && !response.destroyed) {
            reject(error);
          } else {
            resolve();
          }
        });
      });
    },

    deleteObject: (key) => rm(path.join(root, key), { force: true }),
  };
}
