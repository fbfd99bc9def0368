const MAX_RECORD_COUNT = 500;

// Well under the server's 3 MB limit, so that a slow connection finishes within the timeout.
const MAX_JSON_LENGTH = 200_000;

/**
 * @template T
 * @param {T[]} records
 * @returns {T[][]} `records` in order, in batches that each fit one request.
 */
export function splitIntoBatches(records) {
	const batches = [];
	let batchLength = 0;
	for (const record of records) {
		const recordLength = JSON.stringify(record).length;
		const batch = batches.at(-1);
		if (batch && batch.length < MAX_RECORD_COUNT && batchLength + recordLength <= MAX_JSON_LENGTH) {
			batch.push(record);
			batchLength += recordLength;
		} else {
			batches.push([record]);
			batchLength = recordLength;
		}
	}
	return batches;
}
