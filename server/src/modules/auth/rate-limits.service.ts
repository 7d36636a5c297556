import { hash } from 'node:crypto';
import { RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../../context.ts';
import { RateLimitError } from '../../http/errors.ts';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../lib/time.ts';
import { createRateLimiter } from './rate-limits.repository.ts';

const RATE_LIMITS = {
  codesPerEmail: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  failedAttemptsPerEmail: { maxCount: 20, windowMs: DAY_MS },
  // 500 people behind one office address, each with a second code and a mistyped one.
  requestsPerIpAddress: { maxCount: 2_000, windowMs: MINUTE_MS },
};
type RateLimitName = keyof typeof RATE_LIMITS;

function getRateLimiter({ pool, config }: Context, name: RateLimitName) {
  return createRateLimiter(pool, config.DATABASE_URL, { name, ...RATE_LIMITS[name] });
}

// The key column holds 255 ASCII characters, which not every e-mail address fits.
function hashKey(key: string): string {
  return hash('sha256', key);
}

/** Counts one use for `key`, and throws a RateLimitError past the limit. Call it outside a transaction. */
export async function consumeRateLimit(context: Context, name: RateLimitName, key: string): Promise<void> {
  try {
    await getRateLimiter(context, name).consume(hashKey(key));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      const { maxCount, windowMs } = RATE_LIMITS[name];
      throw new RateLimitError(
        `${name} exceeds ${maxCount} in ${windowMs / SECOND_MS} seconds`,
        Math.ceil(error.msBeforeNext / SECOND_MS),
      );
    }
    throw error;
  }
}

export async function refundRateLimit(context: Context, name: RateLimitName, key: string): Promise<void> {
  await getRateLimiter(context, name).reward(hashKey(key));
}
