import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../http/errors.ts';

const HOUR_SECONDS = 3600;

export type SignInRateLimiters = ReturnType<typeof createSignInRateLimiters>;

/** The counters are in PostgreSQL, so all server processes share them. */
export function createSignInRateLimiters(pool: pg.Pool) {
  const createLimiter = (keyPrefix: string, points: number, duration: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points,
      duration,
    });
  return {
    // 100 employees behind one office address need 200 requests.
    requestsPerAddress: createLimiter('address', 600, 60),
    codesPerEmployee: createLimiter('code', 10, HOUR_SECONDS),
    failuresPerEmployee: createLimiter('failure', 15, HOUR_SECONDS),
  };
}

/** Counts one attempt for `key`, and throws a 429 past the limit. */
export async function consumeRateLimit(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const minuteCount = Math.max(1, Math.ceil(error.msBeforeNext / 60_000));
    const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
    throw new ApiError(429, { code: 'rate_limited', message: `Too many attempts. Try again in ${delay}.` });
  }
}
