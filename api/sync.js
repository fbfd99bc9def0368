/** @typedef {import('./client').ApiClient} ApiClient */
/** @typedef {import('./client').Schemas} Schemas */

/**
 * @typedef {Schemas['SettingsBatch' | 'DayLogBatch' | 'BirthControlBatch' | 'DoseBatch'
 *   | 'TimerBatch' | 'ReminderBatch' | 'AssistantMessageBatch']} RecordBatch
 */

/**
 * @param {ApiClient} client
 * @returns {Promise<Schemas['SyncStatus']>}
 */
export async function fetchSyncStatus(client) {
	const { data } = await client.get('/sync/status');
	return data;
}

/**
 * @param {ApiClient} client
 * @param {{ path: string, cursor: number }} query
 * @returns {Promise<{ records: RecordBatch, cursor: number, hasMore: boolean }>}
 */
export async function fetchRecordPage(client, { path, cursor }) {
	const { data } = await client.get(`/sync/${path}`, { params: { cursor } });
	return data;
}

/**
 * @param {ApiClient} client
 * @param {{ path: string, records: RecordBatch }} batch
 * @returns {Promise<RecordBatch>} The stored record for each write that lost.
 */
export async function uploadRecordBatch(client, { path, records }) {
	const { data } = await client.put(`/sync/${path}`, { records });
	return data.conflicts;
}

/**
 * @param {ApiClient} client
 * @param {Schemas['StorageModeChange']} change
 * @returns {Promise<void>}
 */
export async function updateStorageMode(client, change) {
	await client.put('/me/storage-mode', change);
}
