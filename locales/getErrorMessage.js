import { i18n } from './i18n';

/**
 * @param {Error & { code?: string }} error
 * @param {string} [feature] A locale file whose `errors` take precedence over the common ones.
 * @returns {string} The text to show for `error`.
 */
export function getErrorMessage(error, feature = 'common') {
	return i18n.t([
		`${feature}.errors.${error.code}`,
		`common.errors.${error.code}`,
		'common.errors.unknown',
	]);
}
