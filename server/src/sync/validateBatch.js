import { ApiError } from '../errors.js';

// Allows for the difference between the clocks of two API processes.
const CLOCK_TOLERANCE_MS = 1000;
const MAX_DETAILS_LENGTH = 2000;

/**
 * Enforces the rules that openapi.yaml cannot express.
 *
 * @param {import('./collections.js').Collection} collection
 * @param {import('./recordRepository.js').SyncedRecord[]} records
 * @throws {ApiError} Naming the first record that breaks a rule.
 */
export function validateBatch(collection, records) {
	const now = new Date();
	const keyFields = Object.keys(collection.keyFields);
	const keys = new Set();

	for (const [index, record] of records.entries()) {
		const path = `request/body/records/${index}`;
		// PostgreSQL ignores the letter case of a UUID.
		const key = keyFields.map((field) => record[field].toLowerCase()).join('/');
		if (keys.has(key)) {
			const message = `${path} repeats the ${keyFields.join(' and ')} of an earlier record`;
			throw new ApiError('invalid_request', message);
		}
		keys.add(key);

		if (record.details && JSON.stringify(record.details).length > MAX_DETAILS_LENGTH) {
			const message = `${path}/details exceeds ${MAX_DETAILS_LENGTH} characters as JSON`;
			throw new ApiError('invalid_request', message);
		}
		if (Date.parse(record.updatedAt) > now.getTime() + CLOCK_TOLERANCE_MS) {
			throw new ApiError('clock_skew', `${path}/updatedAt is in the future`, {
				serverTime: now.toISOString(),
			});
		}
	}
}
