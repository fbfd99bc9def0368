// Lets the writes of one user action share a request.
const UPLOAD_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/**
 * @param {{ failureCount: number, hasPendingWork: boolean }} status
 * @returns {number} The delay before the next sync. It doubles with each consecutive failure.
 */
export function getSyncDelayMs({ failureCount, hasPendingWork }) {
	if (failureCount > 0) {
		return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
	}
	return hasPendingWork ? UPLOAD_DELAY_MS : POLL_INTERVAL_MS;
}
