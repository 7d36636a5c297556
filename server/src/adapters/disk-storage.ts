import { createWriteStream } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Storage } from './storage.ts';

export function createDiskStorage(storageDirectory: string): Storage {
  const root = path.resolve(storageDirectory);

  return {
    async writeObject(key, content) {
      const filePath = path.join(root, key);
      const partialPath = `${filePath}.partial`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await pipeline(content, createWriteStream(partialPath, { flush: true }));
        await rename(partialPath, filePath);
      } finally {
        await rm(partialPath, { force: true });
      }
    },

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
