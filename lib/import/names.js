/**
 * @param {string} text
 * @returns {string} `text` in lower case, with only its ASCII letters and digits.
 */
export function normalizeName(text) {
	return text
		.normalize('NFKC')
		.toLowerCase()
		.replace(/[^a-z0-9]/g, '');
}

/**
 * @template T
 * @param {Record<string, T> | undefined} table
 * @param {string} name Text from a file. Its case, spaces and punctuation are ignored.
 * @returns {T | undefined} Never an inherited property, such as `constructor`.
 */
export function findByName(table, name) {
	if (!table) return undefined;
	if (Object.hasOwn(table, name)) return table[name];
	const normalizedName = normalizeName(name);
	return Object.entries(table).find(([key]) => normalizeName(key) === normalizedName)?.[1];
}
