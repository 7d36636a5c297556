import { describe, expect, it } from 'vitest';
import { describeStorageContract } from '../../test/storage-contract.ts';
import { dependencies } from '../../test/test-server.ts';
import { createStorage } from './create-storage.ts';

describeStorageContract('disk storage', await createStorage(dependencies.config, {}));

describe('createStorage', () => {
  it('names the variables that an incomplete S3 configuration lacks', async () => {
    await expect(createStorage(dependencies.config, { S3_BUCKET: 'media' })).rejects.toThrow(
      'S3_ACCESS_KEY_ID: required but not set\n  S3_SECRET_ACCESS_KEY: required but not set',
    );
  });
});
