import { createHmac, timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { MINUTE_MS, SECOND_MS } from '../../lib/time.ts';
import type { SignatureQuery } from './media.schemas.ts';

const MIN_LIFETIME_MS = 10 * MINUTE_MS;
const ROTATION_INTERVAL_MS = 5 * MINUTE_MS;
// 22 base64url characters hold 132 bits.
const SIGNATURE_LENGTH = 22;

/** A link lasts 10 to 15 minutes. Its expiry is rounded so that the URL stays the same for 5 minutes. */
export function getLinkExpiry(now: Date): Date {
  return new Date(Math.ceil((now.getTime() + MIN_LIFETIME_MS) / ROTATION_INTERVAL_MS) * ROTATION_INTERVAL_MS);
}

function computeSignature({ config }: Context, path: string, expires: number): string {
  return createHmac('sha256', config.SIGNING_SECRET)
    .update(`${path}:${expires}`)
    .digest('base64url')
    .slice(0, SIGNATURE_LENGTH);
}

export function signPath(context: Context, path: string): string {
  const expires = getLinkExpiry(context.now).getTime() / SECOND_MS;
  return `${path}?expires=${expires}&signature=${computeSignature(context, path, expires)}`;
}

// A feed page holds about 40 links, and after an announcement everyone asks for the same ones.
const recentLinksByFileId = new LRUCache<string, { url: string; expiryMs: number; secret: string }>({
  max: 5_000,
});

export function signMediaUrl(context: Context, fileId: string): string {
  const expiryMs = getLinkExpiry(context.now).getTime();
  const secret = context.config.SIGNING_SECRET;
  const recentLink = recentLinksByFileId.get(fileId);
  if (recentLink?.expiryMs === expiryMs && recentLink.secret === secret) {
    return recentLink.url;
  }
  const url = signPath(context, `/media/${fileId}`);
  recentLinksByFileId.set(fileId, { url, expiryMs, secret });
  return url;
}

export function signUploadUrl(context: Context, fileId: string): string {
  return signPath(context, `/uploads/${fileId}`);
}

export function verifySignedPath(
  context: Context,
  path: string,
  { expires, signature }: SignatureQuery,
): void {
  const actualBytes = Buffer.from(signature);
  const expectedBytes = Buffer.from(computeSignature(context, path, expires));
  if (actualBytes.length !== expectedBytes.length || !timingSafeEqual(actualBytes, expectedBytes)) {
    throw new ForbiddenError(`signature is not valid for ${path}`, 'invalid_signature');
  }
  if (expires * SECOND_MS <= context.now.getTime()) {
    throw new ForbiddenError(`link for ${path} expired at Unix time ${expires}`, 'link_expired');
  }
}
