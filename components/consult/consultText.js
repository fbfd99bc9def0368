import { i18n } from '@/locales/i18n';

/**
 * @param {string[]} optionIds An id from a newer version of the app is shown as it is.
 * @returns {string} One label, or a bulleted line for each.
 */
export function formatOptions(optionIds) {
	const labels = optionIds.map((id) => i18n.t(`consult.options.${id}`, { defaultValue: id }));
	return labels.length === 1 ? labels[0] : labels.map((label) => `• ${label}`).join('\n');
}
