import { readdirSync, readFileSync } from 'node:fs';

import { load } from 'js-yaml';

const DATA_URL = new URL('data/', import.meta.url);

/**
 * @param {string} path A YAML file, relative to data/.
 * @returns {any}
 */
export function readDataFile(path) {
	return load(readFileSync(new URL(path, DATA_URL), 'utf8'), { filename: path });
}

/**
 * @param {string} path A directory of YAML files, relative to data/.
 * @returns {any[]} The content of each file.
 */
export function readDataDirectory(path) {
	return readdirSync(new URL(path, DATA_URL)).map((name) => readDataFile(`${path}/${name}`));
}
