import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { DeleteObjectCommand, GetObjectCommand, S3Client, S3ServiceException } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import type { Response } from 'express';
import { HttpError, NotFoundError } from '../http/errors.ts';
import { SECOND_MS } from '../lib/time.ts';
import { StorageError, type Storage } from './storage.ts';

const CONNECTION_TIMEOUT_MS = 3 * SECOND_MS;
const SOCKET_TIMEOUT_MS = 30 * SECOND_MS;
// A download holds a socket for as long as the phone takes to receive it.
const MAX_SOCKET_COUNT = 2_000;
// An upload holds this many parts of 5 MB in memory.
const CONCURRENT_PART_COUNT = 1;
const REDIRECT_LIFETIME_SECONDS = 600;

export interface S3Variables {
  S3_BUCKET: string;
  S3_ACCESS_KEY_ID: string;
  S3_SECRET_ACCESS_KEY: string;
  S3_REGION: string;
  S3_ENDPOINT?: string;
  S3_PUBLIC_ENDPOINT?: string;
}

function createClient(variables: S3Variables, endpoint: string | undefined): S3Client {
  const agentOptions = { keepAlive: true, maxSockets: MAX_SOCKET_COUNT };
  return new S3Client({
    endpoint,
    region: variables.S3_REGION,
    credentials: { accessKeyId: variables.S3_ACCESS_KEY_ID, secretAccessKey: variables.S3_SECRET_ACCESS_KEY },
    // A self-hosted store has no DNS name per bucket.
    forcePathStyle: endpoint !== undefined,
    // Not every S3-compatible store supports the checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  });
}

function convertReadError(key: string, error: unknown): Error {
  const errorName = error instanceof S3ServiceException ? error.name : undefined;
  if (errorName === 'NoSuchKey') {
    return new NotFoundError('object', key);
  }
  if (errorName === 'InvalidRange') {
    return new HttpError(416, 'invalid_input', 'the Range header is outside the object');
  }
  return new StorageError('read', key, error);
}

export function createS3Storage(variables: S3Variables): Storage {
  const Bucket = variables.S3_BUCKET;
  const client = createClient(variables, variables.S3_ENDPOINT);
  const publicClient = variables.S3_PUBLIC_ENDPOINT && createClient(variables, variables.S3_PUBLIC_ENDPOINT);

  async function getObject(key: string, range?: string) {
    const { Body, ...metadata } = await client
      .send(new GetObjectCommand({ Bucket, Key: key, Range: range }))
      .catch((error: unknown) => Promise.reject(convertReadError(key, error)));
    if (!(Body instanceof Readable)) {
      throw new StorageError('read', key, 'the response has no body');
    }
    return { ...metadata, content: Body };
  }

  async function streamObject(key: string, response: Response, headers: Record<string, string>) {
    // S3 serves one range only. HTTP allows answering any other Range header with the whole object.
    const range = response.req.get('Range')?.match(/^bytes=(\d+-\d*|-\d+)$/)?.[0];
    const { content, ContentLength, ContentRange } = await getObject(key, range);
    response.writeHead(ContentRange ? 206 : 200, {
      ...headers,
      'Accept-Ranges': 'bytes',
      'Content-Length': ContentLength,
      ...(ContentRange && { 'Content-Range': ContentRange }),
    });
    await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
      // A video player closes the connection whenever it seeks, which is no failure.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        throw new StorageError('read', key, error);
      }
    });
  }

  return {
    async writeObject(key, content) {
      const params = { Bucket, Key: key, Body: content };
      await new Upload({ client, params, queueSize: CONCURRENT_PART_COUNT })
        .done()
        .catch((error: unknown) => {
          content.destroy();
          throw new StorageError('write', key, error);
        });
    },

    readObject: async (key) => buffer((await getObject(key)).content),

    async sendObject(key, response, headers) {
      if (!publicClient) {
        return streamObject(key, response, headers);
      }
      const command = new GetObjectCommand({
        Bucket,
        Key: key,
        ResponseContentType: headers['Content-Type'],
        ResponseContentDisposition: headers['Content-Disposition'],
        ResponseCacheControl: 'no-store',
      });
      response.redirect(await getSignedUrl(publicClient, command, { expiresIn: REDIRECT_LIFETIME_SECONDS }));
    },

    async deleteObject(key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key: key }));
    },
  };
}
