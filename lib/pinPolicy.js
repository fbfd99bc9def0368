export const PIN_LENGTH = 6;

// The delay after the first, second and each later wrong PIN in a row. The last one repeats.
const DELAYS_SECONDS = [0, 0, 0, 0, 30, 60, 300, 900];

/**
 * @param {number} failedAttemptCount Consecutive wrong PINs; at least 1.
 * @returns {number} The time until the next attempt is allowed.
 */
export function getPinDelaySeconds(failedAttemptCount) {
	return DELAYS_SECONDS[Math.min(failedAttemptCount, DELAYS_SECONDS.length) - 1];
}
