import { z } from 'zod';

import { US_STATES } from '@/constants/usStates';
import { i18n } from '@/locales/i18n';

function findStateCode(text) {
	const query = text.trim().toUpperCase();
	return Object.keys(US_STATES).find(
		(code) => code === query || US_STATES[code].toUpperCase() === query,
	);
}

/** Parses the name or code of a US state, in any letter case, into its code. */
export const stateSchema = z
	.string()
	.transform(findStateCode)
	.pipe(z.string(i18n.t('common.validation.state')));
