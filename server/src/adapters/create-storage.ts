import { z } from 'zod';
import { parseOptionalEnvironment, type Config, type Environment } from '../config.ts';
import { createDiskStorage } from './disk-storage.ts';
import type { S3Variables } from './s3-storage.ts';
import type { Storage } from './storage.ts';

const endpointSchema = z.url({ protocol: /^https?$/, error: 'expected an http or https URL' });

export const s3EnvironmentSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: endpointSchema.optional(),
  S3_PUBLIC_ENDPOINT: endpointSchema.optional(),
}) satisfies z.ZodType<S3Variables>;

/** Selects S3-compatible storage when any S3 variable is set, and the disk otherwise. */
export async function createStorage(
  { STORAGE_DIRECTORY }: Pick<Config, 'STORAGE_DIRECTORY'>,
  environment: Environment,
): Promise<Storage> {
  const s3Variables = parseOptionalEnvironment(s3EnvironmentSchema, environment);
  if (!s3Variables) {
    return createDiskStorage(STORAGE_DIRECTORY);
  }
  // A server that stores on disk does not spend memory on the AWS SDK.
  const { createS3Storage } = await import('./s3-storage.ts');
  return createS3Storage(s3Variables);
}
