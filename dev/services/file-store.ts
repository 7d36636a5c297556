import type { FileStore } from '@/services/file-store';
import axios from 'axios';

function openCache(): Promise<Cache> {
  return caches.open('crewglow-preview');
}

function getKey(path: string[]): string {
  return [location.origin, ...path.map(encodeURIComponent)].join('/');
}

async function readFile(path: string[]): Promise<Response | undefined> {
  return (await openCache()).match(getKey(path));
}

async function writeFile(path: string[], content: Blob | string): Promise<void> {
  await (await openCache()).put(getKey(path), new Response(content));
}

/** Keeps files in the browser's Cache Storage, which outlives a reload. */
export const fileStore: FileStore = {
  async downloadFile(url, path, { onProgress, signal } = {}) {
    const { data } = await axios.get<Blob>(url, {
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
      signal,
    });
    await writeFile(path, data);
  },

  async getFileUri(path) {
    const file = await readFile(path);
    return file ? URL.createObjectURL(await file.blob()) : null;
  },

  writeText: writeFile,

  readText: async (path) => (await readFile(path))?.text() ?? null,

  async deleteDirectory(path) {
    const cache = await openCache();
    const requests = (await cache.keys()).filter((request) => request.url.startsWith(`${getKey(path)}/`));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
};
