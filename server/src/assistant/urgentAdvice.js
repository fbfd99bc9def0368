import { readDataFile } from './dataFiles.js';

const ADVICE_BY_CATEGORY = readDataFile('urgentAdvice.yaml');

/**
 * @param {string} category An urgent category of data/triageRules.yaml.
 * @returns {{ text: string, contacts: string[] }}
 */
export function getUrgentAdvice(category) {
	return ADVICE_BY_CATEGORY[category];
}
