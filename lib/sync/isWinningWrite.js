/** @typedef {{ updatedAt: string, source?: 'manual' | 'import' }} Write */

/**
 * The server's conflict rule: a manual log beats an import, and otherwise the later write wins.
 * Only day logs have a `source`, and their tombstones do not.
 *
 * @param {Write} record
 * @param {Write} storedRecord It wins a tie.
 * @returns {boolean} Whether `record` replaces `storedRecord`.
 */
export function isWinningWrite(record, storedRecord) {
	if (record.source && storedRecord.source && record.source !== storedRecord.source) {
		return record.source === 'manual';
	}
	return Date.parse(record.updatedAt) > Date.parse(storedRecord.updatedAt);
}
