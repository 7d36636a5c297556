import type { FileStore } from '@/services/file-store';

/** `files` maps a path, joined by slashes, to the file's text or to the URL that it was downloaded from. */
export function createFakeFileStore(): FileStore & { files: Map<string, string> } {
  const files = new Map<string, string>();
  return {
    files,
    downloadFile: async (url, path) => void files.set(path.join('/'), url),
    getFileUri: async (path) => (files.has(path.join('/')) ? `file:///${path.join('/')}` : null),
    writeText: async (path, text) => void files.set(path.join('/'), text),
    readText: async (path) => files.get(path.join('/')) ?? null,
    async deleteDirectory(path) {
      const prefix = [...path, ''].join('/');
      [...files.keys()].filter((key) => key.startsWith(prefix)).forEach((key) => files.delete(key));
    },
  };
}
