import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context';
import { HttpError } from './errors';

interface RateLimitOptions {
  readonly name: string;
  readonly maxCount: number;
  readonly windowSec: number;
}

interface RateLimit {
  /** Counts one event for `subject`. Throws `rate_limited` past the limit. */
  consumePoint(subject: string): Promise<void>;
  refundPoint(subject: string): Promise<void>;
}

/** Subjects are stored as keyed hashes, so the table holds no e-mail or IP address. */
export function createRateLimit(
  { pool, keyring }: ServerContext,
  { name, maxCount, windowSec }: RateLimitOptions,
): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSec,
  });
  return {
    async consumePoint(subject) {
      await limiter.consume(keyring.hashText(subject)).catch((rejection: unknown) => {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new HttpError(
          'rate_limited',
          `${name} is limited to ${maxCount} in ${windowSec} s`,
          Math.ceil(rejection.msBeforeNext / 1000),
        );
      });
    },
    async refundPoint(subject) {
      await limiter.reward(keyring.hashText(subject));
    },
  };
}
