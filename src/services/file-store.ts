import type { TransferOptions } from './file-transfer';

/** The signed-in account's files on the phone. A path is a list of directory names followed by a file name. */
export interface FileStore {
  /** Replaces the file only once the download is complete. Rejects for a status other than 2xx. */
  downloadFile(url: string, path: string[], options?: TransferOptions): Promise<void>;
  /** Returns null for a missing file. Do not store the URI: iOS moves the app's directory on an update. */
  getFileUri(path: string[]): Promise<string | null>;
  writeText(path: string[], text: string): Promise<void>;
  readText(path: string[]): Promise<string | null>;
  /** Deleting a missing directory succeeds. The empty path deletes every file. */
  deleteDirectory(path: string[]): Promise<void>;
}
