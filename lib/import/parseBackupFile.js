import {
	BACKUP_FORMAT,
	BACKUP_VERSION,
	backupSchema,
	RECORD_SCHEMAS,
	SETTINGS_SCHEMAS,
} from '@/schemas/backup';

import { createSkippedRow } from './collectDayLogs';
import { getFileType, limitChunks } from './fileTypes';
import { ImportError } from './ImportError';
import { readJson } from './readText';

/**
 * @typedef {object} Backup
 * @property {string} exportedAt ISO timestamp.
 * @property {Record<string, object>} settingsGroups The valid groups, by the keys of `SETTINGS_SCHEMAS`.
 * @property {Record<string, object[]>} collections The valid records, by the keys of `RECORD_SCHEMAS`.
 * @property {import('./collectDayLogs').SkippedRow[]} skippedRows
 */

/**
 * @param {unknown} json
 * @returns {boolean} Whether `json` declares itself a Sorrel export of any version.
 */
export function isBackup(json) {
	return json?.format === BACKUP_FORMAT;
}

function parseEnvelope(json) {
	if (!isBackup(json)) throw new ImportError('not_backup');
	if (Number.isInteger(json.version) && json.version > BACKUP_VERSION) {
		throw new ImportError('newer_backup');
	}
	const { data, error } = backupSchema.safeParse(json);
	if (error) throw new ImportError('damaged_file', { cause: error });
	return data;
}

/**
 * Reads Sorrel's JSON export, and validates each record by itself. It stores nothing.
 *
 * @param {{ fileName: string, chunks: AsyncIterable<Uint8Array>, today: string }} options
 * @returns {Promise<Backup>} Rejects with an `ImportError` that names the cause.
 */
export async function parseBackupFile({ fileName, chunks, today }) {
	if (!/\.json$/i.test(fileName)) throw new ImportError('not_backup');
	const envelope = parseEnvelope(await readJson(limitChunks(chunks, getFileType(fileName))));
	const backup = {
		exportedAt: envelope.exportedAt,
		settingsGroups: {},
		collections: {},
		skippedRows: [],
	};

	function parseRecord(schema, value, path) {
		const { data, error } = schema.safeParse(value);
		if (error) {
			const fieldPath = [path, ...error.issues[0].path].join('.');
			backup.skippedRows.push(createSkippedRow('invalidRecord', fieldPath));
			return null;
		}
		if (data.date > today) {
			backup.skippedRows.push(createSkippedRow('futureDate', data.date));
			return null;
		}
		return data;
	}

	for (const [name, schema] of Object.entries(SETTINGS_SCHEMAS)) {
		const settingsGroup = parseRecord(schema, envelope[name], name);
		if (settingsGroup) backup.settingsGroups[name] = settingsGroup;
	}
	for (const [name, schema] of Object.entries(RECORD_SCHEMAS)) {
		backup.collections[name] = envelope[name]
			.map((record, index) => parseRecord(schema, record, `${name}[${index}]`))
			.filter(Boolean);
	}
	return backup;
}
