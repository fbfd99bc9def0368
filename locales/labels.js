import { SYMPTOMS } from '@/constants/dayLog';

import { i18n } from './i18n';

/**
 * @param {string} symptom A member of `SYMPTOMS`, or the text of a custom symptom.
 * @returns {string}
 */
export function getSymptomLabel(symptom) {
	return SYMPTOMS.includes(symptom) ? i18n.t(`dayLog.symptoms.${symptom}`) : symptom;
}

/**
 * @param {string[]} values
 * @param {string} keyPrefix Each label is the translation of `keyPrefix.value`.
 * @returns {{ value: string, label: string }[]}
 */
export function buildOptions(values, keyPrefix) {
	return values.map((value) => ({ value, label: i18n.t(`${keyPrefix}.${value}`) }));
}
