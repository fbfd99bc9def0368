// Identifiers in these statements come from collections.js. Request data is only ever a parameter.

/** @typedef {import('../database/pool.js').Database} Database */
/** @typedef {import('./collections.js').Collection} Collection */
/** @typedef {{ updatedAt: string, isDeleted?: true } & Record<string, unknown>} SyncedRecord */

function toColumnName(field) {
	return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function getFieldTypes({ keyFields, dataFields }) {
	return { ...keyFields, ...dataFields, updatedAt: 'timestamptz' };
}

/** Expands the JSON array in `$2` into the rows `incoming`, numbered from 1 by `ordinality`. */
function buildIncomingRows(collection) {
	const definitions = Object.entries(getFieldTypes(collection)).map(
		([field, type]) => `"${field}" ${type}`,
	);
	return `ROWS FROM (jsonb_to_recordset($2) AS (${definitions}, "isDeleted" boolean))
		WITH ORDINALITY AS incoming`;
}

function buildSelectList(collection) {
	const expressions = Object.entries(getFieldTypes(collection)).map(([field, type]) => {
		const column = `stored.${toColumnName(field)}`;
		if (type === 'time') return `to_char(${column}, 'HH24:MI') AS "${field}"`;
		// pg parses the elements of a date array as local times, which shifts them.
		if (type === 'date[]') return `${column}::text[] AS "${field}"`;
		return `${column} AS "${field}"`;
	});
	return `${expressions}, stored.is_deleted AS "isDeleted", stored.version`;
}

function buildUpsertStatement(collection) {
	const fields = Object.keys(getFieldTypes(collection));
	const columns = [...fields.map(toColumnName), 'is_deleted', 'version'];
	const keyColumns = ['user_id', ...Object.keys(collection.keyFields).map(toColumnName)];
	// The UPDATE locks the user's row until the commit, so versions become visible in order.
	// It rechecks storage_mode after waiting for the lock, so no write follows a switch to Local.
	return `
		WITH account AS (
			UPDATE users SET sync_version = sync_version + $3
			WHERE id = $1 AND storage_mode = 'remote'
			RETURNING sync_version - $3 AS base_version
		), written AS (
			INSERT INTO ${collection.table} AS stored (user_id, ${columns})
			SELECT $1, ${fields.map((field) => `"${field}"`)},
				"isDeleted" IS TRUE, base_version + ordinality
			FROM account, ${buildIncomingRows(collection)}
			ON CONFLICT (${keyColumns}) DO UPDATE
			SET ${columns.map((column) => `${column} = excluded.${column}`)}
			WHERE ${collection.overwriteCondition}
			RETURNING version
		)
		SELECT ARRAY(SELECT (version - base_version - 1)::integer FROM written) AS "writtenIndexes"
		FROM account`;
}

function toRecords(collection, rows) {
	const recordFields = Object.keys(getFieldTypes(collection));
	const tombstoneFields = [...Object.keys(collection.keyFields), 'isDeleted', 'updatedAt'];
	return rows.map((row) => {
		const record = {};
		for (const field of row.isDeleted ? tombstoneFields : recordFields) {
			record[field] = row[field] instanceof Date ? row[field].toISOString() : row[field];
		}
		return record;
	});
}

/**
 * Writes, in one statement, each record that wins over the stored one.
 *
 * @param {Database} database
 * @param {Collection} collection
 * @param {{ userId: string, records: SyncedRecord[] }} batch The keys must be distinct.
 * @returns {Promise<SyncedRecord[] | null>} The records that lost, or null, with nothing written,
 *   if the account is not in Remote mode.
 */
export async function upsertRecords(database, collection, { userId, records }) {
	const { rows } = await database.query({
		name: `upsert_${collection.table}`,
		text: buildUpsertStatement(collection),
		values: [userId, JSON.stringify(records), records.length],
	});
	if (rows.length === 0) return null;
	const writtenIndexes = new Set(rows[0].writtenIndexes);
	return records.filter((record, index) => !writtenIndexes.has(index));
}

/**
 * @param {Database} database
 * @param {Collection} collection
 * @param {{ userId: string, records: SyncedRecord[] }} batch
 * @returns {Promise<SyncedRecord[]>} The stored records that have the keys of `records`.
 */
export async function findStoredRecords(database, collection, { userId, records }) {
	const keyConditions = Object.keys(collection.keyFields).map(
		(field) => `AND stored.${toColumnName(field)} = incoming."${field}"`,
	);
	const { rows } = await database.query(
		`SELECT ${buildSelectList(collection)}
		FROM ${collection.table} AS stored, ${buildIncomingRows(collection)}
		WHERE stored.user_id = $1 ${keyConditions.join(' ')}`,
		[userId, JSON.stringify(records)],
	);
	return toRecords(collection, rows);
}

/**
 * @param {Database} database
 * @param {Collection} collection
 * @param {{ userId: string, cursor: number, pageSize: number }} query
 * @returns {Promise<{ records: SyncedRecord[], cursor: number, hasMore: boolean }>} The records
 *   whose version is above `cursor`, ascending, and the cursor of the next page.
 */
export async function findRecordPage(database, collection, { userId, cursor, pageSize }) {
	const { rows } = await database.query(
		`SELECT ${buildSelectList(collection)} FROM ${collection.table} AS stored
		WHERE user_id = $1 AND version > $2 ORDER BY version LIMIT $3`,
		[userId, cursor, pageSize + 1],
	);
	const pageRows = rows.slice(0, pageSize);
	return {
		records: toRecords(collection, pageRows),
		cursor: pageRows.at(-1)?.version ?? cursor,
		hasMore: rows.length > pageSize,
	};
}
