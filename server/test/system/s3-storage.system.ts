import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { s3EnvironmentSchema } from '../../src/adapters/create-storage.ts';
import { createS3Storage } from '../../src/adapters/s3-storage.ts';
import { StorageError } from '../../src/adapters/storage.ts';
import { parseEnvironment } from '../../src/config.ts';
import { describeStorageContract } from '../storage-contract.ts';
import { startTcpProxy } from '../tcp-proxy.ts';

const variables = parseEnvironment(s3EnvironmentSchema.required({ S3_ENDPOINT: true }), process.env);

describeStorageContract(
  'S3 storage that streams',
  createS3Storage({ ...variables, S3_PUBLIC_ENDPOINT: undefined }),
);

describeStorageContract(
  'S3 storage that redirects',
  createS3Storage({ ...variables, S3_PUBLIC_ENDPOINT: variables.S3_ENDPOINT }),
);

it('fails a write with a StorageError while the store is unreachable', async () => {
  const proxy = await startTcpProxy(variables.S3_ENDPOINT);
  proxy.setState('closed');

  const write = createS3Storage({ ...variables, S3_ENDPOINT: proxy.url }).writeObject(
    'contract/unreachable',
    Readable.from(Buffer.from('text')),
  );

  await expect(write).rejects.toThrow(StorageError);
});
