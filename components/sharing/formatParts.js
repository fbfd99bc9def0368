import { SHARE_PARTS } from '@/constants/sharing';
import { i18n } from '@/locales/i18n';

/**
 * @param {import('@/constants/sharing').SharePart[]} parts
 * @returns {string} For example "Period days · Moods".
 */
export function formatParts(parts) {
	return SHARE_PARTS.filter((part) => parts.includes(part))
		.map((part) => i18n.t(`sharing.parts.${part}.title`))
		.join(' · ');
}
