import { BACKUP_FORMAT, BACKUP_VERSION, RECORD_SCHEMAS, SETTINGS_SCHEMAS } from '@/schemas/backup';

// The fields are copied without validation, so that an export never drops a record.
function pickFields(record, schema) {
	return Object.fromEntries(Object.keys(schema.shape).map((name) => [name, record[name]]));
}

/**
 * @param {object} options
 * @param {Record<string, object>} options.settingsGroups By the keys of `SETTINGS_SCHEMAS`.
 * @param {Record<string, object[]>} options.collections By the keys of `RECORD_SCHEMAS`.
 * @param {object | null} options.account What only the server holds.
 * @param {boolean} options.isAccountMissing Whether `account` is null because the request failed.
 * @param {Date} options.now
 * @returns {string} The text of the export file.
 */
export function buildBackupJson({ settingsGroups, collections, account, isAccountMissing, now }) {
	const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt: now.toISOString() };
	for (const [name, schema] of Object.entries(SETTINGS_SCHEMAS)) {
		backup[name] = pickFields(settingsGroups[name], schema);
	}
	for (const [name, schema] of Object.entries(RECORD_SCHEMAS)) {
		backup[name] = collections[name].map((record) => pickFields(record, schema));
	}
	return `${JSON.stringify({ ...backup, account, isAccountMissing }, null, '\t')}\n`;
}
