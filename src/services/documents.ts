import type { LocalFile } from './file-transfer';

export interface Documents {
  /** Opens the system's file picker. Resolves to no files when it is cancelled. */
  pickDocuments(options: { allowsMultiple: boolean }): Promise<LocalFile[]>;
  /** Rejects when no app opens the link. */
  openRemoteDocument(url: string): Promise<void>;
  /** Rejects when no app opens the file. */
  openLocalDocument(uri: string, mimeType: string): Promise<void>;
}
