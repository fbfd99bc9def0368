import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../errors.js';
import { hashWithSecret } from '../hashing.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @param {{ name: string, maxCount: number, windowSeconds: number }} limit
 * @returns {{ consume: (key: string) => Promise<void> }} `consume` rejects with `rate_limited`
 *   once `key` has exceeded the limit. Keys are stored hashed.
 */
export function createRateLimiter({ pool, config }, { name, maxCount, windowSeconds }) {
	const limiter = new RateLimiterPostgres({
		storeClient: pool,
		storeType: 'pool',
		tableName: 'rate_limits',
		tableCreated: true,
		keyPrefix: name,
		points: maxCount,
		duration: windowSeconds,
	});

	async function consume(key) {
		try {
			await limiter.consume(hashWithSecret(key, config.HASH_SECRET));
		} catch (rejection) {
			if (!(rejection instanceof RateLimiterRes)) throw rejection;
			throw new ApiError('rate_limited', `${name} allows ${maxCount} per ${windowSeconds} s`, {
				retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
			});
		}
	}

	return { consume };
}
