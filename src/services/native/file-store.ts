import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../file-store';

const ROOT_DIRECTORY_NAME = 'account';

function getFile(path: string[]): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, ...path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const fileStore: FileStore = {
  async downloadFile(url, path, { onProgress, signal } = {}) {
    // On Android a failed download leaves a partial file at its destination.
    const downloadUri = new File(Paths.cache, randomUUID()).uri;
    try {
      const download = await File.downloadFileAsync(url, new File(downloadUri), {
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
        signal,
      });
      const file = getFile(path);
      createParentDirectory(file);
      await download.move(file, { overwrite: true });
    } finally {
      const partialFile = new File(downloadUri);
      if (partialFile.exists) {
        partialFile.delete();
      }
    }
  },

  async getFileUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async writeText(path, text) {
    // `write` is not atomic: if the app is closed during it, the file at its destination is cut short.
    const temporaryFile = new File(Paths.cache, randomUUID());
    temporaryFile.write(text);
    const file = getFile(path);
    createParentDirectory(file);
    temporaryFile.moveSync(file, { overwrite: true });
  },

  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, ROOT_DIRECTORY_NAME, ...path);
    if (directory.exists) {
      directory.delete();
    }
  },
};
