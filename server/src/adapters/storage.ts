import type { Readable } from 'node:stream';
import type { Response } from 'express';

export class StorageError extends Error {
  constructor(operation: 'read' | 'write', key: string, cause: unknown) {
    super(`storage failed to ${operation} object ${key}`, { cause });
  }
}

/** A store of media objects. A key is a relative path that the server builds from a file id and a variant name. */
export interface Storage {
  /** Stores `content` under `key`. A failed write leaves no object and rejects with a StorageError. */
  writeObject(key: string, content: Readable): Promise<void>;
  readObject(key: string): Promise<Buffer>;
  /** Answers a request with the object and `headers`, honouring a Range header. */
  sendObject(key: string, response: Response, headers: Record<string, string>): Promise<void>;
  /** Deleting a missing object succeeds. */
  deleteObject(key: string): Promise<void>;
}
